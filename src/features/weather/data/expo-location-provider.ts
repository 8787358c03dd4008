import { millisecondsInMinute } from 'date-fns/constants';
import * as Location from 'expo-location';

import { roundCoordinates } from '../domain/coordinates';
import type { LocationProvider, LocationResult } from '../domain/location-provider';

const LAST_KNOWN_MAX_AGE_MS = 10 * millisecondsInMinute;
const POSITION_TIMEOUT_MS = 10_000;
const POSITION_UNAVAILABLE: LocationResult = { kind: 'position_unavailable' };

export function createExpoLocationProvider(): LocationProvider {
  return {
    async requestPermission() {
      const { granted } = await Location.requestForegroundPermissionsAsync();
      return granted;
    },
    // getCurrentPositionAsync has no timeout and can hang.
    getPosition({ isUserInitiated }) {
      return new Promise((resolve) => {
        const timer = setTimeout(() => resolve(POSITION_UNAVAILABLE), POSITION_TIMEOUT_MS);
        readPosition(isUserInitiated)
          .then(resolve, () => resolve(POSITION_UNAVAILABLE))
          .finally(() => clearTimeout(timer));
      });
    },
  };
}

async function readPosition(isUserInitiated: boolean): Promise<LocationResult> {
  // Checked first because iOS also reports the permission as denied while services are disabled.
  if (!(await Location.hasServicesEnabledAsync())) return { kind: 'services_disabled' };

  const { granted } = await Location.getForegroundPermissionsAsync();
  if (!granted) return { kind: 'permission_denied' };

  const lastKnownPosition = await Location.getLastKnownPositionAsync({
    maxAge: LAST_KNOWN_MAX_AGE_MS,
  }).catch(() => null);
  const { coords } =
    lastKnownPosition ??
    (await Location.getCurrentPositionAsync({
      accuracy: Location.Accuracy.Low,
      mayShowUserSettingsDialog: isUserInitiated,
    }));
  return {
    kind: 'located',
    coordinates: roundCoordinates({ lat: coords.latitude, lon: coords.longitude }),
  };
}
