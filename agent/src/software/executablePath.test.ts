import { chmod } from 'node:fs/promises';
import path from 'node:path';

import fc from 'fast-check';
import { expect, test } from 'vitest';

import { createScript } from '../testing/temporaryFiles';
import { executablePathSchema, normalizePastedPath } from './executablePath';

test('recovers a path from the ways in which it is pasted', () => {
  const windowsPath = fc.stringMatching(/^C:\\[\w '&()%$\\-]*\.exe$/);
  const quote = fc.constantFrom('', '"', "'");
  const padding = fc.constantFrom('', ' ', '\r\n', '\u202a');
  fc.assert(
    fc.property(windowsPath, quote, padding, (filePath, quote, padding) => {
      expect(normalizePastedPath(padding + quote + filePath + quote + padding)).toBe(filePath);
    }),
  );
});

test('accepts a quoted executable', async () => {
  const scriptPath = await createScript('');
  expect(await executablePathSchema.parseAsync(`"${scriptPath}"`)).toBe(scriptPath);
});

test.each([
  ['full path', () => 'booth.sh'],
  ['no file at that path', (scriptPath: string) => `${scriptPath}.missing`],
  ['a folder', path.dirname],
  ['a shortcut', () => createScript('', 'dslrBooth.lnk')],
  ['Node.js itself', () => process.execPath],
  ['not a program', (scriptPath: string) => chmod(scriptPath, 0o644).then(() => scriptPath)],
])('refuses with "%s"', async (expectedText, getInput) => {
  const input = await getInput(await createScript(''));
  await expect(executablePathSchema.parseAsync(input)).rejects.toThrow(expectedText);
});
