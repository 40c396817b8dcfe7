import { z } from 'zod';

import { documentIdSchema } from '../documentId';
import { isoTimeSchema } from '../time';
import { frameSchema, LAYOUT_MAX_SLOT_COUNT, templateFormatSchema } from './layout';
import { TEMPLATE_NAME_MAX_LENGTH } from './template';

/** A booth stores the templates of its next events, up to this many different ones. */
export const BOOTH_MAX_STORED_TEMPLATE_COUNT = 30;

const templateRevisionSchema = z.object({ templateId: documentIdSchema, revision: z.int().min(1) });
export type TemplateRevision = z.infer<typeof templateRevisionSchema>;

export const templateSummarySchema = templateRevisionSchema.extend({
  name: z.string().max(TEMPLATE_NAME_MAX_LENGTH),
  format: templateFormatSchema,
  slots: z.array(frameSchema).max(LAYOUT_MAX_SLOT_COUNT),
});
export type TemplateSummary = z.infer<typeof templateSummarySchema>;

/** `Booth.templates`, as the agent reports it. */
export const boothTemplatesSchema = z.object({
  /** The template in the booth's template directory. `eventId` is null if it was sent by hand. */
  current: templateSummarySchema.extend({ eventId: documentIdSchema.nullable() }).nullable(),
  /** The event templates that are on the booth's disk. */
  stored: z.array(templateRevisionSchema).max(BOOTH_MAX_STORED_TEMPLATE_COUNT),
});
export type BoothTemplates = z.infer<typeof boothTemplatesSchema>;

/** In the booth's config. `startsAt` is the event's start, or the later time of the assignment. */
export const eventTemplateSchema = templateRevisionSchema.extend({
  eventId: documentIdSchema,
  startsAt: isoTimeSchema,
  endsAt: isoTimeSchema,
});
export type EventTemplate = z.infer<typeof eventTemplateSchema>;

/** The payload of a `sendTemplate` command. `sentAt` is server time. */
export const sendTemplatePayloadSchema = z.object({
  templateId: documentIdSchema,
  sentAt: isoTimeSchema,
});
export type SendTemplatePayload = z.infer<typeof sendTemplatePayloadSchema>;

const remoteFileSchema = z.object({ url: z.url(), sha256: z.string().regex(/^[0-9a-f]{64}$/) });

/** The response to `POST /v1/templates/{id}`, with newly signed URLs. */
export const remoteTemplateSchema = templateSummarySchema.extend({
  /** Opaque to the agent, so that a newer layout version needs no newer agent. */
  layout: z.record(z.string(), z.unknown()),
  overlay: remoteFileSchema,
  sheet: remoteFileSchema.nullable(),
});
export type RemoteTemplate = z.infer<typeof remoteTemplateSchema>;

/** Whether this revision of an event's template is on the booth, which then needs no network. */
export function hasTemplateArrived(
  booth: { templates?: BoothTemplates },
  { templateId, revision }: TemplateRevision,
): boolean {
  const stored = booth.templates?.stored ?? [];
  return stored.some((entry) => entry.templateId === templateId && entry.revision === revision);
}
