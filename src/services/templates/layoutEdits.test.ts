import {
  createTextOutline,
  generateLayout,
  getSlotArrangement,
  layoutSchema,
  STANDARD_SLOT_LAYOUTS,
  TEMPLATE_STYLE_IDS,
  type TextLayer,
} from '@boothline/domain';
import fc from 'fast-check';

import { createTemplate } from '../../../dev/app/testing/fakeTemplateServices';
import { applySlotLayout, isTextOutsideMargin, scaleToFrame } from './layoutEdits';
import { createImageLayer } from './newLayers';
import { setFontSize, setText } from './textEdits';
import { getViewport } from './viewport';

const { layout } = createTemplate();
const date = layout.layers.findLast(({ type }) => type === 'text') as TextLayer;

test('another standard layout gives a valid design with its slots, and text within the margin', () => {
  const standardArbitrary = fc.constantFrom(...STANDARD_SLOT_LAYOUTS);
  fc.assert(
    fc.property(
      standardArbitrary,
      standardArbitrary,
      fc.constantFrom(...TEMPLATE_STYLE_IDS),
      (source, target, styleId) => {
        const original = generateLayout({
          slotLayoutId: source.id,
          styleId,
          title: 'Gala',
          subtitle: '2027',
        });
        const result = layoutSchema.parse(applySlotLayout(original, target));
        expect(getSlotArrangement(result)).toEqual({ format: target.format, slots: target.slots });
        expect(result.layers.filter((layer) => isTextOutsideMargin(result, layer))).toEqual([]);
      },
    ),
  );
});

test('text scales with its frame', () => {
  const frame = { ...date, width: date.width * 2, height: date.height * 2 };

  expect(scaleToFrame(layout, date, frame)).toMatchObject({ fontSize: date.fontSize * 2 });
});

test('a larger font size enlarges the frame, so that the text does grow', () => {
  const enlarged = setFontSize(layout, date, 48) as TextLayer;

  expect(createTextOutline(enlarged).fontSize).toBeCloseTo(48, 0);
});

test('a second line doubles the height of the frame', () => {
  expect(setText(layout, date, 'One\nTwo').height).toBe(date.height * 2);
});

test.each([
  [
    { width: 720, height: 2160 },
    { x: 0, y: 0, width: 600, height: 1800 },
  ],
  [
    { width: 1000, height: 500 },
    { x: 120, y: 810, width: 360, height: 180 },
  ],
])('an image of %j starts at %j', (dimensions, expectedFrame) => {
  expect(createImageLayer(layout, 'a.png', dimensions)).toMatchObject(expectedFrame);
});

test('the viewport zooms towards a focused layer and keeps it on the stage', () => {
  const [stage, canvas] = [
    { width: 360, height: 200 },
    { width: 600, height: 1800 },
  ];
  const { y, scale } = getViewport(stage, canvas, date);

  expect(scale).toBeGreaterThan(getViewport(stage, canvas).scale);
  expect(y + date.y * scale).toBeGreaterThan(0);
  expect(y + (date.y + date.height) * scale).toBeLessThan(stage.height);
});
