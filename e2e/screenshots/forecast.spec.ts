import { expect } from '../support/fixtures';
import { captureScreen, SMALL_PHONE, test } from '../support/screenshots';

test.slow();

test('paper forecast and crash recovery', async ({ app, page, email, demoFleet }) => {
  await app.signIn(email);
  await expect(
    page.getByRole('radio', { name: `All ${demoFleet.listBooths().length}` }),
  ).toBeVisible();
  await captureScreen(page, 'forecast-fleet');
  await page.setViewportSize(SMALL_PHONE);
  await app.getText(/^Paper runs out around/).scrollIntoViewIfNeeded();
  await captureScreen(page, 'forecast-card');

  await app.openBooth('Mirror 1');
  await app.getText(/Have a new roll ready/).scrollIntoViewIfNeeded();
  await captureScreen(page, 'forecast-booth');
  await app.goBack();
  await app.openBooth('Studio');
  await captureScreen(page, 'forecast-crashed-booth');
  await app.goBack();

  await app.tapButton(/more booths? needs? attention/);
  await captureScreen(page, 'forecast-attention');
  await app.tapButton(/^Alerts/);
  await captureScreen(page, 'forecast-alerts');
  await app.tapButton('Alert Settings');
  await captureScreen(page, 'forecast-settings');
});
