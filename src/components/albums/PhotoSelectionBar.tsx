import type { Photo } from '@boothline/domain';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { Action } from '../../hooks/useAction';
import { useIsAppOffline } from '../../hooks/useConnection';
import { useMediaExport } from '../../hooks/useMediaExport';
import type { Selection } from '../../hooks/useSelection';
import { strings } from '../../locales/en';
import type { WithId } from '../../services/subscription';
import { SelectionBar } from '../layout/SelectionBar';
import { ConfirmSheet } from '../ui/ConfirmSheet';
import { ToolbarButton } from '../ui/ToolbarButton';
import { DeleteMediaButton } from './DeleteMediaButton';
import { ExportStatus } from './ExportStatus';

interface PhotoSelectionBarProps {
  photos: WithId<Photo>[];
  selection: Selection;
  deletePhotos: Action<string[]>;
}

/** Save and Delete for the selected photos. Mounted while the selection mode is on. */
export function PhotoSelectionBar({
  photos,
  selection,
  deletePhotos,
}: PhotoSelectionBarProps): ReactElement {
  const insets = useSafeAreaInsets();
  const isOffline = useIsAppOffline();
  const mediaExport = useMediaExport();
  const selectedPhotos = photos.filter(({ id }) => selection.selectedIds.has(id));
  // Fixed at the tap, so that a change to the list cannot change what is being confirmed.
  const [confirmingIds, setConfirmingIds] = useState<string[] | null>(null);
  const subject = strings.gallery.photoCount(confirmingIds?.length ?? 0);

  function openConfirmation(): void {
    deletePhotos.reset();
    setConfirmingIds(selectedPhotos.map(({ id }) => id));
  }

  return (
    <View className="absolute inset-x-5 gap-2" style={{ bottom: insets.bottom + 12 }}>
      <ExportStatus mediaExport={mediaExport} />
      <SelectionBar count={selectedPhotos.length} onClose={selection.end}>
        <ToolbarButton
          icon="download-outline"
          label={strings.common.save}
          isLoading={mediaExport.runningKind === 'save'}
          isDisabled={isOffline || selectedPhotos.length === 0}
          onPress={() => mediaExport.saveItems(selectedPhotos)}
        />
        <DeleteMediaButton isDisabled={selectedPhotos.length === 0} onPress={openConfirmation} />
      </SelectionBar>
      {confirmingIds && (
        <ConfirmSheet
          isOpen
          icon="trash"
          title={strings.gallery.deleteTitle(subject)}
          message={strings.gallery.deleteMessage}
          confirmLabel={strings.gallery.deleteConfirm(subject)}
          isDestructive
          isLoading={deletePhotos.isRunning}
          error={deletePhotos.error}
          onConfirm={() => deletePhotos.run(confirmingIds, selection.end)}
          onClose={() => setConfirmingIds(null)}
        />
      )}
    </View>
  );
}
