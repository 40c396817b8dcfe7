import type { Request } from 'express';

import type { Dependencies } from '../dependencies';
import { getCallerAddress } from '../requests/getCallerAddress';
import { ALBUM_LOOKUP_READ_COUNT, findSharedAlbum, type SharedAlbum } from './findSharedAlbum';
import { ReadBudget } from './readBudget';

/** For one caller address and album: 100 reads a minute for each of 300 guests on one network. */
const ALBUM_READS_PER_MINUTE = 30_000;
/** For one caller address, over all unavailable links. */
export const FAILED_LOOKUPS_PER_MINUTE = 600;

export class AlbumUnavailableError extends Error {}

export interface AlbumAccess extends SharedAlbum {
  /** Charges further Firestore reads to the caller. */
  chargeReads(readCount: number): void;
}

export type AlbumAuthorizer = (request: Request<{ shareToken: string }>) => Promise<AlbumAccess>;

/** The returned function rejects with `AlbumUnavailableError` or `ReadBudgetError`. */
export function createAlbumAuthorizer(dependencies: Dependencies): AlbumAuthorizer {
  const albumBudget = new ReadBudget(dependencies.clock, ALBUM_READS_PER_MINUTE);
  const failureBudget = new ReadBudget(dependencies.clock, FAILED_LOOKUPS_PER_MINUTE);

  return async (request) => {
    const { shareToken } = request.params;
    const callerAddress = getCallerAddress(request);
    const albumKey = `${callerAddress} ${shareToken}`;
    // A link that has worked from this address is exempt from the failures of its other users.
    const isKnownLink = albumBudget.hasKey(albumKey);
    if (isKnownLink) albumBudget.checkLimit(albumKey);
    else failureBudget.checkLimit(callerAddress);

    const album = await findSharedAlbum(dependencies, shareToken);
    const chargeReads = (readCount: number): void => albumBudget.chargeReads(albumKey, readCount);
    if (album || isKnownLink) chargeReads(ALBUM_LOOKUP_READ_COUNT);
    else failureBudget.chargeReads(callerAddress, 1);

    if (!album) throw new AlbumUnavailableError();
    return { ...album, chargeReads };
  };
}
