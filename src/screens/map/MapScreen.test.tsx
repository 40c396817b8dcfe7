import { type Booth, HOUR_MS } from '@boothline/domain';
import { screen } from '@testing-library/react-native';

import { createBooth } from '../../../dev/app/testing/testDocuments';
import { getButton, openTab, pressButton, renderApp } from '../../testing/renderApp';

function locateBooth(name: string, lat: number, fields: Partial<Booth> = {}) {
  return createBooth({
    id: name,
    name,
    lat,
    lng: -0.1,
    locatedAt: Date.now() - 2 * HOUR_MS,
    ...fields,
  });
}

async function openMap(booths: ReturnType<typeof createBooth>[]) {
  await renderApp({ booths });
  await openTab('Map');
}

test('a pin shows the status and the age of the position, and opens the booth', async () => {
  await openMap([locateBooth('Mirror', 51.5, { state: 'running' })]);
  await pressButton('Mirror, Running · 2 h ago');

  expect(screen.getByText('Located 2 h ago')).toBeOnTheScreen();
});

test('each of several booths at one spot can be reached', async () => {
  await openMap([
    locateBooth('Mirror', 51.5),
    locateBooth('Studio', 51.5, { online: false, isConnectionLost: true }),
  ]);
  await pressButton('2 booths, 1 online');
  await pressButton(/Studio/);

  expect(screen.getByText('Last seen just now')).toBeOnTheScreen();
});

test('a pin of nearby booths zooms in until they separate', async () => {
  await openMap([
    locateBooth('Mirror', 51.5),
    locateBooth('Studio', 51.52),
    locateBooth('North', 57),
  ]);
  await pressButton('2 booths, Idle');

  expect(getButton(/^Studio, Idle/)).toBeOnTheScreen();
});

test('a booth without a position is listed under "No location"', async () => {
  await openMap([locateBooth('Mirror', 51.5), createBooth({ name: 'Spare' })]);

  expect(screen.getByRole('heading', { name: 'No location' })).toBeOnTheScreen();
  expect(getButton(/Spare/)).toBeOnTheScreen();
});

test('says how to get a position when no booth has one', async () => {
  await openMap([createBooth()]);

  expect(screen.getByText('No positions yet')).toBeOnTheScreen();
});
