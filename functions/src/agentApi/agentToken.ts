import { createHmac } from 'node:crypto';

import { documentIdSchema } from '@boothline/domain';
import type { DocumentData, DocumentSnapshot, Firestore } from 'firebase-admin/firestore';
import { z } from 'zod';

import type { BoothSecrets } from '../database/documents';
import { type BoothKey, getBoothRefs, type Reference } from '../database/references';
import { AgentError } from '../requests/errors';
import { isHashOf } from '../security/secrets';

/** What a request claims. Nothing is verified until `readAsAgent` succeeds. */
export interface AgentCredentials extends BoothKey {
  token: string;
}

const tokenPartsSchema = z.tuple([documentIdSchema, documentIdSchema, z.string()]);

/**
 * Returns `<orgId>.<boothId>.<secret>`. The IDs locate the booth without a query. The secret is
 * derived, so that a repeated pairing request gets the same token although only a hash is stored.
 */
export function deriveAgentToken(
  { orgId, boothId }: BoothKey,
  tokenSalt: string,
  idempotencyKey: string,
): string {
  const secret = createHmac('sha256', tokenSalt).update(idempotencyKey).digest('base64url');
  return `${orgId}.${boothId}.${secret}`;
}

export function parseCredentials(authorizationHeader = ''): AgentCredentials {
  const token = /^Bearer (\S+)$/i.exec(authorizationHeader)?.[1] ?? '';
  const parts = tokenPartsSchema.safeParse(token.split('.'));
  if (!parts.success) {
    throw new AgentError('invalidToken', 'Authorization must be "Bearer <agentToken>"');
  }
  const [orgId, boothId] = parts.data;
  return { orgId, boothId, token };
}

type Snapshots<T extends DocumentData[]> = {
  [Index in keyof T]: DocumentSnapshot<T[Index], T[Index]>;
};

/** Verifies the token and reads `refs`, in one round trip and as of the same instant. */
export async function readAsAgent<T extends DocumentData[]>(
  firestore: Firestore,
  credentials: AgentCredentials,
  refs: [...{ [Index in keyof T]: Reference<T[Index]> }],
): Promise<Snapshots<T>> {
  const secretsRef = getBoothRefs(firestore, credentials).secrets;
  const [secrets, ...snapshots] = await firestore.getAll(secretsRef, ...refs);
  const { tokenHash }: Partial<BoothSecrets> = secrets?.data() ?? {};
  if (!isHashOf(credentials.token, tokenHash)) {
    throw new AgentError('invalidToken', 'agentToken is unknown or revoked');
  }
  return snapshots as Snapshots<T>;
}
