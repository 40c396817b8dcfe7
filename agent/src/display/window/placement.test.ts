import { expect, test } from 'vitest';

import { getPlacement } from './placement';

test.each([
  [
    { width: 1920, height: 1080 },
    { left: 1790, top: 1015, width: 130, height: 65 },
  ],
  [
    { width: 1080, height: 1920 },
    { left: 950, top: 1855, width: 130, height: 65 },
  ],
  [
    { width: 800, height: 600 },
    { left: 704, top: 552, width: 96, height: 48 },
  ],
])('puts the guest bar in the bottom right corner of %j', (screen, expected) => {
  expect(getPlacement('guestBar', 2, screen)).toMatchObject(expected);
});
