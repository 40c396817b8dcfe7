import { drawPolyline, type Point } from '@boothline/domain';

import {
  createRandom,
  type Curve,
  drawCurve,
  drawDots,
  drawOval,
  fillPath,
  generateItems,
  getCurveAngle,
  getCurvePoint,
  getCyclicItem,
  getPolarPoint,
  mergePaints,
  type Paint,
  strokePath,
  transformPath,
  WHITE,
} from '../paint';

/** Each is 100 long and points right from (0, 0). */
export const LEAF_SHAPES = {
  round: 'M10 0C14 -34 44 -50 72 -40C96 -30 104 -10 100 2C98 30 70 48 44 40C24 34 12 18 10 0Z',
  narrow: 'M0 0C20 -17 62 -21 100 -3C66 14 24 17 0 0Z',
  broad: 'M0 0C10 -34 58 -36 100 0C60 32 12 32 0 0Z',
};
const MIDRIB = 'M0 0Q40 -4 80 -1';
const SIDE_VEINS = 'M20 -1L40 -18M24 -1L44 16M44 -2L62 -14M48 -2L65 11';

export interface BranchStyle {
  shape: keyof typeof LEAF_SHAPES;
  leafLength: number;
  leafCount: number;
  colors: string[];
  stemColor: string;
  opacity?: number;
}

/** Alternate leaves that shrink towards the tip. */
export function drawBranch(curve: Curve, style: BranchStyle, seed: number): Paint[] {
  const { shape, leafLength, leafCount, colors, stemColor, opacity } = style;
  const random = createRandom(seed);
  const leaves = generateItems(leafCount, (index, fraction) => {
    const t = 0.08 + 0.92 * fraction;
    const spread = fraction === 1 ? 0 : (shape === 'round' ? 58 : 36) + random(-12, 12);
    const angle = getCurveAngle(curve, t) + (index % 2 ? spread : -spread);
    const scale = (leafLength / 100) * (1 - 0.45 * fraction ** 1.5) * random(0.88, 1.1);
    const transform = (d: string): string =>
      transformPath(d, getCurvePoint(curve, t), scale, angle);
    const color = getCyclicItem(colors, index + Math.floor(index / colors.length / 2));
    const veins = transform(shape === 'narrow' ? MIDRIB : MIDRIB + SIDE_VEINS);
    return { blade: fillPath(color, transform(LEAF_SHAPES[shape]), opacity), veins };
  });
  return [
    strokePath(stemColor, Math.max(1.8, leafLength / 30), drawCurve(curve)),
    ...mergePaints(leaves.map(({ blade }) => blade)),
    strokePath(
      WHITE,
      Math.max(1, leafLength / 75),
      leaves.map(({ veins }) => veins),
      0.35,
    ),
  ];
}

export function drawBerrySprig(
  curve: Curve,
  [stemColor, berryColor]: [string, string],
  size: number,
): Paint[] {
  const stalks = generateItems(9, (index, fraction) => {
    const t = 0.4 + 0.6 * fraction;
    const base = getCurvePoint(curve, t);
    const angle = getCurveAngle(curve, t) + (fraction === 1 ? 0 : index % 2 ? 40 : -40);
    return { base, tip: getPolarPoint(base, size * (2.8 - 1.4 * fraction), angle) };
  });
  return [
    strokePath(stemColor, size / 7, [
      drawCurve(curve),
      ...stalks.map(({ base, tip }) => drawPolyline(base, tip)),
    ]),
    drawDots(
      berryColor,
      size,
      stalks.map(({ tip }) => tip),
    ),
  ];
}

/** A fir twig, with needles in each of `colors`. */
export function drawFirTwig(
  curve: Curve,
  colors: string[],
  needleLength: number,
  seed: number,
): Paint[] {
  const random = createRandom(seed);
  return colors.map((color) => {
    const needles = generateItems(26, (index, fraction) => {
      const t = Math.min(1, fraction + random(0, 0.04));
      const base = getCurvePoint(curve, t);
      const spread = random(24, 52) * (1 - 0.7 * fraction ** 6) * (index % 2 ? 1 : -1);
      const tip = getPolarPoint(
        base,
        needleLength * random(0.75, 1.05),
        getCurveAngle(curve, t) + spread,
      );
      return `M${base.map(Math.round).join(' ')}L${tip.map(Math.round).join(' ')}`;
    });
    return strokePath(color, 3.2, [drawCurve(curve), ...needles]);
  });
}

const HOLLY_LEAF =
  'M0 0Q14 -6 16 -24Q32 -14 44 -31Q56 -14 74 -23Q80 -6 100 0Q80 6 74 23Q56 14 44 31Q32 14 16 24Q14 6 0 0Z';

export function drawHolly(center: Point, scale: number, angle: number): Paint[] {
  const repeatForLeaves = (d: string): string[] =>
    [0, 125, 230].map((offset) => transformPath(d, center, scale, angle + offset));
  const berries = [60, 180, 300].map((offset) => getPolarPoint(center, 14 * scale, angle + offset));
  return [
    { ...fillPath('#2f7a4d', repeatForLeaves(HOLLY_LEAF)), stroke: '#16432c', strokeWidth: 2 },
    strokePath(WHITE, 1.6, repeatForLeaves(MIDRIB + SIDE_VEINS), 0.4),
    {
      ...fillPath(
        '#cf2b35',
        berries.map((berry) => drawOval(berry, 13 * scale)),
      ),
      stroke: '#8c1620',
      strokeWidth: 1.5,
    },
    drawDots(
      WHITE,
      6,
      berries.map(([x, y]) => [x - 4 * scale, y - 5 * scale]),
      0.75,
    ),
  ];
}

/** The left half of a wreath: paired leaves, each with a shaded half. */
export function drawLaurel(
  curve: Curve,
  [lightColor, darkColor]: [string, string],
  leafLength: number,
): Paint[] {
  const repeatForLeaves = (d: string): string[] =>
    generateItems(9, (_, fraction) =>
      (fraction === 1 ? [0] : [-40, 32]).map((spread) => {
        const t = 0.1 + 0.9 * fraction;
        const scale = (leafLength / 100) * (1 - 0.3 * fraction);
        return transformPath(d, getCurvePoint(curve, t), scale, getCurveAngle(curve, t) + spread);
      }),
    );
  return [
    strokePath(darkColor, 3.5, drawCurve(curve)),
    fillPath(lightColor, repeatForLeaves('M0 0C24 -22 66 -20 100 0C66 20 24 22 0 0Z')),
    fillPath(darkColor, repeatForLeaves('M0 0L100 0C66 20 24 22 0 0Z')),
  ];
}
