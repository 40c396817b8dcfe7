import fc from 'fast-check';

import { extractCode } from './CodeInput';

const codes = fc.stringMatching(/^\d{6}$/);

test('finds a code in any grouping, with text around it', () => {
  fc.assert(
    fc.property(codes, fc.constantFrom('', ' ', '-'), fc.nat(6), (code, separator, index) => {
      const grouped = code.slice(0, index) + separator + code.slice(index);
      expect(extractCode(`Your code: ${grouped}\r\nIt lasts 10 minutes.`, '')).toBe(code);
    }),
  );
});

test('a code pasted after earlier digits replaces them', () => {
  const earlierDigits = fc.stringMatching(/^\d{1,6}$/);
  fc.assert(
    fc.property(
      earlierDigits,
      codes,
      (earlier, pasted) => extractCode(earlier + pasted, earlier) === pasted,
    ),
  );
});

test('a seventh typed digit is ignored', () => {
  expect(extractCode('1234567', '123456')).toBe('123456');
});
