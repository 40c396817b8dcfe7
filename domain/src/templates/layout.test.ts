import { expect, test } from 'vitest';

import { createTestLayout, TEST_SLOT, TEST_TEXT } from '../../../dev/testing/testTemplates';
import { getSafeArea, layoutSchema } from './layout';
import { canSendLayout, getSlotArrangement, hasSameSlots, STANDARD_SLOT_LAYOUTS } from './slots';

const FRAME = { id: 'layer', x: 0, y: 0, width: 100, height: 100 };
const createImage = (imageName) => ({ ...FRAME, type: 'image', imageName });
const createOrnament = (d) => ({
  ...FRAME,
  type: 'ornament',
  colors: ['#000000'],
  artwork: { width: 100, height: 100, paths: [{ d, fill: 0 }] },
});
const repeatLayer = (layer, length) =>
  Array.from({ length }, (_, index) => ({ ...layer, id: `layer${index}` }));

test.for([
  ['five slots', repeatLayer(TEST_SLOT, 5), 'layers'],
  ['seven images', repeatLayer(createImage('logo.png'), 7), 'layers'],
  ['61 layers', repeatLayer(TEST_TEXT, 61), 'layers'],
  ['too much path data', repeatLayer(createOrnament('M0 0'.repeat(7000)), 4), 'layers'],
  ['a repeated ID', [TEST_SLOT, TEST_SLOT], 'layers.1.id'],
  ['a slot outside the canvas', [{ ...TEST_SLOT, x: 201 }], 'layers.0.x'],
  ['a colour that is a reference', [{ ...TEST_TEXT, color: 'url(#a)' }], 'layers.0.color'],
  ['an unknown font', [{ ...TEST_TEXT, font: 'Arial' }], 'layers.0.font'],
  ['an image URL', [createImage('https://example.com/a.png')], 'layers.0.imageName'],
  ['an image path', [createImage('../../other/a.png')], 'layers.0.imageName'],
  ['markup in path data', [createOrnament('M0 0"/><image')], 'layers.0.artwork.paths.0.d'],
  ['a missing coordinate', [createOrnament('M0 0L5')], 'layers.0.artwork.paths.0.d'],
  ['an unbounded coordinate', [createOrnament('M0 0L1e9 0')], 'layers.0.artwork.paths.0.d'],
])('refuses %s and names the field', ([, layers, field]) => {
  const { error } = layoutSchema.safeParse({ ...createTestLayout(), layers });

  expect(error?.issues[0].path.join('.')).toBe(field);
});

test('a layout without a slot is valid but cannot be sent', () => {
  expect(canSendLayout(createTestLayout({ layers: [TEST_TEXT] }))).toBe(false);
});

test('slots compare by position and format, whatever their order and shape', () => {
  const lower = { ...TEST_SLOT, id: 'lower', y: 500 };
  const getSlots = (fields) => getSlotArrangement(createTestLayout(fields));
  const base = getSlots({ layers: [TEST_SLOT, lower] });

  const results = [
    { layers: [lower, TEST_TEXT, { ...TEST_SLOT, shape: 'oval' }] },
    { layers: [TEST_SLOT, { ...lower, y: 501 }] },
    { layers: [TEST_SLOT] },
    { layers: [TEST_SLOT, lower], format: '4x6Portrait' },
  ].map((fields) => hasSameSlots(base, getSlots(fields)));

  expect(results).toEqual([true, false, false, false]);
});

test.for(STANDARD_SLOT_LAYOUTS)('$id has disjoint areas within the safe margin', (slotLayout) => {
  const getEdges = ({ x, y, width, height }) => [x, y, x + width, y + height];
  const areas = [...slotLayout.slots, slotLayout.captionArea].map(getEdges);
  const [minX, minY, maxX, maxY] = getEdges(getSafeArea(slotLayout.format));

  for (const [left, top, right, bottom] of areas) {
    expect(Math.min(left - minX, top - minY, maxX - right, maxY - bottom)).toBeGreaterThanOrEqual(
      0,
    );
    const overlaps = areas.filter(
      (other) => other[0] < right && left < other[2] && other[1] < bottom && top < other[3],
    );
    expect(overlaps).toHaveLength(1);
  }
});
