import { randomUUID } from 'node:crypto';

import { DEFAULT_COUNTER_LABEL, type PairRequest, type PairResponse } from '@boothline/domain';
import { FieldValue, Timestamp } from 'firebase-admin/firestore';

import { deriveAgentToken } from '../agentApi/agentToken';
import { clearOfflineAlerts } from '../alerts/offlineAlerts';
import { cancelUnfinishedCommands } from '../commands/cancelUnfinishedCommands';
import { queueLockRefresh } from '../commands/lockRefresh';
import { requireUnchanged, retryOnConflict } from '../database/conflicts';
import type { StoredBooth } from '../database/documents';
import { getBoothRefs, getServerCollection } from '../database/references';
import type { Dependencies } from '../dependencies';
import { AgentError } from '../requests/errors';
import { getRateLimit } from '../security/rateLimits';
import { computeHash, isHashOf } from '../security/secrets';
import { BOOTH_LIMIT_MESSAGE, isBoothLimitReached } from './boothLimit';

const NEW_BOOTH_DEFAULTS = {
  lat: null,
  lng: null,
  locatedAt: null,
  counterVisible: true,
  counterLabel: DEFAULT_COUNTER_LABEL,
  counterBaseline: 0,
  pinEnabled: false,
  staffPinEnabled: false,
  lockEnforced: false,
  lockImageKey: null,
  screen: null,
} satisfies Partial<StoredBooth>;

async function redeemPairingCode(
  { firestore, clock }: Dependencies,
  { code, name, agentVersion, os, idempotencyKey = randomUUID() }: PairRequest,
): Promise<PairResponse> {
  const codeSnapshot = await getServerCollection(firestore, 'pairingCodes').doc(code).get();
  const pairingCode = codeSnapshot.data();
  if (!pairingCode) throw new AgentError('pairingCodeNotFound', 'code does not exist');

  const { orgId, boothId, pairingId } = pairingCode;
  const refs = getBoothRefs(firestore, pairingCode);
  const agentToken = deriveAgentToken(pairingCode, pairingCode.tokenSalt, idempotencyKey);
  const now = Timestamp.fromMillis(clock.now());

  if (pairingCode.isUsed) {
    const isRepeatedRequest = isHashOf(agentToken, (await refs.secrets.get()).data()?.tokenHash);
    if (isRepeatedRequest) return { boothId, agentToken };
    throw new AgentError('pairingCodeUsed', 'code has already been used');
  }
  if (now >= pairingCode.expiresAt) throw new AgentError('pairingCodeExpired', 'code has expired');

  const pairedFields = {
    agentVersion,
    os,
    state: 'idle',
    stateSequence: null,
    online: true,
    isConnectionLost: false,
    lastSeenAt: now,
    restartDeadline: null,
    unlockedUntil: null,
    isDisplayDown: false,
    pairedAt: now,
    pairingId,
  } satisfies Partial<StoredBooth>;

  const batch = firestore
    .batch()
    .update(codeSnapshot.ref, { isUsed: true }, requireUnchanged(codeSnapshot))
    .set(refs.secrets, { tokenHash: computeHash(agentToken) }, { merge: true });
  if (pairingCode.isExistingBooth) {
    const booth = await refs.booth.get();
    if (!booth.exists) {
      throw new AgentError('pairingCodeNotFound', 'code belongs to a deleted booth');
    }
    batch.update(
      refs.booth,
      { ...pairedFields, configReceivedAt: FieldValue.delete() },
      requireUnchanged(booth),
    );
    await clearOfflineAlerts(batch, refs, booth.data(), now);
    await cancelUnfinishedCommands(batch, refs, now);
    // An earlier refresh describes the previous PC. `configReceivedAt` outlasts its retention.
    const refreshes = await refs.commands.where('type', '==', 'lockRefresh').limit(1).get();
    if (!refreshes.empty || booth.get('configReceivedAt'))
      queueLockRefresh(firestore, batch, pairingCode);
  } else {
    if (await isBoothLimitReached(firestore, orgId)) {
      throw new AgentError('boothLimitReached', BOOTH_LIMIT_MESSAGE);
    }
    batch.create(refs.booth, { ...NEW_BOOTH_DEFAULTS, ...pairedFields, orgId, name });
  }
  await batch.commit();
  return { boothId, agentToken };
}

/** Only refused codes count toward the rate limit, so one network can pair a whole fleet. */
export async function pairBooth(
  dependencies: Dependencies,
  request: PairRequest,
  callerAddress: string,
): Promise<PairResponse> {
  const failures = getRateLimit(dependencies, 'pairingFailuresPerCaller', callerAddress);
  await failures.check();
  try {
    return await retryOnConflict(() => redeemPairingCode(dependencies, request));
  } catch (error) {
    if (error instanceof AgentError) await failures.increment();
    throw error;
  }
}
