import { useQueryClient } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';

import { updateSettings } from '@/features/preferences/application/use-settings';
import type { Settings } from '@/features/preferences/domain/settings';
import { tickClock } from '@/infrastructure/clock';
import {
  useStorageMutation,
  type StorageSession,
} from '@/infrastructure/storage/use-storage-mutation';

import { forecastStore, readingsStore } from '../data/weather-stores';
import {
  filterByLocation,
  filterReadingsByLocation,
  getLocationKey,
  type LocationSetting,
} from '../domain/location-setting';
import { createManualReading, type ManualWeather, type Readings } from '../domain/weather-reading';
import { restartAutomaticRefresh } from './use-weather-refresh';

function updateReadings(storage: StorageSession, changes: Partial<Readings>) {
  return storage.update(readingsStore, (readings) => ({ ...readings, ...changes }));
}

export function useSaveManualWeather() {
  const queryClient = useQueryClient();
  return useStorageMutation((storage, weather: ManualWeather) => {
    const manual = createManualReading(weather, { id: randomUUID(), nowMs: Date.now() });
    tickClock(queryClient);
    return updateReadings(storage, { manual, isSavedForecastSelected: false });
  });
}

export function useClearManualWeather() {
  const queryClient = useQueryClient();
  return useStorageMutation(async (storage) => {
    await updateReadings(storage, { manual: null });
    restartAutomaticRefresh(queryClient);
  });
}

export function useSelectSavedForecast() {
  return useStorageMutation((storage) =>
    updateReadings(storage, { isSavedForecastSelected: true }),
  );
}

export type LocationChange = Partial<LocationSetting & Pick<Settings, 'placeLabel'>>;

export function useSaveLocation() {
  const queryClient = useQueryClient();
  return useStorageMutation(async (storage, change: LocationChange) => {
    const locationKey = getLocationKey(await updateSettings(storage, change));
    await storage.update(forecastStore, (forecast) => filterByLocation(forecast, locationKey));
    await storage.update(readingsStore, (readings) =>
      filterReadingsByLocation(readings, locationKey),
    );
    restartAutomaticRefresh(queryClient);
  });
}
