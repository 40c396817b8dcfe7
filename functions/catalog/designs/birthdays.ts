import {
  drawPolygon,
  drawPolyline,
  drawRectangle,
  drawRoundedRectangle,
  drawSparkle,
  getStandardSlotLayout,
  type Point,
} from '@boothline/domain';

import type { Design } from '../design';
import { createCaption, createOrnament, createSlots, createText } from '../layers';
import { drawBalloonGarland, drawConfetti, drawMirrorBall, drawPalm } from '../motifs/party';
import { drawGlow, drawStar, drawStarField } from '../motifs/patterns';
import { drawMoon, drawRingedPlanet, drawRocket } from '../motifs/space';
import {
  drawOval,
  fillPath,
  generateItems,
  getCyclicItem,
  getPolarPoint,
  mirrorPaints,
  type Paint,
  strokePath,
  transformPaints,
  WHITE,
} from '../paint';

const balloonArch: Design = {
  id: 'balloon_arch',
  name: 'Balloon Arch',
  description: 'Glossy balloon garlands and confetti in coral, gold and mint.',
  category: 'birthday',
  slotLayoutId: 'strip3',
  accentColor: '#f47c8c',
  background: { color: '#fff4ec', bottomColor: '#ffeef0' },
  createLayers() {
    const colors = ['#f4778a', '#f7c45a', '#8fd6c8', '#fbc4cc'];
    return [
      createOrnament('confetti', drawConfetti(colors, 330, [0, 0], [600, 1345], 3)),
      ...createSlots('strip3', { cornerRadius: 22, border: { color: WHITE, width: 7 } }),
      createOrnament(
        'topGarland',
        drawBalloonGarland(
          [
            [570, 30],
            [440, -4],
            [250, 20],
          ],
          colors,
          54,
          2,
        ),
      ),
      createOrnament(
        'topSideGarland',
        drawBalloonGarland(
          [
            [580, 40],
            [604, 170],
            [584, 330],
          ],
          colors,
          52,
          9,
        ),
      ),
      createOrnament(
        'leftGarland',
        drawBalloonGarland(
          [
            [30, 1760],
            [-16, 1440],
            [24, 1090],
          ],
          colors,
          64,
          4,
        ),
      ),
      createOrnament(
        'rightGarland',
        drawBalloonGarland(
          [
            [590, 1790],
            [610, 1680],
            [590, 1540],
          ],
          colors,
          54,
          12,
        ),
      ),
      createOrnament(
        'bottomGarland',
        drawBalloonGarland(
          [
            [40, 1750],
            [260, 1810],
            [590, 1770],
          ],
          colors,
          74,
          6,
        ),
      ),
      createCaption('overline', 'HAPPY BIRTHDAY', [25, '#2f7d70'], [322, 1398, 400]),
      createText('title', 'Isabella', ['brush', 112, '#d9435f'], [322, 1506, 410], {
        rotation: -4,
      }),
      createCaption('date', '24 APRIL 2027', [22, '#2f7d70'], [322, 1620, 340]),
    ];
  },
};

