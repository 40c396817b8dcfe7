import { type ControlCommandType, isOnlineStatus, SECOND_MS } from '@boothline/domain';
import { type ReactElement, useMemo, useState } from 'react';
import { View } from 'react-native';

import { UploadShutdownWarning } from '../../components/albums/UploadNotices';
import { STATUS_TONES, StatusBadge } from '../../components/booths/BoothStatus';
import { COMMAND_STYLES, CommandTiles } from '../../components/booths/CommandTile';
import { BulkResultList } from '../../components/bulk/BulkResultList';
import { CardList } from '../../components/layout/CardList';
import { Screen } from '../../components/layout/Screen';
import { ConfirmSheet } from '../../components/ui/ConfirmSheet';
import { ListRow } from '../../components/ui/List';
import { ErrorNotice } from '../../components/ui/Notice';
import { Text } from '../../components/ui/Text';
import {
  type BulkBooth,
  type CommandBatch,
  useBatchDocuments,
  useBulkBooths,
  useBulkCommand,
} from '../../hooks/useBulk';
import { useIsAppOffline } from '../../hooks/useConnection';
import { useServerNow } from '../../hooks/useNow';
import { strings } from '../../locales/en';
import type { RootScreenProps } from '../../navigation/routes';
import { useSessionScope } from '../../providers/SessionProvider';
import {
  type BulkResult,
  getCommandResult,
  getUnsentResult,
  SKIPPED_RESULT,
} from '../../services/bulk/bulkResults';
import { playTapHaptic } from '../../services/haptics';

/** The time that a new listener gets to load. */
const EXPIRY_LEAD_MS = 10 * SECOND_MS;
const text = strings.bulk;

interface CommandResultsProps {
  batch: CommandBatch;
  booths: BulkBooth[];
  header: ReactElement;
  onOpenBooth(boothId: string): void;
}

function CommandResults({ batch, ...listProps }: CommandResultsProps): ReactElement {
  const { queries } = useSessionScope();
  const now = useServerNow();
  const { type, expiresAt } = batch;
  // Only from the expiry on does it matter whether a booth has received its unfinished command.
  const isFinishedOnly = now < expiresAt - EXPIRY_LEAD_MS;
  const { byBoothId, isLive, hasListenerFailed } = useBatchDocuments(
    useMemo(
      () => queries.getBulkCommands({ expiresAt, isFinishedOnly }),
      [queries, expiresAt, isFinishedOnly],
    ),
  );

  function getResult({ id }: BulkBooth): BulkResult {
    if (batch.skippedIds.includes(id)) return SKIPPED_RESULT;
    const command = byBoothId.get(id);
    if (!command && batch.errors[id]) return getUnsentResult(batch.errors[id]);
    return getCommandResult(command ?? { type, status: 'pending', expiresAt }, now, isLive);
  }

  return (
    <BulkResultList
      {...listProps}
      title={strings.commands.names[type]}
      getResult={getResult}
      hasListenerFailed={hasListenerFailed}
    />
  );
}

export function BulkCommandScreen({
  navigation,
  route,
}: RootScreenProps<'BulkCommand'>): ReactElement {
  const booths = useBulkBooths(route.params.boothIds);
  const isOffline = useIsAppOffline();
  const { batch, send } = useBulkCommand(booths);
  const [typeToConfirm, setTypeToConfirm] = useState<ControlCommandType | null>(null);
  const onlineIds = booths.filter(({ status }) => isOnlineStatus(status)).map(({ id }) => id);
  const canSend = !isOffline && !send.isRunning && onlineIds.length > 0;
  // Otherwise the confirmation would reopen by itself when the connection or a booth returns.
  if (typeToConfirm && !canSend) setTypeToConfirm(null);
  const openBooth = (boothId: string): void => navigation.navigate('BoothDetail', { boothId });

  function sendCommand(type: ControlCommandType): void {
    setTypeToConfirm(null);
    playTapHaptic();
    send.run(type);
  }

  const header = (
    <View className="gap-3">
      <Text color="secondary">{text.onlineCount(onlineIds.length, booths.length)}</Text>
      <CommandTiles
        getState={() => (canSend ? 'enabled' : 'disabled')}
        onPress={setTypeToConfirm}
      />
      <ErrorNotice error={send.error} />
    </View>
  );

  return (
    <Screen>
      {batch ? (
        <CommandResults
          key={batch.expiresAt}
          batch={batch}
          booths={booths}
          header={header}
          onOpenBooth={openBooth}
        />
      ) : (
        <CardList
          items={booths}
          ListHeaderComponent={<View className="pb-3">{header}</View>}
          renderRow={({ id, name, status }) => (
            <ListRow
              icon="camera"
              tone={STATUS_TONES[status]}
              title={name}
              accessory={<StatusBadge status={status} />}
              onPress={() => openBooth(id)}
            />
          )}
        />
      )}
      {typeToConfirm && (
        <ConfirmSheet
          isOpen
          icon={COMMAND_STYLES[typeToConfirm].icon}
          title={`${text.confirm(typeToConfirm, onlineIds.length)}?`}
          message={text.consequences[typeToConfirm]}
          confirmLabel={text.confirm(typeToConfirm, onlineIds.length)}
          isDestructive={typeToConfirm === 'shutdown'}
          onConfirm={() => sendCommand(typeToConfirm)}
          onClose={() => setTypeToConfirm(null)}
        >
          {typeToConfirm === 'shutdown' && <UploadShutdownWarning boothIds={onlineIds} />}
        </ConfirmSheet>
      )}
    </Screen>
  );
}
