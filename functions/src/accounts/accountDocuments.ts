import type { Timestamp } from 'firebase-admin/firestore';

/** `invitations/{hash of orgId and email}` */
export interface Invitation {
  orgId: string;
  email: string;
  sentAt: Timestamp;
  expiresAt: Timestamp;
  deleteAt: Timestamp;
}

/** `passkeys/{hash of credentialId}` */
export interface Passkey {
  userId: string;
  credentialId: string;
  /** The COSE key in base64url. */
  publicKey: string;
  counter: number;
  name: string;
  createdAt: Timestamp;
  lastUsedAt: Timestamp | null;
}

/** `passkeyChallenges/{hash of challenge}` */
export interface PasskeyChallenge {
  /** The user who is registering a passkey, or null for a sign-in. */
  userId: string | null;
  expiresAt: Timestamp;
  deleteAt: Timestamp;
}

export interface PurgeTarget {
  /** Null if only users are deleted. */
  orgId: string | null;
  userIds: string[];
}

/** `deletionRequests/{id}`. The final purge removes `target` and `purgeAt`. */
export interface DeletionRequest {
  userId: string;
  requestedAt: Timestamp;
  status: 'pending' | 'done';
  target?: PurgeTarget;
  purgeAt?: Timestamp;
}

export interface AccountDocuments {
  invitations: Invitation;
  passkeys: Passkey;
  passkeyChallenges: PasskeyChallenge;
  deletionRequests: DeletionRequest;
}
