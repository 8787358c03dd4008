import {
  buildForecast,
  buildHours,
  buildReading,
  buildWeatherContext,
} from '@test/weather-builders';

import { createReadingConditions, readSavedForecast, resolveActiveWeather } from './active-weather';
import { EMPTY_READINGS } from './weather-reading';

// The readings and the forecast date from 2025-01-10T07:00Z.
const live = { ...buildReading({ tempC: 4, overnightLowC: -1 }), locationKey: 'gps' };
const manual = buildReading({ source: 'manual', tempC: 2, overnightLowC: -9 });
const forecast = buildForecast({
  hours: buildHours(
    '2025-01-10T00:00Z',
    120,
    {},
    { 12: { tempC: 7 }, 13: { tempC: 8 }, 28: { tempC: -2 }, 52: { tempC: -5 } },
  ),
});

describe('resolveActiveWeather', () => {
  const morning = buildWeatherContext('2025-01-10T08:00Z');

  it('is null without a reading', () => {
    expect(resolveActiveWeather(EMPTY_READINGS, morning)).toBeNull();
  });

  it('uses the live reading', () => {
    expect(resolveActiveWeather({ ...EMPTY_READINGS, live }, morning)).toMatchObject({
      source: 'live',
      fetchedAt: live.fetchedAt,
      isStale: false,
      conditions: { tempC: 4 },
      overnightLowC: -1,
    });
  });

  it('prefers a manual reading to the live reading and the forecast', () => {
    const context = { ...morning, forecast };
    expect(resolveActiveWeather({ ...EMPTY_READINGS, live, manual }, context)).toMatchObject({
      source: 'manual',
      conditions: { tempC: 2 },
      overnightLowC: -9,
    });
  });

  it.each([
    ['live', { live }],
    ['manual', { manual }],
  ])('keeps a %s reading that is 4 hours old and marks it stale', (source, readings) => {
    const context = buildWeatherContext('2025-01-10T11:00Z', forecast);
    const weather = resolveActiveWeather({ ...EMPTY_READINGS, ...readings }, context);
    expect(weather).toMatchObject({ source, isStale: true });
  });

  it.each([
    ['2025-01-11T04:59Z', -2],
    ['2025-01-11T05:00Z', -5],
  ])('at %s takes the low of %d °C from the hours of tonight', (time, expectedC) => {
    const context = buildWeatherContext(time, forecast);
    const weather = resolveActiveWeather({ ...EMPTY_READINGS, live }, context);
    expect(weather?.overnightLowC).toBe(expectedC);
  });

  it.each([
    ['2025-01-13T06:59Z', 'saved_forecast', false],
    ['2025-01-13T07:00Z', 'live', true],
  ])('with the saved forecast selected, at %s uses %s', (time, source, isStale) => {
    const readings = { live, manual: null, isSavedForecastSelected: true };
    const weather = resolveActiveWeather(readings, buildWeatherContext(time, forecast));
    expect(weather).toMatchObject({ source, isStale });
  });
});

describe('readSavedForecast', () => {
  it.each([
    ['2025-01-10T12:59Z', 7],
    ['2025-01-10T13:00Z', 8],
  ])('at %s has the %d °C of that hour and the fetch time', (time, tempC) => {
    expect(readSavedForecast(buildWeatherContext(time, forecast))).toMatchObject({
      fetchedAt: forecast.fetchedAt,
      conditions: { tempC },
      overnightLowC: -2,
    });
  });

  it.each([
    ['there is no forecast', '2025-01-10T12:00Z', null],
    ['the forecast lacks the hour', '2025-01-10T12:00Z', buildForecast()],
    ['the clock is set back before the fetch', '2025-01-10T06:00Z', forecast],
  ])('is null when %s', (_, time, savedForecast) => {
    expect(readSavedForecast(buildWeatherContext(time, savedForecast))).toBeNull();
  });

  it('has no overnight low when the forecast ends before tonight', () => {
    const shortForecast = buildForecast({ hours: buildHours('2025-01-10T07:00Z', 8) });
    const weather = readSavedForecast(buildWeatherContext('2025-01-10T12:00Z', shortForecast));
    expect(weather?.overnightLowC).toBeNull();
  });
});

describe('createReadingConditions', () => {
  it.each([
    ['06:59', false],
    ['07:00', true],
    ['17:59', true],
    ['18:00', false],
  ])('without a forecast, %s on the device clock is daytime: %p', (time, expected) => {
    const context = buildWeatherContext(`2025-01-10T${time}-05:00`, null, -18_000);
    expect(createReadingConditions(manual, context).isDaytime).toBe(expected);
  });

  it('takes daytime from the forecast hour', () => {
    const hours = buildHours('2025-01-10T17:00Z', 1, { isDaytime: false });
    const context = buildWeatherContext('2025-01-10T17:30Z', buildForecast({ hours }));
    expect(createReadingConditions(manual, context).isDaytime).toBe(false);
  });

  it('takes the period from the yard and the daytime fallback from the device', () => {
    const yardForecast = buildForecast({ utcOffsetSeconds: 34_200 });
    const context = buildWeatherContext('2025-01-10T12:00Z', yardForecast, 0);
    const conditions = createReadingConditions(manual, context);
    expect(conditions).toMatchObject({ period: 'night', isDaytime: true });
  });
});
