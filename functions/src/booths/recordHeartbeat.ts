import { isDeepStrictEqual } from 'node:util';

import type { HeartbeatRequest, HeartbeatResponse } from '@boothline/domain';
import { Timestamp } from 'firebase-admin/firestore';

import { type AgentCredentials, readAsAgent } from '../agentApi/agentToken';
import { requireUnchanged, retryOnConflict } from '../database/conflicts';
import { getBoothRefs } from '../database/references';
import type { Dependencies } from '../dependencies';
import { AgentError } from '../requests/errors';
import { getStateUpdate, isReportStale } from './stateReport';

/** A routine heartbeat costs three reads in one round trip, and one write. */
export function recordHeartbeat(
  { firestore, clock }: Dependencies,
  heartbeat: HeartbeatRequest,
  credentials: AgentCredentials,
): Promise<HeartbeatResponse> {
  const { boothId, printer, lat, lng } = heartbeat;
  const refs = getBoothRefs(firestore, credentials);

  return retryOnConflict(async () => {
    const [booth, printerStatus] = await readAsAgent(firestore, credentials, [
      refs.booth,
      refs.printerStatus,
    ]);
    if (boothId !== credentials.boothId) {
      throw new AgentError('boothMismatch', `boothId ${boothId} does not belong to this token`);
    }

    const now = Timestamp.fromMillis(clock.now());
    const batch = firestore.batch();
    if (isReportStale(booth.data(), heartbeat)) {
      batch.update(refs.booth, { lastSeenAt: now }, requireUnchanged(booth));
    } else {
      const position = lat !== null && lng !== null ? { lat, lng } : {};
      const update = { ...getStateUpdate(heartbeat, now), ...position };
      batch.update(refs.booth, update, requireUnchanged(booth));

      const stored = printerStatus.data();
      if (printer && !isDeepStrictEqual(stored, { ...stored, ...printer })) {
        batch.set(refs.printerStatus, { ...printer, boothId, updatedAt: now });
      }
    }
    await batch.commit();
    return { serverTime: new Date(clock.now()).toISOString() };
  });
}
