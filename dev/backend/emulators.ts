import { spawn } from 'node:child_process';
import { mkdir, open, readFile, rm } from 'node:fs/promises';
import path from 'node:path';
import { setTimeout } from 'node:timers/promises';

import { createEmulatorWorkspace, type EmulatorOptions } from './emulatorWorkspace';
import { getConnectableHost, PROJECT_ID } from './loopbackEnvironment';

/**
 * The CLI exports and shuts down when this script ends, which it does when its stdin closes: on
 * `stop()`, and also if this process is killed. No emulator can outlive its owner.
 */
const WAIT_SCRIPT = 'node -e "process.stdin.resume()"';
const READY_MESSAGE = 'Running script:';
const READY_CHECK_INTERVAL_MS = 100;

export interface EmulatorHosts {
  /** `host:port` */
  authHost: string;
  /** `host:port` */
  firestoreHost: string;
  /**
   * Selects a separate, initially empty Firestore database under the same rules. Auth always uses
   * `PROJECT_ID`, because its emulator maps every API key to that project.
   */
  firestoreProjectId?: string;
}

export interface Emulators extends EmulatorHosts {
  /** Resolves when the data is exported and every process has exited. */
  stop(): Promise<void>;
}

/** Starts the Auth and Firestore emulators with the `firebase` CLI on PATH. */
export async function startEmulators(options: EmulatorOptions = {}): Promise<Emulators> {
  const { directory, environment, authPort, firestorePort } =
    await createEmulatorWorkspace(options);

  const cliArguments = ['emulators:exec', WAIT_SCRIPT, '--project', PROJECT_ID];
  if (options.dataDirectory) {
    const dataDirectory = path.resolve(options.dataDirectory);
    await mkdir(dataDirectory, { recursive: true });
    cliArguments.push('--import', dataDirectory, '--export-on-exit', dataDirectory);
  }

  // A file, unlike a pipe, stays writable for the CLI after this process has exited.
  const logPath = path.join(directory, 'output.log');
  const logFile = await open(logPath, 'w');
  const cli = spawn('firebase', cliArguments, {
    cwd: directory,
    env: environment,
    stdio: ['pipe', logFile.fd, logFile.fd],
    // A separate process group does not receive the terminal's Ctrl-C, which would end the export.
    detached: true,
  });
  let exitReason: string | undefined;
  const exit = new Promise<string>((resolve) => {
    cli.on('error', (error) => resolve(error.message));
    cli.on('exit', (code, signal) => resolve(`exit status ${code ?? signal}`));
  }).then((reason) => (exitReason = reason));
  await logFile.close();

  async function stop(): Promise<void> {
    cli.stdin?.destroy();
    await exit;
    await rm(directory, { recursive: true, force: true });
  }

  // The CLI applies its own startup timeouts, and exits when one passes.
  while (!(await readFile(logPath, 'utf8')).includes(READY_MESSAGE)) {
    if (exitReason) {
      const output = await readFile(logPath, 'utf8');
      await stop();
      throw new Error(`The Firebase emulators did not start (${exitReason}):\n${output}`);
    }
    await setTimeout(READY_CHECK_INTERVAL_MS);
  }

  const host = getConnectableHost(options.host);
  return { authHost: `${host}:${authPort}`, firestoreHost: `${host}:${firestorePort}`, stop };
}
