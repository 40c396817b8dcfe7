import { getOrganizationPath } from '@boothline/domain';

import { seedStaffMember } from '../../dev/seed/seedStaffMember';
import { signOut, submitInvitation, submitSignIn } from '../support/account';
import { AppDriver } from '../support/appDriver';
import { createEmail, expect, getAddresses, test } from '../support/fixtures';
import { createPasskeyApp } from '../support/passkeys';
import { pairStandInAgent } from '../support/standInAgent';

const readStorage = ({ page }: AppDriver) => page.evaluate(() => JSON.stringify(localStorage));

test('team: invite, accept, command as staff, and removal while the app is open', async ({
  app,
  backend,
  browser,
  previewUrl,
  owner,
  email,
}) => {
  const agent = await pairStandInAgent(backend, owner, 'Mirror 1');
  const staffEmail = createEmail('staff');
  await app.signIn(email);
  await app.tapButton('Account');
  await app.tapButton('Company name');
  await app.getField('Company name').fill('Golden Hour');
  await app.tapButton('Save');
  await app.tapButton(/Team/);
  await submitInvitation(app, staffEmail);
  await expect(app.getText('Invited · 1')).toBeVisible();
  expect(backend.inbox.getEmails(staffEmail)).toMatchObject([
    { subject: 'Join Golden Hour on Boothline' },
  ]);

  const staffPage = await browser.newPage();
  await staffPage.addInitScript((addresses) => {
    globalThis.testBackendAddresses = addresses;
  }, getAddresses(backend));
  const staffApp = new AppDriver(staffPage, backend, previewUrl);
  await staffApp.open();
  await submitSignIn(staffApp, staffEmail);
  await staffApp.tapButton('Join team');
  await expect(app.getText('Members · 2')).toBeVisible();
  await expect(app.getText('Invited · 1')).toBeHidden();

  await staffApp.openBooth('Mirror 1');
  await staffApp.tapButton('Start');
  await agent.sendResult((await agent.receiveCommand()).id, { status: 'done' });
  await expect(staffApp.getText(/^Start done at/)).toBeVisible();
  await expect.poll(() => readStorage(staffApp)).toContain('Mirror 1');

  await app.tapButton(new RegExp(staffEmail));
  await app.setSwitch('Renew album links', true);
  await app.tapButton('Remove from team');

  await expect(staffApp.getText('You were removed from Golden Hour')).toBeVisible();
  await expect.poll(() => readStorage(staffApp)).not.toContain('Mirror 1');
  await expect(app.getText(`${staffEmail} removed, and album links renewed`)).toBeVisible();
  await staffPage.close();
});

test('team: the owner of an empty company joins another without signing in again', async ({
  app,
  backend,
  owner,
}) => {
  await pairStandInAgent(backend, owner, 'Mirror 1');
  const inviteeEmail = createEmail('invitee');
  await app.signIn(inviteeEmail);
  await owner.call('inviteMember', { email: inviteeEmail });

  await app.open();
  await app.tapButton('Join team');

  await expect(app.getBoothCard('Mirror 1')).toBeVisible();
});

test('passkey: add, sign in without a code, and remove', async ({
  app: codeOnlyApp,
  backend,
  previewUrl,
  email,
}) => {
  const app = await createPasskeyApp(codeOnlyApp, backend, previewUrl);
  await app.signIn(email);
  await app.tapButton('Account');
  await app.tapButton(/Passkeys/);
  await app.tapButton('Add a passkey');
  await expect(app.getText('Passkey added')).toBeVisible();
  await app.tapButton('Add a passkey');
  await expect(app.getText('This phone already has a passkey for your account.')).toBeVisible();
  await app.goBack();
  await signOut(app);

  await app.open();
  await app.tapButton('Use a passkey');
  await app.tapButton('Account');
  await expect(app.getText(email)).toBeVisible();
  expect(backend.inbox.getEmails(email)).toHaveLength(1);

  await app.tapButton(/Passkeys/);
  await app.tapButton(/Last used/);
  await app.tapButton('Remove passkey');
  await expect(app.getText('Passkey removed')).toBeVisible();
  await app.goBack();
  await signOut(app);
  await app.tapButton('Use a passkey');
  await expect(app.getText('That passkey has been removed from your account.')).toBeVisible();
});

test('deletion: the owner types DELETE, and the schedule purges the company', async ({
  app,
  backend,
  owner,
  email,
}) => {
  const agent = await pairStandInAgent(backend, owner, 'Mirror 1');
  const staffEmail = createEmail('staff');
  await seedStaffMember(backend, email, staffEmail);
  await app.signIn(email);
  await app.tapButton('Account');
  await app.tapButton('Delete account');
  await expect(app.getButton('Delete everything')).toBeDisabled();

  await app.getField('Type DELETE to confirm').fill('DELETE');
  await app.tapButton('Delete everything');

  await expect(app.getText('Your account is being deleted')).toBeVisible();
  await expect.poll(() => readStorage(app)).not.toContain('Mirror 1');
  const requests = backend.firestore
    .collection('deletionRequests')
    .where('userId', '==', owner.userId);
  await expect.poll(async () => (await requests.get()).docs[0]?.get('status')).toBe('done');
  expect((await agent.sendHeartbeat()).status).toBe(401);
  expect(await backend.firestore.doc(getOrganizationPath(owner.orgId)).listCollections()).toEqual(
    [],
  );
  expect((await backend.auth.getUsers([{ email }, { email: staffEmail }])).users).toEqual([]);
});
