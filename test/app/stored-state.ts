import { horsesStore } from '@/features/horses/data/horses-store';
import type { Readings, WeatherReading } from '@/features/weather/domain/weather-reading';
import { readStore } from '@/infrastructure/storage/store';
import type { StoredState } from '@dev/scenarios/storage-entries';

import { buildHorse } from '../builders';
import { buildReading } from '../weather-builders';

/** An onboarded free user with one horse, Bramble. */
export function buildFreeState(overrides: StoredState = {}): StoredState {
  return { horses: [buildHorse()], ...overrides };
}

export function buildProState(overrides: StoredState = {}): StoredState {
  return buildFreeState({ ...overrides, settings: { isPro: true, ...overrides.settings } });
}

export function buildLiveReading(overrides: Partial<WeatherReading> = {}): Readings['live'] {
  return { ...buildReading(overrides), locationKey: 'gps' };
}

export function readStoredHorses() {
  return readStore(horsesStore);
}
