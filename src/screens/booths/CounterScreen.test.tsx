import { screen } from '@testing-library/react-native';

import type { FakeServicesOptions } from '../../../dev/app/testing/fakeServices';
import { createBooth, createPrinterStatus } from '../../../dev/app/testing/testDocuments';
import {
  fillField,
  getButton,
  pressButton,
  renderApp,
  toggleSwitch,
} from '../../testing/renderApp';

async function openCounter(options: FakeServicesOptions = {}) {
  const fake = await renderApp({
    booths: [createBooth()],
    printerStatuses: [createPrinterStatus()],
    ...options,
  });
  await pressButton(/Mirror 1/);
  await pressButton(/Counter/);
  return fake;
}

test('a confirmed reset moves the baseline to the current total', async () => {
  const { services } = await openCounter();
  await pressButton(/Reset counter/);
  await pressButton('Reset');

  expect(services.booths.updateBooth).toHaveBeenCalledWith(
    expect.objectContaining({ orgId: 'org1' }),
    'booth1',
    {
      counterBaseline: 500,
    },
  );
});

test('offers no reset before the printer has reported a total', async () => {
  await openCounter({ printerStatuses: [] });

  expect(screen.queryByText('Reset counter')).toBeNull();
});

test('the default label is singular for one print', async () => {
  await openCounter({ booths: [createBooth({ counterBaseline: 499 })] });

  expect(screen.getByText('Print')).toBeOnTheScreen();
  expect(screen.getByLabelText('Label')).toHaveDisplayValue('Prints');
});

test('saves the label and says so', async () => {
  await openCounter();
  await fillField('Label', ' Smiles ');
  await pressButton('Save');

  expect(screen.getByText('Smiles')).toBeOnTheScreen();
  expect(getButton('Saved')).toBeDisabled();
});

test('hides the counter', async () => {
  const { sources } = await openCounter();
  await toggleSwitch('Show counter');

  expect(sources.booths.data.booth1.counterVisible).toBe(false);
});

test('is read-only for staff', async () => {
  await openCounter({ role: 'staff' });

  expect(screen.getByRole('switch', { name: 'Show counter' })).toBeDisabled();
  expect(screen.queryByText('Reset counter')).toBeNull();
  expect(screen.queryByLabelText('Label')).toBeNull();
});
