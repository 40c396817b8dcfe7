import { expect, test } from 'vitest';

import { getShareStatus } from './album';

test.each([
  [null, 'off'],
  [{ shareEnabled: false, expiresAt: 50 }, 'off'],
  [{ shareEnabled: true, expiresAt: null }, 'shared'],
  [{ shareEnabled: true, expiresAt: 101 }, 'shared'],
  [{ shareEnabled: true, expiresAt: 100 }, 'expired'],
])('at time 100, the share status of %j is %s', (album, expectedStatus) => {
  expect(getShareStatus(album, 100)).toBe(expectedStatus);
});
