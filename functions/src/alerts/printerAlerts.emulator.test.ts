import { HEARTBEAT_INTERVAL_MS } from '@boothline/domain';
import { expect, vi } from 'vitest';

import { listAlerts, setAlertPrefs, signInStaff, test } from '../../../dev/testing/serverTest';
import { pairTestAgent, TEST_PRINTER } from '../../../dev/testing/testAgent';
import { RATE_LIMITS } from '../security/rateLimits';

const JAM = { error: 'Paper jam', errorCode: 'paperJam' };
const FAULT = { error: 'Printer fault', errorCode: 'hardwareFault' };

test('a crossing makes one Alert and one push', async ({ agent, host, owner }) => {
  await agent.reportPrinter(
    { paperPct: 20 },
    { paperPct: 14, remainingPrints: 56 },
    { paperPct: 13 },
  );

  const alerts = await listAlerts(owner);
  const { userId } = owner;
  const { boothId } = agent;
  const [title, message] = ['Lobby: paper low', '14% · 56 prints left'];
  expect(alerts).toMatchObject([
    { userId, boothId, type: 'paperLow', title, message, readAt: null, clearedAt: null },
  ]);
  expect(host.push.getPushes()).toEqual([
    { userId, title, body: message, data: { boothId, alertIds: [alerts[0].id] } },
  ]);
});

test('a new roll clears the alert and rearms it', async ({ agent, clock, owner }) => {
  await agent.reportPrinter({ paperPct: 14 });
  clock.advance(HEARTBEAT_INTERVAL_MS);

  await agent.reportPrinter({ paperPct: 100 }, { paperPct: 15 });

  const clearTimes = (await listAlerts(owner)).map(({ clearedAt }) => clearedAt?.toMillis());
  expect(clearTimes).toEqual([clock.now(), undefined]);
});

test('paper and ribbon that cross together make two Alerts and one push', async ({
  agent,
  host,
  owner,
}) => {
  await agent.reportPrinter({ paperPct: 14, ribbonPct: 14 });

  const alertIds = (await listAlerts(owner)).map(({ id }) => id);
  expect(alertIds).toHaveLength(2);
  expect(host.push.getPushes()).toMatchObject([
    { data: { alertIds: expect.arrayContaining(alertIds) } },
  ]);
});

test('each active member is alerted at their own threshold', async ({ agent, host, owner }) => {
  const staff = await signInStaff(host, owner);
  await signInStaff(host, owner, 'invited');
  await setAlertPrefs(staff, { thresholdPct: 30 });

  await agent.reportPrinter({ paperPct: 30 }, { paperPct: 15 });

  expect(host.push.getPushes()).toMatchObject([
    { userId: staff.userId, body: expect.stringContaining('30%') },
    { userId: owner.userId, body: expect.stringContaining('15%') },
  ]);
});

test('each booth has its own alert', async ({ agent, host, owner }) => {
  const otherAgent = await pairTestAgent(host, owner);

  await agent.reportPrinter({ paperPct: 14 });
  await otherAgent.reportPrinter({ paperPct: 100 }, { paperPct: 14 });

  expect(await listAlerts(owner)).toMatchObject([{ clearedAt: null }, { clearedAt: null }]);
});

test('a type that is switched off makes no Alert', async ({ agent, owner }) => {
  await setAlertPrefs(owner, { paperLow: false });

  await agent.reportPrinter({ paperPct: 14, ribbonPct: 14 });

  expect(await listAlerts(owner)).toMatchObject([{ type: 'ribbonLow' }]);
});

test('a muted booth makes the Alert but no push', async ({ agent, host, owner }) => {
  await setAlertPrefs(owner, { mutedBoothIds: [agent.boothId] });

  await agent.reportPrinter(JAM);

  expect(await listAlerts(owner)).toHaveLength(1);
  expect(host.push.getPushes()).toEqual([]);
});

test.for([
  ['no printer', null],
  ['unknown levels', { ...TEST_PRINTER, ...JAM, paperPct: null, ribbonPct: null }],
  ['an unreadable printer', { ...TEST_PRINTER, isUnreadable: true }],
] as const)(
  'a heartbeat with %s raises and clears nothing',
  async ([, printer], { agent, owner }) => {
    await agent.reportPrinter({ ...JAM, paperPct: 14 });
    const expectedAlerts = await listAlerts(owner);

    await agent.sendHeartbeat({ printer });
    await agent.reportPrinter({ ...JAM, paperPct: 14 });

    expect(expectedAlerts).toHaveLength(2);
    expect(await listAlerts(owner)).toEqual(expectedAlerts);
  },
);

test.for([undefined, 1])(
  'concurrent duplicates with sequence %s raise one alert',
  async (sequence, { agent, host, owner }) => {
    const heartbeat = { printer: { ...TEST_PRINTER, paperPct: 14 }, sequence };

    const responses = await Promise.all(
      Array.from({ length: 8 }, () => agent.sendHeartbeat(heartbeat)),
    );

    expect(responses.map(({ status }) => status)).toEqual(Array(8).fill(200));
    expect(await listAlerts(owner)).toHaveLength(1);
    expect(host.push.getPushes()).toHaveLength(1);
  },
);

test('each distinct error is pushed once', async ({ agent, host }) => {
  await agent.reportPrinter(JAM, { ...JAM, totalPrints: 501 }, FAULT, JAM, FAULT);

  expect(host.push.getPushes()).toMatchObject([
    { title: 'Lobby: paper jam' },
    { title: 'Lobby: printer fault' },
  ]);
});

test('a healthy printer clears every error alert', async ({ agent, owner }) => {
  await agent.reportPrinter(JAM, FAULT, {});

  expect(await listAlerts(owner)).toMatchObject(Array(2).fill({ clearedAt: expect.anything() }));
});

test('a flapping error is listed but no longer pushed', async ({ agent, host, owner }) => {
  const { maxCount } = RATE_LIMITS.pushesPerPrinterError;

  await agent.reportPrinter(
    ...Array(maxCount + 1)
      .fill([JAM, {}])
      .flat(),
    FAULT,
  );

  expect(await listAlerts(owner)).toHaveLength(maxCount + 2);
  expect(host.push.getPushes().map(({ title }) => title)).toEqual([
    ...Array(maxCount).fill('Lobby: paper jam'),
    'Lobby: printer fault',
  ]);
});

test("a failed push costs neither the heartbeat, the Alert nor another user's push", async ({
  agent,
  host,
  owner,
}) => {
  const staff = await signInStaff(host, owner);
  vi.spyOn(host.push, 'send').mockRejectedValueOnce(new Error('The push service is unreachable'));

  await agent.reportPrinter(JAM);

  expect([...(await listAlerts(owner)), ...(await listAlerts(staff))]).toHaveLength(2);
  expect(host.push.getPushes()).toHaveLength(1);
});
