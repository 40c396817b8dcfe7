import { MESSAGE_TTL_MS } from '@boothline/domain';
import { fireEvent, screen } from '@testing-library/react-native';

import { createBooth } from '../../../dev/app/testing/testDocuments';
import { ServiceError } from '../../services/serviceError';
import {
  advanceTime,
  applyChange,
  fillField,
  getButton,
  pressButton,
  renderApp,
} from '../../testing/renderApp';

async function composeMessage(text = 'Cake time') {
  const fake = await renderApp({ role: 'staff', booths: [createBooth()] });
  await pressButton(/Mirror 1/);
  await pressButton(/Messages/);
  await fillField('Message', text);
  return fake;
}

test('sends the text, colour and image, then clears the form', async () => {
  const { sources } = await composeMessage(' Cake time\r\n');
  await applyChange(() => fireEvent.press(screen.getByRole('radio', { name: 'Gold' })));
  await pressButton('Add image');
  await pressButton('Send');

  expect(sources.messages.data).toMatchObject([
    { text: 'Cake time', bgColor: '#f5c563', imageKey: 'organizations/org1/message/image1.jpg' },
  ]);
  expect(screen.getByLabelText('Message')).toHaveDisplayValue('');
});

test('the preview uses dark text on a light colour', async () => {
  await composeMessage();
  await applyChange(() => fireEvent.press(screen.getByRole('radio', { name: 'Gold' })));

  expect(screen.getByText('Cake time')).toHaveStyle({ color: '#000000' });
});

test('refuses 201 characters at the field and keeps them', async () => {
  const { services } = await composeMessage('x'.repeat(201));
  await pressButton('Send');

  expect(screen.getByText('A message has up to 200 characters. Remove 1.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Message')).toHaveDisplayValue('x'.repeat(201));
  expect(services.messages.sendMessage).not.toHaveBeenCalled();
});

test('cannot be sent while its image has failed to upload', async () => {
  const { services } = await composeMessage();
  services.images.uploadImage.mockRejectedValue(new Error('503'));
  await pressButton('Add image');

  expect(getButton('Send')).toBeDisabled();
});

test('a retry reuses the message’s ID, and the same text sent later does not', async () => {
  const { services } = await composeMessage();
  services.messages.sendMessage.mockRejectedValueOnce(new ServiceError('unreachable', ''));
  await pressButton('Send');
  await pressButton('Send');
  await fillField('Message', 'Cake time');
  await pressButton('Send');

  const [first, retry, later] = services.messages.sendMessage.mock.calls.map(([, id]) => id);
  expect([retry === first, later === first]).toEqual([true, false]);
});

test('a message that the booth has not received in an hour is "Not delivered"', async () => {
  await composeMessage();
  await pressButton('Send');
  jest.setSystemTime(Date.now() + MESSAGE_TTL_MS);
  await advanceTime(10_000);

  expect(screen.getByText('Not delivered')).toBeOnTheScreen();
});
