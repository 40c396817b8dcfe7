import type { CallableRequest, CallableResponse } from '@boothline/domain';

import { requireUserId } from '../accounts/membership';
import { getServerCollection } from '../database/references';
import type { Dependencies } from '../dependencies';
import type { Caller } from '../requests/defineCallable';
import { CallableError } from '../requests/errors';
import { getUserPasskeys } from './passkeys';

export async function getPasskeyDomain({
  passkeyConfig,
}: Dependencies): Promise<CallableResponse<'getPasskeyDomain'>> {
  return { domain: passkeyConfig.getRelyingParty()?.id ?? null };
}

/** Returns the caller's passkeys, oldest first. */
export async function listPasskeys(
  { firestore }: Dependencies,
  _request: CallableRequest<'listPasskeys'>,
  caller: Caller,
): Promise<CallableResponse<'listPasskeys'>> {
  const { docs } = await getUserPasskeys(firestore, requireUserId(caller)).get();
  const passkeys = docs.map((snapshot) => {
    const { name, createdAt, lastUsedAt } = snapshot.data();
    return {
      id: snapshot.id,
      name,
      createdAt: createdAt.toMillis(),
      lastUsedAt: lastUsedAt?.toMillis() ?? null,
    };
  });
  return { passkeys: passkeys.sort((first, second) => first.createdAt - second.createdAt) };
}

export async function deletePasskey(
  { firestore }: Dependencies,
  { passkeyId }: CallableRequest<'deletePasskey'>,
  caller: Caller,
): Promise<CallableResponse<'deletePasskey'>> {
  const userId = requireUserId(caller);
  const snapshot = await getServerCollection(firestore, 'passkeys').doc(passkeyId).get();
  if (snapshot.data()?.userId !== userId) {
    throw new CallableError('passkeyNotFound', `Passkey ${passkeyId} does not exist`);
  }
  await snapshot.ref.delete();
  return {};
}
