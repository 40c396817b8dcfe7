import { SECOND_MS } from '@boothline/domain';
import { useEvent, useEventListener } from 'expo';
import type { VideoPlayer } from 'expo-video';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { strings } from '../../locales/en';
import { formatCountdown } from '../../locales/format';
import { IconTile } from '../ui/Icon';
import { IconButton } from '../ui/IconButton';
import { Spinner } from '../ui/Spinner';
import { Text } from '../ui/Text';

const SKIP_SEC = 10;

interface AudioControlsProps {
  player: VideoPlayer;
  durationSec: number;
  isLoading: boolean;
}

export function AudioControls({
  player,
  durationSec,
  isLoading,
}: AudioControlsProps): ReactElement {
  const { isPlaying } = useEvent(player, 'playingChange', { isPlaying: player.playing });
  const elapsedSec = Math.min(useEvent(player, 'timeUpdate')?.currentTime ?? 0, durationSec);
  const text = strings.guestbook;
  useEventListener(player, 'playToEnd', () => {
    player.pause();
    player.seekBy(-player.currentTime);
  });

  return (
    <View className="items-center gap-8 px-8">
      <IconTile name="mic" tone="locked" size="large" />
      <View className="gap-2 self-stretch">
        <View
          role="progressbar"
          aria-label={text.position}
          aria-valuemax={durationSec}
          aria-valuenow={Math.floor(elapsedSec)}
          className="h-1.5 overflow-hidden rounded-full bg-toolbar"
        >
          <View
            className="h-full bg-onAction"
            style={{ width: `${(elapsedSec / Math.max(durationSec, 1)) * 100}%` }}
          />
        </View>
        <View className="flex-row justify-between">
          {[Math.floor(elapsedSec), durationSec].map((seconds, index) => (
            <Text key={index} variant="caption" color="onViewerMuted" isTabular>
              {formatCountdown(seconds * SECOND_MS)}
            </Text>
          ))}
        </View>
      </View>
      <View className="h-14 flex-row items-center gap-8">
        <IconButton
          variant="onDark"
          icon="play-back"
          label={text.back(SKIP_SEC)}
          onPress={() => player.seekBy(-SKIP_SEC)}
        />
        {isLoading ? (
          <View className="w-14">
            <Spinner color="onAction" />
          </View>
        ) : (
          <IconButton
            variant="floating"
            icon={isPlaying ? 'pause' : 'play'}
            label={isPlaying ? text.pause : text.play}
            onPress={() => (isPlaying ? player.pause() : player.play())}
          />
        )}
        <IconButton
          variant="onDark"
          icon="play-forward"
          label={text.forward(SKIP_SEC)}
          onPress={() => player.seekBy(SKIP_SEC)}
        />
      </View>
    </View>
  );
}
