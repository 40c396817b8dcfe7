import { setImmediate } from 'node:timers/promises';

import { COMMAND_TTL_MS, getCollectionPath, MESSAGE_TTL_MS } from '@boothline/domain';
import { expect } from 'vitest';

import { createCommandService } from '../../src/services/commands/commandService';
import { MAX_BATCH_SIZE } from '../../src/services/firebase/createBatchingWriter';
import { createMessageService } from '../../src/services/messages/messageService';
import { test as serverTest } from '../testing/serverTest';

const BOOTH_IDS = Array.from({ length: MAX_BATCH_SIZE }, (_, index) => `booth${index + 10}`);

/** The app's own services against the rules, with a full batch of online booths. */
const test = serverTest.extend({
  fleet: async ({ host, owner }, provideFixture) => {
    const { orgId, userId: createdBy } = owner;
    const getCollection = (name) => host.firestore.collection(getCollectionPath(orgId, name));
    const booth = { online: true, lastSeenAt: new Date() };
    await Promise.all(BOOTH_IDS.map((id) => getCollection('booths').doc(id).set(booth)));
    const commands = createCommandService(owner);
    const messages = createMessageService(owner);
    const sendCommand = (boothId, type) =>
      commands.sendCommand(orgId, {
        boothId,
        type,
        payload: {},
        createdBy,
        expiresAt: Date.now() + COMMAND_TTL_MS,
      });

    await provideFixture({
      getCollection,
      listDocuments: async (name) => (await getCollection(name).orderBy('boothId').get()).docs,
      sendCommand,
      sendStop: (boothId) => sendCommand(boothId, 'stop'),
      sendMessage: (boothId) =>
        messages.sendMessage(orgId, `message-${boothId}`, {
          boothId,
          text: 'Last call',
          bgColor: '#000000',
          imageKey: null,
          createdBy,
          expiresAt: Date.now() + MESSAGE_TTL_MS,
        }),
    });
  },
});

const WRITE_KINDS = [
  ['commands', 'sendStop'],
  ['messages', 'sendMessage'],
];

test.for(WRITE_KINDS)('a full batch of %s is one commit', async ([name, sender], { fleet }) => {
  await Promise.all(BOOTH_IDS.map(fleet[sender]));

  const createTimes = (await fleet.listDocuments(name)).map(({ createTime }) => createTime);
  expect(createTimes).toEqual(BOOTH_IDS.map(() => createTimes[0]));
});

test.for(WRITE_KINDS)(
  'a deleted booth fails only its own of the %s',
  async ([name, sender], { fleet }) => {
    await fleet.getCollection('booths').doc(BOOTH_IDS[0]).delete();

    const [firstResult, ...otherResults] = await Promise.allSettled(BOOTH_IDS.map(fleet[sender]));

    expect(firstResult.reason).toMatchObject({ code: 'refused' });
    expect(otherResults.filter(({ status }) => status === 'rejected')).toEqual([]);
    const documents = await fleet.listDocuments(name);
    expect(documents.map((document) => document.get('boothId'))).toEqual(BOOTH_IDS.slice(1));
  },
);

test('a retry sends the missing messages and leaves a stored one as it is', async ({ fleet }) => {
  await fleet.sendMessage(BOOTH_IDS[0]);
  await fleet.getCollection('messages').doc(`message-${BOOTH_IDS[0]}`).update({ status: 'viewed' });

  await Promise.all(BOOTH_IDS.slice(0, 2).map(fleet.sendMessage));

  const messages = await fleet.listDocuments('messages');
  expect(messages.map((message) => message.get('status'))).toEqual(['viewed', 'sent']);
});

test('a command of a refused batch stays ahead of the next to its booth', async ({ fleet }) => {
  const [deletedId, boothId] = BOOTH_IDS;
  await fleet.getCollection('booths').doc(deletedId).delete();

  const stops = Promise.allSettled([deletedId, boothId].map(fleet.sendStop));
  await setImmediate();
  await Promise.all([stops, fleet.sendCommand(boothId, 'start')]);

  const { docs } = await fleet.getCollection('commands').orderBy('createdAt').get();
  expect(docs.map((command) => command.get('type'))).toEqual(['stop', 'start']);
});
