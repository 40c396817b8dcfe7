import { type DevelopmentHost, startDevelopmentHost } from './developmentHost';
import { type Emulators, startEmulators } from './emulators';
import type { EmulatorOptions } from './emulatorWorkspace';

export interface BackendOptions extends EmulatorOptions {
  /** The development host's port. Defaults to a free one. */
  port?: number;
  /** Keeps stored images between runs. */
  mediaDirectory?: string;
}

export type Backend = DevelopmentHost & { emulators: Emulators };

/** Starts the emulators and the development host. `stop()` stops both. */
export async function startBackend(options: BackendOptions = {}): Promise<Backend> {
  const emulators = await startEmulators(options);
  try {
    const host = await startDevelopmentHost({ ...options, emulators });
    return { ...host, emulators, stop: () => host.stop().finally(emulators.stop) };
  } catch (error) {
    await emulators.stop();
    throw error;
  }
}
