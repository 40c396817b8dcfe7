import { MINUTE_MS } from '@boothline/domain';
import { screen } from '@testing-library/react-native';

import { createCommand } from '../../../dev/app/testing/fakeEventNightServices';
import { createAlert, createBooth } from '../../../dev/app/testing/testDocuments';
import { applyChange, pressButton, renderApp } from '../../testing/renderApp';

async function openBooth() {
  const getTime = (minutesAgo: number) => Date.now() - minutesAgo * MINUTE_MS;
  const alerts = [createAlert({ createdAt: getTime(2) })];
  const { eventNightSources } = await renderApp({ booths: [createBooth()], alerts });
  await pressButton(/Mirror 1/);
  await applyChange(() =>
    eventNightSources.commands.emit([
      createCommand({ createdAt: getTime(1) }),
      createCommand({ id: 'b', type: 'start', createdBy: 'removed', createdAt: getTime(3) }),
      createCommand({ id: 'c', status: 'failed', errorText: 'No answer', createdAt: getTime(4) }),
      createCommand({ id: 'd', type: 'sendTemplate', status: 'expired', createdAt: getTime(5) }),
    ]),
  );
}

test('Booth Detail lists the latest commands and alerts by time, with their authors', async () => {
  await openBooth();
  expect(screen.getAllByText(/ by |: paper low/).map(({ props }) => props.children)).toEqual([
    'Stop by you',
    'Mirror 1: paper low',
    'Start by a former team member',
  ]);
});

test('All activity shows how an older command ended', async () => {
  await openBooth();
  await pressButton('All activity');
  expect(screen.getByText('20:32 · No answer')).toBeOnTheScreen();
});

test('a superseded template is not shown as a timeout', async () => {
  await openBooth();
  await pressButton('All activity');
  expect(screen.getByText(/Replaced or deleted before the booth confirmed it/)).toBeOnTheScreen();
});

test('a shutdown by the PIN names no team member', async () => {
  const { eventNightSources } = await renderApp({ booths: [createBooth()] });
  await pressButton(/Mirror 1/);
  const shutdown = createCommand({ type: 'pinShutdown', status: 'done', createdBy: 'booth' });
  await applyChange(() => eventNightSources.commands.emit([shutdown]));
  expect(screen.getByText('Shut down with the PIN')).toBeOnTheScreen();
  expect(screen.queryByText(/team member/)).toBeNull();
});