const discoFever: Design = {
  id: 'disco_fever',
  name: 'Disco Fever',
  description: 'Mirror balls, light rays and seventies stripes around four photos.',
  category: 'birthday',
  slotLayoutId: 'portrait4',
  accentColor: '#e0559b',
  background: { color: '#5a1457', bottomColor: '#2c0b3a' },
  createLayers() {
    const facetColors = [WHITE, '#fde0f0', '#f2a9d3', '#c877c0', '#8d4ba3', '#3d1450'];
    const origin: Point = [600, 1640];
    const rays = generateItems(20, (index) =>
      drawPolygon(
        origin,
        getPolarPoint(origin, 660, index * 18),
        getPolarPoint(origin, 660, index * 18 + 9),
      ),
    );
    const stripes = ['#ffd15c', '#ff9442', '#f4507f'].map((color, index) => {
      const inset = 12 + index * 17;
      return strokePath(
        color,
        17.5,
        drawRoundedRectangle(
          [inset, inset],
          [1200 - inset, 1800 - inset],
          [92 - inset, 92 - inset],
        ),
      );
    });
    const sparkles: [Point, number][] = [
      [[96, 1462], 48],
      [[300, 1420], 26],
      [[1010, 1392], 40],
      [[960, 1690], 22],
      [[1090, 1690], 30],
      [[600, 732], 52],
      [[1052, 82], 36],
    ];
    return [
      createOrnament('rays', [fillPath('#f4507f', rays, 0.13)]),
      createOrnament('stripes', stripes),
      ...createSlots('portrait4', { cornerRadius: 26, border: { color: '#fff1dc', width: 5 } }),
      createOrnament('largeBall', drawMirrorBall([150, 1570], 168, facetColors, 1)),
      createOrnament('smallBall', drawMirrorBall([1080, 1470], 112, facetColors, 2)),
      createOrnament('topBall', drawMirrorBall([1104, 110], 86, facetColors, 3)),
      createOrnament('sparkles', [
        fillPath(
          WHITE,
          sparkles.map(([center, radius]) => drawSparkle(center, radius)),
        ),
      ]),
      createText('title', 'Let’s Boogie', ['brush', 124, '#ffd15c'], [644, 1540, 610], {
        rotation: -4,
      }),
      createText('caption', 'MAYA TURNS 40', ['sansBold', 34, '#fff1dc'], [644, 1674, 560], {
        letterSpacing: 0.25,
      }),
    ];
  },
};

/** Horizontal bands of a setting sun, whose gaps widen towards the horizon. */
function drawStripedSun([x, y]: Point, radius: number): Paint[] {
  const colors = ['#ffe45e', '#ffc94f', '#ffa24d', '#ff7a62', '#ff5285', '#f5349f'];
  const edges = [-1, -0.62, -0.42, -0.24, -0.07, 0.09, 0.24, 0.38];
  return generateItems(edges.length - 1, (index) => {
    const [top, bottom] = [
      getCyclicItem(edges, index),
      getCyclicItem(edges, index + 1) - 0.012 * (index + 1),
    ];
    const side = Array.from({ length: 24 }, (_, step): Point => {
      const level = top + (bottom - top) * (step / 23) ** 2;
      return [Math.sqrt(1 - level ** 2) * radius, y + level * radius];
    });
    const outline = [
      ...side.map(([dx, level]): Point => [x + dx, level]),
      ...side.reverse().map(([dx, level]): Point => [x - dx, level]),
    ];
    return fillPath(getCyclicItem(colors, index * 0.85), drawPolygon(...outline));
  });
}

const neonSunset: Design = {
  id: 'neon_sunset',
  name: 'Neon Sunset',
  description: 'Glowing frames over an eighties sunset, with palms and a laser grid.',
  category: 'birthday',
  slotLayoutId: 'strip3',
  accentColor: '#8b3fe0',
  background: { color: '#120631', bottomColor: '#5a1478' },
  createLayers() {
    const [cyan, pink, night] = ['#3fe6ff', '#ff4fb8', '#12052b'];
    const glows = getStandardSlotLayout('strip3').slots.flatMap(({ x, y, width, height }, index) =>
      [44, 34, 26, 19, 13].map((strokeWidth) =>
        strokePath(
          index === 1 ? cyan : pink,
          strokeWidth,
          drawRoundedRectangle([x, y], [x + width, y + height], [16, 16]),
          strokeWidth === 13 ? 1 : 0.15,
        ),
      ),
    );
    const grid = [
      ...generateItems(17, (index) => {
        const offset = index - 8;
        const share = Math.min(1, (310 - Math.abs(offset) * 36) / (Math.abs(offset) * 94));
        return drawPolyline(
          [300 + offset * 36, 1580],
          [300 + offset * (36 + 94 * share), 1580 + 220 * share],
        );
      }),
      ...generateItems(8, (_, fraction) =>
        drawPolyline([0, 1580 + 215 * fraction ** 2], [600, 1580 + 215 * fraction ** 2]),
      ),
    ];
    const mountains =
      'M-4 1580L-4 1520L40 1488L84 1534L122 1512L200 1580ZM40 1488L56 1580M122 1512L112 1580M84 1534L56 1580';
    const scenery = [
      { d: mountains, fill: '#2a0d5c', stroke: cyan, strokeWidth: 1.5 },
      ...drawPalm(
        night,
        [
          [64, 1590],
          [60, 1480],
          [104, 1400],
        ],
        88,
      ),
    ];
    return [
      createOrnament('stars', drawStarField(WHITE, 300, [0, 0], [600, 1520], 5)),
      createOrnament('sun', [
        ...drawGlow('#f5349f', [300, 1510], 170, 330),
        ...drawStripedSun([300, 1514], 176),
      ]),
      createOrnament('grid', [
        fillPath(night, drawRectangle([0, 1580], [600, 1800])),
        strokePath(pink, 2, grid, 0.5),
        fillPath(night, drawRectangle([70, 1708], [530, 1748]), 0.85),
        strokePath(cyan, 3, 'M0 1580L600 1580'),
      ]),
      createOrnament('scenery', [...scenery, ...mirrorPaints(scenery, 300)]),
      createOrnament('glow', glows),
      ...createSlots('strip3', { cornerRadius: 16, border: { color: '#fff0fb', width: 3 } }),
      createText('title', 'TOTALLY THIRTY', ['display', 92, WHITE], [300, 1656, 500], {
        letterSpacing: 0.05,
      }),
      createText('caption', 'ALEX · 15 MAY 2027', ['sansBold', 25, cyan], [300, 1728, 480], {
        letterSpacing: 0.2,
      }),
    ];
  },
};

