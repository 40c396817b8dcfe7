import { fireEvent, screen } from '@testing-library/react-native';

import { createBooth } from '../../../dev/app/testing/testDocuments';
import { ServiceError } from '../../services/serviceError';
import { applyChange, pressButton, renderApp, toggleSwitch } from '../../testing/renderApp';

async function openSettings() {
  const fake = await renderApp({ role: 'staff', booths: [createBooth()] });
  await pressButton('Alerts');
  await pressButton('Alert Settings');
  return fake;
}

test('starts with every type on and a threshold of 15%', async () => {
  await openSettings();

  expect(screen.getAllByRole('switch', { checked: true })).toHaveLength(6);
  expect(screen.getByRole('radio', { name: '15%' })).toBeChecked();
});

test('saves a type that is switched off', async () => {
  const { sources } = await openSettings();
  await toggleSwitch('Ribbon low');

  expect(sources.alertPrefs.data).toEqual({ ribbonLow: false });
});

test('saves the threshold', async () => {
  const { sources } = await openSettings();
  await applyChange(() => fireEvent.press(screen.getByRole('radio', { name: '30%' })));

  expect(sources.alertPrefs.data).toEqual({ thresholdPct: 30 });
});

test('a failed save is shown and leaves the switch as it was', async () => {
  const { services } = await openSettings();
  services.alerts.updatePrefs.mockRejectedValue(new ServiceError('refused', ''));
  await toggleSwitch('Paper low');

  expect(screen.getByText(/That was refused/)).toBeOnTheScreen();
  expect(screen.getByRole('switch', { name: 'Paper low' })).toBeChecked();
});

test('mutes one booth', async () => {
  const { sources } = await openSettings();
  await pressButton(/Muted booths/);
  await toggleSwitch('Mirror 1');

  expect(sources.alertPrefs.data).toEqual({ mutedBoothIds: ['booth1'] });
});

test('settings are disabled offline', async () => {
  const { setNetworkConnected } = await openSettings();
  await applyChange(() => setNetworkConnected(false));

  expect(screen.getAllByRole('switch', { disabled: true })).toHaveLength(6);
});
