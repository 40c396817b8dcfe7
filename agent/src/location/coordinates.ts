import { z } from 'zod';

export const coordinatesSchema = z.object({
  lat: z.number().min(-90).max(90),
  lng: z.number().min(-180).max(180),
});
export type Coordinates = z.infer<typeof coordinatesSchema>;

/** Asks the operating system where this PC is. Rejects or returns null if it does not know. */
export type ReadLocation = () => Promise<Coordinates | null>;

/** Returns the numbers that the two groups of `pattern` capture, if they are valid coordinates. */
export function matchCoordinates(text: string, pattern: RegExp): Coordinates | null {
  const [lat, lng] = pattern.exec(text)?.slice(1).map(Number) ?? [];
  return coordinatesSchema.safeParse({ lat, lng }).data ?? null;
}
