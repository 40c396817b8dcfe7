import path from 'node:path';

import { systemClock } from '@boothline/domain';
import express from 'express';

import { createAgent } from '../createAgent';
import { getErrorMessage } from '../errors';
import type { Logger } from '../logger';
import { createSystemPowerControl } from '../power/systemPowerControl';
import { createHttpServerClient } from '../server/serverClient';
import { startLocalServer } from '../setup/localServer';
import { SETTINGS_STORE } from '../setup/settingsStore';
import { createSetupApi } from '../setup/setupApi';
import { ProcessBoothSoftware } from '../software/processBoothSoftware';
import type { Storage } from '../storage/storage';
import { openStore } from '../storage/store';
import { startKeepAwake } from '../system/keepAwake';
import type { Platform } from '../system/platform';
import { runProgram } from '../system/runProgram';
import { uptimeClock } from '../time/uptimeClock';
import { SETUP_PAGE_DIRECTORY_NAME, SUPERVISOR_FILE_NAME } from './distribution';
import { formatOptions, type ProgramOptions } from './options';

const DEFAULT_SETUP_PORT = 27_615;

/** Creates the agent with its production dependencies. Returns the URL of its setup page. */
export async function startBooth(
  options: ProgramOptions,
  { platform, storage, logger }: { platform: Platform; storage: Storage; logger: Logger },
): Promise<string> {
  const settings = await openStore(SETTINGS_STORE, { storage, logger });
  const software = new ProcessBoothSoftware({
    processTable: platform.processTable,
    getExecutablePath: () => settings.get().softwarePath,
    logger,
  });
  await software.refresh();
  void software.watchProcesses();

  const agent = await createAgent({
    os: await platform.readOsName(),
    software,
    powerControl: await createSystemPowerControl(platform, runProgram),
    createServerClient: createHttpServerClient,
    storage,
    wallClock: systemClock,
    monotonicClock: uptimeClock,
    logger,
  });

  const setupApi = createSetupApi({
    agent,
    settings,
    software,
    platform,
    keepAwake: startKeepAwake(platform.keepAwakeCall, logger),
    autostartCommandLine: [
      process.execPath,
      path.join(__dirname, SUPERVISOR_FILE_NAME),
      ...formatOptions({ ...options, shouldOpenBrowser: false, isBackground: true }),
    ],
    // The build replaces this expression with its value.
    defaultServerUrl: process.env.BOOTHLINE_SERVER_URL ?? '',
    logger,
  });
  const routes = express
    .Router()
    .use('/api', setupApi)
    .use(express.static(path.join(__dirname, SETUP_PAGE_DIRECTORY_NAME)));

  const port = options.port ?? DEFAULT_SETUP_PORT;
  const { url } = await startLocalServer(routes, port).catch((error: unknown) => {
    logger.error(`Port ${port} is unavailable (${getErrorMessage(error)}); using a free port`);
    return startLocalServer(routes, 0);
  });
  return url;
}
