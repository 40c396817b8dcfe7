import { z } from 'zod';

import { boothNameSchema, boothStateSchema, screenSizeSchema } from './booth';
import { remoteImageSchema } from './boothConfig';
import { hexColorSchema } from './color';
import { COMMAND_ERROR_TEXT_MAX_LENGTH } from './command';
import { documentIdSchema } from './documentId';
import { pairingCodeSchema } from './pairing';
import { printerReportSchema } from './printer';
import { boothTemplatesSchema } from './templates/boothTemplates';
import { isoTimeSchema } from './time';
import { uploadStatusSchema } from './uploadProtocol';

export const POLL_MAX_TIMEOUT_SEC = 45;
export const POLL_MAX_ID_COUNT = 100;
export const AGENT_REQUEST_MAX_BYTES = 16 * 1024;

/** Orders one booth's state reports. The server ignores the state of a repeated or older one. */
const sequenceSchema = z.int().min(0);

export const pairRequestSchema = z.object({
  code: pairingCodeSchema,
  name: boothNameSchema,
  agentVersion: z.string().min(1).max(40),
  os: z.string().min(1).max(100),
  /** A random value. Repeating a request with the same key yields the same booth. */
  idempotencyKey: z.string().min(16).max(128).optional(),
});
export type PairRequest = z.infer<typeof pairRequestSchema>;

export const pairResponseSchema = z.object({ boothId: z.string(), agentToken: z.string() });
export type PairResponse = z.infer<typeof pairResponseSchema>;

export const heartbeatRequestSchema = z.object({
  boothId: documentIdSchema,
  /** `offline` announces that the PC is about to restart or shut down. */
  state: boothStateSchema,
  printer: printerReportSchema.nullable().default(null),
  lat: z.number().min(-90).max(90).nullable().default(null),
  lng: z.number().min(-180).max(180).nullable().default(null),
  /** When `lat` and `lng` were determined. Defaults to the time of the request. */
  locatedAt: isoTimeSchema.optional(),
  /** The size of the booth's screen, in pixels. */
  screen: screenSizeSchema.optional(),
  /** The agent cannot open its window on the booth's screen. Defaults to false. */
  isDisplayDown: z.boolean().optional(),
  /** The end of a timed unlock that is in effect. */
  unlockedUntil: isoTimeSchema.optional(),
  /** The least free space among the volumes that the booth writes to. */
  freeDiskBytes: z.int().min(0).optional(),
  /** The booth software crashed, and the agent has stopped relaunching it. Defaults to false. */
  hasSoftwareCrashed: z.boolean().optional(),
  uploads: uploadStatusSchema.optional(),
  templates: boothTemplatesSchema.optional(),
  ts: isoTimeSchema,
  sequence: sequenceSchema.optional(),
});
export type HeartbeatRequest = z.infer<typeof heartbeatRequestSchema>;

export const heartbeatResponseSchema = z.object({
  serverTime: isoTimeSchema,
  /** Present when the heartbeat was ignored as stale: the sequence that the next must exceed. */
  lastSequence: sequenceSchema.optional(),
});
export type HeartbeatResponse = z.infer<typeof heartbeatResponseSchema>;

export const pollRequestSchema = z.object({
  timeoutSec: z.number().min(0).max(POLL_MAX_TIMEOUT_SEC),
  /** Commands that the agent already holds, which the server does not deliver again. */
  inProgressCommandIds: z.array(documentIdSchema).max(POLL_MAX_ID_COUNT).optional(),
  /** Messages that the agent holds but has not yet reported, which are not delivered again. */
  heldMessageIds: z.array(documentIdSchema).max(POLL_MAX_ID_COUNT).optional(),
});
export type PollRequest = z.infer<typeof pollRequestSchema>;

export const deliveredCommandSchema = z.object({
  id: documentIdSchema,
  /** A string, so that an agent can refuse a type that a newer server introduced. */
  type: z.string(),
  payload: z.record(z.string(), z.unknown()),
  /** The agent must not begin the command after this time, in server time. */
  expiresAt: isoTimeSchema.nullish(),
});
export type DeliveredCommand = z.infer<typeof deliveredCommandSchema>;

export const deliveredMessageSchema = z.object({
  id: documentIdSchema,
  text: z.string(),
  bgColor: hexColorSchema,
  image: remoteImageSchema.nullable(),
  /** The agent must not begin to show the message after this time, in server time. */
  expiresAt: isoTimeSchema,
});
export type DeliveredMessage = z.infer<typeof deliveredMessageSchema>;

/** The body of `POST /v1/messages/{id}/receipt`. A receipt never lowers a message's status. */
export const messageReceiptRequestSchema = z.discriminatedUnion('status', [
  z.object({ status: z.literal('delivered') }),
  z.object({ status: z.literal('viewed'), viewedAt: isoTimeSchema }),
]);
export type MessageReceiptRequest = z.infer<typeof messageReceiptRequestSchema>;

export const pollResponseSchema = z.object({
  commands: z.array(deliveredCommandSchema),
  messages: z.array(deliveredMessageSchema).default([]),
  serverTime: isoTimeSchema,
});
export type PollResponse = z.infer<typeof pollResponseSchema>;

export const commandResultRequestSchema = z.object({
  status: z.enum(['done', 'failed']),
  errorText: z.string().max(COMMAND_ERROR_TEXT_MAX_LENGTH).optional(),
  /** The booth's current state. Without it, `done` implies `BOOTH_STATE_AFTER_COMMAND`. */
  state: boothStateSchema.optional(),
  sequence: sequenceSchema.optional(),
});
export type CommandResultRequest = z.infer<typeof commandResultRequestSchema>;

/** The body of `POST /v1/pin-shutdowns`. A repeated `id` adds nothing. */
export const pinShutdownRequestSchema = z.object({ id: z.uuid(), occurredAt: isoTimeSchema });
export type PinShutdownRequest = z.infer<typeof pinShutdownRequestSchema>;

/** The HTTP status of each `error.code`. */
export const AGENT_ERROR_STATUSES = {
  invalidRequest: 400,
  pairingCodeUsed: 400,
  pairingCodeExpired: 400,
  invalidToken: 401,
  boothMismatch: 403,
  boothLimitReached: 403,
  pairingCodeNotFound: 404,
  commandNotFound: 404,
  messageNotFound: 404,
  templateNotFound: 404,
  uploadNotFound: 404,
  routeNotFound: 404,
  payloadTooLarge: 413,
  rateLimited: 429,
  internal: 500,
} as const;
export type AgentErrorCode = keyof typeof AGENT_ERROR_STATUSES;

export const agentErrorResponseSchema = z.object({
  error: z.object({ code: z.string(), message: z.string() }),
});
