import { AGENT_REQUEST_MAX_BYTES, HEARTBEAT_INTERVAL_MS } from '@boothline/domain';
import { Query, Timestamp, WriteBatch } from 'firebase-admin/firestore';
import { expect, onTestFinished, vi } from 'vitest';

import { test } from '../../../dev/testing/serverTest';
import { matchRefusal, pairTestAgent, TEST_PRINTER } from '../../../dev/testing/testAgent';

test('records state, position and printer at server time', async ({ agent, clock }) => {
  clock.advance(HEARTBEAT_INTERVAL_MS);
  const now = Timestamp.fromMillis(clock.now());
  const report = { state: 'running', lat: 52.5, lng: 0 };

  const { body } = await agent.sendHeartbeat({
    ...report,
    printer: TEST_PRINTER,
    ts: '2001-01-01T00:00:00Z',
  });

  expect(Date.parse(body.serverTime)).toBe(clock.now());
  expect(await agent.getBooth()).toMatchObject({ ...report, online: true, lastSeenAt: now });
  expect((await agent.printerStatusRef.get()).data()).toEqual({
    ...TEST_PRINTER,
    boothId: agent.boothId,
    updatedAt: now,
  });
});

test('writes PrinterStatus only on change', async ({ agent, clock }) => {
  await agent.sendHeartbeat({ printer: TEST_PRINTER });
  const { updateTime } = await agent.printerStatusRef.get();
  clock.advance(HEARTBEAT_INTERVAL_MS);

  await agent.sendHeartbeat({ printer: TEST_PRINTER });
  expect((await agent.printerStatusRef.get()).updateTime).toEqual(updateTime);

  await agent.sendHeartbeat({ printer: { ...TEST_PRINTER, paperPct: null } });
  expect((await agent.printerStatusRef.get()).get('paperPct')).toBeNull();
});

test('null keeps the last position and printer', async ({ agent }) => {
  await agent.sendHeartbeat({ lat: 52.5, lng: 13.4, printer: TEST_PRINTER });

  await agent.sendHeartbeat({ lat: null, lng: null, printer: null });

  expect(await agent.getBooth()).toMatchObject({ lat: 52.5, lng: 13.4 });
  expect((await agent.printerStatusRef.get()).data()).toMatchObject(TEST_PRINTER);
});

test.for([
  ['an earlier locatedAt', -60_000, -60_000],
  ['a locatedAt in the future', 60_000, 0],
  ['no locatedAt', undefined, 0],
] as const)(
  'dates a position with %s',
  async ([, offsetMs, expectedOffsetMs], { agent, clock }) => {
    const locatedAt = offsetMs && new Date(clock.now() + offsetMs).toISOString();

    await agent.sendHeartbeat({ lat: 52.5, lng: 13.4, locatedAt });

    expect((await agent.getBooth()).locatedAt.toMillis()).toBe(clock.now() + expectedOffsetMs);
  },
);

test('a heartbeat without a position does not date one', async ({ agent }) => {
  await agent.sendHeartbeat({ locatedAt: new Date().toISOString() });

  expect(await agent.getBooth()).toMatchObject({ locatedAt: null });
});

test.for([
  ['an unchanged low printer', { paperPct: 10 }, { paperPct: 10 }, 0],
  ['a level above every threshold', { paperPct: 80 }, { paperPct: 79 }, 1],
  ['a new count at a low level', { paperPct: 10 }, { paperPct: 10, totalPrints: 501 }, 1],
] as const)(
  '%s costs three reads',
  async ([, previous, report, statusWriteCount], { agent, host }) => {
    await agent.reportPrinter(previous);
    onTestFinished(() => vi.restoreAllMocks());
    const getAll = vi.spyOn(host.firestore, 'getAll');
    const runQuery = vi.spyOn(Query.prototype, 'get');
    const writes = ['update', 'set', 'create'].map((method) =>
      vi.spyOn(WriteBatch.prototype, method),
    );

    await agent.reportPrinter(report);

    expect(getAll.mock.calls.flat()).toHaveLength(3);
    expect(runQuery).not.toHaveBeenCalled();
    expect(writes.map(({ mock }) => mock.calls.length)).toEqual([1, statusWriteCount, 0]);
  },
);

