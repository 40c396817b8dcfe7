import { HEARTBEAT_INTERVAL_MS, MINUTE_MS, SECOND_MS } from '@boothline/domain';
import { expect, test } from 'vitest';

import { createConfiguredBooth, createRemoteImage, PIN_CONFIG } from '../testing/configuredBooth';
import { advanceTime, PAIRING_INPUT } from '../testing/testBooth';
import { MAX_REFRESH_RETRY_DELAY_MS } from './configRefresher';

const lockImage = createRemoteImage('first');
const LOCK_CONFIG = { lockEnforced: true, lockImage, ...PIN_CONFIG };

async function createBoothWithUnreachableImage() {
  const booth = await createConfiguredBooth();
  booth.server.failures.downloadImage = 'unreachable';
  return Object.assign(booth, { commandId: await booth.changeConfig(LOCK_CONFIG) });
}

test('fetches the config at the start of a session', async () => {
  const booth = await createConfiguredBooth();
  await booth.restartAgent(() => (booth.server.config.lockEnforced = true));
  expect(booth.getState()).toBe('locked');
});

test('reports a lockRefresh done, with the resulting state', async () => {
  const { changeConfig, findResult } = await createConfiguredBooth();
  const commandId = await changeConfig(LOCK_CONFIG);
  expect(findResult(commandId)).toMatchObject({ status: 'done', state: 'locked' });
});

test('has the lock image after a reboot with no network', async () => {
  const booth = await createConfiguredBooth(LOCK_CONFIG);
  await booth.rebootOffline();
  expect(booth.getContent().lock.imageKey).toBe(lockImage.key);
  expect(String(await booth.getDisplay().readImage(lockImage.key))).toBe(lockImage.url);
});

test('applies the lock and the PINs while the image is unreachable', async () => {
  const { getContent } = await createBoothWithUnreachableImage();
  expect(getContent()).toMatchObject({ lock: { imageKey: null }, isShutdownPinEnabled: true });
});

test('finishes a lockRefresh only once its image is stored', async () => {
  const { server, findResult, commandId, getContent } = await createBoothWithUnreachableImage();
  await advanceTime(10 * MINUTE_MS);
  expect(findResult(commandId)).toBeUndefined();
  server.failures = {};
  await advanceTime(MAX_REFRESH_RETRY_DELAY_MS);
  expect(findResult(commandId).status).toBe('done');
  expect(getContent().lock.imageKey).toBe(lockImage.key);
});

test('finishes a waiting lockRefresh when a later config needs no image', async () => {
  const { changeConfig, findResult, commandId } = await createBoothWithUnreachableImage();
  await changeConfig({ lockImage: null });
  expect(findResult(commandId).status).toBe('done');
});

test('finishes a lockRefresh only once a full disk has space', async () => {
  const { storage, changeConfig, findResult } = await createConfiguredBooth();
  storage.isFull = true;
  const commandId = await changeConfig({ lockEnforced: true });
  expect(findResult(commandId)).toBeUndefined();
  storage.isFull = false;
  await advanceTime(MAX_REFRESH_RETRY_DELAY_MS);
  expect(findResult(commandId).status).toBe('done');
});

test.each(['start', 'stop', 'shutdown'])('does not delay %s for a download', async (type) => {
  const { server, changeConfig, sendCommand, findResult } = await createConfiguredBooth();
  server.delaysMs.downloadImage = MINUTE_MS;
  await changeConfig(LOCK_CONFIG);
  await sendCommand('c1', type);
  expect(findResult('c1').status).toBe('done');
});

test('discards a response that a newer one has overtaken', async () => {
  const { server, changeConfig, getState } = await createConfiguredBooth();
  server.delaysMs.fetchConfig = 5 * SECOND_MS;
  await changeConfig({ lockEnforced: true });
  server.delaysMs = {};
  await changeConfig({ lockEnforced: false });
  await advanceTime(5 * SECOND_MS);
  expect(getState()).toBe('idle');
});

