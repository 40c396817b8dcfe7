import { DAY_MS } from '@boothline/domain';
import { fireEvent, screen } from '@testing-library/react-native';

import { createBooth, createEvent } from '../../../dev/app/testing/testDocuments';
import { ServiceError } from '../../services/serviceError';
import {
  applyChange,
  chooseOption,
  fillField,
  openTab,
  pickValue,
  pressButton,
  renderApp,
} from '../../testing/renderApp';

async function openCalendar() {
  const booths = [createBooth(), createBooth({ id: 'booth2', name: 'Studio' })];
  const fake = await renderApp({ booths, events: [createEvent()] });
  await openTab('Calendar');
  return fake;
}

async function fillNewEvent() {
  const fake = await openCalendar();
  await pressButton('Add Event');
  await fillField('Event name', ' Club  Night ');
  await fillField('Customer name', 'The Depot');
  await pressButton('Choose booths');
  await applyChange(() => fireEvent.press(screen.getByRole('checkbox', { name: /Studio/ })));
  await pressButton('Done');
  return fake;
}

test('saves a new event and opens it', async () => {
  const { sources } = await fillNewEvent();
  await pressButton('Save');

  expect(sources.events.data[1]).toMatchObject({
    name: 'Club Night',
    boothIds: ['booth2'],
    address: null,
    startsAt: createEvent().startsAt,
  });
  expect(screen.getByRole('radio', { name: 'Details' })).toBeOnTheScreen();
});

test('marks each missing field', async () => {
  await openCalendar();
  await pressButton('Add Event');
  await pressButton('Save');

  expect(screen.getAllByText(/Enter a name/)).toHaveLength(2);
  expect(screen.getByText(/Choose at least one booth/)).toBeOnTheScreen();
});

test('refuses an end before the start at the field, and keeps the input', async () => {
  const { services } = await fillNewEvent();
  await pickValue('End time', '01:00');
  await pressButton('Save');

  expect(screen.getByText(/The end must be after the start/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Customer name')).toHaveDisplayValue('The Depot');
  expect(services.events.saveEvent).not.toHaveBeenCalled();
});

test('a new start date moves the end with it', async () => {
  await fillNewEvent();
  await pickValue('Start date', '2027-08-01');

  expect(screen.getByLabelText('End date').props.value).toBe('2027-08-01');
});

test('the booth picker says which booths are free', async () => {
  await openCalendar();
  await pressButton('Add Event');
  await pressButton('Choose booths');

  expect(screen.getByRole('checkbox', { name: /Mirror 1/ })).toHaveTextContent(
    /Garden WeddingBooked/,
  );
  expect(screen.getByRole('checkbox', { name: /Studio/ })).toHaveTextContent(/Free/);
});

test('a retry after a lost response adds no second event', async () => {
  const { services } = await fillNewEvent();
  services.events.saveEvent.mockRejectedValueOnce(new ServiceError('unreachable', ''));
  await pressButton('Save');
  await pressButton('Save');

  const [first, second] = services.events.saveEvent.mock.calls.map(([target]) => target);
  expect(second).toEqual(first);
});

test('a duplicate is a new event one week later', async () => {
  const { sources } = await openCalendar();
  await pressButton(/Garden Wedding/);
  await chooseOption('Details');
  await pressButton('Duplicate event');
  await pressButton('Save');

  expect(sources.events.data.map(({ startsAt }) => startsAt - createEvent().startsAt)).toEqual([
    0,
    7 * DAY_MS,
  ]);
});

test('an edit changes the same event', async () => {
  const { sources } = await openCalendar();
  await pressButton(/Garden Wedding/);
  await pressButton('Edit');
  await fillField('Notes (optional)', 'Load in at the back\r\n');
  await pressButton('Save');

  expect(sources.events.data).toEqual([createEvent({ notes: 'Load in at the back' })]);
});
