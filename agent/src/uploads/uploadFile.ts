import { rm, stat } from 'node:fs/promises';

import { uploadRequestSchema, type UploadRequest, type UploadResponse } from '@boothline/domain';

import type { SessionContext } from '../session/sessionContext';
import { retryWhileLocked } from '../storage/storage';
import { findOriginal } from './copiedPhotos';
import { getFileVersion, isSameVersion, type FileRecord } from './fileRecord';
import { inspectFile } from './inspectFile';
import { getPhotoContentType } from './photoNames';
import { getFileName } from './uploadQueue';

export interface UploadAttempt {
  /** False while a file that fails inspection may still be being written. */
  canRefuse: boolean;
  onPartSent(): void;
}

/** Returns whether `record` is still waiting and matches its file. Requeues a changed file. */
async function isCurrent(record: FileRecord, { uploadQueue }: SessionContext): Promise<boolean> {
  const version = getFileVersion(await stat(record.filePath));
  if (isSameVersion(record, version)) return uploadQueue.getRecords('waiting').has(record);
  if (record.clip) uploadQueue.updateRecord(record, { ...version, sha256: undefined });
  else uploadQueue.observePhoto(record.filePath, version);
  return false;
}

async function sendFile(
  filePath: string,
  request: UploadRequest,
  { client }: SessionContext,
  { onPartSent }: UploadAttempt,
): Promise<UploadResponse> {
  const response = await client.beginUpload(request);
  if (response.status !== 'pending') return response;
  for (const part of response.parts) {
    await client.putFilePart(filePath, part);
    onPartSent();
  }
  return client.completeUpload(response, request.byteCount);
}

/** Makes one attempt to move a waiting file to its next state. It may leave the file waiting. */
export async function uploadFile(
  record: FileRecord,
  context: SessionContext,
  attempt: UploadAttempt,
): Promise<void> {
  const { uploadQueue, config, signal } = context;
  const { filePath, byteCount, clip } = record;
  if (!record.sha256) {
    const inspection = await inspectFile(record);
    const isPhotoValid = !clip && 'sha256' in inspection;
    const original = isPhotoValid
      ? await findOriginal(record, inspection.sha256, uploadQueue.journal)
      : null;
    if (!(await isCurrent(record, context))) return;
    if ('sha256' in inspection || attempt.canRefuse) {
      const { capturedAt } = original ?? record;
      uploadQueue.updateRecord(record, { ...inspection, capturedAt });
    }
    // After a kill, the journal must tell which variant of a print may be on the server.
    await uploadQueue.journal.flush();
  }
  const { sha256 } = record;
  if (!sha256 || !uploadQueue.getRecords('waiting').has(record)) return;

  const printed = Boolean(record.isPrinted || uploadQueue.getOtherVariant(record)?.isPrinted);
  const request = uploadRequestSchema.parse({
    sha256,
    byteCount,
    fileName: getFileName(record),
    capturedAt: new Date(Number(record.capturedAt)).toISOString(),
    ...(clip ?? { kind: 'photo', contentType: getPhotoContentType(filePath), printed }),
  });
  const requestConfig = config.get();
  const response = await sendFile(filePath, request, context, attempt);
  signal.throwIfAborted();

  if (response.status === 'stored' && clip) {
    // A clip is the agent's own file, unlike a photo.
    await retryWhileLocked(() => rm(filePath, { force: true }));
    uploadQueue.removeFile(filePath);
  } else if (response.status === 'stored') {
    uploadQueue.updateRecord(record, { stored: { sha256, isPrinted: printed } });
  } else if (response.status === 'noAlbum') {
    if (config.get() === requestConfig) uploadQueue.declineRecord(record);
  } else if (await isCurrent(record, context)) {
    // Completion answers `pending` to a wrong hash, so the next attempt inspects the file again.
    const refusal = response.status === 'refused' ? response.reason : undefined;
    uploadQueue.updateRecord(record, { refusal, sha256: undefined });
    if (!refusal) throw new Error(`The server restarted the upload of ${filePath}`);
  }
}
