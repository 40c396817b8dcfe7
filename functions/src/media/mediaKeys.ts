import { randomUUID } from 'node:crypto';
import path from 'node:path';

import { getFileExtension, getOrganizationPath, type MediaContentType } from '@boothline/domain';

export function getAlbumPrefix(orgId: string, eventId: string): string {
  return `${getOrganizationPath(orgId)}/albums/${eventId}/`;
}

export function createUploadKey(
  orgId: string,
  eventId: string,
  contentType: MediaContentType,
): string {
  return `${getAlbumPrefix(orgId, eventId)}${randomUUID()}.${getFileExtension(contentType)}`;
}

export interface DerivedKeys {
  /** Used only for an original from which GPS tags were removed. */
  sanitizedKey: string;
  thumbnailKey: string;
  previewKey: string;
}

/** Returns the keys of the objects that are made from the photo at `uploadKey`. */
export function getDerivedKeys(uploadKey: string): DerivedKeys {
  const { dir, name, ext } = path.posix.parse(uploadKey);
  return {
    sanitizedKey: `${dir}/${name}-original${ext}`,
    thumbnailKey: `${dir}/${name}-thumbnail.jpg`,
    previewKey: `${dir}/${name}-preview.${ext === '.gif' ? 'webp' : 'jpg'}`,
  };
}
