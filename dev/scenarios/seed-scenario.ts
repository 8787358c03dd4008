import AsyncStorage from '@react-native-async-storage/async-storage';
import { millisecondsInHour } from 'date-fns/constants';

import {
  createForecast,
  createLiveReading,
} from '@/features/weather/domain/create-weather-records';
import { getLocationKey } from '@/features/weather/domain/location-setting';
import { MAX_NAME_LENGTH } from '@/infrastructure/name-input';

import type { DevOptions } from '../dev-options';
import { createSampleWeather } from '../weather/sample-weather-source';
import { createSampleYard } from './sample-yard';
import { createStorageEntries, type StoredState } from './storage-entries';
import { YARD_SIZES } from './yard-sizes';

type Scenario = NonNullable<DevOptions['scenario']>;

const STALE_AGE_MS = 9.5 * millisecondsInHour;

const PLACE = {
  locationMode: 'manual',
  manualLat: 52.24,
  manualLon: 0.41,
  placeLabel: 'Hill Farm',
} as const;

function createStaleWeather(nowMs: number): StoredState {
  const fetchedAtMs = nowMs - STALE_AGE_MS;
  const { current, days } = createSampleWeather(fetchedAtMs);
  const locationKey = getLocationKey(PLACE);
  const origin = { id: 'reading-0', locationKey, lat: PLACE.manualLat, lon: PLACE.manualLon };
  return {
    readings: { live: createLiveReading(current, origin) },
    forecast: createForecast(days, { locationKey, nowMs: fetchedAtMs }),
  };
}

function lengthenName(name: string): string {
  return `${name} of Ballynahinch Castle Meadow Wanderings`.slice(0, MAX_NAME_LENGTH).trim();
}

function createScenario(scenario: Scenario, nowMs: number): StoredState {
  const settings = { ...PLACE, isPro: true };
  switch (scenario) {
    case 'free':
      return createSampleYard(YARD_SIZES.single, nowMs);
    case 'stale':
      return { ...createScenario('free', nowMs), ...createStaleWeather(nowMs), settings: PLACE };
    case 'pro':
      return { ...createSampleYard(YARD_SIZES.small, nowMs), settings };
    case 'lapsed':
      return { ...createScenario('pro', nowMs), settings: PLACE };
    case 'typical':
    case 'large':
      return { ...createSampleYard(YARD_SIZES[scenario], nowMs), settings };
    case 'extreme': {
      const yard = createSampleYard(YARD_SIZES.typical, nowMs);
      return {
        ...yard,
        horses: yard.horses.map((horse) => ({ ...horse, name: lengthenName(horse.name) })),
        rugs: yard.rugs.map((rug) => ({ ...rug, name: lengthenName(rug.name) })),
        logEntries: yard.logEntries.map((entry) => ({
          ...entry,
          rugName: entry.rugName && lengthenName(entry.rugName),
        })),
        settings: { ...settings, placeLabel: lengthenName(PLACE.placeLabel) },
      };
    }
  }
}

/** AsyncStorage runs calls in order, so the app's first reads see the result without waiting here. */
export function seedScenario(scenario: Scenario): void {
  // On iOS, clear rejects when nothing has been stored yet.
  AsyncStorage.clear().catch(() => undefined);
  void AsyncStorage.multiSet(createStorageEntries(createScenario(scenario, Date.now())));
}
