import fc from 'fast-check';
import { expect, test } from 'vitest';

import { PAIRING_CODE_ALPHABET, PAIRING_CODE_LENGTH, pairingCodeSchema } from './pairing';

const generateCodes = (minLength, maxLength = minLength) =>
  fc.string({ unit: fc.constantFrom(...PAIRING_CODE_ALPHABET), minLength, maxLength });

test('any letter case, spaces and hyphens yield the canonical code', () => {
  fc.assert(
    fc.property(
      generateCodes(PAIRING_CODE_LENGTH),
      fc.stringMatching(/^[ -]{0,2}$/),
      (code, separator) => {
        expect(pairingCodeSchema.parse([...code.toLowerCase()].join(separator))).toBe(code);
      },
    ),
  );
});

test('a look-alike character is refused', () => {
  fc.assert(
    fc.property(
      generateCodes(PAIRING_CODE_LENGTH - 1),
      fc.constantFrom(...'0Oo1IiLl'),
      (prefix, char) => {
        expect(pairingCodeSchema.safeParse(prefix + char).success).toBe(false);
      },
    ),
  );
});

test('only the exact length is accepted', () => {
  fc.assert(
    fc.property(generateCodes(0, 12), (code) => {
      expect(pairingCodeSchema.safeParse(code).success).toBe(code.length === PAIRING_CODE_LENGTH);
    }),
  );
});
