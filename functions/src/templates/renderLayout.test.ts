import { FONT_IDS, ORNAMENT_NAMES } from '@boothline/domain';
import sharp from 'sharp';
import { expect, test } from 'vitest';

import {
  createSolidImage,
  createTestLayout,
  readPixel,
  TEST_SLOT,
  TEST_TEXT,
} from '../../../dev/testing/testTemplates';
import { rasterizeSvg, RasterizeTimeoutError } from './rasterizeSvg';
import { renderLayout } from './renderLayout';

const RED = [255, 0, 0, 255];
const BLUE = [0, 0, 255, 255];
const BLUE_BOX = { id: 'box', type: 'ornament', artwork: 'rectangle', colors: ['#0000ff'] };
const LOGO = {
  id: 'logo',
  type: 'image',
  imageName: 'logo.png',
  x: 0,
  y: 0,
  width: 200,
  height: 200,
};

const render = (fields, image?) =>
  renderLayout(createTestLayout(fields), async () => image ?? null);
const readAlpha = async (image, x, y) => (await readPixel(image, x, y))[3];

test.for([
  ['2x6', 600, 1800],
  ['4x6Portrait', 1200, 1800],
  ['4x6Landscape', 1800, 1200],
])('renders %s at 300 dpi', async ([format, width, height]) => {
  const { overlay, sheet } = await render({ format });

  expect(await sharp(overlay).metadata()).toMatchObject({ width, height, density: 300 });
  expect(sheet !== null).toBe(format === '2x6');
});

test('a slot is transparent to the pixel, twice on the sheet, and filled in the preview', async () => {
  const { overlay, sheet, preview } = await render({});
  const edges = [
    [99, 100],
    [100, 99],
    [100, 100],
    [499, 399],
    [500, 399],
    [499, 400],
  ];
  const readAlphas = (image, offset) =>
    Promise.all(edges.map(([x, y]) => readAlpha(image, x + offset, y)));

  for (const [image, offset] of [
    [overlay, 0],
    [sheet, 0],
    [sheet, 600],
  ]) {
    expect(await readAlphas(image, offset)).toEqual([255, 255, 0, 0, 255, 255]);
  }
  expect(await sharp(sheet).metadata()).toMatchObject({ width: 1200, height: 1800, density: 300 });
  expect((await readPixel(preview, 60, 120))[2]).toBeGreaterThan(200);
});

test('a slot cuts the layers below it and not those above', async () => {
  const box = { ...BLUE_BOX, y: 50, width: 100, height: 100 };
  const { overlay } = await render({
    layers: [{ ...box, x: 100 }, TEST_SLOT, { ...box, id: 'above', x: 300 }],
  });

  expect(await readPixel(overlay, 150, 75)).toEqual(BLUE);
  expect(await readAlpha(overlay, 150, 125)).toBe(0);
  expect(await readPixel(overlay, 350, 125)).toEqual(BLUE);
});

test('a translucent layer over a slot keeps its colour, so that it tints the photo', async () => {
  const tint = { ...TEST_SLOT, ...BLUE_BOX, opacity: 0.5 };
  const { overlay, sheet } = await render({ layers: [TEST_SLOT, tint] });

  expect(await readPixel(overlay, 200, 200)).toEqual([0, 0, 255, 128]);
  expect(await readPixel(sheet, 800, 200)).toEqual([0, 0, 255, 128]);
});

test.for(FONT_IDS)('fits %s text, markup included, exactly to its frame', async (font) => {
  const layer = { ...TEST_TEXT, font, fontSize: 600, text: 'Jf <image href="a"/> &y' };
  const { overlay } = await render({ layers: [layer] });

  const { info } = await sharp(overlay)
    .trim({ threshold: 1 })
    .toBuffer({ resolveWithObject: true });
  expect(Math.abs(-info.trimOffsetLeft - layer.x)).toBeLessThanOrEqual(1);
  expect(Math.abs(info.width - layer.width)).toBeLessThanOrEqual(2);
  expect(Math.abs(-info.trimOffsetTop + info.height / 2 - 1100)).toBeLessThanOrEqual(2);
});

test('refuses a character that the font lacks', async () => {
  await expect(render({ layers: [TEST_SLOT, { ...TEST_TEXT, text: '🎉' }] })).rejects.toMatchObject(
    {
      details: { code: 'templateTextUnsupported', field: 'layout.layers.1.text' },
    },
  );
});

test('keeps the transparency of a PNG', async () => {
  const logo = createSolidImage('#0000ff', 100, 200).extend({ right: 100, background: '#0000' });
  const { overlay } = await render({ layers: [LOGO] }, await logo.png().toBuffer());

  expect([await readPixel(overlay, 50, 50), await readPixel(overlay, 150, 50)]).toEqual([
    BLUE,
    RED,
  ]);
});

