import { expect, it } from 'vitest';

import { findLanAddress } from './lanAddress';

const lo = [{ address: '127.0.0.1', family: 'IPv4', internal: true }];
const docker0 = [{ address: '172.17.0.1', family: 'IPv4', internal: false }];
const wlan0 = [
  { address: 'fe80::1', family: 'IPv6', internal: false },
  { address: '192.168.1.20', family: 'IPv4', internal: false },
];

it('prefers a home network address to a container bridge', () => {
  expect(findLanAddress({ lo, docker0, wlan0 })).toBe('192.168.1.20');
});

it('falls back to the first external address', () => {
  expect(findLanAddress({ lo, docker0 })).toBe('172.17.0.1');
});

it('finds no address when only loopback is up', () => {
  expect(findLanAddress({ lo })).toBeUndefined();
});
