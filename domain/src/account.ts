import { z } from 'zod';

import { createLineSchema } from './text';
import { MINUTE_MS } from './time';

export const SIGN_IN_CODE_LENGTH = 6;
export const SIGN_IN_CODE_TTL_MS = 10 * MINUTE_MS;
export const SIGN_IN_CODE_MAX_ATTEMPTS = 5;
export const EMAIL_MAX_LENGTH = 254;
export const ORGANIZATION_NAME_MAX_LENGTH = 60;
export const DEFAULT_ORGANIZATION_NAME = 'My company';
/** What the user types to confirm a deletion request. */
export const DELETION_CONFIRMATION = 'DELETE';

export const organizationNameSchema = createLineSchema(ORGANIZATION_NAME_MAX_LENGTH);

export const emailSchema = z.string().trim().toLowerCase().pipe(z.email().max(EMAIL_MAX_LENGTH));

/** Accepts the spaces and hyphens that a typed or pasted code may contain. */
export const signInCodeSchema = z
  .string()
  .transform((input) => input.replace(/[\s-]/g, ''))
  .pipe(z.string().regex(new RegExp(`^\\d{${SIGN_IN_CODE_LENGTH}}$`)));

export type Role = 'owner' | 'staff';

/** Why a membership ended. With any reason but `removed`, the user awaits the purge. */
export type Departure =
  | { reason: 'removed' | 'organizationDeleted'; organizationName: string }
  | { reason: 'deletionRequested' };

/** `users/{uid}` */
export interface User {
  email: string;
  /** Null while an invitation is unanswered, and after a departure. */
  orgId: string | null;
  departure?: Departure;
  /** The organization that removed the user, until the member's data has been deleted. */
  cleanupOrgId?: string;
}

/**
 * `organizations/{orgId}`. In every document type, `Time` is a Firestore `Timestamp` in storage and
 * epoch milliseconds elsewhere.
 */
export interface Organization<Time = number> {
  name: string;
  ownerId: string;
  createdAt: Time;
}

/** `organizations/{orgId}/members/{uid}` */
export interface Member {
  orgId: string;
  userId: string;
  email: string;
  role: Role;
  status: 'invited' | 'active';
}
