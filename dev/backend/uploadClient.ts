import { createHash } from 'node:crypto';

import {
  type ClipContentType,
  type PhotoContentType,
  type UploadRequest,
  type UploadResponse,
  uploadResponseSchema,
} from '@boothline/domain';

export interface AgentAddress {
  agentUrl: string;
  agentToken: string;
}

export type PendingUpload = Extract<UploadResponse, { status: 'pending' }>;

interface FileFields {
  /** ISO 8601. Defaults to system time. */
  capturedAt?: string;
  fileName?: string;
}

export interface PhotoFields extends FileFields {
  contentType?: PhotoContentType;
  printed?: boolean;
}

export interface ClipFields extends FileFields {
  contentType?: ClipContentType;
  durationSec?: number;
}

function describeFile(bytes: Uint8Array): {
  sha256: string;
  byteCount: number;
  capturedAt: string;
} {
  const sha256 = createHash('sha256').update(bytes).digest('hex');
  return { sha256, byteCount: bytes.length, capturedAt: new Date().toISOString() };
}

export function createPhotoRequest(bytes: Uint8Array, fields: PhotoFields = {}): UploadRequest {
  const { fileName = 'photo.jpg', contentType = 'image/jpeg', printed = false } = fields;
  return { ...describeFile(bytes), ...fields, kind: 'photo', fileName, contentType, printed };
}

export function createClipRequest(bytes: Uint8Array, fields: ClipFields = {}): UploadRequest {
  const { fileName = 'clip.mp4', contentType = 'video/mp4', durationSec = 3 } = fields;
  const kind = contentType.startsWith('video/') ? 'video' : 'audio';
  return { ...describeFile(bytes), ...fields, kind, fileName, contentType, durationSec };
}

/** Posts `body` with the agent's token. Rejects unless the status is 200. */
export async function postAsAgent(url: string, agentToken: string, body: object): Promise<unknown> {
  const response = await fetch(url, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json', Authorization: `Bearer ${agentToken}` },
    body: JSON.stringify(body),
  });
  if (!response.ok) throw new Error(`${url} answered ${response.status} ${await response.text()}`);
  return response.json();
}

export async function requestUpload(
  { agentUrl, agentToken }: AgentAddress,
  request: UploadRequest,
): Promise<UploadResponse> {
  return uploadResponseSchema.parse(
    await postAsAgent(`${agentUrl}/v1/uploads`, agentToken, request),
  );
}

export async function putParts(parts: PendingUpload['parts'], bytes: Uint8Array): Promise<void> {
  for (const { url, headers, offset, byteCount } of parts) {
    const body = new Uint8Array(bytes.subarray(offset, offset + byteCount));
    const { status } = await fetch(url, { method: 'PUT', headers, body });
    if (status !== 200) throw new Error(`The part at offset ${offset} got status ${status}`);
  }
}

export async function requestCompletion(
  { agentToken }: AgentAddress,
  { completionUrl, uploadId }: PendingUpload,
): Promise<UploadResponse> {
  return uploadResponseSchema.parse(await postAsAgent(completionUrl, agentToken, { uploadId }));
}

/** Makes one attempt at the whole upload protocol, and returns the server's last answer. */
export async function uploadFile(
  agent: AgentAddress,
  request: UploadRequest,
  bytes: Uint8Array,
): Promise<UploadResponse> {
  const response = await requestUpload(agent, request);
  if (response.status !== 'pending') return response;
  await putParts(response.parts, bytes);
  return requestCompletion(agent, response);
}
