import {
  type Booth,
  type BoothStatus,
  getCounterValue,
  isOnlineStatus,
  type PrinterStatus,
  SECOND_MS,
} from '@boothline/domain';
import { memo, type ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import { useBooth, usePrinterStatus } from '../../hooks/useBooth';
import { useServerNow } from '../../hooks/useNow';
import { strings } from '../../locales/en';
import { formatAge, formatCount } from '../../locales/format';
import { OnlineDot, StatusBadge } from '../booths/BoothStatus';
import { PrinterLevels } from '../booths/PrinterLevels';
import { CARD_CLASS_NAME } from '../ui/Card';
import { Text } from '../ui/Text';

function LastSeenText({ lastSeenAt }: Pick<Booth, 'lastSeenAt'>): string {
  return strings.booth.lastSeen(formatAge(lastSeenAt, useServerNow(10 * SECOND_MS)));
}

function PrintCounter({ booth, printer }: { booth: Booth; printer: PrinterStatus }): ReactElement {
  const { totalPrints } = printer;
  return (
    <View className="min-w-[68px] max-w-[40%]">
      <Text variant="figure" isTabular>
        {formatCount(
          totalPrints === null ? null : getCounterValue(totalPrints, booth.counterBaseline),
        )}
      </Text>
      <Text variant="caption" color="secondary" numberOfLines={1}>
        {booth.counterLabel}
      </Text>
    </View>
  );
}

interface BoothCardProps {
  boothId: string;
  status: BoothStatus;
  onPress(boothId: string): void;
}

/** Reads its own booth, so that a heartbeat renders this card and no other. */
export const BoothCard = memo(function BoothCard({
  boothId,
  status,
  onPress,
}: BoothCardProps): ReactElement | null {
  const { data: booth } = useBooth(boothId);
  const printer = usePrinterStatus(boothId);
  if (!booth) return null;
  const isOnline = isOnlineStatus(status);

  return (
    <Pressable
      role="button"
      onPress={() => onPress(boothId)}
      className={`${CARD_CLASS_NAME} mb-3 gap-2.5 p-4 active:opacity-70`}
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
            {isOnline ? (
              `${strings.booth.online} · ${booth.os}`
            ) : (
              <LastSeenText lastSeenAt={booth.lastSeenAt} />
            )}
          </Text>
        </View>
        <StatusBadge status={status} />
      </View>
      {printer && (
        <View className="flex-row items-center gap-4">
          {booth.counterVisible && <PrintCounter booth={booth} printer={printer} />}
          <View className="flex-1">
            <PrinterLevels printer={printer} isStale={!isOnline} />
          </View>
        </View>
      )}
    </Pressable>
  );
});
