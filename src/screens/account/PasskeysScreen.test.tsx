import { screen } from '@testing-library/react-native';

import { createFakeServices } from '../../../dev/app/testing/fakeServices';
import { ServiceError } from '../../services/serviceError';
import {
  advanceTime,
  createPendingPromise,
  getButton,
  launchApp,
  pressButton,
  renderApp,
} from '../../testing/renderApp';

const passkeyDomain = 'example.com';
const PASSKEY = { id: 'passkey1', name: 'Old phone', createdAt: 0, lastUsedAt: null };

async function openPasskeys(options) {
  const fake = await renderApp(options);
  await pressButton('Account');
  await pressButton(/Passkeys/);
  return fake;
}

test('adds a passkey named after the phone', async () => {
  await openPasskeys({ passkeyDomain });
  await pressButton('Add a passkey');

  expect(getButton(/Pixel 9/)).toBeOnTheScreen();
  expect(screen.getByText('Passkey added')).toBeOnTheScreen();
});

test('reports no success when the prompt is dismissed', async () => {
  const { services } = await openPasskeys({ passkeyDomain });
  services.passkeys.addPasskey.mockResolvedValue(false);
  await pressButton('Add a passkey');

  expect(screen.queryByText('Passkey added')).toBeNull();
  expect(getButton('Add a passkey')).toBeEnabled();
});

test('a phone without passkeys can remove one but not add one', async () => {
  const { services } = await openPasskeys({ passkeys: [PASSKEY] });
  expect(screen.queryByRole('button', { name: 'Add a passkey' })).toBeNull();

  await pressButton(/Old phone/);
  await pressButton('Remove passkey');

  expect(services.passkeys.deletePasskey).toHaveBeenCalledWith('passkey1');
  expect(screen.queryByText('Old phone')).toBeNull();
});

describe('sign-in', () => {
  test('opens the fleet', async () => {
    await renderApp({ isSignedIn: false, passkeyDomain });
    await pressButton('Use a passkey');

    expect(screen.getByText('No booths yet')).toBeOnTheScreen();
  });

  test('waits for the prompt beyond the request timeout', async () => {
    const { services } = await renderApp({ isSignedIn: false, passkeyDomain });
    services.passkeys.signInWithPasskey.mockReturnValue(createPendingPromise());
    await pressButton('Use a passkey');
    await advanceTime(60_000);

    expect(getButton('Use a passkey')).toBeBusy();
  });

  test('says what to do when the phone has no passkey', async () => {
    const { services } = await renderApp({ isSignedIn: false, passkeyDomain });
    services.passkeys.signInWithPasskey.mockRejectedValue(new ServiceError('passkeyMissing', ''));
    await pressButton('Use a passkey');

    expect(screen.getByText(/Sign in with a code/)).toBeOnTheScreen();
  });

  test.each([
    ['phone', undefined, passkeyDomain],
    ['deployment', passkeyDomain, null],
  ])('offers only the code on a %s without passkeys', async (_name, phoneDomain, serverDomain) => {
    const fake = createFakeServices({ isSignedIn: false, passkeyDomain: phoneDomain });
    fake.services.passkeys.fetchDomain.mockResolvedValue(serverDomain);
    await launchApp(fake);

    expect(getButton('Email me a code')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Use a passkey' })).toBeNull();
  });
});
