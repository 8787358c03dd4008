import { millisecondsInMinute } from 'date-fns/constants';

import { buildForecast, buildReading } from '@test/weather-builders';

import { getAutomaticRefreshScope, isLocationFailure } from './refresh-policy';

const NOW_MS = Date.parse('2025-01-10T12:00:00Z');

type AgesInMinutes = Readonly<{ live?: number; manual?: number; forecast?: number }>;

function getTimestamp(ageMinutes: number): { fetchedAt: string } {
  return { fetchedAt: new Date(NOW_MS - ageMinutes * millisecondsInMinute).toISOString() };
}

/** A record without an age is absent. */
function getScope({ live, manual, forecast }: AgesInMinutes) {
  const readings = {
    live: live === undefined ? null : { ...buildReading(getTimestamp(live)), locationKey: 'gps' },
    manual:
      manual === undefined ? null : buildReading({ ...getTimestamp(manual), source: 'manual' }),
    isSavedForecastSelected: false,
  };
  const storedForecast = forecast === undefined ? null : buildForecast(getTimestamp(forecast));
  return getAutomaticRefreshScope(readings, storedForecast, NOW_MS);
}

describe('getAutomaticRefreshScope', () => {
  it.each<[string, AgesInMinutes]>([
    ['nothing is stored', {}],
    ['the live reading is over 30 minutes old', { live: 31, forecast: 31 }],
    ['the live reading is dated in the future', { live: -1, forecast: -1 }],
    ['the forecast is missing', { live: 5 }],
    ['the manual reading is over 3 hours old', { manual: 181, live: 5, forecast: 5 }],
    ['the manual reading is dated in the future', { manual: -1, live: 5, forecast: 5 }],
  ])('fetches everything when %s', (_description, ages) => {
    expect(getScope(ages)).toBe('reading_and_forecast');
  });

  it.each<[string, AgesInMinutes]>([
    ['is missing', { manual: 5 }],
    ['is over 30 minutes old', { manual: 179, live: 200, forecast: 31 }],
  ])('fetches only a forecast that %s while a manual reading is recent', (_description, ages) => {
    expect(getScope(ages)).toBe('forecast');
  });

  it.each<[string, AgesInMinutes]>([
    ['the live reading is 30 minutes old', { live: 30, forecast: 30 }],
    ['the manual reading and forecast are recent', { manual: 179, live: 200, forecast: 30 }],
  ])('fetches nothing when %s', (_description, ages) => {
    expect(getScope(ages)).toBe('nothing');
  });
});

describe('isLocationFailure', () => {
  it.each([
    ['permission_denied', true],
    ['services_disabled', true],
    ['position_unavailable', true],
    ['offline', false],
    ['request_failed', false],
    ['write_failed', false],
    [null, false],
  ] as const)('for %s is %s', (failure, expected) => {
    expect(isLocationFailure(failure)).toBe(expected);
  });
});
