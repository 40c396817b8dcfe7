import type { ChangeSource } from '../changeEmitter';

/** The photo booth program that guests use. Emits a change when `isRunning()` changes. */
export interface BoothSoftware extends ChangeSource {
  isRunning(): boolean;
  /** Resolves once the software is running. Rejects with an `OperatorError`. */
  start(): Promise<void>;
  /** Resolves once the software has exited. Rejects with an `OperatorError`. */
  stop(): Promise<void>;
}
