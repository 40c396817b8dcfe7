import { getMessageStatus, isBoothOnline, type MessageStatus, SECOND_MS } from '@boothline/domain';
import { type ReactElement, useLayoutEffect } from 'react';

import { BoothLoader } from '../../components/booths/BoothLoader';
import { DisplayDownNotice } from '../../components/booths/DisplayDownNotice';
import { Screen, ScreenContent } from '../../components/layout/Screen';
import { MessageComposer } from '../../components/messages/MessageComposer';
import { Button } from '../../components/ui/Button';
import { ListGroup, ListRow, type ListRowProps } from '../../components/ui/List';
import { ErrorNotice } from '../../components/ui/Notice';
import { Skeleton, SkeletonBlock } from '../../components/ui/Skeleton';
import { useBooth } from '../../hooks/useBooth';
import { useIsAppOffline, useRefresh } from '../../hooks/useConnection';
import { useMessages, useSendMessage } from '../../hooks/useMessages';
import { useServerNow, useStatusTime } from '../../hooks/useNow';
import { strings } from '../../locales/en';
import { formatMessageStatus } from '../../locales/format';
import type { RootScreenProps } from '../../navigation/routes';

const STATUS_STYLES: Record<MessageStatus, Pick<ListRowProps, 'icon' | 'tone'>> = {
  sent: { icon: 'checkmark', tone: 'neutral' },
  delivered: { icon: 'checkmark-done', tone: 'primary' },
  viewed: { icon: 'checkmark-done', tone: 'success' },
  notDelivered: { icon: 'close', tone: 'warning' },
};

function SentMessages({ boothId }: { boothId: string }): ReactElement | null {
  const { data: messages, error } = useMessages(boothId);
  const { isRefreshing, refresh } = useRefresh();
  const isOffline = useIsAppOffline();
  const now = useServerNow(10 * SECOND_MS);

  if (error) {
    return (
      <>
        <ErrorNotice error={error} />
        <Button
          variant="secondary"
          label={strings.common.retry}
          isLoading={isRefreshing}
          onPress={refresh}
        />
      </>
    );
  }
  if (!messages) {
    return isOffline ? null : (
      <Skeleton>
        <SkeletonBlock className="h-16" />
      </Skeleton>
    );
  }
  return (
    <ListGroup title={strings.messages.sentTitle}>
      {messages.length === 0 && (
        <ListRow icon="chatbubble-ellipses" {...strings.messages.noMessages} />
      )}
      {messages.map((message) => (
        <ListRow
          key={message.id}
          {...STATUS_STYLES[getMessageStatus(message, now)]}
          title={message.text}
          detail={formatMessageStatus(message, now)}
        />
      ))}
    </ListGroup>
  );
}

export function MessagesScreen({ navigation, route }: RootScreenProps<'Messages'>): ReactElement {
  const { boothId } = route.params;
  const name = useBooth(boothId).data?.name;
  const statusTime = useStatusTime();
  const send = useSendMessage(boothId);

  useLayoutEffect(() => {
    navigation.setOptions({
      title: name ? strings.messages.titleFor(name) : strings.messages.title,
    });
  }, [navigation, name]);

  return (
    <Screen>
      <BoothLoader boothId={boothId}>
        {(booth) => (
          <ScreenContent>
            <DisplayDownNotice booth={booth} />
            <MessageComposer
              screen={booth.screen}
              isBoothOffline={!isBoothOnline(booth, statusTime)}
              send={send}
            />
            <SentMessages boothId={boothId} />
          </ScreenContent>
        )}
      </BoothLoader>
    </Screen>
  );
}
