import { expect, test } from 'vitest';

import { readGeoClueLocation } from './geoClueLocation';

const formatLocation = (lat: string, lng: string) =>
  `\nNew location:\nLatitude:    ${lat}?\nLongitude:   ${lng}?\nAccuracy:    25000.000000 meters\n`;

test('takes the last position', async () => {
  const output = formatLocation('51.000000', '0.000000') + formatLocation('51.507400', '-0.127800');
  expect(await readGeoClueLocation(async () => output)).toEqual({ lat: 51.5074, lng: -0.1278 });
});

test('has no location when GeoClue prints none', async () => {
  expect(await readGeoClueLocation(async () => '')).toBeNull();
});
