import { DAY_MS, HOUR_MS, MINUTE_MS } from '@boothline/domain';
import { expect, test, vi } from 'vitest';

import { createPhotoBooth, runAgentFor, waitUntil } from '../testing/photoBooth';
import { advanceTime, PAIRING_INPUT } from '../testing/testBooth';

type PhotoBooth = Awaited<ReturnType<typeof createPhotoBooth>>;

/** Saves `a.jpg`, and returns a function that waits for it and checks its capture time. */
async function saveTimedPhoto(booth: PhotoBooth) {
  const expectedTime = Date.parse(booth.server.getTime());
  await booth.savePhoto('a.jpg');
  return async () => {
    await booth.waitForFile('a.jpg');
    const capturedAt = Date.parse(booth.album.findFile('a.jpg').capturedAt);
    expect(Math.abs(capturedAt - expectedTime)).toBeLessThan(1000);
  };
}

test('keeps the photos of an earlier event out of the album, until an event covers them', async () => {
  const booth = await createPhotoBooth();
  await booth.savePhoto('old.jpg', undefined, 3 * DAY_MS);
  await booth.savePhoto('new.jpg');
  await waitUntil(() => booth.getOverview().storedCount === 1);
  expect(booth.getOverview()).toMatchObject({ waitingCount: 0, noAlbumCount: 1 });
  expect(booth.album.getFileNames()).toEqual(['new.jpg']);

  await booth.setAlbumEvent(-4 * DAY_MS, -2 * DAY_MS);
  await booth.waitForFile('old.jpg');
});

test('holds photos while the album is off', async () => {
  const booth = await createPhotoBooth();
  await booth.setAlbumEvent(-HOUR_MS, HOUR_MS, false);
  await booth.savePhoto('a.jpg');
  await waitUntil(() => booth.getOverview().noAlbumCount === 1);
  expect(booth.album.requests).toEqual([]);
  await booth.setAlbumEvent(-HOUR_MS, HOUR_MS);
  await booth.waitForFile('a.jpg');
});

test('asks again about a file without an album only when the events change', async () => {
  const booth = await createPhotoBooth();
  booth.album.getResponse = () => ({ status: 'noAlbum' });
  await booth.savePhoto('a.jpg');
  await waitUntil(() => booth.getOverview().noAlbumCount === 1);
  await advanceTime(5 * MINUTE_MS);
  expect(booth.album.requests).toHaveLength(1);
  booth.album.getResponse = () => undefined;
  await booth.setAlbumEvent(-HOUR_MS, HOUR_MS);
  await booth.waitForFile('a.jpg');
});

test('corrects the capture time after the clock steps back two hours', async () => {
  const booth = await createPhotoBooth();
  vi.setSystemTime(Date.now() - 2 * HOUR_MS);
  const expectCaptureTime = await saveTimedPhoto(booth);
  await expectCaptureTime();
});

test('corrects the time of a photo saved while the agent was down, before a clock step', async () => {
  const booth = await createPhotoBooth();
  let expectCaptureTime;
  await booth.interruptAgent(async () => {
    await advanceTime(5 * MINUTE_MS);
    expectCaptureTime = await saveTimedPhoto(booth);
    await advanceTime(5 * MINUTE_MS);
    vi.setSystemTime(Date.now() - 2 * HOUR_MS);
  });
  await expectCaptureTime();
});

test.each([
  ['it connects', async () => {}],
  ['the clock is set', async () => vi.setSystemTime(Date.parse('2027-06-12T18:00:00Z'))],
  ['it reboots again', (booth: PhotoBooth) => booth.reboot()],
])('holds a photo from an offline boot at 1970, and dates it after %s', async (_name, act) => {
  const booth = await createPhotoBooth();
  await booth.rebootOffline(() => vi.setSystemTime(MINUTE_MS));
  await advanceTime(MINUTE_MS);
  const expectCaptureTime = await saveTimedPhoto(booth);
  await waitUntil(() => booth.getOverview().unknownTimeCount === 1);
  await advanceTime(5 * MINUTE_MS);
  await act(booth);
  booth.reconnect();
  await expectCaptureTime();
});

test('never guesses the time of a photo between two clock resets', async () => {
  const booth = await createPhotoBooth();
  await booth.rebootOffline(() => vi.setSystemTime(MINUTE_MS));
  await advanceTime(5 * MINUTE_MS);
  await booth.savePhoto('a.jpg');
  await waitUntil(() => booth.getOverview().unknownTimeCount === 1);
  booth.reconnect();
  await booth.reboot(() => vi.setSystemTime(MINUTE_MS));
  await runAgentFor(2000);
  expect(booth.getOverview()).toMatchObject({ unknownTimeCount: 1, storedCount: 0 });
});

test('keeps a queue from another booth, and resumes it when its own booth is paired again', async () => {
  const booth = await createPhotoBooth();
  booth.server.failures = { beginUpload: 'unreachable' };
  await booth.savePhoto('first.jpg');
  await waitUntil(() => booth.getOverview().waitingCount === 1);

  booth.server.boothId = 'booth2';
  await booth.agent.pair(PAIRING_INPUT);
  booth.reconnect();
  await advanceTime();
  await booth.savePhoto('second.jpg');
  await booth.waitForFile('second.jpg');
  expect(booth.album.getFileNames()).toEqual(['second.jpg']);
  expect(booth.getOverview()).toMatchObject({ waitingCount: 0, otherBoothCount: 1 });

  booth.server.boothId = 'booth1';
  await booth.agent.pair(PAIRING_INPUT);
  await booth.waitForFile('first.jpg');
});
