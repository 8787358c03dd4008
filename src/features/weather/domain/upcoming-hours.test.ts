import { buildConditions } from '@test/builders';
import {
  buildActiveWeather,
  buildForecast,
  buildHours,
  buildWeatherContext,
} from '@test/weather-builders';

import { listUpcomingHours } from './upcoming-hours';

const weather = buildActiveWeather({ conditions: buildConditions({ tempC: 4 }) });
const forecast = buildForecast({ hours: buildHours('2025-01-10T07:00Z', 96, { tempC: 9 }) });
const context = buildWeatherContext('2025-01-10T07:40Z', forecast);

describe('listUpcomingHours', () => {
  it.each([
    [false, 4],
    [true, 9],
  ])('with isStale %p starts with %d °C and continues with the forecast', (isStale, expectedC) => {
    const hours = listUpcomingHours({ ...weather, isStale }, context).slice(0, 2);
    expect(hours.map(({ conditions }) => conditions?.tempC)).toEqual([expectedC, 9]);
  });

  it('covers the same time tomorrow', () => {
    const lastHour = listUpcomingHours(weather, context).at(-1);
    expect(lastHour?.startMs).toBe(Date.parse('2025-01-11T07:00Z'));
  });

  it('aligns with local hours across midnight at a half-hour offset', () => {
    const hours = buildHours('2025-01-10T23:00+09:30', 2, {}, { 1: { tempC: -1 } });
    const yardForecast = buildForecast({ utcOffsetSeconds: 34_200, hours });
    const yardContext = buildWeatherContext('2025-01-10T23:45+09:30', yardForecast);
    expect(listUpcomingHours(weather, yardContext).slice(0, 3)).toMatchObject([
      { startMs: Date.parse('2025-01-10T23:00+09:30') },
      { startMs: Date.parse('2025-01-11T00:00+09:30'), conditions: { tempC: -1 } },
      { startMs: Date.parse('2025-01-11T01:00+09:30'), conditions: null },
    ]);
  });

  it('switches to the day period at 05:00, when a stabled horse is going out', () => {
    const hours = listUpcomingHours(weather, buildWeatherContext('2025-01-11T03:00Z', forecast));
    expect(hours.slice(1, 3).map(({ conditions }) => conditions?.period)).toEqual(['night', 'day']);
  });

  it.each([
    ['a manual reading', buildActiveWeather({ source: 'manual' }), context],
    ['no forecast', weather, { ...context, forecast: null }],
    ['a forecast 72 hours old', weather, buildWeatherContext('2025-01-13T07:00Z', forecast)],
  ])('is empty for %s', (_, activeWeather, weatherContext) => {
    expect(listUpcomingHours(activeWeather, weatherContext)).toEqual([]);
  });
});
