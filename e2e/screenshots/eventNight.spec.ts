import { expect } from '../support/fixtures';
import { captureScreen, SMALL_PHONE, test } from '../support/screenshots';

test('readiness and overtime', async ({ app, page, email, demoFleet: _ }) => {
  await app.signIn(email);
  await app.openTab('Calendar');
  await app.chooseOption('List');
  await expect(app.getButton(/Charity Ball.*to fix/)).toBeVisible();
  await captureScreen(page, 'readiness-calendar');
  await app.tapButton(/Charity Ball/);
  await captureScreen(page, 'readiness');
  await app.tapButton(/jam/i);
  await captureScreen(page, 'readiness-fix');
  await app.tapButton('Done');
  await app.getButton('Template').scrollIntoViewIfNeeded();
  await captureScreen(page, 'event-bulk-actions');
  await app.goBack();

  await app.tapButton(/Garden Wedding/);
  await app.tapButton('+30 min');
  await expect(app.getText(/^Extended until/)).toBeVisible();
  await captureScreen(page, 'overtime');
});

test('fleet-wide control and activity', async ({ app, page, email, demoFleet: _ }) => {
  await app.signIn(email);
  await app.getBoothCard('Mirror 1').click({ delay: 700 });
  await captureScreen(page, 'fleet-selection');
  await app.tapButton('Select all 6');
  await app.tapButton('Control');
  await captureScreen(page, 'bulk-command');
  await app.tapButton('Stop');
  await captureScreen(page, 'bulk-command-confirm');
  await app.tapButton('Stop 5 booths');
  await expect(app.getText('Stop: 5 done · 1 skipped')).toBeVisible();
  await captureScreen(page, 'bulk-command-results');

  await app.tapButton(/^Mirror 1/);
  await app.getButton('All activity').scrollIntoViewIfNeeded();
  await captureScreen(page, 'booth-activity');
  await app.tapButton('All activity');
  await captureScreen(page, 'activity');
  for (let count = 0; count < 3; count += 1) await app.goBack();

  await app.tapButton('Message');
  await app.getField('Message').fill('Last photos in 10 minutes!');
  await captureScreen(page, 'bulk-message');
  await app.tapButton('Send');
  await captureScreen(page, 'bulk-message-results');
  await app.goBack();
  await page.setViewportSize(SMALL_PHONE);
  await captureScreen(page, 'fleet-selection-small-phone');
});
