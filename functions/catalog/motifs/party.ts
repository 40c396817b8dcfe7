import { drawPolygon, drawPolyline, drawRectangle, type Point } from '@boothline/domain';

import {
  createRandom,
  type Curve,
  drawDots,
  drawOval,
  fillPath,
  generateItems,
  getCurvePoint,
  getCyclicItem,
  getPolarPoint,
  mergePaints,
  type Paint,
  scatterPoints,
  strokePath,
  transformPath,
  WHITE,
} from '../paint';

const BALLOON_SHADE = 'M71 -71C110 -32 110 32 71 71C32 110 -32 110 -71 71C10 92 92 10 71 -71Z';
const BALLOON_HIGHLIGHT =
  'M-72 -18C-70 -48 -46 -72 -16 -74C-10 -68 -14 -60 -22 -58C-42 -52 -54 -38 -58 -22C-62 -12 -70 -12 -72 -18Z';

/** Four tiers of ever smaller balloons. Those of one tier do not overlap. `colors` has four entries. */
export function drawBalloonGarland(
  curve: Curve,
  colors: string[],
  maxRadius: number,
  seed: number,
): Paint[] {
  const random = createRandom(seed);
  return [1, 0.8, 0.52, 0.27].flatMap((share, tier) => {
    const balloons: { center: Point; radius: number }[] = [];
    for (let attempt = 0; attempt < (tier < 2 ? 300 : 14); attempt++) {
      const t = random();
      const radius = maxRadius * share * random(0.8, 1) * (1 - 0.45 * t);
      const center = getPolarPoint(
        getCurvePoint(curve, t),
        maxRadius * random(0.2, 0.85) * (1 - 0.5 * t),
        random(0, 360),
      );
      const isClear = balloons.every(
        (other) =>
          Math.hypot(other.center[0] - center[0], other.center[1] - center[1]) >
          other.radius + radius,
      );
      if (isClear) balloons.push({ center, radius });
    }
    const repeatForBalloons = (d: string): string[] =>
      balloons.map(({ center, radius }) => transformPath(d, center, radius / 100));
    const bodies = repeatForBalloons(drawOval([0, 0], 100)).map((d, index) =>
      fillPath(getCyclicItem(colors, index + tier), d),
    );
    return [
      fillPath('#5b2a4a', repeatForBalloons(drawOval([5, 8], 101)), 0.13),
      ...mergePaints(bodies),
      fillPath('#5b2a4a', repeatForBalloons(BALLOON_SHADE), 0.12),
      fillPath(WHITE, repeatForBalloons(BALLOON_HIGHLIGHT), 0.7),
    ];
  });
}

export function drawConfetti(
  colors: string[],
  count: number,
  from: Point,
  to: Point,
  seed: number,
): Paint[] {
  const random = createRandom(seed);
  const shapes = [
    'M-7 0L7 0',
    'M0 0L0.4 0',
    'M-14 0Q-7 -11 0 0Q7 11 14 0',
    'M-8 3Q0 -8 8 3',
    'M0 0L0.4 0',
  ];
  const pieces = scatterPoints(random, count, from, to).map((point, index) =>
    strokePath(
      getCyclicItem(colors, index),
      5,
      transformPath(getCyclicItem(shapes, index), point, random(0.7, 1.1), random(0, 360)),
    ),
  );
  return mergePaints(pieces);
}

/** `colors` run from the brightest facet to the darkest, and end with the gaps. */
export function drawMirrorBall(
  center: Point,
  radius: number,
  colors: string[],
  seed: number,
): Paint[] {
  const random = createRandom(seed);
  const count = 14;
  const project = (column: number, row: number): Point => {
    const [longitude, latitude] = [(column / count - 0.5) * Math.PI, (row / count - 0.5) * Math.PI];
    return [Math.cos(latitude) * Math.sin(longitude) * radius, Math.sin(latitude) * radius];
  };
  const facets = generateItems(count * count, (index) => {
    const [column, row] = [index % count, Math.floor(index / count)];
    const d = drawPolygon(
      project(column + 0.06, row + 0.06),
      project(column + 0.94, row + 0.06),
      project(column + 0.94, row + 0.94),
      project(column + 0.06, row + 0.94),
    );
    const shade = Math.hypot(column - 4.5, row - 4.5) / 2.3 + random(-1.1, 1.1);
    const color = getCyclicItem(colors, Math.max(0, Math.min(colors.length - 2, shade)));
    return fillPath(color, transformPath(d, center, 1, -12));
  });
  return [
    fillPath(getCyclicItem(colors, colors.length - 1), drawOval(center, radius + 1)),
    ...mergePaints(facets),
  ];
}

