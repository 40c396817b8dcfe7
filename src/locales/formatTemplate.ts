import { getSlotArrangement, type Layer, type Layout } from '@boothline/domain';

import { getPhotoIndex } from '../services/templates/layoutEdits';
import { strings } from './en';

/** Returns "2×6 strip · 3 photos". */
export function formatLayoutSummary(layout: Layout): string {
  const { formats, photoCount } = strings.templates;
  return `${formats[layout.format]} · ${photoCount(getSlotArrangement(layout).slots.length)}`;
}

export function formatLayerName(layout: Layout, layer: Layer): string {
  const text = strings.editor;
  switch (layer.type) {
    case 'slot':
      return text.photo(getPhotoIndex(layout, layer) + 1);
    case 'text':
      return layer.text.replace(/\s+/g, ' ').trim() || text.tools.text;
    case 'image':
      return text.tools.image;
    case 'ornament':
      return typeof layer.artwork === 'string' ? text.ornaments[layer.artwork] : text.artwork;
  }
}
