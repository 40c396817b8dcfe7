import type { ImagePurpose } from '@boothline/domain';

import type { FirebaseClient } from '../firebase/firebaseClient';
import type { PickedImage } from './photoLibrary';

export interface ImageService {
  /** Returns the stored image's key. */
  uploadImage(purpose: ImagePurpose, image: PickedImage): Promise<string>;
  /** Returns a signed address that works for a few minutes. */
  getImageUrl(key: string): Promise<string>;
}

export function createImageService({ callFunction }: FirebaseClient): ImageService {
  return {
    async uploadImage(purpose, { bytes }) {
      const { key, url, headers } = await callFunction('createImageUpload', {
        purpose,
        byteCount: bytes.length,
      });
      const response = await fetch(url, { method: 'PUT', headers, body: bytes });
      if (!response.ok) throw new Error(`The upload of ${key} was refused with ${response.status}`);
      return key;
    },
    getImageUrl: async (key) => (await callFunction('getImageUrl', { key })).url,
  };
}
