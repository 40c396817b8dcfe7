import type { ReadLocation } from '../location/coordinates';
import type { PowerAction } from '../power/powerControl';
import type { PrintQueue } from '../printer/printQueue';
import type { UsbBus } from '../printer/usb/usbBus';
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

/** The ways to a printer that this PC has. None is used until it is scanned. */
export interface Printing {
  /** Where Hot Folder Print writes its status by default. */
  statusFilePath?: string;
  spooler?: PrintQueue;
  cups?: PrintQueue;
  usbBus: UsbBus;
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
  readLocation: ReadLocation;
  getPrinting(): Printing;
  getPowerCall(action: PowerAction, delayMs: number): ProgramCall;
  readBootId(): Promise<string | null>;
  readOsName(): Promise<string>;
  hasAutomaticLogon(): Promise<boolean>;
}
