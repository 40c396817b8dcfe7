import type { AccountCallableName } from '@boothline/domain';
import type { HttpsFunction } from 'firebase-functions/https';
import { onSchedule, type ScheduleFunction } from 'firebase-functions/scheduler';

import { PURGE_TIMEOUT_SEC, purgeDeletedAccounts } from '../deletion/purgeDeletedAccounts';
import { requestDeletion } from '../deletion/requestDeletion';
import type { Dependencies } from '../dependencies';
import { deletePasskey, getPasskeyDomain, listPasskeys } from '../passkeys/passkeyCallables';
import { finishPasskeyRegistration, startPasskeyRegistration } from '../passkeys/registration';
import { finishPasskeySignIn, startPasskeySignIn } from '../passkeys/signIn';
import { defineCallable } from '../requests/defineCallable';
import {
  acceptInvitation,
  declineInvitation,
  listReceivedInvitations,
} from '../team/receivedInvitations';
import { removeMember, renewAlbumLinks } from '../team/removeMember';
import {
  cancelInvitation,
  inviteMember,
  listSentInvitations,
  resendInvitation,
} from '../team/sentInvitations';
import { createOrganization } from './createOrganization';

export type AccountFunctions = Record<AccountCallableName, HttpsFunction> & {
  purgeDeletedAccounts: ScheduleFunction;
};

/** Returns the functions of teams, passkeys and deletion, keyed by deployed name. */
export function createAccountFunctions(dependencies: Dependencies): AccountFunctions {
  return {
    listSentInvitations: defineCallable(dependencies, 'listSentInvitations', listSentInvitations),
    inviteMember: defineCallable(dependencies, 'inviteMember', inviteMember),
    resendInvitation: defineCallable(dependencies, 'resendInvitation', resendInvitation),
    cancelInvitation: defineCallable(dependencies, 'cancelInvitation', cancelInvitation),
    removeMember: defineCallable(dependencies, 'removeMember', removeMember),
    renewAlbumLinks: defineCallable(dependencies, 'renewAlbumLinks', renewAlbumLinks),
    listReceivedInvitations: defineCallable(
      dependencies,
      'listReceivedInvitations',
      listReceivedInvitations,
    ),
    acceptInvitation: defineCallable(dependencies, 'acceptInvitation', acceptInvitation),
    declineInvitation: defineCallable(dependencies, 'declineInvitation', declineInvitation),
    createOrganization: defineCallable(dependencies, 'createOrganization', createOrganization),

    getPasskeyDomain: defineCallable(dependencies, 'getPasskeyDomain', getPasskeyDomain),
    startPasskeyRegistration: defineCallable(
      dependencies,
      'startPasskeyRegistration',
      startPasskeyRegistration,
    ),
    finishPasskeyRegistration: defineCallable(
      dependencies,
      'finishPasskeyRegistration',
      finishPasskeyRegistration,
    ),
    startPasskeySignIn: defineCallable(dependencies, 'startPasskeySignIn', startPasskeySignIn),
    finishPasskeySignIn: defineCallable(dependencies, 'finishPasskeySignIn', finishPasskeySignIn),
    listPasskeys: defineCallable(dependencies, 'listPasskeys', listPasskeys),
    deletePasskey: defineCallable(dependencies, 'deletePasskey', deletePasskey),

    requestDeletion: defineCallable(dependencies, 'requestDeletion', requestDeletion),
    purgeDeletedAccounts: onSchedule(
      { schedule: '*/5 * * * *', timeoutSeconds: PURGE_TIMEOUT_SEC },
      () => purgeDeletedAccounts(dependencies),
    ),
  };
}
