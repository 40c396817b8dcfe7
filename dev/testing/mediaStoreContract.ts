import { randomBytes, randomUUID } from 'node:crypto';
import { buffer } from 'node:stream/consumers';

import { SECOND_MS, type SignedUpload, UPLOAD_PART_BYTES } from '@boothline/domain';
import type { MediaStore, MultipartUpload } from '@boothline/functions';
import * as contentDisposition from 'content-disposition';
import { beforeEach, describe, expect, test, vi } from 'vitest';

const TTL_SEC = 60;
const CONTENT_TYPE = 'image/jpeg';
const BYTES = new Uint8Array(randomBytes(1000));

/** Runs `sign` with the system time set back, so that no test waits for a URL to expire. */
async function signInPast<T>(ageSec: number, sign: () => Promise<T>): Promise<T> {
  vi.useFakeTimers({ toFake: ['Date'], now: Date.now() - ageSec * SECOND_MS });
  try {
    return await sign();
  } finally {
    vi.useRealTimers();
  }
}

async function getStatus(url: string, init?: RequestInit): Promise<number> {
  const response = await fetch(url, init);
  await response.arrayBuffer();
  return response.status;
}

function sendUpload({ url, headers }: SignedUpload, body = BYTES): Promise<number> {
  return getStatus(url, { method: 'PUT', headers, body });
}

