import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useRunOutTime } from '../../hooks/useRunOutTime';
import { strings } from '../../locales/en';
import { TONES } from '../../theme/tones';
import { ALERT_STYLES } from '../alerts/alertStyles';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';

interface CardWarningProps {
  type: keyof typeof ALERT_STYLES;
  text: string;
}

/** One tinted line on a booth's card. Unlike a `Notice`, it is not announced. */
export function CardWarning({ type, text }: CardWarningProps): ReactElement {
  const { icon, tone } = ALERT_STYLES[type];
  const { color, tintClassName } = TONES[tone];
  return (
    <View className={`flex-row items-center gap-2 rounded-xl px-3 py-2 ${tintClassName}`}>
      <Icon name={icon} color={color} size={17} />
      <Text variant="captionStrong" color={color} numberOfLines={2} className="flex-1">
        {text}
      </Text>
    </View>
  );
}

export function RunOutWarning({ boothId }: { boothId: string }): ReactElement | null {
  const time = useRunOutTime(boothId);
  if (time === null) return null;
  return <CardWarning type="paperRunOut" text={strings.forecast.runsOut(time)} />;
}
