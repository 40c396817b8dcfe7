import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useAnnouncement } from '../../hooks/useAnnouncement';
import { Icon } from './Icon';
import { Text } from './Text';

/** One line that says whether something is still under way or done. */
export function StatusLine({ text, isDone }: { text: string; isDone: boolean }): ReactElement {
  useAnnouncement(text);
  return (
    <View className="flex-row items-center gap-2">
      <Icon
        name={isDone ? 'checkmark-circle' : 'time'}
        color={isDone ? 'success' : 'primary'}
        size={18}
      />
      <Text variant="caption" color="secondary" className="flex-1">
        {text}
      </Text>
    </View>
  );
}
