import { expect, vi } from 'vitest';

import { test } from '../../../dev/testing/albumTest';
import { createTestEvent, matchCallableError, signInStaff } from '../../../dev/testing/serverTest';
import { pairTestAgent } from '../../../dev/testing/testAgent';
import { createTestJpeg, readSampleClip } from '../../../dev/testing/testMedia';
import { DELETION_REPEAT_DELAY_MS } from './mediaDeletions';

async function addPhoto(agent, album) {
  const bytes = await createTestJpeg();
  await agent.uploadPhoto(bytes);
  const [photo] = await album.listDocuments('photos');
  return { ...photo, bytes, deletion: { collection: 'photos', ids: [photo.id] } };
}

test('staff can view a photo, but not delete it', async ({ agent, album, host, owner }) => {
  const { key, bytes, deletion } = await addPhoto(agent, album);
  const staff = await signInStaff(host, owner);

  const { urls } = await staff.call('getMediaUrls', { keys: [key] });

  expect(Buffer.from(await (await fetch(urls[0])).arrayBuffer())).toEqual(bytes);
  await expect(staff.call('deleteMedia', deletion)).rejects.toMatchObject(
    matchCallableError('ownerOnly'),
  );
});

test('another organization can neither view nor delete it', async ({ agent, album, host }) => {
  const { key, deletion } = await addPhoto(agent, album);
  const outsider = await host.signIn();

  await outsider.call('deleteMedia', deletion);

  expect(await album.listDocuments('photos')).toHaveLength(1);
  await expect(outsider.call('getMediaUrls', { keys: [key] })).rejects.toMatchObject(
    matchCallableError('invalidRequest'),
  );
});

test('concurrent deletions remove the objects and count once', async ({ agent, album, owner }) => {
  const { deletion } = await addPhoto(agent, album);
  await agent.uploadClip(await readSampleClip('video'));
  const [clip] = await album.listDocuments('guestbookClips');

  await Promise.all([1, 2].map(() => owner.call('deleteMedia', deletion)));
  expect(await album.listKeys()).toEqual([clip.key]);
  await owner.call('deleteMedia', { collection: 'guestbookClips', ids: [clip.id, clip.id] });

  expect(await album.listKeys()).toEqual([]);
  expect(await album.getAlbum()).toMatchObject({ photoCount: 0, clipCount: 0 });
});

test('a retry does not restore a deleted photo', async ({ agent, album, owner }) => {
  const { bytes, deletion } = await addPhoto(agent, album);
  await owner.call('deleteMedia', deletion);

  expect(await agent.uploadPhoto(bytes, { printed: true })).toEqual({ status: 'stored' });
  expect(await album.listDocuments('photos')).toEqual([]);
});

test('the schedule removes the objects after an outage', async ({
  agent,
  album,
  host,
  owner,
  clock,
}) => {
  const { deletion } = await addPhoto(agent, album);
  const outage = vi.spyOn(host.mediaStore, 'delete').mockRejectedValue(new Error('unavailable'));
  await owner.call('deleteMedia', deletion);
  clock.advance(DELETION_REPEAT_DELAY_MS);
  await host.runSchedules();
  expect(await album.listKeys()).toHaveLength(3);

  outage.mockRestore();
  await host.runSchedules();

  expect(await album.listKeys()).toEqual([]);
  expect(await album.listDocuments('mediaDeletions')).toEqual([]);
});

test('deleting an event removes only its media, after a failure too', async ({
  agent,
  album,
  host,
  owner,
  clock,
}) => {
  const otherEvent = createTestEvent([agent.boothId], -5);
  const { eventId } = await owner.call('saveEvent', otherEvent);
  await agent.uploadPhoto(await createTestJpeg(), { capturedAt: otherEvent.startsAt });
  const otherKeys = await album.listKeys();
  await agent.uploadPhoto(await createTestJpeg());
  await agent.uploadClip(await readSampleClip('video'));
  vi.spyOn(host.mediaStore, 'deletePrefix').mockRejectedValueOnce(new Error('unavailable'));

  await owner.call('deleteEvent', { eventId: album.eventId });
  clock.advance(DELETION_REPEAT_DELAY_MS);
  await host.runSchedules();

  expect(await album.listDocuments('albums')).toMatchObject([{ eventId }]);
  expect(await album.listDocuments('photos')).toMatchObject([{ eventId }]);
  expect(await album.listDocuments('guestbookClips')).toEqual([]);
  expect(await album.listKeys()).toEqual(otherKeys);
});

test('deleting a booth keeps its photos and stats', async ({ agent, album, host, owner }) => {
  await addPhoto(agent, album);
  await agent.sendStats([{ minuteStart: new Date().toISOString(), views: 1 }]);

  await owner.call('deleteBooth', { boothId: agent.boothId });
  await album.editEvent({ boothIds: [(await pairTestAgent(host, owner)).boothId] });

  expect(await album.listDocuments('photos')).toHaveLength(1);
  expect(await album.listKeys()).toHaveLength(3);
  expect(await album.listDocuments('statBuckets')).toMatchObject([{ eventId: album.eventId }]);
});
