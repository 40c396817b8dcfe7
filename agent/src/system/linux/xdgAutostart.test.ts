import { readFile } from 'node:fs/promises';
import path from 'node:path';

import { expect, test } from 'vitest';

import { createTemporaryDirectory } from '../../testing/temporaryFiles';
import { createXdgAutostart } from './xdgAutostart';

test('is enabled between enable and disable', async () => {
  const autostart = createXdgAutostart(await createTemporaryDirectory());
  await autostart.enable(['node']);
  expect(await autostart.isEnabled()).toBe(true);
  await autostart.disable();
  expect(await autostart.isEnabled()).toBe(false);
});

test('escapes the characters that a desktop entry reserves', async () => {
  const configHome = await createTemporaryDirectory();
  await createXdgAutostart(configHome).enable(['/my apps/node', '100% "$a"\nb']);
  const entry = await readFile(path.join(configHome, 'autostart', 'boothline.desktop'), 'utf8');
  expect(entry.split('\n')).toContain(String.raw`Exec="/my apps/node" "100%% \\"\\$a\\"\nb"`);
});
