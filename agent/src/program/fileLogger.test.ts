import { readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { expect, test, vi } from 'vitest';

import { createTemporaryDirectory } from '../testing/temporaryFiles';
import { createFileLogger, LOG_MAX_BYTES } from './fileLogger';

test('starts a new file when the log is full', async () => {
  vi.spyOn(console, 'log').mockImplementation(() => {});
  const logPath = path.join(await createTemporaryDirectory(), 'agent.log');
  await writeFile(logPath, Buffer.alloc(LOG_MAX_BYTES));
  const logger = createFileLogger(logPath);
  logger.info('first');
  logger.info('second');
  expect(await readFile(logPath, 'utf8')).toMatch(/^\S+ INFO second\n$/);
});
