import { Image } from 'expo-image';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useMediaUrl } from '../../hooks/useAlbum';
import { Icon } from '../ui/Icon';

const FADE_MS = 120;

/** Fills its parent with a stored image, which the phone caches by key and not by address. */
export function MediaImage({ mediaKey }: { mediaKey: string }): ReactElement {
  const { data: uri, isError } = useMediaUrl(mediaKey);
  const [failedUri, setFailedUri] = useState<string | null>(null);

  if (uri === undefined ? isError : uri === failedUri) {
    return (
      <View className="absolute inset-0 items-center justify-center">
        <Icon name="cloud-offline-outline" size={24} />
      </View>
    );
  }
  return (
    <Image
      source={uri === undefined ? null : { uri, cacheKey: mediaKey }}
      recyclingKey={mediaKey}
      transition={FADE_MS}
      accessibilityLabel=""
      style={StyleSheet.absoluteFill}
      onError={() => setFailedUri(uri ?? null)}
    />
  );
}
