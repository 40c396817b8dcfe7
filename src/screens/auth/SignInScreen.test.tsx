import { screen } from '@testing-library/react-native';

import { ServiceError } from '../../services/serviceError';
import {
  advanceTime,
  applyChange,
  createPendingPromise,
  fillField,
  getButton,
  pressButton,
  renderApp,
} from '../../testing/renderApp';

async function openCodeForm() {
  const fake = await renderApp({ isSignedIn: false });
  await fillField('Email', ' Owner@Example.com ');
  await pressButton('Email me a code');
  return fake;
}

test('requests a code for the normalized address', async () => {
  const { services } = await openCodeForm();

  expect(services.auth.requestSignInCode).toHaveBeenCalledWith('owner@example.com');
  expect(screen.getByText('Check your email')).toBeOnTheScreen();
});

test('refuses a malformed address at the field', async () => {
  const { services } = await renderApp({ isSignedIn: false });
  await fillField('Email', 'owner@');
  await pressButton('Email me a code');

  expect(screen.getByText(/Enter an email address/)).toBeOnTheScreen();
  expect(services.auth.requestSignInCode).not.toHaveBeenCalled();
});

test('says how long a rate limit lasts', async () => {
  const { services } = await renderApp({ isSignedIn: false });
  services.auth.requestSignInCode.mockRejectedValue(
    new ServiceError('rateLimited', '', { retryAfterSec: 500 }),
  );
  await fillField('Email', 'owner@example.com');
  await pressButton('Email me a code');

  expect(screen.getByText('Too many tries. Try again in 9 min.')).toBeOnTheScreen();
});

test('signs in as soon as a code is pasted', async () => {
  const { services } = await openCodeForm();
  await fillField('Sign-in code', '123 456');

  expect(services.auth.signInWithCode).toHaveBeenCalledWith('owner@example.com', '123456');
  expect(screen.getByText('No booths yet')).toBeOnTheScreen();
});

test('shows "Code invalid or expired" for a refused code', async () => {
  const { services } = await openCodeForm();
  services.auth.signInWithCode.mockRejectedValue(new ServiceError('signInCodeInvalid', ''));
  await fillField('Sign-in code', '123456');

  expect(screen.getByText('Code invalid or expired')).toBeOnTheScreen();
});

test('shows a spinner for 15 s, then "Try again"', async () => {
  const { services } = await openCodeForm();
  services.auth.signInWithCode.mockReturnValueOnce(createPendingPromise());
  await fillField('Sign-in code', '123456');

  await advanceTime(14_000);
  expect(getButton('Sign in')).toBeBusy();
  await advanceTime(1100);
  await pressButton('Try again');
  expect(screen.getByText('No booths yet')).toBeOnTheScreen();
});

test('offers a new code after 30 s', async () => {
  const { services } = await openCodeForm();
  expect(screen.getByText('New code in 0:30')).toBeOnTheScreen();

  await advanceTime(30_000);
  await pressButton('Send a new code');

  expect(services.auth.requestSignInCode).toHaveBeenCalledTimes(2);
  expect(screen.getByText(/We sent a new code/)).toBeOnTheScreen();
});

test('keeps the address when going back to change it', async () => {
  await openCodeForm();
  await pressButton('Change email');

  expect(screen.getByLabelText('Email')).toHaveDisplayValue('owner@example.com');
});

test('offers a way out when the account does not load', async () => {
  const { sources } = await openCodeForm();
  sources.session.isDelivering = false;
  await fillField('Sign-in code', '123456');

  await advanceTime(15_000);
  await pressButton('Sign out');

  expect(getButton('Email me a code')).toBeOnTheScreen();
});

test('returns to sign-in when the membership is revoked', async () => {
  const { sources } = await renderApp({ role: 'staff' });
  await applyChange(() => sources.session.emit(null));

  expect(getButton('Email me a code')).toBeOnTheScreen();
});
