import type { Answer, AnswerSource } from '@boothline/domain';
import { parseHelpLink } from '@boothline/domain/src/help';
import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import { useOpenHelpTarget } from '../../hooks/useOpenHelpTarget';
import { strings } from '../../locales/en';
import { formatTime } from '../../locales/format';
import { useServices } from '../../providers/ServicesProvider';
import { Card } from '../ui/Card';
import { Icon, type IconName } from '../ui/Icon';
import { Text } from '../ui/Text';
import { HelpMarkdown } from './HelpMarkdown';

const ORIGIN_ICONS: Record<Answer['origin'], IconName> = {
  guides: 'book',
  fleet: 'camera',
  model: 'sparkles',
  none: 'chatbubble-ellipses',
};

/** Renders nothing for a guide that this version of the app lacks. */
function SourceLink({ title, href }: AnswerSource): ReactElement | null {
  const openTarget = useOpenHelpTarget();
  const target = parseHelpLink(href);
  if (target === null) return null;
  return (
    <Pressable
      role="button"
      aria-label={title}
      onPress={() => openTarget(target)}
      className="min-h-11 max-w-full justify-center active:opacity-70"
    >
      <View className="flex-row items-center gap-1.5 rounded-full bg-primaryTint px-3 py-2">
        <Icon
          name={'boothId' in target ? 'camera-outline' : 'book-outline'}
          color="primary"
          size={16}
        />
        <Text variant="captionStrong" color="primary" numberOfLines={1} className="shrink">
          {title}
        </Text>
      </View>
    </Pressable>
  );
}

export function AnswerCard({ answer }: { answer: Answer & { createdAt: number } }): ReactElement {
  const { deviceClock } = useServices();
  const { origin, text, sources, createdAt } = answer;
  return (
    <Card className="gap-2">
      <View className="flex-row items-center gap-1.5">
        <Icon name={ORIGIN_ICONS[origin]} size={14} />
        <Text variant="label" color="secondary" className="flex-1">
          {strings.assistant.origins[origin](formatTime(createdAt, deviceClock.now()))}
        </Text>
      </View>
      <HelpMarkdown text={text} sources={sources} />
      {sources.length > 0 && (
        <View className="-mb-1 flex-row flex-wrap gap-x-2">
          {sources.map((source) => (
            <SourceLink key={source.href} {...source} />
          ))}
        </View>
      )}
    </Card>
  );
}
