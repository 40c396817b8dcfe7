import { COMMAND_TTL_MS, MESSAGE_TTL_MS, SECOND_MS } from '@boothline/domain';
import { fireEvent, screen } from '@testing-library/react-native';

import { createCommand } from '../../../dev/app/testing/fakeEventNightServices';
import { createBooth } from '../../../dev/app/testing/testDocuments';
import { ServiceError } from '../../services/serviceError';
import {
  advanceTime,
  applyChange,
  createPendingPromise,
  fillField,
  getButton,
  pressButton,
  renderApp,
} from '../../testing/renderApp';

async function selectAllBooths() {
  const fake = await renderApp({
    booths: [
      createBooth(),
      createBooth({ id: 'booth2', name: 'Studio' }),
      createBooth({ id: 'booth3', name: 'Classic', online: false, state: 'offline' }),
    ],
  });
  await applyChange(() => fireEvent(getButton(/Studio/), 'longPress'));
  await pressButton('Select all 3');
  return fake;
}

async function stopBooths() {
  await pressButton('Control');
  await pressButton('Stop');
  await pressButton('Stop 2 booths');
}

test('a command goes to the online booths, and the offline one is named as skipped', async () => {
  const { services } = await selectAllBooths();
  await stopBooths();
  const boothIds = services.commands.sendCommand.mock.calls.map(([, { boothId }]) => boothId);
  expect(boothIds).toEqual(['booth1', 'booth2']);
  expect(getButton(/Classic/)).toHaveTextContent(/Skipped: booth offline/);
});

test('a refused write does not hold up the other booth', async () => {
  const { services, eventNightSources } = await selectAllBooths();
  services.commands.sendCommand.mockRejectedValueOnce(new ServiceError('refused', ''));
  await stopBooths();
  await applyChange(() =>
    eventNightSources.bulkCommands.emit({ command1: createCommand({ boothId: 'booth2' }) }),
  );
  expect(screen.getByText('Stop: 1 done · 1 skipped · 1 failed')).toBeOnTheScreen();
  expect(getButton(/Mirror 1/)).toHaveTextContent(/Not sent/);
});

async function passCommandTtl(sources) {
  for (let step = 0; step < 3; step += 1) {
    await advanceTime(COMMAND_TTL_MS / 2);
    await applyChange(() => sources.booths.emit());
  }
}

test('a command that its booth is still running does not read as expired', async () => {
  const { sources, eventNightSources } = await selectAllBooths();
  await stopBooths();
  const resultDeadline = Date.now() + 10 * COMMAND_TTL_MS;
  const command = createCommand({ boothId: 'booth2', status: 'acked', resultDeadline });
  await applyChange(() => eventNightSources.bulkCommands.emit({ command1: command }));
  await passCommandTtl(sources);
  expect(getButton(/Studio/)).toHaveTextContent(/Pending/);
});

test('a write that stalls ends as expired', async () => {
  const { services, sources } = await selectAllBooths();
  services.commands.sendCommand.mockImplementation(createPendingPromise);
  await stopBooths();
  await passCommandTtl(sources);
  expect(getButton(/Studio/)).toHaveTextContent(/won’t run later/);
});

test('a failed listener is reported, and no command is shown as expired', async () => {
  const { eventNightSources, sources } = await selectAllBooths();
  await stopBooths();
  await passCommandTtl(sources);
  await applyChange(() => eventNightSources.bulkCommands.fail(new ServiceError('unreachable', '')));
  expect(screen.getByText(/Couldn’t load the results/)).toBeOnTheScreen();
  expect(screen.getByText('Stop: 2 waiting · 1 skipped')).toBeOnTheScreen();
});

test('a confirmation that a lost connection has closed stays closed', async () => {
  const { setNetworkConnected } = await selectAllBooths();
  await pressButton('Control');
  await pressButton('Stop');
  await applyChange(() => setNetworkConnected(false));
  await applyChange(() => setNetworkConnected(true));
  expect(getButton('Stop')).toBeEnabled();
  expect(screen.queryByText('Stop 2 booths?')).toBeNull();
});

test('a message that expires while the phone is offline is unconfirmed, with no retry', async () => {
  const { eventNightSources, services, setNetworkConnected } = await selectAllBooths();
  const { sendMessage } = services.messages;
  sendMessage.mockRejectedValueOnce(new ServiceError('unreachable', ''));
  await pressButton('Message');
  await fillField('Message', 'Last call');
  await pressButton('Send');
  const [, id, message] = sendMessage.mock.calls.find((call) => call[2].boothId === 'booth2');
  await applyChange(() =>
    eventNightSources.bulkMessages.emit({ [id]: { ...message, status: 'sent', sentAt: 0 } }),
  );
  await applyChange(() => setNetworkConnected(false));
  jest.setSystemTime(Date.now() + MESSAGE_TTL_MS);
  await advanceTime(10 * SECOND_MS);

  expect(getButton(/Studio/)).toHaveTextContent(/when your phone is back online/);
  expect(screen.queryByRole('button', { name: 'Retry failed booths' })).toBeNull();
});

test('a retry repeats only the failed message, under the same ID', async () => {
  const { services } = await selectAllBooths();
  const { sendMessage } = services.messages;
  sendMessage.mockRejectedValueOnce(new ServiceError('unreachable', ''));
  await pressButton('Message');
  await fillField('Message', 'Last call');
  await pressButton('Send');
  await pressButton('Retry failed booths');
  expect(sendMessage).toHaveBeenCalledTimes(4);
  expect(sendMessage.mock.lastCall).toEqual(sendMessage.mock.calls[0]);
});
