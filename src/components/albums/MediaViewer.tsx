import { type ReactElement, type ReactNode, useEffect, useEffectEvent, useState } from 'react';
import { View } from 'react-native';

import type { Action } from '../../hooks/useAction';
import { useMediaExport } from '../../hooks/useMediaExport';
import { strings } from '../../locales/en';
import type { MediaItem } from '../../services/albums/mediaSharing';
import type { WithId } from '../../services/subscription';
import { FullScreenModal } from '../layout/FullScreenModal';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { ErrorNotice } from '../ui/Notice';
import { Text } from '../ui/Text';
import { DeleteMediaButton } from './DeleteMediaButton';
import { ExportStatus } from './ExportStatus';
import { MediaActions } from './MediaActions';

interface MediaViewerProps {
  item: WithId<MediaItem>;
  title: string;
  subtitle: string;
  /** Belongs to the list, which outlives its items. */
  deleteMedia: Action<string[]>;
  onClose(): void;
  children: ReactNode;
}

/**
 * Not a `ConfirmSheet`: a deletion can unmount the viewer, and iOS leaves a modal on the screen if
 * it is dismissed while it presents another.
 */
function DeleteConfirmation({
  item,
  deleteMedia,
  onClose,
}: Pick<MediaViewerProps, 'item' | 'deleteMedia' | 'onClose'>): ReactElement {
  const subject = 'takenAt' in item ? strings.gallery.thisPhoto : strings.guestbook.thisClip;
  return (
    <Card role="alert" className="gap-3">
      <View className="gap-1">
        <Text role="heading" variant="heading">
          {strings.gallery.deleteTitle(subject)}
        </Text>
        <Text color="secondary">{strings.gallery.deleteMessage}</Text>
      </View>
      <ErrorNotice error={deleteMedia.error} />
      <Button
        label={strings.gallery.deleteConfirm(subject)}
        variant="destructive"
        isLoading={deleteMedia.isRunning}
        onPress={() => deleteMedia.run([item.id])}
      />
      <Button label={strings.common.cancel} variant="secondary" onPress={onClose} />
    </Card>
  );
}

/** The full-screen frame of a photo or clip, with Share, Save and Delete for `item`. */
export function MediaViewer({ item, deleteMedia, ...modalProps }: MediaViewerProps): ReactElement {
  const mediaExport = useMediaExport();
  const [confirmingId, setConfirmingId] = useState<string | null>(null);
  if (confirmingId !== null && confirmingId !== item.id) setConfirmingId(null);

  const resetExport = useEffectEvent(() => mediaExport.reset());
  useEffect(() => resetExport(), [item.id]);

  function openConfirmation(): void {
    deleteMedia.reset();
    setConfirmingId(item.id);
  }

  return (
    <FullScreenModal
      {...modalProps}
      status={
        confirmingId === null ? (
          <ExportStatus mediaExport={mediaExport} />
        ) : (
          <DeleteConfirmation
            item={item}
            deleteMedia={deleteMedia}
            onClose={() => setConfirmingId(null)}
          />
        )
      }
      actions={
        <>
          <MediaActions item={item} mediaExport={mediaExport} />
          <DeleteMediaButton onPress={openConfirmation} />
        </>
      }
    />
  );
}
