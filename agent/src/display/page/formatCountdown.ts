import { SECOND_MS } from '@boothline/domain';

/** Returns `m:ss`, rounded up. */
export function formatCountdown(durationMs: number): string {
  const secondCount = Math.ceil(durationMs / SECOND_MS);
  return `${Math.floor(secondCount / 60)}:${String(secondCount % 60).padStart(2, '0')}`;
}
