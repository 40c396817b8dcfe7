import { expect } from '../support/fixtures';
import { captureScreen, test } from '../support/screenshots';
import { pairStandInAgent } from '../support/standInAgent';

test('lock and PIN', async ({ app, page, backend, email, demoFleet }) => {
  await app.signIn(email);
  await expect(
    page.getByRole('radio', { name: `All ${demoFleet.listBooths().length}` }),
  ).toBeVisible();
  await page.getByRole('radio', { name: /^Locked/ }).tap();
  await app.openBooth('Retro Box');
  await captureScreen(page, 'booth-locked');
  await app.tapButton(/^Lock & schedule/);
  await captureScreen(page, 'lock');

  await page.evaluate(() => (globalThis.isPhotoAccessDenied = true));
  await app.tapButton('Choose image');
  await captureScreen(page, 'lock-photos-denied');
  await app.tapButton('Open Settings');

  backend.mediaStore.isUploadFailing = true;
  await app.pickFile('Choose image', 'assets/icon.png');
  await expect(app.getText('Upload failed')).toBeVisible();
  await captureScreen(page, 'lock-upload-failed');
  backend.mediaStore.isUploadFailing = false;
  await app.tapButton('Retry');

  await app.tapButton('Unlock for a while');
  await captureScreen(page, 'lock-unlock');
  await app.tapButton('30 min');
  await expect(app.getText(/^Unlocked until/)).toBeVisible();
  await captureScreen(page, 'lock-unlocked');

  await app.goBack();
  await app.tapButton(/^PIN/);
  await captureScreen(page, 'pin');
  await app.setSwitch('Staff PIN', true);
  await app.getField('New staff PIN').fill('12a4');
  await app.tapButton('Save');
  await captureScreen(page, 'pin-invalid');
});

test('messages', async ({ app, page, backend, owner, email }) => {
  const agent = await pairStandInAgent(backend, owner, 'Mirror 1');
  await app.signIn(email);
  await app.openBooth('Mirror 1');
  await app.tapButton(/^Messages/);
  await captureScreen(page, 'messages-empty');

  await app.getField('Message').fill('First dance is starting');
  await app.tapButton('Send');
  await agent.sendReceipt((await agent.receiveMessage()).id, {
    status: 'viewed',
    viewedAt: new Date().toISOString(),
  });
  await expect(app.getText(/^Viewed/)).toBeVisible();
  await app.getField('Message').fill('Cake cutting on the terrace in 5 minutes!');
  await captureScreen(page, 'messages');

  await agent.sendHeartbeat({ state: 'offline', screen: { width: 1080, height: 1920 } });
  await page.getByRole('radio', { name: 'Gold' }).tap();
  await app.pickFile('Add image', 'assets/icon.png');
  await captureScreen(page, 'messages-portrait-offline');

  await app.getField('Message').fill('Please return the props. '.repeat(9));
  await captureScreen(page, 'messages-too-long');

  await app.getField('Message').fill('');
  await agent.sendHeartbeat({ isDisplayDown: true });
  await captureScreen(page, 'messages-display-down');
});
