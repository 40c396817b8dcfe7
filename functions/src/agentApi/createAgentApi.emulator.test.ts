import { expect } from 'vitest';

import { test } from '../../../dev/testing/serverTest';
import { matchRefusal, pairTestAgent, postAgentRequest } from '../../../dev/testing/testAgent';

const postPoll = (host, headers) => postAgentRequest(host, 'poll', { timeoutSec: 0 }, headers);

test.for([
  {},
  { Authorization: 'Bearer' },
  { Authorization: 'Bearer token' },
  { Authorization: 'Bearer a/b.c.d' },
  { Authorization: 'Bearer org.booth.secret' },
])('refuses the headers %j', async (headers, { host }) => {
  expect(await postPoll(host, headers)).toMatchObject(matchRefusal(401, 'invalidToken'));
});

test('a token is valid for one booth', async ({ agent, host, owner }) => {
  const otherAgent = await pairTestAgent(host, owner);
  const token = agent.agentToken.replace(agent.boothId, otherAgent.boothId);

  expect(await postPoll(host, { Authorization: `Bearer ${token}` })).toMatchObject(
    matchRefusal(401, 'invalidToken'),
  );
});

test('refuses a missing body', async ({ agent }) => {
  expect(await agent.post('heartbeat', undefined)).toMatchObject(
    matchRefusal(400, 'invalidRequest'),
  );
});

test('refuses an unknown route', async ({ host }) => {
  expect(await postAgentRequest(host, 'unknown', {})).toMatchObject(
    matchRefusal(404, 'routeNotFound'),
  );
});