test('answers the lockRefresh commands of one poll with one request', async () => {
  const { server, findResult } = await createConfiguredBooth();
  const commandIds = ['c1', 'c2', 'c3'];
  server.configRequestCount = 0;
  for (const id of commandIds) server.deliverCommand(id, 'lockRefresh');
  await advanceTime();
  expect(commandIds.map((id) => findResult(id).status)).toEqual(['done', 'done', 'done']);
  expect(server.configRequestCount).toBe(1);
});

test('removes a replaced lock image', async () => {
  const { changeConfig, getImageFileNames, storage } = await createConfiguredBooth(LOCK_CONFIG);
  const replacement = createRemoteImage('second');
  await changeConfig({ lockImage: replacement });
  const contents = getImageFileNames().map((fileName) => String(storage.files.get(fileName)));
  expect(contents).toEqual([replacement.url]);
});

test('keeps a cached lock image whose URL is null', async () => {
  const { changeConfig, findResult, getContent } = await createConfiguredBooth(LOCK_CONFIG);
  const commandId = await changeConfig({ lockImage: { key: lockImage.key, url: null } });
  expect(findResult(commandId).status).toBe('done');
  expect(getContent().lock.imageKey).toBe(lockImage.key);
});

test('finishes a lockRefresh only once an uncached image has a URL', async () => {
  const { server, changeConfig, findResult } = await createConfiguredBooth();
  const commandId = await changeConfig({ lockImage: { key: lockImage.key, url: null } });
  expect(findResult(commandId)).toBeUndefined();
  server.config.lockImage = lockImage;
  await advanceTime(MAX_REFRESH_RETRY_DELAY_MS);
  expect(findResult(commandId).status).toBe('done');
});

test('shows the previous lock image until its replacement has downloaded', async () => {
  const { server, changeConfig, getContent } = await createConfiguredBooth(LOCK_CONFIG);
  const replacement = createRemoteImage('second');
  server.failures.downloadImage = 'unreachable';
  await changeConfig({ lockImage: replacement });
  await advanceTime(MAX_REFRESH_RETRY_DELAY_MS);
  expect(getContent().lock.imageKey).toBe(lockImage.key);
  server.failures = {};
  await advanceTime(MAX_REFRESH_RETRY_DELAY_MS);
  expect(getContent().lock.imageKey).toBe(replacement.key);
});

test('has the previous lock image after a reboot during its replacement', async () => {
  const booth = await createConfiguredBooth(LOCK_CONFIG);
  booth.server.failures.downloadImage = 'unreachable';
  await booth.changeConfig({ lockImage: createRemoteImage('second') });
  await booth.rebootOffline();
  expect(booth.getContent().lock.imageKey).toBe(lockImage.key);
});

test('drops the config and its image once the token is revoked', async () => {
  const booth = await createConfiguredBooth(LOCK_CONFIG);
  booth.server.failures.sendHeartbeat = 'invalidToken';
  await advanceTime(HEARTBEAT_INTERVAL_MS);
  expect(booth.getContent()).toMatchObject({ lock: null, isStaffPinEnabled: false });
  expect(booth.getImageFileNames()).toEqual([]);
});

test('drops the config when it is paired again', async () => {
  const booth = await createConfiguredBooth(LOCK_CONFIG);
  booth.server.failures.fetchConfig = 'unreachable';
  await booth.agent.pair(PAIRING_INPUT);
  await booth.rebootOffline();
  expect(booth.getContent()).toMatchObject({ lock: null, isStaffPinEnabled: false });
});

test('drops the config when the pairing is lost', async () => {
  const booth = await createConfiguredBooth(LOCK_CONFIG);
  booth.storage.files.delete('pairing.json.backup');
  await booth.restartAgent(() => booth.storage.files.set('pairing.json', '{'));
  expect(booth.getState()).toBe('idle');
});
