import { expect, test } from 'vitest';

import { createCompletionBody, startMockChatServer } from '../../../dev/testing/mockChatServer';
import { createChatCompletionsClient, MAX_RESPONSE_BYTES } from './chatCompletionsClient';

const MESSAGES = [{ role: 'user' as const, content: 'Question' }];

async function requestCompletion(respond, timeoutMs?: number) {
  const { options, requests } = await startMockChatServer(respond);
  const client = createChatCompletionsClient({ ...options, timeoutMs });
  return { requests, completion: client.createCompletion(MESSAGES) };
}

test('sends the key, the model and the messages, and no tools', async () => {
  const { requests, completion } = await requestCompletion((response) =>
    response.end(createCompletionBody(' Answer\n')),
  );

  expect(await completion).toBe('Answer');
  expect(requests).toEqual([
    {
      url: '/v1/chat/completions',
      authorization: 'Bearer test-key',
      body: { model: 'test-model', messages: MESSAGES, max_completion_tokens: 2000 },
    },
  ]);
});

test.each([
  ['headers', () => {}],
  ['body', (response) => response.write('{"choices":')],
])('times out while waiting for the %s', async (_part, respond) => {
  const { completion } = await requestCompletion(respond, 100);

  await expect(completion).rejects.toMatchObject({ name: 'TimeoutError' });
});

test.each([307, 401, 429, 500])('rejects status %i after one request', async (status) => {
  const { requests, completion } = await requestCompletion((response) =>
    response.writeHead(status, { location: '/other' }).end(createCompletionBody('Answer')),
  );

  await expect(completion).rejects.toThrow(`received ${status}`);
  expect(requests).toHaveLength(1);
});

test.each(['', '<html>Bad gateway</html>', '{"choices":['])(
  'rejects the body "%s"',
  async (body) => {
    const { completion } = await requestCompletion((response) => response.end(body));

    await expect(completion).rejects.toThrow(/JSON/);
  },
);

test.each(['{}', '{"choices":[]}', ...['', ' \n', null, 5].map(createCompletionBody)])(
  'rejects %s for its lack of text',
  async (body) => {
    const { completion } = await requestCompletion((response) => response.end(body));

    await expect(completion).rejects.toThrow('must be non-empty text');
  },
);

test('rejects a response over MAX_RESPONSE_BYTES', async () => {
  const { completion } = await requestCompletion((response) =>
    response.end(createCompletionBody('x'.repeat(MAX_RESPONSE_BYTES))),
  );

  await expect(completion).rejects.toMatchObject({ code: 'UND_ERR_RES_EXCEEDED_MAX_SIZE' });
});
