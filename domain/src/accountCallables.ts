import { z } from 'zod';

import { DELETION_CONFIRMATION, emailSchema } from './account';
import { documentIdSchema } from './documentId';
import {
  PASSKEY_NAME_MAX_LENGTH,
  passkeyAssertionSchema,
  passkeyAttestationSchema,
  type PasskeyCreationOptions,
  type PasskeyRequestOptions,
  type PasskeySummary,
} from './passkey';
import type { ReceivedInvitation, SentInvitation } from './team';
import { createLineSchema } from './text';

const invitationRequestSchema = z.object({ invitationId: documentIdSchema });

/** The callables of teams, passkeys and deletion. */
export const ACCOUNT_REQUEST_SCHEMAS = {
  listSentInvitations: z.object({}),
  inviteMember: z.object({ email: emailSchema }),
  resendInvitation: invitationRequestSchema,
  cancelInvitation: invitationRequestSchema,
  removeMember: z.object({ userId: documentIdSchema }),
  renewAlbumLinks: z.object({}),
  listReceivedInvitations: z.object({}),
  acceptInvitation: invitationRequestSchema,
  declineInvitation: invitationRequestSchema,
  /** For a user without an organization. For any other it does nothing. */
  createOrganization: z.object({}),
  getPasskeyDomain: z.object({}),
  startPasskeyRegistration: z.object({}),
  finishPasskeyRegistration: z.object({
    name: createLineSchema(PASSKEY_NAME_MAX_LENGTH),
    credential: passkeyAttestationSchema,
  }),
  startPasskeySignIn: z.object({}),
  finishPasskeySignIn: z.object({ credential: passkeyAssertionSchema }),
  listPasskeys: z.object({}),
  deletePasskey: z.object({ passkeyId: documentIdSchema }),
  requestDeletion: z.object({ confirmation: z.literal(DELETION_CONFIRMATION) }),
};

export type AccountCallableName = keyof typeof ACCOUNT_REQUEST_SCHEMAS;

type EmptyResponse = Record<string, never>;

export interface AccountResponses {
  listSentInvitations: { invitations: SentInvitation[] };
  inviteMember: { invitationId: string };
  resendInvitation: EmptyResponse;
  cancelInvitation: EmptyResponse;
  removeMember: EmptyResponse;
  renewAlbumLinks: EmptyResponse;
  listReceivedInvitations: { invitations: ReceivedInvitation[] };
  acceptInvitation: EmptyResponse;
  declineInvitation: EmptyResponse;
  createOrganization: EmptyResponse;
  /** The relying party ID, or null if the deployment has no passkeys. */
  getPasskeyDomain: { domain: string | null };
  startPasskeyRegistration: PasskeyCreationOptions;
  finishPasskeyRegistration: EmptyResponse;
  startPasskeySignIn: PasskeyRequestOptions;
  finishPasskeySignIn: { customToken: string };
  listPasskeys: { passkeys: PasskeySummary[] };
  deletePasskey: EmptyResponse;
  requestDeletion: EmptyResponse;
}

export const ACCOUNT_ERROR_CODES = [
  'alreadyMember',
  'alreadyInvited',
  'teamFull',
  /** The invited address owns an organization that is not empty. */
  'inviteeHasFleet',
  /** The invited address is staff of another organization. */
  'inviteeOnOtherTeam',
  /** The caller is staff, or owns an organization that is not empty. */
  'cannotJoin',
  'invitationNotFound',
  'memberNotFound',
  'passkeysUnavailable',
  'passkeyInvalid',
  'passkeyNotFound',
  'passkeyLimitReached',
  'deletionPending',
] as const;

export type AccountErrorCode = (typeof ACCOUNT_ERROR_CODES)[number];
