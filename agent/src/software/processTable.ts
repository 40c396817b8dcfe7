/** Set to the executable's path in the environment of the software that the agent launches. */
export const SOFTWARE_PATH_VARIABLE = 'BOOTHLINE_SOFTWARE_PATH';

/** The operating system's processes. */
export interface ProcessTable {
  /** How often `findProcesses` can run within the agent's idle CPU budget. */
  scanIntervalMs: number;
  /** Returns the processes of exactly this executable, never those of another with its name. */
  findProcesses(executablePath: string): Promise<number[]>;
  /**
   * Resolves with the exit code of the oldest of `processIds`, which need not be a child. Rejects
   * if the system refuses it. Absent where only the parent can read an exit code.
   */
  waitForExitCode?(processIds: number[]): Promise<number>;
  isAlive(processId: number): boolean;
  /** Asks the process to close, as a user would. */
  requestExit(processId: number): Promise<void>;
  forceExit(processId: number): Promise<void>;
}
