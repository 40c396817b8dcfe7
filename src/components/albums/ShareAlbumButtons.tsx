import { type Album, type Event, getShareStatus } from '@boothline/domain';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useSetSharing, useShareLink } from '../../hooks/useAlbum';
import { useIsAppOffline } from '../../hooks/useConnection';
import { useIsOwner } from '../../hooks/useSession';
import { strings } from '../../locales/en';
import type { WithId } from '../../services/subscription';
import { Button } from '../ui/Button';
import { IconButton } from '../ui/IconButton';
import { ErrorNotice } from '../ui/Notice';

interface ShareAlbumButtonsProps {
  event: WithId<Event>;
  /** Undefined until loaded. */
  album: Album | null | undefined;
  now: number;
}

/** Shares the link in one tap, creating it first if need be. Staff get only an existing link. */
export function ShareAlbumButtons({
  event,
  album,
  now,
}: ShareAlbumButtonsProps): ReactElement | null {
  const navigation = useNavigation();
  const isOwner = useIsOwner();
  const isOffline = useIsAppOffline();
  const setSharing = useSetSharing(event.id);
  const shareLink = useShareLink(event.name);
  const status = getShareStatus(album ?? null, now);
  if (!event.albumEnabled || (!isOwner && status !== 'shared')) return null;

  const openLinkScreen = (): void => navigation.navigate('AlbumLink', { eventId: event.id });

  function shareAlbum(): void {
    if (status === 'expired') return openLinkScreen();
    if (album?.shareUrl) return shareLink(album.shareUrl);
    setSharing.run({ shareEnabled: true, expiresAt: null }, (url) => url && shareLink(url));
  }

  return (
    <>
      <View className="flex-row gap-2">
        <View className="flex-1">
          <Button
            icon={status === 'expired' ? 'time-outline' : 'share-outline'}
            label={status === 'expired' ? strings.albumLink.renew : strings.albumLink.shareAlbum}
            isLoading={setSharing.isRunning}
            // Until the album has loaded, a tap could replace its expiry date.
            isDisabled={album === undefined || (isOffline && status !== 'shared')}
            onPress={shareAlbum}
          />
        </View>
        <IconButton
          variant="raisedLarge"
          icon="qr-code-outline"
          label={strings.albumLink.open}
          onPress={openLinkScreen}
        />
      </View>
      <ErrorNotice error={setSharing.error} />
    </>
  );
}
