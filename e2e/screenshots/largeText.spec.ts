import { expect } from '../support/fixtures';
import { test } from '../support/screenshots';

/**
 * Doubles all text but the tab labels, which do not scale on a phone. The browser ignores
 * `maxFontSizeMultiplier` and `adjustsFontSizeToFit`, and its `fontScale` stays 1.
 */
const LARGE_TEXT_STYLE = `
  * { text-size-adjust: 200% !important; }
  [role='tab'] * { text-size-adjust: 100% !important; }`;

test('the main screens at 200% text size', async ({ app, page, email, demoFleet: _ }) => {
  async function captureLargeText(name: string) {
    for (const colorScheme of ['dark', 'light'] as const) {
      await page.emulateMedia({ colorScheme });
      await page.waitForTimeout(700);
      await page.screenshot({ path: `screenshots/large-text-${name}-${colorScheme}.png` });
    }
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
