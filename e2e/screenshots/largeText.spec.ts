import { expect } from '../support/fixtures';
import { test } from '../support/screenshots';

/** The browser doubles all text, also where a phone would apply `maxFontSizeMultiplier`. */
const LARGE_TEXT_STYLE = '* { text-size-adjust: 200% !important; }';

test('the main screens at 200% text size', async ({ app, page, email, demoFleet: _ }) => {
  async function captureLargeText(name: string) {
    await page.waitForTimeout(1000);
    await page.screenshot({ path: `screenshots/large-text-${name}.png` });
  }

  await app.signIn(email);
  await page.addStyleTag({ content: LARGE_TEXT_STYLE });
  await expect(app.getBoothCard('Glam Booth')).toBeVisible();
  await captureLargeText('fleet');
  await app.tapButton('Stats');
  await captureLargeText('stats');
  await app.goBack();
  await app.tapButton('Account');
  await captureLargeText('account');
  await app.goBack();
  await app.openBooth('Glam Booth');
  await captureLargeText('booth');
  await app.goBack();

  await app.openEvent('Garden Wedding');
  await captureLargeText('event');
  await app.chooseOption('Details');
  await app.getText('Printer healthy').scrollIntoViewIfNeeded();
  await captureLargeText('readiness');
  await app.goBack();
  await captureLargeText('calendar');

  await app.openTab('Templates');
  await captureLargeText('templates');
  await app.tapButton(/Garden strip/);
  await captureLargeText('template');
  await app.tapButton('Edit');
  await captureLargeText('editor');
  await app.goBack();
  await app.goBack();
  await app.openTab('Help');
  await captureLargeText('help');
});
