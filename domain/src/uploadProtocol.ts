import { z } from 'zod';

import { documentIdSchema } from './documentId';
import { CLIP_CONTENT_TYPES, FILE_NAME_MAX_LENGTH, PHOTO_CONTENT_TYPES } from './media';
import { isoTimeSchema } from './time';

/** A larger file is uploaded in parts of this size, which is the smallest that S3 allows. */
export const UPLOAD_PART_BYTES = 5 * 1024 * 1024;
export const REPORTED_REFUSAL_MAX_COUNT = 5;

export const refusalReasonSchema = z.enum([
  'tooLarge',
  'tooManyPixels',
  'truncated',
  /** The content is not what the extension or `contentType` says. */
  'mislabelled',
]);
export type RefusalReason = z.infer<typeof refusalReasonSchema>;

const fileNameSchema = z.string().min(1).max(FILE_NAME_MAX_LENGTH);

/** The `uploads` field of a heartbeat and of a Booth. */
export const uploadStatusSchema = z.object({
  waitingCount: z.int().min(0),
  refusedCount: z.int().min(0),
  /** The latest refused files, newest first. */
  refusedFiles: z
    .array(z.object({ fileName: fileNameSchema, reason: refusalReasonSchema }))
    .max(REPORTED_REFUSAL_MAX_COUNT),
});
export type UploadStatus = z.infer<typeof uploadStatusSchema>;

const fileSchema = z.object({
  /** The SHA-256 of the file, in hexadecimal. With the event, it identifies the upload. */
  sha256: z.string().regex(/^[0-9a-f]{64}$/),
  byteCount: z.int().min(1),
  fileName: fileNameSchema,
  /** In server time. It decides the event. */
  capturedAt: isoTimeSchema,
});

/** The body of `POST /v1/uploads`, which begins or resumes an upload. It is safe to repeat. */
export const uploadRequestSchema = z.discriminatedUnion('kind', [
  fileSchema.extend({
    kind: z.literal('photo'),
    contentType: z.enum(PHOTO_CONTENT_TYPES),
    /** True also marks a photo that is already stored. False never unmarks one. */
    printed: z.boolean().default(false),
  }),
  fileSchema.extend({
    kind: z.enum(['audio', 'video']),
    contentType: z.enum(CLIP_CONTENT_TYPES),
    durationSec: z.int().min(0),
  }),
]);
export type UploadRequest = z.infer<typeof uploadRequestSchema>;

/** The answer both to `POST /v1/uploads` and to `POST {completionUrl}`. */
export const uploadResponseSchema = z.discriminatedUnion('status', [
  /** The file is in the album, or was deleted from it. It must not be sent again. */
  z.object({ status: z.literal('stored') }),
  /** No event with an album covers `capturedAt`. The file stays on the booth until events change. */
  z.object({ status: z.literal('noAlbum') }),
  z.object({ status: z.literal('refused'), reason: refusalReasonSchema }),
  /** PUT each part, then POST `{uploadId}` to `completionUrl` with the agent's token. */
  z.object({
    status: z.literal('pending'),
    uploadId: documentIdSchema,
    /** The parts that the store does not have yet, as ranges of the file. */
    parts: z.array(
      z.object({
        offset: z.int().min(0),
        byteCount: z.int().min(1),
        url: z.url(),
        headers: z.record(z.string(), z.string()),
      }),
    ),
    completionUrl: z.url(),
  }),
]);
export type UploadResponse = z.infer<typeof uploadResponseSchema>;

export const uploadCompletionRequestSchema = z.object({ uploadId: documentIdSchema });
