import type { ReactElement } from 'react';

import { useIsAppOffline } from '../../hooks/useConnection';
import type { MediaExport } from '../../hooks/useMediaExport';
import { strings } from '../../locales/en';
import { canSaveToLibrary, type MediaItem } from '../../services/albums/mediaSharing';
import { ToolbarButton } from '../ui/ToolbarButton';

interface MediaActionsProps {
  item: MediaItem;
  mediaExport: MediaExport;
}

/** Share and Save, or Download for a clip that the photo library does not take. */
export function MediaActions({ item, mediaExport }: MediaActionsProps): ReactElement {
  const isOffline = useIsAppOffline();
  const canSave = canSaveToLibrary(item);
  return (
    <>
      <ToolbarButton
        icon={canSave ? 'share-outline' : 'download-outline'}
        label={canSave ? strings.gallery.share : strings.guestbook.download}
        isLoading={mediaExport.runningKind === 'share'}
        isDisabled={isOffline}
        onPress={() => mediaExport.shareItem(item)}
      />
      {canSave && (
        <ToolbarButton
          icon="download-outline"
          label={'takenAt' in item ? strings.common.save : strings.guestbook.download}
          isLoading={mediaExport.runningKind === 'save'}
          isDisabled={isOffline}
          onPress={() => mediaExport.saveItems([item])}
        />
      )}
    </>
  );
}
