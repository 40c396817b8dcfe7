import { test as base, type Page } from '@playwright/test';

import { COUNTDOWN_MS } from '../../agent/src/display/page/guestbook/recorderState';
import { CAPTURE_PERMISSIONS, failCapture } from '../../agent/src/display/testing/fakeCapture';
import { GUESTBOOK } from '../../agent/src/display/testing/fakeDisplayModel';
import { startTestDisplay } from '../../agent/src/display/testing/testDisplay';
import {
  captureDisplay,
  DISPLAY_SCREENS,
  writeDisplayScreenshots,
} from '../support/displayScreenshots';

const tapButton = (page: Page, name: string) => page.getByRole('button', { name }).tap();

async function captureState(page: Page, expectedText: string, name: string) {
  await page.getByText(expectedText).waitFor();
  await captureDisplay(page, `guestbook-${name}`);
}

const test = base.extend<{ display: Awaited<ReturnType<typeof startTestDisplay>> }>({
  display: [
    async ({ page }, use) => {
      const display = await startTestDisplay({ guestbook: GUESTBOOK });
      await page.clock.install();
      await page.goto(display.url);
      await tapButton(page, 'Guestbook');
      await use(display);
      await display.stop();
    },
    { auto: true },
  ],
});
test.use({
  permissions: CAPTURE_PERMISSIONS,
  isMobile: false,
  viewport: DISPLAY_SCREENS.landscape,
  deviceScaleFactor: 1,
});

for (const [kind, buttonName] of Object.entries({ video: 'Video', audio: 'Voice' })) {
  test(`recording ${kind}`, async ({ page }) => {
    await tapButton(page, buttonName);
    await captureState(page, 'Ready?', `${kind}-preview`);
    await page.clock.pauseAt((await page.evaluate(() => Date.now())) + COUNTDOWN_MS);
    await tapButton(page, 'Start recording');
    await page.getByText('Here we go').waitFor();
    await writeDisplayScreenshots(page, `guestbook-${kind}-countdown`);
    await page.clock.resume();
    await captureState(page, '0:26 left', `${kind}-recording`);
    await tapButton(page, 'Stop');
    await captureState(page, 'Happy with it?', `${kind}-review`);
  });
}

test('saving', async ({ page, display: { model } }) => {
  await captureState(page, 'Leave a message', 'choice');
  await tapButton(page, 'Voice');
  await tapButton(page, 'Start recording');
  await page.getByText('0:29 left').waitFor();
  await tapButton(page, 'Stop');
  await page.route(
    '**/api/clips?*',
    async (route) => {
      await captureState(page, 'Saving your message', 'saving');
      await route.abort();
    },
    { times: 1 },
  );
  await tapButton(page, 'Keep it');
  await captureState(page, 'Not saved yet', 'save-failed');
  await tapButton(page, 'Try again');
  await captureState(page, 'Thank you!', 'thanks');
  test.expect(model.clips).toHaveLength(1);
});

const FAULTS = [
  ['video', 'NotReadableError', 'The camera is busy', 'camera-busy'],
  ['video', 'NotFoundError', 'No camera found', 'camera-missing'],
  ['video', 'NotAllowedError', 'The camera is blocked', 'camera-refused'],
  ['audio', 'NotReadableError', 'The microphone is busy', 'microphone-busy'],
  ['audio', 'NotFoundError', 'No microphone found', 'microphone-missing'],
  ['audio', 'NotAllowedError', 'The microphone is blocked', 'microphone-refused'],
] as const;

for (const [kind, errorName, expectedText, name] of FAULTS) {
  test(name, async ({ page }) => {
    await failCapture(page, kind, errorName);
    await tapButton(page, 'Video');
    await captureState(page, expectedText, name);
  });
}

test('opening', async ({ page }) => {
  await page.evaluate(() => {
    navigator.mediaDevices.getUserMedia = () => new Promise(() => {});
  });
  await tapButton(page, 'Video');
  await captureState(page, 'Switching on the camera', 'opening');
});

test('unsupported format', async ({ page }) => {
  await page.evaluate(() => {
    MediaRecorder.isTypeSupported = () => false;
  });
  await tapButton(page, 'Video');
  await captureState(page, 'That didn’t record', 'failed');
});
