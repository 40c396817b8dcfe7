import { homedir, version } from 'node:os';
import path from 'node:path';

import { SECOND_MS } from '@boothline/domain';

import { createSpoolerQueue, SPOOLER_CALL } from '../../printer/spooler/spoolerQueue';
import { LineProcess } from '../lineProcess';
import type { Platform } from '../platform';
import { getPowerShellArguments, type RunProgram } from '../runProgram';
import { readRegistryValue } from './registry';
import { createWindowsAutostart } from './windowsAutostart';
import { readWindowsLocation } from './windowsLocation';
import { createWindowsProcessTable } from './windowsProcessTable';
import { createWindowsUsbBus } from './windowsUsbBus';

const STATUS_FILE_PATH = String.raw`C:\DNP\HotFolderPrint\Logs\printer_status.txt`;
const WINLOGON_KEY = String.raw`HKLM\SOFTWARE\Microsoft\Windows NT\CurrentVersion\Winlogon`;
const BOOT_ID_KEY = String.raw`HKLM\SYSTEM\CurrentControlSet\Control\Session Manager\Memory Management\PrefetchParameters`;

/** The flags are ES_CONTINUOUS, ES_DISPLAY_REQUIRED and ES_SYSTEM_REQUIRED. */
const KEEP_AWAKE_SCRIPT = [
  `$signature = '[DllImport("kernel32.dll")] public static extern uint SetThreadExecutionState(uint flags);'`,
  '$power = Add-Type -MemberDefinition $signature -Name Power -Namespace Boothline -PassThru',
  `if (-not $power::SetThreadExecutionState([uint32]'0x80000003')) { exit 1 }`,
  '[void][Console]::In.ReadToEnd()',
].join('; ');

export function createWindowsPlatform(runProgram: RunProgram): Platform {
  const localAppData = process.env.LOCALAPPDATA ?? path.join(homedir(), 'AppData', 'Local');
  return {
    defaultStateDirectory: path.join(localAppData, 'Boothline'),
    processTable: createWindowsProcessTable(runProgram),
    autostart: createWindowsAutostart(runProgram),
    keepAwakeCall: { file: 'powershell.exe', args: getPowerShellArguments(KEEP_AWAKE_SCRIPT) },
    browserProgram: 'explorer.exe',
    readLocation: () => readWindowsLocation(runProgram),
    getPrinting: () => ({
      statusFilePath: STATUS_FILE_PATH,
      spooler: createSpoolerQueue(new LineProcess(SPOOLER_CALL)),
      usbBus: createWindowsUsbBus(runProgram),
    }),
    getPowerCall: (action, delayMs) => ({
      file: 'shutdown.exe',
      // Without /f, an open program can block the action.
      args: [action === 'restart' ? '/r' : '/s', '/f', '/t', String(delayMs / SECOND_MS)],
    }),
    readBootId: () => readRegistryValue(runProgram, BOOT_ID_KEY, 'BootId'),
    readOsName: async () => version(),
    hasAutomaticLogon: async () =>
      (await readRegistryValue(runProgram, WINLOGON_KEY, 'AutoAdminLogon')) === '1',
  };
}
