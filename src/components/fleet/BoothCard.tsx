import {
  type Booth,
  type BoothStatus,
  containsTime,
  isCrashUnresolved,
  isOnlineStatus,
  type PrinterStatus,
  SECOND_MS,
} from '@boothline/domain';
import { memo, type ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import { useBooth, useBoothPrinter } from '../../hooks/useBooth';
import { useIsAppOffline } from '../../hooks/useConnection';
import { useBoothEvent } from '../../hooks/useEvents';
import { useServerNow } from '../../hooks/useNow';
import { strings } from '../../locales/en';
import {
  formatAge,
  formatCounter,
  formatCounterLabel,
  formatRemainingPrints,
} from '../../locales/format';
import { formatEventTime } from '../../locales/formatEvent';
import type { WithId } from '../../services/subscription';
import { OnlineDot, StatusBadge } from '../booths/BoothStatus';
import { PrinterLevels } from '../booths/PrinterLevels';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { CardWarning, RunOutWarning } from './CardWarning';

/** An online booth's current or next event, or when an offline one was last seen. */
function BoothSubtitle({ booth, isOnline }: { booth: WithId<Booth>; isOnline: boolean }): string {
  const now = useServerNow(10 * SECOND_MS);
  const event = useBoothEvent(booth.id, now);
  if (!isOnline) return strings.booth.lastSeen(formatAge(booth.lastSeenAt, now));
  if (!event) return `${strings.booth.online} · ${booth.os}`;
  return containsTime(event, now)
    ? strings.events.until(event.name, formatEventTime(event, event.endsAt, now))
    : strings.events.nextAt(event.name, formatEventTime(event, event.startsAt, now));
}

function PrintCounter({ booth, printer }: { booth: Booth; printer: PrinterStatus }): ReactElement {
  return (
    <View className="min-w-[68px] max-w-[40%]">
      <Text variant="figure" isTabular>
        {formatCounter(booth, printer.totalPrints)}
      </Text>
      <Text variant="caption" color="secondary" numberOfLines={1}>
        {formatCounterLabel(booth, printer.totalPrints)}
      </Text>
    </View>
  );
}

interface BoothCardProps {
  boothId: string;
  status: BoothStatus;
  /** Undefined outside the selection mode. */
  isSelected?: boolean;
  onPress(boothId: string): void;
  onLongPress?(boothId: string): void;
}

/** Reads its own booth, so that a heartbeat renders this card and no other. */
export const BoothCard = memo(function BoothCard({
  boothId,
  status,
  isSelected,
  onPress,
  onLongPress,
}: BoothCardProps): ReactElement | null {
  const { data: booth } = useBooth(boothId);
  const printer = useBoothPrinter(boothId);
  const isAppOffline = useIsAppOffline();
  if (!booth) return null;
  const isOnline = isOnlineStatus(status);
  const waitingCount = booth.uploads?.waitingCount ?? 0;

  return (
    <Pressable
      role={isSelected === undefined ? 'button' : 'checkbox'}
      aria-checked={isSelected}
      onPress={() => onPress(boothId)}
      onLongPress={onLongPress && (() => onLongPress(boothId))}
      className={`mb-3 gap-2.5 rounded-2xl border bg-surface p-4 active:opacity-70 ${isSelected ? 'border-primary' : 'border-border'}`}
    >
      <View className="flex-row items-center gap-3">
        <View className="flex-1 gap-0.5">
          <View className="flex-row items-center gap-2">
            <OnlineDot isOnline={isOnline} />
            <Text variant="heading" numberOfLines={2} className="flex-1">
              {booth.name}
            </Text>
          </View>
          <Text variant="caption" color="secondary" numberOfLines={2}>
            <BoothSubtitle booth={booth} isOnline={isOnline} />
          </Text>
        </View>
        <StatusBadge status={status} />
        {isSelected !== undefined && (
          <Icon
            name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
            color={isSelected ? 'primary' : 'secondary'}
            size={24}
          />
        )}
      </View>
      {printer && (
        <View className="flex-row items-end gap-4">
          {booth.counterVisible && <PrintCounter booth={booth} printer={printer} />}
          <View className="flex-1 gap-1">
            <PrinterLevels printer={printer} isStale={!isOnline || isAppOffline} />
            {printer.remainingPrints !== null && (
              <Text
                variant="caption"
                color="secondary"
              >{`${formatRemainingPrints(printer)} ${strings.printer.printsLeft(printer.remainingPrints)}`}</Text>
            )}
          </View>
        </View>
      )}
      {waitingCount > 0 && (
        <View className="flex-row items-center gap-2">
          <Icon name="cloud-upload-outline" size={16} />
          <Text variant="caption" color="secondary" className="flex-1">
            {strings.uploads.waiting(waitingCount)}
          </Text>
        </View>
      )}
      {isCrashUnresolved(booth, status) && (
        <CardWarning type="softwareCrash" text={strings.crash.title} />
      )}
      {booth.paperRunsOutAt ? <RunOutWarning boothId={boothId} /> : null}
      {isOnline && printer?.error && !printer.isUnreadable ? (
        <CardWarning type="printerError" text={printer.error} />
      ) : null}
    </Pressable>
  );
});
