import type { Period } from './periods';

export const SUN_LEVELS = ['none', 'some', 'bright'] as const;

export type SunLevel = (typeof SUN_LEVELS)[number];

/** The input of every verdict, whether it is for now, a day, a night or a forecast hour. */
export type WeatherConditions = Readonly<{
  tempC: number;
  windKmh: number;
  raining: boolean;
  precipMm: number;
  sun: SunLevel;
  /** Takes precedence over `sun` when it is not null. */
  radiationWm2: number | null;
  isDaytime: boolean;
  period: Period;
}>;

export const WET_THRESHOLD_MM = 0.5;

export function isWetWeather(weather: Pick<WeatherConditions, 'raining' | 'precipMm'>): boolean {
  return weather.raining || weather.precipMm >= WET_THRESHOLD_MM;
}

export function getSunLevel(radiationWm2: number): SunLevel {
  if (radiationWm2 < 100) return 'none';
  return radiationWm2 < 400 ? 'some' : 'bright';
}
