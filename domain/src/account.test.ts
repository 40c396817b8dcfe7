import fc from 'fast-check';
import { expect, test } from 'vitest';

import { EMAIL_MAX_LENGTH, emailSchema, signInCodeSchema } from './account';

test('an address is trimmed and lower-cased', () => {
  fc.assert(
    fc.property(fc.stringMatching(/^[a-z0-9]{1,20}@[a-z]{1,20}\.[a-z]{2,6}$/), (email) => {
      expect(emailSchema.parse(` ${email.toUpperCase()}\n`)).toBe(email);
    }),
  );
});

test('an address with a separator inside is refused', () => {
  fc.assert(
    fc.property(fc.constantFrom(...' ,;<>\r\n'), fc.integer({ min: 1, max: 15 }), (char, index) => {
      const email = [...'name@example.com'].toSpliced(index, 0, char).join('');
      expect(emailSchema.safeParse(email).success).toBe(false);
    }),
  );
});

test('an address over the length limit is refused', () => {
  expect(emailSchema.safeParse(`${'a'.repeat(EMAIL_MAX_LENGTH)}@example.com`).success).toBe(false);
});

test('a sign-in code keeps its digits and drops spaces and hyphens', () => {
  fc.assert(
    fc.property(
      fc.stringMatching(/^\d{6}$/),
      fc.stringMatching(/^[ -]{0,2}$/),
      (code, separator) => {
        expect(signInCodeSchema.parse([...code].join(separator))).toBe(code);
      },
    ),
  );
});

test('a sign-in code of another length or with a letter is refused', () => {
  fc.assert(
    fc.property(fc.stringMatching(/^(\d{0,5}|\d{7,9}|\d{5}[a-z])$/), (code) => {
      expect(signInCodeSchema.safeParse(code).success).toBe(false);
    }),
  );
});
