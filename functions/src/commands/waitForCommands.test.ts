import { afterEach, beforeEach, expect, test, vi } from 'vitest';

import { waitForCommands } from './waitForCommands';

const TIMEOUT_MS = 45_000;
const ACKED = { data: () => ({ status: 'acked' }) };
const PENDING = { data: () => ({ status: 'pending' }) };

function startWait() {
  const unsubscribe = vi.fn();
  const onSnapshot = vi.fn(() => unsubscribe);
  const onSettled = vi.fn();
  const abortController = new AbortController();
  waitForCommands(
    { onSnapshot },
    { isDeliverable: () => true, timeoutMs: TIMEOUT_MS, signal: abortController.signal },
  ).then(onSettled, onSettled);
  const [onNext, onError] = onSnapshot.mock.calls[0];

  async function emitSnapshot(docs) {
    onNext({ docs });
    await vi.advanceTimersByTimeAsync(0);
  }
  return { emitSnapshot, onError, onSettled, unsubscribe, abortController };
}

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

test('returns a pending command at once, with older acked ones', async () => {
  const { emitSnapshot, onSettled } = startWait();

  await emitSnapshot([ACKED, PENDING]);

  expect(onSettled).toHaveBeenCalledWith([ACKED, PENDING]);
});

test('redelivers an acked command after one second', async () => {
  const { emitSnapshot, onSettled } = startWait();
  await emitSnapshot([ACKED]);

  await vi.advanceTimersByTimeAsync(999);
  expect(onSettled).not.toHaveBeenCalled();
  await vi.advanceTimersByTimeAsync(1);
  expect(onSettled).toHaveBeenCalledWith([ACKED]);
});

test('does not redeliver a command whose result was in flight', async () => {
  const { emitSnapshot, onSettled } = startWait();
  await emitSnapshot([ACKED]);

  await emitSnapshot([]);
  await vi.advanceTimersByTimeAsync(1000);

  expect(onSettled).toHaveBeenCalledWith([]);
});

test('returns at once a command that another poll acks during the wait', async () => {
  const { emitSnapshot, onSettled } = startWait();
  await emitSnapshot([]);

  await emitSnapshot([ACKED]);

  expect(onSettled).toHaveBeenCalledWith([ACKED]);
});

test.for([
  ['timeout', () => vi.advanceTimersByTime(TIMEOUT_MS), []],
  ['abort', ({ abortController }) => abortController.abort(), []],
  ['a listener error', ({ onError }) => onError(new Error('unavailable')), expect.any(Error)],
])('releases the listener and the timer on %s', async ([, endWait, expectedOutcome]) => {
  const wait = startWait();
  await wait.emitSnapshot([]);

  endWait(wait);
  await vi.advanceTimersByTimeAsync(0);

  expect(wait.onSettled).toHaveBeenCalledWith(expectedOutcome);
  expect(wait.unsubscribe).toHaveBeenCalledOnce();
  expect(vi.getTimerCount()).toBe(0);
});
