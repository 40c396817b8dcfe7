import {
  getCollectionPath,
  HOUR_MS,
  type OrganizationCollection,
  sumCounts,
} from '@boothline/domain';
import { afterAll, beforeAll, expect, onTestFinished, test } from 'vitest';

import { createTemporaryDirectory } from '../../agent/src/testing/temporaryFiles';
import { startTestHost, type TestHost } from '../testing/testHost';
import { createSimulatedBooth } from './simulatedBooth';

const POLL_OPTIONS = { timeout: 20_000 };
let host: TestHost;

beforeAll(async () => {
  host = await startTestHost({ runSchedules: false });
});
afterAll(() => host.stop());

test('guest sessions reach the album and the stats once, across an outage and a power cut', async () => {
  const owner = await host.signIn();
  const stateDirectory = await createTemporaryDirectory();
  const booth = await createSimulatedBooth({ serverUrl: host.agentUrl, stateDirectory });
  onTestFinished(() => booth.stop());
  const boothId = await booth.pair((await owner.call('createPairingCode', {})).code, 'Mirror 1');
  const listDocuments = async (collection: OrganizationCollection) => {
    const { docs } = await host.firestore
      .collection(getCollectionPath(owner.orgId, collection))
      .get();
    return docs.map((snapshot) => snapshot.data());
  };
  const listPhotos = async () =>
    (await listDocuments('photos')).map(({ fileName, printed }) => `${fileName} ${printed}`).sort();

  await owner.call('saveEvent', {
    name: 'Gala',
    customerName: 'Rosewood Events',
    startsAt: new Date(Date.now() - HOUR_MS).toISOString(),
    endsAt: new Date(Date.now() + HOUR_MS).toISOString(),
    timeZone: 'Europe/London',
    boothIds: [boothId],
    albumEnabled: true,
  });
  await booth.runGuestSession({ fileName: 'a.jpg', copies: 3 });
  await expect.poll(listPhotos, POLL_OPTIONS).toEqual(['a.jpg true']);

  booth.setNetworkConnected(false);
  await booth.runGuestSession({ fileName: 'b.jpg', copies: 0 });
  await booth.powerOff();
  booth.setNetworkConnected(true);
  await booth.powerOn();
  await expect.poll(listPhotos, POLL_OPTIONS).toEqual(['a.jpg true', 'b.jpg false']);
  await expect
    .poll(async () => sumCounts(await listDocuments('statBuckets')), POLL_OPTIONS)
    .toEqual({ views: 2, sessions: 2, prints: 3 });
});
