import { drawPolygon, drawRectangle, type Point } from '@boothline/domain';

import type { Design } from '../design';
import { createCaption, createOrnament, createSlots, createText, type LayerInput } from '../layers';
import {
  type BouquetStyle,
  createBouquet,
  drawAnemone,
  drawBlossom,
  drawLemon,
  drawRose,
} from '../motifs/flowers';
import { drawBerrySprig, drawBranch } from '../motifs/foliage';
import { drawStarField, drawTileBorder } from '../motifs/patterns';
import {
  type Curve,
  drawOval,
  fillPath,
  getPolarPoint,
  type Paint,
  strokePath,
  transformPaints,
  transformPath,
  WHITE,
} from '../paint';

const GOLD = '#bf9b52';
const DIVIDER = 'M-100 0L-16 0M16 0L100 0M-8 0L0 -8L8 0L0 8Z';

function createDivider(color: string, center: Point, scale: number): LayerInput {
  return createOrnament('divider', [strokePath(color, 2, transformPath(DIVIDER, center, scale))]);
}

/** Willow and berries under a eucalyptus branch. */
function drawGreenery(curve: Curve, seed: number): Paint[] {
  const [base, control, [tipX, tipY]] = curve;
  const rotateTip = (share: number, angle: number): Curve => {
    const [deltaX, deltaY] = [tipX - base[0], tipY - base[1]];
    const direction = (Math.atan2(deltaY, deltaX) * 180) / Math.PI + angle;
    return [base, control, getPolarPoint(base, Math.hypot(deltaX, deltaY) * share, direction)];
  };
  const stemColor = '#4d6b57';
  return [
    ...drawBranch(
      rotateTip(1.08, 9),
      {
        shape: 'narrow',
        leafLength: 66,
        leafCount: 12,
        colors: [stemColor],
        stemColor,
        opacity: 0.9,
      },
      seed,
    ),
    ...drawBerrySprig(rotateTip(0.85, -17), [GOLD, GOLD], 8),
    ...drawBranch(
      curve,
      {
        shape: 'round',
        leafLength: 54,
        leafCount: 11,
        colors: ['#7fa08c', '#a9c2b0', '#6a8f7d'],
        stemColor,
        opacity: 0.93,
      },
      seed + 1,
    ),
  ];
}

function createSpray(id: string, base: Point, ends: [Point, Point][]): LayerInput[] {
  const blossom = drawBlossom('#fffdf8', GOLD);
  return [
    createOrnament(
      id,
      ends.flatMap(([control, tip], index) => drawGreenery([base, control, tip], base[1] + index)),
    ),
    createOrnament(`${id}Blossoms`, [
      ...transformPaints(blossom, [base[0] + 24, base[1] + 20], 0.2, 30),
      ...transformPaints(blossom, [base[0] - 22, base[1] - 22], 0.18, 10),
      ...transformPaints(blossom, base, 0.3),
    ]),
  ];
}

function drawHeptagon(phase: number): string {
  const corners = Array.from({ length: 7 }, (_, index) =>
    getPolarPoint([0, 0], 1, phase + (index * 360) / 7),
  );
  return drawPolygon(...corners.map(([x, y]): Point => [300 + x * 238, 1546 + y * 214]));
}

