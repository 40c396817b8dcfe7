import type { GuestbookClip } from '@boothline/domain';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { Action } from '../../hooks/useAction';
import { useClipUrl } from '../../hooks/useAlbum';
import { strings } from '../../locales/en';
import { formatVenueTime } from '../../locales/formatEvent';
import type { WithId } from '../../services/subscription';
import { Spinner } from '../ui/Spinner';
import { ClipPlayer, PlaybackFailure } from './ClipPlayer';
import { MediaViewer } from './MediaViewer';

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
  const url = useClipUrl(clip.key);
  const renewUrl = (): void => void url.refetch();

  function renderPlayer(): ReactElement {
    if (url.isFetching) return <Spinner color="onAction" />;
    if (url.isError || url.data === undefined) return <PlaybackFailure onRetry={renewUrl} />;
    return <ClipPlayer clip={clip} url={url.data} onRetry={renewUrl} />;
  }

  return (
    <MediaViewer
      item={clip}
      title={strings.guestbook.kinds[clip.kind]}
      subtitle={formatVenueTime(clip.recordedAt, timeZone)}
      deleteMedia={deleteClips}
      onClose={onClose}
    >
      <View className="flex-1 justify-center">{renderPlayer()}</View>
    </MediaViewer>
  );
}
