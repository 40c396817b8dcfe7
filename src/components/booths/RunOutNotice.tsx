import type { ReactElement } from 'react';

import { useRunOutTime } from '../../hooks/useRunOutTime';
import { strings } from '../../locales/en';
import { ALERT_STYLES } from '../alerts/alertStyles';
import { Notice } from '../ui/Notice';

export function RunOutNotice({ boothId }: { boothId: string }): ReactElement | null {
  const time = useRunOutTime(boothId);
  if (time === null) return null;
  const { runsOut, advice } = strings.forecast;
  return <Notice {...ALERT_STYLES.paperRunOut} title={runsOut(time)} message={advice} />;
}
