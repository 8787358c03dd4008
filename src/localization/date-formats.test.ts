import { secondsInHour } from 'date-fns/constants';

import { createDateFormats } from './date-formats';

const NOW_MS = Date.parse('2025-01-10T07:00:00Z');

function createFormats(languageTag: string, uses24HourClock: boolean | null = null) {
  return createDateFormats({ languageTag, regionCode: null, uses24HourClock });
}

// The spaces and commas in Intl output differ between ICU versions, so patterns allow for both.
describe('formatTimeOfDay', () => {
  it.each([
    ['en-GB', null, '17:05', /^17:05$/],
    ['en-US', null, '17:05', /^5:05\sPM$/],
    ['en-US', true, '00:05', /^00:05$/],
    ['en-GB', false, '12:05', /^12:05\spm$/],
  ])('in %s with uses24HourClock %s formats %s', (languageTag, uses24HourClock, time, expected) => {
    expect(createFormats(languageTag, uses24HourClock).formatTimeOfDay(time)).toMatch(expected);
  });
});

describe('formatTime', () => {
  it.each([
    [0, '07:00'],
    [-8, '23:00'],
    [10.5, '17:30'],
  ])('at a UTC offset of %d hours is %s', (offsetHours, expected) => {
    const { formatTime } = createFormats('en-GB', true);

    expect(formatTime(NOW_MS, offsetHours * secondsInHour)).toBe(expected);
  });
});

describe('formatTimestamp', () => {
  it.each([
    ['2025-01-10T00:00:00Z', '00:00'],
    ['2025-01-09T23:59:00Z', 'Thu 23:59'],
    ['2025-01-11T09:00:00Z', 'Sat 09:00'],
    ['2025-01-03T09:00:00Z', '3 Jan 09:00'],
    ['2025-01-17T06:00:00Z', '17 Jan 06:00'],
  ])('formats %s as %s on Friday 10 January', (timestamp, expected) => {
    expect(createFormats('en-GB', true).formatTimestamp(timestamp, NOW_MS)).toBe(expected);
  });
});

describe('the date formats', () => {
  it.each([
    ['formatWeekday', 'en-GB', /^Wed$/],
    ['formatWeekdayAndDay', 'en-GB', /^Wed 1$/],
    ['formatDate', 'en-GB', /^Wed,? 1 January$/],
    ['formatDate', 'en-US', /^Wed, January 1$/],
    ['formatMonth', 'de-DE', /^Januar 2025$/],
  ] as const)('%s follows the locale %s', (functionName, languageTag, expected) => {
    expect(createFormats(languageTag)[functionName]('2025-01-01')).toMatch(expected);
  });
});
