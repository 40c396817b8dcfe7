import path from 'node:path';

import { buildDisplayPage } from '@boothline/agent/src/display/buildDisplayPage';

import { type Backend, startBackend } from '../backend/backend';
import type { Inbox } from '../backend/inbox';
import { createConsoleRoutes } from '../console/consoleRoutes';
import { openSimulatedFleet, type SimulatedFleet } from '../console/simulatedFleet';
import { DEMO_OWNER_EMAIL, seedDemoCompany } from '../seed/seedDemoCompany';
import { seedShop } from '../seed/seedShop';
import { DEMO_STAFF_EMAIL, seedStaffMember } from '../seed/seedStaffMember';
import { AUTH_PORT, FIRESTORE_PORT, HOST_PORT } from './ports';
import { openWorkingData } from './workingData';

const DATA_DIRECTORY = path.resolve(__dirname, '../../.dev-data');
const DISPLAY_PAGE_DIRECTORY = path.join(DATA_DIRECTORY, 'display-page');
const MAIL_CHECK_INTERVAL_MS = 200;

export interface DevelopmentServices {
  /** Stops everything, then saves the data for the next run. */
  stop(): Promise<void>;
}

/** Prints the subject, which holds the sign-in code, of each mail that arrives from now on. */
function printNewEmails(inbox: Inbox): void {
  let printedCount = inbox.getEmails().length;
  setInterval(() => {
    const newEmails = inbox.getEmails().slice(printedCount);
    printedCount += newEmails.length;
    for (const { to, subject } of newEmails) console.log(`Mail to ${to}: ${subject}`);
  }, MAIL_CHECK_INTERVAL_MS).unref();
}

async function startDemoFleet(backend: Backend, stateDirectory: string): Promise<SimulatedFleet> {
  const addresses = { hostUrl: backend.url, ...backend.emulators };
  const fleet = await seedDemoCompany({
    addresses,
    stateDirectory,
    displayPageDirectory: DISPLAY_PAGE_DIRECTORY,
  });
  await seedStaffMember(backend, DEMO_OWNER_EMAIL, DEMO_STAFF_EMAIL);
  return fleet;
}

/** Starts the emulators, the development host with its console, and the simulated booths. */
export async function startDevelopmentServices(options: {
  listenHost: string;
  lanAddress?: string;
  isSeeded: boolean;
}): Promise<DevelopmentServices> {
  const { listenHost, isSeeded } = options;
  const data = openWorkingData(path.join(DATA_DIRECTORY, isSeeded ? 'demo' : 'backend'));
  await buildDisplayPage(DISPLAY_PAGE_DIRECTORY);
  const backend = await startBackend({
    host: listenHost,
    authPort: AUTH_PORT,
    firestorePort: FIRESTORE_PORT,
    port: HOST_PORT,
    dataDirectory: data.emulatorDirectory,
    mediaDirectory: data.mediaDirectory,
  });

  try {
    await seedShop(backend, { hostname: options.lanAddress });
    const fleet = isSeeded
      ? await startDemoFleet(backend, data.boothsDirectory)
      : await openSimulatedFleet(backend.agentUrl, data.boothsDirectory, DISPLAY_PAGE_DIRECTORY);
    backend.app.use('/dev', createConsoleRoutes(fleet));
    printNewEmails(backend.inbox);
    return {
      async stop() {
        await fleet.stop().finally(backend.stop);
        data.commit();
      },
    };
  } catch (error) {
    await backend.stop();
    throw error;
  }
}
