import path from 'node:path';

import { build } from 'esbuild';

import { bundleInputsPlugin } from '../../../scripts/bundleInputs';

/** Writes the files that `startDisplay` serves from its `pageDirectory`. Runs at build time. */
export async function buildDisplayPage(outputDirectory: string): Promise<void> {
  await build({
    absWorkingDir: path.join(__dirname, 'page'),
    entryPoints: ['index.html', 'page.css', 'page.ts'],
    outdir: path.resolve(outputDirectory),
    bundle: true,
    loader: { '.html': 'copy', '.woff2': 'file' },
    logLevel: 'warning',
    plugins: [bundleInputsPlugin],
  });
}
