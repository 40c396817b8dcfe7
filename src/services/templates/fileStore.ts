/** The app's private files, which outlast a restart. A path is relative and separated by `/`. */
export interface FileStore {
  /** Returns the names of the files in `directory`, and none if it does not exist. */
  listFiles(directory: string): Promise<string[]>;
  readText(path: string): Promise<string>;
  readBytes(path: string): Promise<Uint8Array<ArrayBuffer>>;
  /** Creates missing directories. After an interrupted write, `listFiles` finds a whole version. */
  writeFile(path: string, content: string | Uint8Array<ArrayBuffer>): Promise<void>;
  /** Returns an address that an image view can load, or null if the file does not exist. */
  getUri(path: string): Promise<string | null>;
  /** Does nothing if the file does not exist. */
  deleteFile(path: string): Promise<void>;
}
