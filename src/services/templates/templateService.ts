import {
  type CallableInput,
  type CallableResponse,
  getCollectionPath,
  getTemplateImageKey,
  SEND_TEMPLATE_MAX_BOOTH_COUNT,
  type Template,
  type TemplateDelivery,
} from '@boothline/domain';
import { collection, limit, orderBy, query, where } from 'firebase/firestore';

import { ServiceError } from '../serviceError';
import type { FirebaseClient } from '../firebase/firebaseClient';
import { subscribeToList, subscribeToMap } from '../firebase/listeners';
import type { DocumentMap, Observer, Unsubscribe, WithId } from '../subscription';

/** Enough for every booth of the largest send. */
const DELIVERY_LIST_LIMIT = SEND_TEMPLATE_MAX_BOOTH_COUNT;

export interface DeliveryFilter {
  field: 'templateId' | 'boothId';
  value: string;
}

export interface TemplateService {
  subscribeToTemplates(orgId: string, observer: Observer<DocumentMap<Template>>): Unsubscribe;
  /** Reports the latest deliveries, newest first. */
  subscribeToDeliveries(
    orgId: string,
    filter: DeliveryFilter,
    observer: Observer<WithId<TemplateDelivery>[]>,
  ): Unsubscribe;
  saveTemplate(request: CallableInput<'saveTemplate'>): Promise<CallableResponse<'saveTemplate'>>;
  deleteTemplate(templateId: string): Promise<void>;
  sendTemplate(request: CallableInput<'sendTemplate'>): Promise<void>;
  uploadImage(imageName: string, bytes: Uint8Array<ArrayBuffer>): Promise<void>;
  downloadImage(orgId: string, imageName: string): Promise<Uint8Array<ArrayBuffer>>;
}

export function createTemplateService({
  firestore,
  callFunction,
}: FirebaseClient): TemplateService {
  return {
    subscribeToTemplates: (orgId, observer) =>
      subscribeToMap(collection(firestore, getCollectionPath(orgId, 'templates')), observer),

    subscribeToDeliveries: (orgId, { field, value }, observer) =>
      subscribeToList(
        query(
          collection(firestore, getCollectionPath(orgId, 'templateDeliveries')),
          where(field, '==', value),
          orderBy('createdAt', 'desc'),
          limit(DELIVERY_LIST_LIMIT),
        ),
        observer,
      ),

    saveTemplate: (request) => callFunction('saveTemplate', request),

    async deleteTemplate(templateId) {
      await callFunction('deleteTemplate', { templateId });
    },

    async sendTemplate(request) {
      await callFunction('sendTemplate', request);
    },

    async uploadImage(imageName, bytes) {
      const { url, headers } = await callFunction('createTemplateImageUpload', {
        imageName,
        byteCount: bytes.length,
      });
      const response = await fetch(url, { method: 'PUT', headers, body: bytes }).catch(() => null);
      if (response?.ok) return;
      throw new ServiceError(
        'uploadFailed',
        `The PUT of ${imageName} failed with status ${response?.status ?? 'none'}`,
      );
    },

    async downloadImage(orgId, imageName) {
      const keys = [getTemplateImageKey(orgId, imageName)];
      const [url = ''] = (await callFunction('getTemplateUrls', { keys })).urls;
      const response = await fetch(url);
      if (!response.ok) throw new Error(`The GET of ${imageName} failed with ${response.status}`);
      return new Uint8Array(await response.arrayBuffer());
    },
  };
}
