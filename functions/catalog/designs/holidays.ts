import { drawRectangle, drawSparkle, type Point } from '@boothline/domain';

import type { Design } from '../design';
import { createCaption, createOrnament, createSlots, createText, type LayerInput } from '../layers';
import { drawFirTwig, drawHolly } from '../motifs/foliage';
import { drawFirework, drawSkyline } from '../motifs/party';
import { drawGlow, drawStarField } from '../motifs/patterns';
import {
  BAT,
  drawBareTree,
  drawBauble,
  drawCottage,
  drawPumpkin,
  drawSnowflake,
  drawSnowyFir,
  drawWeb,
} from '../motifs/seasons';
import {
  createRandom,
  type Curve,
  drawDots,
  drawOval,
  fillPath,
  generateItems,
  getCurveAngle,
  getCurvePoint,
  getPolarPoint,
  mergePaints,
  mirrorPaints,
  type Paint,
  scatterPoints,
  strokePath,
  transformPaints,
  transformPath,
  WHITE,
} from '../paint';

/** The x, y and size of each copy of a motif. */
type Placement = [number, number, number];

function repeatMotif(paints: Paint[], placements: Placement[]): Paint[] {
  return placements.flatMap(([x, y, scale]) => transformPaints(paints, [x, y], scale));
}

const winterVillage: Design = {
  id: 'winter_village',
  name: 'Winter Village',
  description: 'Snow falls on lit cottages and firs under a deep blue sky.',
  category: 'holiday',
  slotLayoutId: 'strip3',
  accentColor: '#3f74c4',
  background: { color: '#0f2350', bottomColor: '#2f62a8' },
  createLayers() {
    const random = createRandom(3);
    const flakes: Placement[] = [
      [52, 62, 48],
      [128, 34, 22],
      [566, 466, 42],
      [34, 884, 40],
      [574, 1090, 22],
      [556, 1296, 44],
      [44, 1350, 22],
      [24, 560, 17],
      [540, 30, 20],
    ];
    const snow = [3, 5, 8].map((size) =>
      drawDots(
        WHITE,
        size,
        scatterPoints(random, 1100 / size, [0, 0], [600, 1700]).filter(
          ([x, y]) => y < 1330 || y > 1530 || Math.abs(x - 300) > 250,
        ),
        0.75,
      ),
    );
    return [
      createOrnament('snow', snow),
      createOrnament('farHills', [
        fillPath('#7fa6dc', 'M0 1620Q110 1560 250 1630Q440 1560 600 1610L600 1800L0 1800Z'),
        ...mergePaints(
          repeatMotif(drawSnowyFir('#3d68a8'), [
            [130, 1610, 0.55],
            [166, 1616, 0.42],
            [392, 1610, 0.46],
            [470, 1600, 0.56],
          ]),
        ),
        fillPath('#c6daf5', 'M0 1690Q170 1640 320 1676Q470 1690 600 1650L600 1800L0 1800Z'),
      ]),
      createOrnament('cottages', [
        ...repeatMotif(drawCottage('#2c4a7c'), [[196, 1704, 0.74]]),
        ...repeatMotif(drawCottage('#c98a3c'), [[410, 1706, 0.78]]),
        ...repeatMotif(drawCottage('#b8383f'), [[302, 1710, 1.08]]),
      ]),
      createOrnament('firs', [
        ...repeatMotif(drawSnowyFir('#17483f'), [
          [112, 1716, 1.15],
          [46, 1734, 1.8],
          [492, 1716, 1.1],
          [558, 1736, 1.9],
        ]),
        fillPath('#f7fbff', 'M0 1730Q150 1694 300 1710Q460 1698 600 1734L600 1800L0 1800Z'),
      ]),
      ...createSlots('strip3', { cornerRadius: 14, border: { color: WHITE, width: 5 } }),
      createOrnament(
        'snowflakes',
        mergePaints(
          flakes.map(([x, y, radius], index) => drawSnowflake([x, y], radius, index + 1)),
        ),
      ),
      createText('title', 'Let it Snow', ['script', 124, WHITE], [300, 1418, 460]),
      createCaption('caption', 'HOLIDAY PARTY', [23, '#ffd772'], [300, 1506, 400]),
      createCaption('date', 'DECEMBER 2027', [21, '#1d3a73'], [300, 1748, 360]),
    ];
  },
};

