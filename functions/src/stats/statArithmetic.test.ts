import { MINUTE_MS, sumCounts } from '@boothline/domain';
import fc from 'fast-check';
import { expect, test } from 'vitest';

import { mergeMinutes, replaceShare, sumMinutes, sumMinutesByEvent } from './statArithmetic';

const minutesArbitrary = fc.array(
  fc.record({
    installationId: fc.constantFrom('first', 'second'),
    minuteIndex: fc.constantFrom(0, 14, 15, 30, 59),
    views: fc.nat(9),
    sessions: fc.nat(9),
    prints: fc.nat(9),
  }),
);

test('the totals do not depend on the order or repeats of reports', () => {
  fc.assert(
    fc.property(minutesArbitrary, minutesArbitrary, (first, second) => {
      const getTotals = (...reports) => sumMinutes(reports.reduce(mergeMinutes, []));
      expect(getTotals(second, first, second, first)).toEqual(getTotals(first, second));
    }),
  );
});

test("replacing a booth's share equals summing the fleet again", () => {
  fc.assert(
    fc.property(
      minutesArbitrary,
      minutesArbitrary,
      minutesArbitrary,
      (others, previous, current) => {
        const total = sumMinutes([...others, ...previous]);
        expect(replaceShare(total, sumMinutes(previous), sumMinutes(current))).toEqual(
          sumMinutes([...others, ...current]),
        );
      },
    ),
  );
});

test('splitting an hour among events keeps its totals', () => {
  fc.assert(
    fc.property(minutesArbitrary, fc.nat(150), (minutes, startMinute) => {
      const event = { id: 'event', startsAt: startMinute * MINUTE_MS, endsAt: Infinity };
      expect(sumCounts(sumMinutesByEvent(0, minutes, [event]))).toEqual(sumCounts(minutes));
    }),
  );
});
