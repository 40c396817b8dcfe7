import type { ReactElement } from 'react';
import { Pressable } from 'react-native';

import { useOpenHelpTarget } from '../../hooks/useOpenHelpTarget';
import { strings } from '../../locales/en';
import { HELP_TOPICS, type HelpTopic } from '../../services/help/helpTopics';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';

interface GuideLinkProps {
  topic: HelpTopic;
  /** Gives up the spacing around it, to sit directly below a notice. */
  isInline?: boolean;
  /** Called before the guide opens, to close a sheet that would cover it. */
  onOpen?(): void;
}

/** Leads from an error or an empty state to the guide that helps. */
export function GuideLink({ topic, isInline = false, onOpen }: GuideLinkProps): ReactElement {
  const openTarget = useOpenHelpTarget();
  const label = strings.help.topics[topic];
  return (
    <Pressable
      role="link"
      aria-label={label}
      onPress={() => {
        onOpen?.();
        openTarget(HELP_TOPICS[topic]);
      }}
      className={`min-h-11 flex-row items-center gap-2 active:opacity-70 ${isInline ? '-my-2.5 self-start px-3' : 'self-center px-2'}`}
    >
      <Icon name="book-outline" color="primary" size={17} />
      <Text variant="captionStrong" color="primary" className="shrink">
        {label}
      </Text>
    </Pressable>
  );
}
