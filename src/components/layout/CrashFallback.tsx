import type { ReactElement } from 'react';
import type { FallbackProps } from 'react-error-boundary';
import { View } from 'react-native';

import { strings } from '../../locales/en';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';

export function CrashFallback({ resetErrorBoundary }: FallbackProps): ReactElement {
  return (
    <View className="flex-1 bg-background">
      <EmptyState
        icon="alert-circle"
        tone="danger"
        title={strings.errors.crashTitle}
        message={strings.errors.crashMessage}
      >
        <Button label={strings.errors.reload} icon="refresh" onPress={resetErrorBoundary} />
      </EmptyState>
    </View>
  );
}
