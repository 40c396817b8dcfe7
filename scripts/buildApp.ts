/** Exports the production entry as iOS and Android Hermes bundles into `dist/app`, and checks them. */
import { spawnSync } from 'node:child_process';
import path from 'node:path';

import getPort from 'get-port';

import { getLoopbackEnvironment, LOOPBACK_HOST } from '../dev/backend/loopbackEnvironment';
import { checkAppExport, PLATFORMS } from './checkAppExport';

const ROOT_DIRECTORY = path.resolve(__dirname, '..');
const OUTPUT_DIRECTORY = path.join(ROOT_DIRECTORY, 'dist/app');

async function buildApp(): Promise<void> {
  const platformArguments = PLATFORMS.flatMap((platform) => ['--platform', platform]);
  const { status } = spawnSync(
    process.execPath,
    [
      require.resolve('expo/bin/cli'),
      'export',
      ...platformArguments,
      // Hermes then writes its debug information to a `.map` file instead of into the bundle.
      '--source-maps',
      '--output-dir',
      OUTPUT_DIRECTORY,
    ],
    {
      cwd: ROOT_DIRECTORY,
      env: { ...process.env, ...getLoopbackEnvironment(await getPort({ host: LOOPBACK_HOST })) },
      stdio: 'inherit',
    },
  );
  if (status !== 0) process.exit(status ?? 1);
  for (const platform of PLATFORMS) {
    const byteCount = checkAppExport(OUTPUT_DIRECTORY, platform);
    console.log(`${platform}: ${(byteCount / 1e6).toFixed(2)} MB, production sources only`);
  }
}

void buildApp();
