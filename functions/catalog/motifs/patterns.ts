import {
  drawPolygon,
  drawPolyline,
  drawRectangle,
  drawSparkle,
  type Point,
} from '@boothline/domain';

import {
  createRandom,
  drawDots,
  drawOval,
  fillPath,
  generateItems,
  getCyclicItem,
  getPolarPoint,
  mapPath,
  mergePaints,
  type Paint,
  repeatRadially,
  scatterPoints,
  strokePath,
  transformPaints,
  transformPath,
} from '../paint';

export function drawStar(center: Point, radius: number): string {
  const corners = Array.from({ length: 10 }, (_, index) =>
    getPolarPoint(center, radius * (index % 2 ? 0.42 : 1), index * 36 - 90),
  );
  return drawPolygon(...corners);
}

/** Dots in three sizes, and a sparkle for every twelve. */
export function drawStarField(
  color: string,
  count: number,
  from: Point,
  to: Point,
  seed: number,
): Paint[] {
  const random = createRandom(seed);
  const getPoints = (share: number): Point[] =>
    scatterPoints(random, Math.round(count * share), from, to);
  return [
    drawDots(color, 2.5, getPoints(0.6), 0.55),
    drawDots(color, 4, getPoints(0.3), 0.8),
    drawDots(color, 6.5, getPoints(0.1)),
    fillPath(
      color,
      getPoints(1 / 12).map((point) => drawSparkle(point, random(7, 15))),
    ),
  ];
}

/** Nested translucent circles, since artwork has no gradients. */
export function drawGlow(
  color: string,
  center: Point,
  innerRadius: number,
  outerRadius: number,
): Paint[] {
  return generateItems(10, (_, fraction) =>
    fillPath(color, drawOval(center, outerRadius + (innerRadius - outerRadius) * fraction), 0.028),
  );
}

/** A majolica tile that is 100 wide about (0, 0). */
function drawTile(
  [blue, paleBlue, yellow]: [string, string, string],
  isInverted: boolean,
): Paint[] {
  const motif = isInverted ? 'M8 8Q8 34 40 40Q34 8 8 8Z' : 'M8 0Q28 -22 48 0Q28 22 8 0Z';
  const accent = isInverted ? 'M16 0L34 -9L46 0L34 9Z' : 'M50 50L24 50Q26 26 50 24Z';
  return [
    fillPath(paleBlue, repeatRadially(accent, 4)),
    fillPath(blue, repeatRadially(motif, 4)),
    drawDots(yellow, 20, [[0, 0]]),
  ];
}

export function drawTileBorder(
  colors: [string, string, string],
  tileSize: number,
  columnCount: number,
  rowCount: number,
): Paint[] {
  const tiles = generateItems(columnCount * rowCount, (index) => {
    const [column, row] = [index % columnCount, Math.floor(index / columnCount)];
    if (column % (columnCount - 1) !== 0 && row % (rowCount - 1) !== 0) return [];
    const center: Point = [(column + 0.5) * tileSize, (row + 0.5) * tileSize];
    return transformPaints(drawTile(colors, (column + row) % 2 === 0), center, tileSize / 100);
  });
  return mergePaints(tiles);
}

/** An art deco fan that opens upwards from `base`. */
export function drawFan([gold, ground]: [string, string], base: Point, radius: number): Paint[] {
  const arc = 'M-100 0C-100 -55 -55 -100 0 -100C55 -100 100 -55 100 0';
  const ribs = generateItems(9, (index) =>
    drawPolyline(
      getPolarPoint([0, 0], 26, -162 + index * 18),
      getPolarPoint([0, 0], 84, -162 + index * 18),
    ),
  );
  return [
    {
      d: transformPath(`${arc}Z`, base, radius / 100),
      fill: ground,
      stroke: gold,
      strokeWidth: 2.6,
    },
    strokePath(
      gold,
      1.3,
      transformPath(transformPath(arc, [0, 0], 0.84) + ribs.join(''), base, radius / 100),
    ),
    fillPath(gold, transformPath(`${arc}Z`, base, radius / 520)),
  ];
}

