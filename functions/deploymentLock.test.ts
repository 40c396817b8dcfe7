import { expect, test } from 'vitest';

import { selectLockEntries } from './deploymentLock';

const version = '1.0.0';

test('a nested package takes precedence, and its own dependencies resolve upwards', () => {
  const entries = {
    'node_modules/server': { version, dependencies: { parser: '*' } },
    'node_modules/server/node_modules/parser': { version, dependencies: { logger: '*' } },
    'node_modules/parser': { version },
    'node_modules/logger': { version, dependencies: { server: '*' } },
  };

  expect(Object.keys(selectLockEntries(entries, ['server']))).toEqual([
    'node_modules/server',
    'node_modules/server/node_modules/parser',
    'node_modules/logger',
  ]);
});

test('optional dependencies and required peers are kept, and optional peers are not', () => {
  const entries = {
    'node_modules/server': {
      version,
      optionalDependencies: { binary: '*' },
      peerDependencies: { admin: '*', react: '*' },
      peerDependenciesMeta: { react: { optional: true } },
    },
    'node_modules/binary': { version },
    'node_modules/admin': { version },
    'node_modules/react': { version },
  };

  expect(Object.keys(selectLockEntries(entries, ['server']))).toEqual([
    'node_modules/server',
    'node_modules/binary',
    'node_modules/admin',
  ]);
});
