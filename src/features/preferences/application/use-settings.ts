import type { StorageReader } from '@/infrastructure/storage/store-queries';
import { useStoredValue } from '@/infrastructure/storage/use-stored-value';
import {
  useStorageMutation,
  type StorageSession,
} from '@/infrastructure/storage/use-storage-mutation';
import { useServices } from '@/services/services-context';

import { settingsStore } from '../data/settings-store';
import {
  resolveRegionalPreferences,
  type RegionalPreferences,
} from '../domain/regional-preferences';
import type { Settings } from '../domain/settings';

export function useSettings(): Settings {
  return useStoredValue(settingsStore);
}

export function useRegionalPreferences(): RegionalPreferences {
  const { locale } = useServices();
  return resolveRegionalPreferences(useSettings(), locale.regionCode);
}

export function readSettings(storage: StorageReader): Promise<Settings> {
  return storage.read(settingsStore);
}

export function updateSettings(storage: StorageSession, changes: Partial<Settings>) {
  return storage.update(settingsStore, (settings) => ({ ...settings, ...changes }));
}

export function useUpdateSettings() {
  return useStorageMutation(updateSettings);
}
