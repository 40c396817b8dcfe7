import { HOUR_MS } from '@boothline/domain';
import { screen } from '@testing-library/react-native';

import {
  createBooth,
  createEvent,
  createPrinterStatus,
} from '../../../dev/app/testing/testDocuments';
import { ServiceError } from '../../services/serviceError';
import { applyChange, getButton, openTab, pressButton, renderApp } from '../../testing/renderApp';

const PREPARED_FIELDS = {
  configReceivedAt: 2,
  freeDiskBytes: 80e9,
  uploads: { waitingCount: 0, refusedCount: 0, refusedFiles: [] },
};

function renderFleet(boothFields: object, printerFields: object | null = {}, eventFields = {}) {
  const startsAt = Date.now() + HOUR_MS;
  return renderApp({
    booths: [createBooth(boothFields)],
    printerStatuses: printerFields ? [createPrinterStatus(printerFields)] : [],
    events: [
      createEvent({ startsAt, endsAt: startsAt + 2 * HOUR_MS, scheduledAt: 2, ...eventFields }),
    ],
  });
}

async function openCalendar(...fields: Parameters<typeof renderFleet>) {
  const fake = await renderFleet(...fields);
  await openTab('Calendar');
  return fake;
}

test.each([
  ['Ready', PREPARED_FIELDS, {}],
  ['2 to fix', PREPARED_FIELDS, { error: 'Paper jam', remainingPrints: 119 }],
  ['Unknown', { configReceivedAt: 2 }, null],
])('the calendar shows "%s"', async (expectedText, boothFields, printerFields) => {
  await openCalendar(boothFields, printerFields);
  expect(getButton(/Garden Wedding/)).toHaveTextContent(new RegExp(`${expectedText}$`));
});

test('a template that the phone has not loaded is unknown, not delivered', async () => {
  await openCalendar(PREPARED_FIELDS, {}, { templateId: 'template1' });
  expect(getButton(/Garden Wedding/)).toHaveTextContent(/Unknown$/);
});

test('a usual rate that fails to load is unknown, not assumed', async () => {
  const { services } = await renderFleet(PREPARED_FIELDS);
  services.stats.getRecentBuckets.mockRejectedValue(new ServiceError('unreachable', ''));
  await openTab('Calendar');
  expect(getButton(/Garden Wedding/)).toHaveTextContent(/Unknown$/);

  await pressButton(/Garden Wedding/);
  await pressButton(/Prints needed not checked/);
  expect(screen.getByText(/usual print rate hasn’t loaded/)).toBeOnTheScreen();
});

test('a missing schedule is sent again from its line, which then passes', async () => {
  const { services, putBooth } = await openCalendar({ ...PREPARED_FIELDS, configReceivedAt: 1 });
  await pressButton(/Garden Wedding/);
  await pressButton(/Schedule not received/);
  await pressButton('Send again');
  expect(services.commands.sendCommand).toHaveBeenCalledWith(
    'org1',
    expect.objectContaining({ boothId: 'booth1', type: 'lockRefresh' }),
  );

  await applyChange(() => putBooth(createBooth(PREPARED_FIELDS)));
  expect(screen.getByRole('heading', { name: 'Schedule received' })).toBeOnTheScreen();
});

test('the fix of an offline booth is to switch it on', async () => {
  await openCalendar({ online: false, state: 'offline' });
  await pressButton(/Garden Wedding/);
  await pressButton(/Schedule not received/);
  expect(screen.getByText('Mirror 1 is offline')).toBeOnTheScreen();
});
