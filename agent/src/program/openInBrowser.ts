import { spawn } from 'node:child_process';

import type { Logger } from '../logger';
import type { Platform } from '../system/platform';

/** Opens `url` in the PC's default browser. */
export function openInBrowser(url: string, { browserProgram }: Platform, logger: Logger): void {
  spawn(browserProgram, [url], { detached: true, stdio: 'ignore' }).on('error', () =>
    logger.error(`${browserProgram} could not be started`),
  );
}
