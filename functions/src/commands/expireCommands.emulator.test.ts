import { getResultTimeoutMs } from '@boothline/domain';
import { expect } from 'vitest';

import { test } from '../../../dev/testing/serverTest';

test('a pending command expires exactly at expiresAt', async ({ agent, clock, host, owner }) => {
  const commandId = await owner.sendCommand(agent.boothId, 'start');
  const { expiresAt } = await agent.getCommand(commandId);

  clock.advance(expiresAt.toMillis() - clock.now() - 1);
  await host.runSchedules();
  expect(await agent.getCommand(commandId)).toMatchObject({ status: 'pending' });

  clock.advance(1);
  await host.runSchedules();
  expect(await agent.getCommand(commandId)).toMatchObject({ status: 'expired' });
});

test.for(['start', 'restart'] as const)(
  'an acked %s fails exactly at its result timeout',
  async (type, { agent, clock, host }) => {
    const commandId = await agent.receiveCommand(type);

    clock.advance(getResultTimeoutMs(type) - 1);
    await host.runSchedules();
    expect(await agent.getCommand(commandId)).toMatchObject({ status: 'acked' });

    clock.advance(1);
    await host.runSchedules();
    expect(await agent.getCommand(commandId)).toMatchObject({
      status: 'failed',
      errorText: expect.any(String),
    });
  },
);
