import { afterEach, beforeEach, expect, test, vi } from 'vitest';

import { waitForWork } from './waitForWork';

const TIMEOUT_MS = 45_000;
const ACKED = { id: 'first', data: () => ({ status: 'acked' }) };
const PENDING = { id: 'second', data: () => ({ status: 'pending' }) };

function startWait() {
  const observeWork = vi.fn();
  const onSettled = vi.fn();
  const abortController = new AbortController();
  const { signal } = abortController;
  waitForWork({
    observeWork,
    timeoutMs: TIMEOUT_MS,
    signal,
  }).then(onSettled, onSettled);
  const [{ onWork, onError }] = observeWork.mock.calls[0];

  async function emitSnapshot(commands, messages = []) {
    onWork({ commands, messages });
    await vi.advanceTimersByTimeAsync(0);
  }
  return { emitSnapshot, onError, onSettled, abortController };
}

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

test('returns a pending command at once, with older acked ones', async () => {
  const { emitSnapshot, onSettled } = startWait();

  await emitSnapshot([ACKED, PENDING]);

  expect(onSettled).toHaveBeenCalledWith({ commands: [ACKED, PENDING], messages: [] });
});

test('redelivers an acked command after one second, despite further snapshots', async () => {
  const { emitSnapshot, onSettled } = startWait();
  await emitSnapshot([ACKED]);
  await emitSnapshot([ACKED]);

  await vi.advanceTimersByTimeAsync(999);
  expect(onSettled).not.toHaveBeenCalled();
  await vi.advanceTimersByTimeAsync(1);
  expect(onSettled).toHaveBeenCalledWith({ commands: [ACKED], messages: [] });
});

test('does not redeliver a command whose result was in flight', async () => {
  const { emitSnapshot, onSettled } = startWait();
  await emitSnapshot([ACKED]);

  await emitSnapshot([]);
  await vi.advanceTimersByTimeAsync(1000);

  expect(onSettled).not.toHaveBeenCalled();
});

test('returns at once a command that another poll acks during the wait', async () => {
  const { emitSnapshot, onSettled } = startWait();
  await emitSnapshot([]);

  await emitSnapshot([ACKED]);

  expect(onSettled).toHaveBeenCalledWith({ commands: [ACKED], messages: [] });
});

test('returns nothing after timeoutMs', async () => {
  const { emitSnapshot, onSettled } = startWait();
  await emitSnapshot([]);

  await vi.advanceTimersByTimeAsync(TIMEOUT_MS - 1);
  expect(onSettled).not.toHaveBeenCalled();
  await vi.advanceTimersByTimeAsync(1);
  expect(onSettled).toHaveBeenCalledWith({ commands: [], messages: [] });
});

test('rejects with a listener error', async () => {
  const { onError, onSettled } = startWait();
  const error = new Error('unavailable');

  onError(error);
  await vi.advanceTimersByTimeAsync(0);

  expect(onSettled).toHaveBeenCalledWith(error);
});

test('an abort returns nothing, and clears the timers', async () => {
  const { abortController, emitSnapshot, onSettled } = startWait();
  await emitSnapshot([ACKED]);

  abortController.abort();
  await vi.advanceTimersByTimeAsync(0);

  expect(onSettled).toHaveBeenCalledWith({ commands: [], messages: [] });
  expect(vi.getTimerCount()).toBe(0);
});

test('returns a new message at once', async () => {
  const { emitSnapshot, onSettled } = startWait();
  const message = { id: 'message', data: () => ({}) };

  await emitSnapshot([], [message]);

  expect(onSettled).toHaveBeenCalledWith({ commands: [], messages: [message] });
});

test('redelivers a message without a receipt only after one second', async () => {
  const { emitSnapshot, onSettled } = startWait();
  const message = { id: 'message', data: () => ({ isPolled: true }) };
  await emitSnapshot([], [message]);

  await vi.advanceTimersByTimeAsync(999);
  expect(onSettled).not.toHaveBeenCalled();
  await vi.advanceTimersByTimeAsync(1);
  expect(onSettled).toHaveBeenCalledWith({ commands: [], messages: [message] });
});
