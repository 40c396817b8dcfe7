import type { GuestbookClip } from '@boothline/domain';
import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { Action } from '../../hooks/useAction';
import { useMediaExport } from '../../hooks/useMediaExport';
import { strings } from '../../locales/en';
import { formatVenueTime } from '../../locales/formatEvent';
import { useServices } from '../../providers/ServicesProvider';
import type { WithId } from '../../services/subscription';
import { FullScreenModal } from '../layout/FullScreenModal';
import { Spinner } from '../ui/Spinner';
import { ClipPlayer, PlaybackFailure } from './ClipPlayer';
import { DeleteMediaButton } from './DeleteMediaButton';
import { ExportStatus } from './ExportStatus';
import { MediaActions } from './MediaActions';

interface ClipViewerProps {
  clip: WithId<GuestbookClip>;
  timeZone: string;
  deleteClips: Action<string[]>;
  onClose(): void;
}

/** Plays one guestbook clip. It is open while mounted. */
export function ClipViewer({
  clip,
  timeZone,
  deleteClips,
  onClose,
}: ClipViewerProps): ReactElement {
  const { albums } = useServices();
  const mediaExport = useMediaExport();
  // Renewed only by Retry, because a new address restarts the playback.
  const url = useQuery({
    queryKey: ['clipUrl', clip.key],
    queryFn: () => albums.getMediaUrl(clip.key),
  });
  const renewUrl = (): void => void url.refetch();

  function renderPlayer(): ReactElement {
    if (url.isFetching) return <Spinner color="onAction" />;
    if (url.isError || url.data === undefined) return <PlaybackFailure onRetry={renewUrl} />;
    return <ClipPlayer clip={clip} url={url.data} onRetry={renewUrl} />;
  }

  return (
    <FullScreenModal
      title={strings.guestbook.kinds[clip.kind]}
      subtitle={formatVenueTime(clip.recordedAt, timeZone)}
      status={<ExportStatus mediaExport={mediaExport} />}
      actions={
        <>
          <MediaActions item={clip} mediaExport={mediaExport} />
          <DeleteMediaButton
            ids={[clip.id]}
            subject={strings.guestbook.thisClip}
            deleteMedia={deleteClips}
          />
        </>
      }
      onClose={onClose}
    >
      <View className="flex-1 justify-center">{renderPlayer()}</View>
    </FullScreenModal>
  );
}
