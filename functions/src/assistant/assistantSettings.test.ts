import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { expect, onTestFinished, test } from 'vitest';

import { readConfiguration } from '../configuration';
import { createAssistant, getAssistantSecretNames } from './assistantSettings';
import { guideAssistant } from './guideAssistant';

const URL_LINE = 'ASSISTANT_URL="https://model.example.com/v1/chat/completions"';

test.each([
  [{}, []],
  [{ '.env': `# ${URL_LINE}` }, []],
  [{ '.env.other': URL_LINE }, []],
  [{ '.env': URL_LINE, '.env.project': 'ASSISTANT_URL=' }, []],
  [{ '.env': URL_LINE }, ['ASSISTANT_API_KEY']],
  [{ '.env.project': URL_LINE }, ['ASSISTANT_API_KEY']],
])('the files %j declare the secrets %j', (files, expectedNames) => {
  const directory = mkdtempSync(path.join(tmpdir(), 'assistant-'));
  onTestFinished(() => rmSync(directory, { recursive: true }));
  for (const [name, text] of Object.entries(files)) writeFileSync(path.join(directory, name), text);

  expect(getAssistantSecretNames(directory, 'project')).toEqual(expectedNames);
});

test('uses guide search without ASSISTANT_URL', () => {
  expect(createAssistant({})).toBe(guideAssistant);
});

test('refuses ASSISTANT_URL without TLS outside loopback', () => {
  expect(() => readConfiguration({ ASSISTANT_URL: 'http://model.example.com/v1' })).toThrow(
    'ASSISTANT_URL must be an https:// URL',
  );
});
