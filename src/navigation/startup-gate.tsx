import { useQueries } from '@tanstack/react-query';
import { useFonts } from 'expo-font';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useEffect, type ReactNode } from 'react';

import { FullPage } from '@/components/screen/full-page';
import { StorageErrorState } from '@/components/screen/storage-error-state';
import { horsesStore } from '@/features/horses/data/horses-store';
import { settingsStore } from '@/features/preferences/data/settings-store';
import { remindersStore } from '@/features/reminders/data/reminders-store';
import { rugsStore } from '@/features/wardrobe/data/rugs-store';
import { forecastStore, readingsStore } from '@/features/weather/data/weather-stores';
import type { Store } from '@/infrastructure/storage/store';
import { getStoreQueryOptions } from '@/infrastructure/storage/store-queries';
import { StoredValuesContext } from '@/infrastructure/storage/use-stored-value';
import { FONT_SOURCES } from '@/theme/typography';

const RECORD_STORES = [
  { subject: 'settings', store: settingsStore },
  { subject: 'horses', store: horsesStore },
  { subject: 'rugs', store: rugsStore },
  { subject: 'reminders', store: remindersStore },
] as const;

const STARTUP_STORES: readonly Store<unknown>[] = [
  ...RECORD_STORES.map(({ store }) => store),
  readingsStore,
  forecastStore,
];

/** Holds the splash screen until the fonts and stores are loaded, then provides the stored values. */
export function StartupGate({ children }: Readonly<{ children: ReactNode }>) {
  const [areFontsLoaded, fontError] = useFonts(FONT_SOURCES);
  const queries = useQueries({ queries: STARTUP_STORES.map(getStoreQueryOptions) });
  const isSettled =
    (areFontsLoaded || fontError !== null) && queries.every(({ isFetched }) => isFetched);

  useEffect(() => {
    if (isSettled) hideSplashScreen();
  }, [isSettled]);

  const failedIndex = queries.findIndex(({ error }) => error !== null);
  const failedStore = RECORD_STORES[failedIndex];
  const error = queries[failedIndex]?.error;
  if (isSettled && failedStore && error) {
    return (
      <FullPage>
        <StorageErrorState
          subject={failedStore.subject}
          storageKey={failedStore.store.key}
          error={error}
          onRetry={() =>
            queries.filter(({ isError }) => isError).forEach(({ refetch }) => refetch())
          }
        />
      </FullPage>
    );
  }
  if (!isSettled || !queries.every(({ isSuccess }) => isSuccess)) return <FullPage />;

  const values = new Map(STARTUP_STORES.map(({ key }, index) => [key, queries[index]?.data]));
  return <StoredValuesContext value={values}>{children}</StoredValuesContext>;
}
