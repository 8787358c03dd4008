import { buildClock } from '@test/weather-builders';

import { getDayWindow, getPeriodAt, getTonightWindow } from './periods';

describe.each([
  ['Z', 0],
  ['+09:30', 34_200],
  ['-08:00', -28_800],
])('at UTC offset %s', (suffix, utcOffsetSeconds) => {
  function parseLocalTime(localTime: string): number {
    return Date.parse(localTime + suffix);
  }

  it('the day is 08:00 to 18:00', () => {
    expect(getDayWindow('2025-01-10', utcOffsetSeconds)).toEqual({
      startMs: parseLocalTime('2025-01-10T08:00'),
      endMs: parseLocalTime('2025-01-10T18:00'),
    });
  });

  it.each([
    ['2024-12-31T23:59', '2024-12-31T18:00', '2025-01-01T08:00'],
    ['2025-01-01T00:00', '2024-12-31T18:00', '2025-01-01T08:00'],
    ['2025-01-01T04:59', '2024-12-31T18:00', '2025-01-01T08:00'],
    ['2025-01-01T05:00', '2025-01-01T18:00', '2025-01-02T08:00'],
  ])('tonight at %s is %s to %s', (now, start, end) => {
    expect(getTonightWindow(buildClock(now + suffix, utcOffsetSeconds))).toEqual({
      startMs: parseLocalTime(start),
      endMs: parseLocalTime(end),
    });
  });

  it.each([
    ['04:59', 'night'],
    ['05:00', 'day'],
    ['17:59', 'day'],
    ['18:00', 'night'],
  ])('the period at %s is %s', (time, expected) => {
    expect(getPeriodAt(parseLocalTime(`2025-01-10T${time}`), utcOffsetSeconds)).toBe(expected);
  });
});
