import { HOUR_MS, SECOND_MS } from '@boothline/domain';
import { expect, test, vi } from 'vitest';

import { createRemoteImage } from '../testing/configuredBooth';
import { createMessageBooth } from '../testing/messageBooth';
import { advanceTime } from '../testing/testBooth';
import { sleep } from '../time/sleep';
import { MESSAGE_IMAGE_TIMEOUT_MS } from './messageReceiver';

const image = createRemoteImage('map');

test('reports only delivered until the page has shown the message', async () => {
  const { server, sendMessage } = await createMessageBooth();
  await sendMessage('m1');
  expect(server.receipts).toEqual([{ id: 'm1', status: 'delivered' }]);
});

test.each([
  ['is at 1970', () => 0],
  ['steps back two hours', () => Date.now() - 2 * HOUR_MS],
])('reports viewed in server time when the clock %s', async (_name, getWallTime) => {
  const { server, sendMessage, getDisplay } = await createMessageBooth();
  await sendMessage('m1');
  vi.setSystemTime(getWallTime());
  const viewedAt = server.getTime();
  getDisplay().reportMessageShown('m1');
  await advanceTime();
  expect(server.receipts.at(-1)).toEqual({ id: 'm1', status: 'viewed', viewedAt });
});

test('shows a message before it is on disk, and reports delivered after', async () => {
  const { server, storage, sendMessage, getContent } = await createMessageBooth();
  const write = vi.spyOn(storage, 'write').mockImplementation(() => sleep(SECOND_MS));
  await sendMessage('m1', { image });
  expect(getContent().message).toMatchObject({ id: 'm1', imageKey: image.key });
  expect(server.receipts).toEqual([]);
  write.mockRestore();
  await advanceTime(SECOND_MS);
  expect(server.receipts).toMatchObject([{ status: 'delivered' }]);
});

test('keeps the order while an image downloads', async () => {
  const { server, sendMessage, getMessageId } = await createMessageBooth();
  server.delaysMs.downloadImage = SECOND_MS;
  await sendMessage('m1', { image });
  await sendMessage('m2');
  expect(server.receipts).toEqual([]);
  await advanceTime(SECOND_MS);
  expect(getMessageId()).toBe('m1');
});

test('shows the text alone if the image does not arrive', async () => {
  const { server, sendMessage, getContent } = await createMessageBooth();
  server.delaysMs.downloadImage = HOUR_MS;
  await sendMessage('m1', { image });
  await advanceTime(MESSAGE_IMAGE_TIMEOUT_MS);
  expect(getContent().message).toMatchObject({ id: 'm1', imageKey: null });
});

test('removes the image when its message ends', async () => {
  const { sendMessage, getDisplay, getImageFileNames } = await createMessageBooth();
  await sendMessage('m1', { image });
  expect(getImageFileNames()).toHaveLength(1);
  getDisplay().dismissMessage('m1');
  expect(getImageFileNames()).toEqual([]);
});

test('names an unreported message in its polls', async () => {
  const { server, sendMessage } = await createMessageBooth();
  server.failures.sendMessageReceipt = 'unreachable';
  await sendMessage('m1');
  expect(server.polls.at(-1).heldMessageIds).toEqual(['m1']);
});

test('sends a receipt after a reboot, with the time of the viewing', async () => {
  const booth = await createMessageBooth();
  booth.server.failures.sendMessageReceipt = 'unreachable';
  await booth.sendMessage('m1');
  const viewedAt = booth.server.getTime();
  booth.getDisplay().reportMessageShown('m1');
  await advanceTime(2 * HOUR_MS);
  await booth.reboot(() => (booth.server.failures = {}));
  expect(booth.server.receipts).toEqual([{ id: 'm1', status: 'viewed', viewedAt }]);
});

test('gives up a receipt for a message that the server does not know', async () => {
  const { server, sendMessage } = await createMessageBooth();
  server.failures.sendMessageReceipt = 'messageNotFound';
  await sendMessage('m1');
  server.failures = {};
  await advanceTime(HOUR_MS);
  expect(server.receipts).toEqual([]);
});

test('neither shows nor reports a message that arrives expired', async () => {
  const { server, sendMessage, getMessageId } = await createMessageBooth();
  await sendMessage('m1', { expiresAt: server.getTime() });
  expect(getMessageId()).toBeNull();
  expect(server.receipts).toEqual([]);
});
