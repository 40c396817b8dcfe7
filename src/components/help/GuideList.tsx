import { type GuideId, GUIDES } from '@boothline/domain/src/help';
import type { ReactElement } from 'react';

import { useOpenHelpTarget } from '../../hooks/useOpenHelpTarget';
import { ListGroup, ListRow } from '../ui/List';
import { GUIDE_ICONS } from './guideIcons';

export function GuideList({
  title,
  guideIds,
}: {
  title: string;
  guideIds: GuideId[];
}): ReactElement {
  const openTarget = useOpenHelpTarget();
  return (
    <ListGroup title={title}>
      {guideIds.map((guideId) => (
        <ListRow
          key={guideId}
          icon={GUIDE_ICONS[guideId]}
          tone="primary"
          title={GUIDES[guideId].title}
          detail={GUIDES[guideId].summary}
          onPress={() => openTarget({ guideId })}
        />
      ))}
    </ListGroup>
  );
}
