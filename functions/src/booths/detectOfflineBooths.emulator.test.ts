import { OFFLINE_TIMEOUT_MS, RESTART_GRACE_MS } from '@boothline/domain';
import { expect } from 'vitest';

import { test } from '../../../dev/testing/serverTest';

test('a booth goes offline exactly at the timeout', async ({ agent, clock, host }) => {
  clock.advance(OFFLINE_TIMEOUT_MS - 1);
  await host.runSchedules();
  expect(await agent.getBooth()).toMatchObject({ state: 'idle', online: true });

  clock.advance(1);
  await host.runSchedules();
  expect(await agent.getBooth()).toMatchObject({ state: 'offline', online: false });
});

test('a heartbeat brings the booth back', async ({ agent, clock, host }) => {
  clock.advance(OFFLINE_TIMEOUT_MS);
  await host.runSchedules();

  await agent.sendHeartbeat({ state: 'running' });

  expect(await agent.getBooth()).toMatchObject({ state: 'running', online: true });
});

test('restartDeadline is cleared exactly when it passes', async ({ agent, clock, host }) => {
  await agent.receiveCommand('restart');

  clock.advance(RESTART_GRACE_MS - 1);
  await host.runSchedules();
  expect((await agent.getBooth()).restartDeadline.toMillis()).toBe(clock.now() + 1);

  clock.advance(1);
  await host.runSchedules();
  expect(await agent.getBooth()).toMatchObject({ restartDeadline: null });
});
