import { z } from 'zod';

/** A Firestore document ID that is safe to place in a path. Firestore reserves `__…__`. */
export const documentIdSchema = z.string().regex(/^[A-Za-z0-9][A-Za-z0-9_-]{0,127}$/);
