import fc from 'fast-check';
import { expect, test } from 'vitest';

import { getPaperForecast } from './paperForecast';
import type { PrinterReport } from './printer';
import {
  PRINT_HISTORY_WINDOW_MS,
  PRINT_SAMPLE_INTERVAL_MS,
  type PrintSample,
  updatePrintHistory,
} from './printHistory';
import { HOUR_MS, MINUTE_MS } from './time';

const EVENT = { startsAt: 0, endsAt: 6 * HOUR_MS };
const PRINTER: PrinterReport = {
  brand: 'DNP',
  model: 'DS620',
  paperPct: 50,
  ribbonPct: 50,
  remainingPrints: 200,
  totalPrints: 1000,
  error: null,
};

/** One sample a minute from time 0, at `rate` prints a minute, down to `remainingPrints`. */
function createHistory(minuteCount: number, rate: number, remainingPrints: number): PrintSample[] {
  return Array.from({ length: minuteCount + 1 }, (_, minute) => ({
    time: minute * MINUTE_MS,
    remainingPrints: remainingPrints + (minuteCount - minute) * rate,
  }));
}

test('extrapolates a steady rate', () => {
  expect(getPaperForecast(createHistory(20, 2, 120), EVENT, 20 * MINUTE_MS)).toEqual({
    runsOutAt: 80 * MINUTE_MS,
    isAlertDue: false,
  });
});

test.each([
  [62, false],
  [58, true],
])(
  'at a steady 2 a minute with %i prints left, isAlertDue is %s',
  (remainingPrints, isAlertDue) => {
    const history = createHistory(20, 2, remainingPrints);
    expect(getPaperForecast(history, EVENT, 20 * MINUTE_MS)).toMatchObject({ isAlertDue });
  },
);

test('a lull moves the run-out later, but the earlier peak keeps the alert due', () => {
  expect(getPaperForecast(createHistory(20, 2, 50), EVENT, 40 * MINUTE_MS)).toEqual({
    runsOutAt: 90 * MINUTE_MS,
    isAlertDue: true,
  });
});

test.each([
  ['fewer than 10 prints', createHistory(9, 1, 20), EVENT],
  ['less than 5 minutes', createHistory(4, 5, 20), EVENT],
  ['an empty roll', createHistory(20, 2, 0), EVENT],
  ['a roll that lasts', createHistory(20, 2, 120), { ...EVENT, endsAt: HOUR_MS }],
  ['prints before the event', createHistory(20, 2, 20), { ...EVENT, startsAt: 18 * MINUTE_MS }],
])('forecasts nothing from %s', (_, history, event) => {
  expect(getPaperForecast(history, event, 20 * MINUTE_MS)).toBeNull();
});

test.each([
  ['a fuller roll', { remainingPrints: 400 }],
  ['a much emptier roll', { remainingPrints: 30 }],
  ['another serial number', { serialNumber: 'B' }],
  ['another model', { model: 'QW410' }],
  ['a lower totalPrints', { totalPrints: 3 }],
])('%s restarts the history', (_, fields) => {
  const printer = { ...PRINTER, ...fields };
  const time = 21 * MINUTE_MS;
  expect(updatePrintHistory(createHistory(20, 2, 200), PRINTER, printer, time)).toEqual({
    history: [{ time, remainingPrints: printer.remainingPrints }],
    isNewRoll: true,
  });
});

test.each([
  ['a duplicate', {}],
  ['a rewound panel', { remainingPrints: 201 }],
  ['an unreadable report', { remainingPrints: null, isUnreadable: true }],
])('%s leaves the history as it is', (_, fields) => {
  const history = createHistory(20, 2, 200);
  expect(updatePrintHistory(history, PRINTER, { ...PRINTER, ...fields }, HOUR_MS)).toEqual({
    history,
    isNewRoll: false,
  });
});

test('a sudden fall to 0 prints is not a new roll', () => {
  const printer = { ...PRINTER, remainingPrints: 0 };
  const update = updatePrintHistory(createHistory(20, 2, 60), PRINTER, printer, 21 * MINUTE_MS);
  expect(update.isNewRoll).toBe(false);
});

const NO_PRINTER = { ...PRINTER, model: '', remainingPrints: null, totalPrints: 5 };

test.each([
  ['disappears', PRINTER, NO_PRINTER],
  ['reappears', NO_PRINTER, PRINTER],
])('a printer that %s keeps its history', (_, previous, printer) => {
  const history = createHistory(20, 2, 200);
  expect(updatePrintHistory(history, previous, printer, HOUR_MS)).toEqual({
    history,
    isNewRoll: false,
  });
});

/** Mostly printing, with duplicates, gaps, clock steps, refills, counter resets and failed reads. */
const stepArbitrary = fc.record({
  delayMs: fc.oneof(
    { weight: 30, arbitrary: fc.integer({ min: 0, max: 3 * MINUTE_MS }) },
    { weight: 1, arbitrary: fc.integer({ min: -10 * MINUTE_MS, max: 2 * HOUR_MS }) },
  ),
  usedPrints: fc.oneof(
    { weight: 30, arbitrary: fc.integer({ min: 0, max: 5 }) },
    { weight: 1, arbitrary: fc.integer({ min: -400, max: 400 }) },
  ),
  fault: fc.oneof(
    { weight: 30, arbitrary: fc.constant({}) },
    { weight: 1, arbitrary: fc.constantFrom({ totalPrints: 0 }, { remainingPrints: null }) },
  ),
});

const statesArbitrary = fc.array(stepArbitrary, { maxLength: 300, size: 'max' }).map((steps) => {
  let [now, level, previous] = [0, 400, PRINTER];
  let history: PrintSample[] = [];
  return steps.map(({ delayMs, usedPrints, fault }) => {
    now += delayMs;
    level = Math.max(0, level - usedPrints);
    const printer = { ...PRINTER, remainingPrints: level, ...fault };
    ({ history } = updatePrintHistory(history, previous, printer, now));
    previous = printer;
    return { history, now };
  });
});

test('any forecast lies between now and the end of the event', () => {
  let forecastCount = 0;
  fc.assert(
    fc.property(statesArbitrary, (states) =>
      states.every(({ history, now }) => {
        const forecast = getPaperForecast(history, EVENT, now);
        if (forecast) forecastCount += 1;
        return !forecast || (now < forecast.runsOutAt && forecast.runsOutAt < EVENT.endsAt);
      }),
    ),
  );
  expect(forecastCount).toBeGreaterThan(100);
});

test('any history is bounded, with rising times and falling levels', () => {
  const maxLength = PRINT_HISTORY_WINDOW_MS / PRINT_SAMPLE_INTERVAL_MS + 2;
  const isOrdered = (sample: PrintSample, index: number, history: PrintSample[]) =>
    index === 0 ||
    (history[index - 1].time < sample.time &&
      history[index - 1].remainingPrints > sample.remainingPrints);
  fc.assert(
    fc.property(statesArbitrary, (states) =>
      states.every(({ history }) => history.length <= maxLength && history.every(isOrdered)),
    ),
  );
});
