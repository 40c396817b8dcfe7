import { randomBytes, scrypt, timingSafeEqual } from 'node:crypto';
import { promisify } from 'node:util';

import { PIN_HASH_BYTES, type PinHash } from '@boothline/domain';

const SALT_BYTES = 16;

/** Node's default parameters are those that `PinHash` specifies. */
const deriveKey = promisify<string, Buffer, number, Buffer>(scrypt);

export async function hashPin(pin: string): Promise<PinHash> {
  const salt = randomBytes(SALT_BYTES);
  const hash = await deriveKey(pin, salt, PIN_HASH_BYTES);
  return { salt: salt.toString('base64'), hash: hash.toString('base64') };
}

export async function isPinOf(pin: string, { salt, hash }: PinHash): Promise<boolean> {
  const actualHash = await deriveKey(pin, Buffer.from(salt, 'base64'), PIN_HASH_BYTES);
  return timingSafeEqual(actualHash, Buffer.from(hash, 'base64'));
}
