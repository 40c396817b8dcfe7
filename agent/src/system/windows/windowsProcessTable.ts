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
