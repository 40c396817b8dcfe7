import {
  DAY_MS,
  type Event,
  eventFieldsSchema,
  getIntervalProblem,
  type Interval,
} from '@boothline/domain';
import { z } from 'zod';

import {
  fromWallTime,
  getDeviceTimeZone,
  isSameWallTime,
  shiftWallTime,
  toKnownZone,
  toWallTime,
  type WallTime,
} from './wallTime';

export interface EventFormValues extends z.input<typeof eventFieldsSchema> {
  start: WallTime;
  end: WallTime;
  templateId: string | null;
}

export type EventDraft = z.output<typeof eventFieldsSchema> & Interval & Pick<Event, 'templateId'>;

export type TimeProblem = 'skippedTime' | 'endNotAfterStart' | 'tooLong';

export function createEmptyValues(date: string): EventFormValues {
  return {
    name: '',
    customerName: '',
    customerPhone: '',
    address: '',
    notes: '',
    boothIds: [],
    albumEnabled: true,
    templateId: null,
    timeZone: getDeviceTimeZone(),
    start: { date, time: '18:00' },
    end: { date, time: '23:00' },
  };
}

export function toFormValues(event: Event): EventFormValues {
  const { name, customerName, boothIds, albumEnabled, templateId } = event;
  const timeZone = toKnownZone(event.timeZone);
  return {
    name,
    customerName,
    customerPhone: event.customerPhone ?? '',
    address: event.address ?? '',
    notes: event.notes ?? '',
    boothIds,
    albumEnabled,
    templateId,
    timeZone,
    start: toWallTime(event.startsAt, timeZone),
    end: toWallTime(event.endsAt, timeZone),
  };
}

/** A copy starts a week later, at the same hours, so that it does not collide with its original. */
export function toDuplicateValues(event: Event): EventFormValues {
  const values = toFormValues(event);
  return {
    ...values,
    start: shiftWallTime(values.start, 7 * DAY_MS),
    end: shiftWallTime(values.end, 7 * DAY_MS),
  };
}

/** An unchanged time keeps its stored value, since an hour occurs twice when clocks go back. */
function resolveTime(
  wallTime: WallTime,
  timeZone: string,
  storedTime: number | undefined,
): number | null {
  const isUnchanged =
    storedTime !== undefined && isSameWallTime(toWallTime(storedTime, timeZone), wallTime);
  return isUnchanged ? storedTime : fromWallTime(wallTime, timeZone);
}

type Schedule = Pick<EventFormValues, 'start' | 'end' | 'timeZone'>;

export function resolveInterval(
  { start, end, timeZone }: Schedule,
  stored?: Interval,
): Interval | { field: 'start' | 'end'; problem: TimeProblem } {
  const startsAt = resolveTime(start, timeZone, stored?.startsAt);
  const endsAt = resolveTime(end, timeZone, stored?.endsAt);
  if (startsAt === null) return { field: 'start', problem: 'skippedTime' };
  if (endsAt === null) return { field: 'end', problem: 'skippedTime' };
  const problem = getIntervalProblem({ startsAt, endsAt });
  return problem ? { field: 'end', problem } : { startsAt, endsAt };
}

export function createEventFormSchema(stored?: Interval): z.ZodType<EventDraft, EventFormValues> {
  const wallTimeSchema = z.object({ date: z.iso.date(), time: z.string() });
  return eventFieldsSchema
    .extend({ start: wallTimeSchema, end: wallTimeSchema, templateId: z.string().nullable() })
    .transform(({ start, end, ...fields }, context) => {
      const result = resolveInterval({ start, end, timeZone: fields.timeZone }, stored);
      if ('startsAt' in result) return { ...fields, ...result };
      context.addIssue({ code: 'custom', path: [result.field], message: result.problem });
      return z.NEVER;
    });
}
