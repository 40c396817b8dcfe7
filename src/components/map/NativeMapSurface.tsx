import { type ReactElement, useEffect, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import MapView, { Marker } from 'react-native-maps';

import type { MapMarker, MapSurfaceProps } from '../../services/map/mapSurface';
import { useIsDarkTheme } from '../../theme/usePalette';
import { PIN_HEIGHT } from './MapPin';

/** Android redraws a tracked marker on every frame, so tracking ends once it has been drawn. */
const TRACKING_DURATION_MS = 600;

function NativeMarker({ marker }: { marker: MapMarker }): ReactElement {
  const [isTracking, setIsTracking] = useState(true);
  useEffect(() => {
    const timer = setTimeout(() => setIsTracking(false), TRACKING_DURATION_MS);
    return () => clearTimeout(timer);
  }, []);

  return (
    <Marker
      coordinate={marker.coordinate}
      accessibilityLabel={marker.accessibilityLabel}
      // Google Maps takes an anchor, and Apple Maps an offset of the view's centre.
      anchor={{ x: 0.5, y: 1 }}
      centerOffset={{ x: 0, y: -PIN_HEIGHT / 2 }}
      tracksViewChanges={isTracking}
      onPress={() => marker.onPress()}
    >
      {marker.view}
    </Marker>
  );
}

/** Apple Maps on iOS and Google Maps on Android. It never asks for the phone's location. */
export function NativeMapSurface({
  targetRegion,
  markers,
  onRegionChange,
}: MapSurfaceProps): ReactElement {
  const mapRef = useRef<MapView>(null);
  const theme = useIsDarkTheme() ? 'dark' : 'light';
  const [firstTarget] = useState(targetRegion);
  const [visibleRegion, setVisibleRegion] = useState(targetRegion);

  useEffect(() => {
    if (targetRegion !== firstTarget) mapRef.current?.animateToRegion(targetRegion);
  }, [targetRegion, firstTarget]);

  return (
    <MapView
      // Android reads the theme only when it creates the map.
      key={theme}
      ref={mapRef}
      style={StyleSheet.absoluteFill}
      initialRegion={visibleRegion}
      userInterfaceStyle={theme}
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      onRegionChangeComplete={(region) => {
        setVisibleRegion(region);
        onRegionChange(region);
      }}
    >
      {markers.map((marker) => (
        <NativeMarker key={marker.key} marker={marker} />
      ))}
    </MapView>
  );
}
