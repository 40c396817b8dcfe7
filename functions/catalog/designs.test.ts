import {
  findUnsupportedText,
  getSafeArea,
  getSlotArrangement,
  getStandardSlotLayout,
  hasSameSlots,
  SHOP_CATEGORIES,
} from '@boothline/domain';
import sharp from 'sharp';
import { describe, expect, test } from 'vitest';

import { renderLayout } from '../src/templates/renderLayout';
import { DESIGNS } from './designs';
import { createDesignLayout, getProductId } from './publishCatalog';

test.for(SHOP_CATEGORIES)('%s has at least three designs, as strips and as 4x6', (category) => {
  const formats = DESIGNS.filter((design) => design.category === category).map(
    ({ slotLayoutId }) => getStandardSlotLayout(slotLayoutId).format,
  );
  expect(formats.length).toBeGreaterThanOrEqual(3);
  expect(new Set(formats.map((format) => format === '2x6')).size).toBe(2);
});

test('product IDs are unique, and valid in both stores', () => {
  const productIds = DESIGNS.map(({ id }) => getProductId(id));
  expect(new Set(productIds).size).toBe(DESIGNS.length);
  for (const productId of productIds) expect(productId).toMatch(/^[a-z][a-z0-9_.]{0,39}$/);
});

describe.for(DESIGNS)('$id', (design) => {
  const layout = createDesignLayout(design);
  const { slots } = getStandardSlotLayout(design.slotLayoutId);

  test('uses its standard slot layout', () => {
    expect(hasSameSlots(getSlotArrangement(layout), { format: layout.format, slots })).toBe(true);
  });

  test('has printable text within the safe area', () => {
    const safeArea = getSafeArea(layout.format);
    const outside = layout.layers.filter(
      ({ type, x, y, width, height }) =>
        type === 'text' &&
        (Math.min(x - safeArea.x, y - safeArea.y) < 0 ||
          x + width > safeArea.x + safeArea.width ||
          y + height > safeArea.y + safeArea.height),
    );
    expect(outside).toEqual([]);
    expect(findUnsupportedText(layout)).toBeNull();
  });

  test('leaves 85% of each photo visible, and is opaque elsewhere', async () => {
    const { overlay } = await renderLayout(layout);
    const { data, info } = await sharp(overlay)
      .extractChannel('alpha')
      .raw()
      .toBuffer({ resolveWithObject: true });
    for (const { x, y, width, height } of slots) {
      let transparentCount = 0;
      for (let row = y; row < y + height; row++) {
        const pixels = data.subarray(row * info.width + x, row * info.width + x + width);
        for (const alpha of pixels) if (alpha < 128) transparentCount++;
        pixels.fill(255);
      }
      expect(transparentCount / (width * height)).toBeGreaterThan(0.85);
    }
    expect(data.includes(0)).toBe(false);
  });
});
