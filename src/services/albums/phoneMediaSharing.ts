import { Directory, File, Paths } from 'expo-file-system';
import { Asset, requestPermissionsAsync } from 'expo-media-library';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

import { AppError } from '../appError';
import type { MediaSharing, RemoteFile } from './mediaSharing';

/** Replaces the previous download, which the app that it was shared with has read by now. */
async function downloadFile({ url, fileName }: RemoteFile): Promise<File> {
  const directory = new Directory(Paths.cache, 'export');
  if (directory.exists) directory.delete();
  directory.create();
  return File.downloadFileAsync(url, new File(directory, fileName)).catch((error: unknown) => {
    throw new AppError('downloadFailed', `The download of ${fileName} failed: ${error}`);
  });
}

export const phoneMediaSharing: MediaSharing = {
  async saveToLibrary(remoteFile) {
    const isWriteOnly = true;
    if (!(await requestPermissionsAsync(isWriteOnly, [])).granted) {
      throw new AppError('photoAccessDenied', 'The permission to add photos is denied');
    }
    const file = await downloadFile(remoteFile);
    await Asset.create(file.uri);
    file.delete();
  },

  async shareFile(remoteFile) {
    const file = await downloadFile(remoteFile);
    await shareAsync(file.uri, { mimeType: remoteFile.contentType });
  },

  async shareText(message) {
    await Share.share({ message });
  },
};
