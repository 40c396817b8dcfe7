export const TIME_LIMITS_SEC = [15, 30, 60, 120, 180] as const;

const SECONDS_PER_MINUTE = 60;

export function formatTimeLimit(timeLimitSec: number): string {
  const minuteCount = timeLimitSec / SECONDS_PER_MINUTE;
  if (minuteCount < 1) return `${timeLimitSec} seconds`;
  return minuteCount === 1 ? '1 minute' : `${minuteCount} minutes`;
}
