import { CLIP_MAX_BYTES, HOUR_MS, PHOTO_MAX_BYTES, UPLOAD_PART_BYTES } from '@boothline/domain';
import { expect, vi } from 'vitest';

import {
  createClipRequest,
  createPhotoRequest,
  putParts,
  requestCompletion,
  requestUpload,
} from '../../../dev/backend/uploadClient';
import { test } from '../../../dev/testing/albumTest';
import { createTestEvent } from '../../../dev/testing/serverTest';
import { matchRefusal, pairTestAgent } from '../../../dev/testing/testAgent';
import {
  createGeotaggedImage,
  createTestJpeg,
  GPS_MAP_DATUM,
  readSampleClip,
} from '../../../dev/testing/testMedia';
import { UPLOAD_TTL_MS } from './beginUpload';

const STORED = { status: 'stored' };
const getIsoTime = (offsetMs) => new Date(Date.now() + offsetMs).toISOString();

/** Sends a new photo's parts, without completing the upload. */
async function sendParts(agent) {
  const bytes = await createTestJpeg();
  const request = createPhotoRequest(bytes);
  const pending = await requestUpload(agent, request);
  await putParts(pending.parts, bytes);
  return { bytes, request, pending };
}

test('stores a photo byte for byte, with its thumbnail and preview', async ({
  agent,
  album,
  host,
}) => {
  const bytes = await createTestJpeg();
  const [fileName, capturedAt] = ['結婚式 1.JPG', getIsoTime(-1000)];

  expect(await agent.uploadPhoto(bytes, { fileName, capturedAt })).toEqual(STORED);

  const [photo] = await album.listDocuments('photos');
  const { eventId } = album;
  expect(photo).toMatchObject({ eventId, boothId: agent.boothId, fileName, width: 60, height: 40 });
  expect(photo.takenAt.toDate().toISOString()).toBe(capturedAt);
  expect(await host.mediaStore.get(photo.key)).toEqual(bytes);
  expect(await album.listKeys()).toEqual([photo.previewKey, photo.thumbnailKey, photo.key]);
  expect(await album.getAlbum()).toMatchObject({
    photoCount: 1,
    clipCount: 0,
    shareEnabled: false,
  });
});

test('keeps no object with GPS tags', async ({ agent, album, host }) => {
  await agent.uploadPhoto(await createGeotaggedImage().jpeg().toBuffer());

  const [photo] = await album.listDocuments('photos');
  expect(await album.listKeys()).toEqual([photo.key, photo.previewKey, photo.thumbnailKey]);
  expect((await host.mediaStore.get(photo.key)).includes(GPS_MAP_DATUM)).toBe(false);
});

test('a signed URL cannot replace the stored original', async ({ agent, album, host }) => {
  const { bytes, pending } = await sendParts(agent);
  await requestCompletion(agent, pending);

  await expect(putParts(pending.parts, Buffer.alloc(bytes.length))).rejects.toThrow('404');

  const [photo] = await album.listDocuments('photos');
  expect(await host.mediaStore.get(photo.key)).toEqual(bytes);
});

test('counts each photo once under concurrent and repeated completions', async ({
  agent,
  album,
}) => {
  const uploads = await Promise.all([1, 2, 3].map(() => sendParts(agent)));
  const complete = ({ pending }) => requestCompletion(agent, pending);

  const responses = await Promise.all([...uploads, ...uploads].map(complete));

  expect([...responses, await complete(uploads[0])]).toEqual(Array(7).fill(STORED));
  expect(await album.listDocuments('photos')).toHaveLength(3);
  expect(await album.listKeys()).toHaveLength(9);
  expect(await album.getAlbum()).toMatchObject({ photoCount: 3 });
});

test('a resumed upload lists only its missing parts', async ({ agent, album, host }) => {
  const padding = Buffer.alloc(2 * UPLOAD_PART_BYTES);
  padding.writeUInt32BE(padding.length);
  padding.write('free', 4);
  const clip = await readSampleClip('video');
  const bytes = Buffer.concat([clip, padding]);
  const first = await requestUpload(agent, createClipRequest(bytes));
  await putParts([first.parts[1]], bytes);

  const resumed = await requestCompletion(agent, first);

  expect(resumed.parts).toMatchObject([
    { offset: 0, byteCount: UPLOAD_PART_BYTES },
    { offset: padding.length, byteCount: clip.length },
  ]);
  expect(await agent.uploadClip(bytes)).toEqual(STORED);
  const [{ key }] = await album.listDocuments('guestbookClips');
  expect(bytes.equals(await host.mediaStore.get(key))).toBe(true);
});

test('serves a range of a clip with its content type', async ({ agent, album, owner }) => {
  const bytes = await readSampleClip('audio');
  await agent.uploadClip(bytes, { contentType: 'audio/mp4', durationSec: 8 });
  const [clip] = await album.listDocuments('guestbookClips');

  const { urls } = await owner.call('getMediaUrls', { keys: [clip.key] });
  const response = await fetch(urls[0], { headers: { Range: 'bytes=100-199' } });

  expect(clip).toMatchObject({ kind: 'audio', durationSec: 8, byteCount: bytes.length });
  expect(await album.getAlbum()).toMatchObject({ photoCount: 0, clipCount: 1 });
  expect([response.status, response.headers.get('Content-Type')]).toEqual([206, 'audio/mp4']);
  expect(Buffer.from(await response.arrayBuffer())).toEqual(bytes.subarray(100, 200));
});

