import fc from 'fast-check';
import { expect, test } from 'vitest';

import { formatOptions, parseOptions } from './options';

test('parses the options that it formats', () => {
  const options = fc.record({
    stateDirectory: fc.option(fc.stringMatching(/^\/[\w "'=-]+$/), { nil: undefined }),
    port: fc.option(fc.nat(65_535), { nil: undefined }),
    statusFilePath: fc.option(fc.stringMatching(/^\/[\w ]+\.txt$/), { nil: undefined }),
    shouldDiscover: fc.boolean(),
    shouldOpenBrowser: fc.boolean(),
    shouldShowDisplay: fc.boolean(),
    isBackground: fc.boolean(),
  });
  fc.assert(
    fc.property(options, (expected) => {
      expect(parseOptions(formatOptions(expected))).toEqual(expected);
    }),
  );
});

test.each(['--port=65536', '--port=abc', '--port=', '--unknown'])('refuses %s', (argument) => {
  expect(() => parseOptions([argument])).toThrow(argument.split('=')[0]);
});
