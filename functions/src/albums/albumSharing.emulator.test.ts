import { DAY_MS } from '@boothline/domain';
import { expect } from 'vitest';

import { test } from '../../../dev/testing/albumTest';
import { matchCallableError, signInStaff } from '../../../dev/testing/serverTest';
import { createTestJpeg } from '../../../dev/testing/testMedia';
import { SHARING_OFF } from './albumWrites';
import { renewShareLinks, revokeShareLinks } from './shareLinks';

function setSharing(operator, { eventId }, fields = {}) {
  return operator.call('setAlbumSharing', {
    eventId,
    shareEnabled: true,
    expiresAt: null,
    ...fields,
  });
}

test('shares an album that has no media yet', async ({ album, host, owner }) => {
  const { shareUrl } = await setSharing(owner, album);

  const stored = await album.getAlbum();
  expect(stored).toMatchObject({ shareEnabled: true, shareUrl, expiresAt: null, photoCount: 0 });
  expect(stored.shareToken).toMatch(/^[A-Za-z0-9]{32}$/);
  expect(shareUrl).toBe(`${host.url}/a/${stored.shareToken}`);
});

test('keeps the link when the expiry changes', async ({ album, owner }) => {
  const link = await setSharing(owner, album);
  const expiresAt = new Date(Date.now() + DAY_MS).toISOString();

  expect(await setSharing(owner, album, { expiresAt })).toEqual(link);
  expect((await album.getAlbum()).expiresAt.toDate().toISOString()).toBe(expiresAt);
});

test('issues a new link after sharing was off', async ({ album, owner }) => {
  const link = await setSharing(owner, album);

  await setSharing(owner, album, { shareEnabled: false });

  expect(await album.getAlbum()).toMatchObject(SHARING_OFF);
  expect(await setSharing(owner, album)).not.toEqual(link);
});

test("switching the event's album off ends sharing", async ({ agent, album, owner }) => {
  await agent.uploadPhoto(await createTestJpeg());
  await setSharing(owner, album);

  await album.editEvent({ albumEnabled: false });

  expect(await album.getAlbum()).toMatchObject({ ...SHARING_OFF, photoCount: 1 });
  await expect(setSharing(owner, album)).rejects.toMatchObject(matchCallableError('albumDisabled'));
});

test('refuses staff, an unknown event and a past expiry', async ({ album, host, owner }) => {
  const staff = await signInStaff(host, owner);

  for (const [operator, fields, code] of [
    [staff, {}, 'ownerOnly'],
    [owner, { eventId: 'unknown' }, 'eventNotFound'],
    [owner, { expiresAt: '2020-01-01T00:00:00Z' }, 'expiryInPast'],
  ]) {
    await expect(setSharing(operator, album, fields)).rejects.toMatchObject(
      matchCallableError(code),
    );
  }
  expect(await album.getAlbum()).toBeUndefined();
});

test('renews only the links that are on', async ({ album, host, owner }) => {
  const dependencies = { firestore: host.firestore, publicOrigin: host.url };
  const { shareUrl } = await setSharing(owner, album);

  await renewShareLinks(dependencies, owner.orgId);
  expect(await album.getAlbum()).toMatchObject({
    shareEnabled: true,
    shareUrl: expect.not.stringContaining(shareUrl),
  });

  await revokeShareLinks(dependencies, owner.orgId);
  await renewShareLinks(dependencies, owner.orgId);
  expect(await album.getAlbum()).toMatchObject(SHARING_OFF);
});