const blastOff: Design = {
  id: 'blast_off',
  name: 'Blast Off',
  description: 'A rocket, planets and a sky full of stars, for a child’s party.',
  category: 'birthday',
  slotLayoutId: 'landscape4',
  accentColor: '#3d7be0',
  background: { color: '#111a4d', bottomColor: '#2b3590' },
  createLayers() {
    const yellow = '#ffd35c';
    const stars: [Point, number][] = [
      [[1400, 96], 17],
      [[1752, 420], 15],
      [[1160, 400], 12],
      [[1420, 720], 14],
      [[36, 560], 17],
      [[620, 36], 16],
      [[900, 1164], 17],
    ];
    return [
      createOrnament('stars', [
        ...drawStarField(WHITE, 420, [0, 0], [1170, 1200], 11),
        ...drawStarField(WHITE, 70, [1170, 0], [1800, 320], 12),
        ...drawStarField(WHITE, 110, [1170, 660], [1800, 1200], 13),
      ]),
      createOrnament('sky', [
        strokePath('#5fd0d6', 2, [drawOval([1440, 440], 330), drawOval([1440, 440], 420)], 0.3),
        fillPath(
          yellow,
          stars.map(([center, radius]) => drawStar(center, radius)),
        ),
      ]),
      ...createSlots('landscape4', { cornerRadius: 30, border: { color: WHITE, width: 6 } }),
      createOrnament(
        'planet',
        transformPaints(
          drawRingedPlanet(['#ff9d5c', '#ffc98a', '#5fd0d6']),
          [1636, 160],
          0.84,
          -18,
        ),
      ),
      createOrnament('rocket', transformPaints(drawRocket(), [1236, 172], 1.12, 42)),
      createOrnament('moon', transformPaints(drawMoon(['#e9edff', '#c3cbf0']), [1700, 730], 0.78)),
      createOrnament(
        'smallPlanet',
        transformPaints(drawRingedPlanet(['#b48cff', '#d6c0ff', yellow]), [92, 1120], 0.5, 20),
      ),
      createOrnament('redPlanet', transformPaints(drawMoon(['#ff7a59', '#d9543c']), [70, 70], 0.5)),
      createText(
        'overline',
        '3 · 2 · 1 · BLAST OFF!',
        ['sansBold', 30, '#7fe3e8'],
        [1440, 368, 500],
        { letterSpacing: 0.14 },
      ),
      createText('title', 'Leo is 7', ['brush', 144, yellow], [1440, 492, 540]),
      createCaption('date', '6 MARCH 2027', [27, WHITE], [1440, 614, 400]),
    ];
  },
};

export const BIRTHDAY_DESIGNS = [balloonArch, discoFever, neonSunset, blastOff];
