import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';
import { Image } from 'expo-image';

import { createFakeServices } from '../../../dev/app/testing/fakeServices';
import { createBooth } from '../../../dev/app/testing/testDocuments';
import { ServiceError } from '../../services/serviceError';
import {
  advanceTime,
  applyChange,
  fillField,
  getButton,
  launchApp,
  pressButton,
  renderApp,
} from '../../testing/renderApp';

const INVITATION = {
  id: 'invitation1',
  organizationName: 'Silver Screen',
  ownerEmail: 'ava@example.com',
};
const USER = { userId: 'user1', email: 'sam@example.com', orgId: null };
const REMOVED_USER = { ...USER, departure: { reason: 'removed', organizationName: 'Golden Hour' } };

function launchUnaffiliated(user, receivedInvitations) {
  const fake = createFakeServices({ receivedInvitations });
  fake.sources.session.data = user;
  return launchApp(fake);
}

describe('an invited user', () => {
  test('joins and sees the fleet as staff', async () => {
    const { services } = await launchUnaffiliated(USER, [INVITATION]);
    expect(screen.getByText('Invited by ava@example.com')).toBeOnTheScreen();
    await pressButton('Join team');

    expect(services.team.acceptInvitation).toHaveBeenCalledWith('invitation1');
    expect(screen.getByText(/as soon as the account owner pairs them/)).toBeOnTheScreen();
  });

  test('declines and starts a company', async () => {
    await launchUnaffiliated(USER, [INVITATION]);
    await pressButton('Decline');
    await pressButton('Start my own company');

    expect(getButton('Add Booth')).toBeOnTheScreen();
  });

  test('is told when the invitation has been cancelled', async () => {
    const { services } = await launchUnaffiliated(USER, [INVITATION]);
    services.team.acceptInvitation.mockRejectedValue(new ServiceError('invitationNotFound', ''));
    await pressButton('Join team');

    expect(screen.getByText('This invitation is no longer open.')).toBeOnTheScreen();
  });
});

describe('an invited owner', () => {
  test('is asked while the fleet is empty, and can answer later in Account', async () => {
    const { services } = await renderApp({ receivedInvitations: [INVITATION] });
    await pressButton('Not now');
    await pressButton('Account');
    await pressButton('Join team');

    expect(services.team.acceptInvitation).toHaveBeenCalledWith('invitation1');
  });

  test('is not asked once there is a booth', async () => {
    await renderApp({ receivedInvitations: [INVITATION], booths: [createBooth()] });

    expect(screen.queryByText('Silver Screen')).toBeNull();
  });
});

describe('a removed member', () => {
  test('leaves the open app, is told why, and keeps no cache or push token', async () => {
    const { services, sources, pushDevice } = await renderApp({
      role: 'staff',
      booths: [createBooth()],
    });
    const unregister = jest.spyOn(pushDevice, 'unregister');
    const clearImages = jest.spyOn(Image, 'clearDiskCache').mockResolvedValue(true);
    await advanceTime(2000);
    await applyChange(() => sources.session.emit(REMOVED_USER));

    expect(screen.getByText('You were removed from Golden Hour')).toBeOnTheScreen();
    expect(getButton('Email me a code')).toBeOnTheScreen();
    expect(await AsyncStorage.getAllKeys()).toEqual([]);
    expect(unregister).toHaveBeenCalled();
    expect(clearImages).toHaveBeenCalled();
    expect(services.mediaSharing.clearSharedFile).toHaveBeenCalled();
  });

  test('who has joined another team on another phone keeps no cache of the first', async () => {
    const { services, sources } = await renderApp({ role: 'staff', booths: [createBooth()] });
    const listCachedKeys = async () =>
      (await AsyncStorage.getAllKeys()).filter((key) => key.includes('org1'));
    await advanceTime(2000);
    expect(await listCachedKeys()).not.toEqual([]);
    await applyChange(() => sources.session.emit({ ...USER, orgId: 'org2', role: 'staff' }));

    expect(await listCachedKeys()).toEqual([]);
    expect(services.mediaSharing.clearSharedFile).toHaveBeenCalled();
    expect(await AsyncStorage.getItem('cache/v1/session')).toContain('org2');
  });

  test('who signs in again sees the reason, and can delete the account', async () => {
    await launchUnaffiliated(REMOVED_USER, []);
    expect(screen.getByText('You were removed from Golden Hour')).toBeOnTheScreen();

    await pressButton('Delete account');
    await fillField('Type DELETE to confirm', 'DELETE');
    await pressButton('Delete my account');

    expect(screen.getByText('Your account is being deleted')).toBeOnTheScreen();
  });
});
