import { createScene, type Layout } from '@boothline/domain';
import sharp from 'sharp';

import { renderLayout } from '../src/templates/renderLayout';
import { createSamplePhotosSvg } from '../src/templates/sceneSvg';

/** Returns a JPEG whose sample photos are muted to `accentColor`, so that the artwork stands out. */
export async function renderPreview(
  layout: Layout,
  accentColor: string,
  scale: number,
): Promise<Buffer> {
  const scene = createScene(layout);
  const width = Math.round(scene.width * scale);
  const { overlay } = await renderLayout(layout);
  const photos = await sharp(Buffer.from(createSamplePhotosSvg(scene)))
    .resize({ width })
    .linear(0.7, 66)
    .tint(accentColor)
    .toBuffer();
  const mutedPhotos = await sharp(photos).modulate({ saturation: 0.3 }).toBuffer();
  return sharp(mutedPhotos)
    .composite([{ input: await sharp(overlay).resize({ width }).toBuffer() }])
    .jpeg({ quality: 86, chromaSubsampling: '4:4:4' })
    .toBuffer();
}
