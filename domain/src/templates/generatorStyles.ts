import {
  type CaptionText,
  centerFrame,
  createCaption,
  createOrnament,
  type GeneratedLayer,
  insetFrame,
  type SlotStyle,
  type TextStyle,
} from './generatorLayers';
import type { Frame, LayoutInput } from './layout';

export interface StyleInput {
  canvas: Frame;
  /** The area that the photos leave free. */
  area: Frame;
  text: CaptionText;
}

export interface TemplateStyle {
  background: LayoutInput['background'];
  slot: SlotStyle;
  /** The layers below the photos. */
  drawBackdrop?(input: StyleInput): GeneratedLayer[];
  drawCaption(input: StyleInput): GeneratedLayer[];
}

function getSmallCaps(color: string): TextStyle {
  return { font: 'sans', color, letterSpacing: 0.2, isUppercase: true };
}

/** A wide area has its decoration beside the text, and any other above and below it. */
function isWide({ width, height }: Frame): boolean {
  return width > 3 * height;
}

/** Splits `area` into the text's frame and one frame for decoration on each side of it. */
function splitArea(area: Frame): { textArea: Frame; sides: Frame[] } {
  if (isWide(area)) {
    const width = area.width * 0.2;
    const sides = [area.x, area.x + area.width - width].map((x) => ({ ...area, x, width }));
    return { textArea: insetFrame(area, width + 16, 8), sides };
  }
  const height = Math.min(110, area.height * 0.2);
  const sides = [area.y, area.y + area.height - height].map((y) => ({ ...area, y, height }));
  return { textArea: insetFrame(area, 16, height + 6), sides };
}

const ivory: TemplateStyle = {
  background: { color: '#fffaf0' },
  slot: {},
  drawBackdrop: ({ canvas }) => [createOrnament('frame', insetFrame(canvas, 26), ['#c9a45c'])],
  drawCaption: ({ area, text }) =>
    createCaption(insetFrame(area, 20, 8), text, {
      title: { font: 'script', color: '#7c4a12' },
      subtitle: getSmallCaps('#7c4a12'),
      drawSeparator: (row) => createOrnament('divider', centerFrame(row, 260, 16), ['#c9a45c']),
    }),
};

const midnight: TemplateStyle = {
  background: { color: '#1b2747', bottomColor: '#090e1c' },
  slot: { border: { color: '#d9b56a', width: 4 } },
  drawCaption: ({ area, text }) => [
    createOrnament('decoFrame', area, ['#d9b56a']),
    ...createCaption(insetFrame(area, 54, isWide(area) ? 32 : 44), text, {
      title: { font: 'serif', color: '#f0d28f' },
      subtitle: getSmallCaps('#f8f1e0'),
    }),
  ],
};

const confetti: TemplateStyle = {
  background: { color: '#f0559b', bottomColor: '#c81e68' },
  slot: { cornerRadius: 20, border: { color: '#ffffff', width: 6 } },
  drawBackdrop: ({ canvas }) => [
    createOrnament('confetti', canvas, ['#fde047', '#ffffff', '#67e8f9', '#fda4af']),
  ],
  drawCaption({ area, text }) {
    const banner = centerFrame(
      area,
      Math.min(area.width - 16, 900),
      Math.min(area.height - 24, 330),
    );
    return [
      createOrnament('rectangle', banner, ['#fde047'], { rotation: -1500 / banner.width }),
      createOrnament('rectangle', insetFrame(banner, 4), ['#ffffff']),
      ...createCaption(insetFrame(banner, 32, 22), text, {
        title: { font: 'brush', color: '#be185d' },
        subtitle: { ...getSmallCaps('#3b0a24'), font: 'sansBold' },
      }),
    ];
  },
};

const eucalyptus: TemplateStyle = {
  background: { color: '#e6efe4' },
  slot: { cornerRadius: 14, border: { color: '#ffffff', width: 6 } },
  drawCaption({ area, text }) {
    const { textArea, sides } = splitArea(area);
    return [
      ...sides.map((side, index) => {
        const width = Math.min(side.width, side.height * 4.2, 340);
        const frame = centerFrame(side, width, Math.min(side.height, width * 0.42));
        return createOrnament('sprig', frame, ['#4f7a5c', '#8fb296'], { isMirrored: index === 0 });
      }),
      ...createCaption(textArea, text, {
        title: { font: 'script', color: '#24483a' },
        subtitle: getSmallCaps('#24483a'),
      }),
    ];
  },
};

