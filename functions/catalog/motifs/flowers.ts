import { createPointTransform, type Point } from '@boothline/domain';

import { createOrnament, type LayerInput } from '../layers';
import {
  createRandom,
  type Curve,
  drawDots,
  drawOval,
  fillPath,
  generateItems,
  getCyclicItem,
  getPolarPoint,
  type Paint,
  repeatRadially,
  strokePath,
  transformPaints,
  transformPath,
} from '../paint';
import { drawBerrySprig, drawBranch } from './foliage';

// Each flower has a radius of 100 about (0, 0).

const ROSE_PETAL =
  'M0 0C16 -40 46 -66 74 -50C92 -42 92 -22 98 -8C104 10 94 22 90 34C78 68 22 52 0 0Z';
const ROSE_RINGS = [
  { petalCount: 7, scale: 1 },
  { petalCount: 6, scale: 0.8 },
  { petalCount: 5, scale: 0.62 },
  { petalCount: 5, scale: 0.46 },
  { petalCount: 4, scale: 0.32 },
  { petalCount: 3, scale: 0.2 },
];

/** `colors` run from the outer petals to the centre, and end with the outline. */
export function drawRose(colors: [string, string, string, string], seed: number): Paint[] {
  const random = createRandom(seed);
  const outline = colors[3];
  const rings = ROSE_RINGS.flatMap(({ petalCount, scale }, ringIndex) => {
    const center: Point = [ringIndex * 1.2, ringIndex * -2.4];
    const phase = random(0, 360);
    const petals = generateItems(petalCount, (index) => {
      const angle = phase + (360 * index) / petalCount + random(-7, 7);
      const d = transformPath(ROSE_PETAL, center, scale * random(0.92, 1.05), angle);
      return { d, fill: getCyclicItem(colors, ringIndex / 2), stroke: outline, strokeWidth: 0.9 };
    });
    const shadow = fillPath(outline, drawOval([center[0], center[1] + 2], 106 * scale), 0.26);
    return ringIndex === 0 ? petals : [shadow, ...petals];
  });
  return [...rings, strokePath(outline, 2.2, 'M6 -12C12 -15 13 -6 6 -5C-2 -5 -3 -16 4 -20')];
}

export function drawAnemone(
  [petalColor, veinColor, centerColor]: [string, string, string],
  seed: number,
): Paint[] {
  const random = createRandom(seed);
  const petals = generateItems(10, (index) => {
    const angle = index * 72 + (index < 5 ? 0 : 36) + random(-6, 6);
    const d = transformPath(
      'M0 0C24 -34 60 -54 86 -32C106 -16 104 14 88 30C64 54 24 34 0 0Z',
      [0, 0],
      index < 5 ? 1 : 0.86,
      angle,
    );
    return { d, fill: petalColor, stroke: veinColor, strokeWidth: 1.1 };
  });
  const stamens = Array.from({ length: 30 }, (_, index) =>
    getPolarPoint([0, 0], random(27, 37), index * 12),
  );
  return [
    ...petals,
    fillPath(veinColor, drawOval([0, 0], 42), 0.3),
    strokePath(veinColor, 0.9, repeatRadially('M36 0Q52 -3 68 1M36 7Q46 9 56 13', 15), 0.7),
    strokePath(
      centerColor,
      0.9,
      stamens.map((point) => `M0 0L${point.join(' ')}`),
    ),
    drawDots(centerColor, 4.5, stamens),
    fillPath(centerColor, drawOval([0, 0], 19)),
    fillPath(petalColor, drawOval([-5, -6], 7, 5), 0.25),
  ];
}

export function drawBlossom(petalColor: string, centerColor: string): Paint[] {
  const petals = repeatRadially('M0 0C30 -52 96 -50 100 0C96 50 30 52 0 0Z', 5);
  return [
    { d: petals, fill: petalColor, stroke: centerColor, strokeWidth: 4 },
    strokePath(centerColor, 5, repeatRadially('M0 0L44 0', 10)),
    fillPath(centerColor, drawOval([0, 0], 17)),
  ];
}

