import type { WeatherConditions } from '@/features/weather/domain/weather-conditions';
import { buildHorse } from '@test/builders';
import { buildUpcomingHours } from '@test/weather-builders';

import { computeHourlySeries, hasEnoughHours } from './hourly-series';

const START_TIME = '2025-01-10T07:00:00Z';

type Hour = Partial<WeatherConditions> | null;

function repeatHour(hour: Hour, hourCount: number): Hour[] {
  return Array.from({ length: hourCount }, () => hour);
}

function computeSeries(hours: readonly Hour[]) {
  return computeHourlySeries(buildHorse(), buildUpcomingHours(START_TIME, hours));
}

describe('hasEnoughHours', () => {
  it.each([
    ['no hours', [], false],
    ['5 known hours', [...repeatHour({}, 5), null], false],
    ['6 known hours with a gap', [{}, null, ...repeatHour({}, 5)], true],
    ['6 known hours, one beyond the chart', [...repeatHour(null, 19), ...repeatHour({}, 6)], false],
  ])('for %s', (_description, hours, expected) => {
    expect(hasEnoughHours(buildUpcomingHours(START_TIME, hours))).toBe(expected);
  });
});

describe('computeHourlySeries', () => {
  it('plots feels-like, not the air temperature', () => {
    const { lines } = computeSeries(repeatHour({ tempC: 4, windKmh: 25 }, 6));

    expect(lines[0]?.[0]).toEqual({ index: 0, startMs: Date.parse(START_TIME), feelsLikeC: -1 });
  });

  it('covers only 24 hours', () => {
    const { lines, coldest } = computeSeries([...repeatHour({}, 24), { tempC: -20 }]);

    expect(lines.flat()).toHaveLength(24);
    expect(coldest.feelsLikeC).toBe(10);
  });

  it('splits the line at missing hours', () => {
    const { lines } = computeSeries([{}, {}, null, null, {}, {}, {}, {}]);

    expect(lines.map((line) => line.map(({ index }) => index))).toEqual([
      [0, 1],
      [4, 5, 6, 7],
    ]);
  });

  it('groups hours by target, distinguishing no rug, a sheet and a missing hour', () => {
    const { weightSpans } = computeSeries([
      ...repeatHour({}, 2),
      { raining: true },
      null,
      ...repeatHour({ tempC: -4 }, 3),
    ]);

    expect(weightSpans).toMatchObject([
      { weightG: null, startIndex: 0, hourCount: 2 },
      { weightG: 0, startIndex: 2, hourCount: 1 },
      { weightG: 'unknown', startIndex: 3, hourCount: 1 },
      { weightG: 200, startIndex: 4, hourCount: 3 },
    ]);
  });

  it('marks the hours that are known to be dark', () => {
    const { nightSpans } = computeSeries([
      ...repeatHour({}, 4),
      ...repeatHour({ isDaytime: false }, 2),
      null,
    ]);

    expect(nightSpans).toEqual([
      {
        startIndex: 4,
        hourCount: 2,
        startMs: Date.parse('2025-01-10T11:00:00Z'),
        endMs: Date.parse('2025-01-10T13:00:00Z'),
      },
    ]);
  });

  it('finds the first coldest and the first mildest hour', () => {
    const series = computeSeries([3, -2, 8, -2, 8, 0].map((tempC) => ({ tempC })));

    expect(series).toMatchObject({ coldest: { index: 1 }, mildest: { index: 2 } });
  });
});
