import { formatElapsedTime, formatListDate, formatSyncTime } from './formatDate';

const NOW = new Date(2027, 2, 10, 9, 41).getTime();

describe('formatListDate', () => {
  it.each([
    ['the time for today', new Date(2027, 2, 10, 0, 5), /^12:05\sAM$/],
    ['"Yesterday" for the previous calendar day', new Date(2027, 2, 9, 23, 59), /^Yesterday$/],
    ['the weekday within a week', new Date(2027, 2, 4, 12), /^Thu$/],
    ['the day once the weekday would repeat', new Date(2027, 2, 3, 12), /^Mar 3$/],
    ['no year for the end of last year', new Date(2026, 11, 29, 12), /^Dec 29$/],
    ['the year for an older date', new Date(2026, 9, 29, 12), /^Oct 29, 2026$/],
    ['the day for a future date', new Date(2027, 2, 12, 12), /^Mar 12$/],
  ])('returns %s', (_description, date, expected) => {
    expect(formatListDate(date.getTime(), NOW)).toMatch(expected);
  });
});

describe('formatSyncTime', () => {
  it('writes "yesterday" in lower case', () => {
    expect(formatSyncTime(new Date(2027, 2, 9, 8).getTime(), NOW)).toBe('yesterday');
  });
});

describe('formatElapsedTime', () => {
  it.each([
    [30_000, /^just now$/],
    [5 * 60_000, /^5 min ago$/],
    [60 * 60_000, /^8:41\sAM$/],
  ])('describes an age of %i ms', (ageMs, expected) => {
    expect(formatElapsedTime(NOW - ageMs, NOW)).toMatch(expected);
  });
});
