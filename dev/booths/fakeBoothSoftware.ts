import {
  ChangeEmitter,
  OperatorError,
  type BoothSoftware,
  type SoftwareExit,
} from '@boothline/agent';

export class FakeBoothSoftware extends ChangeEmitter implements BoothSoftware {
  /** While set, `start()` fails with this text. */
  launchError: string | null = null;
  private isProcessRunning = false;
  private lastExit: SoftwareExit = 'unknown';

  isRunning(): boolean {
    return this.isProcessRunning;
  }

  getLastExit(): SoftwareExit {
    return this.lastExit;
  }

  async start(): Promise<void> {
    if (this.isProcessRunning) return;
    if (this.launchError !== null) throw new OperatorError(this.launchError);
    this.setRunning(true);
  }

  async stop(): Promise<void> {
    this.setRunning(false, 'requested');
  }

  /** Simulates a launch by hand, or an exit that the agent did not cause. */
  setRunning(isRunning: boolean, exit: SoftwareExit = 'clean'): void {
    if (isRunning === this.isProcessRunning) return;
    this.isProcessRunning = isRunning;
    if (!isRunning) this.lastExit = exit;
    this.emitChange();
  }
}
