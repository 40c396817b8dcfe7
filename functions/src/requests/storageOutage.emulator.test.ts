import { expect, vi } from 'vitest';

import { test } from '../../../dev/testing/albumTest';
import { createTestJpeg } from '../../../dev/testing/testMedia';
import { createSaveRequest, getTemplate } from '../../../dev/testing/testTemplates';

test('a template save that storage fails stores nothing, and can be repeated', async ({
  host,
  owner,
}) => {
  const request = createSaveRequest();
  const put = vi.spyOn(host.mediaStore, 'put').mockRejectedValue(new Error('ECONNREFUSED'));
  await expect(owner.call('saveTemplate', request)).rejects.toMatchObject({
    code: 'functions/internal',
  });
  expect(await getTemplate(host, owner, request.id)).toBeUndefined();

  put.mockRestore();
  expect(await owner.call('saveTemplate', request)).toMatchObject({ revision: 1, conflict: null });
});

test('a photo whose parts storage refuses is stored once by a later attempt', async ({
  agent,
  album,
  host,
}) => {
  const bytes = await createTestJpeg();
  host.mediaStore.isUploadFailing = true;
  await expect(agent.uploadPhoto(bytes)).rejects.toThrow();
  expect(await album.listDocuments('photos')).toEqual([]);

  host.mediaStore.isUploadFailing = false;
  await agent.uploadPhoto(bytes);
  expect(await album.listDocuments('photos')).toHaveLength(1);
});
