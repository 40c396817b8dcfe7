import {
  boothConfigSchema,
  heartbeatResponseSchema,
  pairResponseSchema,
  pollResponseSchema,
  remoteTemplateSchema,
  SECOND_MS,
  uploadResponseSchema,
  TEMPLATE_RENDER_MAX_BYTES,
  type BoothConfig,
  type CommandResultRequest,
  type HeartbeatRequest,
  type HeartbeatResponse,
  type MessageReceiptRequest,
  type PairRequest,
  type PairResponse,
  type PinShutdownRequest,
  type PollRequest,
  type PollResponse,
  type StatsRequest,
  type UploadRequest,
  type UploadResponse,
  type RemoteTemplate,
} from '@boothline/domain';
import { z } from 'zod';

import { downloadFile, downloadImage } from './downloadImage';
import { postJson } from './postJson';
import { putFilePart, type UploadPart } from './putFilePart';
import { requireSecureUrl } from './serverUrl';

export const REQUEST_TIMEOUT_MS = 10 * SECOND_MS;
/** Pairing is the request most likely to meet a cold start of the function. */
const PAIR_TIMEOUT_MS = 20 * SECOND_MS;
/** Completing an upload reads the whole file, so its timeout grows by 1 s per megabyte. */
const COMPLETION_TIMEOUT_MS = 20 * SECOND_MS;
const COMPLETION_BYTES_PER_MS = 1000;

export interface ServerConnection {
  serverUrl: string;
  /** Absent before pairing. */
  agentToken?: string;
  /** Aborts every request of the client. */
  signal: AbortSignal;
}

/** The agent protocol. Each method makes one attempt and rejects with a `ServerError`. */
export interface ServerClient {
  pair(request: PairRequest): Promise<PairResponse>;
  sendHeartbeat(request: HeartbeatRequest): Promise<HeartbeatResponse>;
  poll(request: PollRequest): Promise<PollResponse>;
  sendCommandResult(commandId: string, request: CommandResultRequest): Promise<unknown>;
  sendPinShutdown(request: PinShutdownRequest): Promise<unknown>;
  fetchConfig(): Promise<BoothConfig>;
  fetchTemplate(templateId: string): Promise<RemoteTemplate>;
  /** Fetches a signed URL of `fetchTemplate`, without the token. */
  downloadTemplateFile(url: string): Promise<Uint8Array>;
  beginUpload(request: UploadRequest): Promise<UploadResponse>;
  /** Sends to a signed URL of the media store, without the token. */
  putFilePart(filePath: string, part: UploadPart): Promise<void>;
  completeUpload(
    upload: { uploadId: string; completionUrl: string },
    byteCount: number,
  ): Promise<UploadResponse>;
  sendStats(request: StatsRequest): Promise<unknown>;
  sendMessageReceipt(messageId: string, request: MessageReceiptRequest): Promise<unknown>;
  /** Fetches a signed URL of the media store, without the token. */
  downloadImage(url: string): Promise<Uint8Array>;
}

export type ServerClientFactory = (connection: ServerConnection) => ServerClient;

export const createHttpServerClient: ServerClientFactory = ({ serverUrl, agentToken, signal }) => {
  const post = <Response>(
    route: string,
    body: object,
    responseSchema: z.ZodType<Response>,
    timeoutMs = REQUEST_TIMEOUT_MS,
  ): Promise<Response> =>
    postJson({ url: serverUrl + route, agentToken, body, responseSchema, timeoutMs, signal });

  return {
    pair: (request) => post('/v1/pair', request, pairResponseSchema, PAIR_TIMEOUT_MS),
    sendHeartbeat: (request) => post('/v1/heartbeat', request, heartbeatResponseSchema),
    poll(request) {
      const timeoutMs = request.timeoutSec * SECOND_MS + REQUEST_TIMEOUT_MS;
      return post('/v1/poll', request, pollResponseSchema, timeoutMs);
    },
    sendCommandResult: (commandId, request) =>
      post(`/v1/commands/${commandId}/result`, request, z.object({})),
    sendPinShutdown: (request) => post('/v1/pin-shutdowns', request, z.object({})),
    fetchConfig: () => post('/v1/config', {}, boothConfigSchema),
    fetchTemplate: (templateId) => post(`/v1/templates/${templateId}`, {}, remoteTemplateSchema),
    downloadTemplateFile: (url) => downloadFile(url, TEMPLATE_RENDER_MAX_BYTES, signal),
    sendMessageReceipt: (messageId, request) =>
      post(`/v1/messages/${messageId}/receipt`, request, z.object({})),
    downloadImage: (url) => downloadImage(url, signal),
    beginUpload: (request) => post('/v1/uploads', request, uploadResponseSchema),
    putFilePart: (filePath, part) => putFilePart(filePath, part, signal),
    completeUpload: async ({ uploadId, completionUrl }, byteCount) =>
      postJson({
        url: requireSecureUrl(completionUrl),
        agentToken,
        body: { uploadId },
        responseSchema: uploadResponseSchema,
        timeoutMs: COMPLETION_TIMEOUT_MS + Math.ceil(byteCount / COMPLETION_BYTES_PER_MS),
        signal,
      }),
    sendStats: (request) => post('/v1/stats', request, z.object({})),
  };
};
