import type { StorageReader } from '@/infrastructure/storage/store-queries';
import type { Services } from '@/services/services';

import { getAutomaticRefreshScope, type RefreshFailure } from '../domain/refresh-policy';
import { fetchWeather } from './fetch-weather';
import type { useStoreFetchedWeather } from './use-store-fetched-weather';
import { readWeatherState } from './use-weather';

type RefreshContext = Readonly<{
  services: Services;
  storage: StorageReader;
  storeFetchedWeather: ReturnType<typeof useStoreFetchedWeather>;
  isUserInitiated: boolean;
  signal: AbortSignal;
}>;

/** Fetches and stores whatever is due. Resolves to the failure, or to null if there was none. */
export async function runRefresh(context: RefreshContext): Promise<RefreshFailure | null> {
  const { services, storage, storeFetchedWeather, isUserInitiated, signal } = context;
  // Read from the cache, because a refresh can start before a write has been rendered.
  const { location, readings, forecast } = await readWeatherState(storage);
  const scope = isUserInitiated
    ? 'reading_and_forecast'
    : getAutomaticRefreshScope(readings, forecast, Date.now());
  if (scope === 'nothing') return null;

  const result = await fetchWeather(services, {
    location,
    lastReading: readings.live,
    includesReading: scope === 'reading_and_forecast',
    isUserInitiated,
  });
  if (result.kind !== 'fetched') return result.kind;

  const request = { weather: result.weather, manualIdAtStart: readings.manual?.id, signal };
  return storeFetchedWeather(request).then(
    () => null,
    () => 'write_failed',
  );
}
