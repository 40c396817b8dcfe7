import type { Frame, Layout, TemplateFormat } from './layout';

/** What booth software must be told about a template. */
export interface SlotArrangement {
  format: TemplateFormat;
  slots: Frame[];
}

export interface StandardSlotLayout extends SlotArrangement {
  id: string;
  /** The area that the photos leave for a title, within the safe margin. */
  captionArea: Frame;
}

function createFrame(x: number, y: number, width: number, height: number): Frame {
  return { x, y, width, height };
}

/** docs/templates.md lists these. Operators have entered them in booth software: never move one. */
export const STANDARD_SLOT_LAYOUTS = [
  {
    id: 'strip3',
    format: '2x6',
    slots: [60, 480, 900].map((y) => createFrame(48, y, 504, 396)),
    captionArea: createFrame(48, 1332, 504, 420),
  },
  {
    id: 'strip4',
    format: '2x6',
    slots: [60, 416, 772, 1128].map((y) => createFrame(48, y, 504, 336)),
    captionArea: createFrame(48, 1488, 504, 264),
  },
  {
    id: 'portrait1',
    format: '4x6Portrait',
    slots: [createFrame(72, 72, 1056, 1320)],
    captionArea: createFrame(72, 1428, 1056, 312),
  },
  {
    id: 'portrait2',
    format: '4x6Portrait',
    slots: [72, 756].map((y) => createFrame(105, y, 990, 660)),
    captionArea: createFrame(105, 1452, 990, 288),
  },
  {
    id: 'portrait4',
    format: '4x6Portrait',
    slots: [72, 744].flatMap((y) => [72, 612].map((x) => createFrame(x, y, 516, 648))),
    captionArea: createFrame(72, 1428, 1056, 312),
  },
  {
    id: 'landscape1',
    format: '4x6Landscape',
    slots: [createFrame(72, 72, 1656, 852)],
    captionArea: createFrame(72, 948, 1656, 204),
  },
  {
    id: 'landscape3',
    format: '4x6Landscape',
    slots: [
      createFrame(72, 72, 816, 516),
      createFrame(912, 72, 816, 516),
      createFrame(72, 612, 816, 516),
    ],
    captionArea: createFrame(948, 648, 744, 444),
  },
  {
    id: 'landscape4',
    format: '4x6Landscape',
    slots: [
      createFrame(72, 72, 1032, 688),
      ...[72, 632, 1192].map((x) => createFrame(x, 784, 536, 344)),
    ],
    captionArea: createFrame(1140, 108, 588, 616),
  },
] as const satisfies StandardSlotLayout[];
export type StandardSlotLayoutId = (typeof STANDARD_SLOT_LAYOUTS)[number]['id'];

export function getStandardSlotLayout(id: StandardSlotLayoutId): StandardSlotLayout {
  const slotLayout = STANDARD_SLOT_LAYOUTS.find((candidate) => candidate.id === id);
  if (!slotLayout) throw new Error(`id must name a standard slot layout, received ${id}`);
  return slotLayout;
}

/** Reading order, in which photos are numbered whatever the order of the layers. */
export function compareSlots(first: Frame, second: Frame): number {
  return first.y - second.y || first.x - second.x;
}

export function getSlotArrangement({ format, layers }: Layout): SlotArrangement {
  const slots = layers
    .filter((layer) => layer.type === 'slot')
    .map(({ x, y, width, height }) => ({ x, y, width, height }));
  return { format, slots: slots.sort(compareSlots) };
}

function serializeArrangement({ format, slots }: SlotArrangement): string {
  const frames = slots.map(({ x, y, width, height }) => [x, y, width, height].join());
  return [format, ...frames.sort()].join(' ');
}

/** Whether booth software that is set up for one arrangement also suits the other. */
export function hasSameSlots(first: SlotArrangement, second: SlotArrangement): boolean {
  return serializeArrangement(first) === serializeArrangement(second);
}

export function canSendLayout({ layers }: Layout): boolean {
  return layers.some((layer) => layer.type === 'slot');
}
