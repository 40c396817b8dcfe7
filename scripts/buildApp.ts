/** Exports the production entry as iOS and Android Hermes bundles into `dist/app`. */
import { spawnSync } from 'node:child_process';
import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';

import getPort from 'get-port';

import { getLoopbackEnvironment, LOOPBACK_HOST } from '../dev/backend/loopbackEnvironment';

const ROOT_DIRECTORY = path.resolve(__dirname, '..');
const OUTPUT_DIRECTORY = path.join(ROOT_DIRECTORY, 'dist/app');
const PLATFORMS = ['ios', 'android'] as const;

/** The part of the export's `metadata.json` that locates the bundles. */
interface ExportMetadata {
  fileMetadata: Record<(typeof PLATFORMS)[number], { bundle: string }>;
}

function printBundleSizes(): void {
  const metadataJson = readFileSync(path.join(OUTPUT_DIRECTORY, 'metadata.json'), 'utf8');
  const { fileMetadata }: ExportMetadata = JSON.parse(metadataJson);
  for (const platform of PLATFORMS) {
    const bundlePath = path.join(OUTPUT_DIRECTORY, fileMetadata[platform].bundle);
    const sizeMb = (statSync(bundlePath).size / 1e6).toFixed(2);
    console.log(`${platform}: ${sizeMb} MB  ${path.relative(ROOT_DIRECTORY, bundlePath)}`);
  }
}

async function buildApp(): Promise<void> {
  const platformArguments = PLATFORMS.flatMap((platform) => ['--platform', platform]);
  const { status } = spawnSync(
    process.execPath,
    [
      require.resolve('expo/bin/cli'),
      'export',
      ...platformArguments,
      // Hermes then writes its debug information to a `.map` file instead of into the bundle.
      '--source-maps',
      '--output-dir',
      OUTPUT_DIRECTORY,
    ],
    {
      cwd: ROOT_DIRECTORY,
      env: { ...process.env, ...getLoopbackEnvironment(await getPort({ host: LOOPBACK_HOST })) },
      stdio: 'inherit',
    },
  );
  if (status !== 0) process.exit(status ?? 1);
  printBundleSizes();
}

void buildApp();
