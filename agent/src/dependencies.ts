import type { Clock } from '@boothline/domain';

import type { Logger } from './logger';
import type { PowerControl } from './power/powerControl';
import type { PrinterSource } from './printer/printerSource';
import type { ServerClientFactory } from './server/serverClient';
import type { BoothSoftware } from './software/boothSoftware';
import type { Storage } from './storage/storage';

export interface Coordinates {
  lat: number;
  lng: number;
}

export interface AgentDependencies {
  /** The operating system's name as the app shows it, such as `Windows 11 Pro`. */
  os: string;
  software: BoothSoftware;
  powerControl: PowerControl;
  /** Without a source, heartbeats report `printer: null`. */
  printerSource?: PrinterSource;
  location?: Coordinates;
  createServerClient: ServerClientFactory;
  storage: Storage;
  /** The PC's clock, which may be wrong and may step. */
  wallClock: Clock;
  monotonicClock: Clock;
  logger: Logger;
}
