import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { chmod, copyFile, readFile, rm } from 'node:fs/promises';
import path from 'node:path';

import { describe, expect, onTestFinished, test, vi } from 'vitest';

import { silentLogger } from '../../../dev/booths/silentLogger';
import { createLinuxProcessTable } from '../system/linux/linuxProcessTable';
import { createScript, createTemporaryDirectory } from '../testing/temporaryFiles';
import { ProcessBoothSoftware } from './processBoothSoftware';

const processTable = { ...createLinuxProcessTable(), scanIntervalMs: 20 };
const LONG_RUNNING_BODY = 'sleep 60 &\nwait';

function createSoftware(executablePath: string | null, options = {}) {
  const software = new ProcessBoothSoftware({
    processTable,
    logger: silentLogger,
    getExecutablePath: () => executablePath,
    startupPeriodMs: 50,
    ...options,
  });
  onTestFinished(() => software.stop());
  return software;
}

async function launchByHand(file: string, args: string[] = [], cwd?: string) {
  const child = spawn(file, args, { cwd, stdio: 'ignore', detached: true });
  onTestFinished(() => {
    if (processTable.isAlive(child.pid)) process.kill(-child.pid, 'SIGKILL');
  });
  await once(child, 'spawn');
  return child;
}

async function createBinary() {
  const binaryPath = path.join(await createTemporaryDirectory(), 'sleep');
  await copyFile('/bin/sleep', binaryPath);
  return binaryPath;
}

/** Waits for a file that a script writes to its working directory. */
function readScriptOutput(scriptPath: string, fileName: string) {
  const filePath = path.join(path.dirname(scriptPath), fileName);
  return vi.waitUntil(() => readFile(filePath, 'utf8').catch(() => ''), 5000);
}

describe.runIf(process.platform === 'linux')('with real processes', () => {
  test('launches a script whose name has shell syntax, once', async () => {
    const scriptPath = await createScript(`echo x >> launches\n${LONG_RUNNING_BODY}`, 'a; $(b).sh');
    const software = createSoftware(scriptPath);
    await software.start();
    await software.start();
    expect(software.isRunning()).toBe(true);
    expect(await readScriptOutput(scriptPath, 'launches')).toBe('x\n');
  });

  test('lets the software close gracefully', async () => {
    const body = `trap 'echo saved > result; exit' TERM\necho x > ready\nwhile :; do sleep 0.05; done`;
    const scriptPath = await createScript(body);
    const software = createSoftware(scriptPath);
    await software.start();
    await readScriptOutput(scriptPath, 'ready');
    await software.stop();
    expect(await readScriptOutput(scriptPath, 'result')).toBe('saved\n');
  });

  test('forces software that ignores the request, with its children', async () => {
    const scriptPath = await createScript(`trap '' TERM\nsleep 60 &\necho $! > child\nwait`);
    const software = createSoftware(scriptPath, { exitTimeoutMs: 200 });
    await software.start();
    const childId = Number(await readScriptOutput(scriptPath, 'child'));
    await software.stop();
    expect([software.isRunning(), processTable.isAlive(childId)]).toEqual([false, false]);
  });

  test('notices at once that launched software exits', async () => {
    const scriptPath = await createScript('echo $$ > self\nexec sleep 60');
    const software = createSoftware(scriptPath);
    await software.start();
    process.kill(Number(await readScriptOutput(scriptPath, 'self')));
    await expect.poll(() => software.isRunning()).toBe(false);
  });

  test('adopts a script that an earlier agent launched and that used exec', async () => {
    const scriptPath = await createScript('exec sleep 60');
    await createSoftware(scriptPath).start();
    const software = createSoftware(scriptPath);
    await software.refresh();
    expect(software.isRunning()).toBe(true);
  });

  test('follows a script that is launched by hand from its directory', async () => {
    const scriptPath = await createScript(LONG_RUNNING_BODY);
    const software = createSoftware(scriptPath);
    const controller = new AbortController();
    onTestFinished(() => controller.abort());
    void software.watchProcesses(controller.signal);
    await launchByHand('./booth.sh', [], path.dirname(scriptPath));
    await expect.poll(() => software.isRunning()).toBe(true);
  });

  test('stops a binary that was already running, but not another with its name', async () => {
    const [binaryPath, otherPath] = [await createBinary(), await createBinary()];
    const children = [
      await launchByHand(binaryPath, ['60']),
      await launchByHand(otherPath, ['60']),
    ];
    await createSoftware(binaryPath).stop();
    expect(children.map(({ pid }) => processTable.isAlive(pid))).toEqual([false, true]);
  });

  test('leaves alone a program that only has the script open', async () => {
    const scriptPath = await createScript(LONG_RUNNING_BODY);
    const viewer = await launchByHand('tail', ['-f', scriptPath]);
    await createSoftware(scriptPath).stop();
    expect(processTable.isAlive(viewer.pid)).toBe(true);
  });

  test('fails with the exit code of software that exits at once', async () => {
    const software = createSoftware(await createScript('exit 3'), { startupPeriodMs: 5000 });
    await expect(software.start()).rejects.toThrow(/booth\.sh closed right after .*exit code 3/);
  });

  test.each([
    ['was not found', (scriptPath: string) => rm(scriptPath)],
    ['not allowed to open', (scriptPath: string) => chmod(scriptPath, 0o644)],
  ])('fails with "%s"', async (expectedText, damageScript) => {
    const scriptPath = await createScript(LONG_RUNNING_BODY);
    await damageScript(scriptPath);
    await expect(createSoftware(scriptPath).start()).rejects.toThrow(expectedText);
  });

  test('fails if no software is chosen', async () => {
    await expect(createSoftware(null).start()).rejects.toThrow('No booth software is chosen');
  });
});
