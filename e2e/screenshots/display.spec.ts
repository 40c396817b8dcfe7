import { MINUTE_MS } from '@boothline/domain';
import { test as base, type Browser } from '@playwright/test';

import type { DisplayContent } from '../../agent/src/display/displayModel';
import { getBarAspectRatio, getDisplayView } from '../../agent/src/display/displayView';
import {
  COUNTER,
  GUESTBOOK,
  MESSAGE,
  NEXT_EVENT,
  NOW,
  PLAIN_LOCK,
} from '../../agent/src/display/testing/fakeDisplayModel';
import { SETUP_URL, startTestDisplay } from '../../agent/src/display/testing/testDisplay';
import { getPlacement } from '../../agent/src/display/window/placement';
import { captureDisplay, DISPLAY_SCREENS } from '../support/displayScreenshots';

const IMAGE_KEY = 'image';
const LONG_TEXT =
  'Dear guests,\nthe last shuttle to the hotel leaves from the main gate at 23:30. Please collect your photo strips from the table by the door, and leave one in the guestbook for the happy couple!';

const FULL_SCREEN_CONTENTS: Record<string, Partial<DisplayContent>> = {
  'lock-default': { lock: PLAIN_LOCK, isStaffPinEnabled: true },
  'lock-long-name': {
    lock: {
      imageKey: null,
      nextEvent: {
        ...NEXT_EVENT,
        name: 'The Annual Summer Gala and Awards Dinner of the Northern Photographers’ Society',
      },
    },
  },
  'lock-image': {
    lock: { imageKey: IMAGE_KEY, nextEvent: NEXT_EVENT },
    isShutdownPinEnabled: true,
  },
  message: { message: MESSAGE },
  'message-image': {
    message: { ...MESSAGE, text: LONG_TEXT, bgColor: '#f5c563', imageKey: IMAGE_KEY },
  },
  'shutting-down': { isShuttingDown: true },
};
const GUEST_BAR_CONTENTS: Record<string, Partial<DisplayContent>> = {
  counter: { counter: COUNTER },
  shutdown: { counter: COUNTER, isShutdownPinEnabled: true },
  guestbook: { guestbook: GUESTBOOK, counter: COUNTER, isShutdownPinEnabled: true },
  staff: { isStaffPinEnabled: true },
};

async function drawSampleImage(browser: Browser) {
  const page = await browser.newPage({ viewport: { width: 900, height: 600 } });
  const guests = [200, 450, 700].map(
    (x) => `<circle cx="${x}" cy="290" r="85"/><ellipse cx="${x}" cy="620" rx="150" ry="225"/>`,
  );
  await page.setContent(`<body style="margin: 0; background: linear-gradient(#ddd6fe, #a78bfa)">
    <svg viewBox="0 0 900 600" fill="#7c3aed" style="display: block">${guests.join('')}</svg>`);
  const bytes = await page.screenshot({ type: 'jpeg' });
  await page.close();
  return bytes;
}

const test = base.extend<{ display: Awaited<ReturnType<typeof startTestDisplay>> }>({
  display: async ({ browser, page }, use) => {
    const display = await startTestDisplay();
    display.model.images.set(IMAGE_KEY, await drawSampleImage(browser));
    await page.goto(display.url);
    await use(display);
    await display.stop();
  },
});
test.use({ isMobile: false, viewport: DISPLAY_SCREENS.landscape });

for (const [name, content] of Object.entries(FULL_SCREEN_CONTENTS)) {
  test(name, async ({ page, display }) => {
    display.model.update(content);
    await page.getByRole('heading').or(page.getByRole('alert')).waitFor();
    await captureDisplay(page, name);
  });
}

for (const [name, content] of Object.entries(GUEST_BAR_CONTENTS)) {
  test(`guest bar: ${name}`, async ({ page, display: { model } }) => {
    model.update(content);
    const aspectRatio = getBarAspectRatio(getDisplayView(model.getContent(), null, NOW));
    const { width, height } = getPlacement('guestBar', aspectRatio, { width: 1920, height: 1080 });
    await page.setViewportSize({ width, height });
    await page.locator('#guestBar').screenshot({ path: `screenshots/display-bar-${name}.png` });
  });
}

test('PIN pad', async ({ page, display: { model } }) => {
  model.update({ isShutdownPinEnabled: true });
  await page.getByRole('button', { name: 'Shut down' }).tap();
  await page.getByText('Enter the PIN').waitFor();
  await page.keyboard.type('123');
  await captureDisplay(page, 'pin');
  await page.keyboard.type('4\n');
  await page.getByText('Wrong PIN').waitFor();
  await captureDisplay(page, 'pin-wrong');
  model.update({ pinLockoutEndsAt: NOW + 5 * MINUTE_MS });
  await page.getByText('Too many wrong PINs').waitFor();
  await captureDisplay(page, 'pin-lockout');
});

test('staff PIN', async ({ page, display: { model } }) => {
  model.update({ isStaffPinEnabled: true, unlockedUntil: NOW + 30 * MINUTE_MS });
  model.pinOutcome = { type: 'staff', setupUrl: SETUP_URL };
  await page.getByRole('button', { name: 'Staff' }).tap();
  await page.getByText('Enter the staff PIN').waitFor();
  await page.keyboard.type('123456');
  await captureDisplay(page, 'staff-pin');
  await page.keyboard.press('Enter');
  await page.getByText('The booth is unlocked').waitFor();
  await captureDisplay(page, 'staff-unlocked');
});
