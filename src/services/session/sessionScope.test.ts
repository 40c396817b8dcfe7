import AsyncStorage from '@react-native-async-storage/async-storage';
import { QueryClient } from '@tanstack/react-query';

import { createFakeServices } from '../../../dev/app/testing/fakeServices';
import { createBooth } from '../../../dev/app/testing/testDocuments';
import { CONNECT_TIMEOUT_MS, STALL_TIMEOUT_MS } from '../connection/connectionMonitor';
import { createSessionScope } from './sessionScope';

async function startScope(booths = [createBooth()]) {
  const fake = createFakeServices({ booths });
  const scope = createSessionScope(fake.services, new QueryClient(), fake.sources.session.data!);
  await scope.restore();
  scope.start();
  await jest.advanceTimersByTimeAsync(2000);
  return { ...fake, scope, getStatus: () => scope.connection.getState().status };
}

test('a silent stall counts as offline before any booth would', async () => {
  const { sources, getStatus } = await startScope();
  sources.booths.isDelivering = false;

  await jest.advanceTimersByTimeAsync(STALL_TIMEOUT_MS + CONNECT_TIMEOUT_MS);

  expect(getStatus()).toBe('offline');
});

test('silence is no stall when every booth is offline', async () => {
  const { services } = await startScope([createBooth({ online: false })]);

  await jest.advanceTimersByTimeAsync(10 * STALL_TIMEOUT_MS);

  expect(services.connection.reconnect).not.toHaveBeenCalled();
});

test('returning from the background reconnects and measures the clock again', async () => {
  const { services, sources, getStatus } = await startScope();
  sources.foreground.emit(false);
  sources.foreground.emit(true);
  await jest.advanceTimersByTimeAsync(10);

  expect(getStatus()).toBe('online');
  expect(services.connection.fetchServerTime).toHaveBeenCalledTimes(2);
});

test('a heartbeat does not rewrite the cache', async () => {
  const { putBooth } = await startScope();
  jest.mocked(AsyncStorage.multiSet).mockClear();

  putBooth(createBooth());
  await jest.advanceTimersByTimeAsync(30_000);

  expect(AsyncStorage.multiSet).not.toHaveBeenCalled();
});

test('going to the background saves the cache', async () => {
  const { putBooth, sources } = await startScope();
  putBooth(createBooth({ name: 'Renamed' }));

  sources.foreground.emit(false);

  expect(JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()))).toContain(
    'Renamed',
  );
});

test('two users of a query share one subscription, which closes with the last', async () => {
  const { scope, sources } = await startScope();
  const releases = [1, 2].map(() =>
    scope.liveQueries.retain(scope.queries.getLatestCommand('booth1')),
  );

  const observerCounts = releases.map((release) => {
    release();
    return sources.latestCommand.observers.size;
  });

  expect(observerCounts).toEqual([1, 0]);
});
