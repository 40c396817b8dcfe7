import { screen } from '@testing-library/react-native';

import { createBooth, createEvent } from '../../../dev/app/testing/testDocuments';
import { ServiceError } from '../../services/serviceError';
import {
  applyChange,
  chooseOption,
  pickValue,
  pressButton,
  renderApp,
} from '../../testing/renderApp';

const COUNTS = { views: 200, sessions: 30, prints: 1200 };
const BUCKET = { hourStart: new Date(2027, 5, 12, 19).getTime(), ...COUNTS, quarters: [COUNTS] };

async function openStats(statBuckets = [BUCKET]) {
  const fake = await renderApp({ booths: [createBooth()], events: [createEvent()], statBuckets });
  await pressButton('Stats');
  return { ...fake, getFilter: () => fake.services.stats.subscribeToBuckets.mock.lastCall?.[1] };
}

test('the tiles show the totals and the conversion', async () => {
  await openStats();
  for (const label of ['Views: 200', 'Sessions: 30', 'Prints: 1,200', 'Conversion: 15.0%']) {
    expect(screen.getByLabelText(label)).toBeOnTheScreen();
  }
});

test('a tile chooses what the chart shows', async () => {
  await openStats();
  await pressButton(/^Prints/);
  expect(screen.getByText('Prints by hour')).toBeOnTheScreen();
  expect(screen.getByText('Busiest 19:00 – 20:00')).toBeOnTheScreen();
});

test('a range without activity says so', async () => {
  await openStats([]);
  expect(screen.getByText('No activity in this range')).toBeOnTheScreen();
  expect(screen.getByLabelText('Conversion: —')).toBeOnTheScreen();
});

test('7 days are whole local days, today included', async () => {
  const { getFilter } = await openStats();
  await chooseOption('7 days');
  const [startsAt, endsAt] = [6, 13].map((day) => new Date(2027, 5, day).getTime());
  expect(getFilter()).toEqual({ boothId: null, range: { startsAt, endsAt } });
});

test('an event and a booth filter together', async () => {
  const { getFilter } = await openStats();
  await chooseOption('Event');
  await pressButton(/Garden Wedding/);
  await pressButton('All booths');
  await pressButton('Mirror 1');
  expect(getFilter()).toEqual({ boothId: 'booth1', eventId: 'event1' });
});

test.each([
  ['2027-06-13', 'The last day can’t be before the first.'],
  ['2020-01-01', 'Choose up to a year at a time.'],
])('a custom range from %s is refused', async (firstDay, expectedText) => {
  await openStats();
  await chooseOption('Custom');
  await pickValue('From', firstDay);
  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test('Booth Detail leads to that booth’s stats', async () => {
  const { services } = await renderApp({ booths: [createBooth()] });
  await pressButton(/Mirror 1/);
  await pressButton('Stats');
  expect(services.stats.subscribeToBuckets.mock.lastCall?.[1].boothId).toBe('booth1');
});

test('a failed query recovers with Retry', async () => {
  const { albumSources } = await openStats();
  await applyChange(() => albumSources.statBuckets.fail(new ServiceError('unreachable', '')));
  await pressButton('Retry');
  expect(screen.getByLabelText('Views: 200')).toBeOnTheScreen();
});
