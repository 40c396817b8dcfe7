import { QueryClient } from '@tanstack/react-query';

import { createFakeServices } from '../../../dev/app/testing/fakeServices';
import { createTemplate } from '../../../dev/app/testing/fakeTemplateServices';
import { createConnectionStore } from '../../stores/connectionStore';
import { ServiceError } from '../serviceError';
import { createLiveQueryRegistry } from '../cache/liveQueries';
import { createDraftIdentity, type TemplateContent } from './draft';
import { SAVE_RETRY_DELAY_MS } from './draftSync';
import { clearTemplateCache } from './templateCache';
import { createTemplateLibrary } from './templateLibrary';

const { layout } = createTemplate();
const DRAFT_PATH = 'template-drafts/user1/org1/drafts/template1.json';
const PICKED_IMAGE = {
  uri: '',
  bytes: new Uint8Array([7]),
  extension: 'png',
  width: 1,
  height: 1,
} as const;

function createContent(name: string, imageName: string | null = null): TemplateContent {
  return { name, layout: { ...layout, background: { ...layout.background, imageName } } };
}

function flushPromises() {
  return jest.advanceTimersByTimeAsync(1);
}

/** Starts a session offline. Passing the same `fake` again is a restart. */
async function startLibrary(
  fake = createFakeServices({ templates: [createTemplate()] }),
  userId = 'user1',
) {
  const queryClient = new QueryClient();
  const connection = createConnectionStore();
  const session = { userId, email: 'owner@example.com', orgId: 'org1', role: 'owner' } as const;
  const liveQueries = createLiveQueryRegistry(queryClient);
  const library = createTemplateLibrary(fake.services, {
    session,
    queryClient,
    liveQueries,
    connection,
  });
  await library.restore();
  const stop = library.start();
  await flushPromises();
  return {
    ...library,
    fake,
    service: fake.services.templates,
    identity: createDraftIdentity('template1', 1),
    getSavedNames: () => Object.values(fake.templateSources.templates.data).map(({ name }) => name),
    connect() {
      connection.setState({ status: 'online' });
      return flushPromises();
    },
    async restart(nextUserId = userId) {
      await flushPromises();
      stop();
      return startLibrary(fake, nextUserId);
    },
    stop,
  };
}

test('saves with its image after an offline restart, and then removes the draft', async () => {
  const first = await startLibrary();
  const imageName = await first.images.addImage(PICKED_IMAGE);
  first.drafts.requestSave(first.identity, createContent('Edited', imageName));
  const { service, connect, fake, getSavedNames } = await first.restart();
  expect(service.saveTemplate).not.toHaveBeenCalled();

  await connect();

  expect(service.uploadImage.mock.calls).toEqual([[imageName, PICKED_IMAGE.bytes]]);
  expect(getSavedNames()).toEqual(['Edited']);
  expect(fake.files.has(DRAFT_PATH)).toBe(false);
});

test('publishes only what was saved, and keeps later edits as a draft', async () => {
  const { drafts, identity, connect, getSavedNames } = await startLibrary();
  drafts.requestSave(identity, createContent('Saved'));
  drafts.editDraft(identity, createContent('Unfinished'));

  await connect();

  expect(getSavedNames()).toEqual(['Saved']);
  expect(drafts.getState().drafts.template1).toMatchObject({
    content: { name: 'Unfinished' },
    pendingSave: null,
  });
});

test('sends a Save that is made while another is in flight', async () => {
  const { drafts, identity, connect, getSavedNames } = await startLibrary();
  await connect();

  drafts.requestSave(identity, createContent('First'));
  drafts.requestSave(identity, createContent('Second'));
  await flushPromises();

  expect(getSavedNames()).toEqual(['Second']);
});

test('remembers a conflict across a restart', async () => {
  const library = await startLibrary();
  library.drafts.requestSave(library.identity, createContent('Mine'));
  library.fake.templateSources.templates.emit({
    template1: createTemplate({ name: 'Theirs', revision: 2 }),
  });

  await library.connect();
  const { drafts, getSavedNames } = await library.restart();

  expect(getSavedNames()).toEqual(['Theirs', 'Mine']);
  expect(Object.values(drafts.getState().conflicts)).toMatchObject([
    { kind: 'changed', copyId: library.identity.draftId },
  ]);
});

