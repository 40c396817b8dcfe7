import fc from 'fast-check';
import { expect, test } from 'vitest';

import { pinSchema } from './pin';

const digits = fc.string({ unit: fc.constantFrom(...'0123456789'), maxLength: 8 });

test('a PIN has 4 to 6 digits, and keeps its leading zeros', () => {
  fc.assert(
    fc.property(digits, (pin) => {
      expect(pinSchema.safeParse(pin).data).toBe(
        pin.length >= 4 && pin.length <= 6 ? pin : undefined,
      );
    }),
  );
});

test('a PIN with any other character is refused', () => {
  fc.assert(
    fc.property(digits, fc.constantFrom(...'ae-.٣'), (pin, character) => {
      expect(pinSchema.safeParse(pin + character).success).toBe(false);
    }),
  );
});
