import type { AppDriver } from './appDriver';
import { expect } from './fixtures';

/** Signs in without expecting a fleet. */
export async function submitSignIn(app: AppDriver, email: string) {
  await app.getField('Sign-in code').fill(await app.requestCode(email));
}

/** Signs out from the Account screen. */
export async function signOut(app: AppDriver) {
  await app.tapButton(/Sign out/);
  await expect(app.getText('Sign out of Boothline?')).toBeVisible();
  await app.tapButton('Sign out');
  await expect(app.getField('Email')).toBeVisible();
}

export async function submitInvitation(app: AppDriver, email: string) {
  await app.getField('Their email').fill(email);
  await app.tapButton('Send invitation');
}
