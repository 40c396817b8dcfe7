import { useNavigation } from '@react-navigation/native';
import { FlashList, type ListRenderItem } from '@shopify/flash-list';
import { memo, type ReactElement, useCallback, useMemo, useState } from 'react';
import { View } from 'react-native';

import { useIsAppOffline } from '../../hooks/useConnection';
import { useRefreshControl } from '../../hooks/useRefreshControl';
import { useSelection } from '../../hooks/useSelection';
import { useIsOwner } from '../../hooks/useSession';
import { strings } from '../../locales/en';
import {
  type FleetEntry,
  type FleetFilter,
  matchesFilter,
  needsAttention,
  searchByName,
} from '../../services/booths/fleetFilter';
import { BoothSelectionBar } from '../bulk/BulkActions';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { IconButton } from '../ui/IconButton';
import { AttentionPanel } from './AttentionPanel';
import { BoothCard } from './BoothCard';
import { FleetToolbar } from './FleetToolbar';

/** The bottom padding lets the last card scroll clear of the selection bar. */
const CONTENT_STYLE = { paddingHorizontal: 20, paddingBottom: 132 };

/** The attention panel, the search field, the status chips, the cards and their selection. */
export const FleetList = memo(function FleetList({
  entries,
}: {
  entries: FleetEntry[];
}): ReactElement {
  const navigation = useNavigation();
  const refreshControl = useRefreshControl();
  const isOwner = useIsOwner();
  const isOffline = useIsAppOffline();
  const selection = useSelection();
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
  const renderItem: ListRenderItem<FleetEntry> = ({ item }) => (
    <BoothCard
      boothId={item.id}
      status={item.status}
      isSelected={selection.isActive ? selection.selectedIds.has(item.id) : undefined}
      onPress={selection.isActive ? selection.toggleItem : openBooth}
      onLongPress={selection.toggleItem}
    />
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
        onSelectStart={
          entries.length > 1 && !selection.isActive ? () => selection.selectItems([]) : undefined
        }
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
    <>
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
      {selection.isActive ? (
        <BoothSelectionBar
          boothIds={entries.map(({ id }) => id).filter((id) => selection.selectedIds.has(id))}
          visibleIds={visibleEntries.map(({ id }) => id)}
          selection={selection}
        />
      ) : (
        isOwner &&
        !isOffline && (
          <View className="absolute bottom-4 right-5">
            <IconButton
              variant="floating"
              icon="add"
              label={strings.fleet.addBooth}
              onPress={() => navigation.navigate('AddBooth', {})}
            />
          </View>
        )
      )}
    </>
  );
});
