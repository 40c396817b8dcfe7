import { DAY_MS, HOUR_MS } from '@boothline/domain';
import { fireEvent, screen } from '@testing-library/react-native';

import type { FakeServicesOptions } from '../../../dev/app/testing/fakeServices';
import { createBooth, createEvent } from '../../../dev/app/testing/testDocuments';
import {
  applyChange,
  getButton,
  chooseOption,
  openTab,
  pressButton,
  renderApp,
} from '../../testing/renderApp';

async function openCalendar(options: FakeServicesOptions) {
  const fake = await renderApp({ booths: [createBooth()], ...options });
  await openTab('Calendar');
  return fake;
}

function createLaterEvent(dayCount: number) {
  const startsAt = createEvent().startsAt + dayCount * DAY_MS;
  return createEvent({ id: 'event2', name: 'School Prom', startsAt, endsAt: startsAt + HOUR_MS });
}

test('opens on today, with a live event marked', async () => {
  await openCalendar({ events: [createEvent({ address: 'Rosewood Hall' })] });

  expect(getButton(/Garden Wedding/)).toHaveTextContent(
    /18:0023:00.*Mirror 1 · Rosewood Hall.*Live/,
  );
});

test('an event that crosses midnight is on both days', async () => {
  await openCalendar({ events: [createEvent({ endsAt: new Date(2027, 5, 13, 2).getTime() })] });

  expect(screen.getAllByRole('radio', { name: /1 event$/ })).toHaveLength(2);
});

test('names the zone of a venue whose clocks differ from the phone’s', async () => {
  const startsAt = Date.parse('2027-06-12T18:00+12:45');
  await openCalendar({
    events: [createEvent({ startsAt, endsAt: startsAt + HOUR_MS, timeZone: 'Pacific/Chatham' })],
  });

  expect(getButton(/Garden Wedding/)).toHaveTextContent(/18:0019:00.*Chatham time/);
});

test('reads another month only when it is shown', async () => {
  const { services } = await openCalendar({ events: [createLaterEvent(40)] });
  const getLatestEnd = () =>
    Math.max(...services.events.subscribeToRange.mock.calls.map(([, range]) => range.endsAt));
  expect(getLatestEnd()).toBeLessThan(createLaterEvent(40).startsAt);

  await pressButton('Next month');

  expect(screen.getByRole('radio', { name: 'Thursday 22 July, 1 event' })).toBeOnTheScreen();
});

test('the list shows upcoming events and leaves out ended ones', async () => {
  await openCalendar({
    events: [createLaterEvent(200), createEvent({ endsAt: Date.now() - HOUR_MS })],
  });
  await applyChange(() => fireEvent.press(screen.getByRole('radio', { name: 'List' })));

  expect(screen.getByText('School Prom')).toBeOnTheScreen();
  expect(screen.queryByText('Garden Wedding')).toBeNull();
});

test('staff can neither add, edit nor delete an event', async () => {
  await openCalendar({ role: 'staff', events: [createEvent()] });
  expect(screen.queryByRole('button', { name: 'Add Event' })).toBeNull();

  await pressButton(/Garden Wedding/);
  await chooseOption('Details');
  expect(screen.queryByRole('button', { name: /Edit|Delete event/ })).toBeNull();
});

test('a confirmed deletion returns to the calendar', async () => {
  await openCalendar({ events: [createEvent()] });
  await pressButton(/Garden Wedding/);
  await chooseOption('Details');
  await pressButton('Delete event');
  await pressButton('Delete event');

  expect(screen.getByText('No events on this day')).toBeOnTheScreen();
});

test('a Fleet card names the current event', async () => {
  await renderApp({ booths: [createBooth()], events: [createLaterEvent(1), createEvent()] });

  expect(screen.getByText('Garden Wedding · until 23:00')).toBeOnTheScreen();
});

test('a Fleet card names the next event', async () => {
  await renderApp({ booths: [createBooth()], events: [createLaterEvent(1)] });

  expect(screen.getByText('Next: School Prom, Sun 18:00')).toBeOnTheScreen();
});
