import { test } from '../support/displayBooth';
import { saveEvent } from '../support/events';
import { expect } from '../support/fixtures';

test('the booth locks with its image, and opens for an event', async ({
  app,
  owner,
  email,
  displayBooth,
}) => {
  const display = await displayBooth.openDisplay();
  await app.signIn(email);
  await app.openBooth('Mirror 1');
  await app.tapButton(/^Lock & schedule/);

  await app.pickFile('Choose image', 'assets/icon.png');
  await expect(app.getButton('Change image')).toBeEnabled();
  await app.setSwitch('Lock outside events', true);

  await expect(display.locator('img').filter({ visible: true })).toHaveJSProperty(
    'naturalWidth',
    1024,
  );
  await expect(app.getText('The booth has the latest settings')).toBeVisible();
  await expect(app.getText(/1280 × 720/)).toBeVisible();

  await saveEvent(owner, displayBooth.boothId);
  await expect(display.locator('img').filter({ visible: true })).toBeHidden();
});

test('a change waits for a booth that is off, and Start then unlocks it for a time', async ({
  app,
  owner,
  email,
  displayBooth,
}) => {
  const { booth, boothId } = displayBooth;
  await app.signIn(email);
  await app.openBooth('Mirror 1');
  await owner.sendCommand(boothId, 'shutdown');
  await expect.poll(() => booth.getSnapshot().isPoweredOn).toBe(false);
  await app.tapButton(/^Lock & schedule/);

  await app.setSwitch('Lock outside events', true);
  await expect(app.getText(/^Queued/)).toBeVisible();
  await booth.powerOn();
  await expect(app.getText('The booth has the latest settings')).toBeVisible();

  await app.goBack();
  await expect(app.getText('Locked')).toBeVisible();
  await app.tapButton('Start');
  await app.tapButton('15 min');
  await expect(app.getText(/^Unlocked until/)).toBeVisible();
  await expect(app.getText('Running')).toBeVisible();
});

test('a PIN set in the app shuts the booth down with no network', async ({
  app,
  email,
  displayBooth,
}) => {
  const display = await displayBooth.openDisplay();
  await app.signIn(email);
  await app.openBooth('Mirror 1');
  await app.tapButton(/^PIN/);
  await app.setSwitch('Shutdown PIN', true);
  await app.getField('New shutdown PIN').fill('0420');
  await app.tapButton('Save');

  const shutdownButton = display.getByRole('button', { name: 'Shut down' });
  await expect(shutdownButton).toBeInViewport({ ratio: 1 });
  await shutdownButton.click();
  displayBooth.booth.setNetworkConnected(false);
  await expect(display.getByRole('group', { name: 'PIN' })).toBeVisible();
  await display.keyboard.type('0420\n');

  await expect.poll(() => displayBooth.booth.getSnapshot().isPoweredOn).toBe(false);
});

test('a file that is not an image is refused with a message', async ({
  app,
  email,
  displayBooth,
}) => {
  await app.signIn(email);
  await app.openBooth(displayBooth.booth.getSnapshot().name);
  await app.tapButton(/^Lock & schedule/);

  await app.pickFile('Choose image', {
    name: 'notes.jpg',
    mimeType: 'image/jpeg',
    buffer: Buffer.from('text'),
  });

  await expect(app.getText(/isn’t an image we can read/)).toBeVisible();
});
