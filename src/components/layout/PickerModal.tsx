import { type ReactElement, type ReactNode, useState } from 'react';
import { Modal, View } from 'react-native';
import { SafeAreaProvider, SafeAreaView } from 'react-native-safe-area-context';

import { useCloseOnBlur } from '../../hooks/useCloseOnBlur';
import { strings } from '../../locales/en';
import { searchByName } from '../../services/booths/fleetFilter';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { Text } from '../ui/Text';
import { TextField } from '../ui/TextField';
import { CardList } from './CardList';

/** A shorter list fits one screen and needs no search. */
const SEARCH_MIN_ITEM_COUNT = 9;

interface PickerModalProps<Item> {
  title: string;
  items: Item[];
  /** Shown when there are no `items` at all. */
  emptyState?: ReactNode;
  renderRow(item: Item): ReactElement;
  onClose(): void;
}

/** A searchable list on a full-height sheet. It is open while mounted. */
export function PickerModal<Item extends { id: string; name: string }>({
  title,
  items,
  emptyState,
  renderRow,
  onClose,
}: PickerModalProps<Item>): ReactElement {
  const [searchText, setSearchText] = useState('');
  useCloseOnBlur(onClose);
  const noMatch = (
    <EmptyState
      icon="search"
      tone="neutral"
      title={strings.common.noMatchTitle}
      message={strings.common.noMatchMessage}
    />
  );

  return (
    <Modal
      aria-label={title}
      presentationStyle="pageSheet"
      animationType="slide"
      allowSwipeDismissal
      onRequestClose={onClose}
    >
      <SafeAreaProvider>
        <SafeAreaView edges={['top']} className="flex-1 bg-background">
          <View className="gap-2 px-5 pb-1 pt-3">
            <View className="flex-row items-center justify-between">
              <Text role="heading" variant="figure">
                {title}
              </Text>
              <Button variant="link" label={strings.common.done} onPress={onClose} />
            </View>
            {items.length >= SEARCH_MIN_ITEM_COUNT && (
              <TextField
                variant="search"
                icon="search"
                label={strings.common.search}
                placeholder={strings.common.search}
                value={searchText}
                onChangeText={setSearchText}
                autoCorrect={false}
              />
            )}
          </View>
          <CardList
            items={searchByName(items, searchText)}
            renderRow={renderRow}
            ListEmptyComponent={items.length === 0 ? <>{emptyState}</> : noMatch}
          />
        </SafeAreaView>
      </SafeAreaProvider>
    </Modal>
  );
}
