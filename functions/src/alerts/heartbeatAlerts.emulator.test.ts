import { HOUR_MS, MINUTE_MS, OVERTIME_GRACE_MS } from '@boothline/domain';
import { Query } from 'firebase-admin/firestore';
import { expect, onTestFinished, vi } from 'vitest';

import { createTestEvent, listAlerts, setAlertPrefs, test } from '../../../dev/testing/serverTest';
import { pairTestAgent } from '../../../dev/testing/testAgent';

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

/** Raises a `paperRunOut` alert in an event that then has 40 minutes left. Returns `eventId`. */
async function raiseRunOutAlert({ agent, clock, owner }) {
  const { eventId } = await saveLiveEvent({ agent, clock, owner }, HOUR_MS);
  await reportLevels({ agent, clock }, 60, 40);
  return eventId;
}

/** Returns whether each `paperRunOut` alert is open, oldest first. */
async function listOpenStates(owner) {
  const alerts = (await listAlerts(owner)).filter(({ type }) => type === 'paperRunOut');
  return alerts.map(({ clearedAt }) => clearedAt === null);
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

  expect(await listOpenStates(owner)).toEqual([false, true]);
});

test('overtime brings a run-out into the event', async ({ agent, clock, owner }) => {
  const { eventId } = await saveLiveEvent({ agent, clock, owner }, 30 * MINUTE_MS);
  await reportLevels({ agent, clock }, 60, 40);
  expect((await agent.getBooth()).paperRunsOutAt).toBeNull();

  await saveLiveEvent({ agent, clock, owner }, HOUR_MS, eventId);
  await agent.reportPrinter({ remainingPrints: 40 });

  expect(await listAlerts(owner)).toMatchObject([{ type: 'paperRunOut' }]);
});

test('an early alert states the time left at the mean rate', async ({ agent, clock, owner }) => {
  await saveLiveEvent({ agent, clock, owner });
  // 48 prints in 50 minutes, 40 of them in the last 10: the remaining 96 last 100 minutes.
  await reportLevels({ agent, clock }, 144, 142, 140, 138, 136, 96);

  expect(await listAlerts(owner)).toMatchObject([
    { message: expect.stringMatching(/^About (95|100) min left/) },
  ]);
});

test('the alert of a silent booth clears OVERTIME_GRACE_MS after the event', async ({
  agent,
  clock,
  host,
  owner,
}) => {
  await raiseRunOutAlert({ agent, clock, owner });

  clock.advance(40 * MINUTE_MS + OVERTIME_GRACE_MS - 1);
  await host.runSchedules();
  expect(await listOpenStates(owner)).toEqual([true]);

  clock.advance(1);
  await host.runSchedules();
  expect(await listOpenStates(owner)).toEqual([false]);
});

test('deleting the event clears the alert', async ({ agent, clock, host, owner }) => {
  const eventId = await raiseRunOutAlert({ agent, clock, owner });

  await owner.call('deleteEvent', { eventId });
  await host.runSchedules();

  expect(await listOpenStates(owner)).toEqual([false]);
});

test('removing the booth from the event clears the alert', async ({
  agent,
  clock,
  host,
  owner,
}) => {
  const eventId = await raiseRunOutAlert({ agent, clock, owner });

  await saveLiveEvent({ agent: await pairTestAgent(host, owner), clock, owner }, HOUR_MS, eventId);
  await host.runSchedules();

  expect(await listOpenStates(owner)).toEqual([false]);
});

test('postponing the event clears and rearms the alert', async ({ agent, clock, host, owner }) => {
  const id = await raiseRunOutAlert({ agent, clock, owner });

  await owner.call('saveEvent', { ...createTestEvent([agent.boothId], 24, 28), id });
  await host.runSchedules();
  expect(await listOpenStates(owner)).toEqual([false]);

  clock.advance(24 * HOUR_MS);
  await reportLevels({ agent, clock }, 40, 20);
  expect(await listOpenStates(owner)).toEqual([false, true]);
});

test('overtime after the end keeps the one alert open', async ({ agent, clock, host, owner }) => {
  const eventId = await raiseRunOutAlert({ agent, clock, owner });
  await reportLevels({ agent, clock }, 40, 40, 40, 40, 40);
  await host.runSchedules();

  await saveLiveEvent({ agent, clock, owner }, HOUR_MS, eventId);
  await reportLevels({ agent, clock }, 25, 10);
  await host.runSchedules();

  expect(await listOpenStates(owner)).toEqual([true]);
});

test('overtime after the end forecasts from the prints before it', async ({
  agent,
  clock,
  owner,
}) => {
  const { eventId } = await saveLiveEvent({ agent, clock, owner }, 25 * MINUTE_MS);
  await reportLevels({ agent, clock }, 60, 40, 40);
  expect(await listAlerts(owner)).toEqual([]);

  await saveLiveEvent({ agent, clock, owner }, HOUR_MS, eventId);
  await agent.reportPrinter({ remainingPrints: 40 });

  expect(await listOpenStates(owner)).toEqual([true]);
});

test('the alert of the next event replaces the open one', async ({ agent, clock, owner }) => {
  await raiseRunOutAlert({ agent, clock, owner });
  clock.advance(40 * MINUTE_MS);
  await owner.call('saveEvent', {
    ...createTestEvent([agent.boothId], 0, 4),
    startsAt: new Date(clock.now()).toISOString(),
  });

  await reportLevels({ agent, clock }, 35, 20);

  expect(await listOpenStates(owner)).toEqual([false, true]);
});

test('heartbeats stop querying OVERTIME_GRACE_MS after the event', async ({
  agent,
  clock,
  owner,
}) => {
  await raiseRunOutAlert({ agent, clock, owner });
  clock.advance(30 * MINUTE_MS + OVERTIME_GRACE_MS);
  await reportLevels({ agent, clock }, 40);
  const getQuery = spyOnQueries();

  await agent.reportPrinter({ remainingPrints: 40 });

  expect(getQuery).not.toHaveBeenCalled();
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
