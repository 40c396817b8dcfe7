import { createHash, randomUUID } from 'node:crypto';

import { pairRequestSchema } from '@boothline/domain';
import { z } from 'zod';

import { version as agentVersion } from '../package.json';
import type { AgentDependencies } from './dependencies';
import type { Pairing, PairingState } from './pairingStore';
import { ServerError } from './server/serverError';
import { serverUrlSchema } from './server/serverUrl';
import type { Store } from './storage/store';

const pairingInputSchema = pairRequestSchema
  .pick({ code: true, name: true })
  .extend({ serverUrl: serverUrlSchema });
export type PairingInput = z.input<typeof pairingInputSchema>;

/**
 * Redeems a pairing code. Every attempt with one code has the same idempotency key, also after a
 * crash, so a lost response does not use the code up.
 */
export async function requestPairing(
  input: PairingInput,
  store: Store<PairingState>,
  { os, createServerClient }: AgentDependencies,
  signal: AbortSignal,
): Promise<Pairing> {
  const { data, error } = pairingInputSchema.safeParse(input);
  if (error) throw new ServerError('invalidRequest', z.prettifyError(error));
  const { serverUrl, code, name } = data;

  const idempotencySeed = store.get().idempotencySeed ?? randomUUID();
  await store.update({ idempotencySeed });
  const idempotencyKey = createHash('sha256')
    .update([idempotencySeed, serverUrl, code].join('\n'))
    .digest('base64url');

  const client = createServerClient({ serverUrl, signal });
  const credentials = await client.pair({ code, name, agentVersion, os, idempotencyKey });
  return { serverUrl, name, ...credentials };
}
