import { get } from 'node:http';

import { HOUR_MS } from '@boothline/domain';
import { afterAll, beforeAll, expect, onTestFinished, test, vi } from 'vitest';

import { pairTestAgent } from '../testing/testAgent';
import { createTestEmail, startTestHost, type TestHost } from '../testing/testHost';
import { callSignedOut } from './signInClient';

let host: TestHost;

const getJson = async (path) => (await fetch(host.url + path)).json();
const postJson = (url, body) =>
  fetch(url, { method: 'POST', headers: { 'Content-Type': 'application/json' }, body });
const setClockOffset = (offsetMs) =>
  postJson(`${host.url}/dev/clock`, JSON.stringify({ offsetMs }));

beforeAll(async () => void (host = await startTestHost()));
afterAll(() => host.stop());

test('/dev/emails lists mail oldest first, for one address or for all', async () => {
  const [first, second] = [createTestEmail(), createTestEmail()];
  for (const email of [first, second])
    await callSignedOut(host.url, 'requestSignInCode', { email });

  expect(await getJson(`/dev/emails?to=${second}`)).toEqual([
    { to: second, subject: expect.any(String), text: expect.any(String) },
  ]);
  expect((await getJson('/dev/emails')).slice(-2)).toMatchObject([{ to: first }, { to: second }]);
});

test("/dev/pushes lists one user's pushes", async () => {
  const data = { boothId: 'booth', alertIds: ['alert'] };
  await host.push.send('first', 'Title', 'Body', data);
  await host.push.send('second', 'Other', 'Other', data);

  expect(await getJson('/dev/pushes?userId=first')).toEqual([
    { userId: 'first', title: 'Title', body: 'Body', data },
  ]);
});

test('/dev/clock shifts server time', async () => {
  onTestFinished(() => setClockOffset(0));
  const earliestTime = Date.now() + HOUR_MS;
  await setClockOffset(HOUR_MS);

  const { serverTime } = await callSignedOut(host.url, 'getServerTime', {});

  expect(Date.parse(serverTime)).toBeGreaterThanOrEqual(earliestTime);
  expect(Date.parse(serverTime)).toBeLessThanOrEqual(Date.now() + HOUR_MS);
});

test('/dev/clock refuses an offset that is not a number', async () => {
  expect((await setClockOffset('soon')).status).toBe(400);
});

test.each([
  [{ Host: 'localhost' }, 200],
  [{ Host: 'rebound.example' }, 403],
  [{ Origin: 'http://other.example' }, 403],
])('/dev/ routes answer %j with %i and no CORS header', async (headers, expectedStatus) => {
  const response = await new Promise((resolve) =>
    get(`${host.url}/dev/emails`, { headers }, resolve),
  );
  response.resume();

  expect(response.statusCode).toBe(expectedStatus);
  expect(response.headers).not.toHaveProperty('access-control-allow-origin');
});

test('refuses a body that is not JSON', async () => {
  expect((await postJson(`${host.agentUrl}/v1/pair`, '{')).status).toBe(400);
});

test('runs the schedules periodically', async () => {
  const agent = await pairTestAgent(host, await host.signIn());

  await agent.boothRef.update({ lastSeenAt: new Date(0) });

  await vi.waitFor(async () => expect(await agent.getBooth()).toMatchObject({ online: false }), {
    timeout: 20_000,
    interval: 200,
  });
});
