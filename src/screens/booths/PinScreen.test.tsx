import type { Booth } from '@boothline/domain';
import { screen } from '@testing-library/react-native';

import { createBooth } from '../../../dev/app/testing/testDocuments';
import {
  fillField,
  getButton,
  pressButton,
  renderApp,
  toggleSwitch,
} from '../../testing/renderApp';

async function openPin(booth: Partial<Booth> = {}, role: 'owner' | 'staff' = 'owner') {
  const fake = await renderApp({ role, booths: [createBooth(booth)] });
  await pressButton(/Mirror 1/);
  await pressButton(/PIN/);
  return fake;
}

test('switching a PIN on asks for it and saves it', async () => {
  const { services } = await openPin();
  await toggleSwitch('Staff PIN');
  await fillField('New staff PIN', '0420');
  await pressButton('Save');

  expect(services.booths.setPin.mock.calls).toEqual([['booth1', 'staff', '0420']]);
  expect(getButton('Change staff PIN')).toBeOnTheScreen();
});

test.each(['12a4', '123', '1234567'])('refuses %s at the field and keeps it', async (pin) => {
  await openPin();
  await toggleSwitch('Shutdown PIN');
  await fillField('New shutdown PIN', pin);
  await pressButton('Save');

  expect(screen.getByText('Enter 4 to 6 digits, and no letters.')).toBeOnTheScreen();
  expect(screen.getByLabelText('New shutdown PIN')).toHaveDisplayValue(pin);
});

test('switching a PIN off removes it', async () => {
  const { services } = await openPin({ pinEnabled: true });
  await toggleSwitch('Shutdown PIN');

  expect(services.booths.setPin).toHaveBeenCalledWith('booth1', 'shutdown', null);
});

test('is read-only for staff', async () => {
  await openPin({ pinEnabled: true }, 'staff');

  expect(screen.getAllByRole('switch', { disabled: true })).toHaveLength(2);
  expect(screen.queryByText('Change shutdown PIN')).toBeNull();
});
