import { boothConfigSchema, imageKeySchema, type BoothConfig } from '@boothline/domain';
import { z } from 'zod';

import { ChangeEmitter } from '../changeEmitter';
import type { Store, StoreDefinition } from '../storage/store';

/** A `BoothConfig` without its signed URL, and with times in milliseconds. */
const cachedConfigSchema = boothConfigSchema.omit({ lockImage: true, serverTime: true }).extend({
  lockImageKey: imageKeySchema.nullable(),
  /** The replaced image, which is kept until that of `lockImageKey` is on disk. */
  previousLockImageKey: imageKeySchema.nullable().default(null),
  events: z.array(
    boothConfigSchema.shape.events.element.extend({ startsAt: z.number(), endsAt: z.number() }),
  ),
});
export type CachedConfig = z.infer<typeof cachedConfigSchema>;

interface ConfigRecord {
  config: CachedConfig | null;
}

export const CONFIG_STORE: StoreDefinition<ConfigRecord> = {
  fileName: 'config.json',
  formatVersion: 1,
  schema: z.object({ config: cachedConfigSchema.nullable() }),
  initialValue: { config: null },
};

/** The latest config from the server. A change applies at once, even if its write fails. */
export class ConfigCache extends ChangeEmitter {
  constructor(private readonly store: Store<ConfigRecord>) {
    super();
  }

  /** Returns null until the current pairing has fetched a config. */
  get(): CachedConfig | null {
    return this.store.get().config;
  }

  save(config: BoothConfig): Promise<void> {
    const events = config.events.map((event) => ({
      ...event,
      startsAt: Date.parse(event.startsAt),
      endsAt: Date.parse(event.endsAt),
    }));
    const lockImageKey = config.lockImage?.key ?? null;
    const cached = this.get();
    const storedKey = cached && (cached.previousLockImageKey ?? cached.lockImageKey);
    const isReplacement = lockImageKey !== null && lockImageKey !== storedKey;
    const previousLockImageKey = isReplacement ? storedKey : null;
    return this.replace(
      cachedConfigSchema.parse({ ...config, events, lockImageKey, previousLockImageKey }),
    );
  }

  /** Returns the keys of the lock images to keep, in order of preference. */
  getLockImageKeys(): string[] {
    const cached = this.get();
    return [cached?.lockImageKey, cached?.previousLockImageKey].flatMap((key) => key ?? []);
  }

  async releasePreviousLockImage(): Promise<void> {
    const cached = this.get();
    if (cached?.previousLockImageKey) await this.replace({ ...cached, previousLockImageKey: null });
  }

  async clear(): Promise<void> {
    if (this.get()) await this.replace(null);
  }

  private replace(config: CachedConfig | null): Promise<void> {
    const write = this.store.update({ config });
    this.emitChange();
    return write;
  }
}
