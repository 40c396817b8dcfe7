import path from 'node:path';

import { systemClock } from '@boothline/domain';
import express from 'express';

import { BoothActivity } from '../activity/boothActivity';
import { createLocalApi, getLocalApiUrls } from '../activity/localApi';
import { loadLocalApiKey } from '../activity/localApiKey';
import { createAgent } from '../createAgent';
import { readFreeDiskBytes } from '../disk/readFreeDiskBytes';
import { DisplayMonitor } from '../display/displayMonitor';
import { startDisplay } from '../display/startDisplay';
import { createBrowserDisplayWindow } from '../display/window/browserDisplayWindow';
import { getErrorMessage } from '../errors';
import type { Logger } from '../logger';
import { createSystemPowerControl } from '../power/systemPowerControl';
import { openPrinterMonitor } from '../printer/openPrinterMonitor';
import { createHttpServerClient } from '../server/serverClient';
import { startLocalServer } from '../setup/localServer';
import { SETTINGS_STORE } from '../setup/settingsStore';
import { createSetupApi } from '../setup/setupApi';
import { ProcessBoothSoftware } from '../software/processBoothSoftware';
import { createFileStorage, type Storage } from '../storage/storage';
import { openStore } from '../storage/store';
import { startKeepAwake } from '../system/keepAwake';
import type { Platform } from '../system/platform';
import { runProgram } from '../system/runProgram';
import { TEMPLATE_DIRECTORY_NAME } from '../templates/templateFiles';
import { uptimeClock } from '../time/uptimeClock';
import { createPrinterScanners } from './createPrinterScanners';
import {
  DISPLAY_PAGE_DIRECTORY_NAME,
  SETUP_PAGE_DIRECTORY_NAME,
  SUPERVISOR_FILE_NAME,
} from './distribution';
import { openInBrowser } from './openInBrowser';
import { formatOptions, type ProgramOptions } from './options';

const DEFAULT_SETUP_PORT = 27_615;
const BROWSER_PROFILE_DIRECTORY_NAME = 'display-profile';
const CLIP_DIRECTORY_NAME = 'clips';

interface BoothEnvironment {
  platform: Platform;
  stateDirectory: string;
  storage: Storage;
  logger: Logger;
}

/** Creates the agent with its production dependencies, its setup page and its display. */
export async function startBooth(
  options: ProgramOptions,
  { platform, stateDirectory, storage, logger }: BoothEnvironment,
): Promise<{ setupUrl: string; isSetupRestricted: boolean }> {
  const settings = await openStore(SETTINGS_STORE, { storage, logger });
  const software = new ProcessBoothSoftware({
    processTable: platform.processTable,
    getExecutablePath: () => settings.get().softwarePath,
    logger,
  });
  await software.refresh();
  void software.watchProcesses();

  // The monitors end with the process.
  const { signal } = new AbortController();
  const displayMonitor = new DisplayMonitor(uptimeClock, signal);
  displayMonitor.setStatus(options.shouldShowDisplay ? 'opening' : 'closed');

  const activity = new BoothActivity();
  const printerMonitor = await openPrinterMonitor(createPrinterScanners(options, platform), {
    activity,
    storage,
    monotonicClock: uptimeClock,
    logger,
    signal,
  });

  const templateDirectory = path.join(stateDirectory, TEMPLATE_DIRECTORY_NAME);
  const agent = await createAgent({
    os: await platform.readOsName(),
    software,
    powerControl: await createSystemPowerControl(platform, runProgram),
    printerSource: printerMonitor,
    readLocation: options.shouldDiscover ? platform.readLocation : undefined,
    activity,
    displayMonitor,
    readFreeDiskBytes: (directories) => readFreeDiskBytes([stateDirectory, ...directories]),
    createServerClient: createHttpServerClient,
    storage,
    clipDirectory: path.join(stateDirectory, CLIP_DIRECTORY_NAME),
    templateDirectory: await createFileStorage(templateDirectory),
    wallClock: systemClock,
    monotonicClock: uptimeClock,
    logger,
  });

  const displayWindow = createBrowserDisplayWindow({
    profileDirectory: path.join(stateDirectory, BROWSER_PROFILE_DIRECTORY_NAME),
    onStatusChange: (status) => displayMonitor.setStatus(status),
    logger,
  });
  const port = options.port ?? DEFAULT_SETUP_PORT;
  const localApiKey = await loadLocalApiKey({ storage, logger });
  const setupApi = createSetupApi({
    agent,
    settings,
    software,
    platform,
    keepAwake: startKeepAwake(platform.keepAwakeCall, logger),
    printerMonitor,
    getLocalApiStatus: () => ({
      ...getLocalApiUrls(url, localApiKey),
      isPortTemporary: new URL(url).port !== String(port),
      lastEvent: activity.getLastEvent(),
    }),
    overlayPath: path.join(templateDirectory, 'overlay.png'),
    getDisplayStatus: () => displayWindow.getStatus(),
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

  const keyedRoutes = [createLocalApi(localApiKey, activity)];
  const { url } = await startLocalServer(routes, port, keyedRoutes).catch((error: unknown) => {
    logger.error(`Port ${port} is unavailable (${getErrorMessage(error)}); using a free port`);
    return startLocalServer(routes, 0, keyedRoutes);
  });

  if (options.shouldShowDisplay) {
    await startDisplay({
      model: agent.createDisplayModel(url),
      window: displayWindow,
      pageDirectory: path.join(__dirname, DISPLAY_PAGE_DIRECTORY_NAME),
      openUrl: (setupUrl) => openInBrowser(setupUrl, platform, logger),
      logger,
    });
  }
  return { setupUrl: url, isSetupRestricted: agent.setupAccess.getRestriction() !== null };
}
