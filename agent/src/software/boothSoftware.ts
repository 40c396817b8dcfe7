import type { ChangeSource } from '../changeEmitter';

/**
 * `requested`: the agent closed the software or was given another. `clean`: exit code 0. `crash`:
 * another exit code, or a signal. `unknown`: the system did not give the agent an exit code.
 */
export type SoftwareExit = 'requested' | 'clean' | 'crash' | 'unknown';

/** The photo booth program that guests use. Emits a change when `isRunning()` changes. */
export interface BoothSoftware extends ChangeSource {
  isRunning(): boolean;
  /** How the software ended the last time that `isRunning()` became false. */
  getLastExit(): SoftwareExit;
  /** Resolves once the software is running. Rejects with an `OperatorError`. */
  start(): Promise<void>;
  /** Resolves once the software has exited. Rejects with an `OperatorError`. */
  stop(): Promise<void>;
}
