import { screen } from '@testing-library/react-native';

import { createBooth } from '../../../dev/app/testing/testDocuments';
import { ServiceError } from '../../services/serviceError';
import { applyChange, fillField, getButton, pressButton, renderApp } from '../../testing/renderApp';

async function openEditBooth() {
  const fake = await renderApp({ booths: [createBooth()] });
  await pressButton(/Mirror 1/);
  await pressButton('Edit');
  return fake;
}

test('saves the trimmed name and goes back', async () => {
  const { services } = await openEditBooth();
  await fillField('Booth name', ' Gold  Mirror ');
  await pressButton('Save');

  expect(services.booths.updateBooth).toHaveBeenCalledWith(
    expect.objectContaining({ orgId: 'org1' }),
    'booth1',
    {
      name: 'Gold Mirror',
    },
  );
  expect(screen.queryByLabelText('Booth name')).toBeNull();
});

test('refuses a name of 61 characters at the field', async () => {
  const { services } = await openEditBooth();
  await fillField('Booth name', 'x'.repeat(61));
  await pressButton('Save');

  expect(screen.getByText('Enter a name of up to 60 characters.')).toBeOnTheScreen();
  expect(services.booths.updateBooth).not.toHaveBeenCalled();
});

test('keeps the input after a failed save', async () => {
  const { services } = await openEditBooth();
  services.booths.updateBooth.mockRejectedValue(new ServiceError('refused', ''));
  await fillField('Booth name', 'Gold Mirror');
  await pressButton('Save');

  expect(screen.getByText(/That was refused/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Booth name')).toHaveDisplayValue('Gold Mirror');
});

test('a failed deletion is shown on the sheet', async () => {
  const { services } = await openEditBooth();
  services.booths.deleteBooth.mockRejectedValue(new ServiceError('unreachable', ''));
  await pressButton(/Delete booth/);
  await pressButton('Delete booth');

  expect(screen.getByText(/Can’t reach Boothline/)).toBeOnTheScreen();
});

test('every write is disabled offline', async () => {
  const { setNetworkConnected } = await openEditBooth();
  await fillField('Booth name', 'Gold Mirror');
  await applyChange(() => setNetworkConnected(false));

  for (const name of ['Save', /Pair again/, /Delete booth/]) expect(getButton(name)).toBeDisabled();
});