test('saves under a new draftId if its conflict copy has been edited since', async () => {
  const { drafts, identity, connect, service, getSavedNames } = await startLibrary();
  const refusal = new ServiceError('invalidRequest', 'draftId is taken', { field: 'draftId' });
  service.saveTemplate.mockRejectedValueOnce(refusal);
  drafts.requestSave(identity, createContent('Edited'));

  await connect();

  expect(getSavedNames()).toEqual(['Edited']);
  expect(service.saveTemplate.mock.lastCall[0].draftId).not.toBe(identity.draftId);
});

test.each([
  ['unreachable', 2],
  ['templateLimitReached', 1],
] as const)('after the error %s, has made %i requests', async (code, expectedCount) => {
  const { drafts, identity, connect, service } = await startLibrary();
  service.saveTemplate.mockRejectedValueOnce(new ServiceError(code, code));
  drafts.requestSave(identity, createContent('Edited'));

  await connect();
  await jest.advanceTimersByTimeAsync(SAVE_RETRY_DELAY_MS);

  expect(service.saveTemplate).toHaveBeenCalledTimes(expectedCount);
});

test('uploads an image again if the server has removed it', async () => {
  const { drafts, images, identity, connect, service, getSavedNames } = await startLibrary();
  service.saveTemplate.mockRejectedValueOnce(new ServiceError('templateImageMissing', 'missing'));
  drafts.requestSave(identity, createContent('Edited', await images.addImage(PICKED_IMAGE)));

  await connect();

  expect(service.uploadImage).toHaveBeenCalledTimes(2);
  expect(getSavedNames()).toEqual(['Edited']);
});

test('makes no request after the session has ended', async () => {
  const { drafts, images, identity, connect, service, stop } = await startLibrary();
  service.uploadImage.mockImplementationOnce(async () => stop());
  drafts.requestSave(identity, createContent('Edited', await images.addImage(PICKED_IMAGE)));

  await connect();

  expect(service.saveTemplate).not.toHaveBeenCalled();
});

test('keeps a draft through a sign-out, for its own user only', async () => {
  const first = await startLibrary();
  first.drafts.requestSave(first.identity, createContent('Private'));
  await clearTemplateCache(first.fake.services.fileStore);

  const other = await first.restart('user2');
  await other.connect();
  const again = await other.restart('user1');

  expect(other.drafts.getState().drafts).toEqual({});
  expect(other.service.saveTemplate).not.toHaveBeenCalled();
  expect(again.drafts.getState().drafts.template1.content.name).toBe('Private');
});

test('deletes at launch the images that nothing uses', async () => {
  const library = await startLibrary();
  const usedName = await library.images.addImage(PICKED_IMAGE);
  await library.images.addImage(PICKED_IMAGE);
  library.drafts.editDraft(library.identity, createContent('Edited', usedName));

  const { fake } = await library.restart();

  expect([...fake.files.keys()].filter((path) => path.endsWith('.png'))).toEqual([
    `template-drafts/user1/org1/images/${usedName}`,
  ]);
});

test.each(['{"version":2}', '{"vers'])(
  'leaves the draft %s and its images untouched',
  async (json) => {
    const library = await startLibrary();
    const imageName = await library.images.addImage(PICKED_IMAGE);
    library.fake.files.set(DRAFT_PATH, json);

    const { fake, drafts, images } = await library.restart();

    expect(drafts.getState().drafts).toEqual({});
    expect(fake.files.get(DRAFT_PATH)).toBe(json);
    expect(await images.getImageUri(imageName)).toContain('template-drafts');
  },
);

test('downloads an image once', async () => {
  const { images, service } = await startLibrary();

  await images.getImageUri('logo.png');

  expect(await images.getImageUri('logo.png')).toBe('file:///template-cache/images/logo.png');
  expect(service.downloadImage).toHaveBeenCalledTimes(1);
});

test('forgets its own save of a template that is then deleted elsewhere', async () => {
  const { drafts, identity, connect, fake } = await startLibrary();
  drafts.requestSave(identity, createContent('Edited'));
  await connect();

  fake.templateSources.templates.emit({});
  await flushPromises();

  expect(drafts.getState().recentSaves).toEqual({});
});
