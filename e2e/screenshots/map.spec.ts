import { expect } from '../support/fixtures';
import { captureScreen, test } from '../support/screenshots';
import { pairStandInAgent } from '../support/standInAgent';

test('map', async ({ app, page, backend, owner, email }) => {
  await pairStandInAgent(backend, owner, 'Spare');
  await app.signIn(email);
  await app.openTab('Map');
  await expect(app.getText('No positions yet')).toBeVisible();
  await captureScreen(page, 'map-no-positions');

  const locatedAt = new Date(Date.now() - 2 * 3_600_000).toISOString();
  const booths = [
    { name: 'Mirror 1', state: 'running', lat: 51.56, lng: -0.14 },
    { name: 'Open Air', state: 'stopped', lat: 51.5, lng: -0.02 },
    { name: 'Classic 2', state: 'offline', lat: 51.43, lng: -0.06 },
    { name: 'Studio', state: 'idle', lat: 51.47, lng: -0.19 },
    { name: 'Retro Box', state: 'offline', lat: 51.47, lng: -0.19 },
  ];
  for (const { name, ...fields } of booths) {
    await (await pairStandInAgent(backend, owner, name)).sendHeartbeat({ ...fields, locatedAt });
  }
  await app.tapButton('Show all booths');
  await captureScreen(page, 'map');

  await app.tapButton(/^2 booths/);
  await captureScreen(page, 'map-booths-here');
});
