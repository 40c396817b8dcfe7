import { Directory, File, Paths } from 'expo-file-system';
import { Asset, requestPermissionsAsync } from 'expo-media-library';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

import { ServiceError } from '../serviceError';
import type { MediaSharing, RemoteFile } from './mediaSharing';

const SHARE_DIRECTORY = 'share';

let saveCount = 0;

/** Replaces whatever `directory` holds. */
async function downloadFile({ url, fileName }: RemoteFile, directory: Directory): Promise<File> {
  if (directory.exists) directory.delete();
  directory.create();
  return File.downloadFileAsync(url, new File(directory, fileName)).catch((error: unknown) => {
    throw new ServiceError('downloadFailed', `The download of ${fileName} failed: ${error}`);
  });
}

export const phoneMediaSharing: MediaSharing = {
  async saveToLibrary(remoteFile) {
    const isWriteOnly = true;
    if (!(await requestPermissionsAsync(isWriteOnly, [])).granted) {
      throw new ServiceError('photoAccessDenied', 'The permission to add photos is denied');
    }
    // A save continues after its screen has closed, so it can overlap with another export.
    const directory = new Directory(Paths.cache, `save-${++saveCount}`);
    try {
      await Asset.create((await downloadFile(remoteFile, directory)).uri);
    } finally {
      if (directory.exists) directory.delete();
    }
  },

  async shareFile(remoteFile) {
    // The file stays until the next share, because the receiving app may read it later.
    const file = await downloadFile(remoteFile, new Directory(Paths.cache, SHARE_DIRECTORY));
    await shareAsync(file.uri, { mimeType: remoteFile.contentType });
  },

  async shareText(message) {
    await Share.share({ message });
  },

  async clearSharedFile() {
    const directory = new Directory(Paths.cache, SHARE_DIRECTORY);
    if (directory.exists) directory.delete();
  },
};
