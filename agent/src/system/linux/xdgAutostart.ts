import { mkdir, readFile, rm } from 'node:fs/promises';
import path from 'node:path';

import writeFileAtomic from 'write-file-atomic';

import type { Autostart } from '../platform';

/** Applies the Desktop Entry specification's argument quoting, then its string escaping. */
function quoteExecArgument(argument: string): string {
  const quoted = `"${argument.replace(/["`$\\]/g, '\\$&').replaceAll('%', '%%')}"`;
  return quoted.replaceAll('\\', '\\\\').replaceAll('\n', '\\n');
}

export function createXdgAutostart(configHome: string): Autostart {
  const entryPath = path.join(configHome, 'autostart', 'boothline.desktop');
  return {
    isEnabled: () =>
      readFile(entryPath, 'utf8').then(
        (entry) => !/^(Hidden=true|X-GNOME-Autostart-enabled=false)$/m.test(entry),
        () => false,
      ),
    async enable(commandLine) {
      const command = commandLine.map(quoteExecArgument).join(' ');
      const entry = `[Desktop Entry]\nType=Application\nName=Boothline\nExec=${command}\n`;
      await mkdir(path.dirname(entryPath), { recursive: true });
      await writeFileAtomic(entryPath, entry);
    },
    disable: () => rm(entryPath, { force: true }),
  };
}
