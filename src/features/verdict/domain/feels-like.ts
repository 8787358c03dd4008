import type { Horse } from '@/features/horses/domain/horse';
import {
  isWetWeather,
  type SunLevel,
  type WeatherConditions,
} from '@/features/weather/domain/weather-conditions';

const CALM_WIND_KMH = 5;
const WIND_CHILL_C_PER_KMH = 0.25;
const MAX_WIND_CHILL_C = 8;
const WET_CHILL_C = 6;
const MAX_SUN_GAIN_C = 4;
const RADIATION_WM2_PER_C = 200;
const SUN_WIND_LIMIT_KMH = 20;

const SUN_GAIN_C: Record<SunLevel, number> = { none: 0, some: 2, bright: MAX_SUN_GAIN_C };
const EXPOSURE_FACTOR: Record<Horse['shelter'], number> = { none: 1, natural: 0.75, built: 0.5 };

export type SunExclusion = 'night' | 'wet' | 'wind';

export type FeelsLike = Readonly<{
  feelsLikeC: number;
  /** After shelter, as is `wetChillC`. */
  windChillC: number;
  wetChillC: number;
  sunGainC: number;
  /** The chill that shelter or the stable removed. */
  avoidedChillC: number;
  /** Why reported sun was not counted. */
  sunExclusion: SunExclusion | null;
  isStabled: boolean;
  /** False for a stabled horse, whatever the weather. */
  isWet: boolean;
}>;

export function computeFeelsLike(horse: Horse, conditions: WeatherConditions): FeelsLike {
  const isStabled = horse.isStabledAtNight && conditions.period === 'night';
  const exposureFactor = isStabled ? 0 : EXPOSURE_FACTOR[horse.shelter];
  const isRaining = isWetWeather(conditions);

  const openWindChillC = computeWindChillC(conditions.windKmh);
  const openWetChillC = isRaining ? WET_CHILL_C : 0;
  const windChillC = openWindChillC * exposureFactor;
  const wetChillC = openWetChillC * exposureFactor;

  const sunExclusion = findSunExclusion(conditions);
  const sunGainC = sunExclusion ? 0 : computeSunGainC(conditions);

  return {
    feelsLikeC: conditions.tempC - windChillC - wetChillC + sunGainC,
    windChillC,
    wetChillC,
    sunGainC,
    avoidedChillC: (openWindChillC + openWetChillC) * (1 - exposureFactor),
    sunExclusion: conditions.sun === 'none' ? null : sunExclusion,
    isStabled,
    isWet: isRaining && !isStabled,
  };
}

function computeWindChillC(windKmh: number): number {
  return Math.min(MAX_WIND_CHILL_C, WIND_CHILL_C_PER_KMH * Math.max(0, windKmh - CALM_WIND_KMH));
}

function computeSunGainC({ sun, radiationWm2 }: WeatherConditions): number {
  if (radiationWm2 === null) return SUN_GAIN_C[sun];
  return Math.min(MAX_SUN_GAIN_C, radiationWm2 / RADIATION_WM2_PER_C);
}

function findSunExclusion(conditions: WeatherConditions): SunExclusion | null {
  if (!conditions.isDaytime) return 'night';
  if (isWetWeather(conditions)) return 'wet';
  return conditions.windKmh >= SUN_WIND_LIMIT_KMH ? 'wind' : null;
}
