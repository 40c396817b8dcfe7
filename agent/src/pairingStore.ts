import { z } from 'zod';

import { serverUrlSchema } from './server/serverUrl';
import type { StoreDefinition } from './storage/store';

const pairingSchema = z.object({
  serverUrl: serverUrlSchema,
  boothId: z.string(),
  agentToken: z.string(),
  name: z.string(),
});
export type Pairing = z.infer<typeof pairingSchema>;

const pairingStateSchema = z.object({
  pairing: pairingSchema.nullable(),
  /** True once the server has refused the token of `pairing`. */
  isRevoked: z.boolean(),
  /** The random input of idempotency keys, kept until a pairing succeeds. */
  idempotencySeed: z.string().nullable(),
  /** The number of sessions started, which keeps sequence numbers rising across restarts. */
  sessionCount: z.int().min(0),
});
export type PairingState = z.infer<typeof pairingStateSchema>;

export const PAIRING_STORE: StoreDefinition<PairingState> = {
  fileName: 'pairing.json',
  formatVersion: 1,
  hasBackup: true,
  schema: pairingStateSchema,
  initialValue: { pairing: null, isRevoked: false, idempotencySeed: null, sessionCount: 0 },
};
