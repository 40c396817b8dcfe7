import { screen } from '@testing-library/react-native';

import { createBooth, createPrinterStatus } from '../../../dev/app/testing/testDocuments';
import { getButton, pressButton, renderApp } from '../../testing/renderApp';

function renderFleetWithIssues() {
  return renderApp({
    booths: [
      createBooth({ id: 'a', name: 'Booth A' }),
      createBooth({ id: 'b', name: 'Booth B' }),
      createBooth({ id: 'c', name: 'Booth C', online: false, isConnectionLost: true }),
      createBooth({ id: 'd', name: 'Booth D' }),
    ],
    printerStatuses: [
      createPrinterStatus({ boothId: 'b', paperPct: 14, remainingPrints: 56 }),
      createPrinterStatus({ boothId: 'd', error: 'Paper jam' }),
    ],
  });
}

test('booths that need attention come first, by urgency', async () => {
  await renderFleetWithIssues();

  const names = screen.getAllByText(/^Booth \w$/).map(({ props }) => props.children);
  expect(names).toEqual(['Booth D', 'Booth C', 'Booth B', 'Booth A']);
});

test('names the most urgent issue and expands to the others', async () => {
  await renderFleetWithIssues();
  await pressButton(/Booth D: paper jam/);

  expect(getButton(/Booth B: paper low/)).toHaveTextContent(/14% · 56 prints left/);
  expect(getButton(/Booth C is offline/)).toBeOnTheScreen();
});

test('uses the user’s own threshold', async () => {
  await renderApp({
    booths: [createBooth()],
    printerStatuses: [createPrinterStatus({ paperPct: 28 })],
    alertPrefs: { thresholdPct: 30 },
  });

  expect(screen.getByText('Mirror 1: paper low')).toBeOnTheScreen();
});

test('a booth that was shut down needs no attention', async () => {
  await renderApp({
    booths: [createBooth({ online: false })],
    printerStatuses: [createPrinterStatus({ paperPct: 3 })],
  });

  expect(screen.getByText('Mirror 1')).toBeOnTheScreen();
  expect(screen.queryByRole('radio', { name: /Needs attention/ })).toBeNull();
});
