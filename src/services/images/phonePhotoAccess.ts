import { File } from 'expo-file-system';
import { requestPermissionsAsync } from 'expo-media-library';
import { Linking } from 'react-native';

import type { PhotoAccess } from './photoLibrary';

export const phonePhotoAccess: PhotoAccess = {
  // No granular permission: Google Play refuses broad photo access for occasional use.
  requestPermission: async () => (await requestPermissionsAsync(false, [])).granted,
  readBytes: (uri) => new File(uri).bytes(),
  openSettings: () => Linking.openSettings(),
};
