import { readdirSync, readFileSync, readlinkSync, realpathSync } from 'node:fs';
import path from 'node:path';

import { SECOND_MS } from '@boothline/domain';

import { SOFTWARE_PATH_VARIABLE, type ProcessTable } from '../../software/processTable';
import { getScriptArgument, readInterpreterName } from './shebang';

interface ProcessEntry {
  processId: number;
  parentId: number;
  sessionId: number;
}

const KERNEL_THREAD_PARENT_ID = 2;

/** A process may exit at any moment or belong to another user, so a failed read yields null. */
function tryRead<Value>(read: () => Value): Value | null {
  try {
    return read();
  } catch {
    return null;
  }
}

/** `/proc` is in memory, where a synchronous read costs a fraction of an asynchronous one. */
function readProcessFile(processId: number, fileName: string): string {
  return tryRead(() => readFileSync(`/proc/${processId}/${fileName}`, 'utf8')) ?? '';
}

/** Returns null for a process that has exited, including a zombie. */
function readProcessEntry(processId: number): ProcessEntry | null {
  const stat = readProcessFile(processId, 'stat');
  const [state, parentId, , sessionId] = stat.slice(stat.lastIndexOf(')') + 2).split(' ');
  if (!state || state === 'Z') return null;
  return { processId, parentId: Number(parentId), sessionId: Number(sessionId) };
}

function listProcesses(): ProcessEntry[] {
  return readdirSync('/proc')
    .filter((name) => /^\d+$/.test(name))
    .flatMap((name) => readProcessEntry(Number(name)) ?? [])
    .filter(({ parentId }) => parentId !== KERNEL_THREAD_PARENT_ID);
}

function isRunningBinary(processId: number, realPath: string): boolean {
  const target = tryRead(() => readlinkSync(`/proc/${processId}/exe`));
  return target === realPath || target === `${realPath} (deleted)`;
}

function isRunningScript(processId: number, realPath: string, interpreterName: string): boolean {
  const commandLine = readProcessFile(processId, 'cmdline').split('\0');
  const script = getScriptArgument(commandLine, interpreterName);
  if (!script) return false;
  const scriptPath = path.isAbsolute(script) ? script : `/proc/${processId}/cwd/${script}`;
  return tryRead(() => realpathSync.native(scriptPath)) === realPath;
}

/** Recognizes a launched script even after it has replaced itself with `exec`. */
function wasLaunchedAs({ processId, sessionId }: ProcessEntry, executablePath: string): boolean {
  if (processId !== sessionId) return false;
  const variables = readProcessFile(processId, 'environ').split('\0');
  return variables.includes(`${SOFTWARE_PATH_VARIABLE}=${executablePath}`);
}

async function findProcesses(executablePath: string): Promise<number[]> {
  const realPath = tryRead(() => realpathSync.native(executablePath)) ?? executablePath;
  const interpreterName = await readInterpreterName(realPath);
  const isMatch = (entry: ProcessEntry): boolean =>
    interpreterName
      ? isRunningScript(entry.processId, realPath, interpreterName) ||
        wasLaunchedAs(entry, executablePath)
      : isRunningBinary(entry.processId, realPath);

  const entries = listProcesses();
  const processIds = new Set(entries.filter(isMatch).map(({ processId }) => processId));
  // Iterating a Set also visits the items added meanwhile, so this collects all descendants.
  for (const processId of processIds) {
    for (const entry of entries) if (entry.parentId === processId) processIds.add(entry.processId);
  }
  return [...processIds];
}

export function createLinuxProcessTable(): ProcessTable {
  return {
    scanIntervalMs: 5 * SECOND_MS,
    findProcesses,
    isAlive: (processId) => readProcessEntry(processId) !== null,
    requestExit: async (processId) => void process.kill(processId, 'SIGTERM'),
    forceExit: async (processId) => void process.kill(processId, 'SIGKILL'),
  };
}
