import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import { useAnnouncement } from '../../hooks/useAnnouncement';
import { strings } from '../../locales/en';
import { formatError } from '../../locales/format';
import { type Tone, TONES } from '../../theme/tones';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface NoticeProps {
  tone: Tone;
  icon: IconName;
  title: string;
  message?: string;
  /** A button at the notice's end. */
  action?: { label: string; onPress(): void };
}

/** A tinted message, which screen readers announce when it appears. */
export function Notice({ tone, icon, title, message, action }: NoticeProps): ReactElement {
  const { color, tintClassName } = TONES[tone];
  useAnnouncement(message ? `${title}. ${message}` : title);
  return (
    <View
      className={`flex-row gap-2.5 rounded-xl px-3 py-2.5 ${tintClassName} ${action ? 'items-center' : ''}`}
    >
      <Icon name={icon} color={color} size={18} />
      <View className="flex-1">
        <Text variant="captionStrong" color={color}>
          {title}
        </Text>
        {message ? (
          <Text variant="caption" color={color}>
            {message}
          </Text>
        ) : null}
      </View>
      {action && (
        <Pressable
          role="button"
          onPress={() => action.onPress()}
          className="-my-2.5 -mr-3 min-h-11 min-w-11 justify-center px-3 active:opacity-70"
        >
          <Text variant="bodyStrong" color={color} className="underline">
            {action.label}
          </Text>
        </Pressable>
      )}
    </View>
  );
}

/** Shows a failed action's error, and nothing without one. */
export function ErrorNotice({ error }: { error: Error | null }): ReactElement | null {
  return error && <Notice tone="danger" icon="alert-circle" title={formatError(error)} />;
}

/** Tells staff why a screen's settings are read-only. */
export function OwnerOnlyNotice(): ReactElement {
  return <Notice tone="neutral" icon="lock-closed" title={strings.common.ownerOnly} />;
}
