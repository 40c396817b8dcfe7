import {
  getPaperForecast,
  getPrintRate,
  OVERTIME_GRACE_MS,
  type PaperForecast,
  type PrinterReport,
  type PrintSample,
  updatePrintHistory,
} from '@boothline/domain';
import { Timestamp } from 'firebase-admin/firestore';

import type { StoredBooth } from '../database/documents';
import type { BoothRefs } from '../database/references';

/** Stored on the Booth, which every heartbeat writes anyway. */
export interface ForecastState {
  printHistory?: PrintSample[];
  /** The end of the last event that `printHistory` covers, in milliseconds. */
  printHistoryEventEnd?: number;
  /** The event of the booth's open `paperRunOut` alert. */
  runOutAlertEventId?: string | null;
}

export interface ForecastChange {
  update: Partial<StoredBooth>;
  /** The forecast for which a `paperRunOut` alert must be raised. */
  dueForecast: PaperForecast | null;
  /** The open alert's roll has been changed, or `dueForecast` replaces it in another event. */
  isAlertCleared: boolean;
}

async function findCurrentEvent(
  refs: BoothRefs,
  now: Timestamp,
): Promise<{ id: string; startsAt: number; endsAt: number } | null> {
  const { docs } = await refs.events.where('endsAt', '>', now).orderBy('endsAt').limit(1).get();
  const [snapshot] = docs;
  if (!snapshot) return null;
  const { startsAt, endsAt } = snapshot.data();
  if (now < startsAt) return null;
  return { id: snapshot.id, startsAt: startsAt.toMillis(), endsAt: endsAt.toMillis() };
}

/** Reads the booth's event only while the booth has a print rate. */
export async function getForecastChange(
  refs: BoothRefs,
  booth: StoredBooth,
  reports: { previous: PrinterReport | undefined; current: PrinterReport },
  now: Timestamp,
): Promise<ForecastChange> {
  const { previous, current } = reports;
  const time = now.toMillis();
  const { history, isNewRoll } = updatePrintHistory(
    booth.printHistory ?? [],
    previous,
    current,
    time,
  );
  const isReadable = !current.isUnreadable && current.remainingPrints !== null;
  const hasRate = isReadable && getPrintRate(history, time) !== null;
  const event = hasRate ? await findCurrentEvent(refs, now) : null;
  const forecast = event && getPaperForecast(history, event, time);

  const alertedEventId = isNewRoll ? null : (booth.runOutAlertEventId ?? null);
  const isDue = event && forecast?.isAlertDue && event.id !== alertedEventId;
  // Prints outside an event predict nothing, and would cause a read in each later heartbeat.
  // Overtime can still resume an event that has just ended, and then needs its history.
  const isHistoryObsolete =
    hasRate && !event && time >= (booth.printHistoryEventEnd ?? 0) + OVERTIME_GRACE_MS;
  return {
    update: {
      printHistory: isHistoryObsolete ? history.slice(-1) : history,
      ...(event && { printHistoryEventEnd: event.endsAt }),
      paperRunsOutAt: forecast && Timestamp.fromMillis(forecast.runsOutAt),
      runOutAlertEventId: isDue ? event.id : alertedEventId,
    },
    dueForecast: isDue ? forecast : null,
    isAlertCleared: Boolean(booth.runOutAlertEventId && (isNewRoll || isDue)),
  };
}
