import { HOUR_MS, OFFLINE_TIMEOUT_MS } from '@boothline/domain';
import { fireEvent, screen } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';

import { createFakeServices } from '../../../dev/app/testing/fakeServices';
import { createBooth, createPrinterStatus } from '../../../dev/app/testing/testDocuments';
import {
  advanceTime,
  applyChange,
  fillField,
  getButton,
  launchApp,
  pressButton,
  renderApp,
} from '../../testing/renderApp';

function renderFleet() {
  return renderApp({
    booths: [
      createBooth({ id: 'booth1', name: 'Mirror 1', state: 'running' }),
      createBooth({ id: 'booth2', name: 'Café Booth' }),
    ],
  });
}

test('shows a skeleton until the fleet arrives', async () => {
  const fake = createFakeServices();
  fake.sources.booths.isDelivering = false;
  await launchApp(fake);

  expect(screen.getByRole('progressbar')).toBeOnTheScreen();
});

test('offers staff no way to add a booth', async () => {
  await renderApp({ role: 'staff' });

  expect(screen.getByText('No booths yet')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Add Booth' })).toBeNull();
});

test('a card shows the state, the counter, both levels and the prints left', async () => {
  await renderApp({
    booths: [createBooth({ counterBaseline: 156 })],
    printerStatuses: [createPrinterStatus()],
  });

  expect(getButton(/Mirror 1/)).toHaveTextContent(
    /Idle.*344Prints.*Paper64%.*Ribbon63%256 prints left/,
  );
});

test('search ignores letter case and accents', async () => {
  await renderFleet();
  await pressButton('Search booths');
  await fillField('Search booths', ' CAFE');

  expect(screen.getByText('Café Booth')).toBeOnTheScreen();
  expect(screen.queryByText('Mirror 1')).toBeNull();
});

test('a status chip filters the list', async () => {
  await renderFleet();
  fireEvent.press(screen.getByRole('radio', { name: 'Running 1' }));
  await applyChange();

  expect(screen.getByText('Mirror 1')).toBeOnTheScreen();
  expect(screen.queryByText('Café Booth')).toBeNull();
});

test('pulling down reconnects', async () => {
  const { services } = await renderFleet();
  await applyChange(() => screen.UNSAFE_getByType(RefreshControl).props.onRefresh());

  expect(services.connection.reconnect).toHaveBeenCalledTimes(1);
  expect(screen.UNSAFE_getByType(RefreshControl).props.refreshing).toBe(false);
});

test('Retry reloads the fleet after an error', async () => {
  const { sources } = await renderFleet();
  await applyChange(() => sources.booths.fail(new Error('listener failed')));
  await pressButton('Retry');

  expect(screen.getByText('Mirror 1')).toBeOnTheScreen();
});

test('a booth turns offline 90 s after its last heartbeat', async () => {
  await renderFleet();
  await advanceTime(OFFLINE_TIMEOUT_MS + 5000);

  expect(getButton(/Mirror 1/)).toHaveTextContent(/Last seen 1 min ago.*Offline/);
});

test('a phone whose clock is ahead does not turn a booth offline', async () => {
  const fake = createFakeServices({ booths: [createBooth({ lastSeenAt: Date.now() - HOUR_MS })] });
  fake.services.connection.fetchServerTime.mockImplementation(async () => Date.now() - HOUR_MS);
  await launchApp(fake);

  expect(getButton(/Mirror 1/)).toHaveTextContent(/Idle/);
});

test('an offline phone keeps the last known state', async () => {
  const { setNetworkConnected } = await renderFleet();
  await applyChange(() => setNetworkConnected(false));
  await advanceTime(OFFLINE_TIMEOUT_MS + 5000);

  expect(getButton(/Mirror 1/)).toHaveTextContent(/Running/);
});

test('a cold start with no network shows the cached fleet and its age', async () => {
  await renderFleet();
  await advanceTime(2000);
  screen.unmount();
  jest.advanceTimersByTime(HOUR_MS);

  const fake = createFakeServices();
  fake.sources.userId.isDelivering = false;
  fake.setNetworkConnected(false);
  await launchApp(fake);

  expect(screen.getByText('Mirror 1')).toBeOnTheScreen();
  expect(screen.getByText(/Last updated 20:36/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Add Booth' })).toBeNull();
});

test('a render error shows a screen that can reload the app', async () => {
  const consoleError = jest.spyOn(console, 'error').mockImplementation(() => {});
  const { putBooth } = await renderFleet();
  await applyChange(() => putBooth(createBooth({ name: {} as string })));
  expect(screen.getByText('Something went wrong')).toBeOnTheScreen();

  putBooth(createBooth());
  await pressButton('Reload');

  expect(screen.getByText('Mirror 1')).toBeOnTheScreen();
  consoleError.mockRestore();
});
