import { z } from 'zod';

import type { StoreDefinition } from '../storage/store';
import { TIME_LIMITS_SEC } from './timeLimits';

const DEVICE_LABEL_MAX_LENGTH = 500;

const deviceLabelSchema = z.string().max(DEVICE_LABEL_MAX_LENGTH);

/** Devices are stored by label, because their IDs differ between browser profiles and origins. */
export const guestbookSettingsSchema = z.object({
  isEnabled: z.boolean(),
  /** An empty label selects the PC's default device. */
  cameraLabel: deviceLabelSchema,
  microphoneLabel: deviceLabelSchema,
  timeLimitSec: z.coerce.number().pipe(z.literal(TIME_LIMITS_SEC, 'Choose a time from the list.')),
});
export type GuestbookSettings = z.infer<typeof guestbookSettingsSchema>;

/** The body of the display's `POST /api/capture-devices`. */
export const captureDevicesSchema = z.object({
  cameraLabels: z.array(deviceLabelSchema),
  microphoneLabels: z.array(deviceLabelSchema),
});
export type CaptureDevices = z.infer<typeof captureDevicesSchema>;

export const GUESTBOOK_STORE: StoreDefinition<GuestbookSettings> = {
  fileName: 'guestbook.json',
  formatVersion: 1,
  schema: guestbookSettingsSchema,
  initialValue: { isEnabled: false, cameraLabel: '', microphoneLabel: '', timeLimitSec: 60 },
};
