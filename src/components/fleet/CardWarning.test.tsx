import { type Booth, HOUR_MS, MINUTE_MS } from '@boothline/domain';
import { screen } from '@testing-library/react-native';

import { createBooth, createPrinterStatus } from '../../../dev/app/testing/testDocuments';
import { formatTime } from '../../locales/format';
import { applyChange, pressButton, renderApp } from '../../testing/renderApp';

const FORECAST_TEXT = /^Paper runs out around/;
const CRASH_TEXT = 'The booth software keeps closing';

function renderFleet(fields: Partial<Booth>) {
  return renderApp({ booths: [createBooth(fields)], printerStatuses: [createPrinterStatus()] });
}

test('a near run-out is on the card, in the attention panel and on Booth Detail', async () => {
  const paperRunsOutAt = Date.now() + 30 * MINUTE_MS;
  const expectedText = `Paper runs out around ${formatTime(paperRunsOutAt, Date.now())}`;
  await renderFleet({ paperRunsOutAt });
  expect(screen.getByText('Mirror 1: paper running out')).toBeOnTheScreen();

  await pressButton(new RegExp(expectedText));

  expect(screen.getByText(/Have a new roll ready/)).toBeOnTheScreen();
});

test('a distant run-out needs no attention yet', async () => {
  await renderFleet({ paperRunsOutAt: Date.now() + 2 * HOUR_MS });

  expect(screen.getByText(FORECAST_TEXT)).toBeOnTheScreen();
  expect(screen.queryByText('Mirror 1: paper running out')).toBeNull();
});

test.each([
  ['has passed', -MINUTE_MS, true],
  ['belongs to an offline booth', HOUR_MS, false],
])('a run-out that %s is not shown', async (_, offsetMs, online) => {
  await renderFleet({ paperRunsOutAt: Date.now() + offsetMs, online });

  expect(screen.getByText('Mirror 1')).toBeOnTheScreen();
  expect(screen.queryByText(FORECAST_TEXT)).toBeNull();
});

test('a phone without a connection shows no run-out', async () => {
  const { setNetworkConnected } = await renderFleet({ paperRunsOutAt: Date.now() + HOUR_MS });
  await applyChange(() => setNetworkConnected(false));

  expect(screen.queryByText(FORECAST_TEXT)).toBeNull();
});

test('a crash is on the card, and the attention panel leads to its advice', async () => {
  await renderFleet({ state: 'idle', hasSoftwareCrashed: true });
  expect(screen.getByText(CRASH_TEXT)).toBeOnTheScreen();

  await pressButton(/Mirror 1: software keeps closing/);

  expect(screen.getByText(/It was reopened 3 times/)).toBeOnTheScreen();
});

test('a crashed booth that was then stopped needs no attention', async () => {
  await renderFleet({ state: 'stopped', hasSoftwareCrashed: true });

  expect(screen.queryByText(/keeps closing/)).toBeNull();
});
