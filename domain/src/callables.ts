import { z } from 'zod';

import { emailSchema, signInCodeSchema } from './account';
import { pushTokenSchema } from './alert';
import { documentIdSchema } from './documentId';

export const CALLABLE_REQUEST_SCHEMAS = {
  requestSignInCode: z.object({ email: emailSchema }),
  verifySignInCode: z.object({ email: emailSchema, code: signInCodeSchema }),
  getServerTime: z.object({}),
  /** With `boothId`, the code pairs that booth again instead of adding one. */
  createPairingCode: z.object({ boothId: documentIdSchema.optional() }),
  deleteBooth: z.object({ boothId: documentIdSchema }),
  registerPushToken: z.object({ token: pushTokenSchema, platform: z.enum(['ios', 'android']) }),
  unregisterPushToken: z.object({ token: pushTokenSchema }),
};

export type CallableName = keyof typeof CALLABLE_REQUEST_SCHEMAS;

export type CallableRequest<Name extends CallableName> = z.infer<
  (typeof CALLABLE_REQUEST_SCHEMAS)[Name]
>;

type EmptyResponse = Record<string, never>;

/** Times are ISO 8601. */
interface CallableResponses {
  requestSignInCode: EmptyResponse;
  verifySignInCode: { customToken: string };
  getServerTime: { serverTime: string };
  createPairingCode: { code: string; expiresAt: string; pairingId: string };
  deleteBooth: EmptyResponse;
  registerPushToken: EmptyResponse;
  unregisterPushToken: EmptyResponse;
}

export type CallableResponse<Name extends CallableName> = CallableResponses[Name];

/** The `details` of a callable's error. The app words its message from `code`. */
export const callableErrorDetailsSchema = z.object({
  code: z.enum([
    'invalidRequest',
    'unauthenticated',
    'notMember',
    'ownerOnly',
    'rateLimited',
    'signInCodeInvalid',
    'mailUnavailable',
    'boothNotFound',
    'boothLimitReached',
  ]),
  /** With `rateLimited`: the seconds until the limit lifts. */
  retryAfterSec: z.number().optional(),
});
export type CallableErrorDetails = z.infer<typeof callableErrorDetailsSchema>;
export type CallableErrorCode = CallableErrorDetails['code'];
