import { MINUTE_MS } from '@boothline/domain';
import { beforeAll, expect, test } from 'vitest';

import { describeMediaStoreContract } from '../../../dev/testing/mediaStoreContract';
import { startSeaweedFs } from '../../../dev/testing/seaweedFs';
import { createS3MediaStore, type S3MediaStoreOptions } from './s3MediaStore';

let options: S3MediaStoreOptions;

beforeAll(async () => {
  const { storeOptions, stop } = await startSeaweedFs();
  options = storeOptions;
  return stop;
}, 2 * MINUTE_MS);

describeMediaStoreContract(() => createS3MediaStore(options));

test('put rejects with an incorrect secretAccessKey', async () => {
  const store = createS3MediaStore({ ...options, secretAccessKey: 'incorrect' });
  await expect(store.put('image.jpg', Uint8Array.of(1), 'image/jpeg')).rejects.toMatchObject({
    name: 'SignatureDoesNotMatch',
  });
});
