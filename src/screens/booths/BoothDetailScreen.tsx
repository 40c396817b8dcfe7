import { type Booth, getBoothStatus, isOnlineStatus, MINUTE_MS } from '@boothline/domain';
import { type ReactElement, useLayoutEffect } from 'react';

import { RecentActivity } from '../../components/activity/RecentActivity';
import { RefusedUploads, WaitingUploads } from '../../components/albums/UploadNotices';
import { PushPrompt } from '../../components/alerts/PushPrompt';
import { BoothLinks } from '../../components/booths/BoothLinks';
import { BoothLoader } from '../../components/booths/BoothLoader';
import { BoothPresence } from '../../components/booths/BoothPresence';
import { CommandPanel } from '../../components/booths/CommandPanel';
import { CrashNotice } from '../../components/booths/CrashNotice';
import { DisplayDownNotice } from '../../components/booths/DisplayDownNotice';
import { PrinterCard } from '../../components/booths/PrinterCard';
import { BoothEventCards } from '../../components/events/BoothEventCards';
import { Screen, ScreenContent } from '../../components/layout/Screen';
import { Button } from '../../components/ui/Button';
import { ListGroup, ListRow } from '../../components/ui/List';
import { useBooth } from '../../hooks/useBooth';
import { useIsAppOffline } from '../../hooks/useConnection';
import { useServerNow, useStatusTime } from '../../hooks/useNow';
import { useRefreshControl } from '../../hooks/useRefreshControl';
import { useIsOwner } from '../../hooks/useSession';
import { strings } from '../../locales/en';
import { formatAge, formatDate } from '../../locales/format';
import type { RootScreenProps } from '../../navigation/routes';
import type { WithId } from '../../services/subscription';

function BoothDetail({ booth }: { booth: WithId<Booth> }): ReactElement {
  const status = getBoothStatus(booth, useStatusTime());
  const isAppOffline = useIsAppOffline();
  const now = useServerNow(MINUTE_MS);

  return (
    <ScreenContent refreshControl={useRefreshControl()}>
      <BoothPresence booth={booth} status={status} />
      <CrashNotice booth={booth} status={status} />
      <CommandPanel booth={booth} status={status} />
      {(booth.lockEnforced || booth.pinEnabled) && <DisplayDownNotice booth={booth} />}
      <WaitingUploads boothIds={[booth.id]} />
      <RefusedUploads boothIds={[booth.id]} />
      <PrinterCard boothId={booth.id} isStale={!isOnlineStatus(status) || isAppOffline} />
      <BoothEventCards boothId={booth.id} now={now} />
      <PushPrompt isHiddenWhenDenied />
      <BoothLinks booth={booth} now={now} />
      <RecentActivity boothId={booth.id} now={now} />
      <ListGroup title={strings.booth.about}>
        <ListRow title={strings.booth.system} value={booth.os} />
        <ListRow
          title={strings.booth.location}
          value={
            booth.locatedAt === null
              ? strings.map.noLocation
              : strings.map.located(formatAge(booth.locatedAt, now))
          }
        />
        <ListRow title={strings.booth.agentVersion} value={booth.agentVersion} />
        <ListRow title={strings.booth.pairedAt} value={formatDate(booth.pairedAt)} />
      </ListGroup>
    </ScreenContent>
  );
}

export function BoothDetailScreen({
  navigation,
  route,
}: RootScreenProps<'BoothDetail'>): ReactElement {
  const { boothId } = route.params;
  const name = useBooth(boothId).data?.name;
  const canEdit = useIsOwner() && name !== undefined;

  useLayoutEffect(() => {
    const renderEditButton = (): ReactElement => (
      <Button
        variant="link"
        label={strings.booth.edit}
        onPress={() => navigation.navigate('EditBooth', { boothId })}
      />
    );
    navigation.setOptions({
      title: name ?? strings.booth.title,
      headerRight: canEdit ? renderEditButton : undefined,
    });
  }, [navigation, boothId, name, canEdit]);

  return (
    <Screen>
      <BoothLoader boothId={boothId}>
        {(booth) => <BoothDetail key={booth.id} booth={booth} />}
      </BoothLoader>
    </Screen>
  );
}
