import { seedStaffMember } from '../../dev/seed/seedStaffMember';
import { createEmail, expect } from '../support/fixtures';
import { captureScreen, SMALL_PHONE, test } from '../support/screenshots';
import { pairStandInAgent } from '../support/standInAgent';

test('fleet', async ({ app, page, context, email, demoFleet }) => {
  await app.signIn(email);
  await expect(
    page.getByRole('radio', { name: `All ${demoFleet.listBooths().length}` }),
  ).toBeVisible();
  await captureScreen(page, 'fleet');

  await app.tapButton('Search booths');
  await app.getField('Search booths').fill('mirror');
  await captureScreen(page, 'fleet-search');
  await app.getField('Search booths').fill('zeppelin');
  await captureScreen(page, 'fleet-no-match');
  await app.tapButton('Show all booths');

  await app.openBooth('Mirror 1');
  await captureScreen(page, 'booth');
  await app.goBack();
  await app.openBooth('Glam Booth');
  await captureScreen(page, 'booth-printer-error');
  await app.goBack();

  await app.tapButton('Account');
  await captureScreen(page, 'account');
  await app.tapButton('Sign out');
  await captureScreen(page, 'account-sign-out');
  await app.tapButton('Cancel');
  await app.goBack();

  await context.setOffline(true);
  await expect(app.getText('You’re offline.')).toBeVisible();
  await captureScreen(page, 'fleet-offline');
  await app.openBooth('Mirror 1');
  await captureScreen(page, 'booth-app-offline');
});

test('fleet without data', async ({ app, page, email }) => {
  await app.signIn(email);
  await expect(app.getText('No booths yet')).toBeVisible();
  await captureScreen(page, 'fleet-empty');

  await app.stallRequests(/Firestore/);
  await page.addInitScript(() => {
    for (const key of Object.keys(localStorage))
      if (key.includes('["')) localStorage.removeItem(key);
  });
  await app.open();
  await expect(page.getByRole('progressbar')).toBeVisible();
  await captureScreen(page, 'fleet-loading');
  await expect(app.getText('No connection')).toBeVisible();
  await captureScreen(page, 'fleet-no-connection');
});

test('fleet as staff', async ({ app, page, backend, owner, email }) => {
  const staffEmail = createEmail('staff');
  await seedStaffMember(backend, email, staffEmail);
  await app.signIn(staffEmail);
  await expect(app.getText('No booths yet')).toBeVisible();
  await captureScreen(page, 'fleet-empty-staff');

  const { boothId } = await pairStandInAgent(backend, owner, 'Mirror 1');
  await app.openBooth('Mirror 1');
  await captureScreen(page, 'booth-staff');

  await owner.call('deleteBooth', { boothId });
  await expect(app.getText('This booth is gone')).toBeVisible();
  await captureScreen(page, 'booth-deleted');
});

test('a long name on a small phone', async ({ app, page, backend, owner, email }) => {
  const name = 'The Grand Ballroom Magic Mirror with Gold Frame, Number 12';
  const agent = await pairStandInAgent(backend, owner, name);
  const levels = { paperPct: 100, ribbonPct: 25, remainingPrints: 700, totalPrints: 128_450 };
  await agent.sendHeartbeat({
    state: 'stopped',
    printer: { brand: 'Citizen', model: 'CY-02', ...levels },
  });
  await page.setViewportSize(SMALL_PHONE);
  await app.signIn(email);
  await expect(app.getBoothCard(name)).toBeVisible();
  await captureScreen(page, 'fleet-small-phone');

  await app.openBooth(name);
  await captureScreen(page, 'booth-small-phone');
});