/** Declares the tests that every `MediaStore` must pass. */
export function describeMediaStoreContract(getStore: () => MediaStore): void {
  let store: MediaStore;
  let key: string;
  let otherKey: string;

  beforeEach(() => {
    store = getStore();
    const fileName = `${randomUUID()}.jpg`;
    key = `organizations/first/lock/${fileName}`;
    otherKey = `organizations/second/lock/${fileName}`;
  });

  function signUpload(): Promise<SignedUpload> {
    const byteCount = BYTES.length;
    return store.getUploadUrl({ key, contentType: CONTENT_TYPE, byteCount, ttlSec: TTL_SEC });
  }

  /** Returns null if no object exists at `objectKey`. */
  async function downloadObject(objectKey = key): Promise<object | null> {
    const response = await fetch(await store.getUrl(objectKey, TTL_SEC));
    const bytes = new Uint8Array(await response.arrayBuffer());
    if (response.status === 404) return null;
    return { bytes, contentType: response.headers.get('Content-Type') };
  }

  describe('put', () => {
    test('stores the bytes and the content type, whatever the extension', async () => {
      await store.put(key, BYTES, 'audio/mp4');
      expect(await downloadObject()).toEqual({ bytes: BYTES, contentType: 'audio/mp4' });
    });

    test('replaces an existing object', async () => {
      const bytes = Uint8Array.of(1, 2, 3);
      await store.put(key, BYTES, CONTENT_TYPE);
      await store.put(key, bytes, 'image/png');
      expect(await downloadObject()).toEqual({ bytes, contentType: 'image/png' });
    });

    test('accepts a key with characters that a URL must encode', async () => {
      const unusualKey = `${key} é+%20?#&.jpg`;
      await store.put(unusualKey, BYTES, CONTENT_TYPE);
      expect(await downloadObject(unusualKey)).toEqual({ bytes: BYTES, contentType: CONTENT_TYPE });
    });
  });

  describe('getUrl', () => {
    beforeEach(() => store.put(key, BYTES, CONTENT_TYPE));

    test('answers 404 for a key without an object', async () => {
      expect(await getStatus(await store.getUrl(otherKey, TTL_SEC))).toBe(404);
    });

    test('serves a byte range', async () => {
      const url = await store.getUrl(key, TTL_SEC);
      const response = await fetch(url, { headers: { Range: 'bytes=10-19' } });
      expect(response.status).toBe(206);
      expect(new Uint8Array(await response.arrayBuffer())).toEqual(BYTES.slice(10, 20));
    });

    test.each([
      [TTL_SEC - 20, 200],
      [TTL_SEC + 2, 403],
    ])('answers a URL that is %i s old with %i', async (ageSec, expectedStatus) => {
      const url = await signInPast(ageSec, () => store.getUrl(key, TTL_SEC));
      expect(await getStatus(url)).toBe(expectedStatus);
    });

    test('refuses a request without the signature', async () => {
      const { origin, pathname } = new URL(await store.getUrl(key, TTL_SEC));
      expect(await getStatus(origin + pathname)).toBe(403);
    });

    test('refuses the signature of another key', async () => {
      const otherUrl = await store.getUrl(otherKey, TTL_SEC);
      expect(await getStatus(otherUrl.replace(otherKey, key))).toBe(403);
    });

    test('does not authorize an upload', async () => {
      const url = await store.getUrl(otherKey, TTL_SEC);
      expect(await sendUpload({ url, headers: { 'Content-Type': CONTENT_TYPE } })).toBe(403);
      expect(await downloadObject(otherKey)).toBeNull();
    });
  });

  test.each(['IMG 0001.JPG', '結婚式 "é".jpg'])(
    'getUrl serves an attachment named %s',
    async (downloadName) => {
      await store.put(key, BYTES, CONTENT_TYPE);
      const { headers } = await fetch(await store.getUrl(key, TTL_SEC, { downloadName }));
      expect(contentDisposition.parse(headers.get('Content-Disposition')!)).toMatchObject({
        type: 'attachment',
        parameters: { filename: downloadName },
      });
      expect(headers.get('Content-Type')).toBe(CONTENT_TYPE);
    },
  );

  describe('get and getStream', () => {
    test('return the bytes', async () => {
      await store.put(key, BYTES, CONTENT_TYPE);
      expect(new Uint8Array((await store.get(key))!)).toEqual(BYTES);
      expect(new Uint8Array(await buffer((await store.getStream(key))!))).toEqual(BYTES);
    });

    test('return null for a key without an object', async () => {
      expect([await store.get(key), await store.getStream(key)]).toEqual([null, null]);
    });
  });

  test('has is true only for a key with an object', async () => {
    await store.put(key, BYTES, CONTENT_TYPE);
    expect([await store.has(key), await store.has(otherKey)]).toEqual([true, false]);
  });

  describe('deletePrefix', () => {
    test('removes more than one page of objects, and none outside the prefix', async () => {
      const keys = Array.from({ length: 60 }, (_, index) => `${key}/${index % 2}/${index}.jpg`);
      const siblingKey = `${key}0/0.jpg`;
      await Promise.all([...keys, siblingKey].map((item) => store.put(item, BYTES, CONTENT_TYPE)));
      await store.deletePrefix(`${key}/`);
      expect((await Promise.all(keys.map((item) => store.get(item)))).filter(Boolean)).toEqual([]);
      expect(await store.get(siblingKey)).not.toBeNull();
    });

    test('refuses an empty prefix', async () => {
      await expect(store.deletePrefix('')).rejects.toThrow('prefix must not be empty');
    });
  });

  describe('multipart upload', () => {
    let upload: MultipartUpload;

    beforeEach(async () => {
      upload = { key, multipartId: await store.beginMultipartUpload(key, 'video/mp4') };
    });

    function signPart(partNumber: number, byteCount = BYTES.length): Promise<SignedUpload> {
      return store.getPartUploadUrl(upload, { partNumber, byteCount, ttlSec: TTL_SEC });
    }

    async function completeUpload(): Promise<void> {
      await store.completeMultipartUpload(upload, (await store.listParts(upload))!);
    }

    test('lists only the parts that arrived', async () => {
      expect(await store.listParts(upload)).toEqual([]);
      await sendUpload(await signPart(2));
      expect(await store.listParts(upload)).toMatchObject([{ partNumber: 2, byteCount: 1000 }]);
    });

    test('joins parts that arrived out of order', async () => {
      const firstPart = new Uint8Array(randomBytes(UPLOAD_PART_BYTES));
      await sendUpload(await signPart(2));
      await sendUpload(await signPart(1, firstPart.length), firstPart);
      await completeUpload();
      expect(Buffer.concat([firstPart, BYTES]).equals((await store.get(key))!)).toBe(true);
    });

    test('refuses a part of another size', async () => {
      expect(await sendUpload(await signPart(1, BYTES.length - 1))).toBe(403);
    });

    test('keeps the completed object when a part URL is used again', async () => {
      const part = await signPart(1);
      await sendUpload(part);
      await completeUpload();
      await sendUpload(part, new Uint8Array(BYTES.length));
      await store.abortMultipartUpload(upload);
      expect(await downloadObject()).toEqual({ bytes: BYTES, contentType: 'video/mp4' });
    });

    test.each([
      ['completion', completeUpload],
      ['abortMultipartUpload', () => store.abortMultipartUpload(upload)],
      ['deletePrefix', () => store.deletePrefix(key.slice(0, -4))],
    ])('has no parts after %s', async (_name, endUpload) => {
      await sendUpload(await signPart(1));
      await endUpload();
      expect((await store.listParts(upload)) ?? []).toEqual([]);
    });
  });

  describe('delete', () => {
    test('removes only the object at the key', async () => {
      await store.put(key, BYTES, CONTENT_TYPE);
      await store.put(otherKey, BYTES, CONTENT_TYPE);
      await store.delete(key);
      expect(await downloadObject()).toBeNull();
      expect(await downloadObject(otherKey)).toEqual({ bytes: BYTES, contentType: CONTENT_TYPE });
    });

    test('resolves for a key without an object', async () => {
      await expect(store.delete(key)).resolves.toBeUndefined();
    });
  });

  describe('getUploadUrl', () => {
    test('stores an upload with the signed key, content type and size', async () => {
      expect(await sendUpload(await signUpload())).toBe(200);
      expect(await downloadObject()).toEqual({ bytes: BYTES, contentType: CONTENT_TYPE });
    });

    test('accepts a retry', async () => {
      const upload = await signUpload();
      await sendUpload(upload);
      expect(await sendUpload(upload)).toBe(200);
    });

    test('returns Content-Type as the only header', async () => {
      expect((await signUpload()).headers).toEqual({ 'Content-Type': CONTENT_TYPE });
    });

    test('refuses another key', async () => {
      const { url, headers } = await signUpload();
      expect(await sendUpload({ url: url.replace(key, otherKey), headers })).toBe(403);
      expect(await downloadObject(otherKey)).toBeNull();
    });

    test.each<Record<string, string>>([{ 'Content-Type': 'text/html' }, {}])(
      'refuses the headers %j',
      async (headers) => {
        expect(await sendUpload({ ...(await signUpload()), headers })).toBe(403);
        expect(await downloadObject()).toBeNull();
      },
    );

    test.each([0, BYTES.length - 1, BYTES.length + 1])(
      `refuses %i bytes where ${BYTES.length} are signed`,
      async (byteCount) => {
        expect(await sendUpload(await signUpload(), new Uint8Array(byteCount))).toBe(403);
        expect(await downloadObject()).toBeNull();
      },
    );

    test('refuses a body of undeclared size', async () => {
      const { url, headers } = await signUpload();
      const body = new Blob([BYTES, BYTES]).stream();
      expect(await getStatus(url, { method: 'PUT', headers, body, duplex: 'half' })).toBe(403);
      expect(await downloadObject()).toBeNull();
    });

    test('refuses an expired URL', async () => {
      expect(await sendUpload(await signInPast(TTL_SEC + 2, signUpload))).toBe(403);
      expect(await downloadObject()).toBeNull();
    });

    test('does not authorize a download', async () => {
      await store.put(key, BYTES, CONTENT_TYPE);
      expect(await getStatus((await signUpload()).url)).toBe(403);
    });
  });
}
