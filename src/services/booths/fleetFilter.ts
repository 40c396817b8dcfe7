import type { BoothStatus } from '@boothline/domain';

/** The part of a booth that decides whether and where the Fleet lists it. */
export interface FleetEntry {
  id: string;
  name: string;
  status: BoothStatus;
}

export const FLEET_FILTERS = ['all', 'running', 'idle', 'stopped', 'locked', 'offline'] as const;
export type FleetFilter = (typeof FLEET_FILTERS)[number];

const nameCollator = new Intl.Collator(undefined, { numeric: true, sensitivity: 'base' });

/** Ignores letter case, accents and spaces. */
function normalizeSearchText(text: string): string {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f\s]/g, '')
    .toLowerCase();
}

export function matchesFilter({ status }: FleetEntry, filter: FleetFilter): boolean {
  return filter === 'all' || filter === (status === 'restarting' ? 'offline' : status);
}

export function searchFleet(entries: FleetEntry[], searchText: string): FleetEntry[] {
  const searchTerm = normalizeSearchText(searchText);
  if (!searchTerm) return entries;
  return entries.filter((entry) => normalizeSearchText(entry.name).includes(searchTerm));
}

/** Sorts by name, with "Booth 2" before "Booth 10". */
export function sortFleet(entries: FleetEntry[]): FleetEntry[] {
  return [...entries].sort((first, second) => nameCollator.compare(first.name, second.name));
}
