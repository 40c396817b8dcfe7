import { expect, onTestFinished, test, vi } from 'vitest';

import { createLinuxPlatform } from '../system/linux/linuxPlatform';
import { createWindowsPlatform } from '../system/windows/windowsPlatform';
import { createSystemPowerControl } from './systemPowerControl';

const PLATFORMS = { windows: createWindowsPlatform(async () => ''), linux: createLinuxPlatform() };

test.each([
  ['windows', 'restart', /^shutdown\.exe \/r \/f \/t 15$/],
  ['windows', 'shutdown', /^shutdown\.exe \/s \/f \/t 15$/],
  ['linux', 'restart', /^busctl call .* ScheduleShutdown st reboot 16000000$/],
  ['linux', 'shutdown', /^busctl call .* ScheduleShutdown st poweroff 16000000$/],
] as const)('schedules a delayed action on %s for %s', async (platformName, action, expected) => {
  vi.setSystemTime(1000);
  onTestFinished(() => void vi.useRealTimers());
  const runProgram = vi.fn(async () => '');
  await (await createSystemPowerControl(PLATFORMS[platformName], runProgram)).schedule(action);
  expect(runProgram.mock.calls.flat(2).join(' ')).toMatch(expected);
});

test('words a refusal for the operator', async () => {
  const runProgram = vi.fn().mockRejectedValue(new Error('Access is denied.(5)'));
  const powerControl = await createSystemPowerControl(PLATFORMS.windows, runProgram);
  await expect(powerControl.schedule('restart')).rejects.toThrow('refused to restart');
});
