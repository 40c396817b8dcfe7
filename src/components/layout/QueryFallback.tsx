import type { ReactElement } from 'react';

import { useIsAppOffline, useRefresh } from '../../hooks/useConnection';
import { strings } from '../../locales/en';
import { formatError } from '../../locales/format';
import { hasErrorCode } from '../../services/serviceError';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';

interface QueryFallbackProps {
  error: Error | null;
  skeleton: ReactElement;
  /** Refetches data that has no listener. */
  onRetry?(): void;
}

/** The general text for a refusal describes a write to a booth. */
function formatLoadError(error: Error): string {
  return hasErrorCode(error, 'refused') ? strings.errors.loadRefused : formatError(error);
}

/** What a screen shows in place of its data: the error, the lack of a connection, or `skeleton`. */
export function QueryFallback({ error, skeleton, onRetry }: QueryFallbackProps): ReactElement {
  const isOffline = useIsAppOffline();
  const { isRefreshing, refresh } = useRefresh(onRetry);
  if (!error && !isOffline) return skeleton;

  return (
    <EmptyState
      icon={error ? 'alert-circle' : 'cloud-offline'}
      tone={error ? 'danger' : 'warning'}
      title={error ? strings.errors.loadTitle : strings.offline.noDataTitle}
      message={error ? formatLoadError(error) : strings.offline.noDataMessage}
    >
      <Button
        label={strings.common.retry}
        icon="refresh"
        isLoading={isRefreshing}
        onPress={refresh}
      />
    </EmptyState>
  );
}
