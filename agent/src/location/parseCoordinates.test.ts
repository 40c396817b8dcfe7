import fc from 'fast-check';
import { expect, test } from 'vitest';

import { OperatorError } from '../errors';
import { parseCoordinates } from './parseCoordinates';

test.each([
  '51.5074, -0.1278',
  ' (51.5074,-0.1278)\r\n',
  '+51.5074\t−0.1278',
  '51,5074; -0,1278',
  '51,5074, -0,1278',
  '51.5074°, -0.1278°',
  '51.5074° N, 0.1278° W',
  '51.5074n 0.1278w',
  `51°30'26.6"N 0°07'40.1"W`,
  '51°30′26.6″N 0°7′40.1″W',
  `51° 30.444' N, 0° 7.668' W`,
])('reads %j', (text) => {
  expect(parseCoordinates(text)).toEqual({
    lat: expect.closeTo(51.5074, 4),
    lng: expect.closeTo(-0.1278, 4),
  });
});

test('reads blank text as no coordinates', () => {
  expect(parseCoordinates('  ')).toBeNull();
});

test.each([
  ['51,5074', 'then the longitude'],
  ['51,5,0', 'then the longitude'],
  ['51.5074', 'then the longitude'],
  ['-51.5074 N, 0.1278 W', 'then the longitude'],
  [`5130'N 007'W`, 'then the longitude'],
  ['10 Downing Street', 'then the longitude'],
  ['151.2093, -33.8688', 'latitude comes first'],
  ['https://example.com/maps/@51.5074,-0.1278,15z', 'link'],
])('refuses %j', (text, expectedText) => {
  expect(() => parseCoordinates(text)).toThrow(OperatorError);
  expect(() => parseCoordinates(text)).toThrow(expectedText);
});

test('reads any position with either decimal mark and any separator', () => {
  const createAngles = (limit: number) =>
    fc.integer({ min: -limit * 1e5, max: limit * 1e5 }).map((value) => value / 1e5);
  const marks = fc.constantFrom('.', ',');
  const separators = fc.constantFrom(',', ', ', ' ', '; ');
  fc.assert(
    fc.property(
      createAngles(90),
      createAngles(180),
      marks,
      separators,
      (lat, lng, mark, separator) => {
        const text = [lat, lng].map((angle) => angle.toFixed(5).replace('.', mark)).join(separator);
        expect(parseCoordinates(text)).toEqual({ lat, lng });
      },
    ),
  );
});
