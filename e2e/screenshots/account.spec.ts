import { getOrganizationPath } from '@boothline/domain';
import { Timestamp } from 'firebase-admin/firestore';

import { seedStaffMember } from '../../dev/seed/seedStaffMember';
import { signOut, submitInvitation, submitSignIn } from '../support/account';
import { createEmail, expect } from '../support/fixtures';
import { createPasskeyApp } from '../support/passkeys';
import { captureScreen, SMALL_PHONE, test } from '../support/screenshots';

const LONG_NAME = 'The Extraordinary Travelling Photo Booth Company of Scotland';

function setCompanyName(backend, { orgId }, name = 'Golden Hour Booths') {
  return backend.firestore.doc(getOrganizationPath(orgId)).update({ name });
}

test('account and passkeys', async ({
  app: codeOnlyApp,
  page,
  backend,
  previewUrl,
  owner,
  email,
}) => {
  const app = await createPasskeyApp(codeOnlyApp, backend, previewUrl);
  await setCompanyName(backend, owner);
  await app.signIn(email);
  await app.tapButton('Account');
  await expect(app.getText('None')).toBeVisible();
  await captureScreen(page, 'account-owner');
  await app.tapButton('Company name');
  await captureScreen(page, 'account-company-name');
  await app.goBack();

  await app.tapButton(/Passkeys/);
  await captureScreen(page, 'account-passkeys-empty');
  await app.tapButton('Add a passkey');
  await expect(app.getText('Passkey added')).toBeVisible();
  await captureScreen(page, 'account-passkeys');
  await app.tapButton(/Not used yet/);
  await captureScreen(page, 'account-passkey-remove');
  await app.tapButton('Remove passkey');
  await expect(app.getText('Passkey removed')).toBeVisible();
  await app.goBack();

  await signOut(app);
  await captureScreen(page, 'account-sign-in-passkey');
  await page.setViewportSize(SMALL_PHONE);
  await app.tapButton('Use a passkey');
  await expect(app.getText(/^That passkey has been removed/)).toBeVisible();
  await captureScreen(page, 'account-sign-in-passkey-refused');
});

test('team', async ({ app, page, context, backend, owner, email }) => {
  const staffEmail = createEmail('sam');
  const longEmail = createEmail('alexandria.montgomery-featherstonehaugh');
  await seedStaffMember(backend, email, staffEmail);
  const { invitationId } = await owner.call('inviteMember', { email: longEmail });
  await backend.firestore.doc(`invitations/${invitationId}`).update({ expiresAt: Timestamp.now() });
  await app.signIn(email);
  await app.tapButton('Account');

  const endStall = await app.stallRequests(/listSentInvitations/);
  await app.tapButton(/Team/);
  await captureScreen(page, 'account-team-loading');
  await expect(app.getButton('Retry')).toBeVisible({ timeout: 20_000 });
  await captureScreen(page, 'account-team-error');
  endStall();
  await app.tapButton('Retry');

  await submitInvitation(app, createEmail('priya'));
  await expect(app.getText('Invited · 2')).toBeVisible();
  await captureScreen(page, 'account-team');
  await app.tapButton(/Expired/);
  await captureScreen(page, 'account-team-invitation');
  await app.tapButton('Close');
  await page.setViewportSize(SMALL_PHONE);
  await app.tapButton(new RegExp(staffEmail));
  await captureScreen(page, 'account-team-remove');
  await app.tapButton('Cancel');
  await submitInvitation(app, staffEmail);
  await expect(app.getText('This person is already on your team.')).toBeVisible();
  await captureScreen(page, 'account-team-refused');
  await context.setOffline(true);
  await captureScreen(page, 'account-team-offline');
});

test('joining and leaving', async ({ app, page, backend, owner }) => {
  const email = createEmail('sam');
  await setCompanyName(backend, owner);
  await owner.call('inviteMember', { email });
  await app.open();
  await submitSignIn(app, email);
  await expect(app.getButton('Join team')).toBeVisible();
  await captureScreen(page, 'account-join');
  await app.tapButton('Join team');
  await app.tapButton('Account');
  await captureScreen(page, 'account-staff');
  await app.tapButton('Delete account');
  await captureScreen(page, 'account-deletion-staff');

  await owner.call('removeMember', { userId: (await backend.auth.getUserByEmail(email)).uid });
  await expect(app.getText(/^You were removed/)).toBeVisible();
  await captureScreen(page, 'account-removed');
  await submitSignIn(app, email);
  await expect(app.getButton('Start my own company')).toBeVisible();
  await captureScreen(page, 'account-no-team');
  await app.tapButton('Delete account');
  await captureScreen(page, 'account-no-team-deletion');
  await app.tapButton('Cancel');
  await app.tapButton('Start my own company');
  await expect(app.getText('No booths yet')).toBeVisible();

  await setCompanyName(backend, owner, LONG_NAME);
  await owner.call('inviteMember', { email });
  await page.setViewportSize(SMALL_PHONE);
  await app.open();
  await expect(app.getButton('Join team')).toBeVisible();
  await captureScreen(page, 'account-join-prompt');
  await app.tapButton('Join team');
  await expect(app.getText(/as soon as the account owner pairs them/)).toBeVisible();
  await app.tapButton('Account');
  await captureScreen(page, 'account-long-name');
});

test('deletion', async ({ app, page, backend, owner, email }) => {
  await setCompanyName(backend, owner);
  await app.signIn(email);
  await app.tapButton('Account');
  await app.tapButton('Delete account');
  await app.getField('Type DELETE to confirm').fill('DELETE');
  await captureScreen(page, 'account-deletion');
  await app.tapButton('Delete everything');
  await expect(app.getText('Your account is being deleted')).toBeVisible();
  await captureScreen(page, 'account-deleted');
});
