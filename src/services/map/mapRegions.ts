import type { Coordinate, MapRegion } from './mapSurface';

/** About 1 km, so that a single booth shows with its neighbourhood. */
const MIN_DELTA = 0.01;
/** Leaves room for the labels of the outermost pins. */
const MARGIN_FACTOR = 1.8;
const MAX_LATITUDE = 85;

/** Returns the shortest span that covers `longitudes`, which may cross the 180th meridian. */
function getLongitudeSpan(longitudes: number[]): { west: number; width: number } {
  const sorted = [...longitudes].sort((first, second) => first - second);
  const spans = sorted.map((west, index) => {
    const east = index === 0 ? Math.max(...sorted) : (sorted[index - 1] ?? west) + 360;
    return { west, width: east - west };
  });
  return spans.reduce((shortest, span) => (span.width < shortest.width ? span : shortest));
}

/** Returns a region that shows all of `coordinates`, which must not be empty. */
export function getEnclosingRegion(coordinates: Coordinate[]): MapRegion {
  const latitudes = coordinates.map(({ latitude }) => latitude);
  const south = Math.min(...latitudes);
  const north = Math.max(...latitudes);
  const latitude = (south + north) / 2;
  // A native map refuses a region that reaches past a pole.
  const maxLatitudeDelta = 2 * (MAX_LATITUDE - Math.abs(latitude));
  const { west, width } = getLongitudeSpan(coordinates.map(({ longitude }) => longitude));

  return {
    latitude,
    longitude: ((west + width / 2 + 180) % 360) - 180,
    latitudeDelta: Math.max(MIN_DELTA, Math.min((north - south) * MARGIN_FACTOR, maxLatitudeDelta)),
    longitudeDelta: Math.max(MIN_DELTA, Math.min(width * MARGIN_FACTOR, 360)),
  };
}
