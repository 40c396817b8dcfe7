import { CANVAS_DIMENSIONS, getStandardSlotLayout, type ShopItem } from '@boothline/domain';
import { Image } from 'expo-image';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useIsLive } from '../../hooks/useConnection';
import { useIsDarkTheme } from '../../theme/usePalette';
import { PrintBackdrop } from '../templates/PrintPreview';
import { Icon } from '../ui/Icon';

const FADE_MS = 120;

interface ShopPreviewProps {
  item: ShopItem;
  /** The size of the backdrop, in points. */
  width: number;
  height: number;
  padding?: number;
}

function PreviewImage({ uri }: { uri: string }): ReactElement {
  // An image that failed is requested again when the connection changes.
  const attemptKey = `${uri} ${useIsLive()}`;
  const [failedKey, setFailedKey] = useState<string | null>(null);
  if (failedKey === attemptKey) return <Icon name="cloud-offline-outline" size={24} />;
  return (
    <Image
      source={{ uri }}
      recyclingKey={uri}
      transition={FADE_MS}
      accessibilityLabel=""
      style={StyleSheet.absoluteFill}
      onError={() => setFailedKey(attemptKey)}
    />
  );
}

/** A print on a tinted backdrop, or a strip twice. Its container carries the label. */
export function ShopPreview({ item, ...props }: ShopPreviewProps): ReactElement {
  const { format } = getStandardSlotLayout(item.slotLayoutId);
  const aspectRatio = CANVAS_DIMENSIONS[format].width / CANVAS_DIMENSIONS[format].height;
  return (
    <PrintBackdrop
      {...props}
      format={format}
      backgroundColor={item.accentColor + (useIsDarkTheme() ? '38' : '24')}
      renderPrint={(width) => (
        <View className="items-center justify-center bg-muted" style={{ width, aspectRatio }}>
          <PreviewImage uri={item.previewUrl} />
        </View>
      )}
    />
  );
}
