import { AGENT_REQUEST_MAX_BYTES, CALLABLE_REQUEST_SCHEMAS } from '@boothline/domain';
import { afterAll, beforeAll, expect, test } from 'vitest';

import { pairTestAgent } from '../../../dev/testing/testAgent';
import { createTestEvent } from '../../../dev/testing/serverTest';
import { startTestHost, type TestHost } from '../../../dev/testing/testHost';
import { createAgentApi } from '../agentApi/createAgentApi';
import { CALLABLE_REQUEST_MAX_BYTES } from './defineCallable';

const TRUNCATED_JSON = '{"data":';
const DEEP_JSON = `${'['.repeat(7000)}${']'.repeat(7000)}`;
const createPaddedJson = (byteCount: number) => `{"padding":"${'x'.repeat(byteCount)}"}`;
const wrapData = (json: string) => `{"data":${json}}`;

/** Each body with its expected status. */
const CALLABLE_CASES = {
  oversized: [wrapData(createPaddedJson(CALLABLE_REQUEST_MAX_BYTES)), 400],
  truncated: [TRUNCATED_JSON, 400],
  withoutData: ['{}', 400],
  wrongType: [wrapData('"text"'), 400],
  deeplyNested: [wrapData(DEEP_JSON), 400],
  unknownWrapperType: [wrapData('{"@type":"unknown"}'), 400],
};
const AGENT_CASES = {
  oversized: [createPaddedJson(AGENT_REQUEST_MAX_BYTES), 413],
  truncated: [TRUNCATED_JSON, 400],
};
const AGENT_SCHEMA_CASES = { wrongType: ['[]', 400], deeplyNested: [DEEP_JSON, 400] };
const ROUTES_WITHOUT_BODY = ['/v1/config', '/v1/templates/:templateId'];

/** Read from the router, so that a new route is covered without a change here. */
const AGENT_ROUTES: string[] = createAgentApi({} as never)
  .router.stack.flatMap((layer) => layer.handle.stack ?? [])
  .map((layer) => layer.route.path);
const BAD_PATH_SEGMENTS = ['x'.repeat(2000), '%E0%A4%A', 'a%2Fb', '__id__'];
const PUBLIC_PATHS = [
  '/assets/:bad',
  '/.well-known/:bad',
  '/a/:bad',
  '/a/:bad/summary',
  '/a/:token/photos?after=:bad',
  '/a/:token/clips?after=:bad',
  '/a/:token/photos/files?after=:bad',
  '/a/:token/:bad/files',
  '/a/:token/photos/:bad/original',
  '/a/:token/photos/id/:bad',
];

let host: TestHost;
let agentToken: string;
let shareToken: string;

async function getStatus(url: string, init?: RequestInit) {
  const response = await fetch(url, init);
  await response.arrayBuffer();
  return response.status;
}

function postBody(path: string, body: string) {
  const isCallable = path in CALLABLE_REQUEST_SCHEMAS;
  const headers = {
    'Content-Type': 'application/json',
    ...(!isCallable && { Authorization: `Bearer ${agentToken}` }),
  };
  return getStatus(`${host.functionsUrl}/${path}`, { method: 'POST', headers, body });
}

beforeAll(async () => {
  host = await startTestHost({ runSchedules: false });
  const owner = await host.signIn();
  const agent = await pairTestAgent(host, owner);
  const { eventId } = await owner.call('saveEvent', createTestEvent([agent.boothId]));
  const sharing = { eventId, shareEnabled: true, expiresAt: null };
  shareToken = (await owner.call('setAlbumSharing', sharing)).shareUrl.replace(/.*\//, '');
  agentToken = agent.agentToken;
});

afterAll(() => host.stop());

test('the table has the routes of the agent protocol', () => {
  expect(AGENT_ROUTES).toEqual(expect.arrayContaining(['/v1/heartbeat', ...ROUTES_WITHOUT_BODY]));
});

test.each([
  ...Object.keys(CALLABLE_REQUEST_SCHEMAS).map((name) => [name, CALLABLE_CASES]),
  ...AGENT_ROUTES.map((route) => [
    `handleAgentRequest${route.replace(/:\w+/, 'id')}`,
    { ...AGENT_CASES, ...(!ROUTES_WITHOUT_BODY.includes(route) && AGENT_SCHEMA_CASES) },
  ]),
  ['completeUpload', { ...AGENT_CASES, ...AGENT_SCHEMA_CASES }],
])('%s refuses each bad body', async (path, cases) => {
  for (const [name, [body, expectedStatus]] of Object.entries(cases))
    expect(await postBody(path, body), name).toBe(expectedStatus);
});

test.each(AGENT_ROUTES.filter((route) => route.includes(':')))(
  '%s refuses a bad ID',
  async (route) => {
    const body = JSON.stringify({ status: route.includes('receipt') ? 'delivered' : 'done' });
    for (const segment of BAD_PATH_SEGMENTS)
      expect(await postBody(`handleAgentRequest${route.replace(/:\w+/, segment)}`, body)).toBe(400);
  },
);

test.each(PUBLIC_PATHS)('the public page %s refuses a bad value', async (path) => {
  for (const segment of BAD_PATH_SEGMENTS) {
    const url = host.url + path.replace(':token', shareToken).replace(':bad', segment);
    expect(await getStatus(url), segment.slice(0, 10)).toBeOneOf([400, 404]);
  }
});
