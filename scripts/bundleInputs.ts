import path from 'node:path';

import type { Plugin } from 'esbuild';

const ROOT_DIRECTORY = path.resolve(__dirname, '..');

/** `functions/catalog` holds the paid shop layouts, which are published to Firestore. */
const FORBIDDEN_DIRECTORY_PATTERN = /^(dev|e2e|benchmarks|functions\/catalog)\//;
const TEST_FILE_PATTERN = /(^|\/)testing\/|\.(test|spec)\.\w+$/;

function isForbiddenInput(inputPath: string): boolean {
  if (FORBIDDEN_DIRECTORY_PATTERN.test(inputPath)) return true;
  return TEST_FILE_PATTERN.test(inputPath) && !inputPath.includes('node_modules/');
}

/** Throws unless every input may ship. `inputPaths` are POSIX paths from the repository root. */
export function checkBundleInputs(inputPaths: string[]): void {
  const forbiddenPaths = inputPaths.filter(isForbiddenInput);
  if (forbiddenPaths.length > 0) {
    throw new Error(`A production bundle must not contain ${forbiddenPaths.join(', ')}`);
  }
}

/** Fails an esbuild build whose metafile lists an input that `checkBundleInputs` refuses. */
export const bundleInputsPlugin: Plugin = {
  name: 'check-bundle-inputs',
  setup({ initialOptions, onEnd }) {
    initialOptions.metafile = true;
    const workingDirectory = initialOptions.absWorkingDir ?? process.cwd();
    const toRepositoryPath = (inputPath: string): string =>
      path
        .relative(ROOT_DIRECTORY, path.resolve(workingDirectory, inputPath))
        .replaceAll(path.sep, '/');

    // A build that has already failed has no metafile.
    onEnd(({ metafile }) =>
      checkBundleInputs(Object.keys(metafile?.inputs ?? {}).map(toRepositoryPath)),
    );
  },
};
