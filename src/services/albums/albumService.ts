import {
  type Album,
  type CallableRequest,
  getCollectionPath,
  type GuestbookClip,
  MEDIA_BATCH_SIZE,
  type Photo,
} from '@boothline/domain';
import DataLoader from 'dataloader';
import { collection, doc, limit, orderBy, type Query, query, where } from 'firebase/firestore';

import type { FirebaseClient } from '../firebase/firebaseClient';
import { subscribeToDocument, subscribeToList } from '../firebase/listeners';
import type { Observer, Unsubscribe, WithId } from '../subscription';
import { withTimeout } from '../withTimeout';

/** Long enough for the rows that a list mounts in consecutive frames to share one call. */
const URL_BATCH_DELAY_MS = 20;

export type MediaCollection = CallableRequest<'deleteMedia'>['collection'];

export interface MediaPage {
  eventId: string;
  count: number;
}

export interface AlbumSharing {
  shareEnabled: boolean;
  expiresAt: number | null;
}

export interface AlbumService {
  subscribeToAlbum(orgId: string, eventId: string, observer: Observer<Album | null>): Unsubscribe;
  /** Reports the newest `count` photos, newest first. */
  subscribeToPhotos(
    orgId: string,
    page: MediaPage,
    observer: Observer<WithId<Photo>[]>,
  ): Unsubscribe;
  subscribeToClips(
    orgId: string,
    page: MediaPage,
    observer: Observer<WithId<GuestbookClip>[]>,
  ): Unsubscribe;
  /** Returns a signed address. Calls that are close in time share one request. */
  getMediaUrl(key: string): Promise<string>;
  /** Takes any number of `ids`, and is safe to repeat. */
  deleteMedia(mediaCollection: MediaCollection, ids: string[]): Promise<void>;
  /** Returns the link, or null if `shareEnabled` is false. */
  setSharing(eventId: string, sharing: AlbumSharing): Promise<string | null>;
}

export function createAlbumService({ firestore, callFunction }: FirebaseClient): AlbumService {
  const urlLoader = new DataLoader<string, string>(
    async (keys) => (await withTimeout(callFunction('getMediaUrls', { keys: [...keys] }))).urls,
    {
      cache: false,
      maxBatchSize: MEDIA_BATCH_SIZE,
      batchScheduleFn: (dispatch) => setTimeout(dispatch, URL_BATCH_DELAY_MS),
    },
  );

  function queryNewest(path: string, timeField: string, { eventId, count }: MediaPage): Query {
    return query(
      collection(firestore, path),
      where('eventId', '==', eventId),
      orderBy(timeField, 'desc'),
      limit(count),
    );
  }

  return {
    subscribeToAlbum: (orgId, eventId, observer) =>
      subscribeToDocument<Album>(
        doc(firestore, getCollectionPath(orgId, 'albums'), eventId),
        observer,
      ),

    subscribeToPhotos: (orgId, page, observer) =>
      subscribeToList(queryNewest(getCollectionPath(orgId, 'photos'), 'takenAt', page), observer),

    subscribeToClips: (orgId, page, observer) =>
      subscribeToList(
        queryNewest(getCollectionPath(orgId, 'guestbookClips'), 'recordedAt', page),
        observer,
      ),

    getMediaUrl: (key) => urlLoader.load(key),

    async deleteMedia(mediaCollection, ids) {
      for (let start = 0; start < ids.length; start += MEDIA_BATCH_SIZE) {
        const batchIds = ids.slice(start, start + MEDIA_BATCH_SIZE);
        await callFunction('deleteMedia', { collection: mediaCollection, ids: batchIds });
      }
    },

    async setSharing(eventId, { shareEnabled, expiresAt }) {
      const { shareUrl } = await callFunction('setAlbumSharing', {
        eventId,
        shareEnabled,
        expiresAt: expiresAt === null ? null : new Date(expiresAt).toISOString(),
      });
      return shareUrl;
    },
  };
}
