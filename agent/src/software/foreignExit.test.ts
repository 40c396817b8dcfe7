// Software that the agent did not launch, on the Windows process table with mocked programs.
import { expect, onTestFinished, test, vi } from 'vitest';

import { silentLogger } from '../../../dev/booths/silentLogger';
import { createWindowsProcessTable } from '../system/windows/windowsProcessTable';
import { advanceTime } from '../testing/testBooth';
import { ProcessBoothSoftware } from './processBoothSoftware';

const EXIT_TIMEOUT_MS = 1000;

vi.mock('node:fs/promises', () => ({ realpath: async (filePath: string) => filePath }));

async function openSoftwareByHand() {
  vi.useFakeTimers();
  onTestFinished(() => void vi.useRealTimers());
  let processIds = [412];
  const watchers: { resolve(output: string): void; reject(error: Error): void }[] = [];
  const processTable = createWindowsProcessTable(async (file, args) => {
    if (file === 'tasklist.exe') return processIds.map((id) => `"a.exe","${id}"`).join('\r\n');
    if (!args.join().includes('WaitForExit')) return processIds.join('\r\n');
    return new Promise((resolve, reject) => watchers.push({ resolve, reject }));
  });
  const software = new ProcessBoothSoftware({
    processTable,
    logger: silentLogger,
    getExecutablePath: () => String.raw`C:\a.exe`,
    exitTimeoutMs: EXIT_TIMEOUT_MS,
  });
  await software.refresh();
  const setProcessIds = (ids: number[]) => (processIds = ids);

  /** Ends the watched process, whose watcher prints `output`. */
  async function endProcess(output: string, remainingIds: number[] = []) {
    setProcessIds(remainingIds);
    watchers.at(-1)?.resolve(output);
    await advanceTime();
  }
  return { software, watchers, setProcessIds, endProcess };
}

test.each([
  ['0', 'clean'],
  ['3', 'crash'],
  ['-1073741819', 'crash'],
])('exit code %s is a %s exit, without waiting for a scan', async (exitCode, expectedExit) => {
  const { software, endProcess } = await openSoftwareByHand();
  await endProcess(`${exitCode}\r\n`);
  expect([software.isRunning(), software.getLastExit()]).toEqual([false, expectedExit]);
});

test('a scan that finds the software gone waits for the exit code', async () => {
  const { software, setProcessIds, endProcess } = await openSoftwareByHand();
  setProcessIds([]);
  void software.refresh();
  await advanceTime();
  await endProcess('0');
  expect(software.getLastExit()).toBe('clean');
});

test('empty output is not exit code 0', async () => {
  const { software, endProcess } = await openSoftwareByHand();
  await endProcess('\r\n');
  await software.refresh();
  expect([software.isRunning(), software.getLastExit()]).toEqual([false, 'unknown']);
});

test('a process that denies a handle is asked once, and its exit is unknown', async () => {
  const { software, watchers, setProcessIds } = await openSoftwareByHand();
  watchers[0].reject(new Error('Access is denied'));
  await advanceTime(2 * EXIT_TIMEOUT_MS);
  await software.refresh();
  setProcessIds([]);
  await software.refresh();
  expect([watchers.length, software.getLastExit()]).toEqual([1, 'unknown']);
});

test('a helper process that closes shortly after a clean exit leaves it clean', async () => {
  const { software, setProcessIds, endProcess } = await openSoftwareByHand();
  await endProcess('0', [977]);
  setProcessIds([]);
  await advanceTime(EXIT_TIMEOUT_MS);
  expect([software.isRunning(), software.getLastExit()]).toEqual([false, 'clean']);
});

test('software that restarts itself is judged by its new process', async () => {
  const { software, endProcess } = await openSoftwareByHand();
  await endProcess('0', [977]);
  await advanceTime(EXIT_TIMEOUT_MS);
  await endProcess('3');
  expect(software.getLastExit()).toBe('crash');
});
