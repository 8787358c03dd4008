import { buildConditions } from '@test/builders';
import {
  buildActiveWeather,
  buildForecast,
  buildForecastDay,
  buildWeatherContext,
} from '@test/weather-builders';

import { listUpcomingPeriods } from './upcoming-periods';

const forecast = buildForecast({
  utcOffsetSeconds: -28_800,
  days: [
    buildForecastDay({ date: '2025-01-10', tMaxC: 10, tMinC: 0 }),
    buildForecastDay({ date: '2025-01-11', tMaxC: 11, tMinC: 1 }),
    buildForecastDay({ date: '2025-01-12', tMaxC: 12, tMinC: 2 }),
  ],
});

describe('listUpcomingPeriods', () => {
  it.each([
    ['2025-01-10T17:59', ['day 10', 'night 1']],
    ['2025-01-10T18:00', ['tonight 1', 'tomorrow 11']],
    ['2025-01-11T00:00', ['tonight 1', 'day 11']],
    ['2025-01-11T05:00', ['day 11', 'night 2']],
    ['2025-01-12T19:00', ['tonight 2']],
  ])('at %s in a yard 8 hours behind the device is %j', (time, expected) => {
    const context = buildWeatherContext(`${time}-08:00`, forecast, 0);
    const periods = listUpcomingPeriods(buildActiveWeather(), context);
    expect(periods.map(({ name, conditions }) => `${name} ${conditions.tempC}`)).toEqual(expected);
  });

  it('uses a manual reading for the day, and its low, wind and rain for the night', () => {
    const conditions = buildConditions({ tempC: 2, windKmh: 30, raining: true, sun: 'some' });
    const weather = buildActiveWeather({ source: 'manual', conditions, overnightLowC: -4 });
    const context = buildWeatherContext('2025-01-10T09:00-08:00', forecast);
    expect(listUpcomingPeriods(weather, context)).toMatchObject([
      { name: 'day', conditions },
      {
        name: 'night',
        conditions: { tempC: -4, windKmh: 30, raining: true, sun: 'none', period: 'night' },
      },
    ]);
  });

  it('treats the day as daytime for a manual reading entered at night', () => {
    const conditions = buildConditions({ isDaytime: false, period: 'night' });
    const weather = buildActiveWeather({ source: 'manual', conditions });
    expect(listUpcomingPeriods(weather, buildWeatherContext('2025-01-10T20:00Z'))).toMatchObject([
      { name: 'tonight' },
      { name: 'tomorrow', conditions: { isDaytime: true, period: 'day' } },
    ]);
  });
});
