import { ChangeEmitter, OperatorError, type BoothSoftware } from '@boothline/agent';

export class FakeBoothSoftware extends ChangeEmitter implements BoothSoftware {
  /** While set, `start()` fails with this text. */
  launchError: string | null = null;
  private isProcessRunning = false;

  isRunning(): boolean {
    return this.isProcessRunning;
  }

  async start(): Promise<void> {
    if (this.isProcessRunning) return;
    if (this.launchError !== null) throw new OperatorError(this.launchError);
    this.setRunning(true);
  }

  async stop(): Promise<void> {
    this.setRunning(false);
  }

  /** Simulates a launch by hand, or a crash. */
  setRunning(isRunning: boolean): void {
    if (isRunning === this.isProcessRunning) return;
    this.isProcessRunning = isRunning;
    this.emitChange();
  }
}
