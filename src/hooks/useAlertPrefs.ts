import { type AlertPrefs, DEFAULT_ALERT_PREFS, DEFAULT_THRESHOLD_PCT } from '@boothline/domain';
import type { UseQueryResult } from '@tanstack/react-query';

import { useServices } from '../providers/ServicesProvider';
import { useSessionScope } from '../providers/SessionProvider';
import type { AlertSettings } from '../services/alerts/alertService';
import { useLiveQuery } from './useLiveQuery';

export function useAlertPrefs(): UseQueryResult<AlertPrefs> {
  return useLiveQuery(useSessionScope().queries.alertPrefs, (prefs) => ({
    ...DEFAULT_ALERT_PREFS,
    ...prefs,
  }));
}

export function useThresholdPct(): number {
  const { alertPrefs } = useSessionScope().queries;
  return useLiveQuery(alertPrefs, (prefs) => prefs?.thresholdPct).data ?? DEFAULT_THRESHOLD_PCT;
}

export function useIsBoothMuted(boothId: string): boolean {
  const { alertPrefs } = useSessionScope().queries;
  return useLiveQuery(alertPrefs, (prefs) => prefs?.mutedBoothIds?.includes(boothId)).data ?? false;
}

export function useSaveAlertPrefs(): (settings: AlertSettings) => Promise<void> {
  const { alerts } = useServices();
  const { session } = useSessionScope();
  return (settings) => alerts.updatePrefs(session, settings);
}

export function useSaveBoothMuted(boothId: string): (isMuted: boolean) => Promise<void> {
  const { alerts } = useServices();
  const { session } = useSessionScope();
  return (isMuted) => alerts.setBoothMuted(session, boothId, isMuted);
}
