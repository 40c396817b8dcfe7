import { OFFLINE_TIMEOUT_MS, RESTART_GRACE_MS } from '@boothline/domain';
import { expect } from 'vitest';

import { listAlerts, setAlertPrefs, test } from '../../../dev/testing/serverTest';
import { pairTestAgent } from '../../../dev/testing/testAgent';
import { MAX_SEPARATE_OFFLINE_PUSHES } from './composePushes';

function sweepAfter(durationMs, { clock, host }) {
  clock.advance(durationMs);
  return host.runSchedules();
}

test('a silent booth raises one alert, also in overlapping sweeps', async ({
  agent,
  clock,
  host,
  owner,
}) => {
  await Promise.all([sweepAfter(OFFLINE_TIMEOUT_MS, { clock, host }), host.runSchedules()]);
  await sweepAfter(OFFLINE_TIMEOUT_MS, { clock, host });

  expect(await agent.getBooth()).toMatchObject({ isConnectionLost: true });
  expect(await listAlerts(owner)).toMatchObject([
    { type: 'offline', boothId: agent.boothId, clearedAt: null },
  ]);
  expect(host.push.getPushes(owner.userId)).toMatchObject([{ title: 'Lobby is offline' }]);
});

test('a user who switched it off gets no alert', async ({ agent, clock, host, owner }) => {
  await setAlertPrefs(owner, { offline: false });

  await sweepAfter(OFFLINE_TIMEOUT_MS, { clock, host });

  expect(await agent.getBooth()).toMatchObject({ isConnectionLost: true });
  expect(await listAlerts(owner)).toEqual([]);
});

test('an announced shutdown raises none', async ({ agent, clock, host, owner }) => {
  await agent.sendHeartbeat({ state: 'offline' });

  await sweepAfter(RESTART_GRACE_MS, { clock, host });

  expect(await agent.getBooth()).toMatchObject({ isConnectionLost: false });
  expect(await listAlerts(owner)).toEqual([]);
});

test.for(['offline', 'idle'])(
  'a restart last seen %s alerts only at its deadline',
  async (state, { agent, clock, host, owner }) => {
    await agent.receiveCommand('restart');
    await agent.sendHeartbeat({ state });

    await sweepAfter(RESTART_GRACE_MS - 1, { clock, host });
    expect(await listAlerts(owner)).toEqual([]);

    await sweepAfter(1, { clock, host });
    expect(await listAlerts(owner)).toMatchObject([{ type: 'offline' }]);
  },
);

test('a restart that returns in time raises none', async ({ agent, clock, host, owner }) => {
  await agent.receiveCommand('restart');
  await sweepAfter(RESTART_GRACE_MS - 1, { clock, host });

  await agent.sendHeartbeat();
  await sweepAfter(1, { clock, host });

  expect(await listAlerts(owner)).toEqual([]);
});

test.for([
  ['a heartbeat', ({ agent }) => agent.sendHeartbeat()],
  ['a result', ({ agent, commandId }) => agent.sendResult(commandId)],
  ['re-pairing', ({ agent: { boothId }, host, owner }) => pairTestAgent(host, owner, { boothId })],
] as const)(
  '%s clears the flag and only the offline alert',
  async ([, reconnect], { agent, clock, host, owner }) => {
    await agent.reportPrinter({ paperPct: 5 });
    const commandId = await agent.receiveCommand('start');
    await sweepAfter(OFFLINE_TIMEOUT_MS, { clock, host });

    await reconnect({ agent, commandId, host, owner });

    expect(await agent.getBooth()).toMatchObject({ online: true, isConnectionLost: false });
    expect(await listAlerts(owner)).toMatchObject([
      { type: 'paperLow', clearedAt: null },
      { type: 'offline', clearedAt: expect.anything() },
    ]);
  },
);

test('many silent booths make an Alert each and one push', async ({ clock, host, owner }) => {
  const boothCount = MAX_SEPARATE_OFFLINE_PUSHES + 1;
  await Promise.all(Array.from({ length: boothCount }, () => pairTestAgent(host, owner)));

  await sweepAfter(OFFLINE_TIMEOUT_MS, { clock, host });

  expect(await listAlerts(owner)).toHaveLength(boothCount);
  expect(host.push.getPushes(owner.userId)).toMatchObject([
    { title: `${boothCount} booths are offline` },
  ]);
});
