import type { Clock } from '@boothline/domain';

import type { BoothActivity } from './activity/boothActivity';
import type { DisplayMonitor } from './display/displayMonitor';
import type { ReadLocation } from './location/coordinates';
import type { Logger } from './logger';
import type { PowerControl } from './power/powerControl';
import type { PrinterSource } from './printer/printerSource';
import type { ServerClientFactory } from './server/serverClient';
import type { BoothSoftware } from './software/boothSoftware';
import type { Storage } from './storage/storage';

export interface AgentDependencies {
  /** The operating system's name as the app shows it, such as `Windows 11 Pro`. */
  os: string;
  software: BoothSoftware;
  powerControl: PowerControl;
  /** Without a source, heartbeats report `printer: null`. */
  printerSource?: PrinterSource;
  /** Without it, only coordinates that the operator typed in are reported. */
  readLocation?: ReadLocation;
  /** Without it, the lock and messages never wait for a photo session, and nothing is counted. */
  activity?: BoothActivity;
  /** Without it, the display is never reported as down. */
  displayMonitor?: DisplayMonitor;
  /** Covers `outputDirectories` and the agent's own state. Never rejects; null is unknown. */
  readFreeDiskBytes?(outputDirectories: string[]): Promise<number | null>;
  createServerClient: ServerClientFactory;
  storage: Storage;
  /** Holds guestbook clips until they are uploaded. Without it, none can be kept. */
  clipDirectory?: string;
  /** Holds the current template, which the booth software reads. */
  templateDirectory: Storage;
  /** The PC's clock, which may be wrong and may step. */
  wallClock: Clock;
  monotonicClock: Clock;
  logger: Logger;
}
