import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import type { ColorToken } from '../../theme/palette';
import { Avatar } from '../ui/Avatar';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';

const ROW_CLASS_NAME = 'flex-row items-center gap-3 px-4 py-3';

interface PersonRowProps {
  email: string;
  detail: string;
  detailColor?: ColorToken;
  /** Shows an envelope in place of the avatar. */
  isInvited?: boolean;
  onPress?(): void;
}

export function PersonRow({
  email,
  detail,
  detailColor = 'secondary',
  isInvited = false,
  onPress,
}: PersonRowProps): ReactElement {
  const content = (
    <>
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
        <Text variant="caption" color={detailColor}>
          {detail}
        </Text>
      </View>
    </>
  );

  if (!onPress) {
    return (
      <View accessible className={ROW_CLASS_NAME}>
        {content}
      </View>
    );
  }
  return (
    <Pressable
      role="button"
      onPress={() => onPress()}
      className={`${ROW_CLASS_NAME} active:bg-muted`}
    >
      {content}
      <Icon name="ellipsis-horizontal" size={18} />
    </Pressable>
  );
}
