import { z } from 'zod';

import { MINUTE_MS } from './time';

export const PIN_MIN_LENGTH = 4;
export const PIN_MAX_LENGTH = 6;
export const PIN_MAX_ATTEMPTS = 5;
export const PIN_LOCKOUT_MS = 5 * MINUTE_MS;
/** How long the staff PIN lifts the lock. */
export const STAFF_UNLOCK_MINUTES = 30;

/** `shutdown` lets a customer turn the booth off. `staff` unlocks it and opens its setup page. */
export const pinKindSchema = z.enum(['shutdown', 'staff']);
export type PinKind = z.infer<typeof pinKindSchema>;

export const pinSchema = z
  .string()
  .transform((input) => input.replace(/\s/g, ''))
  .pipe(z.string().regex(new RegExp(`^\\d{${PIN_MIN_LENGTH},${PIN_MAX_LENGTH}}$`)));

/** The length of the scrypt output. The other parameters are N = 16384, r = 8 and p = 1. */
export const PIN_HASH_BYTES = 32;

/** scrypt of the PIN's digits, with the bytes of `salt`. */
export const pinHashSchema = z.object({ salt: z.base64(), hash: z.base64() });
export type PinHash = z.infer<typeof pinHashSchema>;
