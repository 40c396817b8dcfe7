import { type Booth, type BoothStatus, isCrashUnresolved } from '@boothline/domain';
import type { ReactElement } from 'react';

import { strings } from '../../locales/en';
import { ALERT_STYLES } from '../alerts/alertStyles';
import { GuideLink } from '../help/GuideLink';
import { Notice } from '../ui/Notice';

interface CrashNoticeProps {
  booth: Booth;
  status: BoothStatus;
}

export function CrashNotice({ booth, status }: CrashNoticeProps): ReactElement | null {
  if (!isCrashUnresolved(booth, status)) return null;
  const { title, advice } = strings.crash;
  return (
    <>
      <Notice {...ALERT_STYLES.softwareCrash} title={title} message={advice} />
      <GuideLink topic="softwareCrash" isInline />
    </>
  );
}
