import { type Booth, COMMAND_TTL_MS, HOUR_MS } from '@boothline/domain';
import { fireEvent, screen } from '@testing-library/react-native';

import { createFakeServices } from '../../../dev/app/testing/fakeServices';
import { createBooth } from '../../../dev/app/testing/testDocuments';
import { ServiceError } from '../../services/serviceError';
import {
  advanceTime,
  applyChange,
  createPendingPromise,
  getButton,
  launchApp,
  pressButton,
  renderApp,
} from '../../testing/renderApp';

async function openBooth(fields: Partial<Booth> = {}) {
  const fake = await renderApp({ booths: [createBooth(fields)] });
  await pressButton(/Mirror 1/);
  return fake;
}

test('a double tap sends one command', async () => {
  const { services } = await openBooth();
  const tile = getButton('Start');
  await applyChange(() => [fireEvent.press(tile), fireEvent.press(tile)]);

  expect(services.commands.sendCommand).toHaveBeenCalledTimes(1);
});

test('a command expires 60 s after the tap, in server time', async () => {
  const fake = createFakeServices({ booths: [createBooth({ lastSeenAt: Date.now() + HOUR_MS })] });
  fake.services.connection.fetchServerTime.mockImplementation(async () => Date.now() + HOUR_MS);
  await launchApp(fake);
  await pressButton(/Mirror 1/);
  const expiresAt = Date.now() + HOUR_MS + COMMAND_TTL_MS;

  await pressButton('Start');

  expect(fake.services.commands.sendCommand).toHaveBeenCalledWith('org1', {
    boothId: 'booth1',
    type: 'start',
    payload: {},
    createdBy: 'user1',
    expiresAt,
  });
});

test.each([
  ['Restart', 'Restart booth'],
  ['Shutdown', 'Shut down booth'],
])('%s is sent only once confirmed', async (tileName, confirmLabel) => {
  const { services } = await openBooth();
  await pressButton(tileName);
  expect(services.commands.sendCommand).not.toHaveBeenCalled();

  await pressButton(confirmLabel);
  expect(screen.getByText(`${tileName} pending…`)).toBeOnTheScreen();
});

test('a booth that goes offline during the confirmation gets no command', async () => {
  const { services, putBooth } = await openBooth();
  await pressButton('Shutdown');
  await applyChange(() => putBooth(createBooth({ online: false })));
  await pressButton('Shut down booth');

  expect(screen.getByText('Booth offline')).toBeOnTheScreen();
  expect(services.commands.sendCommand).not.toHaveBeenCalled();
});

test('a failed command shows the reason that the booth gave', async () => {
  const { sources } = await openBooth();
  await pressButton('Start');
  const failure = { status: 'failed', errorText: 'No licence', finishedAt: Date.now() } as const;
  await applyChange(() =>
    sources.latestCommand.emit([{ ...sources.latestCommand.data[0], ...failure }]),
  );

  expect(screen.getByText('Start failed at 20:36')).toBeOnTheScreen();
  expect(screen.getByText('No licence')).toBeOnTheScreen();
});

test('a stalled write stays pending, then shows as expired', async () => {
  const { services } = await openBooth();
  services.commands.sendCommand.mockReturnValue(createPendingPromise());
  await pressButton('Start');

  await advanceTime(COMMAND_TTL_MS - 2000);
  expect(screen.getByText('Start pending…')).toBeOnTheScreen();
  await advanceTime(4000);
  expect(screen.getByText('Start expired at 20:37')).toBeOnTheScreen();
});

test('a refused write says so and can be tried again', async () => {
  const { services } = await openBooth();
  services.commands.sendCommand.mockRejectedValueOnce(new ServiceError('refused', ''));
  await pressButton('Start');
  expect(screen.getByText('Not sent')).toBeOnTheScreen();

  await pressButton('Start');
  expect(screen.getByText('Start pending…')).toBeOnTheScreen();
});

test('Start is disabled while the booth is running', async () => {
  await openBooth({ state: 'running' });

  expect(getButton('Start')).toBeDisabled();
  expect(getButton('Stop')).toBeEnabled();
});

test('commands are disabled while the phone is offline', async () => {
  const { setNetworkConnected } = await openBooth();
  await applyChange(() => setNetworkConnected(false));

  for (const name of ['Start', 'Stop', 'Restart', 'Shutdown'])
    expect(getButton(name)).toBeDisabled();
});

test('says so when another member deletes the booth', async () => {
  const { sources } = await openBooth();
  await applyChange(() => sources.booths.emit({}));

  expect(screen.getByText('This booth is gone')).toBeOnTheScreen();
});

test('a command that is stored shows no error when its repeated write is refused', async () => {
  const { services } = await openBooth();
  const storeCommand = services.commands.sendCommand.getMockImplementation()!;
  services.commands.sendCommand.mockImplementation(async (orgId, command) => {
    await storeCommand(orgId, command);
    throw new ServiceError('refused', '');
  });
  await pressButton('Start');

  expect(screen.getByText('Start pending…')).toBeOnTheScreen();
});

test('a command is not called expired while the phone cannot know its result', async () => {
  const { setNetworkConnected } = await openBooth();
  await pressButton('Start');
  await applyChange(() => setNetworkConnected(false));
  await advanceTime(COMMAND_TTL_MS + 2000);

  expect(screen.getByText('Start not confirmed')).toBeOnTheScreen();
});

test('a confirmation that lost its connection does not come back', async () => {
  const { setNetworkConnected } = await openBooth();
  await pressButton('Shutdown');
  await applyChange(() => setNetworkConnected(false));
  await applyChange(() => setNetworkConnected(true));

  expect(screen.queryByText('Shut down Mirror 1?')).toBeNull();
});

test('a Restart that an online booth never answers frees the tiles after 60 s', async () => {
  const { sources } = await openBooth();
  await pressButton('Restart');
  await pressButton('Restart booth');
  await applyChange(() =>
    sources.latestCommand.emit([{ ...sources.latestCommand.data[0], status: 'acked' }]),
  );
  await advanceTime(COMMAND_TTL_MS + 2000);

  expect(getButton('Restart')).toBeEnabled();
});
