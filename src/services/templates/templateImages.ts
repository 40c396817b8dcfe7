import { MINUTE_MS } from '@boothline/domain';

import type { Session } from '../auth/authService';
import { createRandomId } from '../createRandomId';
import type { Services } from '../createServices';
import type { PickedImage } from '../images/photoLibrary';
import { withTimeout } from '../withTimeout';
import { getUserDirectory } from './draftFiles';
import { IMAGE_CACHE_DIRECTORY, pruneDirectory } from './templateCache';

const TRANSFER_TIMEOUT_MS = 2 * MINUTE_MS;

/** The images of templates: those picked on this phone, and cached ones from the server. */
export interface TemplateImages {
  /** Stores the image with the user's drafts, and returns its `imageName`. */
  addImage(image: PickedImage): Promise<string>;
  /** Downloads the image unless the phone has it. */
  getImageUri(imageName: string): Promise<string>;
  /** Does nothing if the phone lacks the image. */
  uploadImage(imageName: string): Promise<void>;
  /** Deletes the images that are not named. */
  pruneImages(draftImageNames: string[], templateImageNames: string[]): Promise<void>;
}

export function createTemplateImages(
  { fileStore, templates }: Pick<Services, 'fileStore' | 'templates'>,
  session: Session,
  isStopped: () => boolean,
): TemplateImages {
  const draftDirectory = `${getUserDirectory(session)}/images`;

  async function findImage(imageName: string): Promise<{ path: string; uri: string } | null> {
    for (const directory of [draftDirectory, IMAGE_CACHE_DIRECTORY]) {
      const path = `${directory}/${imageName}`;
      const uri = await fileStore.getUri(path);
      if (uri !== null) return { path, uri };
    }
    return null;
  }

  /** A transfer that outlasts the session must not refill the cache that a sign-out cleared. */
  async function cacheImage(imageName: string, bytes: Uint8Array<ArrayBuffer>): Promise<void> {
    if (!isStopped()) await fileStore.writeFile(`${IMAGE_CACHE_DIRECTORY}/${imageName}`, bytes);
  }

  return {
    async addImage({ bytes, extension }) {
      const imageName = `${createRandomId()}.${extension}`;
      await fileStore.writeFile(`${draftDirectory}/${imageName}`, bytes);
      return imageName;
    },

    async getImageUri(imageName) {
      const localImage = await findImage(imageName);
      if (localImage) return localImage.uri;
      const download = templates.downloadImage(session.orgId, imageName);
      await cacheImage(imageName, await withTimeout(download, TRANSFER_TIMEOUT_MS));
      const cachedImage = await findImage(imageName);
      if (!cachedImage) throw new Error(`${imageName} is missing after its download`);
      return cachedImage.uri;
    },

    async uploadImage(imageName) {
      const image = await findImage(imageName);
      if (!image) return;
      const bytes = await fileStore.readBytes(image.path);
      await withTimeout(templates.uploadImage(imageName, bytes), TRANSFER_TIMEOUT_MS);
      await cacheImage(imageName, bytes);
    },

    async pruneImages(draftImageNames, templateImageNames) {
      await pruneDirectory(fileStore, draftDirectory, draftImageNames);
      const usedNames = [...draftImageNames, ...templateImageNames];
      await pruneDirectory(fileStore, IMAGE_CACHE_DIRECTORY, usedNames);
    },
  };
}
