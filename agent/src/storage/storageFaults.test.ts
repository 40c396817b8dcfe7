import { COMMAND_TTL_MS } from '@boothline/domain';
import { expect, test, vi } from 'vitest';

import { COMMAND_ERROR_TEXTS } from '../commands/commandRunner';
import { createPhotoBooth, runAgentFor, waitUntil } from '../testing/photoBooth';
import { advanceTime, createPairedBooth } from '../testing/testBooth';

test('with every state file corrupt, the agent reconnects and uploads each photo once', async () => {
  const booth = await createPhotoBooth();
  await booth.savePhoto('before.jpg');
  await booth.waitForFile('before.jpg');
  await booth.sendCommand('c1', 'start');

  await booth.interruptAgent(async () => {
    for (const fileName of booth.storage.files.keys())
      if (!fileName.endsWith('.backup')) booth.storage.files.set(fileName, '\0\0\0');
  });
  await booth.savePhoto('after.jpg');
  await booth.waitForFile('after.jpg');

  expect(booth.agent.getStatus().connection).toBe('connected');
  expect(booth.album.getFileNames()).toEqual(['after.jpg', 'before.jpg']);
});

test('a pairing from an earlier release gains a backup, which survives two corruptions', async () => {
  const booth = await createPairedBooth();
  await booth.restartAgent(() => booth.storage.files.delete('pairing.json.backup'));
  for (const content of ['{"formatV', '']) {
    await booth.restartAgent(() => booth.storage.files.set('pairing.json', content));
    expect(booth.agent.getStatus().connection).toBe('connected');
    expect(booth.storage.files.get('pairing.json.corrupt')).toBe(content);
  }
});

test('a corrupt pairing survives restarts on a full disk', async () => {
  const booth = await createPairedBooth();
  booth.storage.isFull = true;
  await booth.restartAgent(() => booth.storage.files.set('pairing.json', '{'));
  await booth.restartAgent();
  expect(booth.agent.getStatus().connection).toBe('connected');
});

test('after a corrupt journal, a command delivered again fails and a new one runs', async () => {
  const booth = await createPairedBooth();
  const start = vi.spyOn(booth.software, 'start');
  const command = { id: 'c1', type: 'start', payload: {} };
  const expiresAt = booth.server.getTime(COMMAND_TTL_MS);
  await booth.sendCommand(command.id, command.type);

  await booth.restartAgent(() => {
    booth.storage.files.set('commands.json', '{');
    booth.server.commands.push({ ...command, expiresAt });
  });
  await advanceTime();
  await booth.sendCommand('c2', 'start');

  expect(booth.server.results).toMatchObject([
    { id: 'c1', status: 'done' },
    { id: 'c1', status: 'failed', errorText: COMMAND_ERROR_TEXTS.interrupted },
    { id: 'c2', status: 'done' },
  ]);
  expect(start).toHaveBeenCalledTimes(2);
});

test('photos reach the album while the state directory is full', async () => {
  const booth = await createPhotoBooth();
  booth.storage.isFull = true;
  await booth.savePhoto('a.jpg');
  await booth.waitForFile('a.jpg');
  expect(booth.getOverview().refusedCount).toBe(0);
});

test('a photo is reported as waiting while the media store is down, then uploaded', async () => {
  const booth = await createPhotoBooth();
  booth.album.beforePart = () => Promise.reject(new Error('503'));
  await booth.savePhoto('a.jpg');
  await waitUntil(() => booth.server.heartbeats.at(-1)?.uploads?.waitingCount);
  await runAgentFor(10_000);
  expect(booth.getOverview()).toMatchObject({ waitingCount: 1, refusedCount: 0 });

  booth.album.beforePart = async () => {};
  await booth.waitForFile('a.jpg');
});
