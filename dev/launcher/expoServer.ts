import { spawn } from 'node:child_process';
import { addAbortListener, once } from 'node:events';
import path from 'node:path';

const PROJECT_DIRECTORY = path.resolve(__dirname, '..');

export interface ExpoServerOptions {
  port: number;
  /** The address that phones use. Without it, Expo listens on loopback only. */
  lanAddress?: string;
  environment: Record<string, string>;
  stopSignal: AbortSignal;
}

export function getExpoEnvironment({
  lanAddress,
  hasTerminal,
}: {
  lanAddress?: string;
  hasTerminal: boolean;
}): Record<string, string> {
  return {
    // Expo's TypeScript setup would generate a `dev/tsconfig.json` that shadows the root's.
    EXPO_NO_TYPESCRIPT_SETUP: '1',
    ...(lanAddress
      ? { REACT_NATIVE_PACKAGER_HOSTNAME: lanAddress }
      : { EXPO_UNSTABLE_BONJOUR: '0' }), // Expo otherwise advertises itself over mDNS.
    // Stops the download of React Native DevTools. On a terminal it would remove the QR code and keys.
    ...(!hasTerminal && { EXPO_UNSTABLE_HEADLESS: '1' }),
  };
}

/**
 * Runs `expo start` in `dev/` on this terminal, so that its QR code and keys work. Resolves with
 * its exit code once it has exited, or with 0 if `stopSignal` ended it.
 */
export async function runExpoServer(options: ExpoServerOptions): Promise<number> {
  const { port, lanAddress, environment, stopSignal } = options;
  const hostArgument = lanAddress ? '--lan' : '--localhost';
  const expoEnvironment = getExpoEnvironment({ lanAddress, hasTerminal: process.stdout.isTTY });
  const expo = spawn(
    process.execPath,
    [require.resolve('expo/bin/cli'), 'start', '--port', String(port), hostArgument],
    {
      cwd: PROJECT_DIRECTORY,
      env: { ...process.env, ...expoEnvironment, ...environment },
      stdio: 'inherit',
    },
  );
  addAbortListener(stopSignal, () => expo.kill());
  await once(expo, 'exit');
  return stopSignal.aborted ? 0 : (expo.exitCode ?? 1);
}
