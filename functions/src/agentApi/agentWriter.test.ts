import { afterEach, beforeEach, expect, test, vi } from 'vitest';

import { WRITE_WAIT_TIMEOUT_MS } from '../database/waitForWrite';
import { AgentWriter } from './agentWriter';

const CREDENTIALS = { orgId: 'org', boothId: 'booth', token: 'token' };

/** Starts an operation that lasts until `failFirst`, and then a second one. */
async function startOperations(secondCredentials = CREDENTIALS) {
  const writer = new AgentWriter({ batch: vi.fn() });
  let failFirst;
  const runFirst = () => new Promise((_, reject) => (failFirst = reject));
  const runSecond = vi.fn();
  void Promise.allSettled([
    writer.runOperation(CREDENTIALS, runFirst),
    writer.runOperation(secondCredentials, runSecond),
  ]);
  await vi.advanceTimersByTimeAsync(0);
  return { failFirst, runSecond };
}

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

test('an operation starts once the previous one of its agent has ended, even by failing', async () => {
  const { failFirst, runSecond } = await startOperations();
  expect(runSecond).not.toHaveBeenCalled();
  failFirst(new Error('Unavailable'));
  await vi.advanceTimersByTimeAsync(0);
  expect(runSecond).toHaveBeenCalledOnce();
});

test('a stalled operation delays the next by WRITE_WAIT_TIMEOUT_MS', async () => {
  const { runSecond } = await startOperations();
  await vi.advanceTimersByTimeAsync(WRITE_WAIT_TIMEOUT_MS);
  expect(runSecond).toHaveBeenCalledOnce();
});

test('an operation does not wait for one with another token for the same booth', async () => {
  const { runSecond } = await startOperations({ ...CREDENTIALS, token: 'other' });
  expect(runSecond).toHaveBeenCalledOnce();
});

test('a stalled read of one booth does not delay the commit of another', async () => {
  const commit = vi.fn();
  const writer = new AgentWriter({ batch: () => ({ set: vi.fn(), commit }) });
  void writer.runOperation(CREDENTIALS, (batch) => {
    batch.set('booth', {});
    return new Promise(() => {});
  });

  const other = { ...CREDENTIALS, boothId: 'other', token: 'other' };
  await writer.runOperation(other, async (batch) => batch.set('other', {}));

  expect(commit).toHaveBeenCalledOnce();
});
