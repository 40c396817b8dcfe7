import { formatAge, formatCountdown, formatTime } from './format';

test.each([
  [-5000, 'just now'],
  [4000, '4 s ago'],
  [12 * 60_000, '12 min ago'],
  [3 * 3_600_000, '3 h ago'],
  [24 * 3_600_000, '1 day ago'],
])('formatAge words an age of %d ms as "%s"', (ageMs, expected) => {
  expect(formatAge(Date.now() - ageMs, Date.now())).toBe(expected);
});

test.each([
  [552_000, '9:12'],
  [1, '0:01'],
  [-1000, '0:00'],
])('formatCountdown words %d ms as "%s"', (remainingMs, expected) => {
  expect(formatCountdown(remainingMs)).toBe(expected);
});

test('formatTime adds the date to a time on another day', () => {
  expect(formatTime(new Date(2027, 5, 11, 23, 5).getTime(), Date.now())).toBe('23:05, 11 Jun');
});
