import fc from 'fast-check';
import { afterEach, beforeEach, expect, test, vi } from 'vitest';

import { GroupCommitter, MAX_GROUP_SIZE } from './groupCommitter';
import { WRITE_WAIT_TIMEOUT_MS } from './waitForWrite';
import { WriteList } from './writeList';

const COMMIT_DURATION_MS = 10;

/** A batch refuses a write named `invalid`, fails with `bad…`, and never ends with `stalled`. */
function createCommitter() {
  const storedGroups = [];
  function createBatch() {
    const names = [];
    async function commit() {
      await new Promise((resolve) => {
        if (!names.includes('stalled')) setTimeout(resolve, COMMIT_DURATION_MS);
      });
      if (names.some((name) => name.startsWith('bad'))) throw new Error('Conflict');
      storedGroups.push(names);
    }
    function set(name) {
      if (name === 'invalid') throw new Error('Invalid data');
      names.push(name);
    }
    return { set, commit };
  }
  const committer = new GroupCommitter({ batch: createBatch });
  function commitWrite(name, key = {}) {
    const writes = new WriteList();
    writes.set(name, {});
    return committer.commitWrites({ orgId: 'org', boothId: name, ...key }, writes);
  }
  return { storedGroups, commitWrite };
}

async function settleWrites(writes) {
  const results = Promise.allSettled(writes);
  await vi.runAllTimersAsync();
  return results;
}

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

test('a lone write is committed without a delay', async () => {
  const { storedGroups, commitWrite } = createCommitter();
  void commitWrite('a');
  await vi.advanceTimersByTimeAsync(COMMIT_DURATION_MS);
  expect(storedGroups).toEqual([['a']]);
});

test('writes that arrive during a commit share the next', async () => {
  const { storedGroups, commitWrite } = createCommitter();
  await settleWrites(['a', 'b', 'c'].map((name) => commitWrite(name)));
  expect(storedGroups).toEqual([['a'], ['b', 'c']]);
});

test('a group has at most MAX_GROUP_SIZE writes', async () => {
  const { storedGroups, commitWrite } = createCommitter();
  await settleWrites(Array.from({ length: MAX_GROUP_SIZE + 2 }, (_, id) => commitWrite(`${id}`)));
  expect(storedGroups.map((group) => group.length)).toEqual([1, MAX_GROUP_SIZE, 1]);
});

test('two writes of one booth never share a commit', async () => {
  const { storedGroups, commitWrite } = createCommitter();
  await settleWrites([commitWrite('a'), commitWrite('b'), commitWrite('c', { boothId: 'b' })]);
  expect(storedGroups).toEqual([['a'], ['b'], ['c']]);
});

test('one organization does not wait for another', async () => {
  const { storedGroups, commitWrite } = createCommitter();
  void commitWrite('stalled');
  void commitWrite('a', { orgId: 'other' });
  await vi.advanceTimersByTimeAsync(COMMIT_DURATION_MS);
  expect(storedGroups).toEqual([['a']]);
});

test('a stalled commit delays the next by WRITE_WAIT_TIMEOUT_MS', async () => {
  const { storedGroups, commitWrite } = createCommitter();
  void commitWrite('stalled');
  void commitWrite('a');
  await vi.advanceTimersByTimeAsync(WRITE_WAIT_TIMEOUT_MS + COMMIT_DURATION_MS);
  expect(storedGroups).toEqual([['a']]);
});

test('a write that the batch refuses fails no other', async () => {
  const { storedGroups, commitWrite } = createCommitter();
  const results = await settleWrites(['a', 'b', 'invalid'].map((name) => commitWrite(name)));
  expect(results.map(({ status }) => status)).toEqual(['fulfilled', 'fulfilled', 'rejected']);
  expect(storedGroups).toEqual([['a'], ['b']]);
});

test('each valid write is stored once, and only the others fail', async () => {
  const write = fc.record({ isBad: fc.boolean(), boothId: fc.constantFrom('a', 'b', 'c', 'd') });
  await fc.assert(
    fc.asyncProperty(fc.array(write), async (writes) => {
      const { storedGroups, commitWrite } = createCommitter();
      const names = writes.map(({ isBad }, index) => `${isBad ? 'bad' : 'valid'}${index}`);
      const validNames = names.filter((name) => name.startsWith('valid'));

      const results = await settleWrites(
        writes.map(({ boothId }, index) => commitWrite(names[index], { boothId })),
      );

      expect(results.map(({ status }) => status === 'rejected')).toEqual(
        writes.map(({ isBad }) => isBad),
      );
      expect(storedGroups.flat().sort()).toEqual(validNames.toSorted());
    }),
  );
});
