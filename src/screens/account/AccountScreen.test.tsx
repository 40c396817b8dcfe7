import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';

import { createBooth } from '../../../dev/app/testing/testDocuments';
import { advanceTime, pressButton, renderApp } from '../../testing/renderApp';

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
