import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { useActivity } from '../../hooks/useActivity';
import { strings } from '../../locales/en';
import { ListGroup, ListRow } from '../ui/List';
import { ActivityRow } from './ActivityRow';

const RECENT_COUNT = 3;

/** A booth's latest commands and alerts, and the way to all of them. */
export function RecentActivity({ boothId, now }: { boothId: string; now: number }): ReactElement {
  const navigation = useNavigation();
  const { items } = useActivity(boothId, RECENT_COUNT);
  return (
    <ListGroup title={strings.activity.title}>
      {items?.map((entry) => (
        <ActivityRow key={entry.id} entry={entry} now={now} />
      ))}
      {items?.length === 0 ? (
        <ListRow icon="list" title={strings.activity.empty.title} />
      ) : (
        <ListRow
          title={strings.activity.showAll}
          onPress={() => navigation.navigate('Activity', { boothId })}
        />
      )}
    </ListGroup>
  );
}
