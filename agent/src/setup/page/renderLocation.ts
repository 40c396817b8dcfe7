import type { Coordinates } from '../../location/coordinates';
import type { LocationStatus } from '../../location/locationTracker';
import { renderBadge, setText, type Badge } from './dom';

const ORIGIN_BADGES: Record<LocationStatus['origin'], Badge> = {
  manual: ['Entered by hand', 'primary'],
  system: ['Found by this PC', 'success'],
  pending: ['Looking…', 'neutral'],
  unknown: ['No location', 'neutral'],
};

/** Five decimals are about a metre. */
export function formatCoordinates({ lat, lng }: Coordinates): string {
  return `${lat.toFixed(5)}, ${lng.toFixed(5)}`;
}

function describeLocation({ origin, position }: LocationStatus): string {
  if (!position) {
    return 'To put this booth on the map, turn on location in the PC’s settings and restart it, or enter coordinates.';
  }
  return origin === 'manual'
    ? `The map shows this booth at ${formatCoordinates(position)} until you change or clear it.`
    : `The map shows this booth at ${formatCoordinates(position)}. The PC checks each time it starts.`;
}

export function renderLocation(location: LocationStatus): void {
  renderBadge('location-origin', ORIGIN_BADGES[location.origin]);
  setText('location-summary', describeLocation(location));
}
