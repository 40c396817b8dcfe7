import { isOnlineStatus, SECOND_MS } from '@boothline/domain';
import { type ReactElement, useMemo } from 'react';

import { BulkResultList } from '../../components/bulk/BulkResultList';
import { Screen, ScreenContent } from '../../components/layout/Screen';
import { MessageComposer } from '../../components/messages/MessageComposer';
import { Button } from '../../components/ui/Button';
import { Card } from '../../components/ui/Card';
import { Text } from '../../components/ui/Text';
import {
  type BulkBooth,
  type MessageBatch,
  useBatchDocuments,
  useBulkBooths,
  useBulkMessage,
} from '../../hooks/useBulk';
import { useServerNow } from '../../hooks/useNow';
import { strings } from '../../locales/en';
import type { RootScreenProps } from '../../navigation/routes';
import { useSessionScope } from '../../providers/SessionProvider';
import {
  type BulkResult,
  getMessageResult,
  getUnsentResult,
} from '../../services/bulk/bulkResults';

interface MessageResultsProps {
  batch: MessageBatch;
  booths: BulkBooth[];
  onRetry(): void;
  onOpenBooth(boothId: string): void;
}

function MessageResults({ batch, onRetry, ...listProps }: MessageResultsProps): ReactElement {
  const { queries } = useSessionScope();
  const now = useServerNow(10 * SECOND_MS);
  const { expiresAt, errors } = batch;
  const { byBoothId, isLive, hasListenerFailed } = useBatchDocuments(
    useMemo(() => queries.getBulkMessages(expiresAt), [queries, expiresAt]),
  );
  // A retry keeps `expiresAt`, and the rules refuse one that has passed.
  const canRetry = now < expiresAt && Object.keys(errors).some((id) => !byBoothId.has(id));

  function getResult({ id, status }: BulkBooth): BulkResult {
    const message = byBoothId.get(id);
    return message
      ? getMessageResult(message, now, { isLive, isBoothOnline: isOnlineStatus(status) })
      : getUnsentResult(errors[id]);
  }

  return (
    <BulkResultList
      {...listProps}
      title={strings.messages.textLabel}
      getResult={getResult}
      hasListenerFailed={hasListenerFailed}
      header={
        <>
          <Card>
            <Text>{batch.content.text}</Text>
          </Card>
          {canRetry && (
            <Button
              variant="secondary"
              icon="refresh"
              label={strings.bulk.retry}
              onPress={onRetry}
            />
          )}
        </>
      }
    />
  );
}

export function BulkMessageScreen({
  navigation,
  route,
}: RootScreenProps<'BulkMessage'>): ReactElement {
  const booths = useBulkBooths(route.params.boothIds);
  const { batch, send, retry } = useBulkMessage(booths.map(({ id }) => id));
  const onlineCount = booths.filter(({ status }) => isOnlineStatus(status)).length;

  return (
    <Screen>
      {batch ? (
        <MessageResults
          batch={batch}
          booths={booths}
          onRetry={retry}
          onOpenBooth={(boothId) => navigation.navigate('Messages', { boothId })}
        />
      ) : (
        <ScreenContent>
          <Text color="secondary">{strings.bulk.onlineCount(onlineCount, booths.length)}</Text>
          <MessageComposer screen={null} isBoothOffline={false} send={send} />
        </ScreenContent>
      )}
    </Screen>
  );
}
