import { statfs } from 'node:fs/promises';

/** Returns the least free space among the volumes of `directories`, or null if none is readable. */
export async function readFreeDiskBytes(directories: string[]): Promise<number | null> {
  const results = await Promise.allSettled(directories.map((directory) => statfs(directory)));
  const byteCounts = results.flatMap((result) =>
    result.status === 'fulfilled' ? result.value.bavail * result.value.bsize : [],
  );
  return byteCounts.length > 0 ? Math.min(...byteCounts) : null;
}
