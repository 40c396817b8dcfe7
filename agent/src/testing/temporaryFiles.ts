import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { onTestFinished } from 'vitest';

/** The name has a space, as paths on a booth PC do. Removed when the test finishes. */
export async function createTemporaryDirectory() {
  const directory = await mkdtemp(path.join(tmpdir(), 'boothline test '));
  onTestFinished(() => rm(directory, { recursive: true, force: true }));
  return directory;
}

/** Writes an executable shell script to a new directory and returns its path. */
export async function createScript(body: string, fileName = 'booth.sh') {
  const scriptPath = path.join(await createTemporaryDirectory(), fileName);
  await writeFile(scriptPath, `#!/bin/sh\n${body}\n`, { mode: 0o755 });
  return scriptPath;
}
