import { afterEach, beforeEach, expect, test, vi } from 'vitest';

import { LISTENER_IDLE_TIMEOUT_MS, ListenerPool } from './listenerPool';

function createPool() {
  const pool = new ListenerPool();
  const listeners = [];
  const query = {
    onSnapshot(onNext, onError) {
      listeners.push({ onNext, onError, unsubscribe: vi.fn() });
      return listeners.at(-1).unsubscribe;
    },
  };
  function addObserver(key = 'booth', abortController = new AbortController()) {
    const observer = { onDocuments: vi.fn(), onError: vi.fn() };
    pool.observeQuery(key, query, observer, abortController.signal);
    return { ...observer, abort: () => abortController.abort() };
  }
  return { listeners, addObserver };
}

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

test('the next observer reuses the listener and gets its current result', () => {
  const { listeners, addObserver } = createPool();
  const first = addObserver();
  first.abort();
  listeners[0].onNext({ docs: ['document'] });

  const second = addObserver();
  vi.advanceTimersByTime(LISTENER_IDLE_TIMEOUT_MS);

  expect(first.onDocuments).not.toHaveBeenCalled();
  expect(second.onDocuments).toHaveBeenCalledExactlyOnceWith(['document']);
  expect(listeners).toHaveLength(1);
  expect(listeners[0].unsubscribe).not.toHaveBeenCalled();
});

test('each key has its own listener', () => {
  const { listeners, addObserver } = createPool();
  addObserver('first');
  const second = addObserver('second');

  listeners[0].onNext({ docs: ['document'] });

  expect(second.onDocuments).not.toHaveBeenCalled();
});

test('a listener closes only after its last observer has left', () => {
  const { listeners, addObserver } = createPool();
  const [first, second] = [addObserver(), addObserver()];

  first.abort();
  vi.advanceTimersByTime(LISTENER_IDLE_TIMEOUT_MS);
  expect(listeners[0].unsubscribe).not.toHaveBeenCalled();

  second.abort();
  vi.advanceTimersByTime(LISTENER_IDLE_TIMEOUT_MS);
  expect(listeners[0].unsubscribe).toHaveBeenCalledOnce();
});

test('a failed listener reports its error and is replaced', () => {
  const { listeners, addObserver } = createPool();
  const first = addObserver();
  const error = new Error('unavailable');

  listeners[0].onError(error);
  first.abort();
  addObserver();
  vi.advanceTimersByTime(LISTENER_IDLE_TIMEOUT_MS);
  addObserver();

  expect(first.onError).toHaveBeenCalledWith(error);
  expect(listeners).toHaveLength(2);
});

test('an aborted signal opens no listener', () => {
  const { listeners, addObserver } = createPool();
  const abortController = new AbortController();
  abortController.abort();

  addObserver('booth', abortController);

  expect(listeners).toEqual([]);
});
