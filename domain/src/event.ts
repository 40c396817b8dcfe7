import { z } from 'zod';

import { documentIdSchema } from './documentId';
import { createLineSchema } from './text';
import { DAY_MS, isoTimeSchema } from './time';

export const EVENT_NAME_MAX_LENGTH = 80;
export const EVENT_ADDRESS_MAX_LENGTH = 200;
export const EVENT_PHONE_MAX_LENGTH = 30;
export const EVENT_NOTES_MAX_LENGTH = 1000;
export const EVENT_MAX_BOOTH_COUNT = 100;
export const EVENT_MAX_DURATION_MS = 366 * DAY_MS;

/** Half-open: it contains `startsAt` and not `endsAt`. */
export interface Interval<Time = number> {
  startsAt: Time;
  endsAt: Time;
}

/** `organizations/{orgId}/events/{id}` */
export interface Event<Time = number> extends Interval<Time> {
  orgId: string;
  name: string;
  customerName: string;
  customerPhone: string | null;
  /** The IANA zone of the venue. */
  timeZone: string;
  boothIds: string[];
  address: string | null;
  notes: string | null;
  templateId: string | null;
  /** When `templateId` was last set to a template. */
  templateAssignedAt?: Time;
  albumEnabled: boolean;
  /** When the times or the booths last changed. Compare it with a booth's `configReceivedAt`. */
  scheduledAt?: Time;
}

/** Whether this runtime knows the zone. A phone's zone table may be older than the server's. */
export function isTimeZone(timeZone: string): boolean {
  try {
    new Intl.DateTimeFormat('en', { timeZone });
    return true;
  } catch {
    return false;
  }
}

/** Blank and absent text both become null. */
function createOptionalTextSchema(
  schema: z.ZodString,
): z.ZodType<string | null, string | null | undefined> {
  return z
    .string()
    .nullish()
    .transform((input) => input?.replace(/\r\n?/g, '\n').trim() || null)
    .pipe(schema.nullable());
}

/** The fields that the event form and the server check alike, without the times. */
export const eventFieldsSchema = z.object({
  name: createLineSchema(EVENT_NAME_MAX_LENGTH),
  customerName: createLineSchema(EVENT_NAME_MAX_LENGTH),
  customerPhone: createOptionalTextSchema(
    z
      .string()
      .max(EVENT_PHONE_MAX_LENGTH)
      .regex(/^\+?[\d ()./-]*\d[\d ()./-]*$/),
  ),
  timeZone: z.string().max(64).refine(isTimeZone, 'timeZone must be an IANA time zone'),
  boothIds: z
    .array(documentIdSchema)
    .min(1)
    .max(EVENT_MAX_BOOTH_COUNT)
    .transform((boothIds) => [...new Set(boothIds)]),
  address: createOptionalTextSchema(z.string().max(EVENT_ADDRESS_MAX_LENGTH)),
  notes: createOptionalTextSchema(z.string().max(EVENT_NOTES_MAX_LENGTH)),
  albumEnabled: z.boolean(),
});

export type IntervalProblem = 'endNotAfterStart' | 'tooLong';

export function getIntervalProblem({ startsAt, endsAt }: Interval): IntervalProblem | null {
  if (endsAt <= startsAt) return 'endNotAfterStart';
  return endsAt - startsAt > EVENT_MAX_DURATION_MS ? 'tooLong' : null;
}

export const saveEventRequestSchema = eventFieldsSchema
  .extend({
    /** The event to change. Without it, one is added. */
    id: documentIdSchema.optional(),
    /** A random value. Repeating an addition with the same key changes the same event. */
    idempotencyKey: documentIdSchema.optional(),
    startsAt: isoTimeSchema,
    endsAt: isoTimeSchema,
    templateId: documentIdSchema.nullish(),
  })
  .refine(
    ({ startsAt, endsAt }) =>
      getIntervalProblem({ startsAt: Date.parse(startsAt), endsAt: Date.parse(endsAt) }) === null,
    { path: ['endsAt'], message: 'endsAt must be after startsAt, by at most 366 days' },
  );

export function hasOverlap(first: Interval, second: Interval): boolean {
  return first.startsAt < second.endsAt && second.startsAt < first.endsAt;
}

export function containsTime({ startsAt, endsAt }: Interval, time: number): boolean {
  return startsAt <= time && time < endsAt;
}

/** Of one booth's events, returns the one in progress, or else the next to start. */
export function findCurrentOrNextEvent<Item extends Interval>(
  events: Item[],
  now: number,
): Item | null {
  const unfinished = events.filter((event) => now < event.endsAt);
  return unfinished.sort((first, second) => first.startsAt - second.startsAt)[0] ?? null;
}
