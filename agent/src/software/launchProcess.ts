import { spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';

import { getErrorCode, OperatorError } from '../errors';
import { SOFTWARE_PATH_VARIABLE } from './processTable';

function getLaunchErrorText(error: unknown, fileName: string): string {
  switch (getErrorCode(error)) {
    case 'ENOENT':
      return `${fileName} was not found. Check the booth software on the booth PC's setup page.`;
    case 'EACCES':
      return `Boothline is not allowed to open ${fileName}. It must run without administrator rights.`;
    default:
      return `${fileName} could not be opened. Try opening it at the booth.`;
  }
}

/** Spawns the executable detached, so that it outlives the agent. Rejects with an `OperatorError`. */
export async function launchProcess(executablePath: string): Promise<ChildProcess> {
  try {
    const child = spawn(executablePath, [], {
      cwd: path.dirname(executablePath),
      env: { ...process.env, [SOFTWARE_PATH_VARIABLE]: executablePath },
      detached: true,
      stdio: 'ignore',
    });
    child.unref();
    await once(child, 'spawn');
    return child;
  } catch (cause) {
    throw new OperatorError(getLaunchErrorText(cause, path.basename(executablePath)), { cause });
  }
}
