import { z } from 'zod';

import type { BoothTemplates } from './templates/boothTemplates';
import { createLineSchema } from './text';
import { SECOND_MS } from './time';
import type { UploadStatus } from './uploadProtocol';

export const BOOTH_NAME_MAX_LENGTH = 60;
export const MAX_BOOTHS_PER_ORGANIZATION = 2000;
export const HEARTBEAT_INTERVAL_MS = 30 * SECOND_MS;
export const OFFLINE_TIMEOUT_MS = 90 * SECOND_MS;

export const boothStateSchema = z.enum(['offline', 'idle', 'running', 'locked', 'stopped']);
export type BoothState = z.infer<typeof boothStateSchema>;

export const boothNameSchema = createLineSchema(BOOTH_NAME_MAX_LENGTH);

const pixelCountSchema = z.int().min(1).max(20_000);
export const screenSizeSchema = z.object({ width: pixelCountSchema, height: pixelCountSchema });
export type ScreenSize = z.infer<typeof screenSizeSchema>;

/** `organizations/{orgId}/booths/{boothId}` */
export interface Booth<Time = number> {
  orgId: string;
  name: string;
  agentVersion: string;
  os: string;
  state: BoothState;
  online: boolean;
  /** Server time of the last heartbeat. */
  lastSeenAt: Time;
  /** The booth is offline without having announced a shutdown. */
  isConnectionLost: boolean;
  /** Set while a Restart is in progress: the time by which the booth must be back. */
  restartDeadline: Time | null;
  lat: number | null;
  lng: number | null;
  /** When `lat` and `lng` were determined. */
  locatedAt: Time | null;
  counterVisible: boolean;
  counterLabel: string;
  counterBaseline: number;
  /** Whether the customer's shutdown PIN is on. */
  pinEnabled: boolean;
  staffPinEnabled: boolean;
  lockEnforced: boolean;
  lockImageKey: string | null;
  /** The end of a timed unlock. */
  unlockedUntil: Time | null;
  /** Null until the booth's display has reported it. */
  screen: ScreenSize | null;
  /** The agent cannot open its window, so the lock screen, messages and the counter are not shown. */
  isDisplayDown: boolean;
  /** The booth software crashed, and the agent has stopped relaunching it. */
  hasSoftwareCrashed?: boolean;
  /** Set while the roll is forecast to run out before the current event's end. */
  paperRunsOutAt?: Time | null;
  /** Absent until an agent that uploads has reported it. */
  uploads?: UploadStatus;
  /** Absent until the agent has reported it. */
  templates?: BoothTemplates;
  /** Free space where photos are saved, rounded down. Absent until the agent has reported it. */
  freeDiskBytes?: number;
  /** The booth has every change to its settings and events up to this time. */
  configReceivedAt?: Time;
  pairedAt: Time;
  /** Identifies the `createPairingCode` call whose code paired this booth last. */
  pairingId: string;
}

/** What an operator sees: the reported state, corrected for missing heartbeats and restarts. */
export type BoothStatus = BoothState | 'restarting';

export function isBoothOnline(booth: Pick<Booth, 'online' | 'lastSeenAt'>, now: number): boolean {
  return booth.online && now - booth.lastSeenAt < OFFLINE_TIMEOUT_MS;
}

export function getBoothStatus(
  booth: Pick<Booth, 'state' | 'online' | 'lastSeenAt' | 'restartDeadline'>,
  now: number,
): BoothStatus {
  if (isBoothOnline(booth, now)) return booth.state;
  const isRestarting = booth.restartDeadline !== null && now < booth.restartDeadline;
  return isRestarting ? 'restarting' : 'offline';
}

export function isOnlineStatus(status: BoothStatus): boolean {
  return status !== 'offline' && status !== 'restarting';
}
