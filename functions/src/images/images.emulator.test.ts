import { getImageKey, MINUTE_MS } from '@boothline/domain';
import { expect, vi } from 'vitest';

import { matchCallableError, signInStaff, test } from '../../../dev/testing/serverTest';
import { RATE_LIMITS } from '../security/rateLimits';
import { IMAGE_CHECK_INTERVAL_MS, MESSAGE_IMAGE_RETENTION_MS } from './deleteUnusedImages';

const BYTES = Buffer.from('image');
const createUpload = (operator, purpose) =>
  operator.call('createImageUpload', { purpose, byteCount: BYTES.length });

async function uploadImage(operator, purpose) {
  const { key, url, headers } = await createUpload(operator, purpose);
  expect((await fetch(url, { method: 'PUT', headers, body: BYTES })).status).toBe(200);
  return key;
}

async function downloadImage(operator, key) {
  return fetch((await operator.call('getImageUrl', { key })).url);
}

function runSchedulesAfter({ clock, host }, durationMs) {
  clock.advance(durationMs);
  return host.runSchedules();
}

test('staff upload a message image, which the owner downloads', async ({ host, owner }) => {
  const key = await uploadImage(await signInStaff(host, owner), 'message');

  expect(await (await downloadImage(owner, key)).text()).toBe('image');
});

test('staff cannot upload a lock image', async ({ host, owner }) => {
  await expect(createUpload(await signInStaff(host, owner), 'lock')).rejects.toMatchObject(
    matchCallableError('ownerOnly'),
  );
});

test("refuses another organization's key", async ({ owner }) => {
  const key = getImageKey(`${owner.orgId}2`, 'lock', 'image');

  await expect(owner.call('getImageUrl', { key })).rejects.toMatchObject(
    matchCallableError('invalidRequest'),
  );
});

test('limits uploads', async ({ owner }) => {
  for (let index = 0; index < RATE_LIMITS.imageUploadsPerUser.maxCount; index++)
    await createUpload(owner, 'message');

  await expect(createUpload(owner, 'message')).rejects.toMatchObject(
    matchCallableError('rateLimited'),
  );
});

test('deletes an unused image after a day', async ({ clock, host, owner }) => {
  const key = await uploadImage(owner, 'lock');

  await runSchedulesAfter({ clock, host }, IMAGE_CHECK_INTERVAL_MS - MINUTE_MS);
  expect((await downloadImage(owner, key)).status).toBe(200);
  await runSchedulesAfter({ clock, host }, MINUTE_MS);
  expect((await downloadImage(owner, key)).status).toBe(404);
});

test('keeps a lock image until it is replaced', async ({ agent, clock, host, owner }) => {
  const key = await uploadImage(owner, 'lock');
  await agent.boothRef.update({ lockImageKey: key });

  await runSchedulesAfter({ clock, host }, 2 * MESSAGE_IMAGE_RETENTION_MS);
  expect((await downloadImage(owner, key)).status).toBe(200);
  await agent.boothRef.update({ lockImageKey: null });
  await runSchedulesAfter({ clock, host }, IMAGE_CHECK_INTERVAL_MS);
  expect((await downloadImage(owner, key)).status).toBe(404);
});

test("keeps a message's image for 30 days", async ({ agent, clock, host, owner }) => {
  const imageKey = await uploadImage(owner, 'message');
  const messageId = await owner.sendMessage(agent.boothId, { text: 'Hello', imageKey });

  await runSchedulesAfter({ clock, host }, MESSAGE_IMAGE_RETENTION_MS - MINUTE_MS);
  expect((await downloadImage(owner, imageKey)).status).toBe(200);
  await runSchedulesAfter({ clock, host }, IMAGE_CHECK_INTERVAL_MS);
  expect((await downloadImage(owner, imageKey)).status).toBe(404);
  expect(await agent.getMessage(messageId)).toMatchObject({ imageKey: null });
});

test('repeats a deletion that failed', async ({ clock, host, owner }) => {
  const key = await uploadImage(owner, 'lock');
  const deleteObject = vi
    .spyOn(host.mediaStore, 'delete')
    .mockRejectedValue(new Error('unavailable'));
  await runSchedulesAfter({ clock, host }, IMAGE_CHECK_INTERVAL_MS);
  deleteObject.mockRestore();

  await host.runSchedules();

  expect((await downloadImage(owner, key)).status).toBe(404);
});
