import { execFileSync } from 'node:child_process';
import { availableParallelism } from 'node:os';
import path from 'node:path';

import { getFreePort } from '../../dev/backend/emulatorWorkspace';
import { getLoopbackEnvironment } from '../../dev/backend/loopbackEnvironment';

const DEV_DIRECTORY = path.resolve(__dirname, '../../dev');
export const PREVIEW_DIRECTORY = path.join(DEV_DIRECTORY, 'dist');
/** Metro's default leaves one of two cores idle. */
const WORKER_COUNT = Math.min(availableParallelism(), 3);

/** Bundles the dev entry for the browser. `REUSE_PREVIEW=1` keeps the previous bundle. */
export default async function exportPreview({ minify = true } = {}) {
  if (process.env.REUSE_PREVIEW) return;
  const cliArguments = ['export', '--platform', 'web', '--max-workers', String(WORKER_COUNT)];
  if (!minify) cliArguments.push('--no-minify');
  execFileSync(process.execPath, [require.resolve('expo/bin/cli'), ...cliArguments], {
    cwd: DEV_DIRECTORY,
    env: {
      ...process.env,
      ...getLoopbackEnvironment(await getFreePort()),
      EXPO_UNSTABLE_HEADLESS: '1',
    },
    stdio: ['ignore', 'ignore', 'inherit'],
  });
}
