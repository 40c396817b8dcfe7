import fc from 'fast-check';
import { expect, test } from 'vitest';

import { documentIdSchema } from './documentId';

test('UUIDs and Firestore auto IDs are accepted', () => {
  fc.assert(
    fc.property(fc.oneof(fc.uuid(), fc.stringMatching(/^[A-Za-z0-9]{20}$/)), (id) => {
      expect(documentIdSchema.parse(id)).toBe(id);
    }),
  );
});

test('an ID cannot contain a path separator, a dot or a line end', () => {
  fc.assert(
    fc.property(fc.uuid(), fc.nat(36), fc.constantFrom(...'/.\n'), (id, index, char) => {
      const input = [...id].toSpliced(index, 0, char).join('');
      expect(documentIdSchema.safeParse(input).success).toBe(false);
    }),
  );
});

test.each(['', '__id__', 'x'.repeat(129)])('%j is refused', (id) => {
  expect(documentIdSchema.safeParse(id).success).toBe(false);
});
