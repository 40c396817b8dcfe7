import type { CallableRequest, CallableResponse } from '@boothline/domain';

import { requireMember, requireUserId } from '../accounts/membership';
import type { Dependencies } from '../dependencies';
import type { Caller } from '../requests/defineCallable';

export async function registerPushToken(
  { firestore, push }: Dependencies,
  { token, platform }: CallableRequest<'registerPushToken'>,
  caller: Caller,
): Promise<CallableResponse<'registerPushToken'>> {
  const { userId } = await requireMember(firestore, caller);
  await push.register(userId, token, platform);
  return {};
}

/** Also serves a removed member, whose phone signs out after the removal. */
export async function unregisterPushToken(
  { push }: Dependencies,
  { token }: CallableRequest<'unregisterPushToken'>,
  caller: Caller,
): Promise<CallableResponse<'unregisterPushToken'>> {
  await push.unregister(requireUserId(caller), token);
  return {};
}
