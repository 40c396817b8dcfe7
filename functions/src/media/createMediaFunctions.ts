import { uploadCompletionRequestSchema } from '@boothline/domain';
import { Router } from 'express';
import { type HttpsFunction, type HttpsOptions, onRequest } from 'firebase-functions/https';
import { onSchedule, type ScheduleFunction } from 'firebase-functions/scheduler';

import { parseCredentials } from '../agentApi/agentToken';
import { createJsonApi } from '../agentApi/createJsonApi';
import { setAlbumSharing } from '../albums/setAlbumSharing';
import type { Dependencies } from '../dependencies';
import { defineCallable } from '../requests/defineCallable';
import { runStatRebuilds } from '../stats/statRebuilds';
import { completeUpload } from './completeUpload';
import { deleteExpiredUploads } from './discardUpload';
import { deleteMedia, getMediaUrls } from './mediaCallables';
import { runMediaDeletions } from './mediaDeletions';

/** Decoding the largest photo can take several hundred MB, which limits the concurrency. */
const COMPLETION_OPTIONS: HttpsOptions = {
  cpu: 2,
  memory: '2GiB',
  concurrency: 2,
  timeoutSeconds: 300,
  invoker: 'public',
};
/** Each run ends before the next one starts. */
const MAINTENANCE_OPTIONS = { schedule: '*/5 * * * *', timeoutSeconds: 280 };

export type MediaFunctions = Record<
  'getMediaUrls' | 'deleteMedia' | 'setAlbumSharing' | 'completeUpload',
  HttpsFunction
> &
  Record<'deleteExpiredUploads' | 'runMediaDeletions' | 'runStatRebuilds', ScheduleFunction>;

/** Returns the Cloud Functions of uploads, albums and stats, keyed by their deployed names. */
export function createMediaFunctions(dependencies: Dependencies): MediaFunctions {
  const completionRoutes = Router().post('/', async ({ headers, body }, response) => {
    const credentials = parseCredentials(headers.authorization);
    const { uploadId } = uploadCompletionRequestSchema.parse(body);
    response.json(await completeUpload(dependencies, uploadId, credentials));
  });

  return {
    getMediaUrls: defineCallable(dependencies, 'getMediaUrls', getMediaUrls),
    deleteMedia: defineCallable(dependencies, 'deleteMedia', deleteMedia),
    setAlbumSharing: defineCallable(dependencies, 'setAlbumSharing', setAlbumSharing),
    completeUpload: onRequest(COMPLETION_OPTIONS, createJsonApi(completionRoutes)),
    deleteExpiredUploads: onSchedule(MAINTENANCE_OPTIONS, () => deleteExpiredUploads(dependencies)),
    runMediaDeletions: onSchedule(MAINTENANCE_OPTIONS, () => runMediaDeletions(dependencies)),
    runStatRebuilds: onSchedule(MAINTENANCE_OPTIONS, () => runStatRebuilds(dependencies)),
  };
}
