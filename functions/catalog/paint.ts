import { type ArtworkPath, createPointTransform, type Point } from '@boothline/domain';

/** An artwork path whose colours are values instead of indexes. */
export interface Paint extends Omit<ArtworkPath, 'fill' | 'stroke'> {
  fill?: string;
  stroke?: string;
}

/** Returns a number from `min` up to `max`. */
export type Random = (min?: number, max?: number) => number;

/** The start, control and end points of a quadratic curve. */
export type Curve = readonly [Point, Point, Point];

export const WHITE = '#ffffff';

export function createRandom(seed: number): Random {
  let state = seed * 7919;
  return (min = 0, max = 1) => {
    state = (state * 48_271) % 2_147_483_647;
    return min + (state / 2_147_483_647) * (max - min);
  };
}

/** Calls `create` with each index, and with its fraction from 0 to 1. Flattens the results. */
export function generateItems<Item>(
  count: number,
  create: (index: number, fraction: number) => Item | Item[],
): Item[] {
  return [...Array(count).keys()].flatMap((index) => create(index, index / (count - 1 || 1)));
}

export function getCyclicItem<Item>(items: readonly Item[], index: number): Item {
  return items[Math.floor(index) % items.length] as Item;
}

export function fillPath(color: string, d: string | string[], opacity?: number): Paint {
  return { d: [d].flat().join(''), fill: color, opacity };
}

export function strokePath(
  color: string,
  strokeWidth: number,
  d: string | string[],
  opacity?: number,
): Paint {
  return { d: [d].flat().join(''), stroke: color, strokeWidth, opacity };
}

/** Round caps draw a dot in a tenth of a circle's path data. */
export function drawDots(color: string, size: number, points: Point[], opacity?: number): Paint {
  const segments = points.map(([x, y]) => [Math.round(x), Math.round(y)] as const);
  const d = segments.map(([x, y]) => `M${x} ${y}L${x + 0.4} ${y}`);
  return strokePath(color, size, d, opacity);
}

/** Calls `map` with every point of `d`, whose numbers are separated by spaces. */
export function mapPath(d: string, map: (x: number, y: number) => Point, decimals = 3): string {
  return d.replace(/(-?[\d.]+(?:e-\d+)?) (-?[\d.]+(?:e-\d+)?)/g, (_, x: string, y: string) =>
    map(Number(x), Number(y))
      .map((value) => Number(value.toFixed(decimals)))
      .join(' '),
  );
}

/** Scales `d` about (0, 0), rotates it by `angle` degrees clockwise, and moves it to `origin`. */
export function transformPath(d: string, origin: Point, scale = 1, angle = 0): string {
  return mapPath(d, createPointTransform(origin, (angle * Math.PI) / 180, scale));
}

export function transformPaints(paints: Paint[], origin: Point, scale = 1, angle = 0): Paint[] {
  return paints.map(({ d, strokeWidth, ...style }) => ({
    ...style,
    d: transformPath(d, origin, scale, angle),
    strokeWidth: strokeWidth && Number((strokeWidth * scale).toFixed(1)),
  }));
}

/** Reflects `paints` about the vertical line at `axisX`. */
export function mirrorPaints(paints: Paint[], axisX: number): Paint[] {
  return paints.map((paint) => ({ ...paint, d: mapPath(paint.d, (x, y) => [2 * axisX - x, y]) }));
}

/** Joins paints of one style, which are then drawn in the order of each style's first use. */
export function mergePaints(paints: Paint[]): Paint[] {
  const merged = new Map<string, Paint>();
  for (const paint of paints) {
    const key = [paint.fill, paint.stroke, paint.strokeWidth, paint.opacity].join();
    merged.set(key, { ...paint, d: (merged.get(key)?.d ?? '') + paint.d });
  }
  return [...merged.values()];
}

export function getPolarPoint([x, y]: Point, radius: number, angle: number): Point {
  const radians = (angle * Math.PI) / 180;
  return [x + radius * Math.cos(radians), y + radius * Math.sin(radians)];
}

export function getCurvePoint([start, control, end]: Curve, t: number): Point {
  const blend = (axis: 0 | 1): number =>
    (1 - t) ** 2 * start[axis] + 2 * t * (1 - t) * control[axis] + t ** 2 * end[axis];
  return [blend(0), blend(1)];
}

/** In degrees. */
export function getCurveAngle(curve: Curve, t: number): number {
  const [from, to] = [getCurvePoint(curve, t), getCurvePoint(curve, t + 0.01)];
  return (Math.atan2(to[1] - from[1], to[0] - from[0]) * 180) / Math.PI;
}

export function drawCurve([start, control, end]: Curve): string {
  return `M${start.join(' ')}Q${control.join(' ')} ${end.join(' ')}`;
}

export function drawOval([x, y]: Point, radiusX: number, radiusY = radiusX): string {
  const unitCircle =
    'M1 0C1 .552 .552 1 0 1C-.552 1 -1 .552 -1 0C-1 -.552 -.552 -1 0 -1C.552 -1 1 -.552 1 0Z';
  return mapPath(unitCircle, (unitX, unitY) => [x + unitX * radiusX, y + unitY * radiusY]);
}

/** Repeats `d` around (0, 0). */
export function repeatRadially(d: string, count: number): string {
  return generateItems(count, (index) => transformPath(d, [0, 0], 1, (360 * index) / count)).join(
    '',
  );
}

/** Returns `count` random points between two corners. */
export function scatterPoints(random: Random, count: number, from: Point, to: Point): Point[] {
  return Array.from({ length: count }, () => [random(from[0], to[0]), random(from[1], to[1])]);
}
