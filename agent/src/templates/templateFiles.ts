import { createHash } from 'node:crypto';

import { type RemoteTemplate, TEMPLATE_DPI } from '@boothline/domain';

import type { Storage } from '../storage/storage';

/** Below the agent's state directory. */
export const TEMPLATE_DIRECTORY_NAME = 'template';
/** In the order of writing, so that a new `template.json` implies new images. */
export const TEMPLATE_FILE_NAMES = ['overlay.png', 'sheet.png', 'template.json'] as const;
export type TemplateFileName = (typeof TEMPLATE_FILE_NAMES)[number];
export type TemplateFiles = Record<TemplateFileName, Uint8Array>;

export class HashMismatchError extends Error {}

export function computeSha256(bytes: Uint8Array): string {
  return createHash('sha256').update(bytes).digest('hex');
}

export function requireSha256(bytes: Uint8Array, expected: string): Uint8Array {
  const actual = computeSha256(bytes);
  if (actual === expected) return bytes;
  throw new HashMismatchError(`sha256 must be ${expected}, received ${actual}`);
}

/** A 4x6 template is its own sheet, so `sheet.png` is never left from an earlier strip. */
export async function downloadTemplateFiles(
  { overlay, sheet, ...description }: RemoteTemplate,
  downloadFile: (url: string) => Promise<Uint8Array>,
): Promise<TemplateFiles> {
  const downloadVerified = async ({ url, sha256 }: typeof overlay): Promise<Uint8Array> =>
    requireSha256(await downloadFile(url), sha256);
  const [overlayBytes, sheetBytes] = await Promise.all([
    downloadVerified(overlay),
    sheet && downloadVerified(sheet),
  ]);
  const manifest = { ...description, dpi: TEMPLATE_DPI, overlaySha256: overlay.sha256 };
  return {
    'overlay.png': overlayBytes,
    'sheet.png': sheetBytes ?? overlayBytes,
    'template.json': Buffer.from(JSON.stringify(manifest, null, 2)),
  };
}

/**
 * Replaces each file atomically. If one cannot be replaced, as when a program on Windows holds it
 * open, restores those already replaced, so that the directory describes one template.
 */
export async function writeTemplateFiles(directory: Storage, files: TemplateFiles): Promise<void> {
  const replacedFiles = new Map<string, Uint8Array | null>();
  try {
    for (const fileName of TEMPLATE_FILE_NAMES) {
      const previousBytes = await directory.readBytes(fileName);
      if (previousBytes && Buffer.compare(previousBytes, files[fileName]) === 0) continue;
      await directory.write(fileName, files[fileName], { isDurable: true });
      replacedFiles.set(fileName, previousBytes);
    }
  } catch (error) {
    await Promise.allSettled(
      [...replacedFiles].map(([fileName, bytes]) =>
        bytes ? directory.write(fileName, bytes, { isDurable: true }) : directory.remove(fileName),
      ),
    );
    throw error;
  }
}
