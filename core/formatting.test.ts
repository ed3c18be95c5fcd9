import { formatCountdown, formatDuration } from './formatting';

test.each([
  [9, '9s'],
  [415, '6m 55s'],
  [3720, '1h 02m'],
])('a duration of %i seconds is %s', (seconds, expectedText) => {
  expect(formatDuration(seconds)).toBe(expectedText);
});

test.each([
  [9, '0:09'],
  [768, '12:48'],
  [3720, '1:02:00'],
])('a countdown of %i seconds is %s', (seconds, expectedText) => {
  expect(formatCountdown(seconds)).toBe(expectedText);
});
