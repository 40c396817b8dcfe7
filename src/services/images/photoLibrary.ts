import { IMAGE_MAX_DIMENSION } from '@boothline/domain';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';

import { AppError } from '../appError';

const JPEG_QUALITY = 0.85;

export interface PickedImage {
  /** A local address for a preview. */
  uri: string;
  /** A JPEG without the original's metadata. */
  bytes: Uint8Array<ArrayBuffer>;
}

export interface PhotoLibrary {
  /** Returns null if the user cancels. Rejects with `photoAccessDenied` or `notAnImage`. */
  pickImage(): Promise<PickedImage | null>;
  /** Opens the app's page in the phone's settings. */
  openSettings(): Promise<void>;
}

/** The operations that only a phone has. */
export interface PhotoAccess extends Pick<PhotoLibrary, 'openSettings'> {
  /** Returns whether access is granted. */
  requestPermission(): Promise<boolean>;
  readBytes(uri: string): Promise<Uint8Array<ArrayBuffer>>;
}

/** Returns the address of a JPEG whose longer side is at most `IMAGE_MAX_DIMENSION`. */
async function scaleDownImage(uri: string): Promise<string> {
  const context = ImageManipulator.manipulate(uri);
  const { width, height } = await context.renderAsync();
  if (Math.max(width, height) > IMAGE_MAX_DIMENSION) {
    context.resize(
      width > height ? { width: IMAGE_MAX_DIMENSION } : { height: IMAGE_MAX_DIMENSION },
    );
  }
  const image = await context.renderAsync();
  return (await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY })).uri;
}

async function pickScaledImage(): Promise<string | null> {
  const { assets } = await launchImageLibraryAsync({ mediaTypes: 'images' });
  return assets?.[0] ? scaleDownImage(assets[0].uri) : null;
}

export function createPhotoLibrary(access: PhotoAccess): PhotoLibrary {
  return {
    async pickImage() {
      if (!(await access.requestPermission())) {
        throw new AppError('photoAccessDenied', 'The photo library permission is denied');
      }
      const uri = await pickScaledImage().catch((error: unknown) => {
        throw new AppError('notAnImage', `The picked file could not be decoded: ${error}`);
      });
      return uri === null ? null : { uri, bytes: await access.readBytes(uri) };
    },
    openSettings: access.openSettings,
  };
}
