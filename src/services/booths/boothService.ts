import { type Booth, getCollectionPath, type PinKind, type PrinterStatus } from '@boothline/domain';
import { collection, doc, writeBatch } from 'firebase/firestore';

import type { Session } from '../auth/authService';
import { toCommandDocument } from '../commands/commandService';
import type { FirebaseClient } from '../firebase/firebaseClient';
import { rethrowAsServiceError } from '../firebase/firebaseErrors';
import { subscribeToMap } from '../firebase/listeners';
import type { DocumentMap, Observer, Unsubscribe } from '../subscription';

export interface PairingCode {
  code: string;
  expiresAt: number;
  /** Becomes the `pairingId` of the booth that redeems the code. */
  pairingId: string;
}

/** The fields of a booth that its owner writes. */
export type BoothSettings = Pick<
  Booth,
  'name' | 'counterVisible' | 'counterLabel' | 'counterBaseline' | 'lockEnforced' | 'lockImageKey'
>;

export interface BoothService {
  subscribeToBooths(orgId: string, observer: Observer<DocumentMap<Booth>>): Unsubscribe;
  subscribeToPrinterStatuses(
    orgId: string,
    observer: Observer<DocumentMap<PrinterStatus>>,
  ): Unsubscribe;
  /** With `boothId`, the code pairs that booth again. */
  createPairingCode(boothId?: string): Promise<PairingCode>;
  /** Also queues the `lockRefresh` on which the booth fetches the change. */
  updateBooth(session: Session, boothId: string, settings: Partial<BoothSettings>): Promise<void>;
  /** A null `pin` turns that PIN off. */
  setPin(boothId: string, kind: PinKind, pin: string | null): Promise<void>;
  deleteBooth(boothId: string): Promise<void>;
}

export function createBoothService({ firestore, callFunction }: FirebaseClient): BoothService {
  return {
    subscribeToBooths: (orgId, observer) =>
      subscribeToMap(collection(firestore, getCollectionPath(orgId, 'booths')), observer),

    subscribeToPrinterStatuses: (orgId, observer) =>
      subscribeToMap(collection(firestore, getCollectionPath(orgId, 'printerStatuses')), observer),

    async createPairingCode(boothId) {
      const response = await callFunction('createPairingCode', boothId ? { boothId } : {});
      return { ...response, expiresAt: Date.parse(response.expiresAt) };
    },

    updateBooth: ({ orgId, userId }, boothId, settings) =>
      writeBatch(firestore)
        .update(doc(firestore, getCollectionPath(orgId, 'booths'), boothId), settings)
        .set(
          doc(collection(firestore, getCollectionPath(orgId, 'commands'))),
          toCommandDocument({
            boothId,
            type: 'lockRefresh',
            payload: {},
            createdBy: userId,
            expiresAt: null,
          }),
        )
        .commit()
        .catch(rethrowAsServiceError),

    async setPin(boothId, kind, pin) {
      await callFunction('setBoothPin', { boothId, kind, pin });
    },

    async deleteBooth(boothId) {
      await callFunction('deleteBooth', { boothId });
    },
  };
}
