import { mkdirSync, mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import os from 'node:os';
import path from 'node:path';

import { afterEach, beforeEach, expect, it } from 'vitest';

import { openWorkingData } from './workingData';

let dataDirectory;
beforeEach(() => {
  dataDirectory = mkdtempSync(path.join(os.tmpdir(), 'boothline-data-'));
});
afterEach(() => rmSync(dataDirectory, { recursive: true }));

function writeRun(content: string) {
  const data = openWorkingData(dataDirectory);
  for (const directory of [data.emulatorDirectory, data.boothsDirectory]) {
    mkdirSync(directory, { recursive: true });
    writeFileSync(path.join(directory, 'state'), content);
  }
  return data;
}

function readNextRun() {
  const data = openWorkingData(dataDirectory);
  return [data.emulatorDirectory, data.boothsDirectory].map((directory) =>
    readFileSync(path.join(directory, 'state'), 'utf8'),
  );
}

it('starts from the last committed run', () => {
  for (const content of ['first', 'second', 'third']) writeRun(content).commit();

  expect(readNextRun()).toEqual(['third', 'third']);
});

it('discards the emulator and booth changes of a run that did not commit', () => {
  writeRun('committed').commit();
  writeRun('killed');

  expect(readNextRun()).toEqual(['committed', 'committed']);
});
