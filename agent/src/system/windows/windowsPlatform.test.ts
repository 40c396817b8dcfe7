// These tests check the calls and the parsing against a mock. They run no Windows program.
import { expect, test, vi } from 'vitest';

import { createWindowsPlatform } from './windowsPlatform';

const BOOTH_PATH = String.raw`C:\Ann's $booth\dslrBooth.exe`;
const TASKLIST_OUTPUT = [412, 977]
  .map((id) => `"dslrBooth.exe","${id}","Console","1","9,216 K"\r\n`)
  .join('');

function createPlatform(getOutput: (file: string, args: string[]) => string) {
  const runProgram = vi.fn(async (file: string, args: string[]) => getOutput(file, args));
  const getCalls = (expectedFile: string) =>
    runProgram.mock.calls.filter(([file]) => file === expectedFile);
  return { ...createWindowsPlatform(runProgram), getCalls };
}

const formatRegistryValue = (type: string, data: string) =>
  `\r\nHKEY_LOCAL_MACHINE\\Key\r\n    Name    ${type}    ${data}\r\n\r\n`;

const listBoothProcesses = (file: string) =>
  file === 'tasklist.exe' ? TASKLIST_OUTPUT : '977\r\n';

test('verifies processes by path, once while they stay the same', async () => {
  const { processTable, getCalls } = createPlatform(listBoothProcesses);
  await processTable.findProcesses(BOOTH_PATH);
  expect(await processTable.findProcesses(BOOTH_PATH)).toEqual([977]);
  expect(getCalls('powershell.exe')).toHaveLength(1);
});

test("keeps the executable's path out of the PowerShell source", async () => {
  const { processTable, getCalls } = createPlatform(listBoothProcesses);
  await processTable.findProcesses(BOOTH_PATH);
  const [[, args, environment]] = getCalls('powershell.exe');
  expect(args.join(' ')).not.toContain('dslrBooth');
  expect(environment).toMatchObject({ BOOTHLINE_PATH: BOOTH_PATH });
});

test('starts no PowerShell while the software is closed', async () => {
  const { processTable, getCalls } = createPlatform(() => 'INFO: No tasks are running.\r\n');
  expect(await processTable.findProcesses(BOOTH_PATH)).toEqual([]);
  expect(getCalls('powershell.exe')).toEqual([]);
});

test.each([
  ['1', true],
  ['0', false],
])('reads AutoAdminLogon %s', async (data, expected) => {
  const platform = createPlatform(() => formatRegistryValue('REG_SZ', data));
  expect(await platform.hasAutomaticLogon()).toBe(expected);
});

test.each([
  ['020000', true],
  ['030000', false],
])("follows Task Manager's startup switch %s", async (approval, expected) => {
  const { autostart } = createPlatform((_file, [, key]) =>
    formatRegistryValue('REG_BINARY', key.includes('StartupApproved') ? approval : 'node'),
  );
  expect(await autostart.isEnabled()).toBe(expected);
});

test.each([
  ['51.507400 -0.127800\r\n', { lat: 51.5074, lng: -0.1278 }],
  ['NaN NaN\r\n', null],
  ['', null],
])('reads the location %j', async (output, expected) => {
  expect(await createPlatform(() => output).readLocation()).toEqual(expected);
});

test('derives the path of a USB printer from its instance ID', async () => {
  const instanceId = String.raw`USB\VID_1343&PID_000A\CX2A0001`;
  const { usbBus } = createPlatform(() => formatRegistryValue('REG_SZ', instanceId)).getPrinting();
  expect(await usbBus.listDevices()).toEqual([
    {
      usbId: '1343:000a',
      path: String.raw`\\?\USB#VID_1343&PID_000A#CX2A0001#{28d78fad-5a12-11d1-ae5b-0000f803a8c2}`,
    },
  ]);
});

test('quotes each part of the logon command', async () => {
  const { autostart, getCalls } = createPlatform(() => '');
  await autostart.enable([String.raw`C:\Program Files\node.exe`, 'D:\\']);
  expect(getCalls('reg.exe')[0][1]).toContain(String.raw`"C:\Program Files\node.exe" "D:\\"`);
});

test('refuses a logon command that is too long for the Run key', async () => {
  const { autostart } = createPlatform(() => '');
  await expect(autostart.enable(['x'.repeat(260)])).rejects.toThrow('shorter path');
});
