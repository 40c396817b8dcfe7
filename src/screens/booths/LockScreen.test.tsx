import { type Booth, MINUTE_MS } from '@boothline/domain';
import { screen } from '@testing-library/react-native';

import { createBooth } from '../../../dev/app/testing/testDocuments';
import { ServiceError } from '../../services/serviceError';
import { applyChange, pressButton, renderApp, toggleSwitch } from '../../testing/renderApp';

async function openLock(booth: Partial<Booth> = {}, role: 'owner' | 'staff' = 'owner') {
  const fake = await renderApp({ role, booths: [createBooth(booth)] });
  await pressButton(/Mirror 1/);
  await pressButton(/Lock & schedule/);
  return fake;
}

test('warns that the booth locks at once, and saves the switch', async () => {
  const { sources } = await openLock();
  expect(screen.getByText(/so it locks at once/)).toBeOnTheScreen();

  await toggleSwitch('Lock outside events');
  expect(sources.booths.data.booth1.lockEnforced).toBe(true);
});

test('the preview has the ratio of the booth’s screen', async () => {
  await openLock({ screen: { width: 1080, height: 1920 } });

  expect(screen.getByLabelText('Preview of the lock screen')).toHaveStyle({
    aspectRatio: 1080 / 1920,
  });
});

test('a failed upload can be retried without picking again', async () => {
  const { services, sources } = await openLock();
  services.images.uploadImage.mockRejectedValueOnce(new Error('503'));
  await pressButton('Choose image');
  expect(screen.getByText('Upload failed')).toBeOnTheScreen();

  await pressButton('Retry');
  expect(sources.booths.data.booth1.lockImageKey).toBe('organizations/org1/lock/image1.jpg');
  expect(services.photoLibrary.pickImage).toHaveBeenCalledTimes(1);
});

test('denied photo access is explained, with a link to Settings', async () => {
  const { services } = await openLock();
  services.photoLibrary.pickImage.mockRejectedValue(new ServiceError('photoAccessDenied', ''));
  await pressButton('Choose image');
  await pressButton('Open Settings');

  expect(services.photoLibrary.openSettings).toHaveBeenCalled();
});

test('staff can unlock a locked booth for a time', async () => {
  const { services } = await openLock({ state: 'locked', lockEnforced: true }, 'staff');
  await pressButton('Unlock for a while');
  await pressButton('30 min');

  expect(services.commands.sendCommand.mock.lastCall![1]).toMatchObject({
    type: 'start',
    payload: { unlockMinutes: 30 },
  });
});

test('Start on a locked booth offers the timed unlock', async () => {
  await renderApp({ booths: [createBooth({ state: 'locked', lockEnforced: true })] });
  await pressButton(/Mirror 1/);
  await pressButton('Start');

  expect(screen.getByText('Unlock Mirror 1?')).toBeOnTheScreen();
});

test('shows when a timed unlock ends', async () => {
  await openLock({ lockEnforced: true, unlockedUntil: Date.now() + 30 * MINUTE_MS });

  expect(screen.getByText('Unlocked until 21:06')).toBeOnTheScreen();
});

test.each([
  [true, 'pending', 'Sending to the booth…'],
  [false, 'pending', /^Queued/],
  [true, 'done', 'The booth has the latest settings'],
] as const)('with online %s and a %s refresh it says %s', async (online, status, expected) => {
  const { sources } = await openLock({ online });
  await applyChange(() => sources.latestRefresh.emit([{ status } as never]));

  expect(screen.getByText(expected)).toBeOnTheScreen();
});

test('a lock without a staff PIN leads to the PIN settings', async () => {
  await openLock({ lockEnforced: true });
  await pressButton(/No staff PIN is set/);

  expect(screen.getByRole('switch', { name: 'Staff PIN' })).toBeOnTheScreen();
});

test('says so when the booth cannot show its lock', async () => {
  await openLock({ lockEnforced: true, isDisplayDown: true });

  expect(screen.getByText('The booth’s display isn’t working')).toBeOnTheScreen();
});
