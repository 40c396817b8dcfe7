import { HEARTBEAT_INTERVAL_MS, HOUR_MS } from '@boothline/domain';
import { expect, test, vi } from 'vitest';

import {
  advanceTime,
  createPairedBooth,
  createTestBooth,
  PAIRING_INPUT,
} from '../testing/testBooth';
import { LOCATION_ATTEMPT_COUNT, LOCATION_RETRY_DELAY_MS } from './locationTracker';

const LONDON = { lat: 51.5074, lng: -0.1278 };
const LEEDS = { lat: 53.8008, lng: -1.5491 };

test('asks the system once per boot', async () => {
  const readLocation = vi.fn().mockResolvedValueOnce(LONDON).mockResolvedValue(LEEDS);
  const booth = await createPairedBooth({ readLocation });
  await advanceTime(HOUR_MS);
  expect(booth.server.heartbeats.at(-1)).toMatchObject(LONDON);
  await booth.reboot();
  expect(booth.server.heartbeats.at(-1)).toMatchObject(LEEDS);
});

test('reports no location when the system keeps failing', async () => {
  const readLocation = vi.fn().mockRejectedValue(new Error('Access denied'));
  const { server } = await createPairedBooth({ readLocation });
  await advanceTime(HOUR_MS);
  expect(server.heartbeats.at(-1)).toMatchObject({ lat: null, lng: null });
  expect(readLocation).toHaveBeenCalledTimes(LOCATION_ATTEMPT_COUNT);
});

test('finds a position that the system has only after a while', async () => {
  const readLocation = vi.fn().mockResolvedValueOnce(null).mockResolvedValue(LONDON);
  const { server } = await createPairedBooth({ readLocation });
  await advanceTime(LOCATION_RETRY_DELAY_MS);
  expect(server.heartbeats.at(-1)).toMatchObject(LONDON);
});

test('dates a position in server time, although the PC was offline with its clock at 1970', async () => {
  const { agent, server } = await createTestBooth({
    readLocation: async () => LONDON,
    wallClock: { now: () => 0 },
  });
  const expectedTime = server.getTime();
  await advanceTime(HOUR_MS);
  await agent.pair(PAIRING_INPUT);
  await advanceTime(2 * HEARTBEAT_INTERVAL_MS);
  expect(server.heartbeats.map(({ locatedAt }) => locatedAt)).toEqual([
    undefined,
    expectedTime,
    expectedTime,
  ]);
});

test('sends typed coordinates at once, and keeps them and their time across a boot', async () => {
  const booth = await createPairedBooth({ readLocation: async () => LONDON });
  const expected = { ...LEEDS, locatedAt: booth.server.getTime() };
  await booth.agent.location.setManualCoordinates(LEEDS);
  await advanceTime();
  expect(booth.server.heartbeats.at(-1)).toMatchObject(expected);
  await advanceTime(HOUR_MS);
  await booth.reboot();
  expect(booth.server.heartbeats.at(-1)).toMatchObject(expected);
});

test("returns to the system's position when typed coordinates are cleared", async () => {
  const { agent, server } = await createPairedBooth({ readLocation: async () => LONDON });
  await agent.location.setManualCoordinates(LEEDS);
  await agent.location.setManualCoordinates(null);
  await advanceTime();
  expect(server.heartbeats.at(-1)).toMatchObject(LONDON);
});
