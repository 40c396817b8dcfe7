// Copies domain/guides/*.md into a module that Metro, esbuild and the test runners can import.
import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

const GUIDE_DIRECTORY = path.join(__dirname, '../domain/guides');
const OUTPUT_FILE = path.join(__dirname, '../domain/src/help/guideSources.json');

const entries = readdirSync(GUIDE_DIRECTORY)
  .filter((fileName) => fileName.endsWith('.md'))
  .sort()
  .map((fileName) => [
    path.basename(fileName, '.md'),
    readFileSync(path.join(GUIDE_DIRECTORY, fileName), 'utf8').replaceAll('\r\n', '\n'),
  ]);
writeFileSync(OUTPUT_FILE, `${JSON.stringify(Object.fromEntries(entries), null, 2)}\n`);
