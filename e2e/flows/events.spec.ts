import { saveEvent } from '../support/events';
import { expect, test } from '../support/fixtures';
import { pairStandInAgent } from '../support/standInAgent';

test.use({ timezoneId: 'Europe/London' });

test('acceptance 7: saving an overlapping event names the conflicting event', async ({
  app,
  page,
  backend,
  owner,
  email,
}) => {
  const { boothId } = await pairStandInAgent(backend, owner, 'Mirror 1');
  const date = `${new Date().getFullYear() + 1}-06-12`;
  await saveEvent(owner, boothId, {
    startsAt: `${date}T15:00:00+01:00`,
    endsAt: `${date}T19:00:00+01:00`,
  });
  await app.signIn(email);
  await app.openTab('Calendar');
  await app.tapButton('Add Event');
  await app.getField('Event name').fill('Club Night');
  await app.getField('Customer name').fill('The Depot');
  await page.getByLabel('Start date').fill(date);
  await app.tapButton('Choose booths');
  await expect(app.getText('Booked')).toBeVisible();
  await page.getByRole('checkbox', { name: /Mirror 1/ }).tap();
  await app.tapButton('Done');

  await app.tapButton('Save');
  await expect(
    app.getText('Mirror 1 is already booked for “Garden Wedding” at that time.'),
  ).toBeVisible();

  // Starting when the other ends is no overlap.
  await page.getByLabel('Start time').fill('19:00');
  await app.tapButton('Save');
  await expect(app.getText(/12 Jun, 19:00 – 23:00/)).toBeVisible();
});

test('deleting an event removes it from the booth’s card', async ({
  app,
  backend,
  owner,
  email,
}) => {
  const { boothId } = await pairStandInAgent(backend, owner, 'Mirror 1');
  await saveEvent(owner, boothId, { name: '<i>Gala</i>' });
  await app.signIn(email);
  await expect(app.getBoothCard('Mirror 1')).toContainText('<i>Gala</i> · until');
  await app.openBooth('Mirror 1');
  await app.tapButton(/^Current event/);

  await app.chooseOption('Details');
  await app.tapButton('Delete event');
  await expect(app.getText('Delete <i>Gala</i>?')).toBeVisible();
  await app.tapButton('Delete event');

  await expect(app.getButton('Shutdown')).toBeVisible();
  await app.goBack();
  await expect(app.getBoothCard('Mirror 1')).not.toContainText('Gala');
});
