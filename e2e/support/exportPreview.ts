import { execFileSync } from 'node:child_process';
import path from 'node:path';

import { getFreePort } from '../../dev/backend/emulatorWorkspace';
import { getLoopbackEnvironment } from '../../dev/backend/loopbackEnvironment';

const DEV_DIRECTORY = path.resolve(__dirname, '../../dev');
export const PREVIEW_DIRECTORY = path.join(DEV_DIRECTORY, 'dist');

/** Bundles the dev entry for the browser. `REUSE_PREVIEW=1` keeps the previous bundle. */
export default async function exportPreview() {
  if (process.env.REUSE_PREVIEW) return;
  execFileSync(process.execPath, [require.resolve('expo/bin/cli'), 'export', '--platform', 'web'], {
    cwd: DEV_DIRECTORY,
    env: {
      ...process.env,
      ...getLoopbackEnvironment(await getFreePort()),
      EXPO_UNSTABLE_HEADLESS: '1',
    },
    stdio: ['ignore', 'ignore', 'inherit'],
  });
}
