/** Renders the app's icons from the SVGs in `assets/`. Run with `npx tsx scripts/renderIcons.ts`. */
import { readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { Resvg } from '@resvg/resvg-js';

const ASSETS_DIRECTORY = path.resolve(__dirname, '../assets');
const SIZE = 1024;
const BACKGROUND_COLOR = '#0f172a';

interface Icon {
  fileName: string;
  /** The corner radius of the background square, or null for no background. */
  cornerRadius: number | null;
  markScale: number;
}

const ICONS: Icon[] = [
  { fileName: 'icon.png', cornerRadius: 0, markScale: 1 },
  // Android shows the central 72 dp of 108 dp, and guarantees a circle of 66 dp.
  { fileName: 'adaptive-icon.png', cornerRadius: null, markScale: 72 / 108 },
  { fileName: 'splash-icon.png', cornerRadius: 256, markScale: 1 },
];

function composeSvg(markSvg: string, { cornerRadius, markScale }: Icon): string {
  const background =
    cornerRadius === null
      ? ''
      : `<rect width="${SIZE}" height="${SIZE}" rx="${cornerRadius}" fill="${BACKGROUND_COLOR}"/>`;
  const offset = (SIZE * (1 - markScale)) / 2;
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${SIZE}" height="${SIZE}">
    ${background}
    <g transform="translate(${offset} ${offset}) scale(${markScale})">${markSvg}</g>
  </svg>`;
}

const markSvg = readFileSync(path.join(ASSETS_DIRECTORY, 'mark.svg'), 'utf8');
for (const icon of ICONS) {
  const png = new Resvg(composeSvg(markSvg, icon)).render().asPng();
  writeFileSync(path.join(ASSETS_DIRECTORY, icon.fileName), png);
  console.log(`Rendered assets/${icon.fileName}`);
}

// Android draws a notification's icon from its alpha channel alone, so the frames are cut out.
const notificationSvg = readFileSync(path.join(ASSETS_DIRECTORY, 'notification-icon.svg'), 'utf8');
writeFileSync(
  path.join(ASSETS_DIRECTORY, 'notification-icon.png'),
  new Resvg(notificationSvg).render().asPng(),
);
