import { CLIP_CONTENT_TYPES, refusalReasonSchema } from '@boothline/domain';
import { z } from 'zod';

import { clockStampSchema } from '../time/clockSegments';

export const clipDetailsSchema = z.object({
  kind: z.enum(['audio', 'video']),
  contentType: z.enum(CLIP_CONTENT_TYPES),
  durationSec: z.int().min(0),
});
export type ClipDetails = z.infer<typeof clipDetailsSchema>;

/** What the agent knows about one version of a file. */
export const fileRecordSchema = z.object({
  filePath: z.string(),
  byteCount: z.number(),
  modifiedAt: z.number(),
  /** Server time, or while that is uncertain the stamp of a photo's discovery or a clip's start. */
  capturedAt: z.union([z.number(), clockStampSchema]),
  /** Absent for a photo. */
  clip: clipDetailsSchema.optional(),
  isPrinted: z.boolean().optional(),
  /** Present once the file has passed inspection, after which it may be on the server. */
  sha256: z.string().optional(),
  /** The server's copy. `sha256` differs from the record's after the file was overwritten. */
  stored: z.object({ sha256: z.string(), isPrinted: z.boolean() }).optional(),
  refusal: refusalReasonSchema.optional(),
});
export type FileRecord = z.infer<typeof fileRecordSchema>;

export type FileVersion = Pick<FileRecord, 'byteCount' | 'modifiedAt'>;

export function getFileVersion(stats: { size: number; mtimeMs: number }): FileVersion {
  return { byteCount: stats.size, modifiedAt: stats.mtimeMs };
}

export function isSameVersion(first: FileVersion, second: FileVersion): boolean {
  return first.byteCount === second.byteCount && first.modifiedAt === second.modifiedAt;
}

export function isStored({ sha256, stored }: FileRecord): boolean {
  return stored !== undefined && stored.sha256 === sha256;
}
