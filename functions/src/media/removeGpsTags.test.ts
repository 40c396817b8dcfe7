import fc from 'fast-check';
import sharp from 'sharp';
import { describe, expect, test } from 'vitest';

import {
  createGeotaggedImage,
  createNoiseImage,
  GPS_MAP_DATUM,
} from '../../../dev/testing/testMedia';
import { removeGpsTags } from './removeGpsTags';

const XMP = `<x:xmpmeta xmlns:x="adobe:ns:meta/"><rdf:RDF xmlns:rdf="http://www.w3.org/1999/02/22-rdf-syntax-ns#">
<rdf:Description xmlns:exif="http://ns.adobe.com/exif/1.0/" exif:GPSLatitude="51,30N" exif:FNumber="8">
<exif:GPSLongitude>0,7W</exif:GPSLongitude></rdf:Description></rdf:RDF></x:xmpmeta>`;

describe.each(['jpeg', 'png'])('%s', (format) => {
  const contentType = `image/${format}`;

  test('removes the EXIF position, and keeps the pixels and other tags', async () => {
    const image = await createGeotaggedImage().toFormat(format).toBuffer();
    expect(image.includes(GPS_MAP_DATUM)).toBe(true);

    const result = removeGpsTags(image, contentType);

    expect(result.includes(GPS_MAP_DATUM)).toBe(false);
    expect((await sharp(result).metadata()).exif.includes('Booth Camera')).toBe(true);
    expect(await sharp(result).raw().toBuffer()).toEqual(await sharp(image).raw().toBuffer());
    expect(result).toHaveLength(image.length);
  });

  test('removes the XMP position, and keeps other properties', async () => {
    const image = await createNoiseImage().withXmp(XMP).toFormat(format).toBuffer();

    const { xmpAsString } = await sharp(removeGpsTags(image, contentType)).metadata();

    expect(xmpAsString).toContain('exif:FNumber="8"');
    expect(xmpAsString).not.toMatch(/GPS|51,30N|0,7W/);
  });

  test('changes no byte of an image without a position', async () => {
    const image = await createNoiseImage()
      .withMetadata({ orientation: 6 })
      .toFormat(format)
      .toBuffer();

    expect(removeGpsTags(image, contentType)).toEqual(image);
  });
});

test('removes the GPS entry of a big-endian directory, and moves the next entry up', () => {
  const createJpeg = (tiff) => Buffer.from(`ffd8ffe10048457869660000${tiff.join('')}`, 'hex');
  const [header, otherEntry] = ['4d4d002a00000008', '882700030000000100640000'];
  const gpsEntry = '882500040000000100000026';
  const gpsDirectory = '0001' + '000600050000000100000038' + '00000000' + '0000007b00000001';

  const jpeg = createJpeg([header, '0002', gpsEntry, otherEntry, '00000000', gpsDirectory]);

  expect(removeGpsTags(jpeg, 'image/jpeg')).toEqual(
    createJpeg([header, '0001', otherEntry, '00'.repeat(42)]),
  );
});

test('never changes the image data, however the EXIF data is damaged', async () => {
  const image = await createGeotaggedImage().jpeg().toBuffer();
  const start = image.indexOf('Exif');
  const end = start - 2 + image.readUInt16BE(start - 2);
  const change = fc.tuple(fc.integer({ min: start + 6, max: end - 1 }), fc.nat(255));

  fc.assert(
    fc.property(fc.array(change, { minLength: 10, maxLength: 40 }), (changes) => {
      const damaged = Buffer.from(image);
      for (const [offset, value] of changes) damaged[offset] = value;
      return removeGpsTags(damaged, 'image/jpeg').subarray(end).equals(image.subarray(end));
    }),
  );
});
