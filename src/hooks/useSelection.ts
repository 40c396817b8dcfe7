import { useIsFocused } from '@react-navigation/native';
import { useCallback, useState } from 'react';

import { playTapHaptic } from '../services/haptics';
import { useBackButton } from './useBackButton';

export interface Selection {
  isActive: boolean;
  selectedIds: ReadonlySet<string>;
  /** Also starts the selection mode. It keeps its identity between renders. */
  toggleItem(id: string): void;
  selectItems(ids: string[]): void;
  end(): void;
}

const NO_IDS: ReadonlySet<string> = new Set();

/** The selection mode of a list, which Android's back button ends. */
export function useSelection(): Selection {
  const [selectedIds, setSelectedIds] = useState<ReadonlySet<string> | null>(null);
  const end = (): void => setSelectedIds(null);
  useBackButton(end, useIsFocused() && selectedIds !== null);

  const toggleItem = useCallback((id: string): void => {
    playTapHaptic();
    setSelectedIds((previousIds) => {
      const ids = new Set(previousIds);
      if (!ids.delete(id)) ids.add(id);
      return ids;
    });
  }, []);

  return {
    isActive: selectedIds !== null,
    selectedIds: selectedIds ?? NO_IDS,
    toggleItem,
    selectItems: (ids) => setSelectedIds(new Set(ids)),
    end,
  };
}