export function drawSteppedFrame([left, top]: Point, [right, bottom]: Point, step: number): string {
  const corner: Point[] = [
    [0, 2],
    [1, 2],
    [1, 1],
    [2, 1],
    [2, 0],
  ];
  const reversed = [...corner].reverse();
  return drawPolygon(
    ...corner.map(([x, y]): Point => [left + x * step, top + y * step]),
    ...reversed.map(([x, y]): Point => [right - x * step, top + y * step]),
    ...corner.map(([x, y]): Point => [right - x * step, bottom - y * step]),
    ...reversed.map(([x, y]): Point => [left + x * step, bottom - y * step]),
  );
}

/** Each fills a square of 100 about (0, 0). */
const GEOMETRIC_SHAPES = [
  'M-50 50L-50 -50C5 -50 50 -5 50 50Z',
  drawOval([0, 0], 36),
  'M-50 50C-50 -5 -5 -50 50 -50C50 5 5 50 -50 50Z',
  generateItems(4, (index) => drawRectangle([-50, index * 25 - 50], [50, index * 25 - 37.5])).join(
    '',
  ),
  'M-50 0C-50 -28 -28 -50 0 -50C28 -50 50 -28 50 0ZM-50 50C-50 22 -28 0 0 0C28 0 50 22 50 50Z',
  'M-50 -50L50 50L-50 50Z',
  'M0 -50C0 -22 22 0 50 0C22 0 0 22 0 50C0 22 -22 0 -50 0C-22 0 0 -22 0 -50Z',
  repeatRadially(drawOval([22, 22], 14), 4),
  'M-50 -50L0 0L-50 50ZM0 -50L50 0L0 50Z',
];

/** A grid of two-colour squares. `colors` has five entries, so that no neighbours share a ground. */
export function drawGeometricTiles(
  colors: string[],
  [left, top]: Point,
  tileSize: number,
  [columnCount, rowCount]: Point,
): Paint[] {
  const random = createRandom(left + top + 3);
  const tiles = generateItems(columnCount * rowCount, (index) => {
    const [column, row] = [index % columnCount, Math.floor(index / columnCount)];
    const center: Point = [left + (column + 0.5) * tileSize, top + (row + 0.5) * tileSize];
    const colorIndex = column + row * 2;
    const shape = getCyclicItem(GEOMETRIC_SHAPES, column * 4 + row * 7);
    return {
      ground: fillPath(
        getCyclicItem(colors, colorIndex),
        transformPath(drawRectangle([-50.3, -50.3], [50.3, 50.3]), center, tileSize / 100),
      ),
      figure: fillPath(
        getCyclicItem(colors, colorIndex + 2),
        transformPath(shape, center, tileSize / 100, 90 * Math.floor(random(0, 4))),
      ),
    };
  });
  return [
    ...mergePaints(tiles.map(({ ground }) => ground)),
    ...mergePaints(tiles.map(({ figure }) => figure)),
  ];
}

/** Lines that blend from the path `first` to `last`, which has the same commands. */
export function drawRibbon(colors: string[], first: string, last: string): Paint[] {
  const lastValues = (last.match(/-?\d+/g) ?? []).map(Number);
  const lines = generateItems(48, (_, fraction) => {
    let valueIndex = 0;
    const blend = (value: number): number =>
      value + (getCyclicItem(lastValues, valueIndex++) - value) * fraction;
    const d = mapPath(first, (x, y) => [blend(x), blend(y)]);
    return strokePath(getCyclicItem(colors, fraction * (colors.length - 0.01)), 1.8, d, 0.9);
  });
  return mergePaints(lines);
}

/** Interlaced waves, as on a certificate, down the vertical line at `x`. */
export function drawGuilloche(
  color: string,
  x: number,
  top: number,
  bottom: number,
  amplitude: number,
): Paint {
  const halfWaveCount = Math.round((bottom - top) / 56);
  const length = (bottom - top) / halfWaveCount;
  const strands = [1, 0.7, 0.4, -0.4, -0.7, -1].map((share) => {
    const waves = generateItems(
      halfWaveCount,
      (index) =>
        `Q${x + 2 * amplitude * share * (index % 2 ? 1 : -1)} ${top + (index + 0.5) * length} ${x} ${top + (index + 1) * length}`,
    );
    return `M${x} ${top}${waves.join('')}`;
  });
  return strokePath(color, 1.4, strands);
}