test('the state offline takes effect at once', async ({ agent }) => {
  await agent.sendHeartbeat({ state: 'offline' });

  expect(await agent.getBooth()).toMatchObject({ state: 'offline', online: false });
});

test.for([6, 7])('ignores sequence %i after sequence 7', async (sequence, { agent }) => {
  await agent.sendHeartbeat({ state: 'offline', sequence: 7 });

  const response = await agent.sendHeartbeat({ state: 'running', printer: TEST_PRINTER, sequence });

  expect(response.status).toBe(200);
  expect(await agent.getBooth()).toMatchObject({ state: 'offline', online: false });
  expect((await agent.printerStatusRef.get()).exists).toBe(false);
});

test.for([
  ['an unknown state', { state: 'asleep' }, 400, 'invalidRequest'],
  ['a level over 100', { printer: { ...TEST_PRINTER, paperPct: 101 } }, 400, 'invalidRequest'],
  ['a ts that is not ISO 8601', { ts: 'today' }, 400, 'invalidRequest'],
  ['an oversized body', { note: 'x'.repeat(AGENT_REQUEST_MAX_BYTES) }, 413, 'payloadTooLarge'],
] as const)('refuses %s', async ([, fields, status, code], { agent }) => {
  const expectedBooth = await agent.getBooth();

  const response = await agent.sendHeartbeat({ state: 'running', ...fields });

  expect(response).toMatchObject(matchRefusal(status, code));
  expect(await agent.getBooth()).toEqual(expectedBooth);
});

test("refuses another booth's ID", async ({ agent, host, owner }) => {
  const otherAgent = await pairTestAgent(host, owner);

  const response = await agent.sendHeartbeat({ boothId: otherAgent.boothId, state: 'running' });

  expect(response).toMatchObject(matchRefusal(403, 'boothMismatch'));
  expect(await agent.getBooth()).toMatchObject({ state: 'idle' });
  expect(await otherAgent.getBooth()).toMatchObject({ state: 'idle' });
});

test('answers a stale heartbeat with the sequence to exceed', async ({ agent }) => {
  await agent.sendHeartbeat({ sequence: 7 });
  expect((await agent.sendHeartbeat({ sequence: 3 })).body.lastSequence).toBe(7);
});

test('marks the levels of a printer that is no longer reported as not current', async ({
  agent,
}) => {
  await agent.sendHeartbeat({ printer: TEST_PRINTER });
  await agent.sendHeartbeat({ printer: null });

  expect((await agent.printerStatusRef.get()).get('isUnreadable')).toBe(true);
});

test('keeps the screen when a heartbeat omits it', async ({ agent }) => {
  const screen = { width: 1080, height: 1920 };
  await agent.sendHeartbeat({ screen });

  await agent.sendHeartbeat();

  expect(await agent.getBooth()).toMatchObject({ screen });
});

test('keeps isDisplayDown only while heartbeats report it', async ({ agent }) => {
  expect((await agent.getBooth()).isDisplayDown).toBe(false);
  await agent.sendHeartbeat({ isDisplayDown: true });
  expect((await agent.getBooth()).isDisplayDown).toBe(true);
  await agent.sendHeartbeat();
  expect((await agent.getBooth()).isDisplayDown).toBe(false);
});

test('keeps unlockedUntil only while heartbeats report it', async ({ agent }) => {
  const unlockedUntil = new Date('2030-01-01T12:00:00Z');

  await agent.sendHeartbeat({ unlockedUntil });
  expect((await agent.getBooth()).unlockedUntil.toDate()).toEqual(unlockedUntil);
  await agent.sendHeartbeat();
  expect((await agent.getBooth()).unlockedUntil).toBeNull();
});

test('stores the upload status, and keeps it when a heartbeat has none', async ({ agent }) => {
  const refusedFiles = [{ fileName: 'IMG 1.JPG', reason: 'truncated' }];
  const uploads = { waitingCount: 3, refusedCount: 1, refusedFiles };

  await agent.sendHeartbeat({ uploads });
  await agent.sendHeartbeat();

  expect((await agent.getBooth()).uploads).toEqual(uploads);
});
