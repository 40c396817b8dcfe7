import { PAIRING_CODE_TTL_MS } from '@boothline/domain';
import { screen } from '@testing-library/react-native';

import { createBooth } from '../../../dev/app/testing/testDocuments';
import { ServiceError } from '../../services/serviceError';
import {
  advanceTime,
  applyChange,
  getButton,
  pressButton,
  renderApp,
} from '../../testing/renderApp';

async function openAddBooth() {
  const fake = await renderApp();
  await pressButton('Add Booth');
  return fake;
}

test('shows the code and counts down', async () => {
  await openAddBooth();
  await advanceTime(48_000);

  expect(screen.getByLabelText('Pairing code K 7 M 4 Q X')).toBeOnTheScreen();
  expect(screen.getByText('Expires in 9:12')).toBeOnTheScreen();
});

test('offers a new code after expiry', async () => {
  await openAddBooth();
  jest.setSystemTime(Date.now() + PAIRING_CODE_TTL_MS);
  await advanceTime(1000);
  await pressButton('Get a new code');

  expect(screen.getByText('Expires in 10:00')).toBeOnTheScreen();
});

test('moves to the booth that redeemed the code', async () => {
  const { putBooth } = await openAddBooth();
  await applyChange(() => putBooth(createBooth({ pairingId: 'pairing1' })));

  expect(getButton('Shutdown')).toBeOnTheScreen();
});

test('ignores a booth that another phone paired', async () => {
  const { putBooth } = await openAddBooth();
  await applyChange(() => putBooth(createBooth({ pairingId: 'otherPairing' })));

  expect(screen.getByText('Waiting for your booth…')).toBeOnTheScreen();
});

test('explains a refusal and offers Retry', async () => {
  const { services } = await renderApp();
  services.booths.createPairingCode.mockRejectedValueOnce(
    new ServiceError('boothLimitReached', ''),
  );
  await pressButton('Add Booth');
  expect(screen.getByText(/Your fleet is full/)).toBeOnTheScreen();

  await pressButton('Retry');
  expect(screen.getByText('Expires in 10:00')).toBeOnTheScreen();
});
