import { expect } from '../support/fixtures';
import { captureScreen, SMALL_PHONE, test } from '../support/screenshots';

test('sign in', async ({ app, page, email }) => {
  await app.open();
  await expect(app.getField('Email')).toBeVisible();
  await captureScreen(page, 'sign-in');

  await app.tapButton('Email me a code');
  await captureScreen(page, 'sign-in-invalid-email');

  const code = await app.requestCode(email);
  await app.getField('Sign-in code').fill(code.slice(0, 3));
  await captureScreen(page, 'sign-in-code');

  await app.getField('Sign-in code').fill(code === '482913' ? '482914' : '482913');
  await expect(app.getText('Code invalid or expired')).toBeVisible();
  await captureScreen(page, 'sign-in-code-invalid');

  await page.setViewportSize(SMALL_PHONE);
  await captureScreen(page, 'sign-in-small-phone');
});

test('sign in on a slow connection', async ({ app, page, email }) => {
  await page.clock.install();
  await app.open();
  const endStall = await app.stallRequests(/requestSignInCode/);
  await app.getField('Email').fill(email);
  await app.tapButton('Email me a code');
  await captureScreen(page, 'sign-in-waiting');

  await page.clock.fastForward(15_000);
  await captureScreen(page, 'sign-in-timeout');

  await app.open();
  endStall();
  await app.stallRequests(/Firestore/);
  await app.getField('Sign-in code').fill(await app.requestCode(`2${email}`));
  await expect(app.getText('Opening your fleet…')).toBeVisible();
  await captureScreen(page, 'account-loading');

  await page.clock.fastForward(15_000);
  await captureScreen(page, 'account-timeout');
});
