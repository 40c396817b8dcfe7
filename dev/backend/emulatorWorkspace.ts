import { mkdir, mkdtemp, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import getPort from 'get-port';

import { getLoopbackEnvironment, LOOPBACK_HOST } from './loopbackEnvironment';

export const RULES_PATH = path.resolve(__dirname, '../../firestore.rules');

export interface EmulatorOptions {
  /** The interface on which Auth and Firestore listen. Defaults to loopback. */
  host?: string;
  /** An omitted port is a free one. */
  authPort?: number;
  firestorePort?: number;
  /** Imported on start. On stop, the export replaces the whole directory. */
  dataDirectory?: string;
  /** A built functions package to serve from the Functions emulator, on loopback. */
  functions?: { directory: string; port: number };
}

/** A temporary project directory for one run of the Firebase CLI. */
export interface EmulatorWorkspace {
  directory: string;
  environment: NodeJS.ProcessEnv;
  authPort: number;
  firestorePort: number;
}

export function getFreePort(): Promise<number> {
  return getPort({ host: LOOPBACK_HOST });
}

async function getLoopbackListener(): Promise<{ host: string; port: number }> {
  return { host: LOOPBACK_HOST, port: await getFreePort() };
}

async function writeJson(filePath: string, value: unknown): Promise<void> {
  await mkdir(path.dirname(filePath), { recursive: true });
  await writeFile(filePath, JSON.stringify(value, null, 2));
}

export async function createEmulatorWorkspace(
  options: EmulatorOptions,
): Promise<EmulatorWorkspace> {
  const { host = LOOPBACK_HOST, functions } = options;
  const authPort = options.authPort ?? (await getFreePort());
  const firestorePort = options.firestorePort ?? (await getFreePort());
  const directory = await mkdtemp(path.join(tmpdir(), 'boothline-emulators-'));

  await writeJson(path.join(directory, 'firebase.json'), {
    firestore: { rules: RULES_PATH },
    functions: functions && { source: path.relative(directory, functions.directory) },
    emulators: {
      auth: { host, port: authPort },
      firestore: { host, port: firestorePort, websocketPort: await getFreePort() },
      hub: await getLoopbackListener(),
      logging: await getLoopbackListener(),
      ui: { enabled: false },
      singleProjectMode: false,
      ...(functions && {
        functions: { host: LOOPBACK_HOST, port: functions.port },
        eventarc: await getLoopbackListener(),
        tasks: await getLoopbackListener(),
      }),
    },
  });
  // The CLI downloads its message of the day unless it has a recent one.
  await writeJson(path.join(directory, 'configstore/firebase-tools.json'), {
    motd: { fetched: Date.now() },
  });

  const environment = {
    ...process.env,
    ...getLoopbackEnvironment(await getFreePort()),
    XDG_CONFIG_HOME: directory,
    // The hub writes one locator file per project ID there, which concurrent runs would share.
    TMPDIR: directory,
  };
  return { directory, environment, authPort, firestorePort };
}
