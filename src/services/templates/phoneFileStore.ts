import { Directory, File, Paths } from 'expo-file-system';

import type { FileStore } from './fileStore';

const TEMPORARY_SUFFIX = '.tmp';

/** The system may empty the cache directory, so the files are in the document directory. */
function getFile(path: string): File {
  return new File(Paths.document, path);
}

export const phoneFileStore: FileStore = {
  async listFiles(directoryPath) {
    const directory = new Directory(Paths.document, directoryPath);
    if (!directory.exists) return [];
    return directory
      .list()
      .filter((entry) => entry instanceof File && !entry.name.endsWith(TEMPORARY_SUFFIX))
      .map(({ name }) => name);
  },
  readText: (path) => getFile(path).text(),
  readBytes: (path) => getFile(path).bytes(),
  async writeFile(path, content) {
    const temporaryFile = getFile(path + TEMPORARY_SUFFIX);
    temporaryFile.create({ intermediates: true, overwrite: true });
    temporaryFile.write(content);
    temporaryFile.moveSync(getFile(path), { overwrite: true });
  },
  async getUri(path) {
    const file = getFile(path);
    return file.exists ? file.uri : null;
  },
  async deleteFile(path) {
    const file = getFile(path);
    if (file.exists) file.delete();
  },
};
