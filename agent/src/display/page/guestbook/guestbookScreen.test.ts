import { expect as expectPage } from '@playwright/test';
import { ALL_FORMATS, BufferSource, Input } from 'mediabunny';
import { expect, test, vi } from 'vitest';

import {
  collectTracks,
  failCapture,
  FAKE_CAMERA_LABEL,
  FAKE_MICROPHONE_LABEL,
} from '../../testing/fakeCapture';
import { GUESTBOOK, MESSAGE, PLAIN_LOCK } from '../../testing/fakeDisplayModel';
import { setUpDisplayPage } from '../../testing/testPage';
import { COUNTDOWN_MS } from './recorderState';

vi.setConfig({ testTimeout: 40_000 });
const openDisplay = setUpDisplayPage();
const POLL_OPTIONS = { timeout: 10_000 };

async function openRecorder(settings = {}) {
  const display = await openDisplay({ guestbook: { ...GUESTBOOK, ...settings } });
  const { page, tapButton } = display;
  const tracks = await collectTracks(page);
  await tapButton('Guestbook');
  const chooseKind = (name: string) => page.getByRole('button', { name }).tap();
  async function startRecording(name: string) {
    await chooseKind(name);
    await tapButton('Start recording');
    await page.clock.fastForward(COUNTDOWN_MS);
    await page.getByText('0:29 left').waitFor();
  }
  const readTracks = () =>
    tracks.evaluate((list) => list.map(({ label, readyState }) => [label, readyState]));
  return { ...display, chooseKind, startRecording, readTracks };
}

test('reports its devices by label, without the alias of the default', async () => {
  const { model } = await openDisplay({});
  await expect
    .poll(() => model.captureDevices, POLL_OPTIONS)
    .toEqual({
      cameraLabels: [FAKE_CAMERA_LABEL],
      microphoneLabels: ['Fake Audio Input 1', FAKE_MICROPHONE_LABEL],
    });
});

test('saves a video that a lock and a message interrupt, and then shows them', async () => {
  const { page, model, tapButton, startRecording, readTracks } = await openRecorder({
    microphoneLabel: FAKE_MICROPHONE_LABEL,
  });
  await startRecording('Video');
  model.update({ lock: PLAIN_LOCK, message: MESSAGE });
  await tapButton('Stop');
  await tapButton('Play');
  await expectPage(page.locator('video')).toHaveJSProperty('ended', true, POLL_OPTIONS);
  expect(await readTracks()).toEqual([
    [FAKE_MICROPHONE_LABEL, 'ended'],
    [FAKE_CAMERA_LABEL, 'ended'],
  ]);
  expect(model.shownIds).toEqual([]);

  await tapButton('Keep it');
  await tapButton('Done');
  await expect.poll(() => model.shownIds, POLL_OPTIONS).toEqual([MESSAGE.id]);
  const input = new Input({ source: new BufferSource(model.clips[0].bytes), formats: ALL_FORMATS });
  expect(await input.getDurationFromMetadata()).toBeGreaterThan(0.5);
});

test('saves a recording in progress when the booth shuts down', async () => {
  const { model, startRecording } = await openRecorder();
  await startRecording('Voice');
  model.update({ isShuttingDown: true });
  await expect
    .poll(() => model.clips, POLL_OPTIONS)
    .toMatchObject([{ contentType: expect.stringMatching(/^audio\//) }]);
});

test('offers a voice message, with a level meter, if the chosen camera is missing', async () => {
  const { page, tapButton, chooseKind, readTracks } = await openRecorder({ cameraLabel: 'BRIO' });
  await chooseKind('Video');
  await page.getByText('No camera found').waitFor();
  expect(await readTracks()).toEqual([[expect.any(String), 'ended']]);
  await tapButton('Record a voice message');
  const readLevel = async () => Number(await page.getByRole('meter').getAttribute('aria-valuenow'));
  await expect.poll(readLevel, { ...POLL_OPTIONS, interval: 20 }).toBeGreaterThan(0);
});

test('names each fault of a device', async () => {
  const { page, tapButton, chooseKind } = await openRecorder();
  await failCapture(page, 'video', 'NotReadableError');
  await chooseKind('Video');
  await expectPage(page.getByRole('heading')).toHaveText('The camera is busy');
  await failCapture(page, 'audio', 'NotAllowedError');
  await tapButton('Try again');
  await expectPage(page.getByRole('heading')).toHaveText('The microphone is blocked');
  await expectPage(page.getByRole('button')).toHaveText(['Try again', 'Close']);
});
