import type { Session } from '../auth/authService';
import { type Conflict, conflictSchema, type Draft, draftSchema } from './draft';
import type { FileStore } from './fileStore';

/** Unlike the cache, this directory outlasts a sign-out. Only the same user's session reads it. */
export function getUserDirectory({ userId, orgId }: Session): string {
  return `template-drafts/${userId}/${orgId}`;
}

export interface StoredDrafts {
  drafts: Draft[];
  conflicts: Conflict[];
  /** Whether a draft is damaged or of a newer version. Its file is left as it is. */
  hasUnreadableDraft: boolean;
}

/** Writes take effect in call order. */
export interface DraftFiles {
  readAll(): Promise<StoredDrafts>;
  /** Null deletes the draft. */
  writeDraft(templateId: string, draft: Draft | null): Promise<void>;
  /** Null deletes the conflict. */
  writeConflict(copyId: string, conflict: Conflict | null): Promise<void>;
}

export function createDraftFiles(files: FileStore, session: Session): DraftFiles {
  const draftDirectory = `${getUserDirectory(session)}/drafts`;
  const conflictDirectory = `${getUserDirectory(session)}/conflicts`;
  let lastWrite: Promise<unknown> = Promise.resolve();

  function writeDocument(path: string, document: object | null): Promise<void> {
    const write = lastWrite.then(() =>
      document ? files.writeFile(path, JSON.stringify(document)) : files.deleteFile(path),
    );
    lastWrite = write.catch(() => {});
    return write;
  }

  /** An unreadable file gives null. */
  async function readDocuments<Document>(
    directory: string,
    parseDocument: (value: unknown) => Document,
  ): Promise<(Document | null)[]> {
    const names = await files.listFiles(directory);
    return Promise.all(
      names.map((name) =>
        files
          .readText(`${directory}/${name}`)
          .then((json) => parseDocument(JSON.parse(json)))
          .catch(() => null),
      ),
    );
  }

  return {
    async readAll() {
      const drafts = await readDocuments(draftDirectory, draftSchema.parse);
      const conflicts = await readDocuments(conflictDirectory, conflictSchema.parse);
      return {
        drafts: drafts.filter((draft) => draft !== null),
        conflicts: conflicts.filter((conflict) => conflict !== null),
        hasUnreadableDraft: drafts.includes(null),
      };
    },
    writeDraft: (templateId, draft) => writeDocument(`${draftDirectory}/${templateId}.json`, draft),
    writeConflict: (copyId, conflict) =>
      writeDocument(`${conflictDirectory}/${copyId}.json`, conflict),
  };
}
