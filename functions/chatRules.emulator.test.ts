import { beforeAll, expect, test } from 'vitest';

import { getAllowedRoles, startRulesEnvironment } from '../dev/testing/rulesEnvironment';

const CHAT_MESSAGES = 'users/staff/chatMessages';

beforeAll(startRulesEnvironment);

test('a chat is read by its user only', async () => {
  expect(await getAllowedRoles((client) => client.collection(CHAT_MESSAGES).get())).toEqual([
    'staff',
  ]);
});

test('no client writes a chat message', async () => {
  const message = { role: 'assistant', text: 'Hello' };
  expect(await getAllowedRoles((client) => client.collection(CHAT_MESSAGES).add(message))).toEqual(
    [],
  );
});
