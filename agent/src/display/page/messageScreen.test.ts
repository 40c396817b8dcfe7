import { expect as expectPage, type Page } from '@playwright/test';
import { expect, test } from 'vitest';

import { MESSAGE, PLAIN_LOCK, type FakeDisplayModel } from '../testing/fakeDisplayModel';
import { SCREEN, setUpDisplayPage } from '../testing/testPage';

const openDisplay = setUpDisplayPage();

const pollShownIds = (model: FakeDisplayModel) =>
  expect.poll(() => model.shownIds, { timeout: 5000 });

/** Renders more frames than a receipt needs, then waits for a request sent after any receipt. */
async function flushReceipts(page: Page) {
  await page.evaluate(() => document.fonts.ready);
  await page.clock.runFor(1000);
  await page.evaluate(() => fetch('/').then(({ status }) => status));
}

function setPageHidden(page: Page, isHidden: boolean) {
  return page.evaluate((value) => {
    Object.defineProperty(document, 'hidden', { value, configurable: true });
    document.dispatchEvent(new Event('visibilitychange'));
  }, isHidden);
}

test('shows markup as text and keeps line breaks', async () => {
  const text = '<img src=x onerror="alert(1)">\n<b>Hello</b>';
  const { page } = await openDisplay({ message: { ...MESSAGE, text } });
  await expect.poll(() => page.locator('#message-text').innerText()).toBe(text);
});

test('uses dark text on a light colour', async () => {
  const { page } = await openDisplay({ message: { ...MESSAGE, bgColor: '#f5c563' } });
  await expectPage(page.getByText(MESSAGE.text)).toHaveCSS('color', 'rgb(0, 0, 0)');
});

test.each([
  ['one character', '!'],
  ['200 characters of words', 'Smile now '.repeat(20)],
  ['one word of 200 characters', 'W'.repeat(200)],
  ['100 lines', 'a\n'.repeat(100).trim()],
])('fits %s on the screen', async (_name, text) => {
  const { page, model } = await openDisplay({ message: { ...MESSAGE, text } });
  await pollShownIds(model).toHaveLength(1);
  const paragraph = page.locator('#message-text');
  await expectPage(paragraph).toBeInViewport({ ratio: 1 });
  expect(await paragraph.evaluate((element) => element.scrollWidth - element.clientWidth)).toBe(0);
});

test('reports a message once', async () => {
  const { page, model } = await openDisplay({ message: MESSAGE });
  await pollShownIds(model).toHaveLength(1);
  model.update({ lock: PLAIN_LOCK });
  await flushReceipts(page);
  expect(model.shownIds).toEqual([MESSAGE.id]);
});

test('reports a message only once the window has grown from the guest bar', async () => {
  const { page, model } = await openDisplay({ message: MESSAGE }, { width: 200, height: 60 });
  await expectPage(page.getByText(MESSAGE.text)).toBeAttached();
  await flushReceipts(page);
  expect(model.shownIds).toEqual([]);
  await page.setViewportSize(SCREEN);
  await pollShownIds(model).toEqual([MESSAGE.id]);
});

test('reports a message only once the page is visible', async () => {
  const { page, model } = await openDisplay({});
  await setPageHidden(page, true);
  model.update({ message: MESSAGE });
  await expectPage(page.getByText(MESSAGE.text)).toBeAttached();
  await flushReceipts(page);
  expect(model.shownIds).toEqual([]);
  await setPageHidden(page, false);
  await pollShownIds(model).toEqual([MESSAGE.id]);
});

test('reports a message only once the PIN pad has closed', async () => {
  const { page, model, tapButton } = await openDisplay({ isShutdownPinEnabled: true });
  await tapButton('Shut down');
  await expectPage(page.getByText('Cancel')).toBeVisible();
  model.update({ message: MESSAGE });
  await flushReceipts(page);
  expect(model.shownIds).toEqual([]);
  await tapButton('Cancel');
  await pollShownIds(model).toEqual([MESSAGE.id]);
});

test('returns to the lock on a tap', async () => {
  const { page, model } = await openDisplay({ message: MESSAGE, lock: PLAIN_LOCK });
  await pollShownIds(model).toHaveLength(1);
  await page.getByRole('alert').tap();
  await expectPage(page.getByText('The booth is closed')).toBeVisible();
});
