import type { BoothStatus } from '@boothline/domain';
import Supercluster from 'supercluster';

import type { Coordinate, MapRegion } from './mapSurface';

export interface LocatedBooth {
  id: string;
  name: string;
  status: BoothStatus;
  coordinate: Coordinate;
  locatedAt: number;
}

/** One booth, or several whose pins would overlap. */
export interface BoothCluster {
  coordinate: Coordinate;
  booths: LocatedBooth[];
  /** False for booths at one spot, which no zoom level separates. */
  canSplit: boolean;
}

/** At this zoom level the screen is about one street wide. */
const MAX_ZOOM = 16;
/** In points: pins that are closer than this share a cluster. */
const CLUSTER_RADIUS = 80;
const TILE_SIZE = 256;

export type ClusterIndex = Supercluster<LocatedBooth>;

export function createClusterIndex(booths: LocatedBooth[]): ClusterIndex {
  const options = { radius: CLUSTER_RADIUS, extent: TILE_SIZE, maxZoom: MAX_ZOOM };
  return new Supercluster<LocatedBooth>(options).load(
    booths.map((booth) => ({
      type: 'Feature',
      properties: booth,
      geometry: {
        type: 'Point',
        coordinates: [booth.coordinate.longitude, booth.coordinate.latitude],
      },
    })),
  );
}

/** Returns the clusters in and just around `region`, on a map that is `mapWidth` points wide. */
export function getVisibleClusters(
  index: ClusterIndex,
  region: MapRegion,
  mapWidth: number,
): BoothCluster[] {
  const { latitude, longitude, latitudeDelta } = region;
  // Android reports a negative span across the 180th meridian.
  const longitudeDelta = region.longitudeDelta + (region.longitudeDelta < 0 ? 360 : 0);
  const zoom = Math.min(Math.log2((360 * mapWidth) / (TILE_SIZE * longitudeDelta)), MAX_ZOOM);
  const features = index.getClusters(
    [
      longitude - longitudeDelta,
      latitude - latitudeDelta,
      longitude + longitudeDelta,
      latitude + latitudeDelta,
    ],
    Math.round(zoom),
  );

  return features.map(({ geometry, properties }) => {
    if (!('cluster_id' in properties)) {
      return { coordinate: properties.coordinate, booths: [properties], canSplit: false };
    }
    const [clusterLongitude = 0, clusterLatitude = 0] = geometry.coordinates;
    return {
      coordinate: { latitude: clusterLatitude, longitude: clusterLongitude },
      booths: index.getLeaves(properties.cluster_id, Infinity).map((leaf) => leaf.properties),
      canSplit: index.getClusterExpansionZoom(properties.cluster_id) <= MAX_ZOOM,
    };
  });
}
