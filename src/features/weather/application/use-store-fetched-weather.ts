import { useQueryClient } from '@tanstack/react-query';

import { readSettings } from '@/features/preferences/application/use-settings';
import { tickClock } from '@/infrastructure/clock';
import { useStorageMutation } from '@/infrastructure/storage/use-storage-mutation';

import { forecastStore, readingsStore } from '../data/weather-stores';
import { getLocationKey } from '../domain/location-setting';
import type { FetchedWeather } from './fetch-weather';

type WeatherWriteRequest = Readonly<{
  weather: FetchedWeather;
  /** The manual reading that existed when the fetch started. A later one is not replaced. */
  manualIdAtStart: string | undefined;
  signal: AbortSignal;
}>;

/** Drops a result that a change of location or Delete all data has superseded. */
export function useStoreFetchedWeather() {
  const queryClient = useQueryClient();
  return useStorageMutation(async (storage, request: WeatherWriteRequest) => {
    const { live, forecast } = request.weather;
    const settings = await readSettings(storage);
    const isObsolete =
      request.signal.aborted ||
      !settings.hasCompletedOnboarding ||
      getLocationKey(settings) !== forecast.locationKey;
    if (isObsolete) return;

    tickClock(queryClient);
    await storage.update(forecastStore, () => forecast);
    if (!live) return;
    await storage.update(readingsStore, ({ manual }) => ({
      live,
      manual: manual?.id === request.manualIdAtStart ? null : manual,
      isSavedForecastSelected: false,
    }));
  }).mutateAsync;
}
