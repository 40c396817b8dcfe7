import fc from 'fast-check';
import { expect, onTestFinished, test } from 'vitest';

import { startLocalServer } from '../setup/localServer';
import { BoothActivity, type ActivityEvent } from './boothActivity';
import { createLocalApi, getLocalApiUrls } from './localApi';
import { TriggerTranslator } from './triggerTranslator';

const KEY = '5f1c0de5';
const JSON_HEADERS = { 'Content-Type': 'application/json' };

async function startApi() {
  const activity = new BoothActivity();
  const events: ActivityEvent[] = [];
  activity.onEvent((event) => events.push(event));
  const { url, server } = await startLocalServer((_request, _response, next) => next(), 0, [
    createLocalApi(KEY, activity),
  ]);
  onTestFinished(() => server.close().closeAllConnections());
  return { events, ...getLocalApiUrls(url, KEY) };
}

test('turns the triggers of a dslrBooth session and a reprint into events', async () => {
  const { triggerUrl, events } = await startApi();
  for (const query of [
    'session_start&param1=PrintAndGIF',
    'countdown&param1=50',
    'printing&param1=C:%5CdslrBooth%5C100%.jpg&param2=3&param3=DS-RX1',
    'session_end',
    'session_end',
    'printing&param1=a.jpg&param2=',
  ]) {
    expect((await fetch(`${triggerUrl}?event_type=${query}`)).status).toBe(200);
  }
  expect(events).toEqual([
    { type: 'view' },
    { type: 'print', copies: 3, file: 'C:\\dslrBooth\\100%.jpg' },
    { type: 'session' },
    { type: 'print', copies: 1, file: 'a.jpg' },
  ]);
});

test('yields a session only after a view, for any order of triggers', () => {
  fc.assert(
    fc.property(fc.array(fc.constantFrom('session_start', 'session_end', 'countdown')), (types) => {
      const translator = new TriggerTranslator();
      const events = types.flatMap(
        (type) => translator.translateTrigger({ event_type: type }) ?? [],
      );
      expect(events.map(({ type }) => type).join('')).toMatch(/^(view(session)?)*$/);
    }),
  );
});

test.each([
  ['/view', {}, { type: 'view' }],
  ['/session', { method: 'POST' }, { type: 'session' }],
  ['/print', { method: 'POST' }, { type: 'print', copies: 1 }],
  ['/print?copies=2', {}, { type: 'print', copies: 2 }],
  [
    '/print',
    { method: 'POST', headers: JSON_HEADERS, body: '{"copies":4}' },
    { type: 'print', copies: 4 },
  ],
  [
    '/print',
    { method: 'POST', body: new URLSearchParams('copies=5') },
    { type: 'print', copies: 5 },
  ],
])('accepts %s with %j', async (route, options, event) => {
  const { baseUrl, events } = await startApi();
  expect(await (await fetch(baseUrl + route, options)).json()).toEqual({ event });
  expect(events).toEqual([event]);
});

test.each(['copies=0', 'copies=', 'copies=1.5', 'copies=two', 'copies=1001', 'count=2'])(
  'refuses a print with %s',
  async (query) => {
    const { baseUrl, events } = await startApi();
    expect((await (await fetch(`${baseUrl}/print?${query}`)).json()).error.message).toContain(
      'from 1 to 1000',
    );
    expect(events).toEqual([]);
  },
);

test.each([
  [JSON_HEADERS, '{"copies":'],
  [{ 'Content-Type': 'text/plain' }, 'three'],
])('refuses a body with %j that is not JSON', async (headers, body) => {
  const { baseUrl, events } = await startApi();
  const response = await fetch(`${baseUrl}/print`, { method: 'POST', headers, body });
  expect([response.status, events]).toEqual([400, []]);
});

test('ignores a request without the key', async () => {
  const { baseUrl, events } = await startApi();
  const response = await fetch(`${baseUrl.replace(KEY, 'guess')}/view`);
  expect([response.status, events]).toEqual([404, []]);
});
