import { useNavigation } from '@react-navigation/native';
import { FlashList, type ListRenderItem } from '@shopify/flash-list';
import { memo, type ReactElement, useCallback, useMemo, useState } from 'react';

import { useRefreshControl } from '../../hooks/useRefreshControl';
import { strings } from '../../locales/en';
import {
  type FleetEntry,
  type FleetFilter,
  matchesFilter,
  needsAttention,
  searchByName,
} from '../../services/booths/fleetFilter';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { AttentionPanel } from './AttentionPanel';
import { BoothCard } from './BoothCard';
import { FleetToolbar } from './FleetToolbar';

/** The bottom padding lets the last card scroll clear of the floating button. */
const CONTENT_STYLE = { paddingHorizontal: 20, paddingBottom: 80 };

/** The attention panel, the search field, the status chips and the cards that match them. */
export const FleetList = memo(function FleetList({
  entries,
}: {
  entries: FleetEntry[];
}): ReactElement {
  const navigation = useNavigation();
  const refreshControl = useRefreshControl();
  const [filter, setFilter] = useState<FleetFilter>('all');
  const [searchText, setSearchText] = useState<string | null>(null);

  const foundEntries = useMemo(
    () => searchByName(entries, searchText ?? ''),
    [entries, searchText],
  );
  const visibleEntries = foundEntries.filter((entry) => matchesFilter(entry, filter));

  const openBooth = useCallback(
    (boothId: string) => navigation.navigate('BoothDetail', { boothId }),
    [navigation],
  );
  const renderItem = useCallback<ListRenderItem<FleetEntry>>(
    ({ item }) => <BoothCard boothId={item.id} status={item.status} onPress={openBooth} />,
    [openBooth],
  );

  function showAllBooths(): void {
    setFilter('all');
    setSearchText(null);
  }

  const [firstIssue, ...otherIssues] = entries.filter(needsAttention);
  const header = (
    <>
      {firstIssue && searchText === null && (
        <AttentionPanel
          entries={[firstIssue, ...otherIssues]}
          onOpenBooth={openBooth}
          onShowAll={() => setFilter('attention')}
        />
      )}
      <FleetToolbar
        entries={foundEntries}
        filter={filter}
        searchText={searchText}
        onFilterChange={setFilter}
        onSearchTextChange={setSearchText}
      />
    </>
  );
  const noMatch = (
    <EmptyState
      icon="search"
      tone="neutral"
      title={strings.fleet.noMatchTitle}
      message={strings.fleet.noMatchMessage}
    >
      <Button variant="secondary" label={strings.fleet.showAll} onPress={showAllBooths} />
    </EmptyState>
  );

  return (
    <FlashList
      data={visibleEntries}
      renderItem={renderItem}
      keyExtractor={(entry) => entry.id}
      ListHeaderComponent={header}
      ListEmptyComponent={noMatch}
      contentContainerStyle={CONTENT_STYLE}
      // Anchoring would hide a booth that moves to the top of the list.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      refreshControl={refreshControl}
    />
  );
});
