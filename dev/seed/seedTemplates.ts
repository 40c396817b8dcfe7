import {
  getStandardSlotLayout,
  type LayoutInput,
  type StandardSlotLayoutId,
} from '@boothline/domain';

import type { OperatorClient } from '../backend/operatorClient';

export const GARDEN_TEMPLATE_ID = 'demo-garden-strip';
const GALA_TEMPLATE_ID = 'demo-midnight-gala';

function createSlotLayers(id: StandardSlotLayoutId, fields: object): LayoutInput['layers'] {
  return getStandardSlotLayout(id).slots.map((frame, index) => ({
    id: `photo${index + 1}`,
    type: 'slot',
    ...frame,
    ...fields,
  }));
}

const SPRIG = { type: 'ornament', artwork: 'sprig', y: 1352, width: 190, height: 76 } as const;
const LEAF_COLORS = ['#5f7f5b', '#9db896'];

export const GARDEN_LAYOUT: LayoutInput = {
  version: 1,
  format: '2x6',
  background: { color: '#fffdf6', bottomColor: '#f1f4e6' },
  layers: [
    ...createSlotLayers('strip3', { cornerRadius: 14 }),
    { ...SPRIG, id: 'leftSprig', x: 76, colors: LEAF_COLORS, isMirrored: true },
    { ...SPRIG, id: 'rightSprig', x: 334, colors: LEAF_COLORS },
    {
      id: 'flower',
      type: 'ornament',
      artwork: 'flower',
      x: 258,
      y: 1348,
      width: 84,
      height: 84,
      colors: ['#dd9aa4', '#c79a3e'],
    },
    {
      id: 'title',
      type: 'text',
      text: 'Just married',
      font: 'script',
      fontSize: 130,
      color: '#3f5a3c',
      x: 48,
      y: 1470,
      width: 504,
      height: 160,
    },
    {
      id: 'caption',
      type: 'text',
      text: 'GARDEN WEDDING',
      font: 'sans',
      fontSize: 28,
      letterSpacing: 0.25,
      color: '#5f7f5b',
      x: 48,
      y: 1660,
      width: 504,
      height: 44,
    },
  ],
};

const GOLD = '#e3c273';

export const GALA_LAYOUT: LayoutInput = {
  version: 1,
  format: '4x6Landscape',
  background: { color: '#0c1330', bottomColor: '#1d2754' },
  layers: [
    ...createSlotLayers('landscape3', { border: { color: GOLD, width: 3 } }),
    {
      id: 'frame',
      type: 'ornament',
      artwork: 'decoFrame',
      x: 909,
      y: 609,
      width: 822,
      height: 522,
      colors: [GOLD],
    },
    {
      id: 'title',
      type: 'text',
      text: 'The Gala',
      font: 'serif',
      fontSize: 150,
      color: GOLD,
      x: 980,
      y: 720,
      width: 680,
      height: 170,
    },
    {
      id: 'divider',
      type: 'ornament',
      artwork: 'divider',
      x: 1120,
      y: 912,
      width: 400,
      height: 20,
      colors: [GOLD],
    },
    {
      id: 'caption',
      type: 'text',
      text: 'A NIGHT TO REMEMBER',
      font: 'sans',
      fontSize: 34,
      letterSpacing: 0.25,
      color: '#ffffff',
      x: 980,
      y: 962,
      width: 680,
      height: 50,
    },
  ],
};

export async function seedTemplates(owner: OperatorClient): Promise<void> {
  const templates = [
    { id: GARDEN_TEMPLATE_ID, name: 'Garden strip', layout: GARDEN_LAYOUT },
    { id: GALA_TEMPLATE_ID, name: 'Midnight gala', layout: GALA_LAYOUT },
  ];
  await Promise.all(
    templates.map((template) =>
      owner.call('saveTemplate', { ...template, draftId: `${template.id}-draft`, baseRevision: 0 }),
    ),
  );
}
