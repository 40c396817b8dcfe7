import { getImageKey, MESSAGE_TTL_MS, MINUTE_MS, pollResponseSchema } from '@boothline/domain';
import { expect, onTestFinished, vi } from 'vitest';

import { test } from '../../../dev/testing/serverTest';
import { matchRefusal, pairTestAgent } from '../../../dev/testing/testAgent';
import { MESSAGE_LISTENER_WINDOW_MS, WorkListeners } from '../agentApi/workListeners';

const VIEWED = { status: 'viewed', viewedAt: '2020-06-01T14:02:00.000Z' };

const sendMessage = (owner, { boothId }, fields = {}) =>
  owner.sendMessage(boothId, { text: 'Hello', ...fields });
const sendReceipt = (agent, id, receipt) => agent.post(`messages/${id}/receipt`, receipt);
const pollMessages = async (agent, fields = {}) =>
  pollResponseSchema.parse((await agent.poll(fields)).body).messages;

test('a long poll returns a new message, which stays sent', async ({ agent, owner }) => {
  const messages = pollMessages(agent, { timeoutSec: 20 });

  const id = await sendMessage(owner, agent, { bgColor: '#ff0000' });

  expect(await messages).toMatchObject([{ id, text: 'Hello', bgColor: '#ff0000', image: null }]);
  expect(await agent.getMessage(id)).toMatchObject({ status: 'sent', isPolled: true });
});

test("delivers the booth's messages that it does not hold, oldest first", async ({
  agent,
  host,
  owner,
}) => {
  const firstId = await sendMessage(owner, agent);
  const heldMessageIds = [await sendMessage(owner, agent)];
  await sendMessage(owner, await pairTestAgent(host, owner));
  const lastId = await sendMessage(owner, agent);

  expect(await pollMessages(agent, { heldMessageIds, timeoutSec: 20 })).toMatchObject([
    { id: firstId },
    { id: lastId },
  ]);
});

test('delivers a message again until its receipt', async ({ agent, owner }) => {
  const id = await sendMessage(owner, agent);
  await pollMessages(agent);
  expect(await pollMessages(agent)).toMatchObject([{ id }]);

  await sendReceipt(agent, id, { status: 'delivered' });

  expect(await pollMessages(agent)).toEqual([]);
  expect(await agent.getMessage(id)).toMatchObject({ status: 'delivered' });
});

test('does not deliver an expired message', async ({ agent, clock, owner }) => {
  await sendMessage(owner, agent);
  clock.advance(MESSAGE_TTL_MS + MINUTE_MS);

  expect(await pollMessages(agent)).toEqual([]);
});

test('an expired message leaves the listener of a busy organization', async ({
  agent,
  clock,
  host,
  owner,
}) => {
  const listeners = new WorkListeners({ firestore: host.firestore, clock });
  const controller = new AbortController();
  onTestFinished(() => controller.abort());
  const observeWork = () =>
    new Promise((onWork, onError) =>
      listeners.observeWork(
        { orgId: owner.orgId, boothId: agent.boothId },
        { onWork, onError },
        controller.signal,
      ),
    );
  await sendMessage(owner, agent);
  expect((await observeWork()).messages).toHaveLength(1);

  clock.advance(MESSAGE_TTL_MS + MESSAGE_LISTENER_WINDOW_MS);

  expect((await observeWork()).messages).toHaveLength(0);
});

test("signs a message's image", async ({ agent, owner }) => {
  const imageKey = getImageKey(owner.orgId, 'message', 'image');
  await sendMessage(owner, agent, { imageKey });

  expect(await pollMessages(agent)).toMatchObject([{ image: { key: imageKey } }]);
});

test('delivers the text while storage fails', async ({ agent, host, owner }) => {
  await sendMessage(owner, agent, { imageKey: getImageKey(owner.orgId, 'message', 'image') });
  vi.spyOn(host.mediaStore, 'getUrl').mockRejectedValue(new Error('unavailable'));

  expect(await pollMessages(agent)).toMatchObject([{ text: 'Hello', image: null }]);
});

test("keeps the agent's first viewedAt, whatever follows", async ({ agent, owner }) => {
  const id = await sendMessage(owner, agent);

  for (const receipt of [VIEWED, { status: 'delivered' }, { ...VIEWED, viewedAt: new Date() }]) {
    expect((await sendReceipt(agent, id, receipt)).status).toBe(200);
  }

  const { status, viewedAt } = await agent.getMessage(id);
  expect({ status, viewedAt: viewedAt.toDate().toISOString() }).toEqual(VIEWED);
});

test("refuses a receipt for another booth's message", async ({ agent, host, owner }) => {
  const id = await sendMessage(owner, await pairTestAgent(host, owner));

  expect(await sendReceipt(agent, id, VIEWED)).toMatchObject(matchRefusal(403, 'boothMismatch'));
});

test('refuses a receipt for an unknown message', async ({ agent }) => {
  expect(await sendReceipt(agent, 'missing', VIEWED)).toMatchObject(
    matchRefusal(404, 'messageNotFound'),
  );
});
