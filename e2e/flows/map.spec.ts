import { expect, test } from '../support/fixtures';
import { pairStandInAgent } from '../support/standInAgent';

test('a booth moves from "No location" to a pin that opens it', async ({
  app,
  backend,
  owner,
  email,
}) => {
  const agent = await pairStandInAgent(backend, owner, 'Mirror 1');
  await app.signIn(email);
  await app.openTab('Map');
  await expect(app.getText('No location')).toBeVisible();

  await agent.sendHeartbeat({ lat: 51.5074, lng: -0.1278 });
  await app.tapButton(/^Mirror 1, Idle/);

  await expect(app.getText(/^Located /)).toBeVisible();
});
