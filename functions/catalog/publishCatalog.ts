import { createHash } from 'node:crypto';

import {
  getStandardSlotLayout,
  getTemplateSize,
  type Layout,
  LAYOUT_VERSION,
  layoutSchema,
} from '@boothline/domain';
import type { Firestore } from 'firebase-admin/firestore';

import { getServerCollection } from '../src/database/references';
import { getPreviewUrl } from '../src/shop/previewRoutes';
import type { Design } from './design';
import { renderPreview } from './renderPreview';

/** Sharp on a phone's screen, and too small to print. */
const PREVIEW_SCALE = 0.6;

export function getProductId(designId: string): string {
  return `template.${designId}`;
}

export function createDesignLayout({ slotLayoutId, background, createLayers }: Design): Layout {
  const { format } = getStandardSlotLayout(slotLayoutId);
  const layers = createLayers();
  return layoutSchema.parse({ version: LAYOUT_VERSION, format, background, layers });
}

/** Renders the preview unless it is stored already. Returns its ID. */
async function storePreview(
  firestore: Firestore,
  layout: Layout,
  accentColor: string,
): Promise<string> {
  const hash = createHash('sha256').update(JSON.stringify([layout, accentColor, PREVIEW_SCALE]));
  const previews = getServerCollection(firestore, 'shopPreviews');
  const previewRef = previews.doc(hash.digest('hex').slice(0, 32));
  if (!(await previewRef.get()).exists) {
    await previewRef.set({ jpeg: await renderPreview(layout, accentColor, PREVIEW_SCALE) });
  }
  return previewRef.id;
}

/**
 * Makes `designs` the shop's listing, in one batch. Any other item is unlisted and keeps its
 * layout, for its buyers.
 */
export async function publishCatalog(
  firestore: Firestore,
  designs: Design[],
  publicOrigin: string,
): Promise<void> {
  const items = getServerCollection(firestore, 'shopItems');
  const batch = firestore.batch();
  for (const [sortIndex, design] of designs.entries()) {
    const { id, name, description, category, slotLayoutId, accentColor } = design;
    const layout = createDesignLayout(design);
    batch.set(getServerCollection(firestore, 'shopLayouts').doc(id), { name, layout });
    batch.set(items.doc(id), {
      productId: getProductId(id),
      name,
      description,
      category,
      size: getTemplateSize(layout.format),
      slotLayoutId,
      previewUrl: getPreviewUrl(publicOrigin, await storePreview(firestore, layout, accentColor)),
      accentColor,
      sortIndex,
      isListed: true,
    });
  }
  for (const item of (await items.select().get()).docs) {
    if (!designs.some(({ id }) => id === item.id)) batch.update(item.ref, { isListed: false });
  }
  await batch.commit();
}
