import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { DESIGNS } from './designs';
import { createDesignLayout } from './publishCatalog';
import { renderPreview } from './renderPreview';

/** Writes the named designs, or all, at print size with sample photos. */
async function renderDesigns([outputDirectory, ...designIds]: string[]): Promise<void> {
  if (!outputDirectory) {
    throw new Error('Usage: npx tsx functions/catalog/render.ts OUTPUT_DIRECTORY [DESIGN_ID...]');
  }
  await mkdir(outputDirectory, { recursive: true });
  for (const design of DESIGNS) {
    if (designIds.length > 0 && !designIds.includes(design.id)) continue;
    const preview = await renderPreview(createDesignLayout(design), design.accentColor, 1);
    await writeFile(path.join(outputDirectory, `${design.id}.jpg`), preview);
  }
}

renderDesigns(process.argv.slice(2)).catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