test('refuses bad content, and keeps nothing of it', async ({ agent, album }) => {
  const jpeg = await createTestJpeg();
  const clip = await readSampleClip('video');

  const responses = [
    await agent.uploadPhoto(jpeg.subarray(0, -500)),
    await agent.uploadPhoto(jpeg, { contentType: 'image/png' }),
    await agent.uploadClip(clip.subarray(0, -500)),
    await requestUpload(agent, { ...createClipRequest(clip), kind: 'audio' }),
    await requestUpload(agent, { ...createPhotoRequest(jpeg), byteCount: PHOTO_MAX_BYTES + 1 }),
    await requestUpload(agent, { ...createClipRequest(clip), byteCount: CLIP_MAX_BYTES + 1 }),
  ];

  const reasons = ['truncated', 'mislabelled', 'truncated', 'mislabelled', 'tooLarge', 'tooLarge'];
  expect(responses).toEqual(reasons.map((reason) => ({ status: 'refused', reason })));
  expect(await album.listKeys()).toEqual([]);
  expect(await album.getAlbum()).toBeUndefined();
});

test('asks for the file again if its bytes were damaged in transit', async ({ agent, album }) => {
  const { bytes, pending } = await sendParts(agent);
  await putParts(pending.parts, Buffer.alloc(bytes.length));

  expect((await requestCompletion(agent, pending)).parts).toHaveLength(1);
  expect(await agent.uploadPhoto(bytes)).toEqual(STORED);
  expect(await album.listKeys()).toHaveLength(3);
});

test('resumes without parts after the store failed during completion', async ({
  agent,
  album,
  host,
}) => {
  const { request, pending } = await sendParts(agent);
  vi.spyOn(host.mediaStore, 'get').mockRejectedValueOnce(new Error('unavailable'));
  await expect(requestCompletion(agent, pending)).rejects.toThrow('500');

  expect((await requestUpload(agent, request)).parts).toEqual([]);
  expect(await requestCompletion(agent, pending)).toEqual(STORED);
  expect(await album.getAlbum()).toMatchObject({ photoCount: 1 });
});

test('marks a pending or stored photo as printed, and never unmarks it', async ({
  agent,
  album,
}) => {
  const [pending, stored] = [await createTestJpeg(), await createTestJpeg()];
  await requestUpload(agent, createPhotoRequest(pending, { printed: true }));
  await agent.uploadPhoto(pending);

  for (const printed of [false, true, false]) await agent.uploadPhoto(stored, { printed });

  expect(await album.listDocuments('photos')).toMatchObject([{ printed: true }, { printed: true }]);
});

test('accepts a photo only within an hour of an event with an album', async ({ agent, album }) => {
  const upload = async (capturedAt) =>
    (await agent.uploadPhoto(await createTestJpeg(), { capturedAt })).status;

  expect(await upload(getIsoTime(1.5 * HOUR_MS))).toBe('stored');
  expect(await upload(getIsoTime(-2.5 * HOUR_MS))).toBe('noAlbum');
  expect(await upload('0000-01-01T00:00:00Z')).toBe('noAlbum');
  await album.editEvent({ albumEnabled: false });
  expect(await upload(getIsoTime(0))).toBe('noAlbum');
});

test('does not store a file again when another event takes its time', async ({
  agent,
  album,
  owner,
}) => {
  const bytes = await createTestJpeg();
  await agent.uploadPhoto(bytes);
  await album.editEvent(createTestEvent([agent.boothId], 10));
  await owner.call('saveEvent', createTestEvent([agent.boothId], -1, 1));

  expect(await agent.uploadPhoto(bytes)).toEqual(STORED);
  expect(await album.listDocuments('photos')).toMatchObject([{ eventId: album.eventId }]);
});

test('keeps a copy of an earlier photo out of a later album', async ({ agent, album, owner }) => {
  const bytes = await createTestJpeg();
  await agent.uploadPhoto(bytes);
  const laterEvent = createTestEvent([agent.boothId], 10);
  await owner.call('saveEvent', laterEvent);

  expect(await agent.uploadPhoto(bytes, { capturedAt: laterEvent.startsAt })).toEqual(STORED);
  expect(await album.listDocuments('photos')).toMatchObject([{ eventId: album.eventId }]);
});

test('follows an edit of the events during an upload', async ({ agent, album, owner }) => {
  const { bytes, pending } = await sendParts(agent);
  await owner.call('deleteEvent', { eventId: album.eventId });
  expect(await requestCompletion(agent, pending)).toEqual({ status: 'noAlbum' });

  const { eventId } = await owner.call('saveEvent', createTestEvent([agent.boothId], -1, 1));
  await agent.uploadPhoto(bytes);

  expect(await album.listDocuments('photos')).toMatchObject([{ eventId }]);
  expect(await album.listKeys()).toHaveLength(3);
});

test('removes an abandoned upload, and keeps a completed one', async ({
  agent,
  album,
  host,
  clock,
}) => {
  await agent.uploadPhoto(await createTestJpeg());
  const storedKeys = await album.listKeys();
  const { pending } = await sendParts(agent);

  clock.advance(UPLOAD_TTL_MS);
  await host.runSchedules();

  expect(await album.listKeys()).toEqual(storedKeys);
  expect(await album.listDocuments('uploads')).toEqual([]);
  await expect(requestCompletion(agent, pending)).rejects.toThrow('uploadNotFound');
});

test("refuses another booth's upload and a revoked token", async ({
  agent,
  album,
  host,
  owner,
}) => {
  const { request, pending } = await sendParts(agent);
  const otherAgent = await pairTestAgent(host, owner);
  await pairTestAgent(host, owner, { boothId: agent.boothId });

  await expect(requestCompletion(otherAgent, pending)).rejects.toThrow('uploadNotFound');
  await expect(requestCompletion(agent, pending)).rejects.toThrow('invalidToken');
  expect(await agent.post('uploads', request)).toMatchObject(matchRefusal(401, 'invalidToken'));
  expect(await album.listDocuments('photos')).toEqual([]);
});
