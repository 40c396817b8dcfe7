import { MINUTE_MS, type PasskeySummary } from '@boothline/domain';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { ListSkeleton } from '../../components/layout/ListSkeleton';
import { QueryFallback } from '../../components/layout/QueryFallback';
import { Screen, ScreenContent } from '../../components/layout/Screen';
import { Button } from '../../components/ui/Button';
import { ConfirmSheet } from '../../components/ui/ConfirmSheet';
import { EmptyState } from '../../components/ui/EmptyState';
import { ListGroup, ListRow } from '../../components/ui/List';
import { ErrorNotice, Notice } from '../../components/ui/Notice';
import { Text } from '../../components/ui/Text';
import { useIsAppOffline } from '../../hooks/useConnection';
import { useServerNow } from '../../hooks/useNow';
import {
  useAddPasskey,
  useCanUsePasskeys,
  useDeletePasskey,
  usePasskeys,
} from '../../hooks/usePasskeys';
import { useRefreshControl } from '../../hooks/useRefreshControl';
import { strings } from '../../locales/en';
import { formatAge, formatDate } from '../../locales/format';

function formatUsage({ createdAt, lastUsedAt }: PasskeySummary, now: number): string {
  const usage =
    lastUsedAt === null
      ? strings.passkeys.neverUsed
      : strings.passkeys.lastUsed(formatAge(lastUsedAt, now));
  return `${strings.passkeys.addedOn(formatDate(createdAt))}\n${usage}`;
}

export function PasskeysScreen(): ReactElement {
  const isOffline = useIsAppOffline();
  const now = useServerNow(MINUTE_MS);
  const canUsePasskeys = useCanUsePasskeys();
  const { data: passkeys, error, refetch } = usePasskeys();
  const refreshControl = useRefreshControl(refetch);
  const add = useAddPasskey();
  const remove = useDeletePasskey();
  const [selectedPasskey, setSelectedPasskey] = useState<PasskeySummary>();
  const [outcome, setOutcome] = useState<string>();

  function addPasskey(): void {
    setOutcome(undefined);
    add.run(undefined, (isAdded) => isAdded && setOutcome(strings.passkeys.added));
  }

  function closeSheet(outcomeText?: string): void {
    setSelectedPasskey(undefined);
    setOutcome(outcomeText);
    add.reset();
    remove.reset();
  }

  const footer = (
    <>
      {outcome && <Notice tone="success" icon="checkmark-circle" title={outcome} />}
      <ErrorNotice error={add.error} />
      {canUsePasskeys ? (
        <Button
          icon="add"
          label={strings.passkeys.add}
          isDisabled={isOffline}
          isLoading={add.isRunning}
          onPress={addPasskey}
        />
      ) : (
        <Notice tone="neutral" icon="information-circle" title={strings.passkeys.unsupported} />
      )}
    </>
  );

  return (
    <Screen>
      {!passkeys && <QueryFallback error={error} skeleton={<ListSkeleton />} onRetry={refetch} />}
      {passkeys?.length === 0 && (
        <EmptyState
          icon="finger-print"
          title={strings.passkeys.emptyTitle}
          message={strings.passkeys.emptyMessage}
        >
          <View className="w-[280px] gap-3">{footer}</View>
        </EmptyState>
      )}
      {passkeys && passkeys.length > 0 && (
        <ScreenContent refreshControl={refreshControl}>
          <Text color="secondary">{strings.passkeys.emptyMessage}</Text>
          <ListGroup title={strings.passkeys.listTitle}>
            {passkeys.map((passkey) => (
              <ListRow
                key={passkey.id}
                icon="key"
                tone="primary"
                title={passkey.name}
                detail={formatUsage(passkey, now)}
                isDisabled={isOffline}
                onPress={() => setSelectedPasskey(passkey)}
              />
            ))}
          </ListGroup>
          {footer}
        </ScreenContent>
      )}
      {selectedPasskey && (
        <ConfirmSheet
          isOpen
          icon="key"
          title={strings.passkeys.removeTitle(selectedPasskey.name)}
          message={strings.passkeys.removeMessage}
          confirmLabel={strings.passkeys.remove}
          isDestructive
          isLoading={remove.isRunning}
          error={remove.error}
          onConfirm={() =>
            remove.run(selectedPasskey.id, () => closeSheet(strings.passkeys.removed))
          }
          onClose={() => closeSheet()}
        />
      )}
    </Screen>
  );
}
