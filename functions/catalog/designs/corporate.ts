import { drawPolyline, drawRectangle, getStandardSlotLayout } from '@boothline/domain';

import type { Design } from '../design';
import { createCaption, createOrnament, createSlots, createText } from '../layers';
import { drawLaurel } from '../motifs/foliage';
import {
  drawFan,
  drawGeometricTiles,
  drawGuilloche,
  drawRibbon,
  drawStar,
  drawSteppedFrame,
} from '../motifs/patterns';
import {
  fillPath,
  generateItems,
  getPolarPoint,
  mergePaints,
  mirrorPaints,
  strokePath,
  transformPaints,
  transformPath,
  WHITE,
} from '../paint';

const GOLD = '#dcb963';

const decoGala: Design = {
  id: 'deco_gala',
  name: 'Deco Gala',
  description: 'Gold fans, a sunburst and stepped frames on black, straight from the twenties.',
  category: 'corporate',
  slotLayoutId: 'strip3',
  accentColor: '#a8842c',
  background: { color: '#101012' },
  createLayers() {
    const black = '#101012';
    const { slots } = getStandardSlotLayout('strip3');
    const sunburst = generateItems(41, (index) =>
      drawPolyline(
        getPolarPoint([300, 1560], 60, -190 + index * 5),
        getPolarPoint([300, 1560], index % 2 ? 250 : 420, -190 + index * 5),
      ),
    );
    const fans = generateItems(4, (row) =>
      mergePaints(
        generateItems(7, (column) =>
          drawFan([GOLD, black], [column * 100 + (row % 2) * 50, 1690 + row * 42], 56),
        ),
      ),
    );
    const corner = 'M-1 -1L30 -1L30 0L28 0L28 14L14 14L14 28L-1 28Z';
    const photoFrames = slots.flatMap(({ x, y, width, height }) => [
      fillPath(black, [
        transformPath(corner, [x, y]),
        transformPath(corner, [x + width, y], 1, 90),
        transformPath(corner, [x + width, y + height], 1, 180),
        transformPath(corner, [x, y + height], 1, 270),
      ]),
      strokePath(GOLD, 4, drawSteppedFrame([x, y], [x + width, y + height], 14)),
    ]);
    const rail = [
      strokePath(GOLD, 1.5, 'M22 0L22 1640M32 0L32 1640'),
      fillPath(
        GOLD,
        [258, 468, 678, 888, 1098].map((y) => transformPath('M0 -24L11 0L0 24L-11 0Z', [27, y])),
      ),
    ];
    return [
      createOrnament('sunburst', [
        strokePath(GOLD, 1.5, sunburst, 0.8),
        fillPath(black, drawRectangle([0, 1130], [600, 1310])),
      ]),
      createOrnament('rails', [...rail, ...mirrorPaints(rail, 300)]),
      createOrnament('fans', fans),
      ...createSlots('strip3'),
      createOrnament('photoFrames', mergePaints(photoFrames)),
      createOrnament(
        'topFan',
        transformPaints(drawFan([GOLD, black], [0, 0], 84), [300, 14], 1, 180),
      ),
      createOrnament('plaque', [
        ...drawFan([GOLD, black], [300, 1436], 92),
        {
          d: drawSteppedFrame([58, 1432], [542, 1676], 16),
          fill: black,
          stroke: GOLD,
          strokeWidth: 4,
        },
        strokePath(GOLD, 1.4, drawSteppedFrame([70, 1444], [530, 1664], 16)),
      ]),
      createCaption('overline', 'THE ANNUAL', [21, '#f6ead0'], [300, 1484, 340]),
      createText('title', 'GALA', ['serif', 104, GOLD], [300, 1554, 400], { letterSpacing: 0.16 }),
      createCaption('date', 'NOVEMBER 2027', [21, '#f6ead0'], [300, 1626, 340]),
    ];
  },
};

