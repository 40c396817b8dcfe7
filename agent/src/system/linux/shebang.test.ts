import fc from 'fast-check';
import { expect, test } from 'vitest';

import { getInterpreterName, getScriptArgument } from './shebang';

test.each([
  ['#!/bin/sh\necho', 'sh'],
  ['#! /bin/bash -eu\n', 'bash'],
  ['#!/usr/bin/env python3\r\n', 'python3'],
  ['#!/usr/bin/env -S DEBUG=1 node --no-warnings\n', 'node'],
  ['#!\n/bin/sh', null],
  ['\x7fELF', null],
])('reads the interpreter of %j', (source, expected) => {
  expect(getInterpreterName(source)).toBe(expected);
});

test("finds the script after the interpreter's options", () => {
  expect(getScriptArgument(['/usr/bin/python3', '-u', 'a.py', 'b'], 'python3')).toBe('a.py');
});

test('finds no script in the command line of another program', () => {
  fc.assert(
    fc.property(
      fc.array(fc.string()),
      (args) => getScriptArgument(['vim', ...args], 'sh') === null,
    ),
  );
});
