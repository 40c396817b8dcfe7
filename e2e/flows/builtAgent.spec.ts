import { existsSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { startBuiltAgent } from '../support/builtAgent';
import { expect, test } from '../support/fixtures';

const BOOTH_SOFTWARE = `#!${process.execPath}
require('node:fs').writeFileSync(__filename + '.pid', String(process.pid));
setTimeout(() => {}, 120_000);
`;

function isProcessRunning(processId: number) {
  try {
    return process.kill(processId, 0);
  } catch {
    return false;
  }
}

test('the built agent starts and stops a real process from a tap', async ({
  app,
  context,
  backend,
  email,
}) => {
  const agent = await startBuiltAgent(backend.agentUrl);
  try {
    const softwarePath = path.join(agent.directory, 'booth software');
    writeFileSync(softwarePath, BOOTH_SOFTWARE, { mode: 0o755 });
    await app.signIn(email);
    await app.tapButton('Add Booth');
    const code = await app.readPairingCode();

    const setupPage = await context.newPage();
    await setupPage.goto(agent.setupUrl);
    await setupPage.getByRole('textbox', { name: 'Pairing code' }).fill(code.toLowerCase());
    await setupPage.getByRole('textbox', { name: 'Booth name' }).fill('Mirror 1');
    await setupPage.getByRole('textbox', { name: 'Booth software' }).fill(softwarePath);
    await setupPage.getByRole('button', { name: 'Pair booth' }).click();
    await expect(setupPage.getByText('Connected', { exact: true })).toBeVisible();
    await setupPage.close();

    await app.tapButton('Start');
    await expect(app.getText(/^Start done/)).toBeVisible();
    await expect.poll(() => existsSync(`${softwarePath}.pid`)).toBe(true);
    const processId = Number(readFileSync(`${softwarePath}.pid`, 'utf8'));
    expect(isProcessRunning(processId)).toBe(true);

    await app.tapButton('Stop');
    await expect(app.getText('Stopped')).toBeVisible();
    expect(isProcessRunning(processId)).toBe(false);
  } finally {
    await agent.stop();
  }
});
