import { SECOND_MS, type ClipKind } from '@boothline/domain';

import type { GuestbookSettings } from '../../../guestbook/guestbookSettings';
import type { Capture } from './capture';
import type { RecordedClip } from './clipSaver';

export const COUNTDOWN_MS = 3 * SECOND_MS;
export const THANKS_DURATION_MS = 5 * SECOND_MS;
export const RECORDER_IDLE_TIMEOUT_MS = 45 * SECOND_MS;

/** Times are from `performance.now()`. */
export type RecorderState =
  | { phase: 'closed' | 'choice' | 'thanks' }
  | { phase: 'opening' | 'processing'; kind: ClipKind }
  | { phase: 'fault'; kind: ClipKind; error: unknown }
  | { phase: 'preview'; kind: ClipKind; capture: Capture }
  | { phase: 'countdown' | 'recording'; kind: ClipKind; capture: Capture; startedAt: number }
  | { phase: 'review' | 'saving' | 'saveFailed'; kind: ClipKind; clip: RecordedClip };

export interface RecorderSnapshot {
  state: RecorderState;
  /** The time since `state` began. */
  elapsedMs: number;
  /** The settings with which the recorder was opened. */
  settings: GuestbookSettings;
  /** False while a lock or a message waits, or the guestbook is no longer offered. */
  canRecord: boolean;
}

/** Whether a guest who left now would lose nothing. */
export function isInterruptible({ phase }: RecorderState): boolean {
  return ['choice', 'opening', 'fault', 'preview', 'countdown'].includes(phase);
}
