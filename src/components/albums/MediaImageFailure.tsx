import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useIsAppOffline } from '../../hooks/useConnection';
import { useMediaImage } from '../../hooks/useMediaImage';
import { strings } from '../../locales/en';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { IconButton } from '../ui/IconButton';
import { Text } from '../ui/Text';

interface TileFailureProps {
  mediaKey: string;
  /** A button would take the taps that select the tile. */
  isSelecting: boolean;
}

/** Marks the middle of a tile whose image has failed. The rest of the tile stays tappable. */
export function TileFailure({ mediaKey, isSelecting }: TileFailureProps): ReactElement | null {
  const { hasFailed, retryFailedImages } = useMediaImage(mediaKey);
  const canRetry = !useIsAppOffline() && !isSelecting;
  if (!hasFailed) return null;

  return (
    <View
      pointerEvents={canRetry ? 'box-none' : 'none'}
      className="absolute inset-0 items-center justify-center"
    >
      {canRetry ? (
        <IconButton
          variant="raised"
          icon="refresh"
          label={strings.gallery.retryPhoto}
          onPress={retryFailedImages}
        />
      ) : (
        <Icon name="cloud-offline-outline" size={24} />
      )}
    </View>
  );
}

/** Says, at the top of the viewer, that its image has failed. */
export function ViewerFailure({ mediaKey }: { mediaKey: string }): ReactElement | null {
  const { hasFailed, retryFailedImages } = useMediaImage(mediaKey);
  const isOffline = useIsAppOffline();
  const { title, message, offlineMessage } = strings.gallery.failed;
  if (!hasFailed) return null;

  return (
    <Card role="alert" className="absolute inset-x-5 top-2 flex-row items-center gap-3">
      <View className="flex-1">
        <Text variant="bodyStrong">{title}</Text>
        <Text variant="caption" color="secondary">
          {isOffline ? offlineMessage : message}
        </Text>
      </View>
      {!isOffline && (
        <Button
          variant="tinted"
          icon="refresh"
          label={strings.common.retry}
          onPress={retryFailedImages}
        />
      )}
    </Card>
  );
}
