import { getPaperRunOutTime, SECOND_MS } from '@boothline/domain';

import { formatTime } from '../locales/format';
import { formatEventTime } from '../locales/formatEvent';
import { useBooth } from './useBooth';
import { useIsAppOffline } from './useConnection';
import { useBoothEvent } from './useEvents';
import { useServerNow } from './useNow';

/** Returns the venue's time at which the booth's paper runs out, or null without a live forecast. */
export function useRunOutTime(boothId: string): string | null {
  const { data: booth } = useBooth(boothId);
  const now = useServerNow(10 * SECOND_MS);
  const event = useBoothEvent(boothId, now);
  const isAppOffline = useIsAppOffline();
  const time = booth && !isAppOffline ? getPaperRunOutTime(booth, now) : null;
  if (time === null) return null;
  return event ? formatEventTime(event, time, now) : formatTime(time, now);
}
