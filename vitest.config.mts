import { defineConfig } from 'vitest/config';

const EMULATOR_TESTS = ['**/*.emulator.test.ts'];
/** These need programs beyond the README's prerequisites, which `.ci/run` installs. */
const SYSTEM_TESTS = ['**/*.system.test.ts'];
const EXCLUDED = ['**/node_modules/**', '**/dist/**'];

export default defineConfig({
  test: {
    projects: [
      {
        test: {
          name: 'unit',
          include: ['{agent,benchmarks,dev,domain,functions,gallery}/**/*.test.ts'],
          exclude: [...EXCLUDED, ...EMULATOR_TESTS, ...SYSTEM_TESTS, 'dev/app/**'],
          setupFiles: ['dev/testing/seedPropertyTests.ts'],
          testTimeout: 20_000,
        },
      },
      {
        test: {
          name: 'emulator',
          include: EMULATOR_TESTS,
          exclude: EXCLUDED,
          // The files share one emulator, and a host's schedules sweep every organization in it.
          fileParallelism: false,
          globalSetup: ['dev/testing/startTestEmulators.ts'],
          setupFiles: ['dev/testing/seedPropertyTests.ts'],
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
