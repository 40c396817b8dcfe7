import { createHash } from 'node:crypto';

import sharp from 'sharp';

/** The backdrop's light and dark colour, and that of the figures. */
const PALETTES = [
  ['#fbcfe8', '#e879a6', '#be185d'],
  ['#fed7aa', '#e8956b', '#c2410c'],
  ['#bbf7d0', '#62b59a', '#047857'],
  ['#ddd6fe', '#a583ee', '#6d28d9'],
  ['#bae6fd', '#7c9cec', '#1d4ed8'],
  ['#fde68a', '#dfa262', '#b45309'],
  ['#fecdd3', '#f2858f', '#be123c'],
] as const;
const FIGURE_COUNTS = [2, 3, 2, 4, 3, 1, 2, 3];

export interface PhotoSize {
  width: number;
  height: number;
}

/** Returns a generator of numbers from 0 to 1 whose sequence depends only on `seed`. */
export function createRandom(seed: number): () => number {
  let count = 0;
  return () => createHash('sha256').update(`${seed}/${count++}`).digest().readUInt32BE() / 2 ** 32;
}

function drawLights({ width, height }: PhotoSize, random: () => number): string {
  const unit = Math.min(width, height);
  return Array.from({ length: 11 }, (_, index) => {
    const [x, y] = [((index + random()) / 11) * width, random() * height * 0.45];
    const [radius, opacity] = [(0.012 + random() ** 2 * 0.07) * unit, 0.2 + random() * 0.3];
    return `<circle cx="${x}" cy="${y}" r="${radius}" fill="#fff" opacity="${opacity}"/>`;
  }).join('');
}

function drawFigures({ width, height }: PhotoSize, count: number, random: () => number): string {
  const unit = Math.min(width, height) * (count > 2 ? 0.85 : 1);
  return Array.from({ length: count }, (_, index) => {
    const x = width / 2 + (index - (count - 1) / 2) * unit * 0.28;
    const bodyHeight = height * (0.36 + random() * 0.11);
    const headRadius = unit * (0.1 + random() * 0.012);
    const headY = height - bodyHeight - headRadius * 1.15;
    return `<g transform="rotate(${(random() - 0.5) * 9} ${x} ${height})" opacity="0.88">
      <ellipse cx="${x}" cy="${height}" rx="${unit * 0.2}" ry="${bodyHeight}"/>
      <circle cx="${x}" cy="${headY}" r="${headRadius}"/></g>`;
  }).join('');
}

/** Draws guests before a backdrop, as a JPEG. Each `index` gives other bytes. */
export function drawSamplePhoto(
  index: number,
  size: PhotoSize = { width: 1200, height: 800 },
): Promise<Buffer> {
  const random = createRandom(index);
  const [light, dark, figureColor] = PALETTES[index % PALETTES.length] ?? PALETTES[0];
  const figureCount = FIGURE_COUNTS[index % FIGURE_COUNTS.length] ?? 1;
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${size.width}" height="${size.height}">
    <linearGradient id="backdrop" x2="0.7" y2="1">
      <stop stop-color="${light}"/><stop offset="1" stop-color="${dark}"/>
    </linearGradient>
    <rect width="100%" height="100%" fill="url(#backdrop)"/>
    ${drawLights(size, random)}
    <g fill="${figureColor}">${drawFigures(size, figureCount, random)}</g>
  </svg>`;
  return sharp(Buffer.from(svg)).jpeg({ quality: 90 }).toBuffer();
}
