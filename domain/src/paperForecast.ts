import type { Interval } from './event';
import { PRINT_HISTORY_WINDOW_MS, type PrintSample } from './printHistory';
import { MINUTE_MS } from './time';

export const RUN_OUT_ALERT_LEAD_MS = 30 * MINUTE_MS;
/** How long after an event's end the owner can still add overtime. */
export const OVERTIME_GRACE_MS = 30 * MINUTE_MS;
export const MIN_FORECAST_PRINTS = 10;
export const MIN_FORECAST_SPAN_MS = 5 * MINUTE_MS;
const PEAK_SPAN_MS = 10 * MINUTE_MS;
/** A run-out further away than `PEAK_SPAN_MS` is rounded down to this step. */
const ROUNDING_STEP_MS = 5 * MINUTE_MS;

export interface PaperForecast {
  /** At the mean rate of the history. After `now` and before the event's end. */
  runsOutAt: number;
  /** At the peak rate of the history, the roll lasts at most `RUN_OUT_ALERT_LEAD_MS`. */
  isAlertDue: boolean;
}

/** In prints per millisecond. */
function getRate(first: PrintSample, last: PrintSample): number {
  return (first.remainingPrints - last.remainingPrints) / (last.time - first.time);
}

function getPeakRate(history: PrintSample[]): number {
  const rates = history.map((first) => {
    const last = history.find(({ time }) => time - first.time >= PEAK_SPAN_MS);
    return last ? getRate(first, last) : 0;
  });
  return Math.max(...rates);
}

/** Returns the mean rate up to `now`, so that a lull lowers it. Null with too little data. */
export function getPrintRate(history: PrintSample[], now: number): number | null {
  const [first] = history;
  const last = history.at(-1);
  if (!first || !last || now < last.time) return null;
  const hasEnoughData =
    first.remainingPrints - last.remainingPrints >= MIN_FORECAST_PRINTS &&
    last.time - first.time >= MIN_FORECAST_SPAN_MS;
  return hasEnoughData ? getRate(first, { ...last, time: now }) : null;
}

/**
 * Forecasts from the part of `history` that lies within `event`. Returns null with too little
 * data, if the roll is empty, or if it lasts until the event's end.
 */
export function getPaperForecast(
  history: PrintSample[],
  event: Interval,
  now: number,
): PaperForecast | null {
  const windowStart = Math.max(event.startsAt, now - PRINT_HISTORY_WINDOW_MS);
  const samples = history.filter(({ time }) => time >= windowStart);
  const rate = getPrintRate(samples, now);
  const remainingPrints = samples.at(-1)?.remainingPrints;
  if (rate === null || !remainingPrints) return null;

  const remainingMs = Math.ceil(remainingPrints / rate);
  const time = now + remainingMs;
  if (time >= event.endsAt) return null;
  return {
    runsOutAt: remainingMs > PEAK_SPAN_MS ? time - (time % ROUNDING_STEP_MS) : time,
    isAlertDue: remainingPrints / Math.max(rate, getPeakRate(samples)) <= RUN_OUT_ALERT_LEAD_MS,
  };
}
