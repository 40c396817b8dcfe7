import { MINUTE_MS, PIN_LOCKOUT_MS } from '@boothline/domain';
import { expect as expectPage } from '@playwright/test';
import { expect, test } from 'vitest';

import { PAD_IDLE_TIMEOUT_MS } from '../displayProtocol';
import { NOW } from '../testing/fakeDisplayModel';
import { SETUP_URL } from '../testing/testDisplay';
import { setUpDisplayPage } from '../testing/testPage';

const openDisplay = setUpDisplayPage();

async function openPad(isShutdownPinEnabled = true) {
  const display = await openDisplay({ isShutdownPinEnabled, isStaffPinEnabled: true });
  const { page, tapButton } = display;
  await tapButton(isShutdownPinEnabled ? 'Shut down' : 'Staff');
  const keypad = page.getByRole('group', { name: 'PIN' });
  await keypad.waitFor();
  return { ...display, keypad, typePin: (pin: string) => page.keyboard.type(`${pin}\n`) };
}

test('submits tapped digits, without a deleted one', async () => {
  const { model, tapButton } = await openPad();
  for (const name of ['0', '4', '9', 'Delete', '2', '7', 'Confirm']) await tapButton(name);
  await expect.poll(() => model.submittedPins).toEqual(['0427']);
});

test('takes 4 to 6 digits and no letters from a keyboard', async () => {
  const { model, typePin } = await openPad();
  await typePin('12a3');
  await typePin('4567');
  await expect.poll(() => model.submittedPins).toEqual(['123456']);
});

test.each([
  ['wrong', 'Wrong PIN'],
  ['shutdownFailed', "couldn't shut down"],
] as const)('explains the outcome %s and clears the digits', async (type, expectedText) => {
  const { page, model, typePin } = await openPad();
  model.pinOutcome = { type };
  await typePin('1234');
  await expectPage(page.getByRole('status')).toContainText(expectedText);
  await expectPage(page.getByLabel('Digits entered: 0')).toBeVisible();
});

test('disables the keys and counts down during a lockout', async () => {
  const { page, model } = await openPad();
  model.update({ pinLockoutEndsAt: NOW + PIN_LOCKOUT_MS });
  await expectPage(page.getByRole('button', { name: '1' })).toBeDisabled();
  await page.clock.fastForward(15_000);
  await expectPage(page.getByRole('status')).toContainText(/Try again in 4:4\d/);
});

test('enables the keys when the lockout ends', async () => {
  const { page, model } = await openPad();
  model.update({ pinLockoutEndsAt: NOW + 15_000 });
  await expectPage(page.getByRole('button', { name: '1' })).toBeDisabled();
  await page.clock.fastForward(15_000);
  await expectPage(page.getByRole('button', { name: '1' })).toBeEnabled();
});

test('closes when idle and forgets the digits', async () => {
  const { page, keypad, tapButton } = await openPad();
  await tapButton('1');
  await page.clock.fastForward(PAD_IDLE_TIMEOUT_MS);
  await expectPage(keypad).toBeHidden();
  await tapButton('Shut down');
  await expectPage(page.getByLabel('Digits entered: 0')).toBeVisible();
});

test('says that the booth is shutting down', async () => {
  const { page, model } = await openPad();
  model.update({ isShuttingDown: true });
  await expectPage(page.getByRole('heading')).toHaveText('Shutting down');
});

test('offers no shutdown while only the staff PIN is on', async () => {
  const { page } = await openPad(false);
  expect(await page.locator('body').ariaSnapshot()).not.toMatch(/shut/i);
});

test('confirms the unlock and opens setup after the staff PIN', async () => {
  const { page, model, openedUrls, typePin, tapButton } = await openPad();
  model.pinOutcome = { type: 'staff', setupUrl: SETUP_URL };
  model.update({ unlockedUntil: NOW + 30 * MINUTE_MS });
  await typePin('9999');
  await expectPage(page.getByText('It stays unlocked for 30 min.')).toBeVisible();
  await tapButton('Open setup');
  await expect.poll(() => openedUrls).toEqual([SETUP_URL]);
});
