import { randomBytes } from 'node:crypto';

import { z } from 'zod';

import type { AgentDependencies } from '../dependencies';
import { openStore, type StoreDefinition } from '../storage/store';

const KEY_LENGTH_BYTES = 16;

const LOCAL_API_STORE: StoreDefinition<{ key: string | null }> = {
  fileName: 'local-api.json',
  formatVersion: 1,
  schema: z.object({ key: z.hex().min(1).nullable() }),
  initialValue: { key: null },
};

/** Returns the secret in the local API's address, which is created once and then kept. */
export async function loadLocalApiKey(
  dependencies: Pick<AgentDependencies, 'storage' | 'logger'>,
): Promise<string> {
  const store = await openStore(LOCAL_API_STORE, dependencies);
  const savedKey = store.get().key;
  if (savedKey) return savedKey;
  const key = randomBytes(KEY_LENGTH_BYTES).toString('hex');
  await store
    .update({ key })
    .catch((error: unknown) => dependencies.logger.error('Saving the local API key failed', error));
  return key;
}
