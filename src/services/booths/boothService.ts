import { type Booth, getCollectionPath, type PrinterStatus } from '@boothline/domain';
import { collection, doc, updateDoc } from 'firebase/firestore';

import type { FirebaseClient } from '../firebase/firebaseClient';
import { rethrowAsAppError } from '../firebase/firebaseErrors';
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
  'name' | 'counterVisible' | 'counterLabel' | 'counterBaseline'
>;

export interface BoothService {
  subscribeToBooths(orgId: string, observer: Observer<DocumentMap<Booth>>): Unsubscribe;
  subscribeToPrinterStatuses(
    orgId: string,
    observer: Observer<DocumentMap<PrinterStatus>>,
  ): Unsubscribe;
  /** With `boothId`, the code pairs that booth again. */
  createPairingCode(boothId?: string): Promise<PairingCode>;
  updateBooth(orgId: string, boothId: string, settings: Partial<BoothSettings>): Promise<void>;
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

    updateBooth: (orgId, boothId, settings) =>
      updateDoc(doc(firestore, getCollectionPath(orgId, 'booths'), boothId), settings).catch(
        rethrowAsAppError,
      ),

    async deleteBooth(boothId) {
      await callFunction('deleteBooth', { boothId });
    },
  };
}
