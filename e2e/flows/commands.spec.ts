import { getCollectionPath } from '@boothline/domain';

import { createSimulatedBooth } from '../../dev/booths/simulatedBooth';
import { seedStaffMember } from '../../dev/seed/seedStaffMember';
import { createEmail, expect, test } from '../support/fixtures';
import { pairStandInAgent } from '../support/standInAgent';

test('acceptance 3: Start shows pending, then done, and the booth is running', async ({
  app,
  backend,
  owner,
  email,
}) => {
  const agent = await pairStandInAgent(backend, owner, 'Mirror 1');
  await app.signIn(email);
  await app.openBooth('Mirror 1');

  await app.tapButton('Start');
  await expect(app.getText('Start pending…')).toBeVisible();

  const command = await agent.receiveCommand();
  await agent.sendResult(command.id, { status: 'done' });
  await expect(app.getText(/^Start done at \d\d:\d\d$/)).toBeVisible();
  await expect(app.getText('Running')).toBeVisible();
});

test('acceptance 4: Shutdown of an offline booth shows "Booth offline" and creates no command', async ({
  app,
  backend,
  owner,
  email,
}) => {
  const agent = await pairStandInAgent(backend, owner, 'Mirror 1');
  await agent.sendHeartbeat({ state: 'offline' });
  await app.signIn(email);
  await app.openBooth('Mirror 1');

  await app.tapButton('Shutdown');

  await expect(app.getText('Booth offline')).toBeVisible();
  const commands = await backend.firestore
    .collection(getCollectionPath(owner.orgId, 'commands'))
    .get();
  expect(commands.size).toBe(0);
});

test('Restart shows the booth as restarting until it is back and running', async ({
  app,
  backend,
  owner,
  email,
}, testInfo) => {
  const booth = await createSimulatedBooth({
    serverUrl: backend.agentUrl,
    stateDirectory: testInfo.outputPath('booth'),
    rebootDurationMs: 600_000,
  });
  try {
    await booth.pair((await owner.call('createPairingCode', {})).code, 'Mirror 1');
    await app.signIn(email);
    await app.openBooth('Mirror 1');

    await app.tapButton('Restart');
    await app.tapButton('Restart booth');
    await expect(app.getText('Restarting')).toBeVisible();
    await expect.poll(() => booth.getSnapshot().isPoweredOn).toBe(false);

    await booth.powerOn();
    await expect(app.getText(/^Restart done/)).toBeVisible();
    await expect(app.getText('Running')).toBeVisible();
  } finally {
    await booth.stop();
  }
});

test('staff can send a command but not edit the booth', async ({ app, backend, owner, email }) => {
  const agent = await pairStandInAgent(backend, owner, 'Mirror 1');
  const staffEmail = createEmail('staff');
  await seedStaffMember(backend, email, staffEmail);
  await app.signIn(staffEmail);
  await app.openBooth('Mirror 1');

  await app.tapButton('Start');

  expect(await agent.receiveCommand()).toMatchObject({ type: 'start' });
  await expect(app.getButton('Edit')).toBeHidden();
});
