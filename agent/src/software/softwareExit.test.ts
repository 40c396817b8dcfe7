import { readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { systemClock } from '@boothline/domain';
import { describe, expect, onTestFinished, test } from 'vitest';

import { silentLogger } from '../../../dev/booths/silentLogger';
import { createAgent } from '../createAgent';
import { FakePowerControl } from '../../../dev/booths/fakePowerControl';
import { createLinuxProcessTable } from '../system/linux/linuxProcessTable';
import { FakeServer } from '../testing/fakeServer';
import { FakeStorage } from '../testing/fakeStorage';
import { createScript } from '../testing/temporaryFiles';
import { PAIRING_INPUT } from '../testing/testBooth';
import { ProcessBoothSoftware } from './processBoothSoftware';

const POLL_OPTIONS = { timeout: 15_000 };
const WAIT_FOR_TRIGGER = 'until [ -e trigger ]; do sleep 0.02; done';

function createSoftware(getExecutablePath: () => string) {
  const software = new ProcessBoothSoftware({
    processTable: createLinuxProcessTable(),
    logger: silentLogger,
    getExecutablePath,
    startupPeriodMs: 50,
  });
  onTestFinished(() => software.stop());
  return software;
}

const getSiblingPath = (scriptPath: string, name: string) =>
  path.join(path.dirname(scriptPath), name);

async function triggerExit(scriptPath: string, software: ProcessBoothSoftware) {
  await writeFile(getSiblingPath(scriptPath, 'trigger'), '');
  const isRunning = () => software.refresh().then(() => software.isRunning());
  await expect.poll(isRunning, POLL_OPTIONS).toBe(false);
}

describe.runIf(process.platform === 'linux')('with real processes', () => {
  test.each([
    ['exit 0', 'clean'],
    ['exit 3', 'crash'],
    ['kill -KILL $$', 'crash'],
  ])('"%s" is a %s exit', async (command, expectedExit) => {
    const scriptPath = await createScript(`${WAIT_FOR_TRIGGER}\n${command}`);
    const software = createSoftware(() => scriptPath);
    await software.start();
    await triggerExit(scriptPath, software);
    expect(software.getLastExit()).toBe(expectedExit);
  });

  test('the signal that stop sends is a requested exit', async () => {
    const scriptPath = await createScript(WAIT_FOR_TRIGGER);
    const software = createSoftware(() => scriptPath);
    await software.start();
    await software.stop();
    expect(software.getLastExit()).toBe('requested');
  });

  test('the exit of software that an earlier agent launched is unknown', async () => {
    const scriptPath = await createScript(`${WAIT_FOR_TRIGGER}\nexit 3`);
    await createSoftware(() => scriptPath).start();
    const software = createSoftware(() => scriptPath);
    await software.start();
    await triggerExit(scriptPath, software);
    expect(software.getLastExit()).toBe('unknown');
  });

  test('choosing other software is not a crash', async () => {
    const [firstPath, otherPath] = [await createScript(WAIT_FOR_TRIGGER), await createScript('')];
    let scriptPath = firstPath;
    const software = createSoftware(() => scriptPath);
    await software.start();
    scriptPath = otherPath;
    await triggerExit(firstPath, software);
    expect(software.getLastExit()).toBe('requested');
  });

  test('an agent launches software that keeps crashing 3 more times, then reports it', async () => {
    const scriptPath = await createScript(`echo x >> launches\n${WAIT_FOR_TRIGGER}\nexit 3`);
    const software = createSoftware(() => scriptPath);
    const server = new FakeServer();
    const agent = await createAgent({
      os: 'Linux',
      software,
      powerControl: new FakePowerControl(() => {}),
      createServerClient: server.createClient,
      storage: new FakeStorage(),
      templateDirectory: new FakeStorage(),
      wallClock: systemClock,
      monotonicClock: { now: () => performance.now() },
      logger: silentLogger,
    });
    onTestFinished(() => agent.stop());
    await agent.pair(PAIRING_INPUT);
    await software.start();

    await writeFile(getSiblingPath(scriptPath, 'trigger'), '');

    await expect.poll(() => server.heartbeats.at(-1)?.hasSoftwareCrashed, POLL_OPTIONS).toBe(true);
    expect(await readFile(getSiblingPath(scriptPath, 'launches'), 'utf8')).toBe('x\n'.repeat(4));
  });
});
