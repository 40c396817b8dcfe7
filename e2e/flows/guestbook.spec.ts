import { getCollectionPath, type GuestbookClip } from '@boothline/domain';

import { test } from '../support/displayBooth';
import { saveEvent } from '../support/events';
import { expect } from '../support/fixtures';

test('a video recorded with no network reaches the album, and can be seeked', async ({
  backend,
  owner,

  displayBooth: { booth, boothId, openDisplay },
}) => {
  const display = await openDisplay();
  const getButton = (name: string) => display.getByRole('button', { name });
  const { eventId } = await saveEvent(owner, boothId);

  await getButton('Guestbook').click();
  booth.setNetworkConnected(false);
  await getButton('Video').click();
  await getButton('Start recording').click();
  await display.getByText('0:57 left').waitFor();
  await getButton('Stop').click();
  await getButton('Keep it').click();
  await getButton('Done').click();
  await expect(getButton('Guestbook')).toBeVisible();
  booth.setNetworkConnected(true);

  const clips = backend.firestore.collection(getCollectionPath(owner.orgId, 'guestbookClips'));
  await expect.poll(async () => (await clips.get()).size, { timeout: 30_000 }).toBe(1);
  const clip = (await clips.get()).docs[0].data() as GuestbookClip;
  const canRecordAac = await display.evaluate(() =>
    MediaRecorder.isTypeSupported('audio/mp4;codecs=mp4a.40.2'),
  );
  const contentType = canRecordAac ? 'video/mp4' : 'video/webm';
  expect(clip).toMatchObject({ eventId, boothId, kind: 'video', contentType });

  const [url] = (await owner.call('getMediaUrls', { keys: [clip.key] })).urls;
  expect((await fetch(url)).headers.get('Content-Type')).toBe(contentType);
  // The browser opens the file in its own player.
  await display.goto(url);
  const player = display.locator('video');
  await expect(player).toHaveJSProperty('readyState', 4);
  const durationSec = await player.evaluate((video: HTMLVideoElement) => video.duration);
  expect(Math.abs(durationSec - clip.durationSec)).toBeLessThan(1.5);
  await player.evaluate((video: HTMLVideoElement) => {
    video.pause();
    video.currentTime = 2;
  });
  await expect(player).toHaveJSProperty('seeking', false);
  await expect(player).toHaveJSProperty('currentTime', 2);
});
