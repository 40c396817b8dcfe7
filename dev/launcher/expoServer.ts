import { spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';

const PROJECT_DIRECTORY = path.resolve(__dirname, '..');

export interface ExpoServerOptions {
  port: number;
  /** The address that phones use. Without it, Expo listens on loopback only. */
  lanAddress?: string;
  environment: Record<string, string>;
}

export interface ExpoServer {
  /** Resolves with Expo's exit code, or null if a signal ended it. */
  exited: Promise<number | null>;
  stop(): Promise<void>;
}

/** Runs `expo start` in `dev/` on this terminal, so that its QR code and keys work. */
export function startExpoServer({ port, lanAddress, environment }: ExpoServerOptions): ExpoServer {
  const hostArgument = lanAddress ? '--lan' : '--localhost';
  const hostEnvironment = lanAddress
    ? { REACT_NATIVE_PACKAGER_HOSTNAME: lanAddress }
    : { EXPO_UNSTABLE_BONJOUR: '0' }; // Expo otherwise advertises itself over mDNS.
  const child = spawn(
    process.execPath,
    [require.resolve('expo/bin/cli'), 'start', '--port', String(port), hostArgument],
    {
      cwd: PROJECT_DIRECTORY,
      env: { ...process.env, ...hostEnvironment, ...environment },
      stdio: 'inherit',
    },
  );
  const exited = once(child, 'exit').then(() => child.exitCode);

  return {
    exited,
    async stop() {
      child.kill('SIGTERM');
      await exited;
    },
  };
}
