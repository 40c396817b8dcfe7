import { screen } from '@testing-library/react-native';

import { createAlbum, SHARE_URL } from '../../../dev/app/testing/fakeAlbumServices';
import { openEvent } from '../../testing/openEvent';
import { pickValue, getButton, pressButton, toggleSwitch } from '../../testing/renderApp';

test('Share album creates the link and opens the share sheet', async () => {
  const { services } = await openEvent();
  await pressButton('Share album');
  expect(services.mediaSharing.shareText).toHaveBeenCalledWith(
    `Photos from Garden Wedding: ${SHARE_URL}`,
  );
});

test('staff share an existing link, and cannot change it', async () => {
  const { services } = await openEvent({ role: 'staff', album: createAlbum() });
  await pressButton('Share album');
  await pressButton('QR code and link settings');
  expect(screen.getByText(SHARE_URL)).toBeOnTheScreen();
  expect(screen.queryByRole('switch')).toBeNull();
  expect(services.albums.setSharing).not.toHaveBeenCalled();
});

test('staff cannot share a private album', async () => {
  await openEvent({ role: 'staff' });
  expect(screen.queryByRole('button', { name: 'Share album' })).toBeNull();
});

test('an expired link is renewed until the end of the chosen day', async () => {
  const { services } = await openEvent({ album: createAlbum({ expiresAt: Date.now() - 1 }) });
  await pressButton('Renew expired link');
  await pickValue('Last day', '2027-07-01');
  await pressButton('Save date');
  expect(services.albums.setSharing).toHaveBeenCalledWith('event1', {
    shareEnabled: true,
    expiresAt: new Date(2027, 6, 2).getTime(),
  });
  expect(screen.getByText('Scan to open the album, until 1 Jul 2027')).toBeOnTheScreen();
});

test('a last day in the past cannot be saved', async () => {
  await openEvent({ album: createAlbum() });
  await pressButton('QR code and link settings');
  await toggleSwitch('Link expires');
  await pickValue('Last day', '2027-06-11');
  expect(screen.getByText('Choose today or a later day.')).toBeOnTheScreen();
  expect(getButton('Save date')).toBeDisabled();
});

test('sharing is turned off only after a confirmation', async () => {
  const { services } = await openEvent({ album: createAlbum() });
  await pressButton('QR code and link settings');
  await toggleSwitch('Sharing');
  expect(services.albums.setSharing).not.toHaveBeenCalled();
  await pressButton('Turn off sharing');
  expect(screen.getByText('This album is private')).toBeOnTheScreen();
});
