import { screen } from '@testing-library/react-native';
import { Modal } from 'react-native';

import { createPhotos } from '../../dev/app/testing/fakeAlbumServices';
import { createFakeServices } from '../../dev/app/testing/fakeServices';
import { createAlert, createBooth } from '../../dev/app/testing/testDocuments';
import type { PushPermission } from '../services/push/pushDevice';
import { openEvent } from '../testing/openEvent';
import {
  advanceTime,
  applyChange,
  fillField,
  getButton,
  launchApp,
  pressButton,
} from '../testing/renderApp';

function createFake(permission: PushPermission) {
  const fake = createFakeServices({ booths: [createBooth()], alerts: [createAlert()] });
  fake.pushDevice.permission = permission;
  return fake;
}

test('does not ask for permission at launch', async () => {
  const { pushDevice } = await launchApp(createFake('askable'));

  expect(pushDevice.permission).toBe('askable');
});

test('registers the phone once the user turns notifications on at a booth', async () => {
  const { services } = await launchApp(createFake('askable'));
  await pressButton(/Mirror 1/);
  await pressButton(/Turn on notifications/);

  expect(services.pushRegistration.register).toHaveBeenCalledTimes(1);
  expect(screen.queryByText('Turn on notifications')).toBeNull();
});

test('with permission denied, alerts still list and a row opens the settings', async () => {
  const { pushDevice } = await launchApp(createFake('denied'));
  await pressButton(/^Alerts/);
  await pressButton(/Notifications are off/);

  expect(screen.getByText('Mirror 1: paper low')).toBeOnTheScreen();
  expect(pushDevice.settingsOpenCount).toBe(1);
});

test('registers after permission is granted in the settings', async () => {
  const { pushDevice, services, sources } = await launchApp(createFake('denied'));
  pushDevice.permission = 'granted';
  await applyChange(() => sources.foreground.emit(true));

  expect(services.pushRegistration.register).toHaveBeenCalledTimes(1);
});

test('says so when the phone cannot be registered', async () => {
  const fake = createFake('granted');
  fake.services.pushRegistration.register.mockRejectedValue(new Error('no token'));
  await launchApp(fake);
  await advanceTime(10_000);
  await pressButton(/^Alerts/);

  expect(screen.getByText('Notifications aren’t working')).toBeOnTheScreen();
});

test('a tapped notification opens its booth and marks its alerts read', async () => {
  const { pushDevice, sources } = await launchApp(createFake('granted'));
  await applyChange(() => pushDevice.tapNotification({ boothId: 'booth1', alertIds: ['alert1'] }));

  expect(getButton('Shutdown')).toBeOnTheScreen();
  expect(sources.alerts.data[0].readAt).not.toBeNull();
});

describe('a notification tapped over a modal', () => {
  const countOpenModals = () =>
    screen.UNSAFE_queryAllByType(Modal).filter(({ props }) => props.visible !== false).length;

  async function tapOverModal({ pushDevice }) {
    expect(countOpenModals()).toBe(1);
    await applyChange(() => pushDevice.tapNotification({ boothId: 'booth1', alertIds: [] }));
  }

  test.each([
    ['a sheet', ['Account', 'Sign out']],
    ['a picker', ['Stats', /All booths/]],
  ])('closes %s and opens the booth', async (_name, buttonNames) => {
    const fake = await launchApp(createFake('granted'));
    for (const name of buttonNames) await pressButton(name);
    await tapOverModal(fake);

    expect(countOpenModals()).toBe(0);
    expect(getButton('Shutdown')).toBeOnTheScreen();
  });

  test('closes the photo viewer', async () => {
    const fake = await openEvent({ photos: createPhotos(1) });
    await pressButton(/^Photo,/);
    await tapOverModal(fake);

    expect(countOpenModals()).toBe(0);
  });

  test('keeps the typed text of the form below', async () => {
    const fake = await openEvent();
    await pressButton('Edit');
    await fillField('Event name', 'Rooftop Party');
    await pressButton(/^Time zone/);
    await tapOverModal(fake);

    expect(countOpenModals()).toBe(0);
    expect(
      screen.getByDisplayValue('Rooftop Party', { includeHiddenElements: true }),
    ).toBeOnTheScreen();
  });
});

test('a sign-out without a network invalidates the token once the network is back', async () => {
  const consoleWarn = jest.spyOn(console, 'warn').mockImplementation(() => {});
  const { pushDevice, sources } = await launchApp(createFake('granted'));
  const unregisterDevice = jest
    .spyOn(pushDevice, 'unregister')
    .mockRejectedValueOnce(new Error('offline'));
  await applyChange(() => sources.userId.emit(null));

  await applyChange(() => sources.network.emit(true));

  expect(unregisterDevice).toHaveBeenCalledTimes(2);
  consoleWarn.mockRestore();
});

test('signing out removes the token from the server and from the phone', async () => {
  const { pushDevice, services } = await launchApp(createFake('granted'));
  const unregisterDevice = jest.spyOn(pushDevice, 'unregister');
  await pressButton('Account');
  await pressButton('Sign out');
  await pressButton('Sign out');

  expect(services.pushRegistration.unregister).toHaveBeenCalledTimes(1);
  expect(unregisterDevice).toHaveBeenCalledTimes(1);
});
