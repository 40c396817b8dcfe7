import { type ImagePurpose, MINUTE_MS } from '@boothline/domain';
import { skipToken, useMutation, useQuery } from '@tanstack/react-query';
import { useState } from 'react';

import { useServices } from '../providers/ServicesProvider';
import type { PickedImage } from '../services/images/photoLibrary';
import { withTimeout } from '../services/withTimeout';
import { useAction } from './useAction';
import { useIsAppOffline } from './useConnection';

const UPLOAD_TIMEOUT_MS = 2 * MINUTE_MS;

export interface ImageUpload {
  /** The local address of the picked image, from the start of its upload. */
  previewUri: string | null;
  isBusy: boolean;
  /** Why no image could be picked. */
  pickError: Error | null;
  hasUploadFailed: boolean;
  pickImage(): void;
  retryUpload(): void;
  clearImage(): void;
}

/** Picks, scales and uploads an image. A rejection of `onUploaded` counts as a failed upload. */
export function useImageUpload(
  purpose: ImagePurpose,
  onUploaded: (key: string) => unknown,
): ImageUpload {
  const { images, photoLibrary } = useServices();
  const [image, setImage] = useState<PickedImage | null>(null);

  const upload = useAction(async (pickedImage: PickedImage) => {
    // The timeout is inside, so that an upload which ends after it is not applied.
    await onUploaded(
      await withTimeout(images.uploadImage(purpose, pickedImage), UPLOAD_TIMEOUT_MS),
    );
  }, UPLOAD_TIMEOUT_MS + MINUTE_MS);

  // The user may browse for any length of time, so this has no timeout.
  const pick = useMutation({
    mutationFn: () => photoLibrary.pickImage(),
    onSuccess(pickedImage) {
      if (!pickedImage) return;
      setImage(pickedImage);
      upload.run(pickedImage);
    },
  });

  return {
    previewUri: image?.uri ?? null,
    isBusy: pick.isPending || upload.isRunning,
    pickError: pick.error,
    hasUploadFailed: upload.error !== null,
    pickImage: () => pick.mutate(),
    retryUpload: () => image && upload.run(image),
    clearImage() {
      setImage(null);
      pick.reset();
      upload.reset();
    },
  };
}

/** Returns a signed address of a stored image, once it is known. */
export function useImageUrl(key: string | null): string | undefined {
  const { images } = useServices();
  return useQuery({
    queryKey: ['imageUrl', key],
    queryFn: key === null ? skipToken : () => images.getImageUrl(key),
    enabled: !useIsAppOffline(),
    retry: 2,
  }).data;
}
