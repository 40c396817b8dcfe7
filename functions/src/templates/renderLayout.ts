import {
  createScene,
  findUnsupportedText,
  type Layout,
  type Scene,
  TEMPLATE_DPI,
} from '@boothline/domain';
import sharp from 'sharp';

import { CallableError } from '../requests/errors';
import { rasterizeSvg, RasterizeTimeoutError } from './rasterizeSvg';
import { loadSceneImages, type ReadImage } from './sceneImages';
import { createOverlaySvgs, createSamplePhotosSvg } from './sceneSvg';

type Image = ReturnType<typeof sharp>;

export interface RenderedLayout {
  /** A PNG with transparent photo slots. */
  overlay: Buffer;
  /** For a strip: a PNG with the overlay twice, side by side. */
  sheet: Buffer | null;
  /** A JPEG with sample photos. */
  preview: Buffer;
}

function requirePrintableText(layout: Layout): void {
  const unsupported = findUnsupportedText(layout);
  if (!unsupported) return;
  const field = `layout.layers.${unsupported.layerIndex}.text`;
  const message = `${field} contains characters that its font lacks: ${unsupported.characters.join(' ')}`;
  throw new CallableError('templateTextUnsupported', message, { field });
}

async function rasterizeOverlay(scene: Scene, readImage: ReadImage): Promise<Buffer> {
  const svgs = createOverlaySvgs(scene, await loadSceneImages(scene, readImage));
  return rasterizeSvg(svgs).catch((error: unknown) => {
    if (!(error instanceof RasterizeTimeoutError)) throw error;
    const field = 'layout.layers';
    throw new CallableError('invalidRequest', `${field} is too complex: ${error.message}`, {
      field,
    });
  });
}

function encodePrint(image: Image): Promise<Buffer> {
  return image.withDensity(TEMPLATE_DPI).png({ compressionLevel: 4 }).toBuffer();
}

async function renderPreview(scene: Scene, overlay: Image, scale: number): Promise<Buffer> {
  const width = Math.round(scene.width * scale);
  const input = await overlay
    .resize({ width, kernel: 'linear' })
    .png({ compressionLevel: 0 })
    .toBuffer();
  return sharp(Buffer.from(createSamplePhotosSvg(scene)))
    .resize({ width })
    .composite([{ input }])
    .jpeg({ quality: 88, chromaSubsampling: '4:4:4' })
    .toBuffer();
}

/** Throws a `CallableError` that names the field if a text or an image cannot be printed. */
export async function renderLayout(
  layout: Layout,
  readImage: ReadImage = async () => null,
  previewScale = 0.5,
): Promise<RenderedLayout> {
  requirePrintableText(layout);
  const scene = createScene(layout);
  const pixels = await rasterizeOverlay(scene, readImage);
  const { width, height } = scene;
  const openImage = (): Image =>
    sharp(pixels, { raw: { width, height, channels: 4, premultiplied: true } });
  const [overlay, sheet, preview] = await Promise.all([
    encodePrint(openImage()),
    layout.format === '2x6'
      ? encodePrint(openImage().extend({ right: width, extendWith: 'repeat' }))
      : null,
    renderPreview(scene, openImage(), previewScale),
  ]);
  return { overlay, sheet, preview };
}
