import { customAlphabet } from 'nanoid/non-secure';

/** Returns a document ID that makes a write safe to repeat. It is unique, not secret. */
export const createRandomId = customAlphabet('0123456789abcdefghijklmnopqrstuvwxyz', 24);
