import { getCrashAlertText, getRunOutAlertText, type HeartbeatRequest } from '@boothline/domain';
import type { Timestamp } from 'firebase-admin/firestore';

import type { ForecastChange } from '../booths/paperForecast';
import type { StoredBooth } from '../database/documents';
import { getBoothRefs } from '../database/references';
import type { Batch } from '../database/writeList';
import type { Dependencies } from '../dependencies';
import { type BoothAlert, clearBoothAlerts, raiseBoothAlert } from './boothAlerts';
import type { RaisedAlert } from './raiseAlert';
import { listRecipients } from './recipients';

interface HeartbeatChange {
  /** As it was before `heartbeat`. */
  booth: StoredBooth;
  heartbeat: HeartbeatRequest;
  forecast: ForecastChange | undefined;
  now: Timestamp;
}

/** Adds to `batch` the `paperRunOut` and `softwareCrash` alerts that start or end. */
export async function updateRunOutAndCrashAlerts(
  dependencies: Dependencies,
  batch: Batch,
  { booth, heartbeat, forecast, now }: HeartbeatChange,
): Promise<RaisedAlert[]> {
  const { orgId, name: boothName } = booth;
  const { boothId, hasSoftwareCrashed } = heartbeat;
  const refs = getBoothRefs(dependencies.firestore, { orgId, boothId });
  if (forecast?.isAlertCleared) await clearBoothAlerts(batch, refs, 'paperRunOut', now);
  if (booth.hasSoftwareCrashed && !hasSoftwareCrashed)
    await clearBoothAlerts(batch, refs, 'softwareCrash', now);

  const alerts: BoothAlert[] = [];
  if (forecast?.dueForecast) {
    const text = getRunOutAlertText(boothName, forecast.dueForecast.runsOutAt - now.toMillis());
    alerts.push({ ...text, type: 'paperRunOut', boothId, boothName });
  }
  if (hasSoftwareCrashed && !booth.hasSoftwareCrashed)
    alerts.push({ ...getCrashAlertText(boothName), type: 'softwareCrash', boothId, boothName });
  if (alerts.length === 0) return [];
  const recipients = await listRecipients(dependencies.firestore, orgId);
  return alerts.flatMap((alert) => raiseBoothAlert(dependencies, batch, recipients, alert));
}
