import type { Event } from '@boothline/domain';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { useIsOwner } from '../../hooks/useSession';
import { strings } from '../../locales/en';
import type { HelpTopic } from '../../services/help/helpTopics';
import type { WithId } from '../../services/subscription';
import { GuideLink } from '../help/GuideLink';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import type { IconName } from '../ui/Icon';

interface AlbumPlaceholderProps {
  event: WithId<Event>;
  icon: IconName;
  helpTopic: HelpTopic;
  title: string;
  message: string;
}

/** The empty state of the gallery and the guestbook, unless the album being off is the reason. */
export function AlbumPlaceholder({
  event,
  helpTopic,
  ...emptyState
}: AlbumPlaceholderProps): ReactElement {
  const navigation = useNavigation();
  const isOwner = useIsOwner();
  if (event.albumEnabled) {
    return (
      <EmptyState {...emptyState}>
        <GuideLink topic={helpTopic} />
      </EmptyState>
    );
  }
  return (
    <EmptyState icon="eye-off" tone="neutral" {...strings.gallery.albumOff}>
      {isOwner && (
        <Button
          label={strings.eventForm.editTitle}
          variant="secondary"
          onPress={() => navigation.navigate('EditEvent', { eventId: event.id })}
        />
      )}
    </EmptyState>
  );
}
