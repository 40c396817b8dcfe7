import { z } from 'zod';

import { documentIdSchema } from './documentId';
import { imageKeySchema } from './image';
import { pinHashSchema } from './pin';
import { eventTemplateSchema } from './templates/boothTemplates';
import { isoTimeSchema } from './time';

/** `key` identifies the bytes for caching, and `url` is signed and short-lived. */
export const remoteImageSchema = z.object({ key: imageKeySchema, url: z.url() });
export type RemoteImage = z.infer<typeof remoteImageSchema>;

/** The response to `POST /v1/config`: everything that the booth needs without a network. */
export const boothConfigSchema = z.object({
  name: z.string(),
  counterVisible: z.boolean(),
  counterLabel: z.string(),
  counterBaseline: z.int(),
  lockEnforced: z.boolean(),
  /** Null if the booth has no lock image. `url` is null while the server cannot sign it. */
  lockImage: remoteImageSchema.extend({ url: z.url().nullable() }).nullable(),
  /** Null while that PIN is off. */
  shutdownPinHash: pinHashSchema.nullable(),
  staffPinHash: pinHashSchema.nullable(),
  /** The booth's events that have not ended, earliest first. */
  events: z.array(
    z.object({
      id: documentIdSchema,
      name: z.string(),
      startsAt: isoTimeSchema,
      endsAt: isoTimeSchema,
      timeZone: z.string(),
    }),
  ),
  /**
   * The booth's events, ended ones included, from which it tells whether a file belongs to an
   * album. The most recent, if there are very many.
   */
  albumEvents: z
    .array(z.object({ startsAt: isoTimeSchema, endsAt: isoTimeSchema, albumEnabled: z.boolean() }))
    .default([]),
  /** The templates of `events`, earliest first. Absent if none has one. */
  eventTemplates: z.array(eventTemplateSchema).optional(),
  serverTime: isoTimeSchema,
});
export type BoothConfig = z.infer<typeof boothConfigSchema>;
