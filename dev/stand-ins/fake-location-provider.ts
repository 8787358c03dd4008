import type { LocationProvider, LocationResult } from '@/features/weather/domain/location-provider';

const RESULTS = {
  granted: { kind: 'located', coordinates: { lat: 52.24371, lon: 0.40712 } },
  denied: { kind: 'permission_denied' },
  off: { kind: 'services_disabled' },
  timeout: { kind: 'position_unavailable' },
} as const satisfies Record<string, LocationResult>;

export type LocationMode = keyof typeof RESULTS;

export type FakeLocationProvider = LocationProvider &
  Readonly<{ setMode: (mode: LocationMode) => void }>;

export function createFakeLocationProvider(initialMode: LocationMode): FakeLocationProvider {
  let mode = initialMode;
  return {
    requestPermission: async () => mode !== 'denied',
    getPosition: async () => RESULTS[mode],
    setMode(nextMode) {
      mode = nextMode;
    },
  };
}
