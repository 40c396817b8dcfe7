import type { OrnamentName } from './artwork';
import type { Frame, LayoutInput, SlotLayer, TextLayer } from './layout';
import { createTextOutline } from './textOutline';

type WithoutId<Layer> = Layer extends unknown ? Omit<Layer, 'id'> : never;
export type GeneratedLayer = WithoutId<LayoutInput['layers'][number]>;
export type SlotStyle = Partial<Pick<SlotLayer, 'shape' | 'cornerRadius' | 'border'>>;
export type TextStyle = Pick<TextLayer, 'font' | 'color'> &
  Partial<Pick<TextLayer, 'align' | 'letterSpacing'>> & { isUppercase?: boolean };

/** Two lines are used only if they make the text this much larger. */
const WRAP_MIN_GAIN = 1.4;

export function insetFrame({ x, y, width, height }: Frame, insetX: number, insetY = insetX): Frame {
  return { x: x + insetX, y: y + insetY, width: width - 2 * insetX, height: height - 2 * insetY };
}

export function centerFrame(area: Frame, width: number, height: number): Frame {
  return insetFrame(area, (area.width - width) / 2, (area.height - height) / 2);
}

export function createOrnament(
  artwork: OrnamentName,
  frame: Frame,
  colors: string[],
  options: { rotation?: number; opacity?: number; isMirrored?: boolean } = {},
): GeneratedLayer {
  return { type: 'ornament', artwork, colors, ...frame, ...options };
}

function breakAtMiddle(text: string): string {
  const [index] = [...text.matchAll(/ /g)]
    .map((match) => match.index)
    .sort(
      (first, second) => Math.abs(first - text.length / 2) - Math.abs(second - text.length / 2),
    );
  return index === undefined ? text : `${text.slice(0, index)}\n${text.slice(index + 1)}`;
}

/** Returns `text` on one or two lines, at the largest size up to `maxFontSize` that fits. */
function createText(
  text: string,
  frame: Frame,
  maxFontSize: number,
  { isUppercase, ...style }: TextStyle,
): Omit<TextLayer, 'id'> {
  const line = isUppercase ? text.toUpperCase() : text;
  const defaults = { align: 'center', letterSpacing: 0, rotation: 0, opacity: 1 } as const;
  const layer = { type: 'text', ...defaults, ...style, ...frame, fontSize: maxFontSize } as const;
  const getFittedSize = (candidate: string): number =>
    createTextOutline({ ...layer, id: '', text: candidate }).fontSize;
  const wrapped = breakAtMiddle(line);
  const shouldWrap = getFittedSize(wrapped) > WRAP_MIN_GAIN * getFittedSize(line);
  return { ...layer, text: shouldWrap ? wrapped : line };
}

export interface CaptionText {
  title: string;
  /** May be empty. */
  subtitle: string;
}

export interface CaptionStyle {
  title: TextStyle;
  subtitle: TextStyle;
  /** Draws in the row between the title and the subtitle. */
  drawSeparator?(row: Frame): GeneratedLayer;
}

/** Stacks the title, the separator and the subtitle in the middle of `area`. */
export function createCaption(
  area: Frame,
  { title, subtitle }: CaptionText,
  style: CaptionStyle,
): GeneratedLayer[] {
  const subtitleHeight = subtitle ? Math.min(34, Math.max(24, area.width / 24)) : 0;
  const separatorHeight = style.drawSeparator ? 16 : 0;
  const gap = Math.min(24, area.height / 14);
  const lowerHeight = [subtitleHeight, separatorHeight].reduce(
    (sum, height) => sum + (height && height + gap),
    0,
  );
  const titleLimit = { ...area, height: Math.min(area.height - lowerHeight, area.width * 0.5) };
  const titleLayer = createText(title, titleLimit, Math.min(170, area.width / 3.6), style.title);
  const { fontSize } = createTextOutline({ ...titleLayer, id: '' });
  const lineCount = titleLayer.text.split('\n').length;
  const titleHeight = Math.max(24, Math.min(titleLimit.height, fontSize * lineCount * 1.1));

  const top = area.y + (area.height - titleHeight - lowerHeight) / 2;
  const bottom = top + titleHeight + lowerHeight;
  const separatorRow = { ...area, y: top + titleHeight + gap, height: separatorHeight };
  const subtitleRow = { ...area, y: bottom - subtitleHeight, height: subtitleHeight };
  return [
    { ...titleLayer, y: top, height: titleHeight },
    ...(style.drawSeparator ? [style.drawSeparator(separatorRow)] : []),
    ...(subtitle ? [createText(subtitle, subtitleRow, subtitleHeight * 1.1, style.subtitle)] : []),
  ];
}
