import { mkdirSync, mkdtempSync, readFileSync, rmSync, utimesSync, writeFileSync } from 'node:fs';
import os from 'node:os';
import path from 'node:path';

import { afterEach, beforeEach, expect, it } from 'vitest';

import { openWorkingData } from './workingData';

let dataDirectory;
beforeEach(() => {
  dataDirectory = mkdtempSync(path.join(os.tmpdir(), 'boothline-data-'));
});
afterEach(() => rmSync(dataDirectory, { recursive: true }));

const getFilePaths = (data) => [
  path.join(data.emulatorDirectory, 'firebase-export-metadata.json'),
  path.join(data.boothsDirectory, 'fleet.json'),
];

/** Simulates a run that writes `runNumber` to both directories, as content and as mtime. */
function writeRun(runNumber: number) {
  const data = openWorkingData(dataDirectory);
  for (const filePath of getFilePaths(data)) {
    mkdirSync(path.dirname(filePath), { recursive: true });
    writeFileSync(filePath, String(runNumber));
    utimesSync(filePath, runNumber, runNumber);
  }
  return data;
}

function readNextRun() {
  return getFilePaths(openWorkingData(dataDirectory)).map((file) => readFileSync(file, 'utf8'));
}

it('starts from the last committed run', () => {
  for (const runNumber of [1, 2, 3]) writeRun(runNumber).commit();

  expect(readNextRun()).toEqual(['3', '3']);
});

it('discards the emulator and booth changes of a run that did not commit', () => {
  writeRun(1).commit();
  writeRun(2);

  expect(readNextRun()).toEqual(['1', '1']);
});

it('refuses to commit a run whose emulators did not export', () => {
  writeRun(1).commit();

  expect(() => openWorkingData(dataDirectory).commit()).toThrow('exported no data');
});
