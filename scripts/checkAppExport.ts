import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';

import { checkBundleInputs } from './bundleInputs';

export const PLATFORMS = ['ios', 'android'] as const;
export const MAX_BUNDLE_BYTES = 9_000_000;
const ENTRY_PATH = 'index.ts';

type Platform = (typeof PLATFORMS)[number];

/** The part of the export's `metadata.json` that locates the bundles. */
interface ExportMetadata {
  fileMetadata: Record<Platform, { bundle: string }>;
}

/** Metro writes each source as a path from the repository root, with a leading slash. */
function readInputPaths(sourceMapPath: string): string[] {
  const { sources }: { sources: string[] } = JSON.parse(readFileSync(sourceMapPath, 'utf8'));
  const inputPaths = sources.map((source) => source.replaceAll('\\', '/').replace(/^\//, ''));
  // With paths in another form, the check of the inputs would match nothing.
  if (!inputPaths.includes(ENTRY_PATH)) {
    throw new Error(`The sources of ${sourceMapPath} must include /${ENTRY_PATH}`);
  }
  return inputPaths;
}

/** Checks the inputs and size of a Hermes bundle from `expo export`, and returns its byte count. */
export function checkAppExport(exportDirectory: string, platform: Platform): number {
  const metadataJson = readFileSync(path.join(exportDirectory, 'metadata.json'), 'utf8');
  const { fileMetadata }: ExportMetadata = JSON.parse(metadataJson);
  const bundlePath = path.join(exportDirectory, fileMetadata[platform].bundle);
  checkBundleInputs(readInputPaths(`${bundlePath}.map`));

  const { size } = statSync(bundlePath);
  if (size > MAX_BUNDLE_BYTES) {
    throw new Error(
      `The ${platform} bundle must have at most ${MAX_BUNDLE_BYTES} bytes, received ${size}`,
    );
  }
  return size;
}
