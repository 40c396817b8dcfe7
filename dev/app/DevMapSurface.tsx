import { lazy, type ReactElement, Suspense } from 'react';
import { Platform } from 'react-native';

import type { MapSurfaceProps } from '../../src/services/map/mapSurface';
import { FakeMapSurface } from './FakeMapSurface';

// react-native-maps throws when a browser imports it.
const NativeMapSurface = lazy(async () => ({
  default: (await import('../../src/components/map/NativeMapSurface')).NativeMapSurface,
}));

/** The real map on a phone, and a stand-in in the browser preview. */
export function DevMapSurface(props: MapSurfaceProps): ReactElement {
  if (Platform.OS === 'web') return <FakeMapSurface {...props} />;
  return (
    <Suspense>
      <NativeMapSurface {...props} />
    </Suspense>
  );
}
