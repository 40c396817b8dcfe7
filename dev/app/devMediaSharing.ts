import { setStringAsync } from 'expo-clipboard';
import { Platform } from 'react-native';

import type { MediaSharing, RemoteFile } from '../../src/services/albums/mediaSharing';
import { ServiceError } from '../../src/services/serviceError';

declare global {
  /** Lets the browser tests read what was handed to the share sheet. */
  var sharedText: string | undefined;
}

async function downloadInBrowser({ url, fileName }: RemoteFile): Promise<void> {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(await (await fetch(url)).blob());
  link.download = fileName;
  link.click();
}

const browserMediaSharing: MediaSharing = {
  async saveToLibrary(file) {
    if (globalThis.isPhotoAccessDenied) {
      throw new ServiceError('photoAccessDenied', 'isPhotoAccessDenied is true');
    }
    await downloadInBrowser(file);
  },
  shareFile: downloadInBrowser,
  async shareText(text) {
    globalThis.sharedText = text;
    await setStringAsync(text);
  },
  // A browser's downloads belong to the user, so the app has no copy.
  clearSharedFile: async () => {},
};

/** expo-media-library throws when a browser imports it. */
async function loadMediaSharing(): Promise<MediaSharing> {
  if (Platform.OS === 'web') return browserMediaSharing;
  return (await import('../../src/services/albums/phoneMediaSharing')).phoneMediaSharing;
}

/** The real share sheet on a phone. The browser preview downloads files and copies text. */
export const devMediaSharing: MediaSharing = {
  saveToLibrary: async (file) => (await loadMediaSharing()).saveToLibrary(file),
  shareFile: async (file) => (await loadMediaSharing()).shareFile(file),
  shareText: async (text) => (await loadMediaSharing()).shareText(text),
  clearSharedFile: async () => (await loadMediaSharing()).clearSharedFile(),
};
