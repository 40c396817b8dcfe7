import { getElement } from '../../setup/page/dom';

/** Resolves with whether the image is shown. One that cannot be decoded stays hidden. */
export async function renderImage(id: string, url: string | null): Promise<boolean> {
  const image = getElement<HTMLImageElement>(id);
  if (url === null) image.removeAttribute('src');
  else if (image.getAttribute('src') !== url || image.hidden) image.src = url;
  image.hidden = url === null;
  await image.decode().catch(() => {
    // A newer `src` also rejects the decode, and is then still loading.
    image.hidden = image.complete && image.naturalWidth === 0;
  });
  return !image.hidden;
}
