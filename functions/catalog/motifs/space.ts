import { drawDots, drawOval, fillPath, type Paint, strokePath, WHITE } from '../paint';

// Each is drawn about (0, 0), with a radius of about 100.

const NAVY = '#16205a';
const CRESCENT = 'M71 -71C110 -32 110 32 71 71C32 110 -32 110 -71 71C4 84 84 4 71 -71Z';

/** Points upwards. */
export function drawRocket(): Paint[] {
  return [
    fillPath('#ff7a59', 'M-22 70C-34 112 -10 140 0 176C10 140 34 112 22 70Z'),
    fillPath('#ffd35c', 'M-13 70C-20 98 -6 116 0 138C6 116 20 98 13 70Z'),
    fillPath(
      '#ff7a59',
      'M-34 6C-66 24 -74 56 -68 92C-56 72 -44 62 -26 58ZM34 6C66 24 74 56 68 92C56 72 44 62 26 58Z',
    ),
    fillPath('#5fd0d6', 'M-22 56L22 56L27 76L-27 76Z'),
    fillPath(WHITE, 'M0 -124C46 -82 52 -10 30 62L-30 62C-52 -10 -46 -82 0 -124Z'),
    fillPath(
      '#ff7a59',
      'M0 -124C16 -109 27 -92 33 -72Q0 -82 -33 -72C-27 -92 -16 -109 0 -124ZM-5 22Q0 12 5 22L3 92L-3 92Z',
    ),
    fillPath(NAVY, 'M0 -124C46 -82 52 -10 30 62L16 62C34 -10 30 -78 0 -124Z', 0.14),
    { d: drawOval([0, -32], 21), fill: '#5fd0d6', stroke: NAVY, strokeWidth: 6 },
    strokePath(WHITE, 4, 'M-11 -34Q-10 -43 -1 -44'),
    drawDots(
      NAVY,
      3.5,
      [
        [-28, 8],
        [-15, 11],
        [15, 11],
        [28, 8],
      ],
      0.5,
    ),
  ];
}

export function drawRingedPlanet([bodyColor, bandColor, ringColor]: [
  string,
  string,
  string,
]): Paint[] {
  const frontArc = 'M-170 0C-170 58 170 58 170 0';
  return [
    strokePath(ringColor, 15, 'M-170 0C-170 -58 170 -58 170 0'),
    fillPath(bodyColor, drawOval([0, 0], 100)),
    fillPath(
      bandColor,
      'M-80 -60Q0 -36 80 -60L91 -41Q0 -12 -91 -41ZM-99 -14Q0 16 99 -14L100 -4Q0 28 -100 -4ZM-80 60Q0 84 80 60L66 75Q0 94 -66 75Z',
    ),
    fillPath(NAVY, CRESCENT, 0.2),
    strokePath(ringColor, 15, frontArc),
    strokePath(WHITE, 2.5, frontArc, 0.7),
  ];
}

export function drawMoon([bodyColor, craterColor]: [string, string]): Paint[] {
  const craters = [
    drawOval([-36, -38], 21),
    drawOval([34, -52], 12),
    drawOval([26, 8], 26),
    drawOval([-48, 26], 13),
    drawOval([-8, 62], 15),
    drawOval([72, -16], 8),
  ];
  return [
    fillPath(bodyColor, drawOval([0, 0], 100)),
    fillPath(craterColor, craters),
    fillPath(NAVY, CRESCENT, 0.14),
  ];
}
