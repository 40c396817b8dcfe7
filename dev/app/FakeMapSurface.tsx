import { type ReactElement, useEffect, useState } from 'react';
import { Pressable, useWindowDimensions, View } from 'react-native';
import Svg, { Defs, Path, Pattern, Rect } from 'react-native-svg';

import { PIN_HEIGHT } from '../../src/components/map/MapPin';
import type { MapSurfaceProps } from '../../src/services/map/mapSurface';
import { usePalette } from '../../src/theme/usePalette';

const MARKER_WIDTH = 200;

/** Stands in for the native map in a browser: markers on a grid, with no tiles and no gestures. */
export function FakeMapSurface({
  targetRegion,
  markers,
  onRegionChange,
}: MapSurfaceProps): ReactElement {
  const palette = usePalette();
  const window = useWindowDimensions();
  const [{ width, height }, setSize] = useState({ width: window.width, height: window.height });

  // Like a native map, it widens the region to the view's aspect ratio.
  const latitudeStretch = 1 / Math.cos((targetRegion.latitude * Math.PI) / 180);
  const pointsPerDegree = Math.min(
    width / targetRegion.longitudeDelta,
    height / (targetRegion.latitudeDelta * latitudeStretch),
  );
  const longitudeDelta = width / pointsPerDegree;
  const latitudeDelta = height / (pointsPerDegree * latitudeStretch);
  useEffect(
    () => onRegionChange({ ...targetRegion, latitudeDelta, longitudeDelta }),
    [targetRegion, latitudeDelta, longitudeDelta, onRegionChange],
  );

  return (
    <View
      className="flex-1 bg-muted"
      onLayout={({ nativeEvent: { layout } }) => layout.height > 0 && setSize(layout)}
    >
      <Svg width="100%" height="100%" aria-hidden>
        <Defs>
          <Pattern id="grid" width={48} height={48} patternUnits="userSpaceOnUse">
            <Path d="M48 0H0V48" fill="none" stroke={palette.surface} strokeWidth={3} />
          </Pattern>
        </Defs>
        <Rect width="100%" height="100%" fill="url(#grid)" />
      </Svg>
      {markers.map(({ key, coordinate, accessibilityLabel, view, onPress }) => (
        <View
          key={key}
          pointerEvents="box-none"
          className="absolute items-center"
          style={{
            width: MARKER_WIDTH,
            left:
              (0.5 + (coordinate.longitude - targetRegion.longitude) / longitudeDelta) * width -
              MARKER_WIDTH / 2,
            top:
              (0.5 - (coordinate.latitude - targetRegion.latitude) / latitudeDelta) * height -
              PIN_HEIGHT,
          }}
        >
          <Pressable role="button" aria-label={accessibilityLabel} onPress={() => onPress()}>
            {view}
          </Pressable>
        </View>
      ))}
    </View>
  );
}
