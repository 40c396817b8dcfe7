import type { AlertType, BoothStatus } from '@boothline/domain';

/** The part of a booth that decides whether and where the Fleet lists it. */
export interface FleetEntry {
  id: string;
  name: string;
  status: BoothStatus;
  /** Why the booth needs attention. */
  issue: AlertType | null;
}

export interface AttentionEntry extends FleetEntry {
  issue: AlertType;
}

/** From the most urgent: guests cannot use the booth, may not be served at all, or soon cannot print. */
const ISSUE_ORDER: (AlertType | null)[] = [
  'softwareCrash',
  'printerError',
  'offline',
  'paperRunOut',
  'paperLow',
  'ribbonLow',
  null,
];

export const FLEET_FILTERS = [
  'all',
  'attention',
  'running',
  'idle',
  'stopped',
  'locked',
  'offline',
] as const;
export type FleetFilter = (typeof FLEET_FILTERS)[number];

const nameCollator = new Intl.Collator(undefined, { numeric: true, sensitivity: 'base' });

/** Ignores letter case, accents and spaces. */
function normalizeSearchText(text: string): string {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f\s]/g, '')
    .toLowerCase();
}

export function needsAttention(entry: FleetEntry): entry is AttentionEntry {
  return entry.issue !== null;
}

export function matchesFilter(entry: FleetEntry, filter: FleetFilter): boolean {
  if (filter === 'attention') return needsAttention(entry);
  return filter === 'all' || filter === (entry.status === 'restarting' ? 'offline' : entry.status);
}

export function searchByName<Entry extends { name: string }>(
  entries: Entry[],
  searchText: string,
): Entry[] {
  const searchTerm = normalizeSearchText(searchText);
  if (!searchTerm) return entries;
  return entries.filter((entry) => normalizeSearchText(entry.name).includes(searchTerm));
}

/** Sorts by name, with "Booth 2" before "Booth 10". */
export function sortByName<Entry extends { name: string }>(entries: Entry[]): Entry[] {
  return [...entries].sort((first, second) => nameCollator.compare(first.name, second.name));
}

/** Keeps the order of booths that are equally urgent. */
export function sortByUrgency(entries: FleetEntry[]): FleetEntry[] {
  return ISSUE_ORDER.flatMap((issue) => entries.filter((entry) => entry.issue === issue));
}
