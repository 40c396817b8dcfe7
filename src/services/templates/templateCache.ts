import type { Template } from '@boothline/domain';

import type { Session } from '../auth/authService';
import type { DocumentMap } from '../subscription';
import { getUserDirectory } from './draftFiles';
import type { FileStore } from './fileStore';

/** Layouts can exceed AsyncStorage's row limit, so the company's templates are cached in files. */
const CACHE_DIRECTORY = 'template-cache';
export const IMAGE_CACHE_DIRECTORY = `${CACHE_DIRECTORY}/images`;

function getCachePath({ userId, orgId }: Session): string {
  return `${CACHE_DIRECTORY}/v1-${userId}-${orgId}.json`;
}

/** Returns null if nothing readable is cached. */
export function readTemplateCache(
  files: FileStore,
  session: Session,
): Promise<DocumentMap<Template> | null> {
  return files
    .readText(getCachePath(session))
    .then((json) => JSON.parse(json))
    .catch(() => null);
}

export function writeTemplateCache(
  files: FileStore,
  session: Session,
  templates: DocumentMap<Template>,
): Promise<void> {
  return files.writeFile(getCachePath(session), JSON.stringify(templates));
}

/** Deletes the files of `directory` that are not in `keptNames`. */
export async function pruneDirectory(
  files: FileStore,
  directory: string,
  keptNames: string[] = [],
): Promise<void> {
  for (const name of await files.listFiles(directory)) {
    if (!keptNames.includes(name)) await files.deleteFile(`${directory}/${name}`);
  }
}

/** Removes every user's cached templates and images. Drafts stay. */
export async function clearTemplateCache(files: FileStore): Promise<void> {
  await pruneDirectory(files, CACHE_DIRECTORY);
  await pruneDirectory(files, IMAGE_CACHE_DIRECTORY);
}

/** Removes the user's drafts with their images, for the deletion of an account. */
export async function clearTemplateDrafts(files: FileStore, session: Session): Promise<void> {
  for (const name of ['drafts', 'conflicts', 'images'])
    await pruneDirectory(files, `${getUserDirectory(session)}/${name}`);
}
