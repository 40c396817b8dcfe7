// The entry of `worker.js`, which the supervisor runs.
import { setDefaultAutoSelectFamilyAttemptTimeout } from 'node:net';
import path from 'node:path';

import { SECOND_MS } from '@boothline/domain';

import { createFileStorage } from '../storage/storage';
import { getPlatform } from '../system/getPlatform';
import { createFileLogger } from './fileLogger';
import { acquireInstanceLock } from './instanceLock';
import { openInBrowser } from './openInBrowser';
import { parseOptions } from './options';
import { startBooth } from './startBooth';

/** Node's default of 250 ms per address makes every connection fail on a slow mobile network. */
const CONNECT_ATTEMPT_TIMEOUT_MS = 2 * SECOND_MS;

async function runWorker(): Promise<void> {
  const options = parseOptions(process.argv.slice(2));
  const platform = getPlatform();
  const stateDirectory = options.stateDirectory ?? platform.defaultStateDirectory;
  const storage = await createFileStorage(stateDirectory);
  const logger = createFileLogger(path.join(stateDirectory, 'agent.log'));
  process.on('uncaughtExceptionMonitor', (error) => logger.error('The agent crashed', error));

  function showSetupPage(url: string, canOpenBrowser: boolean): void {
    console.log(`Setup page: ${url}`);
    if (options.shouldOpenBrowser && canOpenBrowser) openInBrowser(url, platform, logger);
  }

  const lock = await acquireInstanceLock(stateDirectory);
  if (!lock.isAcquired) {
    console.log('Boothline is already running.');
    showSetupPage(lock.setupUrl, true);
    process.exit(0);
  }
  const { setupUrl, isSetupRestricted } = await startBooth(options, {
    platform,
    stateDirectory,
    storage,
    logger,
  });
  lock.publishSetupUrl(setupUrl);
  showSetupPage(setupUrl, !isSetupRestricted);
}

setDefaultAutoSelectFamilyAttemptTimeout(CONNECT_ATTEMPT_TIMEOUT_MS);
process.on('disconnect', () => process.exit(0));
void runWorker();
