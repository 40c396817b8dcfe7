import {
  createTextOutline,
  getSafeArea,
  type Layer,
  LAYER_MAX_SIZE,
  type Layout,
  type TextLayer,
} from '@boothline/domain';

import { setFrame } from './layoutEdits';

function countLines(text: string): number {
  return text.split('\n').length;
}

/** The frame grows or shrinks about its centre with the number of lines. */
export function setText(layout: Layout, layer: TextLayer, text: string): Layer {
  const height = (layer.height * countLines(text)) / countLines(layer.text);
  const frame = { ...layer, y: layer.y - (height - layer.height) / 2, height };
  return setFrame(layout, { ...layer, text }, frame);
}

/** Text shrinks to fit its frame, so a larger size enlarges the frame, up to the safe margin. */
export function setFontSize(layout: Layout, layer: TextLayer, fontSize: number): Layer {
  const getLength = (side: 'width' | 'height', otherSide: 'width' | 'height'): number => {
    const fittedSize = createTextOutline({
      ...layer,
      fontSize,
      [otherSide]: 10 * LAYER_MAX_SIZE,
    }).fontSize;
    const maxLength = Math.max(layer[side], getSafeArea(layout.format)[side]);
    return Math.min(maxLength, Math.ceil((layer[side] * fontSize) / fittedSize - 0.01));
  };
  const [width, height] = [getLength('width', 'height'), getLength('height', 'width')];
  const anchor = { left: 0, center: 0.5, right: 1 }[layer.align];
  const x = layer.x - (width - layer.width) * anchor;
  const frame = { x, y: layer.y - (height - layer.height) / 2, width, height };
  return setFrame(layout, { ...layer, fontSize }, frame);
}
