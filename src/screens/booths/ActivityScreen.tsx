import { SECOND_MS } from '@boothline/domain';
import type { ReactElement } from 'react';

import { ActivityRow } from '../../components/activity/ActivityRow';
import { CardList } from '../../components/layout/CardList';
import { ListSkeleton } from '../../components/layout/ListSkeleton';
import { QueryFallback } from '../../components/layout/QueryFallback';
import { Screen } from '../../components/layout/Screen';
import { EmptyState } from '../../components/ui/EmptyState';
import { Spinner } from '../../components/ui/Spinner';
import { useActivity } from '../../hooks/useActivity';
import { useServerNow } from '../../hooks/useNow';
import { useRefreshControl } from '../../hooks/useRefreshControl';
import { strings } from '../../locales/en';
import { formatDay } from '../../locales/format';
import type { RootScreenProps } from '../../navigation/routes';

const PAGE_SIZE = 30;

export function ActivityScreen({ route }: RootScreenProps<'Activity'>): ReactElement {
  const { items, error, isLoadingMore, loadMore } = useActivity(route.params.boothId, PAGE_SIZE);
  const now = useServerNow(10 * SECOND_MS);
  const refreshControl = useRefreshControl();

  return (
    <Screen>
      {error || !items ? (
        <QueryFallback error={error} skeleton={<ListSkeleton />} />
      ) : (
        <CardList
          items={items}
          getSectionTitle={({ createdAt }) => formatDay(createdAt, now)}
          renderRow={(entry) => <ActivityRow entry={entry} now={now} />}
          ListEmptyComponent={<EmptyState icon="list" {...strings.activity.empty} />}
          ListFooterComponent={isLoadingMore ? <Spinner /> : null}
          onEndReached={loadMore}
          refreshControl={refreshControl}
        />
      )}
    </Screen>
  );
}
