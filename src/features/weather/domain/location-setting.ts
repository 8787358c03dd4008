import type { Settings } from '@/features/preferences/domain/settings';

import type { Coordinates } from './coordinates';
import type { Readings } from './weather-reading';

export type LocationSetting = Pick<Settings, 'locationMode' | 'manualLat' | 'manualLon'>;

/** Returns null when the forecast follows the device's position. */
export function getFixedCoordinates(setting: LocationSetting): Coordinates | null {
  const { locationMode, manualLat: lat, manualLon: lon } = setting;
  return locationMode === 'manual' && lat !== null && lon !== null ? { lat, lon } : null;
}

/**
 * Identifies the location that weather was fetched for. Stored weather with another key is ignored,
 * so it cannot outlive a change of location even if the app stops before it is deleted.
 */
export function getLocationKey(setting: LocationSetting): string {
  const coordinates = getFixedCoordinates(setting);
  return coordinates ? `${coordinates.lat},${coordinates.lon}` : 'gps';
}

export function filterByLocation<T extends { locationKey: string }>(
  record: T | null,
  locationKey: string,
): T | null {
  return record?.locationKey === locationKey ? record : null;
}

export function filterReadingsByLocation(readings: Readings, locationKey: string): Readings {
  return { ...readings, live: filterByLocation(readings.live, locationKey) };
}