/** Fir twigs that fan out along `curve`, with gold lights among them. */
function createGarland(id: string, curve: Curve, twigCount: number): LayerInput {
  const random = createRandom(curve[0][0] + curve[2][1] + 50);
  const twigs = generateItems(twigCount, (index, fraction) => {
    const base = getCurvePoint(curve, fraction * 0.85);
    const angle =
      getCurveAngle(curve, fraction) + (index % 2 ? 1 : -1) * random(10, 32) * (1 - fraction * 0.6);
    const twig: Curve = [
      base,
      getPolarPoint(base, 64, angle),
      getPolarPoint(base, 124, angle + random(-10, 10)),
    ];
    return drawFirTwig(twig, ['#1c4a32', index % 3 ? '#3f7d4e' : '#79a878'], 38, index + 1);
  });
  const lights = Array.from({ length: twigCount }, (_, index) =>
    getPolarPoint(getCurvePoint(curve, (index + 1) / twigCount), 24, random(0, 360)),
  );
  return createOrnament(id, [
    ...mergePaints(twigs),
    drawDots('#ffd772', 26, lights, 0.3),
    drawDots('#ffe9a8', 11, lights),
  ]);
}

const evergreen: Design = {
  id: 'evergreen',
  name: 'Evergreen',
  description: 'Fir garlands, holly and glass baubles, like a classic Christmas card.',
  category: 'holiday',
  slotLayoutId: 'portrait4',
  accentColor: '#b8242f',
  background: { color: '#fbf5e8' },
  createLayers() {
    const [red, gold] = ['#b01f2b', '#c9a24d'];
    const redBaubles = [
      ...transformPaints(drawBauble([red, '#f6e3b4'], 240), [104, 1610], 0.56),
      ...transformPaints(drawBauble([gold, '#fff8e2'], 190), [204, 1520], 0.38),
    ];
    return [
      createOrnament('border', [
        strokePath(red, 44, drawRectangle([10, 10], [1190, 1790])),
        strokePath(gold, 2.5, drawRectangle([44, 44], [1156, 1756])),
      ]),
      ...createSlots('portrait4', { border: { color: gold, width: 3 } }),
      createOrnament('leftBaubles', redBaubles),
      createOrnament('rightBaubles', mirrorPaints(redBaubles, 600)),
      createGarland(
        'topLeftGarland',
        [
          [600, 44],
          [300, 84],
          [-20, 30],
        ],
        13,
      ),
      createGarland(
        'topRightGarland',
        [
          [600, 44],
          [900, 84],
          [1220, 30],
        ],
        13,
      ),
      createGarland(
        'leftGarland',
        [
          [-10, 1380],
          [170, 1430],
          [380, 1400],
        ],
        9,
      ),
      createGarland(
        'rightGarland',
        [
          [1210, 1380],
          [1030, 1430],
          [820, 1400],
        ],
        9,
      ),
      createOrnament('holly', [
        ...drawHolly([600, 58], 1.1, 92),
        ...drawHolly([96, 1396], 0.95, 20),
        ...drawHolly([1104, 1396], 0.95, 160),
        ...drawHolly([150, 52], 0.72, 60),
        ...drawHolly([1050, 52], 0.72, 120),
      ]),
      createOrnament('sparkles', [
        fillPath(gold, [
          drawSparkle([600, 732], 40),
          drawSparkle([230, 1690], 17),
          drawSparkle([970, 1690], 17),
        ]),
      ]),
      createText('title', 'Merry  &  Bright', ['script', 140, red], [600, 1580, 660]),
      createCaption('caption', 'CHRISTMAS PARTY 2027', [28, '#1c4a32'], [600, 1690, 640]),
    ];
  },
};

