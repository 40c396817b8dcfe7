import { z } from 'zod';

/** One non-empty line. Collapses whitespace, including line ends, to single spaces. */
export function createLineSchema(maxLength: number): z.ZodType<string, string> {
  return z
    .string()
    .transform((input) => input.replace(/\s+/g, ' ').trim())
    .pipe(z.string().min(1).max(maxLength));
}
