import type { Photo } from '@boothline/domain';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { Action } from '../../hooks/useAction';
import { useIsOffline } from '../../hooks/useConnection';
import { useMediaExport } from '../../hooks/useMediaExport';
import type { Selection } from '../../hooks/useSelection';
import { strings } from '../../locales/en';
import type { WithId } from '../../services/subscription';
import { SelectionBar } from '../layout/SelectionBar';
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
  const isOffline = useIsOffline();
  const mediaExport = useMediaExport();
  const selectedPhotos = photos.filter(({ id }) => selection.selectedIds.has(id));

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
        <DeleteMediaButton
          ids={selectedPhotos.map(({ id }) => id)}
          subject={strings.gallery.photoCount(selectedPhotos.length)}
          deleteMedia={deletePhotos}
          onDeleted={selection.end}
        />
      </SelectionBar>
    </View>
  );
}
