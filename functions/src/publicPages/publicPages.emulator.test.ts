import {
  getCollectionPath,
  getOrganizationPath,
  getPageCursor,
  HOUR_MS,
  MINUTE_MS,
  SECOND_MS,
} from '@boothline/domain';
import { describe, expect, vi } from 'vitest';

import { type AlbumClient, createSharedAlbum } from '../../../dev/backend/albumClient';
import { test as serverTest } from '../../../dev/testing/serverTest';
import { createTestJpeg, readSampleClip } from '../../../dev/testing/testMedia';
import { FAILED_LOOKUPS_PER_MINUTE } from './albumAccess';

const test = serverTest.extend<{ album: AlbumClient }>({
  album: async ({ host, owner }, use) => use(await createSharedAlbum(host, owner)),
});

const UNKNOWN_TOKEN = 'x'.repeat(32);

async function fetchJson(url: string) {
  const response = await fetch(url);
  expect(response.status).toBe(200);
  return response.json();
}

async function describeResponse(url: string) {
  const response = await fetch(url, { redirect: 'manual' });
  const headers = { ...Object.fromEntries(response.headers), date: null };
  return { status: response.status, headers, body: await response.text() };
}

describe('an unavailable link', () => {
  const REVOCATIONS = {
    'sharing is off': ({ album }) => album.stopSharing(),
    'the link has expired': async ({ album: { eventId }, owner, clock }) => {
      const expiresAt = new Date(clock.now() + MINUTE_MS).toISOString();
      await owner.call('setAlbumSharing', { eventId, shareEnabled: true, expiresAt });
      clock.advance(MINUTE_MS);
    },
    'the event is missing': ({ event }) => event.delete(),
    'albumEnabled is false': ({ event }) => event.update({ albumEnabled: false }),
    'the organization is missing': ({ host, owner }) =>
      host.firestore.doc(getOrganizationPath(owner.orgId)).delete(),
  };

  test.for(Object.keys(REVOCATIONS))(
    'answers like an unknown one on every route if %s',
    async (reason, { host, owner, album, clock }) => {
      await album.uploadPhoto(await createTestJpeg());
      const [{ id }] = (await fetchJson(`${album.shareUrl}/photos`)).items;
      const events = host.firestore.collection(getCollectionPath(owner.orgId, 'events'));

      await REVOCATIONS[reason]({ host, owner, album, clock, event: events.doc(album.eventId) });

      const expected = await describeResponse(`${host.url}/a/${UNKNOWN_TOKEN}`);
      expect(expected).toMatchObject({
        status: 404,
        body: expect.stringContaining('Album unavailable'),
      });
      const routes = [
        '',
        '/summary',
        '/photos',
        '/clips',
        '/photos/files',
        `/photos/${id}/original`,
      ];
      for (const route of routes) {
        expect(await describeResponse(album.shareUrl + route)).toEqual(expected);
      }
    },
  );

  test('answers like an unknown one if it is malformed', async ({ host }) => {
    const expected = await describeResponse(`${host.url}/a/${UNKNOWN_TOKEN}`);
    for (const token of ['', 'null', '%E0%A4%A', 'a%2Fb', 'x'.repeat(2000)]) {
      expect(await describeResponse(`${host.url}/a/${token}`)).toEqual(expected);
    }
  });

  test('is rate-limited without affecting a link in use', async ({ host, album, clock }) => {
    await fetchJson(`${album.shareUrl}/summary`);
    const getStatus = async () => (await describeResponse(`${host.url}/a/unknown`)).status;
    for (let count = 0; count < FAILED_LOOKUPS_PER_MINUTE; count += 100) {
      await Promise.all(Array.from({ length: 100 }, getStatus));
    }

    expect(await getStatus()).toBe(429);
    expect((await fetch(album.shareUrl)).status).toBe(200);
    clock.advance(MINUTE_MS);
    expect(await getStatus()).toBe(404);
  });
});

