import { createHash, randomInt, timingSafeEqual } from 'node:crypto';

export function generateCode(alphabet: string, length: number): string {
  return Array.from({ length }, () => alphabet.charAt(randomInt(alphabet.length))).join('');
}

/** Returns the SHA-256 digest in hexadecimal, which is also a valid document ID. */
export function computeHash(value: string): string {
  return createHash('sha256').update(value).digest('hex');
}

export function isHashOf(value: string, expectedHash: string | undefined): boolean {
  if (expectedHash === undefined) return false;
  return timingSafeEqual(Buffer.from(computeHash(value)), Buffer.from(expectedHash));
}
