import { afterEach, beforeEach, expect, onTestFinished, test, vi } from 'vitest';

import { IDLE_TIMEOUT_MS, LineProcess, RESPAWN_DELAY_MS } from './lineProcess';
import { PROGRAM_TIMEOUT_MS } from './runProgram';

const PRINT_PROCESS_ID = 'process.stdin.on("data", () => console.log(process.pid))';

function createProcess(script: string, file = process.execPath) {
  const lineProcess = new LineProcess({ file, args: ['-e', script] });
  onTestFinished(() => lineProcess.stop());
  return lineProcess;
}

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

test('answers concurrent requests from one process', async () => {
  const lineProcess = createProcess(PRINT_PROCESS_ID);
  const [first, second] = await Promise.all([lineProcess.requestLine(), lineProcess.requestLine()]);
  expect(first).toMatch(/^\d+$/);
  expect(second).toBe(first);
});

test('ends an idle process', async () => {
  const lineProcess = createProcess(PRINT_PROCESS_ID);
  const firstProcessId = await lineProcess.requestLine();
  vi.advanceTimersByTime(IDLE_TIMEOUT_MS);
  expect(await lineProcess.requestLine()).not.toBe(firstProcessId);
});

test('times out when the process does not answer', async () => {
  const request = createProcess('process.stdin.resume()').requestLine();
  await Promise.all([
    expect(request).rejects.toThrow('timed out'),
    vi.advanceTimersByTimeAsync(PROGRAM_TIMEOUT_MS),
  ]);
});

test.each([process.execPath, '/no/such/program'])(
  'waits before it starts a failed %s again',
  async (file) => {
    const lineProcess = createProcess('', file);
    await expect(lineProcess.requestLine()).rejects.toThrow('without a response');
    await expect(lineProcess.requestLine()).rejects.toThrow('failed less than');
    vi.advanceTimersByTime(RESPAWN_DELAY_MS);
    await expect(lineProcess.requestLine()).rejects.toThrow('without a response');
  },
);
