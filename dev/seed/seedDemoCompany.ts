import {
  getCollectionPath,
  getOrganizationPath,
  type OrganizationCollection,
  SECOND_MS,
} from '@boothline/domain';
import { collection, doc, getCountFromServer, query, updateDoc, where } from 'firebase/firestore';
import pWaitFor from 'p-wait-for';

import { FUNCTIONS_PATH } from '../backend/functionsRuntime';
import {
  type BackendAddresses,
  type OperatorClient,
  signInOperator,
} from '../backend/operatorClient';
import { openSimulatedFleet, type SimulatedFleet } from '../console/simulatedFleet';
import { DEMO_BOOTHS, type DemoBooth, getRemainingPrints } from './demoBooths';
import { createDemoEvents } from './demoEvents';
import { seedAlbums } from './seedAlbums';
import { seedPrintHistory } from './seedPrintHistory';
import { seedTemplates } from './seedTemplates';

export const DEMO_COMPANY_NAME = 'Golden Hour Booths';
export const DEMO_OWNER_EMAIL = 'owner@boothline.test';

const BOOTH_RESPONSE_TIMEOUT_MS = 30 * SECOND_MS;

export interface DemoCompanyOptions {
  addresses: BackendAddresses;
  /** Holds the simulated booths. If it already has some, they are started and nothing is seeded. */
  stateDirectory: string;
  ownerEmail?: string;
  /** The output of `buildDisplayPage`. Without it, the booths serve no display. */
  displayPageDirectory?: string;
}

/** Polls a count, because the emulator can leave a listener stale if it races with the write. */
function waitForDocument(
  { firestore, orgId }: OperatorClient,
  collectionName: OrganizationCollection,
  fields: Record<string, string>,
): Promise<void> {
  const filters = Object.entries(fields).map(([field, value]) => where(field, '==', value));
  const matches = query(
    collection(firestore, getCollectionPath(orgId, collectionName)),
    ...filters,
  );
  return pWaitFor(async () => (await getCountFromServer(matches)).data().count > 0, {
    timeout: {
      milliseconds: BOOTH_RESPONSE_TIMEOUT_MS,
      message: `No document in ${collectionName} matched ${JSON.stringify(fields)} in time`,
    },
  });
}

async function lockBooth(owner: OperatorClient, boothId: string): Promise<void> {
  const booth = doc(owner.firestore, getCollectionPath(owner.orgId, 'booths'), boothId);
  await updateDoc(booth, { lockEnforced: true });
  await owner.sendCommand(boothId, 'lockRefresh');
  await waitForDocument(owner, 'booths', { __name__: boothId, state: 'locked' });
}

/** Crashes the booth's software, and fails each relaunch until the alert is raised. */
async function crashBooth(
  owner: OperatorClient,
  fleet: SimulatedFleet,
  boothId: string,
): Promise<void> {
  await fleet.updateBooth(boothId, { isSoftwareRunning: true, isLaunchFailing: true, crash: true });
  await waitForDocument(owner, 'alerts', { userId: owner.userId, type: 'softwareCrash' });
  await fleet.updateBooth(boothId, { isLaunchFailing: false });
}

async function seedBooth(
  owner: OperatorClient,
  fleet: SimulatedFleet,
  { name, command, shutdownPin, lockEnforced, ...setup }: DemoBooth,
): Promise<string> {
  const { code } = await owner.call('createPairingCode', {});
  const boothId = await fleet.pairBooth(code, name, setup);
  await waitForDocument(owner, 'printerStatuses', { boothId });
  if (command) {
    await owner.sendCommand(boothId, command);
    await waitForDocument(owner, 'commands', { boothId, type: command, status: 'done' });
  }
  // The simulated PC would take a few more seconds, and be saved as on by a stop in between.
  if (command === 'shutdown') await fleet.updateBooth(boothId, { isPoweredOn: false });
  if (shutdownPin) await owner.call('setBoothPin', { boothId, kind: 'shutdown', pin: shutdownPin });
  if (lockEnforced) await lockBooth(owner, boothId);
  return boothId;
}

/**
 * Creates the demo company as its owner would: by pairing booths, setting them up and booking them.
 * Resolves once the server has every booth's state. The caller stops the returned fleet.
 */
export async function seedDemoCompany(options: DemoCompanyOptions): Promise<SimulatedFleet> {
  const { addresses, stateDirectory, ownerEmail = DEMO_OWNER_EMAIL } = options;
  const agentUrl = `${addresses.hostUrl}${FUNCTIONS_PATH}/handleAgentRequest`;
  const fleet = await openSimulatedFleet(agentUrl, stateDirectory, options.displayPageDirectory);
  if (fleet.listBooths().length > 0) return fleet;

  const owner = await signInOperator(addresses, ownerEmail);
  try {
    const organization = doc(owner.firestore, getOrganizationPath(owner.orgId));
    await updateDoc(organization, { name: DEMO_COMPANY_NAME });
    await seedTemplates(owner);
    const boothIds = new Map<string, string>();
    for (const booth of DEMO_BOOTHS) boothIds.set(booth.name, await seedBooth(owner, fleet, booth));
    for (const event of createDemoEvents(Date.now(), boothIds))
      await owner.call('saveEvent', event);
    const [mirrorId = '', studioId = ''] = [boothIds.get('Mirror 1'), boothIds.get('Studio')];
    await seedPrintHistory(addresses, owner, mirrorId, getRemainingPrints('DS620', 14));
    // The heartbeats of this relaunch compute the forecast without waiting for the interval.
    await fleet.updateBooth(mirrorId, { crash: true });
    await Promise.all([crashBooth(owner, fleet, studioId), seedAlbums(owner, stateDirectory)]);
    await waitForDocument(owner, 'alerts', { userId: owner.userId, type: 'paperRunOut' });
    return fleet;
  } catch (error) {
    await fleet.stop();
    throw error;
  } finally {
    await owner.close();
  }
}
