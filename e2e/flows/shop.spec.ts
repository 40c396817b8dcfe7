import { getCollectionPath } from '@boothline/domain';

import { seedShop } from '../../dev/seed/seedShop';
import { seedStaffMember } from '../../dev/seed/seedStaffMember';
import { createEmail, expect, test } from '../support/fixtures';

test.beforeEach(({ backend }) => seedShop(backend, { designCount: 2 }));

test('acceptance 11: a staff member opens a Shop item and has no Buy button', async ({
  app,
  page,
  backend,
  email,
}) => {
  const staffEmail = createEmail('staff');
  await seedStaffMember(backend, email, staffEmail);
  await app.signIn(staffEmail);
  await app.openTab('Templates');
  await app.chooseOption('Shop');
  await app.tapButton(/Eucalyptus/);

  const preview = page.getByRole('img', { name: 'Preview of Eucalyptus' });
  await expect(preview.locator('img').first()).toHaveJSProperty('naturalWidth', 360);
  await expect(app.getText('Only the owner can buy designs')).toBeVisible();
  await expect(app.getButton(/Buy|Restore/)).toHaveCount(0);
});

test('acceptance 12: a cancelled purchase adds nothing, and a completed one can be deleted and restored', async ({
  app,
  page,
  backend,
  owner,
  email,
}) => {
  const countDocuments = async (name: 'purchases' | 'templates') =>
    (await backend.firestore.collection(getCollectionPath(owner.orgId, name)).get()).size;
  async function answerStore(itemName: RegExp, answer: 'Buy' | 'Cancel') {
    await app.chooseOption('Shop');
    await app.tapButton(itemName);
    await app.tapButton('Buy for $4.99');
    await app.tapButton(answer);
  }
  await app.signIn(email);
  await app.openTab('Templates');

  await answerStore(/Eucalyptus/, 'Cancel');
  await expect(app.getButton('Buy for $4.99')).toBeEnabled();
  await app.goBack();
  await app.chooseOption('Mine');
  await expect(app.getText('No templates yet')).toBeVisible();
  expect([await countDocuments('purchases'), await countDocuments('templates')]).toEqual([0, 0]);

  await answerStore(/Eucalyptus/, 'Buy');
  await app.tapButton('Open template');
  await expect(app.getButton('Edit')).toBeVisible();
  await app.tapButton(/Delete/);
  await app.tapButton(/^Delete/);
  await expect(app.getButton(/Add to Mine/)).toBeVisible();
  await app.goBack();

  // The app closes between this payment and its verification.
  await page.route(/verifyPurchase$/, (route) => route.abort());
  await answerStore(/Balloon Arch/, 'Buy');
  await expect(app.getText('Paid, but not in Mine yet')).toBeVisible();
  await app.open();

  await app.tapButton('Account');
  await app.tapButton(/Restore purchases/);
  await expect(app.getText('2 designs added to Mine')).toBeVisible();
  await app.tapButton('Done');
  await app.goBack();
  await app.openTab('Templates');
  await expect(app.getButton(/Eucalyptus|Balloon Arch/)).toHaveCount(2);
  await app.chooseOption('Shop');
  await expect(app.getText('Owned')).toHaveCount(2);
  await app.tapButton(/Restore purchases/);
  await expect(app.getText('Everything you own is already in Mine')).toBeVisible();
  expect([await countDocuments('purchases'), await countDocuments('templates')]).toEqual([2, 2]);
});
