import { type CallableInput, DAY_MS, HOUR_MS } from '@boothline/domain';

import { GARDEN_TEMPLATE_ID } from './seedTemplates';

interface DemoEvent {
  name: string;
  customerName: string;
  customerPhone?: string;
  address?: string;
  notes?: string;
  templateId?: string;
  boothNames: string[];
  /** From the start of the current hour. */
  startOffsetMs: number;
  durationHours: number;
}

const DEMO_EVENTS: DemoEvent[] = [
  {
    name: 'Product Launch',
    customerName: 'Northlight Studios',
    boothNames: ['Glam Booth', 'Studio'],
    startOffsetMs: -9 * DAY_MS,
    durationHours: 4,
  },
  {
    name: '40th Birthday',
    customerName: 'The Birthday Committee',
    boothNames: ['Classic 2'],
    startOffsetMs: -2 * DAY_MS,
    durationHours: 5,
  },
  {
    name: 'Garden Wedding',
    customerName: 'Rosewood Weddings',
    customerPhone: '+44 20 7946 0123',
    address: 'The Rose Garden, Hyde Park, London',
    notes: 'Load in through the east gate. The power socket is behind the marquee.',
    templateId: GARDEN_TEMPLATE_ID,
    boothNames: ['Mirror 1'],
    startOffsetMs: -2 * HOUR_MS,
    durationHours: 6,
  },
  {
    name: 'Summer Gala',
    customerName: 'Riverside Arts Trust',
    address: 'King William Walk, Greenwich, London',
    boothNames: ['Open Air'],
    startOffsetMs: -HOUR_MS,
    durationHours: 6,
  },
  {
    name: 'School Prom',
    customerName: 'Hillview Academy',
    customerPhone: '+44 20 7946 0456',
    boothNames: ['Retro Box'],
    startOffsetMs: 6 * HOUR_MS,
    durationHours: 4,
  },
  {
    name: 'Charity Ball',
    customerName: 'Harbour Light Foundation',
    boothNames: ['Mirror 1', 'Glam Booth'],
    startOffsetMs: 6 * DAY_MS,
    durationHours: 5,
  },
  {
    name: 'Trade Show',
    customerName: 'Brightline Expo',
    boothNames: ['Open Air', 'Studio'],
    startOffsetMs: 13 * DAY_MS,
    durationHours: 56,
  },
];

/** Returns the `saveEvent` requests of a calendar around `now`. */
export function createDemoEvents(
  now: number,
  boothIdsByName: Map<string, string>,
): CallableInput<'saveEvent'>[] {
  const currentHour = now - (now % HOUR_MS);
  return DEMO_EVENTS.map(({ boothNames, startOffsetMs, durationHours, ...fields }, index) => {
    const startsAt = currentHour + startOffsetMs;
    return {
      customerPhone: null,
      address: null,
      notes: null,
      ...fields,
      idempotencyKey: `demo-${index}`,
      boothIds: boothNames.flatMap((name) => boothIdsByName.get(name) ?? []),
      startsAt: new Date(startsAt).toISOString(),
      endsAt: new Date(startsAt + durationHours * HOUR_MS).toISOString(),
      timeZone: Intl.DateTimeFormat().resolvedOptions().timeZone,
      albumEnabled: true,
    };
  });
}
