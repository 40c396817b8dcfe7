import { z } from 'zod';

import { documentIdSchema } from './documentId';

export const ALERT_TYPES = [
  'paperLow',
  'paperRunOut',
  'ribbonLow',
  'printerError',
  'softwareCrash',
  'offline',
] as const;
export type AlertType = (typeof ALERT_TYPES)[number];

export const DEFAULT_THRESHOLD_PCT = 15;
export const MIN_THRESHOLD_PCT = 5;
export const MAX_THRESHOLD_PCT = 50;

/** The Android notification channel that the app creates and that each push names. */
export const ALERT_CHANNEL_ID = 'alerts';

/** `organizations/{orgId}/alerts/{id}`: one for each user who is alerted. */
export interface Alert<Time = number> {
  userId: string;
  boothId: string;
  type: AlertType;
  /** "Mirror 1: paper low" */
  title: string;
  /** "14% · 56 prints left" */
  message: string;
  createdAt: Time;
  readAt: Time | null;
  /** When the cause ended: a new roll, no error, or the booth or its software is back. */
  clearedAt: Time | null;
}

/** `users/{uid}/settings/alertPrefs`. The document holds only the fields that the user has set. */
export interface AlertPrefs extends Record<AlertType, boolean> {
  thresholdPct: number;
  /** Booths whose alerts are listed but not pushed. */
  mutedBoothIds: string[];
}

export const DEFAULT_ALERT_PREFS: AlertPrefs = {
  paperLow: true,
  paperRunOut: true,
  ribbonLow: true,
  printerError: true,
  softwareCrash: true,
  offline: true,
  thresholdPct: DEFAULT_THRESHOLD_PCT,
  mutedBoothIds: [],
};

/** The `data` of a push, with which the app opens the booth and marks the alerts read. */
export const alertPushDataSchema = z.object({
  boothId: documentIdSchema,
  alertIds: z.array(documentIdSchema),
});
export type AlertPushData = z.infer<typeof alertPushDataSchema>;

export const pushTokenSchema = z.string().regex(/^Expo(nent)?PushToken\[[\w-]{1,200}\]$/);
