import { buildForecast, buildForecastDay, buildHours } from '@test/weather-builders';

import {
  createHourConditions,
  findDayConditions,
  findNightConditions,
} from './forecast-conditions';
import { isWetWeather } from './weather-conditions';

const DATE = '2025-01-10';

describe('createHourConditions', () => {
  it('is wet from 0.5 mm, without setting raining', () => {
    const hours = buildHours('2025-01-10T09:00Z', 2, { precipMm: 0.4 }, { 1: { precipMm: 0.5 } });
    const conditions = hours.map((hour) => createHourConditions(hour, 0));
    expect(conditions.map(isWetWeather)).toEqual([false, true]);
    expect(conditions.map(({ raining }) => raining)).toEqual([false, false]);
  });

  it('takes the period from the local time', () => {
    const hours = buildHours('2025-01-10T17:00+09:30', 2);
    expect(hours.map((hour) => createHourConditions(hour, 34_200).period)).toEqual([
      'day',
      'night',
    ]);
  });
});

describe.each([
  ['Z', 0],
  ['+09:30', 34_200],
])('with hourly records at UTC offset %s', (suffix, utcOffsetSeconds) => {
  /** Index 0 is local midnight, so index 31 is 07:00 on the next day. */
  function buildHourlyForecast(overridesByIndex: Parameters<typeof buildHours>[3]) {
    const hours = buildHours(`${DATE}T00:00${suffix}`, 48, {}, overridesByIndex);
    const days = [buildForecastDay({ tMaxC: 30, tMinC: -20 })];
    return buildForecast({ utcOffsetSeconds, hours, days });
  }

  it('the day has the maximum temperature, mean wind and mean radiation of 08:00 to 18:00', () => {
    const outlier = { tempC: 30, windKmh: 99, radiationWm2: 999 };
    const forecast = buildHourlyForecast({
      7: outlier,
      8: { windKmh: 40, radiationWm2: 600 },
      17: { tempC: 12, windKmh: 20, radiationWm2: 900 },
      18: outlier,
    });
    expect(findDayConditions(forecast, DATE)).toMatchObject({
      tempC: 12,
      windKmh: 6,
      radiationWm2: 150,
      isDaytime: true,
      period: 'day',
    });
  });

  it('the night has the low and mean wind of 18:00 to 08:00, and no sun', () => {
    const outlier = { tempC: -20, windKmh: 99 };
    const forecast = buildHourlyForecast({
      17: outlier,
      18: { windKmh: 28, radiationWm2: 500 },
      31: { tempC: -3, windKmh: 14 },
      32: outlier,
    });
    expect(findNightConditions(forecast, DATE)).toMatchObject({
      tempC: -3,
      windKmh: 3,
      sun: 'none',
      radiationWm2: null,
      period: 'night',
    });
  });

  it.each([
    [9, 0.4, false],
    [0.5, 0.5, true],
  ])('a period with hours of %d mm and %d mm is wet: %p', (firstMm, secondMm, expected) => {
    const [first, second] = [{ precipMm: firstMm }, { precipMm: secondMm }];
    const forecast = buildHourlyForecast({ 9: first, 15: second, 20: first, 28: second });
    const periods = [findDayConditions(forecast, DATE), findNightConditions(forecast, DATE)];
    expect(periods.map((period) => period && isWetWeather(period))).toEqual([expected, expected]);
  });
});

describe('with daily records', () => {
  const days = [
    buildForecastDay({ tMaxC: 6, tMinC: -8, windMaxKmh: 30, radiationSumMJ: 4.32 }),
    buildForecastDay({ date: '2025-01-11', tMinC: -1, windMaxKmh: 50 }),
  ];
  const forecast = buildForecast({ days });

  it('the day has the maxima, and the radiation spread over 12 hours', () => {
    expect(findDayConditions(forecast, DATE)).toMatchObject({
      tempC: 6,
      windKmh: 30,
      radiationWm2: expect.closeTo(100),
    });
  });

  it.each([
    ['a night has the minimum of the next day', DATE, -1, 30],
    ['the last night has the minimum of its own day', '2025-01-11', -1, 50],
    ['the night before the first day has the minimum of that day', '2025-01-09', -8, 30],
  ])('%s', (_, date, tempC, windKmh) => {
    expect(findNightConditions(forecast, date)).toMatchObject({ tempC, windKmh });
  });

  it.each([
    [0.4, false],
    [0.5, true],
  ])('a day with %d mm is wet: %p', (precipSumMm, expected) => {
    const wetForecast = buildForecast({ days: [buildForecastDay({ precipSumMm })] });
    const conditions = findDayConditions(wetForecast, DATE);
    expect(conditions && isWetWeather(conditions)).toBe(expected);
  });

  it.each([
    [4, 6],
    [5, 10],
  ])('a day with %d of its 10 hours at 10 °C has %d °C', (hourCount, expectedC) => {
    const hours = buildHours(`${DATE}T08:00Z`, hourCount, { tempC: 10 });
    expect(findDayConditions({ ...forecast, hours }, DATE)?.tempC).toBe(expectedC);
  });

  it('a date after the forecast has no conditions', () => {
    expect(findDayConditions(forecast, '2025-01-12')).toBeNull();
    expect(findNightConditions(forecast, '2025-01-12')).toBeNull();
  });
});
