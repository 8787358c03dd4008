import { mapCurrentWeather, mapDailyRecords } from '@/features/weather/data/open-meteo-mapping';
import { parseOpenMeteoResponse } from '@/features/weather/data/open-meteo-response';
import type { WeatherSource } from '@/features/weather/domain/weather-source';
import { getDeviceUtcOffsetSeconds } from '@/infrastructure/local-time';
import { roundToDecimals } from '@/infrastructure/numbers';

import { waitForMs } from '../stand-ins/delay';
import { buildResponse, type HourlyRow, type RowTime } from './build-open-meteo-response';

const SLOW_RESPONSE_MS = 6000;
const ARCTIC_LOW_C = -40;

type SampleDay = Readonly<{
  /** At 05:00. */
  lowC: number;
  /** At 14:00. */
  highC: number;
  windKmh: number;
  peakRadiationWm2: number;
  rainHours?: readonly [first: number, last: number];
}>;

const MILD_DAY: SampleDay = { lowC: 5, highC: 9, windKmh: 12, peakRadiationWm2: 180 };

/** From today. Days before and after it are MILD_DAY. */
const SAMPLE_WEEK: readonly SampleDay[] = [
  { lowC: 4, highC: 8, windKmh: 17, peakRadiationWm2: 260, rainHours: [5, 10] },
  { lowC: -4, highC: 3, windKmh: 8, peakRadiationWm2: 420 },
  { lowC: -5, highC: 5, windKmh: 10, peakRadiationWm2: 300 },
  { lowC: 0, highC: 9, windKmh: 26, peakRadiationWm2: 60, rainHours: [11, 20] },
  { lowC: 7, highC: 13, windKmh: 14, peakRadiationWm2: 90, rainHours: [9, 14] },
  { lowC: 8, highC: 14, windKmh: 6, peakRadiationWm2: 380 },
  { lowC: 7, highC: 10, windKmh: 11, peakRadiationWm2: 220 },
];

function getSampleDay(dayIndex: number): SampleDay {
  return SAMPLE_WEEK[dayIndex] ?? MILD_DAY;
}

function interpolateSmoothly(from: number, to: number, fraction: number): number {
  return from + ((to - from) * (1 - Math.cos(Math.PI * fraction))) / 2;
}

function getTempC({ dayIndex, hour }: RowTime): number {
  const { lowC, highC } = getSampleDay(dayIndex);
  if (hour < 5)
    return interpolateSmoothly(getSampleDay(dayIndex - 1).highC, lowC, (hour + 10) / 15);
  if (hour <= 14) return interpolateSmoothly(lowC, highC, (hour - 5) / 9);
  return interpolateSmoothly(highC, getSampleDay(dayIndex + 1).lowC, (hour - 14) / 15);
}

function getWinterHour(time: RowTime): Partial<HourlyRow> {
  const { windKmh, peakRadiationWm2, rainHours } = getSampleDay(time.dayIndex);
  const isRaining = rainHours && time.hour >= rainHours[0] && time.hour <= rainHours[1];
  const sunElevation = Math.max(0, Math.sin((Math.PI * (time.hour - 8)) / 9));
  return {
    temperature_2m: roundToDecimals(getTempC(time), 1),
    wind_speed_10m: windKmh,
    precipitation: isRaining ? 1.2 : 0,
    shortwave_radiation:
      isRaining || time.hour < 8 ? 0 : Math.round(peakRadiationWm2 * sunElevation),
  };
}

function getArcticHour({ hour }: RowTime): Partial<HourlyRow> {
  return { temperature_2m: ARCTIC_LOW_C + (hour >= 11 && hour <= 15 ? 4 : 0), wind_speed_10m: 150 };
}

/** A winter week that starts on the day of `nowMs`, mapped by the real adapter's code. */
export function createSampleWeather(nowMs: number, getHour = getWinterHour) {
  const utcOffsetSeconds = getDeviceUtcOffsetSeconds(nowMs);
  const response = parseOpenMeteoResponse(buildResponse({ nowMs, utcOffsetSeconds, getHour }));
  return { current: mapCurrentWeather(response, nowMs), days: mapDailyRecords(response) };
}

export function createSampleWeatherSource(
  mode: 'sample' | 'arctic' | 'slow' | 'error' | 'offline',
): WeatherSource {
  async function fetchSample() {
    if (mode === 'error' || mode === 'offline') {
      throw new Error(`Sample forecast request failed in mode "${mode}".`);
    }
    if (mode === 'slow') await waitForMs(SLOW_RESPONSE_MS);
    return createSampleWeather(Date.now(), mode === 'arctic' ? getArcticHour : getWinterHour);
  }
  return {
    getCurrent: async () => (await fetchSample()).current,
    getDaily: async () => (await fetchSample()).days,
  };
}