const midnightFireworks: Design = {
  id: 'midnight_fireworks',
  name: 'Midnight Fireworks',
  description: 'Gold and rose fireworks over a city skyline, for New Year’s Eve.',
  category: 'holiday',
  slotLayoutId: 'landscape3',
  accentColor: '#6a4fd0',
  background: { color: '#080a24', bottomColor: '#2c1d5e' },
  createLayers() {
    const gold: [string, string] = ['#e9bd5a', '#fff2c6'];
    const rose: [string, string] = ['#f27fae', '#ffe0ec'];
    const createFirework = (
      id: string,
      center: Point,
      radius: number,
      colors: [string, string],
    ): LayerInput =>
      createOrnament(id, [
        ...drawGlow(colors[0], center, radius * 0.1, radius * 0.9),
        ...drawFirework(center, radius, colors, radius),
      ]);
    const getHeight = (x: number): number =>
      x < 880 ? 56 : 110 + 110 * Math.abs((x - 1340) / 460) ** 2;
    return [
      createOrnament('stars', drawStarField('#fff2c6', 300, [0, 0], [1800, 600], 2)),
      createOrnament(
        'farSkyline',
        drawSkyline(['#41307d', '#8f7fd0'], 1800, 1200, (x) => getHeight(x) + 50, 8),
      ),
      ...createSlots('landscape3', { border: { color: gold[0], width: 3 } }),
      createFirework('goldFirework', [1696, 690], 156, gold),
      createFirework('roseFirework', [994, 704], 104, rose),
      createFirework('blueFirework', [1690, 920], 76, ['#6fd3f2', '#e2f8ff']),
      createFirework('smallFirework', [990, 906], 62, gold),
      createFirework('cornerFirework', [56, 52], 130, gold),
      createOrnament('skyline', drawSkyline(['#090a1f', '#ffd772'], 1800, 1200, getHeight, 4)),
      createText('overline', 'Happy New Year', ['script', 78, '#fff2c6'], [1326, 722, 380]),
      createText('title', '2028', ['serif', 210, gold[0]], [1326, 872, 490], {
        letterSpacing: 0.03,
      }),
      createCaption('caption', 'CHEERS TO MIDNIGHT', [23, WHITE], [1326, 996, 460]),
    ];
  },
};

const fullMoon: Design = {
  id: 'full_moon',
  name: 'Full Moon',
  description: 'Four photos with cobwebs, bats and glowing pumpkins, for Halloween.',
  category: 'holiday',
  slotLayoutId: 'strip4',
  accentColor: '#e2670f',
  background: { color: '#170b2e', bottomColor: '#5a2380' },
  createLayers() {
    const night = '#10061f';
    const bats: Placement[] = [
      [520, 764, 0.5],
      [462, 742, 0.28],
      [86, 1120, 0.46],
      [150, 1142, 0.26],
      [438, 1520, 0.32],
      [170, 1526, 0.22],
    ];
    const tree = mergePaints(drawBareTree(night, [30, 1770], 90, -94, 5));
    const legs = 'M0 0Q16 -22 26 -8M0 0Q22 -8 30 8M0 0Q22 4 24 22M0 0Q14 12 12 28';
    const halfSpider = [strokePath(night, 2.6, transformPath(legs, [516, 226]))];
    return [
      createOrnament('stars', drawStarField('#ffe9b0', 240, [0, 0], [600, 1650], 6)),
      createOrnament('moon', [
        ...drawGlow('#ffd772', [300, 1670], 184, 300),
        fillPath('#ffeab0', drawOval([300, 1670], 184)),
        fillPath(
          '#f5d386',
          [
            drawOval([236, 1540], 20),
            drawOval([350, 1526], 13),
            drawOval([436, 1640], 24),
            drawOval([160, 1660], 15),
          ],
          0.6,
        ),
      ]),
      createOrnament('trees', [
        ...tree,
        ...mirrorPaints(tree, 300),
        fillPath(night, 'M0 1730Q140 1700 300 1712Q460 1700 600 1730L600 1800L0 1800Z'),
      ]),
      ...createSlots('strip4', { cornerRadius: 10, border: { color: '#f5821f', width: 4 } }),
      createOrnament('topWeb', [drawWeb([0, 0], 190, 0)]),
      createOrnament('spider', [
        drawWeb([600, 0], 150, 90),
        strokePath(WHITE, 1.5, 'M516 100L516 214'),
        ...halfSpider,
        ...mirrorPaints(halfSpider, 516),
        fillPath(night, [drawOval([516, 220], 11, 14), drawOval([516, 237], 7)]),
      ]),
      createOrnament('bats', [
        {
          ...fillPath(
            night,
            bats.map(([x, y, scale], index) =>
              transformPath(BAT, [x, y], scale, index % 2 ? -16 : 14),
            ),
          ),
          stroke: '#a679d6',
          strokeWidth: 1,
        },
      ]),
      createOrnament(
        'pumpkins',
        repeatMotif(drawPumpkin(), [
          [84, 1722, 0.62],
          [520, 1726, 0.56],
        ]),
      ),
      createText('overline', 'Happy', ['brush', 50, '#b94b08'], [300, 1570, 220]),
      createText('title', 'HALLOWEEN', ['display', 84, night], [300, 1654, 320]),
      createCaption('date', '31 OCTOBER 2027', [20, '#ffeab0'], [302, 1746, 290]),
    ];
  },
};

export const HOLIDAY_DESIGNS = [winterVillage, evergreen, midnightFireworks, fullMoon];
