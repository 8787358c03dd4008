import type { WeatherConditions } from '@/features/weather/domain/weather-conditions';
import { buildConditions, buildHorse } from '@test/builders';
import { buildActiveWeather, buildUpcomingHours } from '@test/weather-builders';

import { findForecastAlert } from './forecast-alert';

type Overrides = Partial<WeatherConditions>;

const horse = buildHorse();

function getTimeMs(hour: number): number {
  return Date.UTC(2025, 0, 10, hour);
}

/** It is 07:00. An hour that is not in `changesByHour` is the same as `current`. */
function findHourlyAlert(current: Overrides, changesByHour: Record<number, Overrides | null>) {
  const hours = Array.from({ length: 25 }, (_, index) => {
    const change = changesByHour[7 + index];
    return change === null ? null : { ...current, ...change };
  });
  return findForecastAlert({
    horse,
    weather: buildActiveWeather({ conditions: buildConditions(current), overnightLowC: -6 }),
    upcomingHours: buildUpcomingHours('2025-01-10T07:00Z', hours),
  });
}

function findOvernightAlert(current: Overrides, overnightLowC: number | null) {
  const weather = buildActiveWeather({ conditions: buildConditions(current), overnightLowC });
  return findForecastAlert({ horse, weather, upcomingHours: [] });
}

describe('findForecastAlert with hours', () => {
  it.each([
    ['rain', { tempC: 8 }, { precipMm: 1 }],
    ['wind', { tempC: 5 }, { windKmh: 30 }],
    ['milder', { tempC: 0 }, { tempC: 6 }],
    ['drier', { tempC: 8, precipMm: 1 }, { precipMm: 0 }],
  ])('reports %s from the first of two hours with another target', (kind, current, change) => {
    const alert = findHourlyAlert(current, { 11: change, 12: change });
    expect(alert).toEqual({ kind, startMs: getTimeMs(11) });
  });

  const frost = { tempC: -2 };

  it('adds a later frost to an earlier milder run', () => {
    const mild = { tempC: 4 };
    const hardFrost = { tempC: -10 };
    const alert = findHourlyAlert(
      { tempC: 0 },
      { 11: mild, 12: mild, 17: hardFrost, 18: hardFrost },
    );
    expect(alert).toEqual({
      kind: 'milder',
      startMs: getTimeMs(11),
      reversal: { kind: 'colder', startMs: getTimeMs(17), lowC: -10 },
    });
  });

  it('reports the low of a colder run whose hours have different targets', () => {
    const alert = findHourlyAlert({ tempC: 7 }, { 16: frost, 17: { tempC: -6 } });
    expect(alert).toEqual({ kind: 'colder', startMs: getTimeMs(16), lowC: -6 });
  });

  it('includes the twelfth hour', () => {
    expect(findHourlyAlert({}, { 18: frost, 19: frost })).toMatchObject({ startMs: getTimeMs(18) });
  });

  it.each([
    ['a change that keeps the target', { 11: { tempC: 2 }, 12: { tempC: 2 } }],
    ['hours that are not consecutive', { 11: frost, 13: frost }],
    ['hours on both sides of a missing hour', { 11: frost, 12: null, 13: frost }],
    ['the thirteenth hour', { 19: frost, 20: frost }],
  ])('ignores %s', (_, changesByHour) => {
    expect(findHourlyAlert({}, changesByHour)).toBeNull();
  });

  it('uses the overnight low when most hours are missing', () => {
    const missingHours = Object.fromEntries(
      [13, 14, 15, 16, 17, 18, 19].map((hour) => [hour, null]),
    );
    expect(findHourlyAlert({}, missingHours)).toEqual({ kind: 'much_colder_tonight', lowC: -6 });
  });
});

describe('findForecastAlert without hours', () => {
  it.each([
    [{ tempC: 7 }, -6, 'much_colder_tonight'],
    [{ tempC: 3 }, 0, 'colder_tonight'],
    [{ tempC: 0, sun: 'bright' }, 0, 'colder_tonight'],
    [{ tempC: 12, raining: true }, 8, 'colder_tonight'],
    [{ tempC: -2 }, 4, 'milder_tonight'],
  ] as const)('for %j and a low of %d °C is %s', (current, lowC, kind) => {
    expect(findOvernightAlert(current, lowC)).toEqual({ kind, lowC });
  });

  it.each([2, null])('is null at 12 °C for a low of %p', (lowC) => {
    expect(findOvernightAlert({ tempC: 12 }, lowC)).toBeNull();
  });
});
