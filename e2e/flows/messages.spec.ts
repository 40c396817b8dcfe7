import { getCollectionPath } from '@boothline/domain';
import { format, set } from 'date-fns';

import { test } from '../support/displayBooth';
import { expect } from '../support/fixtures';
import { pairStandInAgent } from '../support/standInAgent';

test('acceptance 8: a message that the agent reports viewed at 14:02 shows "Viewed 14:02"', async ({
  app,
  backend,
  owner,
  email,
}) => {
  const agent = await pairStandInAgent(backend, owner, 'Mirror 1');
  await app.signIn(email);
  await app.openBooth('Mirror 1');
  await app.tapButton(/^Messages/);
  await app.getField('Message').fill('First dance is starting');
  await app.tapButton('Send');
  await expect(app.getText(/^Sent \d\d:\d\d$/)).toBeVisible();

  const viewedAt = set(Date.now(), { hours: 14, minutes: 2 }).toISOString();
  await agent.sendReceipt((await agent.receiveMessage()).id, { status: 'viewed', viewedAt });

  await expect(app.getText('Viewed 14:02')).toBeVisible();
});

test('acceptance 8: a message is viewed only once the real display page has shown it', async ({
  app,
  backend,
  owner,
  email,
  displayBooth,
}) => {
  const text = '<b>Cake</b> in 5 minutes 🎂';
  await app.signIn(email);
  await app.openBooth('Mirror 1');
  await app.tapButton(/^Messages/);
  await app.getField('Message').fill(text);
  await app.pickFile('Add image', 'assets/icon.png');
  await expect(app.getButton('Remove image')).toBeEnabled();
  await app.tapButton('Send');
  await expect(app.getText(/^Delivered \d\d:\d\d$/)).toBeVisible();

  const display = await displayBooth.openDisplay();

  await expect(display.getByText(text)).toBeVisible();
  await expect(display.getByRole('alert').locator('img')).toHaveJSProperty('naturalWidth', 1024);
  await expect(app.getText(/^Viewed/)).toBeVisible();
  const { docs } = await backend.firestore
    .collection(getCollectionPath(owner.orgId, 'messages'))
    .get();
  await expect(
    app.getText(`Viewed ${format(docs[0].get('viewedAt').toDate(), 'HH:mm')}`),
  ).toBeVisible();
});
