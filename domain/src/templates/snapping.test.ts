import fc from 'fast-check';
import { expect, test } from 'vitest';

import { CANVAS_DIMENSIONS, getSafeArea } from './layout';
import {
  type Corner,
  type DragContext,
  type DragLayer,
  dragLayer,
  findDragTarget,
  findLayerAt,
} from './snapping';

const BOTTOM_RIGHT: Corner = { x: 1, y: 1 };

function createLayer(fields: Partial<DragLayer> = {}): DragLayer {
  const limits = { minSize: 100, maxSize: 3600, keepsAspectRatio: false, isConfined: true };
  return { id: 'slot', x: 100, y: 200, width: 200, height: 150, rotation: 0, ...limits, ...fields };
}

function createContext(...layers: DragLayer[]): DragContext {
  return {
    canvas: CANVAS_DIMENSIONS['2x6'],
    safeArea: getSafeArea('2x6'),
    layers,
    snapDistance: 10,
    touchRadius: 60,
  };
}

function drag(
  layer: DragLayer,
  corner: Corner | null,
  x: number,
  y: number,
  ...others: DragLayer[]
) {
  return dragLayer({ layer, corner }, { x, y }, createContext(layer, ...others));
}

const offsetArbitrary = fc.double({ min: -3000, max: 3000, noNaN: true });
const signArbitrary = fc.constantFrom(-1 as const, 1 as const);
const cornerArbitrary = fc.record({ x: signArbitrary, y: signArbitrary });

test('moves freely away from every line', () => {
  expect(drag(createLayer(), null, 30.4, 41)).toMatchObject({
    frame: { x: 130, y: 241 },
    guides: { x: null, y: null },
  });
});

test.each([
  ['the centre of the canvas', 93, { x: 200, guide: 300 }],
  ['the safe margin', -58, { x: 36, guide: 36 }],
  ['the edge of the canvas', 295, { x: 400, guide: 600 }],
])('snaps to %s', (_name, offset, expected) => {
  const { frame, guides } = drag(createLayer(), null, offset, 0);

  expect({ x: frame.x, guide: guides.x }).toEqual(expected);
});

test("snaps to another layer's edge", () => {
  const other = createLayer({ id: 'other', y: 500 });

  expect(drag(createLayer(), null, 30, 145, other)).toMatchObject({
    frame: { y: 350 },
    guides: { y: 500 },
  });
});

test('snaps a dragged corner', () => {
  expect(drag(createLayer(), BOTTOM_RIGHT, 260, 20)).toMatchObject({
    frame: { width: 464, height: 170 },
    guides: { x: 564, y: null },
  });
});

test('keeps a slot on the canvas, in whole pixels and at its minimum size', () => {
  fc.assert(
    fc.property(fc.option(cornerArbitrary), offsetArbitrary, offsetArbitrary, (corner, dx, dy) => {
      const { x, y, width, height } = drag(createLayer(), corner, dx, dy).frame;
      expect([x, y, width, height].every(Number.isInteger)).toBe(true);
      expect(Math.min(x, y, 600 - x - width, 1800 - y - height)).toBeGreaterThanOrEqual(0);
      expect(Math.min(width, height)).toBeGreaterThanOrEqual(100);
    }),
  );
});

test('keeps the opposite corner still during a resize', () => {
  fc.assert(
    fc.property(cornerArbitrary, offsetArbitrary, offsetArbitrary, (corner, dx, dy) => {
      const { x, y, width, height } = drag(createLayer(), corner, dx, dy).frame;
      expect(corner.x === 1 ? x : x + width).toBe(corner.x === 1 ? 100 : 300);
      expect(corner.y === 1 ? y : y + height).toBe(corner.y === 1 ? 200 : 350);
    }),
  );
});

test('keeps the proportions of a logo', () => {
  const logo = createLayer({ keepsAspectRatio: true, isConfined: false });

  expect(drag(logo, BOTTOM_RIGHT, 200, 3).frame).toEqual({
    x: 100,
    y: 200,
    width: 400,
    height: 300,
  });
});

test("resizes a rotated layer along the layer's own axes", () => {
  const rotated = createLayer({ rotation: 90, isConfined: false });

  expect(drag(rotated, BOTTOM_RIGHT, 0, 100).frame).toEqual({
    x: 50,
    y: 250,
    width: 300,
    height: 150,
  });
});

test("keeps a free layer's centre on the canvas", () => {
  expect(drag(createLayer({ isConfined: false }), null, -900, 0).frame.x).toBe(-100);
});

test('finds a small layer below an overlay', () => {
  const overlay = createLayer({ id: 'overlay', x: 0, y: 0, width: 600, height: 1800 });
  const context = createContext(createLayer(), overlay);

  expect(findLayerAt({ x: 150, y: 250 }, context)?.id).toBe('slot');
  expect(findLayerAt({ x: 150, y: 900 }, context)?.id).toBe('overlay');
  expect(findLayerAt({ x: -100, y: 900 }, context)).toBeNull();
});

test('offers corners only on the selected layer', () => {
  const context = createContext(createLayer());
  const point = { x: 295, y: 345 };

  expect(findDragTarget(point, 'slot', context)?.corner).toEqual(BOTTOM_RIGHT);
  expect(findDragTarget(point, null, context)?.corner).toBeNull();
});

test('moves a layer smaller than a fingertip from its middle', () => {
  const context = createContext(createLayer({ width: 40, height: 40 }));

  expect(findDragTarget({ x: 122, y: 221 }, 'slot', context)?.corner).toBeNull();
});
