import type { ComponentType, ReactElement } from 'react';

export interface Coordinate {
  latitude: number;
  longitude: number;
}

/** A centre, and the span in degrees that is visible around it. */
export interface MapRegion extends Coordinate {
  latitudeDelta: number;
  longitudeDelta: number;
}

export interface MapMarker {
  /** Changes whenever `view` looks different, because a native map draws each marker once. */
  key: string;
  coordinate: Coordinate;
  accessibilityLabel: string;
  /** Its bottom centre points at `coordinate`. */
  view: ReactElement;
  onPress(): void;
}

export interface MapSurfaceProps {
  /** The map moves here whenever it gets a new object. */
  targetRegion: MapRegion;
  markers: MapMarker[];
  /** Reports the visible region once the map has stopped moving. */
  onRegionChange(region: MapRegion): void;
}

/** Draws a map and its markers, and holds no logic of the fleet. */
export type MapSurface = ComponentType<MapSurfaceProps>;
