import type { Horse } from '@/features/horses/domain/horse';
import type { WeatherConditions } from '@/features/weather/domain/weather-conditions';
import { buildConditions, buildHorse } from '@test/builders';

import { computeFeelsLike } from './feels-like';

function computeAt10C(weather: Partial<WeatherConditions>, horse: Partial<Horse> = {}) {
  return computeFeelsLike(buildHorse(horse), buildConditions({ tempC: 10, ...weather }));
}

describe('computeFeelsLike at 10 °C', () => {
  it.each([
    [0, 10],
    [5, 10],
    [6, 9.75],
    [25, 5],
    [36, 2.25],
    [37, 2],
    [150, 2],
  ])('in %d km/h of wind is %d °C', (windKmh, expectedC) => {
    expect(computeAt10C({ windKmh }).feelsLikeC).toBe(expectedC);
  });

  it.each([
    [{ raining: true }, 4],
    [{ precipMm: 0.49 }, 10],
    [{ precipMm: 0.5 }, 4],
    [{ raining: true, precipMm: 20 }, 4],
  ])('with %j is %d °C', (weather, expectedC) => {
    expect(computeAt10C(weather).feelsLikeC).toBe(expectedC);
  });

  it.each([
    ['none', 8, 6, -4],
    ['natural', 6, 4.5, -0.5],
    ['built', 4, 3, 3],
  ] as const)(
    'caps the wind chill before applying %s shelter to wind and wet',
    (shelter, windChillC, wetChillC, feelsLikeC) => {
      const feelsLike = computeAt10C({ windKmh: 100, raining: true }, { shelter });
      expect(feelsLike).toMatchObject({ windChillC, wetChillC, feelsLikeC });
    },
  );

  it.each([
    ['none', null, 10],
    ['some', null, 12],
    ['bright', null, 14],
    ['bright', 0, 10],
    ['none', 50, 10.25],
    ['some', 300, 11.5],
    ['bright', 800, 14],
    ['bright', 1100, 14],
  ] as const)('with sun %s and radiation %p is %d °C', (sun, radiationWm2, expectedC) => {
    expect(computeAt10C({ sun, radiationWm2 }).feelsLikeC).toBe(expectedC);
  });

  it.each([
    [{ windKmh: 19.9 }, 4, null],
    [{ windKmh: 20 }, 0, 'wind'],
    [{ raining: true }, 0, 'wet'],
    [{ precipMm: 0.5 }, 0, 'wet'],
    [{ isDaytime: false }, 0, 'night'],
  ])('with bright sun and %j gains %d °C', (weather, sunGainC, sunExclusion) => {
    const feelsLike = computeAt10C({ sun: 'bright', ...weather });
    expect(feelsLike).toMatchObject({ sunGainC, sunExclusion });
  });

  it.each([
    [true, 'night', 10, false],
    [true, 'day', -1, true],
    [false, 'night', -1, true],
  ] as const)(
    'in wind and rain with isStabledAtNight %p in the %s period is %d °C',
    (isStabledAtNight, period, feelsLikeC, isWet) => {
      const feelsLike = computeAt10C({ windKmh: 25, raining: true, period }, { isStabledAtNight });
      expect(feelsLike).toMatchObject({ feelsLikeC, isWet });
    },
  );
});
