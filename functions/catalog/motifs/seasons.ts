import { drawPolygon, drawPolyline, drawRectangle, type Point } from '@boothline/domain';

import {
  createRandom,
  drawDots,
  drawOval,
  fillPath,
  generateItems,
  getPolarPoint,
  type Paint,
  repeatRadially,
  strokePath,
  transformPath,
  WHITE,
} from '../paint';

export function drawSnowflake(center: Point, radius: number, seed: number): Paint {
  const random = createRandom(seed);
  const barbs = [36, 56, 76].map((x) => {
    const length = random(12, 30) * (1.25 - x / 130);
    return drawPolyline([x + length * 0.6, -length], [x, 0], [x + length * 0.6, length]);
  });
  const arm = `M0 0L100 0${barbs.join('')}M20 0L10 17.3`;
  const d = transformPath(repeatRadially(arm, 6), center, radius / 100, random(0, 60));
  return strokePath(WHITE, radius > 30 ? 3 : 2, d);
}

/** 100 tall, standing on (0, 0). */
export function drawSnowyFir(color: string): Paint[] {
  return [
    fillPath(
      color,
      'M0 -100Q7 -82 16 -72L9 -72Q16 -56 25 -47L15 -47Q23 -28 34 -17L20 -17Q26 -8 36 -3L4 -3L4 4L-4 4L-4 -3L-36 -3Q-26 -8 -20 -17L-34 -17Q-23 -28 -15 -47L-25 -47Q-16 -56 -9 -72L-16 -72Q-7 -82 0 -100Z',
    ),
    fillPath(
      WHITE,
      'M0 -100Q4 -89 9 -81Q2 -78 0 -83Q-4 -76 -11 -78Q-4 -88 0 -100ZM-11 -66Q0 -58 12 -65L17 -57Q6 -52 0 -57Q-10 -50 -19 -54ZM-18 -40Q0 -30 19 -39L24 -30Q10 -23 2 -29Q-12 -20 -27 -25Z',
      0.92,
    ),
  ];
}

/** 100 wide, standing on (0, 0). */
export function drawCottage(wallColor: string): Paint[] {
  const windows = [
    drawRectangle([-34, -46], [-14, -24]),
    drawRectangle([14, -46], [34, -24]),
    drawOval([0, -74], 9),
  ];
  return [
    fillPath(wallColor, [
      drawPolygon([-46, 6], [-46, -60], [0, -106], [46, -60], [46, 6]),
      drawRectangle([20, -112], [34, -70]),
    ]),
    strokePath(WHITE, 12, 'M-54 -55L0 -108L54 -55M22 -114L32 -114'),
    fillPath('#ffd772', [...windows, 'M-9 6L-9 -20Q0 -34 9 -20L9 6Z']),
    strokePath(
      wallColor,
      2.2,
      'M-24 -46L-24 -24M-34 -35L-14 -35M24 -46L24 -24M14 -35L34 -35M0 -83L0 -65M-9 -74L9 -74',
    ),
    strokePath(WHITE, 5, 'M27 -128Q16 -140 29 -150Q42 -160 33 -174', 0.35),
  ];
}

/** A radius of 100 about (0, 0), on a thread of `threadLength`. */
export function drawBauble(
  [bodyColor, trimColor]: [string, string],
  threadLength: number,
): Paint[] {
  const beads = Array.from({ length: 7 }, (_, index): Point => [
    (index - 3) * 27,
    17 - (index - 3) ** 2 * 1.5,
  ]);
  return [
    strokePath('#c9a24d', 5, `M0 -120L0 ${-120 - threadLength}`),
    fillPath('#c9a24d', drawRectangle([-20, -124], [20, -92])),
    fillPath(bodyColor, drawOval([0, 0], 100)),
    strokePath(trimColor, 7, 'M-93 -26Q0 10 93 -26M-91 28Q0 66 91 28'),
    drawDots(trimColor, 14, beads),
    fillPath(
      '#000000',
      'M71 -71C110 -32 110 32 71 71C32 110 -32 110 -71 71C10 88 88 10 71 -71Z',
      0.16,
    ),
    strokePath(WHITE, 10, 'M-66 -44Q-52 -70 -24 -76', 0.6),
  ];
}

/** A radius of 100 about (0, 0). */
export function drawPumpkin(): Paint[] {
  const lobes = [-54, 54, -28, 28, 0].map((x) => ({
    d: drawOval([x, 0], 46, 80 - Math.abs(x) / 5),
    fill: Math.abs(x) > 50 ? '#e2670f' : '#f5821f',
    stroke: '#b94b08',
    strokeWidth: 3,
  }));
  const face =
    'M-56 -8L-38 -40L-16 -8ZM56 -8L16 -8L38 -40ZM-9 10L0 -6L9 10ZM-66 12L-40 26L-32 18L-22 30L0 33L22 30L32 18L40 26L66 12Q54 52 20 58L12 46L2 60Q-52 60 -66 12Z';
  return [
    fillPath('#5b7a2e', 'M-13 -70Q-10 -102 12 -116L24 -104Q10 -94 13 -70Z'),
    ...lobes,
    { d: face, fill: '#ffe27a', stroke: '#7a2d05', strokeWidth: 3.5 },
  ];
}

/** 200 wide about (0, 0). */
export const BAT =
  'M0 -10L7 -12L12 -28L17 -8Q44 -14 58 -42Q88 -28 100 6Q78 -6 68 16Q48 2 38 26Q14 14 0 42Q-14 14 -38 26Q-48 2 -68 16Q-78 -6 -100 6Q-88 -28 -58 -42Q-44 -14 -17 -8L-12 -28L-7 -12Z';

/** A quarter of a web, whose threads run from `angle` to 90 degrees further. */
export function drawWeb(corner: Point, radius: number, angle: number): Paint {
  const getPoint = (share: number, spoke: number): string =>
    getPolarPoint(corner, radius * share, angle + spoke * 18).join(' ');
  const spokes = generateItems(6, (spoke) => `M${corner.join(' ')}L${getPoint(1.08, spoke)}`);
  const rings = [0.24, 0.42, 0.6, 0.78, 0.96].flatMap((share) =>
    generateItems(
      5,
      (spoke) =>
        `M${getPoint(share, spoke)}Q${getPoint(share * 0.86, spoke + 0.5)} ${getPoint(share, spoke + 1)}`,
    ),
  );
  return strokePath(WHITE, 2, [...spokes, ...rings], 0.9);
}

/** A bare tree whose branches fork `depth` times. */
export function drawBareTree(
  color: string,
  base: Point,
  length: number,
  angle: number,
  depth: number,
): Paint[] {
  const random = createRandom(Math.round(Math.abs(base[0] * 3 + base[1])));
  const tip = getPolarPoint(base, length, angle);
  const bend = getPolarPoint(base, length / 2, angle + random(-24, 24));
  const limb = strokePath(
    color,
    1.6 * 1.55 ** depth,
    `M${base.join(' ')}Q${bend.join(' ')} ${tip.join(' ')}`,
  );
  if (depth === 0) return [limb];
  const forks = [-1, 1].flatMap((side) =>
    drawBareTree(color, tip, length * random(0.6, 0.8), angle + side * random(14, 40), depth - 1),
  );
  return [limb, ...forks];
}
