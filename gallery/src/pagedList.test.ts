import type { PublicItem } from '@boothline/domain/src/publicAlbum';
import fc from 'fast-check';
import { expect, test, vi } from 'vitest';

import { isListedAfter, PagedList } from './pagedList';

const PAGE_SIZE = 3;

function createItems(times: number[]): PublicItem[] {
  return times.toSorted((left, right) => right - left).map((time) => ({ id: `id${time}`, time }));
}

async function createList(times: number[], extraPageCount: number) {
  const server = { items: createItems(times) };
  const loadPage = vi.fn(async (after?: PublicItem) => {
    const rest = server.items.filter((item) => !after || isListedAfter(item, after));
    return { items: rest.slice(0, PAGE_SIZE), hasMore: rest.length > PAGE_SIZE };
  });
  const list = new PagedList(loadPage, await loadPage(), times.length);
  for (let index = 0; index < extraPageCount; index++) await list.loadMore();
  loadPage.mockClear();
  return { server, loadPage, list };
}

test('a new item at the top costs one request', async () => {
  const { server, loadPage, list } = await createList([1, 2, 3, 4, 5, 6, 7, 8, 9], 2);
  server.items = createItems([1, 2, 3, 4, 5, 6, 7, 8, 9, 10]);

  await list.refresh(10);

  expect(list.items).toEqual(server.items);
  expect(loadPage).toHaveBeenCalledOnce();
});

test('a failed page keeps the items and can be repeated', async () => {
  const { loadPage, list } = await createList([1, 2, 3, 4], 0);
  loadPage.mockRejectedValueOnce(new Error('Offline'));

  await list.loadMore();
  expect(list).toMatchObject({ status: 'failed', items: { length: 3 } });
  await list.loadMore();
  expect(list).toMatchObject({ status: 'idle', items: { length: 4 }, hasMore: false });
});

test("after any insertions or any deletions, the list is a prefix of the server's", async () => {
  const times = fc.uniqueArray(fc.nat(40), { maxLength: 20, size: 'max' });
  await fc.assert(
    fc.asyncProperty(
      times,
      times,
      fc.boolean(),
      fc.nat(6),
      async (initial, changed, isInsertion, pageCount) => {
        const { server, list } = await createList(initial, pageCount);
        server.items = createItems(
          isInsertion
            ? [...new Set([...initial, ...changed])]
            : initial.filter((time) => !changed.includes(time)),
        );

        await list.refresh(server.items.length);

        expect(list.items).toEqual(server.items.slice(0, list.items.length));
        expect(list.hasMore).toBe(list.items.length < server.items.length);
      },
    ),
  );
});
