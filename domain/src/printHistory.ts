import type { PrinterReport } from './printer';
import { MINUTE_MS, SECOND_MS } from './time';

export const PRINT_HISTORY_WINDOW_MS = 90 * MINUTE_MS;
/** Only the newest sample may follow its predecessor sooner, which bounds the history's length. */
export const PRINT_SAMPLE_INTERVAL_MS = 2 * MINUTE_MS;
/** A printer that rewinds a half-used ribbon panel can report this many more prints than before. */
const MAX_REWIND_PRINTS = 2;
/** A level that falls by more than one job plus this speed belongs to another roll. */
const MAX_JOB_PRINTS = 20;
const MIN_PRINT_DURATION_MS = 4 * SECOND_MS;

/** A level and the time at which it was first reported. */
export interface PrintSample {
  time: number;
  remainingPrints: number;
}

export interface PrintHistoryUpdate {
  /** Oldest first: times rise and levels fall. */
  history: PrintSample[];
  isNewRoll: boolean;
}

function isPrinterSwap(previous: PrinterReport | undefined, printer: PrinterReport): boolean {
  // A booth that finds no printer reports an empty `model`, with the agent's own `totalPrints`.
  if (!previous?.model || !printer.model) return false;
  const isCountReset = (printer.totalPrints ?? Infinity) < (previous.totalPrints ?? 0);
  return (
    isCountReset ||
    printer.serialNumber !== previous.serialNumber ||
    printer.model !== previous.model
  );
}

function isRollChange(last: PrintSample, { time, remainingPrints }: PrintSample): boolean {
  const usedPrints = last.remainingPrints - remainingPrints;
  const maxPrints = MAX_JOB_PRINTS + Math.max(0, time - last.time) / MIN_PRINT_DURATION_MS;
  // A printer whose paper or ribbon ends early reports 0 at once, on the same roll.
  return usedPrints < -MAX_REWIND_PRINTS || (usedPrints > maxPrints && remainingPrints > 0);
}

function appendSample(history: PrintSample[], sample: PrintSample): PrintSample[] {
  const last = history.at(-1);
  if (last && sample.remainingPrints >= last.remainingPrints) return history;
  const kept = history.filter(({ time }) => time < sample.time);
  const [older, newer] = kept.slice(-2);
  const isCrowded = older && newer && newer.time - older.time < PRINT_SAMPLE_INTERVAL_MS;
  return [...(isCrowded ? kept.slice(0, -1) : kept), sample];
}

/** Adds the level of `printer`, which follows the report `previous`, to a booth's history. */
export function updatePrintHistory(
  history: PrintSample[],
  previous: PrinterReport | undefined,
  printer: PrinterReport,
  now: number,
): PrintHistoryUpdate {
  const { remainingPrints, isUnreadable } = printer;
  const isSwap = isPrinterSwap(previous, printer);
  if (isUnreadable || remainingPrints === null)
    return { history: isSwap ? [] : history, isNewRoll: isSwap };

  const sample = { time: now, remainingPrints };
  const last = history.at(-1);
  if (isSwap || (last && isRollChange(last, sample))) return { history: [sample], isNewRoll: true };
  const recent = history.filter(({ time }) => now - time <= PRINT_HISTORY_WINDOW_MS);
  return { history: appendSample(recent, sample), isNewRoll: false };
}
