import type { ReactElement } from 'react';
import { RefreshControl, type RefreshControlProps } from 'react-native';

import { usePalette } from '../theme/usePalette';
import { useRefresh } from './useConnection';

/** Returns the `refreshControl` of a list: pulling down reconnects to the server. */
export function useRefreshControl(refetch?: () => void): ReactElement<RefreshControlProps> {
  const palette = usePalette();
  const { isRefreshing, refresh } = useRefresh(refetch);
  return (
    <RefreshControl
      refreshing={isRefreshing}
      onRefresh={refresh}
      tintColor={palette.secondary}
      colors={[palette.primary]}
      progressBackgroundColor={palette.surface}
    />
  );
}
