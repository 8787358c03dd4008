import { buildClock } from '@test/weather-builders';

import {
  addLocalDays,
  getDeviceDate,
  getDeviceUtcOffsetSeconds,
  getLocalDate,
  getLocalHour,
  getNextOccurrenceMs,
  getTimeMsAtHour,
} from './local-time';

describe('getLocalDate and getLocalHour', () => {
  it.each([
    ['2025-01-10T14:29Z', 34_200, '2025-01-10', 23],
    ['2025-01-10T14:30Z', 34_200, '2025-01-11', 0],
    ['2025-01-01T07:59Z', -28_800, '2024-12-31', 23],
  ])('at %s and offset %d s give %s, hour %d', (time, utcOffsetSeconds, date, hour) => {
    expect(getLocalDate(Date.parse(time), utcOffsetSeconds)).toBe(date);
    expect(getLocalHour(Date.parse(time), utcOffsetSeconds)).toBe(hour);
  });
});

describe('getTimeMsAtHour', () => {
  it('applies a half-hour offset', () => {
    expect(getTimeMsAtHour('2025-01-10', 8, 34_200)).toBe(Date.parse('2025-01-09T22:30Z'));
  });
});

describe('addLocalDays', () => {
  it.each([
    ['2024-02-28', 1, '2024-02-29'],
    ['2025-02-28', 1, '2025-03-01'],
    ['2025-01-01', -1, '2024-12-31'],
  ])('%s plus %d is %s', (date, dayCount, expected) => {
    expect(addLocalDays(date, dayCount)).toBe(expected);
  });
});

describe('getNextOccurrenceMs', () => {
  it.each([
    ['07:15', '2025-01-10T07:14', '2025-01-10T07:15'],
    ['07:15', '2025-01-10T07:15', '2025-01-11T07:15'],
    ['00:00', '2025-01-10T23:59', '2025-01-11T00:00'],
  ])('of %s after %s is %s', (time, now, expected) => {
    const clock = buildClock(`${now}+09:30`, 34_200);
    expect(getNextOccurrenceMs(time, clock)).toBe(Date.parse(`${expected}+09:30`));
  });
});

describe('the device time zone', () => {
  afterEach(() => jest.restoreAllMocks());

  it.each([
    [0, 0, '2025-01-10'],
    [300, -18_000, '2025-01-09'],
    [-570, 34_200, '2025-01-10'],
  ])('%d minutes behind UTC has offset %d s and date %s', (minuteCount, offsetSeconds, date) => {
    jest.spyOn(Date.prototype, 'getTimezoneOffset').mockReturnValue(minuteCount);
    const timeMs = Date.parse('2025-01-10T02:00Z');
    expect(getDeviceUtcOffsetSeconds(timeMs)).toBe(offsetSeconds);
    expect(getDeviceDate(timeMs)).toBe(date);
  });
});
