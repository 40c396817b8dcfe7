import type { ControlCommandType } from '@boothline/domain';
import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { Pressable, StyleSheet, useWindowDimensions, View } from 'react-native';

import { strings } from '../../locales/en';
import { gradients } from '../../theme/palette';
import { Icon, type IconName } from '../ui/Icon';
import { Spinner } from '../ui/Spinner';
import { Text } from '../ui/Text';

export const COMMAND_STYLES = {
  start: { icon: 'play', gradient: gradients.green },
  stop: { icon: 'stop', gradient: gradients.amber },
  restart: { icon: 'refresh', gradient: gradients.blue },
  shutdown: { icon: 'power', gradient: gradients.red },
} satisfies Record<ControlCommandType, { icon: IconName; gradient: readonly string[] }>;

const TILE_PAIRS: ControlCommandType[][] = [
  ['start', 'stop'],
  ['restart', 'shutdown'],
];
/** Below this width, at the default text size, "Shutdown" does not fit one of four tiles. */
const SINGLE_ROW_MIN_WIDTH = 375;

/** An `unreachable` tile looks disabled, but answers a tap with the reason. */
export type CommandTileState = 'enabled' | 'inProgress' | 'unreachable' | 'disabled';

interface CommandTileProps {
  type: ControlCommandType;
  state: CommandTileState;
  onPress(): void;
}

function CommandTile({ type, state, onPress }: CommandTileProps): ReactElement {
  const { icon, gradient } = COMMAND_STYLES[type];
  const isColored = state === 'enabled' || state === 'inProgress';
  const color = isColored ? 'onAction' : 'onMuted';
  return (
    <Pressable
      role="button"
      aria-label={strings.commands.names[type]}
      aria-busy={state === 'inProgress'}
      disabled={state === 'disabled' || state === 'inProgress'}
      onPress={() => onPress()}
      className="min-h-20 flex-1 items-start justify-between gap-2 overflow-hidden rounded-2xl bg-muted py-3 pl-2.5 active:opacity-70"
    >
      {isColored && (
        <LinearGradient
          colors={gradient}
          start={{ x: 0, y: 0 }}
          end={{ x: 0.6, y: 1 }}
          style={StyleSheet.absoluteFill}
        />
      )}
      {state === 'inProgress' ? (
        <Spinner color={color} />
      ) : (
        <Icon name={icon} color={color} size={22} />
      )}
      <Text variant="captionStrong" color={color}>
        {strings.commands.names[type]}
      </Text>
    </Pressable>
  );
}

interface CommandTilesProps {
  getState(type: ControlCommandType): CommandTileState;
  onPress(type: ControlCommandType): void;
}

/** The four tiles, in one row or in two. */
export function CommandTiles({ getState, onPress }: CommandTilesProps): ReactElement {
  const { width, fontScale } = useWindowDimensions();
  const isSingleRow = width / fontScale >= SINGLE_ROW_MIN_WIDTH;
  return (
    <View className={isSingleRow ? 'flex-row gap-2' : 'gap-2'}>
      {TILE_PAIRS.map((pair) => (
        <View key={pair.join()} className={`flex-row gap-2 ${isSingleRow ? 'flex-1' : ''}`}>
          {pair.map((type) => (
            <CommandTile
              key={type}
              type={type}
              state={getState(type)}
              onPress={() => onPress(type)}
            />
          ))}
        </View>
      ))}
    </View>
  );
}