/** Rays that droop under gravity, each ending in a spark. */
export function drawFirework(
  center: Point,
  radius: number,
  [rayColor, sparkColor]: [string, string],
  seed: number,
): Paint[] {
  const random = createRandom(seed);
  const getSparkPoint = (distance: number, angle: number): Point => {
    const [x, y] = getPolarPoint(center, distance, angle);
    return [Math.round(x), Math.round(y + (0.14 * distance ** 2) / radius)];
  };
  return [1, 0.68, 0.38].flatMap((share, ring) => {
    const count = 30 - ring * 7;
    const rays = generateItems(count, (index) => {
      const [angle, length] = [
        (360 * (index + ring / 2)) / count + random(-2, 2),
        radius * share * random(0.86, 1),
      ];
      const getPoint = (fraction: number, offset = 0): string =>
        getSparkPoint(length * fraction, angle + offset).join(' ');
      const width = 190 / length;
      return {
        d: `M${getPoint(0.32)}Q${getPoint(0.8, width)} ${getPoint(0.92)}Q${getPoint(0.8, -width)} ${getPoint(0.32)}Z`,
        tip: getSparkPoint(length, angle),
      };
    });
    return [
      {
        ...fillPath(
          ring === 1 ? sparkColor : rayColor,
          rays.map(({ d }) => d),
        ),
        stroke: rayColor,
        strokeWidth: 0.8,
      },
      drawDots(
        sparkColor,
        6 - ring,
        rays.map(({ tip }) => tip),
      ),
    ];
  });
}

export function drawSkyline(
  [wallColor, windowColor]: [string, string],
  width: number,
  baseY: number,
  getMaxHeight: (x: number) => number,
  seed: number,
): Paint[] {
  const random = createRandom(seed);
  const walls: string[] = [];
  const windows: Point[] = [];
  for (let left = 0; left < width;) {
    const buildingWidth = Math.round(random(3, 5)) * 13;
    const top = baseY - getMaxHeight(left) * random(0.45, 1);
    const middle = left + buildingWidth / 2;
    walls.push(drawRectangle([left, top], [left + buildingWidth + 1, baseY]));
    if (random() < 0.4)
      walls.push(
        drawRectangle([left + 9, top - 12], [left + buildingWidth - 9, top + 1]),
        drawPolygon([middle - 5, top - 11], [middle, top - 44], [middle + 5, top - 11]),
      );
    for (let y = top + 14; y < baseY; y += 16) {
      for (let x = left + 13; x < left + buildingWidth; x += 13)
        if (random() < 0.42) windows.push([x, y]);
    }
    left += buildingWidth;
  }
  return [
    fillPath(wallColor, walls),
    strokePath(
      windowColor,
      4,
      windows.map(([x, y]) => drawPolyline([x, Math.round(y)], [x, Math.round(y) + 3])),
      0.85,
    ),
  ];
}

/** A silhouette whose trunk follows `trunk`. */
export function drawPalm(color: string, trunk: Curve, frondLength: number): Paint[] {
  const fronds = [-200, -165, -128, -92, -55, -18, 18].map((angle) => {
    const [x, y] = getPolarPoint(trunk[2], frondLength, angle);
    const spine: Curve = [
      trunk[2],
      getPolarPoint(trunk[2], frondLength * 0.7, angle),
      [x, y + frondLength * 0.36],
    ];
    return generateItems(11, (_, fraction) => {
      const t = 0.06 + fraction * 0.86;
      const base = getCurvePoint(spine, t);
      const leaflet = getPolarPoint(
        base,
        frondLength * (0.32 - 0.14 * fraction),
        90 - Math.cos((angle * Math.PI) / 180) * 32,
      );
      return drawPolygon(base, getCurvePoint(spine, t + 0.09), leaflet);
    }).join('');
  });
  const trunkPath = `M${trunk[0].join(' ')}Q${trunk[1].join(' ')} ${trunk[2].join(' ')}`;
  return [
    strokePath(color, frondLength / 10, trunkPath),
    { ...fillPath(color, fronds), stroke: color, strokeWidth: 1.6 },
  ];
}
