import type { PowerAction } from '../power/powerControl';
import type { ProcessTable } from '../software/processTable';

export interface ProgramCall {
  file: string;
  args: string[];
}

export interface Autostart {
  isEnabled(): Promise<boolean>;
  /** Makes the current user's logon run `commandLine`, replacing any earlier entry. */
  enable(commandLine: string[]): Promise<void>;
  disable(): Promise<void>;
}

/** Everything that differs between Windows and Linux. */
export interface Platform {
  defaultStateDirectory: string;
  processTable: ProcessTable;
  autostart: Autostart;
  /** Prevents sleep until its standard input closes. */
  keepAwakeCall: ProgramCall;
  /** Opens the URL given as its argument. */
  browserProgram: string;
  getPowerCall(action: PowerAction, delayMs: number): ProgramCall;
  readBootId(): Promise<string | null>;
  readOsName(): Promise<string>;
  hasAutomaticLogon(): Promise<boolean>;
}
