import path from 'node:path';

import { build } from 'esbuild';
import { expect, test } from 'vitest';

import { bundleInputsPlugin, checkBundleInputs } from './bundleInputs';

test.each([
  'dev/backend/fakePush.ts',
  'agent/src/testing/fakeServer.ts',
  'src/services/haptics.test.ts',
  'e2e/support/fixtures.ts',
  'functions/catalog/designs/weddings.ts',
])('%s is refused', (inputPath) => {
  expect(() => checkBundleInputs(['index.ts', inputPath])).toThrow(inputPath);
});

test.each([
  'src/services/connection/deviceMonitor.ts',
  'node_modules/expo/src/dev/index.ts',
  'node_modules/rxjs/testing/index.js',
])('%s is accepted', (inputPath) => {
  expect(() => checkBundleInputs([inputPath])).not.toThrow();
});

test('an import from dev/ fails an esbuild build', async () => {
  const workingDirectory = path.resolve('agent');
  const result = build({
    absWorkingDir: workingDirectory,
    stdin: {
      contents: "export * from '../dev/backend/loopbackEnvironment'",
      resolveDir: workingDirectory,
    },
    bundle: true,
    write: false,
    logLevel: 'silent',
    plugins: [bundleInputsPlugin],
  });

  await expect(result).rejects.toThrow('must not contain dev/backend/loopbackEnvironment.ts');
});
