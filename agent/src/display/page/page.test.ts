import { expect as expectPage } from '@playwright/test';
import { expect, test } from 'vitest';

import { COUNTER, NEXT_EVENT, PLAIN_LOCK } from '../testing/fakeDisplayModel';
import { SCREEN, setUpDisplayPage } from '../testing/testPage';

const openDisplay = setUpDisplayPage();

test('shows markup in an event name as text', async () => {
  const nextEvent = { ...NEXT_EVENT, name: '<b>Gala</b>' };
  const { page } = await openDisplay({ lock: { imageKey: null, nextEvent } });
  await expectPage(page.getByRole('heading')).toHaveText('<b>Gala</b>');
  await expectPage(page.getByText('The booth opens at 18:00')).toBeVisible();
});

test('shows the default lock screen if the image cannot be decoded', async () => {
  const { page, model } = await openDisplay({});
  model.images.set('broken', new Uint8Array([1, 2, 3]));
  const imageResponse = page.waitForResponse(/broken/);
  model.update({ lock: { imageKey: 'broken', nextEvent: null } });
  await imageResponse;
  await expectPage(page.locator('#lock-image')).toBeHidden();
  await expectPage(page.getByText('The booth is closed')).toBeVisible();
});

test('updates the counter without a reload', async () => {
  const { page, model } = await openDisplay({ counter: COUNTER });
  await expectPage(page.getByText('128')).toBeVisible();
  model.update({ counter: { ...COUNTER, value: 129 } });
  await expectPage(page.getByText('129')).toBeVisible();
});

test.each([
  ['guest bar', { counter: COUNTER }],
  ['lock', { lock: PLAIN_LOCK }],
])('has a power button on the %s only while the shutdown PIN is on', async (_name, content) => {
  const { page, model } = await openDisplay({ ...content, isShutdownPinEnabled: true });
  await expectPage(page.getByRole('button')).toHaveAccessibleName('Shut down');
  model.update({ isShutdownPinEnabled: false });
  await expectPage(page.getByRole('button')).toHaveCount(0);
});

test('reports the screen size', async () => {
  const { model } = await openDisplay({}, { width: 200, height: 60 });
  await expect.poll(() => model.screenSize, { timeout: 5000 }).toEqual(SCREEN);
});

test.each(['contextmenu', 'keydown', 'wheel'])('cancels the default action of %s', async (type) => {
  const { page } = await openDisplay({ lock: PLAIN_LOCK });
  const isAllowed = await page.evaluate(
    (type) => document.body.dispatchEvent(new Event(type, { bubbles: true, cancelable: true })),
    type,
  );
  expect(isAllowed).toBe(false);
});
