import { SECOND_MS } from '@boothline/domain';
import { expect, test } from 'vitest';

import { FakeClock } from '../../../dev/testing/fakeClock';
import { ReadBudget } from './readBudget';

test('a key that has used its budget is refused until its window ends', () => {
  const clock = new FakeClock();
  const budget = new ReadBudget(clock, 10);
  budget.chargeReads('key', 9);
  expect(() => budget.checkLimit('key')).not.toThrow();

  clock.advance(20 * SECOND_MS);
  budget.chargeReads('key', 1);
  expect(() => budget.checkLimit('key')).toThrow('exhausted for 40 s');

  clock.advance(40 * SECOND_MS);
  budget.chargeReads('key', 9);
  expect(() => budget.checkLimit('key')).not.toThrow();
});

test('keys have separate budgets', () => {
  const budget = new ReadBudget(new FakeClock(), 10);
  budget.chargeReads('first', 10);
  budget.chargeReads('second', 1);
  expect(() => budget.checkLimit('second')).not.toThrow();
});
