import { z } from 'zod';

export const MAX_COPIES = 1000;

/** The copies of one print job, as a number or as the text of a query parameter. */
export const copiesSchema = z
  .union([z.number(), z.string().transform(Number)])
  .pipe(z.int().min(1).max(MAX_COPIES));
