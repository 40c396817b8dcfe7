import { MINUTE_MS } from '@boothline/domain';
import { screen } from '@testing-library/react-native';

import { createEvent } from '../../../dev/app/testing/testDocuments';
import { ServiceError } from '../../services/serviceError';
import { openEvent } from '../../testing/openEvent';
import { applyChange, getButton, pressButton } from '../../testing/renderApp';

test('a double tap extends the event once, and names the booth that lacks the new end', async () => {
  const { sources } = await openEvent();
  await pressButton('+30 min');
  await pressButton('+30 min');
  expect(sources.events.data[0].endsAt).toBe(createEvent().endsAt + 30 * MINUTE_MS);
  expect(screen.getByText('Extended until 23:30. Not yet received by Mirror 1.')).toBeOnTheScreen();
});

test('an overlap names the next event', async () => {
  const { services } = await openEvent();
  const conflict = { boothName: 'Mirror 1', eventName: 'Club Night' };
  services.events.saveEvent.mockRejectedValue(new ServiceError('eventOverlap', '', { conflict }));
  await pressButton('+60 min');
  expect(screen.getByText(/already booked for “Club Night”/)).toBeOnTheScreen();
});

test('overtime waits for live data after the app resumes', async () => {
  const { sources } = await openEvent();
  sources.booths.isDelivering = false;
  await applyChange(() => sources.foreground.emit(false));
  await applyChange(() => sources.foreground.emit(true));
  expect(getButton('+30 min')).toBeDisabled();
});

test('an event whose booths are deleted offers no overtime', async () => {
  await openEvent({ events: [createEvent({ boothIds: [] })] });
  expect(screen.queryByRole('button', { name: '+30 min' })).toBeNull();
});

test('staff cannot add overtime', async () => {
  await openEvent({ role: 'staff' });
  expect(screen.queryByRole('button', { name: '+30 min' })).toBeNull();
});
