import type { AccountErrorCode } from '@boothline/domain';
import type { FunctionsErrorCode } from 'firebase-functions/https';

export const ACCOUNT_ERROR_STATUSES: Record<AccountErrorCode, FunctionsErrorCode> = {
  alreadyMember: 'already-exists',
  alreadyInvited: 'already-exists',
  teamFull: 'failed-precondition',
  inviteeHasFleet: 'failed-precondition',
  inviteeOnOtherTeam: 'failed-precondition',
  cannotJoin: 'failed-precondition',
  invitationNotFound: 'not-found',
  memberNotFound: 'not-found',
  passkeysUnavailable: 'failed-precondition',
  passkeyInvalid: 'invalid-argument',
  passkeyNotFound: 'not-found',
  passkeyLimitReached: 'failed-precondition',
  deletionPending: 'failed-precondition',
};
