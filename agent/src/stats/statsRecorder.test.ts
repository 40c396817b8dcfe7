import { HOUR_MS, MINUTE_MS, STATS_REQUEST_MAX_MINUTE_COUNT, sumCounts } from '@boothline/domain';
import { expect, test, vi } from 'vitest';

import { TriggerTranslator } from '../activity/triggerTranslator';
import { createConfiguredBooth } from '../testing/configuredBooth';
import type { FakeServer } from '../testing/fakeServer';
import { advanceTime, PAIRING_INPUT } from '../testing/testBooth';
import { MAX_SENT_MINUTE_COUNT, STATS_STORE } from './statsRecorder';
import { STATS_DEBOUNCE_MS } from './uploadStats';

/** Returns the last totals of each minute of each installation, as the server keeps them. */
function getMinutes({ statsRequests }: FakeServer) {
  const entries = statsRequests.flatMap(({ installationId, minutes }) =>
    minutes.map((minute) => [installationId + minute.minuteStart, minute] as const),
  );
  return [...new Map(entries).values()];
}

const getCurrentMinute = (server: FakeServer) => `${server.getTime().slice(0, 16)}:00.000Z`;

test('counts a retake, three copies, a repeated session_end and a reprint in one request', async () => {
  const { activity, server } = await createConfiguredBooth();
  const translator = new TriggerTranslator();
  const triggers = [
    'session_start',
    'session_start',
    'printing 3',
    'session_end',
    'session_end',
    'printing 1',
    'session_end',
  ];
  for (const [event_type, param2] of triggers.map((trigger) => trigger.split(' '))) {
    const event = translator.translateTrigger({ event_type, param2 });
    if (event) activity.emitEvent(event);
  }
  await advanceTime(STATS_DEBOUNCE_MS);
  expect(server.statsRequests.map(({ minutes }) => minutes)).toEqual([
    [{ minuteStart: getCurrentMinute(server), views: 2, sessions: 1, prints: 4 }],
  ]);
});

test('continues the absolute total of a minute after a restart and a clock step', async () => {
  const booth = await createConfiguredBooth();
  booth.activity.emitEvent({ type: 'view' });
  await advanceTime(STATS_DEBOUNCE_MS);
  await booth.restartAgent(() => vi.setSystemTime(Date.now() - 2 * HOUR_MS));
  booth.activity.emitEvent({ type: 'view' });
  await advanceTime(STATS_DEBOUNCE_MS);
  expect(getMinutes(booth.server)).toMatchObject([
    { minuteStart: getCurrentMinute(booth.server), views: 2 },
  ]);
});

test('dates activity from an offline boot at 1970 once the server answers', async () => {
  const booth = await createConfiguredBooth();
  await booth.rebootOffline(() => vi.setSystemTime(0));
  await advanceTime(10.5 * MINUTE_MS);
  const minuteStart = getCurrentMinute(booth.server);
  booth.activity.emitEvent({ type: 'print', copies: 3 });
  await advanceTime(10 * MINUTE_MS);
  await booth.restartAgent();
  booth.server.failures = {};
  await advanceTime(MINUTE_MS);
  expect(getMinutes(booth.server)).toMatchObject([{ minuteStart, prints: 3 }]);
});

test('sends a long offline period in batches, then keeps only the latest minutes', async () => {
  const booth = await createConfiguredBooth();
  booth.server.failures = { sendStats: 'unreachable' };
  for (let index = 0; index < 150; index++) {
    booth.activity.emitEvent({ type: 'view' });
    await advanceTime(MINUTE_MS);
  }
  booth.server.failures = {};
  await booth.restartAgent();
  expect(booth.server.statsRequests.map(({ minutes }) => minutes.length)).toEqual([
    STATS_REQUEST_MAX_MINUTE_COUNT,
    30,
  ]);
  expect(sumCounts(getMinutes(booth.server)).views).toBe(150);
  const saved = JSON.parse(await booth.storage.read(STATS_STORE.fileName));
  expect(saved.minutes).toHaveLength(MAX_SENT_MINUTE_COUNT);
});

test('sends the unsent counts of a corrupt stats file, and none twice', async () => {
  const booth = await createConfiguredBooth();
  booth.activity.emitEvent({ type: 'view' });
  await advanceTime(STATS_DEBOUNCE_MS);
  booth.server.failures = { sendStats: 'unreachable' };
  booth.activity.emitEvent({ type: 'print', copies: 3 });
  await booth.restartAgent(() => booth.storage.files.set(STATS_STORE.fileName, '\0\0\0'));
  booth.server.failures = {};
  await advanceTime(MINUTE_MS);
  expect(sumCounts(getMinutes(booth.server))).toEqual({ views: 1, sessions: 0, prints: 3 });
});

test.each([
  ['booth1', 1],
  ['booth2', 0],
])('after pairing as %s, sends %i of the unsent views', async (boothId, expectedViews) => {
  const booth = await createConfiguredBooth();
  booth.activity.emitEvent({ type: 'view' });
  booth.server.boothId = boothId;
  await booth.agent.pair(PAIRING_INPUT);
  await advanceTime(MINUTE_MS);
  expect(sumCounts(getMinutes(booth.server)).views).toBe(expectedViews);
});
