import type { Dimensions } from './layout';
import { drawEllipse, drawRectangle, drawRoundedRectangle } from './pathData';
import type { ScenePath } from './scene';

const SAMPLES = [
  { backdrop: '#f6cfdd', figure: '#c2527f', guestCount: 2 },
  { backdrop: '#f8dfa8', figure: '#c07a35', guestCount: 3 },
  { backdrop: '#c3dcf7', figure: '#4a74c9', guestCount: 2 },
  { backdrop: '#c9e9d8', figure: '#3a8f72', guestCount: 3 },
] as const;

/** Silhouettes of guests, which stand for a photo in previews and in the editor. */
export function drawSamplePhoto({ width, height }: Dimensions, photoIndex: number): ScenePath[] {
  const { backdrop, figure, guestCount } = SAMPLES[photoIndex] ?? SAMPLES[0];
  const unit = Math.min(height, (width * 2.5) / guestCount);
  const guests = Array.from({ length: guestCount }, (_, index) => {
    const x = width / 2 + (index - (guestCount - 1) / 2) * unit * 0.33;
    const shoulderY = height - unit * (index % 2 ? 0.44 : 0.38);
    const head = drawEllipse([x, shoulderY - unit * 0.13], unit * 0.11);
    const body = drawRoundedRectangle(
      [x - unit * 0.21, shoulderY],
      [x + unit * 0.21, height],
      [unit * 0.21, unit * 0.3],
      [0, 0],
    );
    return head + body;
  });
  const lights =
    drawEllipse([width * 0.17, height * 0.17], unit * 0.08) +
    drawEllipse([width * 0.62, height * 0.12], unit * 0.035) +
    drawEllipse([width * 0.85, height * 0.22], unit * 0.06);
  return [
    { d: drawRectangle([0, 0], [width, height]), fill: backdrop },
    { d: lights, fill: '#ffffff', fillOpacity: 0.45 },
    { d: guests.join(''), fill: figure },
  ];
}
