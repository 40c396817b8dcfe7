import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useMediaImage } from '../../hooks/useMediaImage';

const FADE_MS = 120;

/**
 * Fills its parent with a stored image, which the phone caches by key and not by address. A failed
 * image draws nothing: `TileFailure` and `ViewerFailure` show that, outside the parent's gestures.
 */
export function MediaImage({ mediaKey }: { mediaKey: string }): ReactElement {
  const { uri, reportFailure } = useMediaImage(mediaKey);
  return (
    <Image
      source={uri === null ? null : { uri, cacheKey: mediaKey }}
      recyclingKey={mediaKey}
      transition={FADE_MS}
      accessibilityLabel=""
      style={StyleSheet.absoluteFill}
      onError={reportFailure}
    />
  );
}
