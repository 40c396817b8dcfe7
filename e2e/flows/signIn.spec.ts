import { expect, test } from '../support/fixtures';

test('acceptance 1: a new account sees "No booths yet" and Add Booth', async ({ app, email }) => {
  await app.signIn(email);

  await expect(app.getText('No booths yet')).toBeVisible();
  await expect(app.getButton('Add Booth')).toBeEnabled();
});

test('a wrong code is refused, and the right one still signs in', async ({ app, email }) => {
  await app.open();
  const code = await app.requestCode(` ${email.toUpperCase()} `);

  await app.getField('Sign-in code').fill(code === '000000' ? '111111' : '000000');
  await expect(app.getText('Code invalid or expired')).toBeVisible();

  await app.getField('Sign-in code').fill(`${code.slice(0, 3)} ${code.slice(3)}`);
  await expect(app.getText('No booths yet')).toBeVisible();
});

test('signing out leaves nothing on the phone', async ({ app, page, email }) => {
  const getStorageKeys = () => page.evaluate(() => Object.keys(localStorage));
  await app.signIn(email);
  await expect.poll(getStorageKeys).toContainEqual(expect.stringContaining('booths'));

  await app.tapButton('Account');
  await app.tapButton('Sign out');
  await expect(app.getText('Sign out of Boothline?')).toBeVisible();
  await app.tapButton('Sign out');

  await expect(app.getButton('Email me a code')).toBeVisible();
  await expect.poll(getStorageKeys).toEqual([]);
});

test('"Try again" signs in when the connection failed after the code was accepted', async ({
  app,
  page,
  email,
}) => {
  await app.open();
  await page.route(/signInWithCustomToken/, (route) => route.abort(), { times: 1 });
  await app.getField('Sign-in code').fill(await app.requestCode(email));

  await app.tapButton('Try again');

  await expect(app.getText('No booths yet')).toBeVisible();
});
