import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { expect, test } from 'vitest';

import { PRINTER_ERROR_TEXTS } from '../printerErrors';
import { GUIDE_GROUPS, GUIDES } from './guides';
import GUIDE_SOURCES from './guideSources.json';
import { extractHrefs, parseHelpLink } from './helpLinks';

const ROOT = path.join(__dirname, '../../..');
const readFile = (...parts: string[]) => readFileSync(path.join(ROOT, ...parts), 'utf8');
const readDirectory = (directory: string) =>
  readdirSync(path.join(ROOT, directory)).map((name) => [name, readFile(directory, name)]);

test('guideSources.json is current; otherwise run npx tsx scripts/bundleGuides.ts', () => {
  const files = readDirectory('domain/guides').map(([name, text]) => [
    path.basename(name, '.md'),
    text.replaceAll('\r\n', '\n'),
  ]);

  expect(GUIDE_SOURCES).toEqual(Object.fromEntries(files));
});

test('each guide is in exactly one group', () => {
  expect(Object.values(GUIDE_GROUPS).flat().sort()).toEqual(Object.keys(GUIDES).sort());
});

test.each(Object.values(GUIDES))('$id has a one-line summary and distinct sections', (guide) => {
  const anchors = guide.sections.map(({ anchor }) => anchor);

  expect(guide.summary).toMatch(/^.{10,80}$/);
  expect(new Set(anchors).size).toBe(Math.max(anchors.length, 1));
  expect(guide.sections.filter(({ body }) => body === '' || body.includes('<!--'))).toEqual([]);
});

test('every link in the guides leads to an existing guide and section', () => {
  const hrefs = Object.values(GUIDE_SOURCES).flatMap(extractHrefs);

  expect(hrefs.length).toBeGreaterThan(20);
  expect(hrefs.filter((href) => parseHelpLink(href) === null)).toEqual([]);
});

test('every bold label is a text of the app, the setup page, the display or the album', () => {
  const directories = ['src/locales', 'agent/src/setup/page', 'agent/src/display', 'gallery/src'];
  const productText = [
    ...directories.flatMap((directory) =>
      readdirSync(path.join(ROOT, directory), { recursive: true, encoding: 'utf8' })
        .filter((name) => /(?<!\.test|help)\.(tsx?|html)$/.test(name))
        .map((name) => readFile(directory, name)),
    ),
    readFile('agent/buildAgent.ts'),
    JSON.stringify(PRINTER_ERROR_TEXTS),
  ].join('\n');
  const labels = Object.values(GUIDE_SOURCES)
    .flatMap((source) => Array.from(source.matchAll(/\*\*(.+?)\*\*/g), ([, label]) => label))
    // A label with a number is formatted at run time.
    .filter((label) => !/\d/.test(label));

  expect(labels.length).toBeGreaterThan(100);
  expect(labels.filter((label) => !productText.includes(label))).toEqual([]);
});

test.each([
  'https://example.com/lock.md',
  'tel:123',
  'missing.md',
  'lock.md#missing',
  'constructor.md',
  'booth:',
  'booth:a/b',
])('parseHelpLink refuses %s', (href) => expect(parseHelpLink(href)).toBeNull());
