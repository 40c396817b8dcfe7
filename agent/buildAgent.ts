import { rm, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { build } from 'esbuild';

import { bundleInputsPlugin } from '../scripts/bundleInputs';
import { buildDisplayPage } from './src/display/buildDisplayPage';
import { serverUrlSchema } from './src/server/serverUrl';
import {
  DISPLAY_PAGE_DIRECTORY_NAME,
  PRINTER_COMMAND_FILE_NAME,
  SETUP_PAGE_DIRECTORY_NAME,
  SUPERVISOR_FILE_NAME,
  WORKER_FILE_NAME,
} from './src/program/distribution';

const MAX_LINE_LENGTH = 200;

const WINDOWS_LAUNCHER = [
  '@echo off',
  'where /q node || (echo Install Node.js 20.19 or later, then open Boothline again. & pause & exit /b 1)',
  `node "%~dp0${SUPERVISOR_FILE_NAME}" --background %* || pause`,
  '',
].join('\r\n');

/** Replaces `outputDirectory` with an agent that needs only Node. `serverUrl` may be empty. */
export async function buildAgent(outputDirectory: string, serverUrl: string): Promise<void> {
  if (serverUrl && !serverUrlSchema.safeParse(serverUrl).success) {
    throw new Error(`BOOTHLINE_SERVER_URL must be an HTTPS or local URL, received ${serverUrl}`);
  }
  const getOutputPath = (name: string): string => path.join(outputDirectory, name);
  const sharedOptions = {
    absWorkingDir: __dirname,
    bundle: true,
    logLevel: 'warning' as const,
    plugins: [bundleInputsPlugin],
  };
  const buildProgram = (entryPoint: string, fileName: string): Promise<unknown> =>
    build({
      ...sharedOptions,
      entryPoints: [entryPoint],
      outfile: getOutputPath(fileName),
      platform: 'node',
      target: 'node20.19',
      // V8 keeps the source in memory, at two bytes a character if a comment is not Latin-1.
      // Names stay, for the stack traces in the log.
      minifyWhitespace: true,
      lineLimit: MAX_LINE_LENGTH,
      define: { 'process.env.BOOTHLINE_SERVER_URL': JSON.stringify(serverUrl) },
    });

  await rm(outputDirectory, { recursive: true, force: true });
  await Promise.all([
    buildProgram('src/program/supervisorMain.ts', SUPERVISOR_FILE_NAME),
    buildProgram('src/program/workerMain.ts', WORKER_FILE_NAME),
    buildProgram('src/program/printerMain.ts', PRINTER_COMMAND_FILE_NAME),
    build({
      ...sharedOptions,
      entryPoints: ['index.html', 'icon.svg', 'page.css', 'page.ts'].map(
        (fileName) => `src/setup/page/${fileName}`,
      ),
      outdir: getOutputPath(SETUP_PAGE_DIRECTORY_NAME),
      loader: { '.html': 'copy', '.svg': 'copy', '.woff2': 'file' },
    }),
    buildDisplayPage(getOutputPath(DISPLAY_PAGE_DIRECTORY_NAME)),
  ]);
  await writeFile(getOutputPath('Start Boothline.cmd'), WINDOWS_LAUNCHER);
  // Keeps the bundles CommonJS below any directory whose package.json declares ES modules.
  await writeFile(getOutputPath('package.json'), '{ "private": true, "type": "commonjs" }\n');
}
