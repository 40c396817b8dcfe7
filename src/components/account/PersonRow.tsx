import type { ReactElement, ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { Avatar } from '../ui/Avatar';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';

interface PersonRowProps {
  email: string;
  detail: string;
  /** Shows an envelope in place of the avatar. */
  isInvited?: boolean;
  badge?: ReactNode;
  onPress?(): void;
}

export function PersonRow({
  email,
  detail,
  isInvited = false,
  badge,
  onPress,
}: PersonRowProps): ReactElement {
  return (
    <Pressable
      role={onPress ? 'button' : undefined}
      disabled={!onPress}
      onPress={() => onPress?.()}
      className="flex-row items-center gap-3 px-4 py-3 active:bg-muted"
    >
      {isInvited ? (
        <View className="h-11 w-11 items-center justify-center rounded-full bg-muted">
          <Icon name="mail" color="onMuted" />
        </View>
      ) : (
        <Avatar name={email.slice(0, email.lastIndexOf('@'))} />
      )}
      <View className="flex-1">
        <Text variant="bodyStrong" numberOfLines={1} ellipsizeMode="middle">
          {email}
        </Text>
        <Text variant="caption" color="secondary">
          {detail}
        </Text>
      </View>
      {badge}
      {onPress && <Icon name="ellipsis-horizontal" size={18} />}
    </Pressable>
  );
}
