import type { LayoutInput, ShopItem } from '@boothline/domain';

export interface Design extends Pick<
  ShopItem,
  'name' | 'description' | 'category' | 'slotLayoutId' | 'accentColor'
> {
  /** Part of the store's product ID, so it never changes. Lower-case letters and underscores. */
  id: string;
  background: LayoutInput['background'];
  /** Deterministic, so that publishing again changes nothing. */
  createLayers(): LayoutInput['layers'];
}
