import { scrypt, timingSafeEqual } from 'node:crypto';
import { promisify } from 'node:util';

import { PIN_HASH_BYTES, type PinHash } from '@boothline/domain';

const deriveKey = promisify<string, Buffer, number, Buffer>(scrypt);

/** Compares in constant time. Node's default scrypt parameters are those of `PinHash`. */
export async function matchesPinHash(pin: string, { salt, hash }: PinHash): Promise<boolean> {
  const expected = Buffer.from(hash, 'base64');
  const actual = await deriveKey(pin, Buffer.from(salt, 'base64'), PIN_HASH_BYTES);
  return expected.length === actual.length && timingSafeEqual(expected, actual);
}
