import type { Booth, PrinterStatus } from '@boothline/domain';
import { screen } from '@testing-library/react-native';

import { createBooth, createPrinterStatus } from '../../../dev/app/testing/testDocuments';
import { pressButton, renderApp } from '../../testing/renderApp';

async function openPrinter(printer: Partial<PrinterStatus>, booth: Partial<Booth> = {}) {
  await renderApp({
    booths: [createBooth(booth)],
    printerStatuses: [createPrinterStatus(printer)],
  });
  await pressButton(/Online|Last seen/);
}

test('an error says what to do', async () => {
  await openPrinter({ error: 'Paper jam', errorCode: 'paperJam' });

  expect(screen.getByText(/pull out the jammed paper/)).toBeOnTheScreen();
});

test('estimated levels are marked', async () => {
  await openPrinter({ isEstimated: true });

  for (const text of ['~64%', '~256', /^Estimated/])
    expect(screen.getByText(text)).toBeOnTheScreen();
});

test('unknown levels show a dash, not 0%', async () => {
  await openPrinter({ paperPct: null, ribbonPct: null, remainingPrints: null, isUnreadable: true });

  expect(screen.getAllByText('—')).toHaveLength(3);
});

test('the levels of an offline booth are marked as last known', async () => {
  await openPrinter({}, { online: false });

  expect(screen.getByText(/^Last known levels/)).toBeOnTheScreen();
});
