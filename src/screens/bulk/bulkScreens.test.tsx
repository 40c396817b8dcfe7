import { COMMAND_TTL_MS } from '@boothline/domain';
import { fireEvent, screen } from '@testing-library/react-native';

import { createCommand } from '../../../dev/app/testing/fakeEventNightServices';
import { createBooth } from '../../../dev/app/testing/testDocuments';
import { AppError } from '../../services/appError';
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
  services.commands.sendCommand.mockRejectedValueOnce(new AppError('refused', ''));
  await stopBooths();
  await applyChange(() =>
    eventNightSources.bulkCommands.emit({ command1: createCommand({ boothId: 'booth2' }) }),
  );
  expect(screen.getByText('Stop: 1 done · 1 skipped · 1 failed')).toBeOnTheScreen();
  expect(getButton(/Mirror 1/)).toHaveTextContent(/Not sent/);
});

test('a write that stalls ends as expired', async () => {
  const { services, sources } = await selectAllBooths();
  services.commands.sendCommand.mockImplementation(createPendingPromise);
  await stopBooths();
  for (let step = 0; step < 3; step += 1) {
    await advanceTime(COMMAND_TTL_MS / 2);
    await applyChange(() => sources.booths.emit());
  }
  expect(getButton(/Studio/)).toHaveTextContent(/won’t run later/);
});

test('a retry repeats only the failed message, under the same ID', async () => {
  const { services } = await selectAllBooths();
  const { sendMessage } = services.messages;
  sendMessage.mockRejectedValueOnce(new AppError('unreachable', ''));
  await pressButton('Message');
  await fillField('Message', 'Last call');
  await pressButton('Send');
  await pressButton('Retry failed booths');
  expect(sendMessage).toHaveBeenCalledTimes(4);
  expect(sendMessage.mock.lastCall).toEqual(sendMessage.mock.calls[0]);
});
