import { MESSAGE_TTL_MS, type RemoteImage, SECOND_MS } from '@boothline/domain';
import { logger } from 'firebase-functions';

import type { Dependencies } from '../dependencies';

/** A booth can retry a download for as long as it may show the message. */
const BOOTH_URL_TTL_SEC = MESSAGE_TTL_MS / SECOND_MS;

/** Signs `key` for a booth. Returns null if storage fails, so that the rest still reaches it. */
export async function getRemoteImage(
  { mediaStore }: Dependencies,
  key: string | null,
): Promise<RemoteImage | null> {
  if (key === null) return null;
  try {
    return { key, url: await mediaStore.getUrl(key, BOOTH_URL_TTL_SEC) };
  } catch (error) {
    logger.error(`Signing a URL for ${key} failed`, error);
    return null;
  }
}