describe('the page', () => {
  test('is private, unindexed and limited to its own origin and the store', async ({
    host,
    album,
  }) => {
    const { headers } = await describeResponse(album.shareUrl);

    expect(headers).toMatchObject({
      'cache-control': 'private, no-store',
      'referrer-policy': 'no-referrer',
      'x-robots-tag': expect.stringContaining('noindex'),
    });
    const policy = headers['content-security-policy'];
    expect(policy).toContain("default-src 'none'; script-src 'self';");
    expect(new Set(policy.match(/http[^ ;]+/g))).toEqual(new Set([host.url]));
  });

  test("keeps users' text as text", async ({ host, owner }) => {
    const name = '</script><img src=x> "$&" {{data}}';
    const { shareUrl } = await createSharedAlbum(host, owner, { name });

    const { body } = await describeResponse(shareUrl);

    expect(body).not.toContain('<img');
    const [, json] = body.match(/type="application\/json">(.*?)<\/script>/s);
    expect(JSON.parse(json).summary.eventName).toBe(name);
  });

  test("reveals none of the customer's details or the booth's file names", async ({
    host,
    owner,
  }) => {
    const album = await createSharedAlbum(host, owner, {
      customerName: 'private name',
      customerPhone: '+44 7700 900123',
      address: 'private address',
      notes: 'private notes',
    });
    await album.uploadPhoto(await createTestJpeg(), { fileName: 'private.jpg' });

    for (const route of ['', '/summary', '/photos', '/photos/files']) {
      const { status, body } = await describeResponse(album.shareUrl + route);
      expect(status).toBe(200);
      expect(body).not.toMatch(/private|7700 900123/);
    }
  });

  test('loads one compressed, immutable script of at most 60 kB', async ({ host, album }) => {
    const { body } = await describeResponse(album.shareUrl);
    const scriptPaths = [...body.matchAll(/<script[^>]* src="([^"]+)"/g)].map(([, src]) => src);
    expect(scriptPaths).toHaveLength(1);

    for (const encoding of ['br', 'gzip']) {
      const script = await fetch(host.url + scriptPaths[0], {
        headers: { 'Accept-Encoding': encoding },
      });
      expect(script.headers.get('Content-Encoding')).toBe(encoding);
      expect(script.headers.get('Cache-Control')).toContain('immutable');
      expect(Number(script.headers.get('Content-Length'))).toBeLessThanOrEqual(60_000);
      expect(await script.text()).toContain('album-data');
    }
  });

  test('credits the operator once the company has a name', async ({ host, owner, album }) => {
    expect((await describeResponse(album.shareUrl)).body).not.toContain('Photos by');
    await host.firestore.doc(getOrganizationPath(owner.orgId)).update({ name: '<Flashbox>' });
    expect((await describeResponse(album.shareUrl)).body).toContain('Photos by &#60;Flashbox&#62;');
  });

  test('offers a retry if the server fails', async ({ host, album }) => {
    vi.spyOn(host.mediaStore, 'getUrl').mockRejectedValueOnce(new Error('Signing failed'));

    const { status, body } = await describeResponse(album.shareUrl);

    expect(status).toBe(500);
    expect(body).toContain('Try again');
  });

  test('is live until an hour after the event', async ({ album, clock }) => {
    expect(await fetchJson(`${album.shareUrl}/summary`)).toMatchObject({ isLive: true });
    clock.advance(2 * HOUR_MS + MINUTE_MS);
    expect(await fetchJson(`${album.shareUrl}/summary`)).toMatchObject({ isLive: false });
  });
});

describe('media', () => {
  test('is paged newest first, without gaps between equal times', async ({ album }) => {
    await album.uploadPhoto(await createTestJpeg());
    await album.copyPhotos(69);

    const first = await fetchJson(`${album.shareUrl}/photos`);
    const second = await fetchJson(
      `${album.shareUrl}/photos?after=${getPageCursor(first.items[59])}`,
    );

    const photos = [...first.items, ...second.items];
    expect(first.items[59].time).toBe(second.items[0].time);
    expect([first.hasMore, second.hasMore]).toEqual([true, false]);
    expect(new Set(photos.map(({ id }) => id)).size).toBe(70);
    expect(photos).toEqual(photos.toSorted((left, right) => right.time - left.time));
  });

  test('reflects an upload and a deletion at once', async ({ album, owner }) => {
    const listIds = async () =>
      (await fetchJson(`${album.shareUrl}/photos`)).items.map(({ id }) => id);
    expect(await listIds()).toEqual([]);

    await album.uploadPhoto(await createTestJpeg());
    const ids = await listIds();
    expect(ids).toHaveLength(1);

    await owner.call('deleteMedia', { collection: 'photos', ids });
    expect(await listIds()).toEqual([]);
    expect((await fetch(`${album.shareUrl}/photos/${ids[0]}/original`)).status).toBe(410);
  });

  test('downloads under its listed name, through a URL of 5 minutes', async ({ album }) => {
    const bytes = await readSampleClip('audio');
    await album.uploadClip(bytes, { contentType: 'audio/mp4' });
    const [file] = (await fetchJson(`${album.shareUrl}/clips/files`)).items;

    const response = await fetch(`${album.shareUrl}/clips/${file.id}/download`);

    expect(Buffer.from(await response.arrayBuffer())).toEqual(bytes);
    expect(file).toMatchObject({ byteCount: bytes.length, name: expect.stringMatching(/\.m4a$/) });
    expect(response.headers.get('Content-Disposition')).toContain(file.name);
    const ttlMs = Number(new URL(response.url).searchParams.get('expiresAt')) - Date.now();
    expect(ttlMs).toBeLessThanOrEqual(5 * MINUTE_MS);
    expect(ttlMs).toBeGreaterThan(5 * MINUTE_MS - 30 * SECOND_MS);
  });

  test('of another event is neither listed nor signed', async ({ host, owner, album }) => {
    const otherAlbum = await createSharedAlbum(host, owner);
    await otherAlbum.uploadPhoto(await createTestJpeg());
    const [{ id }] = (await fetchJson(`${otherAlbum.shareUrl}/photos`)).items;

    expect(await fetchJson(`${album.shareUrl}/photos`)).toEqual({ items: [], hasMore: false });
    expect((await fetch(`${album.shareUrl}/photos/${id}/original`)).status).toBe(410);
  });

  test('refuses a malformed cursor, collection or ID', async ({ album }) => {
    const routes = [
      'photos?after=1',
      'photos?after=1.a/b',
      'members/files',
      'photos/a%2Fb/original',
    ];
    for (const route of routes) {
      expect((await fetch(`${album.shareUrl}/${route}`)).status).toBe(400);
    }
  });
});
