import { expect, test } from 'vitest';

import { getCallerAddress } from './getCallerAddress';

test.each([
  ['203.0.113.7', '203.0.113.7'],
  ['198.51.100.1, 203.0.113.7', '203.0.113.7'],
  ['::ffff:203.0.113.7', '203.0.113.7'],
  ['2001:db8::1', '2001:db8:0:0::/64'],
  ['2001:0DB8:0:0:1:2:3:4', '2001:db8:0:0::/64'],
  [undefined, ''],
])('X-Forwarded-For %j is the caller %j', (header, expectedAddress) => {
  expect(getCallerAddress({ headers: { 'x-forwarded-for': header } })).toBe(expectedAddress);
});
