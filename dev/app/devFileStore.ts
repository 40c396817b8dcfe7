import { del, get, keys, set } from 'idb-keyval';
import { Platform } from 'react-native';

import { phoneFileStore } from '../../src/services/templates/phoneFileStore';
import { createFakeFileStore } from './fakeFileStore';

/** The phone's file system, and IndexedDB in the browser preview. */
export const devFileStore =
  Platform.OS === 'web'
    ? createFakeFileStore({ get, set, keys: keys<string>, delete: del }, (_path, content) =>
        URL.createObjectURL(new Blob([content])),
      )
    : phoneFileStore;