const bauhaus: Design = {
  id: 'bauhaus',
  name: 'Bauhaus',
  description: 'Bold geometric tiles and clean type. Recolour it to match any brand.',
  category: 'corporate',
  slotLayoutId: 'landscape3',
  accentColor: '#e4572e',
  background: { color: '#f7f2e7' },
  createLayers() {
    const [navy, red] = ['#17264f', '#e4572e'];
    const colors = [navy, red, '#f3b72b', '#2a8c8a', '#f1d9c3'];
    return [
      createOrnament('topTiles', drawGeometricTiles(colors, [0, 0], 72, [17, 1])),
      createOrnament('sideTiles', drawGeometricTiles([...colors].reverse(), [0, 72], 72, [1, 10])),
      createOrnament('bottomTiles', drawGeometricTiles(colors, [576, 1128], 72, [13, 1])),
      createOrnament('tiles', drawGeometricTiles(colors, [1506, 612], 147, [2, 4])),
      ...createSlots('landscape3'),
      createCaption('overline', 'NORTHWIND PRESENTS', [23, navy], [1204, 676, 520], 'left'),
      createText('title', 'DESIGN\nSUMMIT', ['sansBold', 118, navy], [1204, 848, 520], {
        align: 'left',
      }),
      createOrnament('rule', [fillPath(red, drawRectangle([944, 1000], [1064, 1012]))]),
      createText('date', 'Berlin · 14 October 2027', ['sans', 34, navy], [1204, 1062, 520], {
        align: 'left',
      }),
    ];
  },
};

const wavelength: Design = {
  id: 'wavelength',
  name: 'Wavelength',
  description: 'One wide group photo with flowing ribbons of light, for launches and conferences.',
  category: 'corporate',
  slotLayoutId: 'landscape1',
  accentColor: '#2f8fe0',
  background: { color: '#0a1033', bottomColor: '#060a20' },
  createLayers() {
    const colors = ['#35f0d8', '#2fc4f5', '#3f8cff', '#7468ff', '#b257f5', '#f055c8'];
    return [
      createOrnament(
        'backRibbon',
        drawRibbon(
          colors,
          'M-20 620C120 380 -80 120 260 30C520 -30 760 90 1100 -20',
          'M-20 240C30 160 40 -40 300 -30C560 -20 800 130 1500 -20',
        ),
      ),
      createOrnament(
        'lowerRibbon',
        drawRibbon(
          [...colors].reverse(),
          'M420 1210C800 1130 1000 1230 1260 1100C1500 980 1640 1160 1820 1190',
          'M900 1210C1100 1190 1160 900 1400 960C1600 1010 1700 1080 1820 860',
        ),
      ),
      ...createSlots('landscape1', { cornerRadius: 28 }),
      createOrnament(
        'frontRibbon',
        drawRibbon(
          colors,
          'M820 1210C1080 1180 1180 940 1420 980C1640 1016 1720 800 1820 520',
          'M1240 1210C1320 1130 1420 1190 1560 1090C1700 990 1660 880 1820 800',
        ),
      ),
      createText('title', 'FUTURE FORWARD', ['sansBold', 84, WHITE], [520, 1016, 880], {
        align: 'left',
        letterSpacing: 0.03,
      }),
      createCaption('caption', 'PRODUCT LAUNCH · 2027', [29, '#35f0d8'], [460, 1102, 760], 'left'),
    ];
  },
};

const laureate: Design = {
  id: 'laureate',
  name: 'Laureate',
  description: 'Gold laurels and engraved borders on emerald, for an awards night.',
  category: 'corporate',
  slotLayoutId: 'portrait2',
  accentColor: '#14795a',
  background: { color: '#0d4535', bottomColor: '#06261e' },
  createLayers() {
    const laurel = drawLaurel(
      [
        [340, 1730],
        [150, 1690],
        [204, 1500],
      ],
      ['#f0d891', '#bd9540'],
      70,
    );
    const border = [
      drawGuilloche(GOLD, 62, 72, 1728, 20),
      fillPath(GOLD, [drawStar([62, 54], 13), drawStar([62, 1746], 13)]),
    ];
    const stars = [-2, -1, 0, 1, 2].map((offset) =>
      drawStar([600 + offset * 50, 1478 + Math.abs(offset) * 4], 21 - Math.abs(offset) * 4),
    );
    return [
      createOrnament('border', [
        strokePath(GOLD, 3, drawRectangle([26, 26], [1174, 1774])),
        ...border,
        ...mirrorPaints(border, 600),
      ]),
      ...createSlots('portrait2', { border: { color: GOLD, width: 4 } }),
      createOrnament('leftLaurel', laurel),
      createOrnament('rightLaurel', mirrorPaints(laurel, 600)),
      createOrnament('stars', [fillPath('#f0d891', stars)]),
      createText('title', 'Awards Night', ['serif', 100, '#fff6dd'], [600, 1584, 640]),
      createCaption('caption', 'CELEBRATING EXCELLENCE', [24, GOLD], [600, 1670, 500]),
      createText('year', '2027', ['serif', 40, GOLD], [600, 1724, 300], { letterSpacing: 0.3 }),
    ];
  },
};

export const CORPORATE_DESIGNS = [decoGala, bauhaus, wavelength, laureate];