const eucalyptus: Design = {
  id: 'eucalyptus',
  name: 'Eucalyptus',
  description: 'Silver dollar eucalyptus and willow around a gold geometric frame.',
  category: 'wedding',
  slotLayoutId: 'strip3',
  accentColor: '#4d8a6a',
  background: { color: '#fdfbf5', bottomColor: '#eef2e9' },
  createLayers: () => [
    ...createSlots('strip3', { border: { color: GOLD, width: 2 } }),
    createOrnament('frame', [
      fillPath(WHITE, drawHeptagon(-90), 0.75),
      strokePath(GOLD, 3, drawHeptagon(-90)),
      strokePath(GOLD, 1.5, [drawHeptagon(-72), drawHeptagon(-106)]),
    ]),
    ...createSpray(
      'topSpray',
      [44, 50],
      [
        [
          [150, 14],
          [270, 42],
        ],
        [
          [10, 140],
          [34, 250],
        ],
      ],
    ),
    ...createSpray(
      'sideSpray',
      [566, 888],
      [
        [
          [590, 800],
          [570, 716],
        ],
        [
          [590, 970],
          [572, 1050],
        ],
      ],
    ),
    ...createSpray(
      'upperSpray',
      [490, 1388],
      [
        [
          [420, 1316],
          [310, 1326],
        ],
        [
          [566, 1450],
          [552, 1560],
        ],
      ],
    ),
    ...createSpray(
      'lowerSpray',
      [112, 1700],
      [
        [
          [30, 1630],
          [48, 1490],
        ],
        [
          [200, 1782],
          [340, 1764],
        ],
      ],
    ),
    createText('title', 'Olivia\n& James', ['script', 88, '#35513f'], [300, 1526, 330]),
    createCaption('date', '12 · 06 · 2027', [22, '#7d6430'], [300, 1652, 250]),
  ],
};

const BLUSH_ROSE = drawRose(['#fbdcd9', '#f5bcbc', '#ea9a9f', '#c9707c'], 1);
const CREAM_ROSE = drawRose(['#fffaf0', '#fcecd6', '#f6d7b4', '#cfa57c'], 2);

const gardenRose: Design = {
  id: 'garden_rose',
  name: 'Garden Rose',
  description: 'One arched portrait, framed by blush roses, soft greenery and gold leaves.',
  category: 'wedding',
  slotLayoutId: 'portrait1',
  accentColor: '#d9798a',
  background: { color: '#fdf1ee', bottomColor: '#fffaf6' },
  createLayers() {
    const dustyRose = drawRose(['#e6a5ad', '#d68593', '#bf6579', '#94455b'], 3);
    const blossom = drawBlossom(WHITE, '#d9b36a');
    const style: BouquetStyle = {
      leafColors: ['#56755c', '#7d9a7c', '#adc2a6'],
      accentColor: '#d2b06a',
      flowers: [BLUSH_ROSE, CREAM_ROSE, dustyRose, blossom, blossom],
    };
    const arch = 'M52 1412L52 600C52 297 297 52 600 52C903 52 1148 297 1148 600L1148 1412Z';
    return [
      createOrnament('goldDust', drawStarField('#d2b06a', 150, [780, 0], [1200, 440], 4)),
      createOrnament('arch', [strokePath(GOLD, 2, arch)]),
      ...createSlots('portrait1', { shape: 'arch', border: { color: GOLD, width: 5 } }),
      ...createBouquet('top', style, [168, 164], 1.12, -45),
      ...createBouquet(
        'bottom',
        { ...style, flowers: [dustyRose, BLUSH_ROSE, CREAM_ROSE, blossom] },
        [1086, 1362],
        0.84,
        135,
      ),
      createText('title', 'Amelia  &  Noah', ['script', 156, '#8d4558'], [600, 1596, 780]),
      createCaption('date', 'THE TWELFTH OF JUNE, 2027', [28, '#56755c'], [600, 1706, 860]),
    ];
  },
};

const midnightBloom: Design = {
  id: 'midnight_bloom',
  name: 'Midnight Bloom',
  description: 'Burgundy roses and white anemones on deep navy, for an evening reception.',
  category: 'wedding',
  slotLayoutId: 'landscape3',
  accentColor: '#34407a',
  background: { color: '#18203c', bottomColor: '#0e1326' },
  createLayers() {
    const gold = '#dcbb72';
    const burgundyRose = drawRose(['#b23a58', '#9a2647', '#7d1738', '#4d0b22'], 5);
    const anemone = drawAnemone(['#fffaf4', '#c9bcc6', '#1a1630'], 6);
    const blossom = drawBlossom('#f5bcbc', '#9a2647');
    const style: BouquetStyle = {
      leafColors: ['#3d7066', '#5c9180', '#8fb8a6'],
      accentColor: gold,
      flowers: [burgundyRose, anemone, BLUSH_ROSE, blossom, blossom],
    };
    return [
      createOrnament('goldDust', drawStarField(gold, 520, [0, 0], [1800, 1200], 8)),
      createOrnament('panel', [
        fillPath('#121830', drawRectangle([912, 612], [1728, 1128])),
        strokePath(gold, 3, drawRectangle([911, 611], [1729, 1129])),
        strokePath(gold, 1.2, drawRectangle([928, 628], [1712, 1112])),
      ]),
      ...createSlots('landscape3', { border: { color: gold, width: 3 } }),
      ...createBouquet(
        'top',
        { ...style, flowers: [anemone, burgundyRose, BLUSH_ROSE, blossom] },
        [84, 80],
        0.72,
        -45,
      ),
      ...createBouquet('bottom', style, [1694, 1100], 0.92, 135),
      createCaption('overline', 'THE WEDDING OF', [24, gold], [1290, 704, 560]),
      createText('title', 'Sofia  &  Luca', ['script', 140, '#fff7ea'], [1290, 832, 580]),
      createDivider(gold, [1290, 944], 1.2),
      createCaption('date', '18 SEPTEMBER 2027', [26, gold], [1290, 1000, 460]),
    ];
  },
};

