import { availableParallelism } from 'node:os';

import { defineConfig } from 'vitest/config';

const EMULATOR_TESTS = ['**/*.emulator.test.ts'];
/** These need programs beyond the README's prerequisites, which `.ci/run` installs. */
const SYSTEM_TESTS = ['**/*.system.test.ts'];
const EXCLUDED = ['**/node_modules/**', '**/dist/**'];

/** A worker runs many files, so that it loads each package once. */
const SHARED_WORKER_OPTIONS = {
  isolate: false,
  setupFiles: ['dev/testing/isolateTestFile.ts', 'dev/testing/seedPropertyTests.ts'],
  // expo-server-sdk reads its default address once, at import. This keeps it on loopback.
  env: { EXPO_BASE_URL: 'http://127.0.0.1:2' },
};

export default defineConfig({
  test: {
    // One more than the cores, because a worker often waits for an emulator or a child process.
    maxWorkers: availableParallelism() + 1,
    projects: [
      {
        test: {
          ...SHARED_WORKER_OPTIONS,
          name: 'unit',
          include: ['{agent,benchmarks,dev,domain,functions,gallery,scripts}/**/*.test.ts'],
          exclude: [...EXCLUDED, ...EMULATOR_TESTS, ...SYSTEM_TESTS, 'dev/app/**'],
          testTimeout: 20_000,
        },
      },
      {
        test: {
          ...SHARED_WORKER_OPTIONS,
          name: 'emulator',
          include: EMULATOR_TESTS,
          exclude: EXCLUDED,
          globalSetup: ['dev/testing/startTestEmulators.ts'],
          testTimeout: 30_000,
          hookTimeout: 120_000,
        },
      },
      {
        test: { name: 'system', include: SYSTEM_TESTS, exclude: EXCLUDED, testTimeout: 30_000 },
      },
    ],
  },
});
