import type { GuestbookClip } from '@boothline/domain';
import { useEvent } from 'expo';
import { useVideoPlayer, VideoView } from 'expo-video';
import { type ReactElement, useEffect } from 'react';
import { View } from 'react-native';

import { strings } from '../../locales/en';
import { Button } from '../ui/Button';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { AudioControls } from './AudioControls';

const TIME_UPDATE_INTERVAL_SEC = 0.25;
const VIEW_STYLES = {
  video: { width: '100%', height: '100%' },
  audio: { width: 0, height: 0 },
} as const;

export function PlaybackFailure({ onRetry }: { onRetry(): void }): ReactElement {
  return (
    <View className="items-center gap-2 px-10">
      <Icon name="alert-circle-outline" color="onViewerMuted" size={44} />
      <Text role="heading" variant="heading" color="onAction" className="text-center">
        {strings.guestbook.failed.title}
      </Text>
      <Text color="onViewerMuted" className="pb-3 text-center">
        {strings.guestbook.failed.message}
      </Text>
      <Button icon="refresh" label={strings.common.retry} onPress={onRetry} />
    </View>
  );
}

interface ClipPlayerProps {
  clip: GuestbookClip;
  url: string;
  onRetry(): void;
}

/** Plays at once. A video has the system's controls, which an audio clip would leave on black. */
export function ClipPlayer({ clip, url, onRetry }: ClipPlayerProps): ReactElement {
  const player = useVideoPlayer(url, (newPlayer) => {
    newPlayer.timeUpdateEventInterval = TIME_UPDATE_INTERVAL_SEC;
  });
  const { status } = useEvent(player, 'statusChange', { status: player.status });
  useEffect(() => {
    player.play();
  }, [player]);

  if (status === 'error') return <PlaybackFailure onRetry={onRetry} />;
  return (
    <>
      <VideoView
        player={player}
        nativeControls={clip.kind === 'video'}
        contentFit="contain"
        style={VIEW_STYLES[clip.kind]}
      />
      {clip.kind === 'audio' && (
        <AudioControls
          player={player}
          durationSec={clip.durationSec}
          isLoading={status === 'loading'}
        />
      )}
    </>
  );
}
