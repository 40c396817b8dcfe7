import { seedStaffMember } from '../../dev/seed/seedStaffMember';
import { saveEvent } from '../support/events';
import { createEmail, expect } from '../support/fixtures';
import { captureScreen, SMALL_PHONE, test } from '../support/screenshots';
import { pairStandInAgent } from '../support/standInAgent';

test('calendar', async ({ app, page, context, email, demoFleet }) => {
  await app.signIn(email);
  await expect(
    page.getByRole('radio', { name: `All ${demoFleet.listBooths().length}` }),
  ).toBeVisible();
  await app.openTab('Calendar');
  await captureScreen(page, 'calendar-month');
  await page.getByRole('radio', { name: 'List' }).tap();
  await captureScreen(page, 'calendar-list');

  await app.tapButton(/Garden Wedding/);
  await app.chooseOption('Details');
  await captureScreen(page, 'event');
  await app.tapButton('Delete event');
  await captureScreen(page, 'event-delete');
  await app.tapButton('Cancel');

  await app.tapButton('Edit');
  await captureScreen(page, 'event-form');
  await app.tapButton('Mirror 1');
  await page.getByRole('checkbox', { name: /Open Air/ }).tap();
  await captureScreen(page, 'event-booth-picker');
  await app.tapButton('Done');
  await app.tapButton('Save');
  await expect(app.getText(/is already booked/)).toBeVisible();
  await captureScreen(page, 'event-overlap');

  await app.tapButton(/^Time zone/);
  await app.getField('Search').fill('new');
  await captureScreen(page, 'event-zone-picker');
  await app.tapButton('Done');
  await app.goBack();
  await app.tapButton('Discard');
  await expect(app.getButton('Duplicate event')).toBeVisible();
  await app.goBack();

  await context.setOffline(true);
  await page.getByRole('radio', { name: 'Month' }).tap();
  await captureScreen(page, 'calendar-offline');
});

test('empty calendar', async ({ app, page, email }) => {
  await app.signIn(email);
  await app.openTab('Calendar');
  await page.getByRole('radio', { name: 'List' }).tap();
  await captureScreen(page, 'calendar-list-empty');
  await page.getByRole('radio', { name: 'Month' }).tap();
  await page.setViewportSize(SMALL_PHONE);
  await captureScreen(page, 'calendar-small-phone');

  await app.tapButton('Add Event');
  await page.getByLabel('End time').fill('01:00');
  await app.tapButton('Save');
  await app.getField('Customer name').scrollIntoViewIfNeeded();
  await captureScreen(page, 'event-form-invalid');
});

test('event as staff', async ({ app, page, backend, owner, email }) => {
  const { boothId } = await pairStandInAgent(backend, owner, 'Mirror 1');
  await saveEvent(owner, boothId, {
    timeZone: 'America/New_York',
    address: 'Rosewood Hall, Park Lane',
    customerPhone: '+1 212 555 0142',
    notes: 'Load in at the back door.\nThe socket is behind the stage.',
  });
  const staffEmail = createEmail('staff');
  await seedStaffMember(backend, email, staffEmail);
  await app.signIn(staffEmail);
  await app.openBooth('Mirror 1');
  await app.tapButton(/^Lock & schedule/);
  await captureScreen(page, 'lock-staff');
  await app.tapButton(/^Garden Wedding/);
  await app.chooseOption('Details');
  await captureScreen(page, 'event-staff');
});
