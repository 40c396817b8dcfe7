import {
  type FontId,
  getStandardSlotLayout,
  type LayoutInput,
  PATH_DATA_MAX_LENGTH,
  type Point,
  type SlotLayer,
  type StandardSlotLayoutId,
  type TextLayer,
} from '@boothline/domain';

import { mapPath, type Paint } from './paint';

export type LayerInput = LayoutInput['layers'][number];

export function createSlots(
  slotLayoutId: StandardSlotLayoutId,
  style: Partial<Pick<SlotLayer, 'shape' | 'cornerRadius' | 'border'>> = {},
): LayerInput[] {
  return getStandardSlotLayout(slotLayoutId).slots.map((frame, index) => ({
    id: `photo${index + 1}`,
    type: 'slot',
    ...frame,
    ...style,
  }));
}

/** `box` is the centre and the width that a longer text may fill. */
export function createText(
  id: string,
  text: string,
  [font, fontSize, color]: [FontId, number, string],
  [centerX, centerY, width]: [number, number, number],
  style: Partial<Pick<TextLayer, 'align' | 'letterSpacing' | 'rotation'>> = {},
): LayerInput {
  const height = Math.round(fontSize * 1.2 * text.split('\n').length);
  const frame = {
    x: Math.round(centerX - width / 2),
    y: Math.round(centerY - height / 2),
    width,
    height,
  };
  return { id, type: 'text', text, font, fontSize, color, ...frame, ...style };
}

/** A line of spaced capitals, such as a date. */
export function createCaption(
  id: string,
  text: string,
  [fontSize, color]: [number, string],
  box: [number, number, number],
  align: TextLayer['align'] = 'center',
): LayerInput {
  return createText(id, text, ['sans', fontSize, color], box, { letterSpacing: 0.22, align });
}

/** Splits between subpaths, so that no part exceeds the length of one artwork path. */
function splitPath(d: string): string[] {
  if (d.length <= PATH_DATA_MAX_LENGTH) return [d];
  const splitIndex = d.lastIndexOf('M', PATH_DATA_MAX_LENGTH);
  return [d.slice(0, splitIndex), ...splitPath(d.slice(splitIndex))];
}

/** Turns paints in canvas coordinates into a layer whose frame fits them, for easy editing. */
export function createOrnament(id: string, allPaints: Paint[]): LayerInput {
  const paints = allPaints.filter(({ d }) => d !== '');
  let [left, top, right, bottom] = [Infinity, Infinity, -Infinity, -Infinity];
  for (const { d, strokeWidth = 0 } of paints) {
    const margin = strokeWidth / 2 + 5;
    mapPath(d, (x, y): Point => {
      [left, top] = [Math.min(left, Math.floor(x - margin)), Math.min(top, Math.floor(y - margin))];
      [right, bottom] = [Math.max(right, x + margin), Math.max(bottom, y + margin)];
      return [x, y];
    });
  }
  const size = { width: Math.ceil(right - left), height: Math.ceil(bottom - top) };
  const colors = [
    ...new Set(paints.flatMap(({ fill, stroke }) => [fill ?? [], stroke ?? []].flat())),
  ];
  const paths = paints.flatMap(({ d, fill, stroke, strokeWidth, opacity }) =>
    splitPath(mapPath(d, (x, y) => [x - left, y - top], 1)).map((part) => ({
      d: part,
      ...(fill && { fill: colors.indexOf(fill) }),
      ...(stroke && { stroke: colors.indexOf(stroke), strokeWidth }),
      ...(opacity && { opacity }),
    })),
  );
  return { id, type: 'ornament', x: left, y: top, ...size, colors, artwork: { ...size, paths } };
}
