import { DAY_MS, MINUTE_MS } from '@boothline/domain';
import { FlashList } from '@shopify/flash-list';
import { screen } from '@testing-library/react-native';

import { createAlert, createBooth } from '../../../dev/app/testing/testDocuments';
import { ServiceError } from '../../services/serviceError';
import { applyChange, getButton, pressButton, renderApp } from '../../testing/renderApp';

function createTwoAlerts() {
  return [
    createAlert(),
    createAlert({ id: 'alert2', title: 'Mirror 1 is offline', createdAt: Date.now() - DAY_MS }),
  ];
}

async function openAlerts(alerts = createTwoAlerts()) {
  const fake = await renderApp({ booths: [createBooth()], alerts });
  await pressButton(/^Alerts/);
  return fake;
}

test('the bell counts unread alerts', async () => {
  await renderApp({ alerts: [...createTwoAlerts(), createAlert({ id: 'alert3', readAt: 1 })] });

  expect(getButton('Alerts, 2 unread')).toBeOnTheScreen();
});

test('says what will appear when there is no alert', async () => {
  await openAlerts([]);

  expect(screen.getByText('No alerts')).toBeOnTheScreen();
});

test('groups alerts by day', async () => {
  await openAlerts();

  for (const name of ['Today', 'Yesterday'])
    expect(screen.getByRole('heading', { name })).toBeOnTheScreen();
});

test('shows when the cause of an alert cleared', async () => {
  await openAlerts([createAlert({ clearedAt: Date.now() + 4 * MINUTE_MS })]);

  expect(screen.getByText('Refilled at 20:40')).toBeOnTheScreen();
});

test('a tap opens the booth and marks the alert read', async () => {
  const { sources } = await openAlerts();
  await pressButton('Mirror 1: paper low');

  expect(getButton('Shutdown')).toBeOnTheScreen();
  expect(sources.alerts.data.map(({ readAt }) => readAt !== null)).toEqual([true, false]);
});

test('the dot marks one alert read without leaving the list', async () => {
  await openAlerts();
  await pressButton('Mark as read: Mirror 1 is offline');

  expect(screen.getByText('1 unread')).toBeOnTheScreen();
});

test('marks all alerts read', async () => {
  await openAlerts();
  await pressButton('Mark all read');

  expect(screen.getByText('All caught up')).toBeOnTheScreen();
});

test('shows a failure to mark all alerts read', async () => {
  const { services } = await openAlerts();
  services.alerts.markAllRead.mockRejectedValue(new ServiceError('unreachable', ''));
  await pressButton('Mark all read');

  expect(screen.getByText(/Can’t reach Boothline/)).toBeOnTheScreen();
});

test('loads older alerts at the end of the list', async () => {
  await openAlerts(Array.from({ length: 70 }, (_, index) => createAlert({ id: `alert${index}` })));
  const getList = () => screen.UNSAFE_getAllByType(FlashList).at(-1)!;
  expect(getList().props.data).toHaveLength(50);

  await applyChange(() => getList().props.onEndReached());

  expect(getList().props.data).toHaveLength(70);
});
