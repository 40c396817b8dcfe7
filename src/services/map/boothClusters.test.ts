import fc from 'fast-check';

import { createClusterIndex, getVisibleClusters, type LocatedBooth } from './boothClusters';
import { getEnclosingRegion } from './mapRegions';
import type { Coordinate } from './mapSurface';

const coordinates = fc.array(
  fc.record({
    latitude: fc.double({ min: -70, max: 70, noNaN: true }),
    longitude: fc.double({ min: -180, max: 180, noNaN: true }),
  }),
  { minLength: 1, maxLength: 30 },
);

function getFittedClusters(positions: Coordinate[]) {
  const booths = positions.map((coordinate, index): LocatedBooth => ({
    id: `booth${index}`,
    name: '',
    status: 'idle',
    coordinate,
    locatedAt: 0,
  }));
  return getVisibleClusters(createClusterIndex(booths), getEnclosingRegion(positions), 390);
}

test('the fitted map shows every booth in exactly one pin', () => {
  fc.assert(
    fc.property(coordinates, (positions) => {
      const boothIds = getFittedClusters(positions).flatMap(({ booths }) =>
        booths.map(({ id }) => id),
      );
      expect(boothIds.sort()).toEqual(positions.map((_, index) => `booth${index}`).sort());
    }),
  );
});

test('booths at one spot share a pin that cannot split', () => {
  const spot = { latitude: 51.5, longitude: -0.1 };

  expect(getFittedClusters([spot, spot, spot])).toMatchObject([
    { canSplit: false, booths: { length: 3 } },
  ]);
});

test('a fleet on both sides of the 180th meridian gets a narrow region', () => {
  const region = getEnclosingRegion([
    { latitude: -17, longitude: 179 },
    { latitude: -17, longitude: -179 },
  ]);

  expect(region.longitudeDelta).toBeLessThan(5);
});
