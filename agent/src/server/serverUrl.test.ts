import fc from 'fast-check';
import { expect, test } from 'vitest';

import { serverUrlSchema } from './serverUrl';

const isAccepted = (url: string) => serverUrlSchema.safeParse(url).success;

test.each([
  [' https://Example.com/handleAgentRequest/ ', 'https://example.com/handleAgentRequest'],
  ['https://user:password@example.com/a?b#c', 'https://example.com/a'],
  ['http://localhost:5001/a', 'http://localhost:5001/a'],
  ['http://[::1]:5001', 'http://[::1]:5001'],
  ['http://192.168.1.20:5001', 'http://192.168.1.20:5001'],
])('normalizes %s', (input, expected) => {
  expect(serverUrlSchema.parse(input)).toBe(expected);
});

test.each([
  '',
  'example.com',
  'ftp://localhost',
  'http://example.com',
  'http://localhost.example.com',
  'http://127.0.0.1.example.com',
  'http://127.0.0.1@example.com',
  'http://172.32.0.1',
])('refuses "%s"', (input) => {
  expect(isAccepted(input)).toBe(false);
});

test('accepts plain HTTP for exactly the loopback and private IPv4 ranges', () => {
  const localPattern = /^(127|10|192\.168|172\.(1[6-9]|2\d|3[01]))\./;
  fc.assert(
    fc.property(
      fc.ipV4(),
      (address) => isAccepted(`http://${address}`) === localPattern.test(address),
    ),
    { numRuns: 2000 },
  );
});

test('accepts its own output unchanged', () => {
  fc.assert(
    fc.property(fc.webUrl({ validSchemes: ['https'] }), (input) => {
      const url = serverUrlSchema.parse(input);
      expect(serverUrlSchema.parse(url)).toBe(url);
    }),
  );
});
