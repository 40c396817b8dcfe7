/** Builders of path data that `artworkSchema` accepts. */

export type Point = readonly [x: number, y: number];

/** The control point distance with which a cubic curve approximates a quarter of a unit circle. */
const KAPPA = 0.5523;

export function formatPoints(...points: Point[]): string {
  return points.flatMap((point) => point.map((value) => Number(value.toFixed(1)))).join(' ');
}

/** Returns a function that rotates a point by `angle` radians, scales it and moves it to `origin`. */
export function createPointTransform(
  origin: Point,
  angle: number,
  scale: number,
): (x: number, y: number) => Point {
  const [cosine, sine] = [Math.cos(angle) * scale, Math.sin(angle) * scale];
  return (x, y) => [origin[0] + x * cosine - y * sine, origin[1] + x * sine + y * cosine];
}

export function drawPolyline(...points: Point[]): string {
  return points.map((point, index) => `${index ? 'L' : 'M'}${formatPoints(point)}`).join('');
}

export function drawPolygon(...points: Point[]): string {
  return `${drawPolyline(...points)}Z`;
}

function drawCorner(start: Point, corner: Point, end: Point): string {
  const getControl = ([x, y]: Point): Point => [
    x + (corner[0] - x) * KAPPA,
    y + (corner[1] - y) * KAPPA,
  ];
  return `L${formatPoints(start)}C${formatPoints(getControl(start), getControl(end), end)}`;
}

/** The radii are each a horizontal and a vertical one. */
export function drawRoundedRectangle(
  [left, top]: Point,
  [right, bottom]: Point,
  [topX, topY]: Point,
  [bottomX, bottomY]: Point = [topX, topY],
): string {
  return [
    `M${formatPoints([left + topX, top])}`,
    drawCorner([right - topX, top], [right, top], [right, top + topY]),
    drawCorner([right, bottom - bottomY], [right, bottom], [right - bottomX, bottom]),
    drawCorner([left + bottomX, bottom], [left, bottom], [left, bottom - bottomY]),
    drawCorner([left, top + topY], [left, top], [left + topX, top]),
    'Z',
  ].join('');
}

export function drawRectangle([left, top]: Point, [right, bottom]: Point): string {
  return drawPolygon([left, top], [right, top], [right, bottom], [left, bottom]);
}

export function drawEllipse([x, y]: Point, radiusX: number, radiusY = radiusX): string {
  return drawRoundedRectangle(
    [x - radiusX, y - radiusY],
    [x + radiusX, y + radiusY],
    [radiusX, radiusY],
  );
}

/** A pointed leaf that grows from `base` in the direction `angle`. `breadth` is a ratio. */
export function drawLeaf(base: Point, angle: number, length: number, breadth = 0.3): string {
  const map = createPointTransform(base, angle, length);
  const outward = formatPoints(map(0.2, -breadth), map(0.7, -breadth * 0.8), map(1, 0));
  const inward = formatPoints(map(0.7, breadth * 0.8), map(0.2, breadth), base);
  return `M${formatPoints(base)}C${outward}C${inward}Z`;
}

/** A four-pointed star with concave sides. */
export function drawSparkle(center: Point, radius: number): string {
  const sides = [0, 1, 2, 3].map((index) => {
    const map = createPointTransform(center, (index * Math.PI) / 2, radius);
    return `Q${formatPoints(map(0.1, 0.1), map(0, 1))}`;
  });
  return `M${formatPoints([center[0] + radius, center[1]])}${sides.join('')}Z`;
}
