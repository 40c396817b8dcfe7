import fc from 'fast-check';
import { expect, test } from 'vitest';

import { type AlbumFile, planParts } from './planParts';

const MAX_BYTE_COUNT = 100;

function createFiles(fields: Partial<AlbumFile>[]): AlbumFile[] {
  return fields.map((overrides, index) => ({
    collection: 'photos',
    id: String(index),
    time: index,
    name: `${index}.jpg`,
    byteCount: 60,
    ...overrides,
  }));
}

const planAlbum = (files: AlbumFile[]) => planParts(files, MAX_BYTE_COUNT, 'Gala');
const arbitraryFiles = fc
  .array(
    fc.record({
      name: fc.constantFrom('a.jpg', 'A.JPG', 'a-2.jpg', 'b.png', 'b'),
      byteCount: fc.integer({ min: 1, max: 120 }),
    }),
    { maxLength: 40, size: 'max' },
  )
  .map(createFiles);

test('an album at the limit is one ZIP without a number', () => {
  const parts = planAlbum(createFiles([{ byteCount: 60 }, { byteCount: 40 }]));
  expect(parts).toMatchObject([{ type: 'zip', name: 'Gala.zip', byteCount: 100 }]);
});

test('part numbers are padded, so that the names sort in order', () => {
  const names = planAlbum(createFiles(Array(10).fill({}))).map(({ name }) => name);
  expect([names[0], names[9]]).toEqual(['Gala_part-01-of-10.zip', 'Gala_part-10-of-10.zip']);
});

test('a file over the limit downloads by itself, after the ZIPs', () => {
  expect(planAlbum(createFiles([{ byteCount: 101 }, {}]))).toMatchObject([
    { type: 'zip', name: 'Gala.zip' },
    { type: 'file', name: '0.jpg' },
  ]);
});

test('every file is in exactly one part, under a unique name', () => {
  fc.assert(
    fc.property(arbitraryFiles, (files) => {
      const planned = planAlbum(files).flatMap((part) => part.files);
      expect(planned.map(({ id }) => id).sort()).toEqual(files.map(({ id }) => id).sort());
      expect(new Set(planned.map(({ name }) => name.toLowerCase())).size).toBe(files.length);
    }),
  );
});

test('each ZIP is within the limit, and has no room for the next file', () => {
  fc.assert(
    fc.property(arbitraryFiles, (files) => {
      const parts = planAlbum(files).filter(({ type }) => type === 'zip');
      parts.forEach((part, index) => {
        const nextByteCount = parts[index + 1]?.files[0].byteCount ?? Infinity;
        expect(part.byteCount).toBe(part.files.reduce((sum, file) => sum + file.byteCount, 0));
        expect(part.byteCount).toBeLessThanOrEqual(MAX_BYTE_COUNT);
        expect(part.byteCount + nextByteCount).toBeGreaterThan(MAX_BYTE_COUNT);
      });
    }),
  );
});
