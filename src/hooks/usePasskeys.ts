import {
  PASSKEY_CHALLENGE_TTL_MS,
  PASSKEY_NAME_MAX_LENGTH,
  type PasskeySummary,
} from '@boothline/domain';
import type { UseQueryResult } from '@tanstack/react-query';

import { strings } from '../locales/en';
import { useServices } from '../providers/ServicesProvider';
import { type Action, useAction } from './useAction';
import { useIsAppOffline } from './useConnection';
import { useFetchedQuery, useRefetchingAction } from './useFetchedQuery';

const PASSKEYS_KEY = ['passkeys'];

/** Trusts the build's domain until the server names another, so the form does not shift on load. */
export function useCanUsePasskeys(): boolean {
  const { passkeys, passkeyDevice } = useServices();
  const { domain } = passkeyDevice;
  const serverDomain = useFetchedQuery(
    ['passkeyDomain'],
    passkeys.fetchDomain,
    domain !== null,
  ).data;
  return domain !== null && (serverDomain === undefined || serverDomain === domain);
}

export function usePasskeys(): UseQueryResult<PasskeySummary[]> {
  return useFetchedQuery(PASSKEYS_KEY, useServices().passkeys.listPasskeys, !useIsAppOffline());
}

export function useAddPasskey(): Action<void, boolean> {
  const { passkeys, passkeyDevice } = useServices();
  const name =
    passkeyDevice.name?.trim().slice(0, PASSKEY_NAME_MAX_LENGTH) || strings.passkeys.defaultName;
  return useRefetchingAction(
    PASSKEYS_KEY,
    () => passkeys.addPasskey(name),
    PASSKEY_CHALLENGE_TTL_MS,
  );
}

export function useDeletePasskey(): Action<string> {
  return useRefetchingAction(PASSKEYS_KEY, useServices().passkeys.deletePasskey);
}

export function useSignInWithPasskey(): Action<void> {
  return useAction(useServices().passkeys.signInWithPasskey, PASSKEY_CHALLENGE_TTL_MS);
}
