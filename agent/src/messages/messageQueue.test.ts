import { HEARTBEAT_INTERVAL_MS, MESSAGE_TTL_MS, MINUTE_MS, SECOND_MS } from '@boothline/domain';
import { expect, test, vi } from 'vitest';

import { PHOTO_SESSION_TIMEOUT_MS } from '../activity/photoSessionGate';
import { createMessageBooth } from '../testing/messageBooth';
import { advanceTime } from '../testing/testBooth';
import { MESSAGE_DISPLAY_MS } from './messageQueue';

async function createBoothWithMessage() {
  const booth = await createMessageBooth();
  await booth.sendMessage('m1');
  return booth;
}

test('shows messages one at a time, in order', async () => {
  const { sendMessage, getMessageId, getDisplay } = await createBoothWithMessage();
  await sendMessage('m2');
  expect(getMessageId()).toBe('m1');
  getDisplay().dismissMessage('m1');
  expect(getMessageId()).toBe('m2');
});

test('ignores a repeated tap on an ended message', async () => {
  const { sendMessage, getMessageId, getDisplay } = await createBoothWithMessage();
  await sendMessage('m2');
  getDisplay().dismissMessage('m1');
  getDisplay().dismissMessage('m1');
  expect(getMessageId()).toBe('m2');
});

test('removes a message a minute after it was first shown', async () => {
  const { getMessageId, getDisplay } = await createBoothWithMessage();
  await advanceTime(5 * MINUTE_MS);
  getDisplay().reportMessageShown('m1');
  await advanceTime(MESSAGE_DISPLAY_MS - SECOND_MS);
  getDisplay().reportMessageShown('m1');
  expect(getMessageId()).toBe('m1');
  await advanceTime(SECOND_MS);
  expect(getMessageId()).toBeNull();
});

test('does not show a message again after a restart and a repeated delivery', async () => {
  const booth = await createBoothWithMessage();
  booth.getDisplay().reportMessageShown('m1');
  await booth.restartAgent();
  await booth.sendMessage('m1');
  expect(booth.getMessageId()).toBeNull();
});

test('keeps an unseen message across a reboot with no network', async () => {
  const booth = await createBoothWithMessage();
  await booth.rebootOffline();
  expect(booth.getMessageId()).toBe('m1');
});

test('withholds a message after a boot at 1970 until the server gives the time', async () => {
  const booth = await createBoothWithMessage();
  await booth.rebootOffline(() => vi.setSystemTime(0));
  expect(booth.getMessageId()).toBeNull();
  booth.server.failures = {};
  await advanceTime(2 * SECOND_MS);
  expect(booth.getMessageId()).toBe('m1');
});

test('withdraws an unseen message when it expires', async () => {
  const { getMessageId } = await createBoothWithMessage();
  await advanceTime(MESSAGE_TTL_MS);
  expect(getMessageId()).toBeNull();
});

test('waits for a photo session to end', async () => {
  const { activity, sendMessage, getMessageId } = await createMessageBooth();
  activity.emitEvent({ type: 'view' });
  await sendMessage('m1');
  expect(getMessageId()).toBeNull();
  activity.emitEvent({ type: 'session' });
  expect(getMessageId()).toBe('m1');
});

test('waits until a photo session is abandoned', async () => {
  const { activity, sendMessage, getMessageId } = await createMessageBooth();
  activity.emitEvent({ type: 'view' });
  await sendMessage('m1');
  await advanceTime(PHOTO_SESSION_TIMEOUT_MS - SECOND_MS);
  expect(getMessageId()).toBeNull();
  await advanceTime(SECOND_MS);
  expect(getMessageId()).toBe('m1');
});

test('waits longer after another view', async () => {
  const { activity, sendMessage, getMessageId } = await createMessageBooth();
  activity.emitEvent({ type: 'view' });
  await sendMessage('m1');
  await advanceTime(MINUTE_MS);
  activity.emitEvent({ type: 'view' });
  await advanceTime(PHOTO_SESSION_TIMEOUT_MS - SECOND_MS);
  expect(getMessageId()).toBeNull();
  await advanceTime(SECOND_MS);
  expect(getMessageId()).toBe('m1');
});

test('drops its messages once the token is revoked', async () => {
  const { server, getMessageId, getDisplay } = await createBoothWithMessage();
  getDisplay().reportMessageShown('m1');
  server.failures.sendHeartbeat = 'invalidToken';
  await advanceTime(HEARTBEAT_INTERVAL_MS);
  expect(getMessageId()).toBeNull();
});
