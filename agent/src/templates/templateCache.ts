import { type TemplateSummary, templateSummarySchema } from '@boothline/domain';
import { z } from 'zod';

import type { Storage } from '../storage/storage';
import { computeSha256, TEMPLATE_FILE_NAMES, type TemplateFiles } from './templateFiles';

const CACHE_FILE_PATTERN = /^template-([0-9a-f]{64})\.bin$/;

/** An event's template, whose files wait in the agent's storage under their hashes. */
export const cachedTemplateSchema = z.object({
  summary: templateSummarySchema,
  hashes: z.record(z.enum(TEMPLATE_FILE_NAMES), z.string().regex(/^[0-9a-f]{64}$/)),
});
export type CachedTemplate = z.infer<typeof cachedTemplateSchema>;

function getCacheFileName(sha256: string): string {
  return `template-${sha256}.bin`;
}

export async function writeCachedTemplate(
  storage: Storage,
  summary: TemplateSummary,
  files: TemplateFiles,
): Promise<CachedTemplate> {
  const entries = TEMPLATE_FILE_NAMES.map(async (fileName) => {
    const sha256 = computeSha256(files[fileName]);
    await storage.write(getCacheFileName(sha256), files[fileName], { isDurable: true });
    return [fileName, sha256];
  });
  return { summary, hashes: Object.fromEntries(await Promise.all(entries)) };
}

/** Returns null if a file is missing or damaged. */
export async function readCachedTemplate(
  storage: Storage,
  { hashes }: CachedTemplate,
): Promise<TemplateFiles | null> {
  const files: Partial<TemplateFiles> = {};
  for (const fileName of TEMPLATE_FILE_NAMES) {
    const bytes = await storage.readBytes(getCacheFileName(hashes[fileName]));
    if (!bytes || computeSha256(bytes) !== hashes[fileName]) return null;
    files[fileName] = bytes;
  }
  return files as TemplateFiles;
}

export async function removeUnusedCacheFiles(
  storage: Storage,
  templates: CachedTemplate[],
): Promise<void> {
  const usedHashes = new Set(templates.flatMap(({ hashes }) => Object.values(hashes)));
  for (const fileName of await storage.listFileNames()) {
    const sha256 = CACHE_FILE_PATTERN.exec(fileName)?.[1];
    if (sha256 && !usedHashes.has(sha256)) await storage.remove(fileName);
  }
}
