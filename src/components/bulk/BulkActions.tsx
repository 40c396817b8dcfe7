import { SEND_TEMPLATE_MAX_BOOTH_COUNT } from '@boothline/domain';
import { useNavigation } from '@react-navigation/native';
import { type ReactElement, type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { useIsAppOffline } from '../../hooks/useConnection';
import type { Selection } from '../../hooks/useSelection';
import { strings } from '../../locales/en';
import { SelectionBar } from '../layout/SelectionBar';
import { TemplatePicker } from '../templates/TemplatePicker';
import { Button } from '../ui/Button';
import type { IconName } from '../ui/Icon';
import { ListGroup, ListRow } from '../ui/List';
import { Notice } from '../ui/Notice';
import { ToolbarButton } from '../ui/ToolbarButton';

const text = strings.bulk;
const MAX_BOOTH_COUNT = SEND_TEMPLATE_MAX_BOOTH_COUNT;

interface BulkActions {
  actions: { icon: IconName; label: string; onPress(): void }[];
  /** The template picker, while it is open. */
  picker: ReactNode;
}

function useBulkActions(boothIds: string[]): BulkActions {
  const navigation = useNavigation();
  const [isPicking, setIsPicking] = useState(false);
  return {
    actions: [
      {
        icon: 'power',
        label: text.command,
        onPress: () => navigation.navigate('BulkCommand', { boothIds }),
      },
      {
        icon: 'chatbubble-ellipses',
        label: text.message,
        onPress: () => navigation.navigate('BulkMessage', { boothIds }),
      },
      { icon: 'color-palette', label: text.template, onPress: () => setIsPicking(true) },
    ],
    picker: isPicking && (
      <TemplatePicker
        onSelect={(templateId) => navigation.navigate('SendTemplate', { templateId, boothIds })}
        onClose={() => setIsPicking(false)}
      />
    ),
  };
}

/** Leads from an event to an action on all of its booths. */
export function BulkLinks({ boothIds }: { boothIds: string[] }): ReactElement {
  const { actions, picker } = useBulkActions(boothIds);
  return (
    <>
      <ListGroup title={text.allBooths}>
        {actions.map(({ icon, label, onPress }) => (
          <ListRow key={label} icon={icon} tone="primary" title={label} onPress={onPress} />
        ))}
      </ListGroup>
      {picker}
    </>
  );
}

interface BoothSelectionBarProps {
  /** The selected booths. */
  boothIds: string[];
  /** The booths that match the search and the filter. */
  visibleIds: string[];
  selection: Selection;
}

export function BoothSelectionBar({
  boothIds,
  visibleIds,
  selection,
}: BoothSelectionBarProps): ReactElement {
  const { actions, picker } = useBulkActions(boothIds);
  const isOffline = useIsAppOffline();
  const isOverLimit = boothIds.length > MAX_BOOTH_COUNT;
  const canSelectAll =
    visibleIds.length <= MAX_BOOTH_COUNT && visibleIds.some((id) => !selection.selectedIds.has(id));

  return (
    <View pointerEvents="box-none" className="absolute inset-x-4 bottom-3 gap-2">
      {isOverLimit && (
        <Notice tone="warning" icon="warning" title={text.tooMany(MAX_BOOTH_COUNT)} />
      )}
      {canSelectAll && (
        <View className="self-start rounded-xl shadow-lg">
          <Button
            variant="tinted"
            label={text.selectAll(visibleIds.length)}
            onPress={() => selection.selectItems([...boothIds, ...visibleIds])}
          />
        </View>
      )}
      <SelectionBar count={boothIds.length} onClose={selection.end}>
        {actions.map((action) => (
          <ToolbarButton
            key={action.label}
            {...action}
            isDisabled={isOffline || isOverLimit || boothIds.length === 0}
          />
        ))}
      </SelectionBar>
      {picker}
    </View>
  );
}
