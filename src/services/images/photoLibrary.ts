import { type Dimensions, IMAGE_MAX_DIMENSION } from '@boothline/domain';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';

import { ServiceError } from '../serviceError';

const JPEG_QUALITY = 0.85;
const OPAQUE_MIME_TYPES = ['image/jpeg', 'image/heic', 'image/heif'];

export interface PickedImage extends Dimensions {
  /** A local address for a preview. */
  uri: string;
  /** The image without the original's metadata. */
  bytes: Uint8Array<ArrayBuffer>;
  extension: 'jpg' | 'png';
}

export interface PickOptions {
  /** Gives a PNG instead of a JPEG if the original's format can be transparent. */
  keepsTransparency?: boolean;
}

export interface PhotoLibrary {
  /** Returns null if the user cancels. Rejects with `photoAccessDenied` or `notAnImage`. */
  pickImage(options?: PickOptions): Promise<PickedImage | null>;
  /** Opens the app's page in the phone's settings. */
  openSettings(): Promise<void>;
}

/** The operations that only a phone has. */
export interface PhotoAccess extends Pick<PhotoLibrary, 'openSettings'> {
  /** Returns whether access is granted. */
  requestPermission(): Promise<boolean>;
  readBytes(uri: string): Promise<Uint8Array<ArrayBuffer>>;
}

/** Returns an image whose longer side is at most `IMAGE_MAX_DIMENSION`. */
async function scaleDownImage(
  uri: string,
  format: SaveFormat,
): Promise<Dimensions & { uri: string }> {
  const context = ImageManipulator.manipulate(uri);
  const { width, height } = await context.renderAsync();
  if (Math.max(width, height) > IMAGE_MAX_DIMENSION) {
    context.resize(
      width > height ? { width: IMAGE_MAX_DIMENSION } : { height: IMAGE_MAX_DIMENSION },
    );
  }
  const image = await context.renderAsync();
  const saved = await image.saveAsync({ format, compress: JPEG_QUALITY });
  return { uri: saved.uri, width: image.width, height: image.height };
}

async function pickScaledImage({
  keepsTransparency = false,
}: PickOptions): Promise<Omit<PickedImage, 'bytes'> | null> {
  const { assets } = await launchImageLibraryAsync({ mediaTypes: 'images' });
  if (!assets?.[0]) return null;
  const { uri, mimeType = '' } = assets[0];
  const isPng = keepsTransparency && !OPAQUE_MIME_TYPES.includes(mimeType);
  return {
    ...(await scaleDownImage(uri, isPng ? SaveFormat.PNG : SaveFormat.JPEG)),
    extension: isPng ? 'png' : 'jpg',
  };
}

export function createPhotoLibrary(access: PhotoAccess): PhotoLibrary {
  return {
    async pickImage(options = {}) {
      if (!(await access.requestPermission())) {
        throw new ServiceError('photoAccessDenied', 'The photo library permission is denied');
      }
      const image = await pickScaledImage(options).catch((error: unknown) => {
        throw new ServiceError('notAnImage', `The picked file could not be decoded: ${error}`);
      });
      return image && { ...image, bytes: await access.readBytes(image.uri) };
    },
    openSettings: access.openSettings,
  };
}
