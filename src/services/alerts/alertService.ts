import {
  type Alert,
  type AlertPrefs,
  getAlertPrefsPath,
  getCollectionPath,
} from '@boothline/domain';
import {
  arrayRemove,
  arrayUnion,
  collection,
  doc,
  type DocumentData,
  getDocsFromServer,
  limit,
  orderBy,
  query,
  type Query,
  serverTimestamp,
  setDoc,
  where,
  writeBatch,
} from 'firebase/firestore';

import type { Session } from '../auth/authService';
import type { FirebaseClient } from '../firebase/firebaseClient';
import { rethrowAsServiceError } from '../firebase/firebaseErrors';
import { subscribeToDocument, subscribeToList } from '../firebase/listeners';
import type { Observer, Unsubscribe, WithId } from '../subscription';
import { UNREAD_ALERT_LIMIT } from './unreadAlertLimit';

export type AlertSettings = Partial<Omit<AlertPrefs, 'mutedBoothIds'>>;

export interface AlertService {
  /** Reports the user's newest `count` alerts. */
  subscribeToAlerts(
    session: Session,
    count: number,
    observer: Observer<WithId<Alert>[]>,
  ): Unsubscribe;
  subscribeToUnreadAlerts(session: Session, observer: Observer<WithId<Alert>[]>): Unsubscribe;
  subscribeToPrefs(session: Session, observer: Observer<Partial<AlertPrefs> | null>): Unsubscribe;
  markRead(session: Session, alertIds: string[]): Promise<void>;
  markAllRead(session: Session): Promise<void>;
  updatePrefs(session: Session, settings: AlertSettings): Promise<void>;
  setBoothMuted(session: Session, boothId: string, isMuted: boolean): Promise<void>;
}

export function createAlertService({ firestore }: FirebaseClient): AlertService {
  function getAlertsQuery({ orgId, userId }: Session): Query {
    return query(
      collection(firestore, getCollectionPath(orgId, 'alerts')),
      where('userId', '==', userId),
    );
  }

  function getUnreadQuery(session: Session): Query {
    return query(getAlertsQuery(session), where('readAt', '==', null), limit(UNREAD_ALERT_LIMIT));
  }

  function markRead({ orgId }: Session, alertIds: string[]): Promise<void> {
    const batch = writeBatch(firestore);
    for (const alertId of alertIds) {
      batch.update(doc(firestore, getCollectionPath(orgId, 'alerts'), alertId), {
        readAt: serverTimestamp(),
      });
    }
    return batch.commit().catch(rethrowAsServiceError);
  }

  async function markAllRead(session: Session): Promise<void> {
    const { docs } = await getDocsFromServer(getUnreadQuery(session)).catch(rethrowAsServiceError);
    await markRead(
      session,
      docs.map(({ id }) => id),
    );
    if (docs.length === UNREAD_ALERT_LIMIT) await markAllRead(session);
  }

  function mergePrefs({ userId }: Session, fields: DocumentData): Promise<void> {
    return setDoc(doc(firestore, getAlertPrefsPath(userId)), fields, { merge: true }).catch(
      rethrowAsServiceError,
    );
  }

  return {
    subscribeToAlerts: (session, count, observer) =>
      subscribeToList(
        query(getAlertsQuery(session), orderBy('createdAt', 'desc'), limit(count)),
        observer,
      ),
    subscribeToUnreadAlerts: (session, observer) =>
      subscribeToList(getUnreadQuery(session), observer),
    subscribeToPrefs: ({ userId }, observer) =>
      subscribeToDocument<Partial<AlertPrefs>>(doc(firestore, getAlertPrefsPath(userId)), observer),
    markRead,
    markAllRead,
    updatePrefs: mergePrefs,
    setBoothMuted: (session, boothId, isMuted) =>
      mergePrefs(session, { mutedBoothIds: isMuted ? arrayUnion(boothId) : arrayRemove(boothId) }),
  };
}
