import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';

import { strings } from '../../locales/en';
import {
  FLEET_FILTERS,
  type FleetEntry,
  type FleetFilter,
  matchesFilter,
} from '../../services/booths/fleetFilter';
import { Chip } from '../ui/Chip';
import { IconButton } from '../ui/IconButton';
import { TextField } from '../ui/TextField';

interface FleetToolbarProps {
  /** The booths that match the search, which the chips count. */
  entries: FleetEntry[];
  filter: FleetFilter;
  /** Null while the search field is closed. */
  searchText: string | null;
  /** Undefined when there is nothing to select. */
  onSelectStart: (() => void) | undefined;
  onFilterChange(filter: FleetFilter): void;
  onSearchTextChange(searchText: string | null): void;
}

export function FleetToolbar({
  entries,
  filter,
  searchText,
  onSelectStart,
  onFilterChange,
  onSearchTextChange,
}: FleetToolbarProps): ReactElement {
  const chips = FLEET_FILTERS.map((value) => ({
    value,
    count: entries.filter((entry) => matchesFilter(entry, value)).length,
  })).filter(({ value, count }) => count > 0 || value === filter || value === 'all');

  return (
    <View className="-mx-5 gap-1 pb-2">
      {searchText !== null && (
        <View className="flex-row items-center gap-2 px-5">
          <View className="flex-1">
            <TextField
              variant="search"
              icon="search"
              label={strings.fleet.search}
              placeholder={strings.fleet.search}
              value={searchText}
              onChangeText={onSearchTextChange}
              autoFocus
              autoCorrect={false}
              enterKeyHint="search"
            />
          </View>
          <IconButton
            icon="close"
            label={strings.fleet.closeSearch}
            onPress={() => onSearchTextChange(null)}
          />
        </View>
      )}
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerClassName="items-center gap-2 px-5"
      >
        {searchText === null && (
          <IconButton
            icon="search"
            label={strings.fleet.search}
            onPress={() => onSearchTextChange('')}
          />
        )}
        {onSelectStart && (
          <IconButton icon="checkmark-done" label={strings.bulk.select} onPress={onSelectStart} />
        )}
        <View role="radiogroup" className="flex-row gap-2">
          {chips.map(({ value, count }) => (
            <Chip
              key={value}
              label={`${strings.fleet.filters[value]} ${count}`}
              isSelected={value === filter}
              onPress={() => onFilterChange(value)}
            />
          ))}
        </View>
      </ScrollView>
    </View>
  );
}
