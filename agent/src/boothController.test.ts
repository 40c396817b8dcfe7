import { expect, test, vi } from 'vitest';

import { OperatorError } from './errors';
import { createPairedBooth } from './testing/testBooth';

async function createStoppedBooth() {
  const booth = await createPairedBooth();
  booth.software.setRunning(true);
  await booth.sendCommand('c1', 'stop');
  return booth;
}

test('stays stopped across a restart of the agent', async () => {
  const booth = await createStoppedBooth();
  await booth.restartAgent();
  expect(booth.agent.getStatus().state).toBe('stopped');
});

test('is idle after a reboot', async () => {
  const booth = await createStoppedBooth();
  await booth.reboot();
  expect(booth.agent.getStatus().state).toBe('idle');
});

test('is idle when software that was launched by hand after a Stop exits', async () => {
  const { agent, software } = await createStoppedBooth();
  software.setRunning(true);
  software.setRunning(false);
  expect(agent.getStatus().state).toBe('idle');
});

test('is idle when the software exits after a failed Stop', async () => {
  const { agent, software, sendCommand } = await createPairedBooth();
  software.setRunning(true);
  vi.spyOn(software, 'stop').mockRejectedValue(new OperatorError('It would not close.'));
  await sendCommand('c1', 'stop');
  software.setRunning(false);
  expect(agent.getStatus().state).toBe('idle');
});