const blossom: TemplateStyle = {
  background: { color: '#fdeeee' },
  slot: { cornerRadius: 48, border: { color: '#eab8bd', width: 4 } },
  drawCaption({ area, text }) {
    const { textArea, sides } = splitArea(area);
    const drawBouquet = (side: Frame): GeneratedLayer[] => {
      const size = Math.min(side.height, side.width * 0.42);
      const flower = centerFrame(side, size, size);
      const leaves = centerFrame(side, Math.min(size * 1.7, side.width / 2), size * 0.66);
      return [
        ...[-1, 1].map((direction) =>
          createOrnament(
            'sprig',
            { ...leaves, x: leaves.x + (direction * leaves.width) / 2 },
            ['#8aa57f', '#b5c9a8'],
            { isMirrored: direction < 0 },
          ),
        ),
        createOrnament('flower', flower, ['#e0788a', '#f7d488']),
      ];
    };
    return [
      ...sides.flatMap(drawBouquet),
      ...createCaption(textArea, text, {
        title: { font: 'serif', color: '#8a2f47' },
        subtitle: getSmallCaps('#8a2f47'),
      }),
    ];
  },
};

const starlight: TemplateStyle = {
  background: { color: '#5b21b6', bottomColor: '#170a38' },
  slot: { cornerRadius: 24, border: { color: '#5eead4', width: 5 } },
  drawBackdrop: ({ canvas }) => [
    createOrnament('sparkles', canvas, ['#c4b5fd', '#f0abfc'], { opacity: 0.3 }),
  ],
  drawCaption: ({ area, text }) =>
    createCaption(insetFrame(area, 12, 8), text, {
      title: { font: 'display', color: '#ffffff', letterSpacing: 0.05, isUppercase: true },
      subtitle: { ...getSmallCaps('#5eead4'), font: 'sansBold' },
    }),
};

const carnival: TemplateStyle = {
  background: { color: '#fff3cf' },
  slot: { cornerRadius: 10, border: { color: '#17708a', width: 6 } },
  drawCaption({ area, text }) {
    const height = Math.min(96, area.height * 0.26);
    const colors = ['#17708a', '#ee5a46', '#f6b52e', '#54b89a'];
    const textArea = { ...area, y: area.y + height, height: area.height - height };
    return [
      createOrnament('bunting', { ...area, y: area.y - 8, height }, colors),
      ...createCaption(insetFrame(textArea, 16, 4), text, {
        title: { font: 'brush', color: '#c93a28' },
        subtitle: { ...getSmallCaps('#125a6f'), font: 'sansBold' },
      }),
    ];
  },
};

const studio: TemplateStyle = {
  background: { color: '#1d4ed8', bottomColor: '#102a72' },
  slot: { border: { color: '#ffffff', width: 4 } },
  drawCaption: ({ area, text }) =>
    createCaption(insetFrame(area, 8, 12), text, {
      title: { font: 'sansBold', color: '#ffffff', align: 'left' },
      subtitle: { ...getSmallCaps('#dbeafe'), align: 'left' },
      drawSeparator: (row) =>
        createOrnament('rectangle', { ...insetFrame(row, 0, 3), width: 110 }, ['#fbbf24']),
    }),
};

const classic: TemplateStyle = {
  background: { color: '#ffffff' },
  slot: {},
  drawCaption: ({ area, text }) =>
    createCaption(insetFrame(area, 24, 12), text, {
      title: { font: 'serif', color: '#111111' },
      subtitle: getSmallCaps('#525252'),
    }),
};

export const TEMPLATE_STYLES = {
  ivory,
  midnight,
  confetti,
  eucalyptus,
  starlight,
  blossom,
  carnival,
  studio,
  classic,
};
export type TemplateStyleId = keyof typeof TEMPLATE_STYLES;
export const TEMPLATE_STYLE_IDS = Object.keys(TEMPLATE_STYLES) as TemplateStyleId[];
