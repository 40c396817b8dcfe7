import { type Booth, isBoothOnline, isCommandFinished } from '@boothline/domain';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useLatestRefresh } from '../../hooks/useBooth';
import { useStatusTime } from '../../hooks/useNow';
import { strings } from '../../locales/en';
import type { WithId } from '../../services/subscription';
import { Notice } from '../ui/Notice';
import { StatusLine } from '../ui/StatusLine';

/** Says whether the booth has received its latest settings and schedule. */
export function SettingsDelivery({ booth }: { booth: WithId<Booth> }): ReactElement {
  const refresh = useLatestRefresh(booth.id);
  const isOnline = isBoothOnline(booth, useStatusTime());
  const { received, sending, queued, failed } = strings.delivery;

  // Keeps its height, so that the controls below do not move when the status arrives.
  if (refresh === undefined) return <View className="h-[18px]" />;
  if (refresh?.status === 'failed')
    return <Notice tone="danger" icon="alert-circle" title={failed} message={refresh.errorText} />;
  if (refresh === null || isCommandFinished(refresh.status))
    return <StatusLine text={received} isDone />;
  return <StatusLine text={isOnline ? sending : queued} isDone={false} />;
}
