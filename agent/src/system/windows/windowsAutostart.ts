import { OperatorError } from '../../errors';
import type { Autostart } from '../platform';
import type { RunProgram } from '../runProgram';
import { readRegistryValue } from './registry';

const RUN_KEY = String.raw`HKCU\Software\Microsoft\Windows\CurrentVersion\Run`;
/** Holds Task Manager's switch for each Run entry. An odd first byte means disabled. */
const APPROVAL_KEY = String.raw`HKCU\Software\Microsoft\Windows\CurrentVersion\Explorer\StartupApproved\Run`;
const VALUE_NAME = 'Boothline';
const RUN_COMMAND_MAX_LENGTH = 260;

export function createWindowsAutostart(runProgram: RunProgram): Autostart {
  const readValue = (key: string): Promise<string | null> =>
    readRegistryValue(runProgram, key, VALUE_NAME);

  async function deleteValue(key: string): Promise<void> {
    if ((await readValue(key)) === null) return;
    await runProgram('reg.exe', ['delete', key, '/v', VALUE_NAME, '/f']);
  }

  return {
    async isEnabled() {
      if ((await readValue(RUN_KEY)) === null) return false;
      const approval = (await readValue(APPROVAL_KEY)) ?? '00';
      return parseInt(approval.slice(0, 2), 16) % 2 === 0;
    },
    async enable(commandLine) {
      // A Windows path cannot contain a quote. A trailing backslash would escape the closing one.
      const command = commandLine.map((part) => `"${part.replace(/\\$/, '\\\\')}"`).join(' ');
      if (command.length > RUN_COMMAND_MAX_LENGTH) {
        throw new OperatorError('Move Boothline to a folder with a shorter path, then try again.');
      }
      await runProgram('reg.exe', ['add', RUN_KEY, '/v', VALUE_NAME, '/d', command, '/f']);
      await deleteValue(APPROVAL_KEY);
    },
    disable: () => deleteValue(RUN_KEY),
  };
}
