import { type AlbumSummary, getFileExtension, type MediaContentType } from '@boothline/domain';

import { computeHash } from '../security/secrets';

/** At 4 bytes a character, a whole name stays under the 255 bytes that file systems allow. */
const PREFIX_MAX_LENGTH = 50;
const SUFFIX_LENGTH = 6;

export interface NamedMedia {
  id: string;
  time: number;
  contentType: MediaContentType;
}

/** Keeps the letters and digits of any script, and joins each run of them with a hyphen. */
export function getFileNamePrefix(eventName: string): string {
  const words = eventName.replace(/['’]/g, '').match(/[\p{L}\p{N}][\p{L}\p{M}\p{N}]*/gu) ?? [];
  const prefix = [...words.join('-')].slice(0, PREFIX_MAX_LENGTH).join('').replace(/-$/, '');
  return prefix || 'Album';
}

/**
 * Names look like `Garden-Wedding_2027-06-12_20-41-05_3fa9c1.jpg`, in the event's zone. The suffix
 * separates captures of the same second. The booth's own file name is never published.
 */
export function createFileNamer({
  fileNamePrefix,
  timeZone,
}: Pick<AlbumSummary, 'fileNamePrefix' | 'timeZone'>): (media: NamedMedia) => string {
  // The Swedish locale formats as `2027-06-12 20:41:05`.
  const format = new Intl.DateTimeFormat('sv-SE', {
    dateStyle: 'short',
    timeStyle: 'medium',
    timeZone,
  });
  return ({ id, time, contentType }) => {
    const localTime = format.format(time).replace(' ', '_').replaceAll(':', '-');
    const suffix = computeHash(id).slice(0, SUFFIX_LENGTH);
    return `${fileNamePrefix}_${localTime}_${suffix}.${getFileExtension(contentType)}`;
  };
}
