import {
  onlineManager,
  queryOptions,
  useQuery,
  useQueryClient,
  type QueryClient,
} from '@tanstack/react-query';
import { useEffect } from 'react';

import { useSettings } from '@/features/preferences/application/use-settings';
import { createStorageReader } from '@/infrastructure/storage/store-queries';
import { useServices } from '@/services/services-context';

import type { RefreshFailure } from '../domain/refresh-policy';
import { runRefresh } from './run-refresh';
import { useStoreFetchedWeather } from './use-store-fetched-weather';
import { useLocationKey } from './use-weather';

const REFRESH_QUERY_KEY = ['weather-refresh'] as const;

/** The query stores the weather and holds only the outcome. Screens read the stored weather. */
function useRefreshQueryOptions({ isUserInitiated }: { isUserInitiated: boolean }) {
  const services = useServices();
  const storage = createStorageReader(useQueryClient());
  const locationKey = useLocationKey();
  const storeFetchedWeather = useStoreFetchedWeather();

  return queryOptions({
    queryKey: [...REFRESH_QUERY_KEY, locationKey],
    queryFn: async ({ signal }) => ({
      failure: await runRefresh({
        services,
        storage,
        storeFetchedWeather,
        isUserInitiated,
        signal,
      }),
      isUserInitiated,
    }),
  });
}

/** Refreshes on launch, foreground, reconnect and a change of location. Mounted once. */
export function useAutomaticWeatherRefresh(): void {
  const { connectivity } = useServices();
  const { hasCompletedOnboarding } = useSettings();

  useEffect(
    () => connectivity.subscribe((isOnline) => onlineManager.setOnline(isOnline)),
    [connectivity],
  );
  useQuery({
    ...useRefreshQueryOptions({ isUserInitiated: false }),
    enabled: hasCompletedOnboarding,
    refetchOnReconnect: 'always',
  });
}

export type WeatherRefresh = Readonly<{
  isRefreshing: boolean;
  /** Why the last attempt failed. */
  failure: RefreshFailure | null;
  wasUserInitiated: boolean;
  /** Fetches even if a manual or recent reading exists. Never rejects. */
  refreshWeather: () => Promise<unknown>;
}>;

export function useWeatherRefresh(): WeatherRefresh {
  const queryClient = useQueryClient();
  const options = useRefreshQueryOptions({ isUserInitiated: true });
  const { data, isFetching, isPending, refetch } = useQuery({ ...options, enabled: false });

  return {
    isRefreshing: isFetching || isPending,
    failure: data?.failure ?? null,
    wasUserInitiated: data?.isUserInitiated ?? false,
    refreshWeather: () => cancelWeatherRefresh(queryClient).then(() => refetch()),
  };
}

export function cancelWeatherRefresh(queryClient: QueryClient): Promise<void> {
  return queryClient.cancelQueries({ queryKey: REFRESH_QUERY_KEY });
}

/** Applies the automatic refresh rules again, after a change to what they depend on. */
export function restartAutomaticRefresh(queryClient: QueryClient): void {
  void queryClient.invalidateQueries({ queryKey: REFRESH_QUERY_KEY });
}

export function clearRefreshOutcome(queryClient: QueryClient): void {
  queryClient.removeQueries({ queryKey: REFRESH_QUERY_KEY });
}
