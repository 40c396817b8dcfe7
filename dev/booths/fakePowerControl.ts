import { randomUUID } from 'node:crypto';

import { OperatorError, type PowerAction, type PowerControl } from '@boothline/agent';

export class FakePowerControl implements PowerControl {
  /** While set, `schedule()` is refused with this text. */
  refusalText: string | null = null;
  private bootId = randomUUID();

  constructor(private readonly onScheduled: (action: PowerAction) => void) {}

  getBootId(): string {
    return this.bootId;
  }

  async schedule(action: PowerAction): Promise<void> {
    if (this.refusalText !== null) throw new OperatorError(this.refusalText);
    this.onScheduled(action);
  }

  simulateBoot(): void {
    this.bootId = randomUUID();
  }
}
