import { Platform } from 'react-native';

import type { PhotoAccess } from '../../src/services/images/photoLibrary';

declare global {
  /** Lets the browser tests deny access to the photo library. */
  var isPhotoAccessDenied: boolean | undefined;
}

const browserPhotoAccess: PhotoAccess = {
  requestPermission: async () => !globalThis.isPhotoAccessDenied,
  readBytes: async (uri) => new Uint8Array(await (await fetch(uri)).arrayBuffer()),
  async openSettings() {
    globalThis.isPhotoAccessDenied = false;
  },
};

/** expo-media-library throws when a browser imports it. */
async function loadPhotoAccess(): Promise<PhotoAccess> {
  if (Platform.OS === 'web') return browserPhotoAccess;
  return (await import('../../src/services/images/phonePhotoAccess')).phonePhotoAccess;
}

/** The real photo library on a phone, and the file dialog in the browser preview. */
export const devPhotoAccess: PhotoAccess = {
  requestPermission: async () => (await loadPhotoAccess()).requestPermission(),
  readBytes: async (uri) => (await loadPhotoAccess()).readBytes(uri),
  openSettings: async () => (await loadPhotoAccess()).openSettings(),
};
