import { expect, test } from 'vitest';

import { getExpoEnvironment } from './expoServer';

test.each([
  [false, '1'],
  [true, undefined],
])('with hasTerminal %s, EXPO_UNSTABLE_HEADLESS is %s', (hasTerminal, expectedValue) => {
  expect(getExpoEnvironment({ hasTerminal }).EXPO_UNSTABLE_HEADLESS).toBe(expectedValue);
});
