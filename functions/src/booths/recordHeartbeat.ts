import {
  canChangeAlerts,
  getContinuedBaseline,
  type HeartbeatRequest,
  type HeartbeatResponse,
} from '@boothline/domain';
import { Timestamp } from 'firebase-admin/firestore';

import { type AgentCredentials, readAsAgent } from '../agentApi/agentToken';
import type { AgentWriter } from '../agentApi/agentWriter';
import { updateRunOutAndCrashAlerts } from '../alerts/heartbeatAlerts';
import { clearOfflineAlerts } from '../alerts/offlineAlerts';
import { updatePrinterAlerts } from '../alerts/printerAlerts';
import { pushAlerts } from '../alerts/pushAlerts';
import type { RaisedAlert } from '../alerts/raiseAlert';
import { queueLockRefresh } from '../commands/lockRefresh';
import { requireUnchanged } from '../database/conflicts';
import type { StoredBooth } from '../database/documents';
import { parseTimestamp } from '../database/parseTimestamp';
import { getBoothRefs } from '../database/references';
import type { Batch } from '../database/writeList';
import type { Dependencies } from '../dependencies';
import { AgentError } from '../requests/errors';
import { getForecastChange } from './paperForecast';
import { getChangedPrinterStatus } from './printerStatus';
import { getStateUpdate, isReportStale } from './stateReport';

function getPositionUpdate(
  { lat, lng, locatedAt }: HeartbeatRequest,
  now: Timestamp,
): Partial<StoredBooth> {
  if (lat === null || lng === null) return {};
  const time = locatedAt ? parseTimestamp(locatedAt) : now;
  return { lat, lng, locatedAt: time < now ? time : now };
}

function getDisplayUpdate({
  screen,
  isDisplayDown = false,
  unlockedUntil,
}: HeartbeatRequest): Partial<StoredBooth> {
  return {
    ...(screen && { screen }),
    isDisplayDown,
    unlockedUntil: unlockedUntil ? parseTimestamp(unlockedUntil) : null,
  };
}

interface HeartbeatOutcome extends Pick<HeartbeatResponse, 'lastSequence'> {
  raisedAlerts: RaisedAlert[];
}

/** Adds to `batch` the Booth, its PrinterStatus and its alerts. */
async function writeHeartbeat(
  dependencies: Dependencies,
  batch: Batch,
  heartbeat: HeartbeatRequest,
  credentials: AgentCredentials,
): Promise<HeartbeatOutcome> {
  const { firestore, clock } = dependencies;
  const refs = getBoothRefs(firestore, credentials);
  const [boothSnapshot, printerSnapshot] = await readAsAgent(firestore, credentials, [
    refs.booth,
    refs.printerStatus,
  ]);
  const booth = boothSnapshot.data();
  if (!booth || heartbeat.boothId !== credentials.boothId) {
    throw new AgentError(
      'boothMismatch',
      `boothId ${heartbeat.boothId} does not belong to this token`,
    );
  }

  const now = Timestamp.fromMillis(clock.now());
  if (isReportStale(booth, heartbeat)) {
    batch.update(refs.booth, { lastSeenAt: now }, requireUnchanged(boothSnapshot));
    return { raisedAlerts: [], lastSequence: booth.stateSequence ?? undefined };
  }

  const update = {
    ...getStateUpdate(heartbeat, now),
    ...getPositionUpdate(heartbeat, now),
    ...getDisplayUpdate(heartbeat),
    hasSoftwareCrashed: heartbeat.hasSoftwareCrashed ?? false,
    ...(heartbeat.templates && { templates: heartbeat.templates }),
    ...(heartbeat.freeDiskBytes !== undefined && { freeDiskBytes: heartbeat.freeDiskBytes }),
    ...(heartbeat.uploads && { uploads: heartbeat.uploads }),
  };
  const previousPrinter = printerSnapshot.data();
  const printer = getChangedPrinterStatus(previousPrinter, heartbeat, now);
  if (printer) {
    batch.set(refs.printerStatus, printer);
    update.printerRevision = (booth.printerRevision ?? 0) + 1;
    update.counterBaseline = getContinuedBaseline(booth.counterBaseline, previousPrinter, printer);
    if (update.counterBaseline !== booth.counterBaseline)
      queueLockRefresh(firestore, batch, credentials);
  }
  const current = printer ?? previousPrinter;
  const forecast =
    current && (await getForecastChange(refs, booth, { previous: previousPrinter, current }, now));
  batch.update(refs.booth, { ...update, ...forecast?.update }, requireUnchanged(boothSnapshot));

  await clearOfflineAlerts(batch, refs, booth, now);
  const change = { booth, heartbeat, forecast, now };
  const boothAlerts = await updateRunOutAndCrashAlerts(dependencies, batch, change);
  const printerAlerts =
    printer && canChangeAlerts(previousPrinter, printer)
      ? await updatePrinterAlerts(dependencies, batch, booth, printer)
      : [];
  return { raisedAlerts: [...printerAlerts, ...boothAlerts] };
}

/**
 * A routine heartbeat costs three reads in one round trip, and one write.
 * A booth that is printing also reads its event.
 */
export async function recordHeartbeat(
  dependencies: Dependencies,
  heartbeat: HeartbeatRequest,
  credentials: AgentCredentials,
  writer: AgentWriter,
): Promise<HeartbeatResponse> {
  const { raisedAlerts, lastSequence } = await writer.runOperation(credentials, (batch) =>
    writeHeartbeat(dependencies, batch, heartbeat, credentials),
  );
  await pushAlerts(dependencies, raisedAlerts);
  return { serverTime: new Date(dependencies.clock.now()).toISOString(), lastSequence };
}
