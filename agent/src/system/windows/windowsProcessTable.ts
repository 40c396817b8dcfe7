import { realpath } from 'node:fs/promises';
import path from 'node:path';

import { SECOND_MS } from '@boothline/domain';

import { getErrorCode } from '../../errors';
import type { ProcessTable } from '../../software/processTable';
import { getPowerShellArguments, type RunProgram } from '../runProgram';

/**
 * Prints the ID of each process whose executable is at either path, ignoring case. Windows hides
 * the path of an elevated process, so that one matches by name. The agent cannot end it.
 */
const FIND_BY_PATH_SCRIPT =
  'Get-CimInstance Win32_Process | Where-Object { $_.ExecutablePath -in $env:BOOTHLINE_PATH, $env:BOOTHLINE_REAL_PATH -or (-not $_.ExecutablePath -and $_.Name -eq $env:BOOTHLINE_NAME) } | ForEach-Object { $_.ProcessId }';

/**
 * Prints the exit code of the oldest process, since any others are its helpers. `ExitCode` needs a
 * handle that was opened before the exit. `get_Handle()` throws for an elevated process, whereas
 * PowerShell would turn the error of the `Handle` property into null.
 */
const WAIT_FOR_EXIT_SCRIPT = [
  `$ErrorActionPreference = 'Stop'`,
  `$processes = Get-Process -Id $env:BOOTHLINE_PROCESS_IDS.Split(',') -ErrorAction SilentlyContinue`,
  '$process = $processes | Sort-Object StartTime | Select-Object -First 1',
  '[void]$process.get_Handle()',
  '$process.WaitForExit()',
  '$process.ExitCode',
].join('; ');

export function createWindowsProcessTable(runProgram: RunProgram): ProcessTable {
  let lastScan = { key: '', processIds: [] as number[] };

  /** Rows are `"name","pid",…`. Any other line is the localized notice that nothing matched. */
  async function findByImageName(imageName: string): Promise<number[]> {
    const filter = `IMAGENAME eq ${imageName}`;
    const output = await runProgram('tasklist.exe', ['/FI', filter, '/FO', 'CSV', '/NH']);
    return [...output.matchAll(/^"[^"]*","(\d+)"/gm)].map((match) => Number(match[1]));
  }

  async function findByPath(executablePath: string): Promise<number[]> {
    const output = await runProgram('powershell.exe', getPowerShellArguments(FIND_BY_PATH_SCRIPT), {
      BOOTHLINE_NAME: path.win32.basename(executablePath),
      BOOTHLINE_PATH: executablePath,
      BOOTHLINE_REAL_PATH: await realpath(executablePath).catch(() => executablePath),
    });
    return (output.match(/\d+/g) ?? []).map(Number);
  }

  return {
    scanIntervalMs: 15 * SECOND_MS,
    /** PowerShell is slow to start, so it runs only when the processes of that name change. */
    async findProcesses(executablePath) {
      const candidateIds = await findByImageName(path.win32.basename(executablePath));
      if (candidateIds.length === 0) return [];
      const key = [executablePath, ...candidateIds].join();
      if (key !== lastScan.key) lastScan = { key, processIds: await findByPath(executablePath) };
      return lastScan.processIds;
    },
    /** Windows ends this PowerShell with the agent, because it is not spawned detached. */
    async waitForExitCode(processIds) {
      const args = getPowerShellArguments(WAIT_FOR_EXIT_SCRIPT);
      const environment = { BOOTHLINE_PROCESS_IDS: processIds.join() };
      const output = await runProgram('powershell.exe', args, environment, 0);
      const exitCode = parseInt(output, 10);
      if (Number.isNaN(exitCode)) throw new Error(`Expected an exit code, received "${output}"`);
      return exitCode;
    },
    isAlive(processId) {
      try {
        return process.kill(processId, 0);
      } catch (error) {
        return getErrorCode(error) === 'EPERM';
      }
    },
    async requestExit(processId) {
      await runProgram('taskkill.exe', ['/PID', String(processId)]);
    },
    async forceExit(processId) {
      await runProgram('taskkill.exe', ['/PID', String(processId), '/T', '/F']);
    },
  };
}
