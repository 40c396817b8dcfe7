import { seedShop } from '../../dev/seed/seedShop';
import { seedStaffMember } from '../../dev/seed/seedStaffMember';
import { createEmail, expect } from '../support/fixtures';
import { captureScreen, SMALL_PHONE, test } from '../support/screenshots';

test('shop', async ({ app, page, backend, email }) => {
  test.slow();
  await seedShop(backend);
  await app.signIn(email);
  await app.openTab('Templates');
  await app.chooseOption('Shop');
  await app.tapButton(/Eucalyptus/);
  await captureScreen(page, 'shop-item');
  await app.tapButton(/^Buy for/);
  await captureScreen(page, 'shop-store-sheet');
  await app.tapButton('Buy');
  await expect(app.getText('Added to Mine')).toBeVisible();
  await captureScreen(page, 'shop-item-bought');
  await app.tapButton('Open template');
  await app.tapButton('Edit');
  await captureScreen(page, 'shop-item-in-editor');
  for (let count = 0; count < 3; count += 1) await app.goBack();
  await captureScreen(page, 'shop');

  await page.setViewportSize(SMALL_PHONE);
  await app.chooseOption('Weddings');
  await app.tapButton(/Restore purchases/);
  await expect(app.getText(/already in Mine/)).toBeVisible();
  await captureScreen(page, 'shop-small-restored');
  await app.tapButton('Done');
  await app.tapButton(/Amalfi/);
  await page.route(/verifyPurchase$/, (route) => route.abort());
  await app.tapButton(/^Buy for/);
  await app.tapButton('Buy');
  await expect(app.getButton('Finish purchase')).toBeVisible();
  await captureScreen(page, 'shop-small-unverified');
});

test('shop for staff, and on Account', async ({ app, page, backend, email }) => {
  await seedShop(backend);
  const staffEmail = createEmail('staff');
  await seedStaffMember(backend, email, staffEmail);
  await app.signIn(email);
  await app.tapButton('Account');
  await captureScreen(page, 'shop-account-row');
  await app.tapButton('Sign out');
  await app.tapButton('Sign out');
  await expect(app.getField('Email')).toBeVisible();

  await app.signIn(staffEmail);
  await app.openTab('Templates');
  await app.chooseOption('Shop');
  await app.chooseOption('Birthdays');
  await app.tapButton(/Disco Fever/);
  await captureScreen(page, 'shop-item-staff');
});
