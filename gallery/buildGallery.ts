/** Returns the files of the album page by name. */
export async function buildGallery(): Promise<Map<string, Buffer>> {
  return new Map();
}
