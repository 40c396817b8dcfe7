import JSZip from 'jszip';
import { expect, test, vi } from 'vitest';

import { planParts } from './planParts';
import { type FileFetcher, ZipBuilder } from './zipBuilder';

const IDS = ['a', 'b', 'c', 'd', 'e'];
const [PART] = planParts(
  IDS.map((id) => ({
    collection: 'photos',
    id,
    time: Date.now(),
    name: `${id}.jpg`,
    byteCount: 1,
  })),
  100,
  'Gala',
);

const fetchFile: FileFetcher = async ({ id }, { onProgress }) => {
  onProgress(1);
  return new Blob([id]);
};

const createOptions = () => ({ signal: new AbortController().signal, onProgress: vi.fn() });

async function readContents(blob: Blob) {
  const { files } = await JSZip.loadAsync(await blob.arrayBuffer(), { checkCRC32: true });
  return Promise.all(Object.values(files).map((file) => file.async('string')));
}

test('a transfer that fails once is repeated, and counted once', async () => {
  const fetcher = vi.fn(fetchFile).mockImplementationOnce(async (file, options) => {
    await fetchFile(file, options);
    throw new Error('Connection reset');
  });
  const options = createOptions();

  const { blob } = await new ZipBuilder(PART, fetcher, [0]).build(options);

  expect(await readContents(blob)).toEqual(IDS);
  expect(options.onProgress).toHaveBeenLastCalledWith(IDS.length);
});

test('a build after a failure fetches only the missing files', async () => {
  const fetcher = vi.fn<FileFetcher>((file, options) =>
    file.id === 'e' ? Promise.reject(new Error('Offline')) : fetchFile(file, options),
  );
  const builder = new ZipBuilder(PART, fetcher, []);
  await expect(builder.build(createOptions())).rejects.toThrow('Offline');
  fetcher.mockClear().mockImplementation(fetchFile);

  const { blob } = await builder.build(createOptions());

  expect(fetcher.mock.calls.map(([{ id }]) => id)).toEqual(['e']);
  expect(await readContents(blob)).toEqual(IDS);
});

test('a deleted file is left out and counted', async () => {
  const fetcher = vi.fn(fetchFile).mockResolvedValueOnce(null);

  const { blob, deletedCount } = await new ZipBuilder(PART, fetcher).build(createOptions());

  expect(deletedCount).toBe(1);
  expect(await readContents(blob)).toEqual(IDS.slice(1));
});
