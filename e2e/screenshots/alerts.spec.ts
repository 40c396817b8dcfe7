import { seedStaffMember } from '../../dev/seed/seedStaffMember';
import { createEmail, expect } from '../support/fixtures';
import { captureScreen, SMALL_PHONE, test } from '../support/screenshots';
import { pairStandInAgent } from '../support/standInAgent';

test('alerts', async ({ app, page, context, email, demoFleet }) => {
  await app.signIn(email);
  await expect(
    page.getByRole('radio', { name: `All ${demoFleet.listBooths().length}` }),
  ).toBeVisible();
  await app.tapButton(/more booths? needs? attention/);
  await captureScreen(page, 'fleet-attention');

  await app.tapButton(/^Alerts/);
  await captureScreen(page, 'alerts');
  await app.tapButton('Alert Settings');
  await page.evaluate(() => (fakePushDevice.answer = 'denied'));
  await app.tapButton(/^Turn on notifications/);
  await app.setSwitch('Ribbon low', false);
  await captureScreen(page, 'alert-settings-push-denied');

  await app.tapButton(/^Muted booths/);
  await app.setSwitch('Studio', true);
  await captureScreen(page, 'muted-booths');
  await app.goBack();
  await app.goBack();

  await app.tapButton('Mark all read');
  await expect(app.getText('All caught up')).toBeVisible();
  await context.setOffline(true);
  await captureScreen(page, 'alerts-offline');
});

test('no alerts', async ({ app, page, email }) => {
  await app.signIn(email);
  await app.tapButton('Alerts');
  await captureScreen(page, 'alerts-empty');

  await app.tapButton(/^Turn on notifications/);
  await app.tapButton('Alert Settings');
  await page.setViewportSize(SMALL_PHONE);
  await captureScreen(page, 'alert-settings-small-phone');
});

test('printer levels and counter', async ({ app, page, backend, owner, email }) => {
  const agent = await pairStandInAgent(backend, owner, 'Mirror 1');
  await agent.reportPrinter({
    paperPct: 42,
    ribbonPct: 42,
    remainingPrints: 168,
    isEstimated: true,
  });
  await app.signIn(email);
  await app.openBooth('Mirror 1');
  await captureScreen(page, 'printer-estimated');
  await agent.reportPrinter({
    paperPct: null,
    ribbonPct: null,
    remainingPrints: null,
    isUnreadable: true,
  });
  await captureScreen(page, 'printer-unknown');

  await app.tapButton(/^Counter/);
  await captureScreen(page, 'counter');
  await app.tapButton(/^Reset counter/);
  await captureScreen(page, 'counter-reset');
});

test('counter as staff', async ({ app, page, backend, owner, email }) => {
  await (await pairStandInAgent(backend, owner, 'Mirror 1')).reportPrinter({});
  const staffEmail = createEmail('staff');
  await seedStaffMember(backend, email, staffEmail);
  await app.signIn(staffEmail);
  await app.openBooth('Mirror 1');
  await app.tapButton(/^Counter/);
  await captureScreen(page, 'counter-staff');
});
