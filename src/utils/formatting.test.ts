import { formatDuration, formatRelativeTime } from './formatting';

it.each([
  [0, '0:00'],
  [59_600, '1:00'],
  [72_000, '1:12'],
])('formats %i ms as %s', (durationMs, expectedText) => {
  expect(formatDuration(durationMs)).toBe(expectedText);
});

it.each([
  ['2026-03-11T12:00:00', 'just now'],
  ['2026-03-10T11:59:30', 'just now'],
  ['2026-03-10T11:15:00', '45 min ago'],
  ['2026-03-10T09:30:00', '2 h ago'],
  ['2026-03-08T12:00:00', '8 Mar'],
])('describes %s, at noon on 10 March, as "%s"', (isoTime, expectedText) => {
  expect(formatRelativeTime(isoTime, new Date('2026-03-10T12:00:00'))).toBe(
    expectedText,
  );
});
