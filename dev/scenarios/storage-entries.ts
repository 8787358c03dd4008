import { horsesStore } from '@/features/horses/data/horses-store';
import { getLogStore } from '@/features/log/data/log-store';
import { settingsStore } from '@/features/preferences/data/settings-store';
import { INITIAL_SETTINGS, type Settings } from '@/features/preferences/domain/settings';
import { remindersStore } from '@/features/reminders/data/reminders-store';
import { rugsStore } from '@/features/wardrobe/data/rugs-store';
import { forecastStore, readingsStore } from '@/features/weather/data/weather-stores';
import type { Forecast } from '@/features/weather/domain/forecast';
import { EMPTY_READINGS, type Readings } from '@/features/weather/domain/weather-reading';
import { serializeValue, type Store } from '@/infrastructure/storage/store';

import { PURCHASE_KEY } from '../stand-ins/fake-billing';
import type { YardRecords } from './sample-yard';

export type StoredState = Partial<YardRecords> &
  Readonly<{
    settings?: Partial<Settings>;
    readings?: Partial<Readings>;
    forecast?: Forecast;
  }>;

type StorageEntry = [key: string, value: string];

function createEntry<T>(store: Store<T>, value: T): StorageEntry {
  return [store.key, serializeValue(store, value)];
}

/** The storage of an onboarded app in `state`. With `settings.isPro` the fake store agrees. */
export function createStorageEntries(state: StoredState): StorageEntry[] {
  const { horses = [], rugs = [], reminders = [], logEntries = [], settings, readings } = state;
  const purchaseEntries: StorageEntry[] = settings?.isPro ? [[PURCHASE_KEY, 'pro']] : [];
  return [
    createEntry(settingsStore, { ...INITIAL_SETTINGS, hasCompletedOnboarding: true, ...settings }),
    createEntry(horsesStore, horses),
    createEntry(rugsStore, rugs),
    createEntry(remindersStore, reminders),
    createEntry(readingsStore, { ...EMPTY_READINGS, ...readings }),
    createEntry(forecastStore, state.forecast ?? null),
    ...horses.map(({ id }) =>
      createEntry(
        getLogStore(id),
        logEntries.filter(({ horseId }) => horseId === id),
      ),
    ),
    ...purchaseEntries,
  ];
}
