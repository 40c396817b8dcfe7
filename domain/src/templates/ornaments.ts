import type { ArtworkPath, OrnamentName } from './artwork';
import type { Dimensions } from './layout';
import {
  createPointTransform,
  drawEllipse,
  drawLeaf,
  drawPolygon,
  drawPolyline,
  drawRectangle,
  drawSparkle,
  formatPoints,
  type Point,
} from './pathData';

const MAX_PARTICLE_COUNT = 240;

function createRange(length: number): number[] {
  return Array.from({ length }, (_, index) => index);
}

/** A pseudorandom number from 0 to 1, in integer arithmetic so that every engine agrees. */
function getNoise(index: number, channel: number): number {
  let hash = Math.imul(index * 8 + channel + 1, 0x9e3779b1);
  hash = Math.imul(hash ^ (hash >>> 15), 0x85ebca6b);
  return ((hash ^ (hash >>> 13)) >>> 0) / 2 ** 32;
}

/** Draws one particle in each cell of a grid, and returns one path for each colour. */
function scatterParticles(
  { width, height }: Dimensions,
  colorCount: number,
  drawParticle: (center: Point, radius: number, index: number) => string,
): ArtworkPath[] {
  const cellSize = Math.max(84, Math.sqrt((width * height) / MAX_PARTICLE_COUNT));
  const columnCount = Math.ceil(width / cellSize);
  const rowCount = Math.ceil(height / cellSize);
  const [cellWidth, cellHeight] = [width / columnCount, height / rowCount];
  const particles = createRange(columnCount * rowCount).map((index) => {
    const x = ((index % columnCount) + 0.2 + 0.6 * getNoise(index, 0)) * cellWidth;
    const y = (Math.floor(index / columnCount) + 0.2 + 0.6 * getNoise(index, 1)) * cellHeight;
    const radius = Math.min(cellWidth, cellHeight) * (0.1 + 0.1 * getNoise(index, 2));
    const fill = Math.floor(getNoise(index, 3) * colorCount);
    return { fill, d: drawParticle([x, y], radius, index) };
  });
  return createRange(colorCount).map((fill) => ({
    fill,
    d: particles.flatMap((particle) => (particle.fill === fill ? [particle.d] : [])).join(''),
  }));
}

function drawConfettiPiece(center: Point, radius: number, index: number): string {
  const map = createPointTransform(center, getNoise(index, 4) * 2 * Math.PI, radius);
  if (index % 3 === 0) return drawEllipse(center, radius * 0.55);
  if (index % 5 === 0) return drawPolygon(map(0.9, 0), map(-0.5, 0.7), map(-0.5, -0.7));
  return drawPolygon(map(-0.9, -0.35), map(0.9, -0.35), map(0.9, 0.35), map(-0.9, 0.35));
}

function drawFrame({ width, height }: Dimensions, inset: number, strokeWidth: number): ArtworkPath {
  return {
    d: drawRectangle([inset, inset], [width - inset, height - inset]),
    stroke: 0,
    strokeWidth,
  };
}

function drawDecoFrame(size: Dimensions): ArtworkPath[] {
  const { width, height } = size;
  const step = Math.min(14, width / 10, height / 10);
  const corner: Point[] = [
    [2, 3 * step],
    [2 * step, 3 * step],
    [2 * step, 2],
    [2, 2],
    [2, 2 * step],
    [3 * step, 2 * step],
    [3 * step, 2],
  ];
  const topHalf = [...corner, ...corner.map(([x, y]): Point => [width - x, y]).reverse()];
  const bottomHalf = topHalf.map(([x, y]): Point => [x, height - y]).reverse();
  return [
    { d: drawPolygon(...topHalf, ...bottomHalf), stroke: 0, strokeWidth: 3 },
    { ...drawFrame(size, step, 1.5), stroke: 1 },
  ];
}

function drawDivider({ width, height }: Dimensions): ArtworkPath[] {
  const [x, y] = [width / 2, height / 2];
  const radius = Math.min(y, width / 8);
  const lines =
    drawPolyline([1, y], [x - 2 * radius, y]) + drawPolyline([x + 2 * radius, y], [width - 1, y]);
  return [
    { d: lines, stroke: 0, strokeWidth: 2 },
    { d: drawPolygon([x - radius, y], [x, y - radius], [x + radius, y], [x, y + radius]), fill: 1 },
  ];
}

/** Maps the square from -1 to 1 to the largest square in the middle of the frame. */
function fitSquare({ width, height }: Dimensions, angle = 0): (x: number, y: number) => Point {
  return createPointTransform([width / 2, height / 2], angle, Math.min(width, height) / 2);
}

function drawHeart(size: Dimensions): ArtworkPath[] {
  const map = fitSquare(size);
  const curves = [
    [map(-0.4, 0.55), map(-1, 0.15), map(-1, -0.35)],
    [map(-1, -0.95), map(-0.2, -1.05), map(0, -0.5)],
    [map(0.2, -1.05), map(1, -0.95), map(1, -0.35)],
    [map(1, 0.15), map(0.4, 0.55), map(0, 0.9)],
  ].map((points) => `C${formatPoints(...points)}`);
  return [{ d: `M${formatPoints(map(0, 0.9))}${curves.join('')}Z`, fill: 0 }];
}

