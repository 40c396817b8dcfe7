import { HOUR_MS, MINUTE_MS } from '@boothline/domain';
import { Query } from 'firebase-admin/firestore';
import { expect, onTestFinished, vi } from 'vitest';

import { createTestEvent, listAlerts, setAlertPrefs, test } from '../../../dev/testing/serverTest';

/** Saves an event in progress that ends `remainingMs` from now. */
function saveLiveEvent({ agent, clock, owner }, remainingMs = 4 * HOUR_MS, id?: string) {
  return owner.call('saveEvent', {
    ...createTestEvent([agent.boothId]),
    ...(id && { id }),
    startsAt: new Date(clock.now() - HOUR_MS).toISOString(),
    endsAt: new Date(clock.now() + remainingMs).toISOString(),
  });
}

/** Reports each level 10 minutes after the last. */
async function reportLevels({ agent, clock }, ...levels: number[]) {
  for (const remainingPrints of levels) {
    clock.advance(10 * MINUTE_MS);
    await agent.reportPrinter({ remainingPrints });
  }
}

function spyOnQueries() {
  const spy = vi.spyOn(Query.prototype, 'get');
  onTestFinished(() => spy.mockRestore());
  return spy;
}

test('stores the run-out, and alerts once within 30 minutes of it', async ({
  agent,
  clock,
  host,
  owner,
}) => {
  await saveLiveEvent({ agent, clock, owner });
  await reportLevels({ agent, clock }, 100, 80);
  const remainingMs = (await agent.getBooth()).paperRunsOutAt.toMillis() - clock.now();
  expect(Math.ceil(remainingMs / (5 * MINUTE_MS)) * 5).toBe(40);
  expect(await listAlerts(owner)).toEqual([]);

  await reportLevels({ agent, clock }, 59, 40);

  expect(await listAlerts(owner)).toMatchObject([{ type: 'paperRunOut', clearedAt: null }]);
  expect(host.push.getPushes()).toMatchObject([{ title: 'Lobby: paper running out' }]);
});

test('a new roll clears the forecast and rearms the alert', async ({ agent, clock, owner }) => {
  await saveLiveEvent({ agent, clock, owner });
  await reportLevels({ agent, clock }, 60, 40, 150);
  expect((await agent.getBooth()).paperRunsOutAt).toBeNull();

  await reportLevels({ agent, clock }, 100);

  expect((await listAlerts(owner)).map(({ clearedAt }) => clearedAt === null)).toEqual([
    false,
    true,
  ]);
});

test('overtime brings a run-out into the event', async ({ agent, clock, owner }) => {
  const { eventId } = await saveLiveEvent({ agent, clock, owner }, 30 * MINUTE_MS);
  await reportLevels({ agent, clock }, 60, 40);
  expect((await agent.getBooth()).paperRunsOutAt).toBeNull();

  await saveLiveEvent({ agent, clock, owner }, HOUR_MS, eventId);
  await agent.reportPrinter({ remainingPrints: 40 });

  expect(await listAlerts(owner)).toMatchObject([{ type: 'paperRunOut' }]);
});

test('prints outside an event forecast nothing, and cause no later query', async ({
  agent,
  clock,
}) => {
  await reportLevels({ agent, clock }, 60, 40);
  const getQuery = spyOnQueries();

  await reportLevels({ agent, clock }, 40);

  expect((await agent.getBooth()).paperRunsOutAt).toBeNull();
  expect(getQuery).not.toHaveBeenCalled();
});

test('a routine heartbeat with a forecast makes one query and leaves the PrinterStatus', async ({
  agent,
  clock,
  owner,
}) => {
  await saveLiveEvent({ agent, clock, owner });
  await reportLevels({ agent, clock }, 60, 40);
  const { updateTime } = await agent.printerStatusRef.get();
  const getQuery = spyOnQueries();

  await reportLevels({ agent, clock }, 40);

  expect(getQuery).toHaveBeenCalledOnce();
  expect((await agent.printerStatusRef.get()).updateTime).toEqual(updateTime);
});

test('a crash makes one alert, which clears when the software runs', async ({
  agent,
  host,
  owner,
}) => {
  await agent.sendHeartbeat({ hasSoftwareCrashed: true });
  await agent.sendHeartbeat({ hasSoftwareCrashed: true });
  await agent.sendHeartbeat({ state: 'running' });

  expect(await listAlerts(owner)).toMatchObject([
    { type: 'softwareCrash', clearedAt: expect.anything() },
  ]);
  expect(host.push.getPushes()).toMatchObject([{ title: 'Lobby: software keeps closing' }]);
});

test.for([
  ['paperRunOut', 'softwareCrash'],
  ['softwareCrash', 'paperRunOut'],
])('switching off %s leaves %s', async ([offType, onType], { agent, clock, owner }) => {
  await setAlertPrefs(owner, { [offType]: false });
  await saveLiveEvent({ agent, clock, owner });

  await reportLevels({ agent, clock }, 60, 40);
  await agent.sendHeartbeat({ hasSoftwareCrashed: true });

  expect(await listAlerts(owner)).toMatchObject([{ type: onType }]);
});

test('keeps the last freeDiskBytes, even 0', async ({ agent }) => {
  await agent.sendHeartbeat({ freeDiskBytes: 0 });
  await agent.sendHeartbeat();

  expect((await agent.getBooth()).freeDiskBytes).toBe(0);
});
