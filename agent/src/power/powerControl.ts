export type PowerAction = 'restart' | 'shutdown';

export interface PowerControl {
  /** Returns a value that stays the same until the PC boots again. */
  getBootId(): string;
  /**
   * Resolves once the operating system has accepted `action`, which it performs some seconds later,
   * so that the agent has time to report. Rejects with an `OperatorError` if it refuses.
   */
  schedule(action: PowerAction): Promise<void>;
}
