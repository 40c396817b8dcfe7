import { z } from 'zod';

import { emailSchema, signInCodeSchema } from './account';
import {
  ACCOUNT_ERROR_CODES,
  ACCOUNT_REQUEST_SCHEMAS,
  type AccountResponses,
} from './accountCallables';
import { pushTokenSchema } from './alert';
import { ASSISTANT_REQUEST_SCHEMAS, type AssistantResponses } from './assistant';
import { documentIdSchema } from './documentId';
import { saveEventRequestSchema } from './event';
import { IMAGE_MAX_BYTES, imageKeySchema, imagePurposeSchema, type SignedUpload } from './image';
import { MEDIA_BATCH_SIZE, mediaKeySchema } from './media';
import { pinKindSchema, pinSchema } from './pin';
import { SHOP_ERROR_CODES, SHOP_REQUEST_SCHEMAS, type ShopResponses } from './shop';
import {
  TEMPLATE_ERROR_CODES,
  TEMPLATE_REQUEST_SCHEMAS,
  type TemplateResponses,
} from './templates/template';
import { isoTimeSchema } from './time';

export const CALLABLE_REQUEST_SCHEMAS = {
  requestSignInCode: z.object({ email: emailSchema }),
  verifySignInCode: z.object({ email: emailSchema, code: signInCodeSchema }),
  ...ACCOUNT_REQUEST_SCHEMAS,
  ...ASSISTANT_REQUEST_SCHEMAS,
  getServerTime: z.object({}),
  /** With `boothId`, the code pairs that booth again instead of adding one. */
  createPairingCode: z.object({ boothId: documentIdSchema.optional() }),
  deleteBooth: z.object({ boothId: documentIdSchema }),
  registerPushToken: z.object({ token: pushTokenSchema, platform: z.enum(['ios', 'android']) }),
  unregisterPushToken: z.object({ token: pushTokenSchema }),
  saveEvent: saveEventRequestSchema,
  deleteEvent: z.object({ eventId: documentIdSchema }),
  ...TEMPLATE_REQUEST_SCHEMAS,
  ...SHOP_REQUEST_SCHEMAS,
  /** A null `pin` turns that PIN off. */
  setBoothPin: z.object({
    boothId: documentIdSchema,
    kind: pinKindSchema,
    pin: pinSchema.nullable(),
  }),
  createImageUpload: z.object({
    purpose: imagePurposeSchema,
    byteCount: z.int().min(1).max(IMAGE_MAX_BYTES),
  }),
  getImageUrl: z.object({ key: imageKeySchema }),
  getMediaUrls: z.object({ keys: z.array(mediaKeySchema).min(1).max(MEDIA_BATCH_SIZE) }),
  deleteMedia: z.object({
    collection: z.enum(['photos', 'guestbookClips']),
    ids: z.array(documentIdSchema).min(1).max(MEDIA_BATCH_SIZE),
  }),
  /** Turning sharing on issues a new token. While it stays on, the token stays too. */
  setAlbumSharing: z.object({
    eventId: documentIdSchema,
    shareEnabled: z.boolean(),
    expiresAt: isoTimeSchema.nullable(),
  }),
};

export type CallableName = keyof typeof CALLABLE_REQUEST_SCHEMAS;

/** What a client sends. */
export type CallableInput<Name extends CallableName> = z.input<
  (typeof CALLABLE_REQUEST_SCHEMAS)[Name]
>;

/** What a handler receives, once the input is checked and normalized. */
export type CallableRequest<Name extends CallableName> = z.infer<
  (typeof CALLABLE_REQUEST_SCHEMAS)[Name]
>;

type EmptyResponse = Record<string, never>;

/** Times are ISO 8601. */
interface CallableResponses extends AccountResponses, AssistantResponses, ShopResponses {
  requestSignInCode: EmptyResponse;
  verifySignInCode: { customToken: string };
  getServerTime: { serverTime: string };
  createPairingCode: { code: string; expiresAt: string; pairingId: string };
  deleteBooth: EmptyResponse;
  registerPushToken: EmptyResponse;
  unregisterPushToken: EmptyResponse;
  saveEvent: { eventId: string };
  deleteEvent: EmptyResponse;
  setBoothPin: EmptyResponse;
  createImageUpload: SignedUpload & { key: string };
  getImageUrl: { url: string };
  /** In the order of `keys`. They are valid for `MEDIA_URL_TTL_SEC`. */
  getMediaUrls: { urls: string[] };
  deleteMedia: EmptyResponse;
  setAlbumSharing: { shareUrl: string | null };
}

export type CallableResponse<Name extends CallableName> = (CallableResponses &
  TemplateResponses)[Name];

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
    'assistantUnavailable',
    ...ACCOUNT_ERROR_CODES,
    'boothNotFound',
    'boothLimitReached',
    'eventNotFound',
    'eventOverlap',
    ...TEMPLATE_ERROR_CODES,
    ...SHOP_ERROR_CODES,
    /** The booth's other PIN has the same digits. */
    'pinInUse',
    /** The event's album is switched off. */
    'albumDisabled',
    'expiryInPast',
  ]),
  /** The path of the refused field in the request, such as `layout.layers.2.text`. */
  field: z.string().optional(),
  /** With `rateLimited`: the seconds until the limit lifts. */
  retryAfterSec: z.number().optional(),
  /** With `eventOverlap`: the event that already has the booth. */
  conflict: z.object({ eventName: z.string(), boothName: z.string() }).optional(),
});
export type CallableErrorDetails = z.infer<typeof callableErrorDetailsSchema>;
export type CallableErrorCode = CallableErrorDetails['code'];
