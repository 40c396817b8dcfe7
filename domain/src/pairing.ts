import { z } from 'zod';

import { MINUTE_MS } from './time';

export const PAIRING_CODE_LENGTH = 6;
export const PAIRING_CODE_TTL_MS = 10 * MINUTE_MS;

/** Omits the look-alike characters 0, O, 1, I and L. */
export const PAIRING_CODE_ALPHABET = '23456789ABCDEFGHJKMNPQRSTUVWXYZ';

/** Accepts any letter case, spaces and hyphens, and yields the canonical code. */
export const pairingCodeSchema = z
  .string()
  .transform((input) => input.replace(/[\s-]/g, '').toUpperCase())
  .pipe(z.string().regex(new RegExp(`^[${PAIRING_CODE_ALPHABET}]{${PAIRING_CODE_LENGTH}}$`)));
