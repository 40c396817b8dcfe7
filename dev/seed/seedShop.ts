import '../backend/muteDebugLog';

import { DESIGNS } from '@boothline/functions/catalog/designs';
import { publishCatalog } from '@boothline/functions/catalog/publishCatalog';

import type { DevelopmentHost } from '../backend/developmentHost';

interface SeedShopOptions {
  /** The address at which a phone reaches the host. Defaults to that of `url`. */
  hostname?: string;
  /** Publishes only the first designs, since each takes a render. */
  designCount?: number;
}

export function seedShop(
  { firestore, url }: Pick<DevelopmentHost, 'firestore' | 'url'>,
  { hostname, designCount }: SeedShopOptions = {},
): Promise<void> {
  const origin = new URL(url);
  if (hostname) origin.hostname = hostname;
  return publishCatalog(firestore, DESIGNS.slice(0, designCount), origin.origin);
}
