import fc from 'fast-check';
import { expect, test } from 'vitest';

import { createFileNamer, getFileNamePrefix } from './fileNames';

const PHOTO = {
  id: 'a',
  time: Date.parse('2027-06-12T19:41:05Z'),
  contentType: 'image/jpeg',
} as const;

test.each([
  ['Ben & Zoë’s Wedding!', 'Ben-Zoës-Wedding'],
  ['शादी 2027', 'शादी-2027'],
  ['../../etc', 'etc'],
  ['🎉', 'Album'],
])('the prefix of %s is %s', (eventName, expected) => {
  expect(getFileNamePrefix(eventName)).toBe(expected);
});

test("a name has the time in the event's zone", () => {
  const getName = createFileNamer({ fileNamePrefix: 'Gala', timeZone: 'Asia/Kolkata' });
  expect(getName(PHOTO)).toMatch(/^Gala_2027-06-13_01-11-05_\w{6}\.jpg$/);
});

test('photos of the same second get different names', () => {
  const getName = createFileNamer({ fileNamePrefix: 'Gala', timeZone: 'UTC' });
  expect(getName(PHOTO)).not.toBe(getName({ ...PHOTO, id: 'b' }));
});

test('any event name gives a name that file systems accept', () => {
  const eventNames = fc.string({ unit: 'binary', maxLength: 200, size: 'max' });
  fc.assert(
    fc.property(eventNames, (eventName) => {
      const fileNamePrefix = getFileNamePrefix(eventName);
      const name = createFileNamer({ fileNamePrefix, timeZone: 'UTC' })(PHOTO);
      expect(name).not.toMatch(/^[.-]|[<>:"/\\|?*\p{C}]/u);
      expect(Buffer.byteLength(name)).toBeLessThanOrEqual(255);
    }),
  );
});
