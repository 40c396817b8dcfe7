import { Directory, File, Paths } from 'expo-file-system';

import type { FileStore } from './fileStore';

/** A file that is being written. */
const TEMPORARY_SUFFIX = '.tmp';
/** A complete file that is about to replace its target. */
const STAGED_SUFFIX = '.new';

/** The system may empty the cache directory, so the files are in the document directory. */
function getFile(path: string): File {
  return new File(Paths.document, path);
}

function listFileNames(directoryPath: string): string[] {
  const directory = new Directory(Paths.document, directoryPath);
  const entries = directory.exists ? directory.list() : [];
  return entries.filter((entry) => entry instanceof File).map(({ name }) => name);
}

/** On iOS and Android a move first deletes its target, so the app can end with only the staged file. */
function commitStagedFile(path: string): void {
  getFile(path + STAGED_SUFFIX).moveSync(getFile(path), { overwrite: true });
}

/** Writes are synchronous, so these files are left only by an interrupted one. */
function recoverInterruptedWrites(directoryPath: string): void {
  for (const name of listFileNames(directoryPath)) {
    const path = `${directoryPath}/${name}`;
    if (name.endsWith(STAGED_SUFFIX)) commitStagedFile(path.slice(0, -STAGED_SUFFIX.length));
    if (name.endsWith(TEMPORARY_SUFFIX)) getFile(path).delete();
  }
}

export const phoneFileStore: FileStore = {
  async listFiles(directoryPath) {
    recoverInterruptedWrites(directoryPath);
    return listFileNames(directoryPath);
  },
  readText: (path) => getFile(path).text(),
  readBytes: (path) => getFile(path).bytes(),
  async writeFile(path, content) {
    const temporaryFile = getFile(path + TEMPORARY_SUFFIX);
    temporaryFile.create({ intermediates: true, overwrite: true });
    temporaryFile.write(content);
    temporaryFile.moveSync(getFile(path + STAGED_SUFFIX), { overwrite: true });
    commitStagedFile(path);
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
