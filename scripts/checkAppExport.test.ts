import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { expect, onTestFinished, test } from 'vitest';

import { checkAppExport, MAX_BUNDLE_BYTES } from './checkAppExport';

function writeExport({ sources = ['/index.ts'], byteCount = 1 }) {
  const directory = mkdtempSync(path.join(tmpdir(), 'boothline-export-'));
  onTestFinished(() => rmSync(directory, { recursive: true }));
  const metadata = { fileMetadata: { ios: { bundle: 'index.hbc' } } };
  writeFileSync(path.join(directory, 'metadata.json'), JSON.stringify(metadata));
  writeFileSync(path.join(directory, 'index.hbc'), Buffer.alloc(byteCount));
  writeFileSync(path.join(directory, 'index.hbc.map'), JSON.stringify({ sources }));
  return directory;
}

test('a bundle at the size limit passes', () => {
  const directory = writeExport({ byteCount: MAX_BUNDLE_BYTES });
  expect(checkAppExport(directory, 'ios')).toBe(MAX_BUNDLE_BYTES);
});

test('a bundle over the size limit fails', () => {
  const directory = writeExport({ byteCount: MAX_BUNDLE_BYTES + 1 });
  expect(() => checkAppExport(directory, 'ios')).toThrow('at most 9000000 bytes');
});

test('a bundle with a source from dev/ fails', () => {
  const directory = writeExport({ sources: ['/index.ts', '/dev/app/index.ts'] });
  expect(() => checkAppExport(directory, 'ios')).toThrow('must not contain dev/app/index.ts');
});

test('a source map whose paths have an unknown base fails', () => {
  const directory = writeExport({ sources: ['/checkout/index.ts'] });
  expect(() => checkAppExport(directory, 'ios')).toThrow('must include /index.ts');
});
