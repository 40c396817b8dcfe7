import { findEventForTime, type Clock } from '@boothline/domain';

import { ChangeEmitter } from '../changeEmitter';
import type { ConfigCache } from '../config/configCache';
import type { DisplayClip } from '../display/displayModel';
import type { Store } from '../storage/store';
import type { ClipQueue } from '../uploads/clipQueue';
import type { CaptureDevices, GuestbookSettings } from './guestbookSettings';
import { saveClip } from './saveClip';

interface GuestbookDependencies {
  config: Pick<ConfigCache, 'get'>;
  clips: ClipQueue | null;
  serverClock: Clock;
  monotonicClock: Clock;
}

export interface GuestbookStatus {
  settings: GuestbookSettings;
  /** Null until the display has reported them. */
  devices: CaptureDevices | null;
  /** Whether a clip recorded now would reach an album. */
  hasAlbum: boolean;
}

/** The guestbook's settings and its way into the upload queue. Emits a change of the settings. */
export class Guestbook extends ChangeEmitter {
  private devices: CaptureDevices | null = null;

  constructor(
    private readonly store: Store<GuestbookSettings>,
    private readonly dependencies: GuestbookDependencies,
  ) {
    super();
  }

  getStatus(): GuestbookStatus {
    return { settings: this.store.get(), devices: this.devices, hasAlbum: this.hasAlbum() };
  }

  /** Returns null unless the guestbook is on and a clip recorded now would reach an album. */
  getActiveSettings(): GuestbookSettings | null {
    const settings = this.store.get();
    return settings.isEnabled && this.hasAlbum() ? settings : null;
  }

  saveSettings(settings: GuestbookSettings): Promise<void> {
    const write = this.store.update(settings);
    this.emitChange();
    return write;
  }

  setDevices(devices: CaptureDevices): void {
    this.devices = devices;
  }

  /** Also accepts a clip while the guestbook is off or locked, since it may have begun before. */
  async saveClip(clip: DisplayClip): Promise<void> {
    const { clips, monotonicClock } = this.dependencies;
    if (!clips) throw new Error('Saving a clip needs AgentDependencies.clipDirectory');
    await saveClip(clip, { clips, monotonicClock });
  }

  private hasAlbum(): boolean {
    const { config, serverClock } = this.dependencies;
    const events = (config.get()?.albumEvents ?? []).map((event) => ({
      ...event,
      startsAt: Date.parse(event.startsAt),
      endsAt: Date.parse(event.endsAt),
    }));
    return findEventForTime(events, serverClock.now())?.albumEnabled ?? false;
  }
}
