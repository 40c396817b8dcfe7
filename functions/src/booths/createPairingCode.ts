import { randomUUID } from 'node:crypto';

import {
  type CallableRequest,
  type CallableResponse,
  DAY_MS,
  PAIRING_CODE_ALPHABET,
  PAIRING_CODE_LENGTH,
  PAIRING_CODE_TTL_MS,
} from '@boothline/domain';
import { Timestamp } from 'firebase-admin/firestore';

import { requireOwner } from '../accounts/membership';
import { retryOnConflict } from '../database/conflicts';
import { getCollection, getServerCollection } from '../database/references';
import type { Dependencies } from '../dependencies';
import type { Caller } from '../requests/defineCallable';
import { CallableError } from '../requests/errors';
import { getRateLimit } from '../security/rateLimits';
import { generateCode } from '../security/secrets';
import { BOOTH_LIMIT_MESSAGE, isBoothLimitReached } from './boothLimit';

/** How long after expiry a code is still refused as used or expired rather than unknown. */
const RETENTION_MS = DAY_MS;

export async function createPairingCode(
  dependencies: Dependencies,
  { boothId }: CallableRequest<'createPairingCode'>,
  caller: Caller,
): Promise<CallableResponse<'createPairingCode'>> {
  const { firestore, clock } = dependencies;
  const { orgId } = await requireOwner(firestore, caller);
  await getRateLimit(dependencies, 'pairingCodesPerOrganization', orgId).consume();

  const booths = getCollection(firestore, orgId, 'booths');
  const isExistingBooth = boothId !== undefined;
  if (isExistingBooth && !(await booths.doc(boothId).get()).exists) {
    throw new CallableError('boothNotFound', `Booth ${boothId} does not exist`);
  }
  if (!isExistingBooth && (await isBoothLimitReached(firestore, orgId))) {
    throw new CallableError('boothLimitReached', BOOTH_LIMIT_MESSAGE);
  }

  const pairingId = randomUUID();
  const expiresAt = clock.now() + PAIRING_CODE_TTL_MS;
  // `create` conflicts if the random code already exists.
  return retryOnConflict(async () => {
    const code = generateCode(PAIRING_CODE_ALPHABET, PAIRING_CODE_LENGTH);
    const codeRef = getServerCollection(firestore, 'pairingCodes').doc(code);
    await codeRef.create({
      orgId,
      boothId: boothId ?? booths.doc().id,
      isExistingBooth,
      pairingId,
      tokenSalt: randomUUID(),
      isUsed: false,
      expiresAt: Timestamp.fromMillis(expiresAt),
      deleteAt: Timestamp.fromMillis(expiresAt + RETENTION_MS),
    });
    return { code, expiresAt: new Date(expiresAt).toISOString(), pairingId };
  });
}
