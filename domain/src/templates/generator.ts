import type { CaptionText, GeneratedLayer } from './generatorLayers';
import { TEMPLATE_STYLES, type TemplateStyleId } from './generatorStyles';
import { CANVAS_DIMENSIONS, type Layout, LAYOUT_VERSION, layoutSchema } from './layout';
import { getStandardSlotLayout, type StandardSlotLayoutId } from './slots';

export { TEMPLATE_STYLE_IDS, type TemplateStyleId } from './generatorStyles';

export interface GeneratorChoices extends CaptionText {
  slotLayoutId: StandardSlotLayoutId;
  styleId: TemplateStyleId;
}

/** Returns a finished layout. `title` and `subtitle` are single lines of at most 60 characters. */
export function generateLayout({ slotLayoutId, styleId, ...text }: GeneratorChoices): Layout {
  const { format, slots, captionArea } = getStandardSlotLayout(slotLayoutId);
  const style = TEMPLATE_STYLES[styleId];
  const input = { canvas: { x: 0, y: 0, ...CANVAS_DIMENSIONS[format] }, area: captionArea, text };
  const layers: GeneratedLayer[] = [
    ...(style.drawBackdrop?.(input) ?? []),
    ...slots.map((frame) => ({ type: 'slot' as const, ...frame, ...style.slot })),
    ...style.drawCaption(input),
  ];
  return layoutSchema.parse({
    version: LAYOUT_VERSION,
    format,
    background: style.background,
    layers: layers.map((layer, index) => ({
      ...layer,
      id: `${layer.type}${index}`,
      x: Math.round(layer.x),
      y: Math.round(layer.y),
      width: Math.round(layer.width),
      height: Math.round(layer.height),
    })),
  });
}
