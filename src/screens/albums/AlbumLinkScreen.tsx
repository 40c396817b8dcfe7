import { type Album, type Event, getShareStatus, MINUTE_MS } from '@boothline/domain';
import { setStringAsync } from 'expo-clipboard';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { AlbumLinkSettings } from '../../components/albums/AlbumLinkSettings';
import { QrCode } from '../../components/albums/QrCode';
import { EventLoader } from '../../components/events/EventLoader';
import { ListSkeleton } from '../../components/layout/ListSkeleton';
import { QueryFallback } from '../../components/layout/QueryFallback';
import { Screen, ScreenContent } from '../../components/layout/Screen';
import { Button } from '../../components/ui/Button';
import { Card } from '../../components/ui/Card';
import { EmptyState } from '../../components/ui/EmptyState';
import { ErrorNotice, Notice } from '../../components/ui/Notice';
import { Text } from '../../components/ui/Text';
import { useAlbum, useSetSharing, useShareLink } from '../../hooks/useAlbum';
import { useIsAppOffline } from '../../hooks/useConnection';
import { useServerNow } from '../../hooks/useNow';
import { useIsOwner } from '../../hooks/useSession';
import { strings } from '../../locales/en';
import { formatDate } from '../../locales/format';
import type { RootScreenProps } from '../../navigation/routes';
import { playSuccessHaptic } from '../../services/haptics';
import type { WithId } from '../../services/subscription';

const QR_CODE_SIZE = 232;
const text = strings.albumLink;

function SharingOff({ eventId }: { eventId: string }): ReactElement {
  const isOwner = useIsOwner();
  const isOffline = useIsAppOffline();
  const setSharing = useSetSharing(eventId);
  return (
    <EmptyState
      icon="link"
      title={text.offTitle}
      message={isOwner ? text.offMessage : text.askOwner}
    >
      <ErrorNotice error={setSharing.error} />
      {isOwner && (
        <Button
          label={text.create}
          isLoading={setSharing.isRunning}
          isDisabled={isOffline}
          onPress={() => setSharing.run({ shareEnabled: true, expiresAt: null })}
        />
      )}
    </EmptyState>
  );
}

interface LinkCardProps {
  eventName: string;
  shareUrl: string;
  expiresAt: Album['expiresAt'];
}

function LinkCard({ eventName, shareUrl, expiresAt }: LinkCardProps): ReactElement {
  const shareLink = useShareLink(eventName);
  const [isCopied, setIsCopied] = useState(false);

  async function copyLink(): Promise<void> {
    setIsCopied(await setStringAsync(shareUrl));
    playSuccessHaptic();
  }

  return (
    <>
      <Card className="items-center gap-2">
        <Text role="heading" variant="figure" className="text-center">
          {eventName}
        </Text>
        <QrCode text={shareUrl} label={text.qrCode} size={QR_CODE_SIZE} />
        <Text variant="captionStrong" className="text-center">
          {expiresAt === null ? text.scan : text.scanUntil(formatDate(expiresAt - 1))}
        </Text>
        <Text selectable variant="caption" color="secondary" className="self-stretch text-center">
          {shareUrl}
        </Text>
      </Card>
      <View className="flex-row gap-2">
        <View className="flex-1">
          <Button icon="share-outline" label={text.share} onPress={() => shareLink(shareUrl)} />
        </View>
        <View className="flex-1">
          <Button
            variant="secondary"
            icon={isCopied ? 'checkmark' : 'copy-outline'}
            label={isCopied ? text.copied : text.copy}
            onPress={() => void copyLink()}
          />
        </View>
      </View>
    </>
  );
}

function AlbumLink({ event }: { event: WithId<Event> }): ReactElement {
  const { data: album, error } = useAlbum(event.id);
  const now = useServerNow(MINUTE_MS);
  const isOwner = useIsOwner();
  if (error || album === undefined) {
    return <QueryFallback error={error} skeleton={<ListSkeleton />} />;
  }
  if (!album?.shareUrl) return <SharingOff eventId={event.id} />;

  return (
    <ScreenContent>
      {getShareStatus(album, now) === 'expired' ? (
        <Notice
          tone="warning"
          icon="time"
          title={text.expiredTitle}
          message={isOwner ? text.expiredMessage : text.askOwner}
        />
      ) : (
        <LinkCard eventName={event.name} shareUrl={album.shareUrl} expiresAt={album.expiresAt} />
      )}
      {isOwner && <AlbumLinkSettings album={album} now={now} />}
    </ScreenContent>
  );
}

export function AlbumLinkScreen({ route }: RootScreenProps<'AlbumLink'>): ReactElement {
  return (
    <Screen>
      <EventLoader eventId={route.params.eventId}>
        {(event) => <AlbumLink event={event} />}
      </EventLoader>
    </Screen>
  );
}
