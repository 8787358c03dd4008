import { randomUUID } from 'expo-crypto';

import type { Services } from '@/services/services';

import { roundCoordinates, type Coordinates } from '../domain/coordinates';
import { createForecast, createLiveReading } from '../domain/create-weather-records';
import type { Forecast } from '../domain/forecast';
import type { LocationResult } from '../domain/location-provider';
import {
  getFixedCoordinates,
  getLocationKey,
  type LocationSetting,
} from '../domain/location-setting';
import type { RefreshFailure } from '../domain/refresh-policy';
import type { Readings } from '../domain/weather-reading';

export type FetchedWeather = Readonly<{ live: Readings['live']; forecast: Forecast }>;

type FetchResult =
  Readonly<{ kind: 'fetched'; weather: FetchedWeather }> | Readonly<{ kind: RefreshFailure }>;

type FetchRequest = Readonly<{
  location: LocationSetting;
  lastReading: Readings['live'];
  includesReading: boolean;
  isUserInitiated: boolean;
}>;

export async function fetchWeather(
  services: Services,
  request: FetchRequest,
): Promise<FetchResult> {
  const { connectivity, weatherSource } = services;
  if (!(await connectivity.checkIsOnline())) return { kind: 'offline' };

  const position = await resolvePosition(services, request);
  if (position.kind !== 'located') return position;

  const { lat, lon } = roundCoordinates(position.coordinates);
  const locationKey = getLocationKey(request.location);
  try {
    const [current, days] = await Promise.all([
      request.includesReading ? weatherSource.getCurrent(lat, lon) : null,
      weatherSource.getDaily(lat, lon),
    ]);
    const live = current && createLiveReading(current, { id: randomUUID(), locationKey, lat, lon });
    const forecast = createForecast(days, { locationKey, nowMs: Date.now() });
    return { kind: 'fetched', weather: { live, forecast } };
  } catch {
    return { kind: 'request_failed' };
  }
}

async function resolvePosition(services: Services, request: FetchRequest): Promise<LocationResult> {
  const fixedCoordinates = getFixedCoordinates(request.location);
  if (fixedCoordinates) return { kind: 'located', coordinates: fixedCoordinates };

  const { isUserInitiated, lastReading } = request;
  const result = await services.locationProvider.getPosition({ isUserInitiated });
  const lastCoordinates = getReadingCoordinates(lastReading);
  return result.kind === 'position_unavailable' && lastCoordinates
    ? { kind: 'located', coordinates: lastCoordinates }
    : result;
}

function getReadingCoordinates(reading: Readings['live']): Coordinates | null {
  if (!reading || reading.lat === null || reading.lon === null) return null;
  return { lat: reading.lat, lon: reading.lon };
}
