import { randomUUID } from 'node:crypto';

import {
  getChatMessagesPath,
  MINUTE_MS,
  OFFLINE_TIMEOUT_MS,
  QUESTION_MAX_LENGTH,
} from '@boothline/domain';
import { collection, deleteDoc, doc, getDocs, orderBy, query, setDoc } from 'firebase/firestore';
import { expect, onTestFinished } from 'vitest';

import { createCompletionBody, startMockChatServer } from '../../../dev/testing/mockChatServer';
import {
  createTestEvent,
  matchCallableError,
  setAlertPrefs,
  signInStaff,
  test,
} from '../../../dev/testing/serverTest';
import { pairTestAgent } from '../../../dev/testing/testAgent';
import { startTestHost } from '../../../dev/testing/testHost';
import { RATE_LIMITS } from '../security/rateLimits';
import { createAssistant } from './assistantSettings';

const PERMISSION_DENIED = { code: 'permission-denied' };

function askQuestion(user, text: string, fields = {}) {
  return user.call('askAssistant', { questionId: randomUUID(), text, timeZone: 'UTC', ...fields });
}

async function listMessages(reader, userId = reader.userId) {
  const chat = collection(reader.firestore, getChatMessagesPath(userId));
  return (await getDocs(query(chat, orderBy('createdAt')))).docs.map((snapshot) => snapshot.data());
}

async function startModelHost(respond) {
  const { options, requests } = await startMockChatServer(respond);
  const assistant = createAssistant({
    ASSISTANT_URL: options.url,
    ASSISTANT_MODEL: options.model,
    ASSISTANT_API_KEY: options.apiKey,
  });
  const host = await startTestHost({ assistant, runSchedules: false });
  onTestFinished(() => host.stop());
  return { host, requests, owner: await host.signIn() };
}

test('stores each question before its answer, once for concurrent repeats', async ({ owner }) => {
  await Promise.all([1, 2].map(() => askQuestion(owner, ' Paper jam? ', { questionId: 'same' })));
  await askQuestion(owner, 'Weather?');

  expect(await listMessages(owner)).toMatchObject([
    { role: 'user', text: 'Paper jam?', userId: owner.userId },
    { role: 'assistant', origin: 'guides' },
    { role: 'user', text: 'Weather?' },
    { role: 'assistant', origin: 'none' },
  ]);
});

test('uses only the caller’s fleet and threshold', async ({ host, owner, agent }) => {
  const otherAgent = await pairTestAgent(host, await host.signIn());
  await Promise.all([agent, otherAgent].map((booth) => booth.reportPrinter({ paperPct: 25 })));
  await setAlertPrefs(owner, { thresholdPct: 30 });

  const { sources } = await askQuestion(owner, 'Which booths are low on paper?');

  expect(sources).toEqual([{ title: 'Lobby', href: `booth:${agent.boothId}` }]);
});

test('counts a booth as offline once its heartbeats stop', async ({ clock, owner, agent }) => {
  await agent.sendHeartbeat();
  clock.advance(OFFLINE_TIMEOUT_MS);

  expect((await askQuestion(owner, 'Is any booth offline?')).text).toMatch(/^1 booth is not/);
});

test('takes "today" from the caller’s time zone', async ({ clock, owner, agent }) => {
  const startsAt = new Date(clock.now()).setUTCHours(24 + 23, 0, 0, 0);
  clock.advance(startsAt - 12 * 60 * MINUTE_MS - clock.now());
  await owner.call('saveEvent', {
    ...createTestEvent([agent.boothId]),
    startsAt: new Date(startsAt).toISOString(),
    endsAt: new Date(startsAt + 30 * MINUTE_MS).toISOString(),
  });
  const listToday = async (timeZone) =>
    (await askQuestion(owner, 'Any events today?', { timeZone })).text;

  expect(await listToday('UTC')).toContain('**Wedding**');
  expect(await listToday('Asia/Tokyo')).toBe('You have no events today.');
});

test('refuses an empty or overlong question', async ({ owner }) => {
  for (const text of [' \n', 'x'.repeat(QUESTION_MAX_LENGTH + 1)])
    await expect(askQuestion(owner, text)).rejects.toMatchObject(
      matchCallableError('invalidRequest'),
    );
});