export interface BouquetStyle {
  leafColors: [string, string, string];
  accentColor: string;
  /** Largest first. */
  flowers: Paint[][];
}

const FLOWER_POSITIONS = [
  { x: 0, y: 0, scale: 1.12 },
  { x: -142, y: 58, scale: 0.8 },
  { x: 138, y: 62, scale: 0.76 },
  { x: 220, y: 136, scale: 0.44 },
  { x: -224, y: 136, scale: 0.42 },
];

/** A crescent of foliage and flowers, about 900 wide at scale 1, whose ends curve downwards. */
export function createBouquet(
  id: string,
  { leafColors, accentColor, flowers }: BouquetStyle,
  origin: Point,
  scale: number,
  angle: number,
): LayerInput[] {
  const map = createPointTransform(origin, (angle * Math.PI) / 180, scale);
  const [dark, medium, light] = leafColors;
  const sides = [-1, 1].map((side) => {
    const createCurve = (controlX: number, controlY: number, x: number, y: number): Curve => [
      origin,
      map(side * controlX, controlY),
      map(side * x, y),
    ];
    const narrow = {
      shape: 'narrow',
      leafLength: 86 * scale,
      leafCount: 15,
      stemColor: dark,
    } as const;
    const broad = {
      shape: 'broad',
      leafLength: 132 * scale,
      leafCount: 5,
      stemColor: dark,
    } as const;
    return createOrnament(`${id}Foliage${side < 0 ? 'Left' : 'Right'}`, [
      ...drawBranch(
        createCurve(270, 70, 410, 330),
        { ...narrow, colors: [light, medium] },
        3 + side,
      ),
      ...drawBranch(
        createCurve(240, 10, 380, 180),
        { ...narrow, leafCount: 10, colors: [accentColor], opacity: 0.9 },
        7 + side,
      ),
      ...drawBerrySprig(createCurve(150, 110, 220, 240), [accentColor, accentColor], 13 * scale),
      ...drawBerrySprig(createCurve(70, -100, 170, -150), [accentColor, accentColor], 13 * scale),
      ...drawBranch(
        createCurve(110, -50, 200, 10),
        { ...broad, colors: [dark, medium] },
        11 + side,
      ),
      ...drawBranch(
        createCurve(20, 50, 58, 96),
        { ...broad, leafCount: 3, leafLength: 108 * scale, colors: [medium, dark] },
        15 + side,
      ),
    ]);
  });
  const flowerLayers = flowers.map((flower, index) => {
    const position = getCyclicItem(FLOWER_POSITIONS, index);
    const paints = transformPaints(flower, map(position.x, position.y), scale * position.scale);
    return createOrnament(`${id}Flower${index + 1}`, paints);
  });
  return [...sides, ...flowerLayers.reverse()];
}

export function drawLemon(): Paint[] {
  const rind =
    'M-100 0C-100 -10 -90 -12 -84 -22C-56 -80 48 -82 80 -24C86 -14 102 -12 102 0C102 12 86 14 80 24C48 82 -56 80 -84 22C-90 12 -100 10 -100 0Z';
  const pores = Array.from({ length: 22 }, (_, index) =>
    getPolarPoint([14, -4], 26 + (index % 4) * 9, -110 + index * 7),
  );
  return [
    { d: rind, fill: '#f8d338', stroke: '#d9a012', strokeWidth: 2 },
    fillPath('#d9a012', 'M-84 -22C-56 -80 48 -82 80 -24C40 -56 -40 -58 -84 -22Z', 0.45),
    fillPath('#fff6c4', 'M-54 26C-30 52 22 54 48 32C16 40 -24 38 -54 26Z'),
    drawDots('#d9a012', 3, pores, 0.7),
  ];
}
