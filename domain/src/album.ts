export const SHARE_TOKEN_LENGTH = 32;

/** `organizations/{orgId}/albums/{eventId}`. It exists once the event has media or was shared. */
export interface Album<Time = number> {
  eventId: string;
  shareEnabled: boolean;
  /** Null while sharing is off. Turning sharing on issues a new token. */
  shareToken: string | null;
  /** `{PUBLIC_ORIGIN}/a/{shareToken}`, or null while sharing is off. */
  shareUrl: string | null;
  expiresAt: Time | null;
  photoCount: number;
  clipCount: number;
}

export type ShareStatus = 'off' | 'shared' | 'expired';

export function getShareStatus(
  album: Pick<Album, 'shareEnabled' | 'expiresAt'> | null,
  now: number,
): ShareStatus {
  if (!album?.shareEnabled) return 'off';
  return album.expiresAt !== null && now >= album.expiresAt ? 'expired' : 'shared';
}
