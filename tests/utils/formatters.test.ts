import {
  formatCompactTimestamp,
  formatRelativeDay,
  formatShortDate,
  formatTimestamp,
  parseDate,
  toCalendarDate,
} from '@/utils/dates';
import { formatCount, formatDuration, formatFileSize } from '@/utils/numbers';
import { getInitials } from '@/utils/text';

describe('dates', () => {
  beforeEach(() => jest.useFakeTimers({ now: new Date(2027, 0, 11, 12) }));
  afterEach(() => jest.useRealTimers());

  it('keeps a calendar date on its own day', () => {
    expect(toCalendarDate(parseDate('2011-03-01'))).toBe('2011-03-01');
  });

  it.each([
    ['2027-03-01', 'Mar 1'],
    ['2028-03-01', 'Mar 1, 2028'],
  ])('shortens %s to %s', (date, expectedText) => {
    expect(formatShortDate(date)).toBe(expectedText);
  });

  it.each([
    ['2027-01-11', 'today'],
    ['2027-01-10', 'yesterday'],
    ['2027-01-08', 'Friday'],
    ['2026-12-21', '3 weeks ago'],
    ['2026-10-01', '3 months ago'],
    ['2025-12-01', '1 year ago'],
  ])('describes %s as %s', (date, expectedText) => {
    expect(formatRelativeDay(date)).toBe(expectedText);
  });

  it('adds the day to a timestamp that is not from today', () => {
    expect(formatTimestamp('2027-01-10T18:12:00')).toBe('Yesterday 6:12 PM');
  });

  it('reduces a compact timestamp from this week to its weekday', () => {
    expect(formatCompactTimestamp('2027-01-08T18:12:00')).toBe('Fri');
  });
});

it.each([
  [192, '3:12'],
  [59.6, '1:00'],
])('formats %d seconds as %s', (seconds, expectedText) => {
  expect(formatDuration(seconds)).toBe(expectedText);
});

it.each([
  [500, '1 KB'],
  [1_258_291, '1.2 MB'],
  [524_288_000, '500 MB'],
])('formats %d bytes as %s', (byteCount, expectedText) => {
  expect(formatFileSize(byteCount)).toBe(expectedText);
});

it.each([
  [1, '1 task'],
  [1250, '1,250 tasks'],
])('formats the count %d as %s', (count, expectedText) => {
  expect(formatCount(count, 'task')).toBe(expectedText);
});

it.each([
  ['Maya de la Torre', 'MT'],
  ['  élan ', 'É'],
  ['', ''],
])('takes the initials of %j as %j', (name, expectedInitials) => {
  expect(getInitials(name)).toBe(expectedInitials);
});
