import { stat } from 'node:fs/promises';
import path from 'node:path';

import fc from 'fast-check';
import { expect, test } from 'vitest';
import { z } from 'zod';

import { silentLogger } from '../../../dev/booths/silentLogger';
import { FakeStorage } from '../testing/fakeStorage';
import { createTemporaryDirectory } from '../testing/temporaryFiles';
import { createFileStorage, type Storage } from './storage';
import { openStore } from './store';

const DEFINITION = {
  fileName: 'counter.json',
  formatVersion: 2,
  schema: z.object({ count: z.int() }),
  initialValue: { count: 0 },
};

const openCounter = (storage: Storage) => openStore(DEFINITION, { storage, logger: silentLogger });

test('keeps the last of many concurrent updates', async () => {
  const storage = await createFileStorage(await createTemporaryDirectory());
  const store = await openCounter(storage);
  for (let count = 1; count <= 20; count++) void store.update({ count }, { isDurable: false });
  await store.flush();
  expect((await openCounter(storage)).get()).toEqual({ count: 20 });
});

test('gives only the owner access to the directory and the file', async () => {
  const directory = path.join(await createTemporaryDirectory(), 'state');
  await (await openCounter(await createFileStorage(directory))).update({ count: 1 });
  expect((await stat(directory)).mode & 0o777).toBe(0o700);
  expect((await stat(path.join(directory, 'counter.json'))).mode & 0o777).toBe(0o600);
});

test('reads a file that was saved with a byte order mark', async () => {
  const storage = new FakeStorage();
  storage.files.set('counter.json', '\ufeff{"formatVersion":2,"count":7}\r\n');
  expect((await openCounter(storage)).get()).toEqual({ count: 7 });
});

test('sets an invalid file aside and starts from the initial value', () => {
  const otherVersion = fc.constant('{"formatVersion":3,"count":7}');
  return fc.assert(
    fc.asyncProperty(fc.oneof(fc.string(), fc.json(), otherVersion), async (content) => {
      const storage = new FakeStorage();
      storage.files.set('counter.json', content);
      const store = await openCounter(storage);
      expect([store.wasCorrupt, store.get()]).toEqual([true, { count: 0 }]);
      expect([...storage.files]).toEqual([['counter.json.corrupt', content]]);
    }),
  );
});