function drawStar(size: Dimensions): ArtworkPath[] {
  const points = createRange(10).map((index) =>
    fitSquare(size, (index * Math.PI) / 5)(0, index % 2 ? -0.44 : -1),
  );
  return [{ d: drawPolygon(...points), fill: 0 }];
}

function drawFlower(size: Dimensions): ArtworkPath[] {
  const center = fitSquare(size)(0, 0);
  const radius = Math.min(...center);
  const drawPetals = (phase: number, length: number): string =>
    createRange(8)
      .map((index) => drawLeaf(center, ((index + phase) * Math.PI) / 4, length, 0.34))
      .join('');
  return [
    { d: drawPetals(0, radius), fill: 0, opacity: 0.6 },
    { d: drawPetals(0.5, radius * 0.78), fill: 0 },
    { d: drawEllipse(center, radius * 0.17), fill: 1 },
  ];
}

function drawBunting({ width, height }: Dimensions): ArtworkPath[] {
  const flagCount = Math.min(24, Math.max(3, Math.round(width / (height * 0.55))));
  const getCordPoint = (t: number): Point => [t * width, 2 + 1.2 * height * t * (1 - t)];
  const flags = createRange(flagCount).map((index) => {
    const [x, y] = getCordPoint((index + 0.5) / flagCount);
    const [start, end] = [(index + 0.07) / flagCount, (index + 0.93) / flagCount];
    const d = drawPolygon(getCordPoint(start), getCordPoint(end), [x, y + 0.66 * height]);
    return { d, fill: index % 4 };
  });
  const cord = `M0 2Q${formatPoints([width / 2, 2 + 0.6 * height], [width, 2])}`;
  return [...flags, { d: cord, stroke: 0, strokeWidth: 3 }];
}

/** A leafy stem that grows from left to right. */
function drawSprig({ width, height }: Dimensions): ArtworkPath[] {
  const leafLength = Math.min(height * 0.6, width * 0.3);
  const stemLength = width - leafLength;
  const getStemPoint = (t: number): Point => [t * stemLength, height * (0.5 + 0.3 * t * (1 - t))];
  const pairCount = Math.min(20, Math.round(stemLength / (leafLength * 0.62)));
  const drawLeaves = (side: number): string =>
    createRange(pairCount)
      .map((index) => {
        const t = (index + 0.65 + side * 0.2) / pairCount;
        return drawLeaf(getStemPoint(t), side * 0.72, leafLength * (1 - 0.25 * t));
      })
      .join('');
  const stem = `M${formatPoints(getStemPoint(0))}Q${formatPoints([stemLength / 2, height * 0.65], getStemPoint(1))}`;
  return [
    { d: drawLeaves(1), fill: 1 },
    { d: drawLeaves(-1) + drawLeaf(getStemPoint(1), -0.1, leafLength * 0.9), fill: 0 },
    { d: stem, stroke: 0, strokeWidth: Math.max(1.5, leafLength / 24) },
  ];
}

export interface Ornament {
  /** How many of the layer's colours it uses. */
  colorCount: number;
  /** A size that suits a newly added layer. */
  defaultSize: Dimensions;
  /** Draws at the layer's size, so that resizing distorts no line. */
  draw: (size: Dimensions) => ArtworkPath[];
}

function defineOrnament(
  colorCount: number,
  [width, height]: Point,
  draw: Ornament['draw'],
): Ornament {
  return { colorCount, defaultSize: { width, height }, draw };
}

export const ORNAMENTS: Record<OrnamentName, Ornament> = {
  rectangle: defineOrnament(1, [400, 200], ({ width, height }) => [
    { d: drawRectangle([0, 0], [width, height]), fill: 0 },
  ]),
  ellipse: defineOrnament(1, [240, 240], ({ width, height }) => [
    { d: drawEllipse([width / 2, height / 2], width / 2, height / 2), fill: 0 },
  ]),
  frame: defineOrnament(1, [480, 320], (size) => [drawFrame(size, 2, 3)]),
  doubleFrame: defineOrnament(1, [480, 320], (size) => [
    drawFrame(size, 2, 4),
    drawFrame(size, 12, 1.5),
  ]),
  decoFrame: defineOrnament(2, [480, 320], drawDecoFrame),
  divider: defineOrnament(2, [320, 20], drawDivider),
  heart: defineOrnament(1, [120, 120], drawHeart),
  star: defineOrnament(1, [120, 120], drawStar),
  sparkles: defineOrnament(2, [480, 320], (size) => scatterParticles(size, 2, drawSparkle)),
  confetti: defineOrnament(4, [480, 320], (size) => scatterParticles(size, 4, drawConfettiPiece)),
  bunting: defineOrnament(4, [520, 120], drawBunting),
  sprig: defineOrnament(2, [320, 110], drawSprig),
  flower: defineOrnament(2, [160, 160], drawFlower),
};