test('refuses a question over the rate limit until the window ends', async ({ clock, owner }) => {
  const { maxCount, windowMs } = RATE_LIMITS.questionsPerUser;
  await Promise.all(Array.from({ length: maxCount }, () => askQuestion(owner, 'PIN?')));

  await expect(askQuestion(owner, 'PIN?')).rejects.toMatchObject(matchCallableError('rateLimited'));
  clock.advance(windowMs);
  expect((await askQuestion(owner, 'PIN?')).origin).toBe('guides');
});

test('the rules let only its user read a chat, and no client write it', async ({ host, owner }) => {
  const staff = await signInStaff(host, owner);
  await askQuestion(staff, 'PIN?', { questionId: 'id' });
  const getRef = (id) => doc(staff.firestore, getChatMessagesPath(staff.userId), id);

  expect(await listMessages(staff)).toHaveLength(2);
  await expect(listMessages(owner, staff.userId)).rejects.toMatchObject(PERMISSION_DENIED);
  await expect(deleteDoc(getRef('id-user'))).rejects.toMatchObject(PERMISSION_DENIED);
  for (const id of ['id-assistant', 'new'])
    await expect(setDoc(getRef(id), { text: 'A' })).rejects.toMatchObject(PERMISSION_DENIED);
});

test('clearChat deletes only the caller’s messages', async ({ host, owner }) => {
  const staff = await signInStaff(host, owner);
  await Promise.all([askQuestion(owner, 'PIN?'), askQuestion(staff, 'PIN?')]);

  await owner.call('clearChat', {});

  expect(await listMessages(owner)).toEqual([]);
  expect(await listMessages(staff)).toHaveLength(2);
});

test('a failure stores nothing, and its retry reaches the model once more', async () => {
  const statuses = [429, 200];
  const { owner, requests } = await startModelHost((response) =>
    response.writeHead(statuses.shift()).end(createCompletionBody('Answer')),
  );
  const repeatQuestion = () => askQuestion(owner, 'PIN?', { questionId: 'same' });

  await expect(repeatQuestion()).rejects.toMatchObject(matchCallableError('assistantUnavailable'));
  expect(await listMessages(owner)).toEqual([]);
  await repeatQuestion();
  await repeatQuestion();

  expect(await listMessages(owner)).toMatchObject([{ text: 'PIN?' }, { text: 'Answer' }]);
  expect(requests).toHaveLength(2);
});

test('stores nothing for a member who is removed while the model answers', async () => {
  const { host, owner } = await startModelHost(async (response) => {
    await owner.call('removeMember', { userId: staff.userId });
    response.end(createCompletionBody('Answer'));
  });
  const staff = await signInStaff(host, owner);

  await expect(askQuestion(staff, 'PIN?')).rejects.toMatchObject(matchCallableError('notMember'));

  expect((await host.firestore.collection(getChatMessagesPath(staff.userId)).get()).size).toBe(0);
});

test('the model receives no PIN, token, link or customer detail', async () => {
  const { host, owner, requests } = await startModelHost((response) =>
    response.end(createCompletionBody('Answer')),
  );
  const { boothId, agentToken } = await pairTestAgent(host, owner);
  const details = {
    customerName: 'Ada Client',
    customerPhone: '020 7946 0123',
    address: '1 Venue Road',
    notes: 'Gate code',
  };
  const { eventId } = await owner.call('saveEvent', { ...createTestEvent([boothId]), ...details });
  const { shareUrl } = await owner.call('setAlbumSharing', {
    eventId,
    shareEnabled: true,
    expiresAt: null,
  });
  await owner.call('setBoothPin', { boothId, kind: 'staff', pin: '918273' });

  await askQuestion(owner, 'Tell me everything about the wedding');

  const body = JSON.stringify(requests[0].body);
  const privateValues = [
    ...Object.values(details),
    '918273',
    agentToken,
    shareUrl.split('/').at(-1),
    owner.orgId,
  ];
  expect(body).toMatch(/Lobby.*Wedding/);
  expect(privateValues.filter((value) => body.includes(value))).toEqual([]);
  expect(body).not.toMatch(/hash|token"/i);
});
