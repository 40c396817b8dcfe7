import { BOOTH_MAX_STORED_TEMPLATE_COUNT, MAX_BOOTHS_PER_ORGANIZATION } from '@boothline/domain';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { QueryClient } from '@tanstack/react-query';

import { createFakeServices } from '../../../dev/app/testing/fakeServices';
import { createTemplate } from '../../../dev/app/testing/fakeTemplateServices';
import { createBooth, createPrinterStatus } from '../../../dev/app/testing/testDocuments';
import { createSessionScope } from '../session/sessionScope';
import { getUserDirectory } from '../templates/draftFiles';
import { CACHE_FIRST_SAVE_DELAY_MS, CACHE_SAVE_INTERVAL_MS } from './cacheWriter';
import {
  CACHE_MAX_BYTES,
  clearOfflineCache,
  createOfflineCache,
  ROW_MAX_BYTES,
} from './offlineCache';

const QUERY_KEY = ['org1', 'booths'];
const ROW_KEY = 'cache/v1/user1/["org1","booths"]';
const LARGE_DATA = 'x'.repeat(ROW_MAX_BYTES);

/** Each booth has a name of three-byte characters, and reports as many templates as it may. */
function createFleet(boothCount: number, templateCount = 0) {
  const templates = Array.from({ length: templateCount }, (_, index) =>
    createTemplate({ id: `template${index}`.padEnd(21, '_') }),
  );
  const stored = templates
    .slice(0, BOOTH_MAX_STORED_TEMPLATE_COUNT)
    .map(({ id }) => ({ templateId: id, revision: 1 }));
  const booths = Array.from({ length: boothCount }, (_, index) =>
    createBooth({
      id: `booth${index}`,
      name: '写'.repeat(60),
      templates: { current: null, stored },
    }),
  );
  const printerStatuses = booths.map(({ id }) => createPrinterStatus({ boothId: id }));
  return { ...createFakeServices({ booths, printerStatuses, templates }), booths };
}

async function restoreScope({ services, sources }: ReturnType<typeof createFleet>) {
  const queryClient = new QueryClient();
  const scope = createSessionScope(services, queryClient, sources.session.data!);
  await scope.restore();
  return { ...scope, queryClient };
}

async function saveFleet(fleet: ReturnType<typeof createFleet>) {
  const scope = await restoreScope(fleet);
  scope.start();
  await jest.advanceTimersByTimeAsync(2 * CACHE_FIRST_SAVE_DELAY_MS);
  return scope;
}

async function getRowSizes() {
  const rows = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  return rows.map(([key, value]) => Buffer.byteLength(key + value));
}

function createCache() {
  const { services } = createFakeServices();
  function openCache() {
    const queryClient = new QueryClient();
    return { queryClient, ...createOfflineCache(services, queryClient, 'user1', [QUERY_KEY]) };
  }
  return {
    services,
    saveData(data: unknown) {
      const { queryClient, save } = openCache();
      queryClient.setQueryData(QUERY_KEY, data);
      return save(1);
    },
    async restoreData() {
      const { queryClient, restore } = openCache();
      await restore();
      return queryClient.getQueryData(QUERY_KEY);
    },
  };
}

test('the largest company fits AsyncStorage on Android, and is complete offline', async () => {
  const fleet = createFleet(MAX_BOOTHS_PER_ORGANIZATION, 500);
  const draftPath = `${getUserDirectory(fleet.sources.session.data!)}/drafts/template1.json`;
  await fleet.services.fileStore.writeFile(draftPath, 'draft');

  await saveFleet(fleet);

  const rowSizes = await getRowSizes();
  expect(Math.max(...rowSizes)).toBeLessThan(ROW_MAX_BYTES);
  expect(rowSizes.reduce((sum, size) => sum + size)).toBeLessThan(CACHE_MAX_BYTES);
  const { queryClient, queries } = await restoreScope(fleet);
  for (const { queryKey } of [queries.booths, queries.printerStatuses])
    expect(Object.keys(queryClient.getQueryData(queryKey)!)).toHaveLength(fleet.booths.length);
  expect(await fleet.services.fileStore.readText(draftPath)).toBe('draft');
});

test('a minute of heartbeats from 500 booths writes them once, and no other query', async () => {
  const fleet = createFleet(500);
  await saveFleet(fleet);
  const writeFile = jest.spyOn(fleet.services.fileStore, 'writeFile');
  jest.mocked(AsyncStorage.multiSet).mockClear();
  const getWriteCount = () =>
    writeFile.mock.calls.length +
    jest.mocked(AsyncStorage.multiSet).mock.calls.flatMap(([rows]) => rows).length;

  for (const booth of fleet.booths) {
    fleet.putBooth({ ...booth, lastSeenAt: Date.now() });
    await jest.advanceTimersByTimeAsync(CACHE_SAVE_INTERVAL_MS / 2 / fleet.booths.length);
  }
  expect(getWriteCount()).toBe(0);

  await jest.advanceTimersByTimeAsync(CACHE_SAVE_INTERVAL_MS / 2);
  // The booths, and the time of the save.
  expect(getWriteCount()).toBe(2);
});

test('restores the latest data as a query grows and shrinks', async () => {
  const { saveData, restoreData } = createCache();
  for (const data of ['small', LARGE_DATA, 'small again']) {
    await saveData(data);
    expect((await restoreData()) === data).toBe(true);
  }
});

test('measures a row in bytes', async () => {
  await createCache().saveData('写'.repeat(ROW_MAX_BYTES / 2));
  expect(await AsyncStorage.getItem(ROW_KEY)).toBeNull();
});

test.each([
  ['restores a row of an earlier release', '{"booth1":{}}', { booth1: {} }],
  ['skips an unreadable row', '{"booth', undefined],
])('%s', async (_title, json, expected) => {
  const { restoreData } = createCache();
  await AsyncStorage.setItem(ROW_KEY, json);
  expect(await restoreData()).toEqual(expected);
});

test("removes the user's rows of another organization", async () => {
  const { restoreData } = createCache();
  await AsyncStorage.multiSet([
    [ROW_KEY.replace('org1', 'org2'), '{}'],
    ['cache/v1/session', '{}'],
  ]);
  await restoreData();
  expect(await AsyncStorage.getAllKeys()).toEqual(['cache/v1/session']);
});

test('clearing removes a query that is stored in a file', async () => {
  const { services, saveData, restoreData } = createCache();
  await saveData(LARGE_DATA);
  await clearOfflineCache(services);
  expect(await restoreData()).toBeUndefined();
});
