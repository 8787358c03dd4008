import { readSettings, useSettings } from '@/features/preferences/application/use-settings';
import { useNowMs } from '@/infrastructure/clock';
import {
  getDeviceUtcOffsetSeconds,
  getLocalDate,
  type LocalDate,
} from '@/infrastructure/local-time';
import type { StorageReader } from '@/infrastructure/storage/store-queries';
import { useStoredValue } from '@/infrastructure/storage/use-stored-value';

import { forecastStore, readingsStore } from '../data/weather-stores';
import {
  resolveActiveWeather,
  type ActiveWeather,
  type WeatherContext,
} from '../domain/active-weather';
import type { Forecast } from '../domain/forecast';
import {
  filterByLocation,
  filterReadingsByLocation,
  getLocationKey,
} from '../domain/location-setting';
import type { Readings } from '../domain/weather-reading';

export async function readWeatherState(storage: StorageReader) {
  const location = await readSettings(storage);
  const locationKey = getLocationKey(location);
  return {
    location,
    readings: filterReadingsByLocation(await storage.read(readingsStore), locationKey),
    forecast: filterByLocation(await storage.read(forecastStore), locationKey),
  };
}

export function useLocationKey(): string {
  return getLocationKey(useSettings());
}

export function useReadings(): Readings {
  const readings = useStoredValue(readingsStore);
  const locationKey = useLocationKey();
  return filterReadingsByLocation(readings, locationKey);
}

export function useForecast(): Forecast | null {
  return filterByLocation(useStoredValue(forecastStore), useLocationKey());
}

export function useWeatherContext(): WeatherContext {
  const forecast = useForecast();
  const nowMs = useNowMs();
  const deviceUtcOffsetSeconds = getDeviceUtcOffsetSeconds(nowMs);
  const utcOffsetSeconds = forecast?.utcOffsetSeconds ?? deviceUtcOffsetSeconds;
  return { forecast, clock: { nowMs, utcOffsetSeconds }, deviceUtcOffsetSeconds };
}

export function useActiveWeather(): ActiveWeather | null {
  return resolveActiveWeather(useReadings(), useWeatherContext());
}

/** Today's date at the forecast location. */
export function useYardDate(): LocalDate {
  const { nowMs, utcOffsetSeconds } = useWeatherContext().clock;
  return getLocalDate(nowMs, utcOffsetSeconds);
}