const amalfi: Design = {
  id: 'amalfi',
  name: 'Amalfi',
  description: 'Blue majolica tiles and a branch of lemons, for a summer wedding.',
  category: 'wedding',
  slotLayoutId: 'landscape4',
  accentColor: '#3f7fd6',
  background: { color: '#fffdf7' },
  createLayers() {
    const blue = '#1f4ba0';
    const leaves = {
      shape: 'broad',
      leafLength: 112,
      leafCount: 11,
      colors: ['#3c7040', '#5c9150', '#84ad62'] as string[],
      stemColor: '#5a4a2a',
    } as const;
    const blossom = drawBlossom(WHITE, '#e8b912');
    const createLemon = (id: string, center: Point, scale: number, angle: number): LayerInput =>
      createOrnament(id, transformPaints(drawLemon(), center, scale, angle));
    return [
      createOrnament('tiles', [
        ...drawTileBorder([blue, '#8fb2e3', '#f3c62c'], 60, 30, 20),
        strokePath(blue, 3, drawRectangle([62, 62], [1738, 1138])),
      ]),
      ...createSlots('landscape4'),
      createOrnament('medallion', [
        strokePath(blue, 2.5, drawOval([1422, 432], 284, 304)),
        strokePath('#8fb2e3', 1.5, drawOval([1422, 432], 272, 292)),
      ]),
      createOrnament('topBranch', [
        ...drawBranch(
          [
            [1740, 90],
            [1520, 50],
            [1270, 130],
          ],
          leaves,
          2,
        ),
        ...drawBranch(
          [
            [1700, 60],
            [1770, 220],
            [1724, 420],
          ],
          { ...leaves, leafCount: 8 },
          5,
        ),
      ]),
      createLemon('lemon1', [1544, 176], 0.74, 104),
      createLemon('lemon2', [1668, 212], 0.9, 76),
      createOrnament('lowerBranch', [
        ...drawBranch(
          [
            [1110, 750],
            [1220, 770],
            [1330, 736],
          ],
          { ...leaves, leafLength: 88, leafCount: 6 },
          7,
        ),
        ...drawBranch(
          [
            [1140, 770],
            [1096, 680],
            [1124, 590],
          ],
          { ...leaves, leafLength: 88, leafCount: 6 },
          9,
        ),
      ]),
      createLemon('lemon3', [1150, 730], 0.68, 40),
      createOrnament('blossoms', [
        ...transformPaints(blossom, [1618, 108], 0.36),
        ...transformPaints(blossom, [1440, 112], 0.28, 20),
        ...transformPaints(blossom, [1736, 316], 0.26, 40),
        ...transformPaints(blossom, [1222, 762], 0.26),
      ]),
      createCaption('overline', 'THAT’S AMORE', [24, blue], [1422, 296, 340]),
      createText('title', 'Giulia\n&  Marco', ['script', 116, blue], [1422, 462, 440]),
      createCaption('date', '3 JULY 2027', [24, blue], [1422, 636, 300]),
    ];
  },
};

export const WEDDING_DESIGNS = [eucalyptus, gardenRose, midnightBloom, amalfi];