test('turns a JPEG upright', async () => {
  const wide = createSolidImage('#000000', 200, 50).withMetadata({ orientation: 6 });
  const { overlay } = await render({ layers: [LOGO] }, await wide.jpeg().toBuffer());

  expect(await readPixel(overlay, 100, 10)).toEqual([0, 0, 0, 255]);
  expect(await readPixel(overlay, 10, 100)).toEqual(RED);
});

test.for([
  ['a missing image', async () => null, 'templateImageMissing'],
  [
    'an SVG named as a PNG',
    async () => Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>'),
    'templateImageInvalid',
  ],
  [
    'a truncated PNG',
    async () => (await createSolidImage('#0000ff', 500, 500).png().toBuffer()).subarray(0, 200),
    'templateImageInvalid',
  ],
  [
    'too many pixels',
    () => createSolidImage('#0000ff', 4001, 4000).png({ compressionLevel: 1 }).toBuffer(),
    'templateImageInvalid',
  ],
])('refuses %s', async ([, createBytes, code]) => {
  await expect(render({ layers: [LOGO] }, await createBytes())).rejects.toMatchObject({
    details: { code, field: 'layout.layers.0.imageName' },
  });
});

test('renders translucent layers that are tiny or far outside the canvas', async () => {
  const frames = [
    { x: 3600, y: -3600, width: 200, height: 200, opacity: 0.5 },
    { x: 0, y: 0, width: 4, height: 4, opacity: 0.5, rotation: 30 },
    { x: -3600, y: 900, width: 3000, height: 4, opacity: 0.5 },
  ];
  const layers = [
    ...ORNAMENT_NAMES.map((artwork) => ({ ...BLUE_BOX, artwork })),
    TEST_TEXT,
    { ...TEST_TEXT, text: '' },
    LOGO,
    { ...LOGO, fit: 'cover' },
  ]
    .flatMap((layer) => frames.map((frame) => ({ ...layer, ...frame })))
    .map((layer, index) => ({ ...layer, id: `layer${index}` }));
  const logo = await createSolidImage('#0000ff', 40, 20).png().toBuffer();

  const { overlay } = await render({ layers: [...layers, TEST_SLOT] }, logo);

  expect(await readPixel(overlay, 300, 1500)).toEqual(RED);
});

test.for([
  ['an ornament', BLUE_BOX],
  ['a translucent cover image', { ...LOGO, fit: 'cover', opacity: 0.999 }],
])('draws all of %s that begins far off the canvas, below two slots', async ([, layer]) => {
  const { overlay } = await render(
    {
      layers: [
        { ...layer, x: -875, y: 1300, width: 2350, height: 200 },
        TEST_SLOT,
        { ...TEST_SLOT, id: 'second', y: 500 },
      ],
    },
    await createSolidImage('#0000ff', 40, 20).png().toBuffer(),
  );

  expect([await readPixel(overlay, 590, 1400), await readPixel(overlay, 590, 1700)]).toEqual([
    BLUE,
    RED,
  ]);
});

test('overlapping slots are transparent where they overlap', async () => {
  const { overlay } = await render({ layers: [TEST_SLOT, { ...TEST_SLOT, id: 'second', y: 300 }] });

  expect(await readAlpha(overlay, 200, 350)).toBe(0);
});

test('an image over a slot covers the photo only where it is opaque', async () => {
  const logo = createSolidImage('#0000ff', 100, 200).extend({ right: 100, background: '#0000' });
  const layers = [TEST_SLOT, { ...LOGO, x: 100, y: 100 }];
  const { overlay } = await render({ layers }, await logo.png().toBuffer());

  expect([await readPixel(overlay, 150, 150), await readAlpha(overlay, 250, 150)]).toEqual([
    BLUE,
    0,
  ]);
});

test('crops a cover image about its centre, once it is upright', async () => {
  const margins = { left: 100, right: 100, background: '#000000' };
  const stored = createSolidImage('#ffffff', 100, 100)
    .extend(margins)
    .withMetadata({ orientation: 6 });
  const layers = [TEST_SLOT, { ...LOGO, fit: 'cover' }];
  const { overlay } = await render({ layers }, await stored.jpeg({ quality: 100 }).toBuffer());

  for (const position of [20, 180])
    expect(await readPixel(overlay, position, position)).toEqual([255, 255, 255, 255]);
});

test('ends a render at its timeout', async () => {
  const svg = '<svg xmlns="http://www.w3.org/2000/svg" width="1800" height="1200"/>';

  await expect(rasterizeSvg({ colorSvg: svg, maskSvg: svg }, 1)).rejects.toBeInstanceOf(
    RasterizeTimeoutError,
  );
});
