import { expect, test } from 'vitest';

import { createFunctions } from './createFunctions';

test('createFunctions reads no configured dependency before a request', () => {
  const baseNames = ['firestore', 'auth', 'clock', 'loadGalleryFiles'];
  const readNames: string[] = [];
  // The target has a configured key, so that a spread also counts as a read.
  const dependencies = new Proxy(
    { mailer: {} },
    {
      get(_target, name) {
        readNames.push(String(name));
        return {};
      },
    },
  );

  createFunctions(dependencies);

  expect(readNames.filter((name) => !baseNames.includes(name))).toEqual([]);
});
