import { getTemplateImageKey } from '@boothline/domain';
import { expect, vi } from 'vitest';

import { matchCallableError, signInStaff, test } from '../../../dev/testing/serverTest';
import {
  addTemplate,
  createSaveRequest,
  createSolidImage,
  createTestLayout,
  getTemplate,
  readPixel,
  TEST_SLOT,
} from '../../../dev/testing/testTemplates';
import { IMAGE_CHECK_INTERVAL_MS } from '../images/deleteUnusedImages';
import { createShopTemplate } from './createTemplate';

const IMAGE_LAYOUT = createTestLayout({ background: { color: '#ff0000', imageName: 'blue.png' } });

async function uploadBlueImage(owner, imageName = 'blue.png') {
  const body = await createSolidImage('#0000ff').png().toBuffer();
  const request = { imageName, byteCount: body.length };
  const { url, headers } = await owner.call('createTemplateImageUpload', request);
  expect((await fetch(url, { method: 'PUT', headers, body })).status).toBe(200);
}

test('renders an uploaded image into a file that staff can download', async ({ host, owner }) => {
  await uploadBlueImage(owner);
  const template = await getTemplate(
    host,
    owner,
    await addTemplate(owner, { layout: IMAGE_LAYOUT }),
  );

  const staff = await signInStaff(host, owner);
  const { urls } = await staff.call('getTemplateUrls', { keys: [template.overlay.key] });
  const overlay = Buffer.from(await (await fetch(urls[0])).arrayBuffer());

  expect(template).toMatchObject({ size: '2x6', source: 'own', revision: 1, layout: IMAGE_LAYOUT });
  expect(await readPixel(overlay, 300, 900)).toEqual([0, 0, 255, 255]);
});

test('staff cannot save, delete or upload', async ({ host, owner }) => {
  const staff = await signInStaff(host, owner);

  for (const [name, request] of [
    ['saveTemplate', createSaveRequest()],
    ['deleteTemplate', { templateId: 'template' }],
    ['createTemplateImageUpload', { imageName: 'logo.png', byteCount: 1 }],
  ]) {
    await expect(staff.call(name, request)).rejects.toMatchObject(matchCallableError('ownerOnly'));
  }
});

test('another organization can neither render nor sign an image', async ({ host, owner }) => {
  await uploadBlueImage(owner);
  const outsider = await host.signIn();
  const keys = [getTemplateImageKey(owner.orgId, 'blue.png')];

  await expect(addTemplate(outsider, { layout: IMAGE_LAYOUT })).rejects.toMatchObject(
    matchCallableError('templateImageMissing'),
  );
  await expect(outsider.call('getTemplateUrls', { keys })).rejects.toMatchObject(
    matchCallableError('invalidRequest'),
  );
});

test('names the field of an invalid layout', async ({ owner }) => {
  const layout = { ...createTestLayout(), layers: [{ ...TEST_SLOT, width: 5 }] };

  await expect(addTemplate(owner, { layout })).rejects.toMatchObject({
    details: { code: 'invalidRequest', field: 'layout.layers.0.width' },
  });
});

test('a draft can repeat its save, also with changes', async ({ owner }) => {
  const request = createSaveRequest();
  const expected = { templateId: request.id, revision: 1, conflict: null };

  expect(await Promise.all([1, 2].map(() => owner.call('saveTemplate', request)))).toEqual([
    expected,
    expected,
  ]);
  expect(await owner.call('saveTemplate', { ...request, name: 'Renamed' })).toEqual({
    ...expected,
    revision: 2,
  });
});

test('a slow save does not replace a later one of the same draft', async ({
  clock,
  host,
  owner,
}) => {
  await uploadBlueImage(owner);
  const request = createSaveRequest();
  const readObject = host.mediaStore.get.bind(host.mediaStore);
  vi.spyOn(host.mediaStore, 'get').mockImplementationOnce(async (key) => {
    clock.advance(1000);
    await owner.call('saveTemplate', { ...request, name: 'Later' });
    return readObject(key);
  });

  await owner.call('saveTemplate', { ...request, name: 'Earlier', layout: IMAGE_LAYOUT });

  expect(await getTemplate(host, owner, request.id)).toMatchObject({ name: 'Later', revision: 1 });
});

test('keeps both versions of two drafts from one revision', async ({ host, owner }) => {
  const id = await addTemplate(owner);
  const requests = ['First', 'Second'].map((name) =>
    createSaveRequest({ id, baseRevision: 1, name }),
  );
  const saveBoth = () =>
    Promise.all(requests.map((request) => owner.call('saveTemplate', request)));

  const responses = await saveBoth();

  const templates = await Promise.all(
    responses.map(({ templateId }) => getTemplate(host, owner, templateId)),
  );
  expect(templates.map(({ name }) => name)).toEqual(['First', 'Second']);
  expect(new Set(responses.map(({ conflict }) => conflict))).toEqual(new Set([null, 'changed']));
  expect(await saveBoth()).toEqual(responses);
});

test('keeps a draft of a deleted template as a new one', async ({ host, owner }) => {
  const id = await addTemplate(owner);
  await owner.call('deleteTemplate', { templateId: id });
  const request = createSaveRequest({ id, baseRevision: 1 });

  const response = await owner.call('saveTemplate', request);

  expect(response).toEqual({ templateId: request.draftId, revision: 1, conflict: 'deleted' });
  expect(await getTemplate(host, owner, id)).toBeUndefined();
});

test('a shop template is added once, and keeps its source when edited', async ({
  clock,
  host,
  owner,
}) => {
  const { orgId } = owner;
  const design = {
    orgId,
    templateId: 'bought',
    shopItemId: 'ivory',
    name: 'Ivory',
    layout: createTestLayout(),
  };

  expect(await createShopTemplate({ ...host, clock }, design)).toBe(true);
  await addTemplate(owner, { id: 'bought', baseRevision: 1, name: 'Edited' });
  expect(await createShopTemplate({ ...host, clock }, design)).toBe(false);

  expect(await getTemplate(host, owner, 'bought')).toMatchObject({
    name: 'Edited',
    source: 'shop',
    shopItemId: 'ivory',
  });
});

test('removes the objects that no template uses', async ({ clock, host, owner }) => {
  await Promise.all([uploadBlueImage(owner), uploadBlueImage(owner, 'unused.png')]);
  const id = await addTemplate(owner);
  await addTemplate(owner, { id, baseRevision: 1, layout: IMAGE_LAYOUT });
  async function listRemainingKeys() {
    clock.advance(IMAGE_CHECK_INTERVAL_MS);
    await host.runSchedules();
    return (await host.mediaStore.listKeys(`organizations/${owner.orgId}/`)).sort();
  }

  expect(await listRemainingKeys()).toEqual((await getTemplate(host, owner, id)).objectKeys.sort());
  await owner.call('deleteTemplate', { templateId: id });
  expect(await listRemainingKeys()).toEqual([]);
});
