import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';

import { createBooth } from '../../../dev/app/testing/testDocuments';
import { advanceTime, fillField, getButton, pressButton, renderApp } from '../../testing/renderApp';

test('shows the address, company and role', async () => {
  await renderApp({ role: 'staff' });
  await pressButton('Account');

  for (const text of ['staff@example.com', 'Golden Hour', 'Staff'])
    expect(screen.getByText(text)).toBeOnTheScreen();
});

test('signing out clears the cache and closes the listeners', async () => {
  const { sources } = await renderApp({ booths: [createBooth()] });
  await advanceTime(2000);
  await pressButton('Account');
  await pressButton('Sign out');
  await pressButton('Sign out');

  expect(await AsyncStorage.getAllKeys()).toEqual([]);
  expect(sources.booths.observers.size).toBe(0);
});

test('renames the company to one line', async () => {
  await renderApp();
  await pressButton('Account');
  await pressButton('Company name');
  await fillField('Company name', ' Silver\nScreen ');
  await pressButton('Save');

  expect(screen.getByText('Silver Screen')).toBeOnTheScreen();
});

describe('deletion', () => {
  async function openDeletion(options = {}) {
    const fake = await renderApp(options);
    await pressButton('Account');
    await pressButton('Delete account');
    return fake;
  }

  test('needs the typed confirmation', async () => {
    await openDeletion();
    await fillField('Type DELETE to confirm', 'DELET');

    expect(getButton('Delete everything')).toBeDisabled();
  });

  test('signs out and confirms the request', async () => {
    await openDeletion();
    await fillField('Type DELETE to confirm', 'delete ');
    await pressButton('Delete everything');

    expect(screen.getByText('Your account is being deleted')).toBeOnTheScreen();
    expect(await AsyncStorage.getAllKeys()).toEqual([]);
  });

  test('tells staff that the company stays', async () => {
    await openDeletion({ role: 'staff' });

    expect(screen.getByText('The company’s data stays')).toBeOnTheScreen();
    expect(getButton('Delete my account')).toBeOnTheScreen();
  });
});
