import * as Location from 'expo-location';

import { createExpoLocationProvider } from './expo-location-provider';

jest.mock('expo-location', () => ({
  Accuracy: jest.requireActual('expo-location').Accuracy,
  getCurrentPositionAsync: jest.fn(),
  getForegroundPermissionsAsync: jest.fn(),
  getLastKnownPositionAsync: jest.fn(),
  hasServicesEnabledAsync: jest.fn(),
  requestForegroundPermissionsAsync: jest.fn(),
}));

const library = jest.mocked(Location);
const provider = createExpoLocationProvider();
const AUTOMATIC = { isUserInitiated: false };

function buildPermission(granted: boolean) {
  return {
    granted,
    canAskAgain: false,
    android: { accuracy: granted ? 'coarse' : 'none' },
  } as Location.LocationPermissionResponse;
}

function buildPosition(latitude: number, longitude: number) {
  return { coords: { latitude, longitude }, timestamp: 0 } as Location.LocationObject;
}

beforeEach(() => {
  jest.useFakeTimers();
  Object.values(library)
    .filter(jest.isMockFunction)
    .forEach((mock) => mock.mockReset());
  library.hasServicesEnabledAsync.mockResolvedValue(true);
  library.getForegroundPermissionsAsync.mockResolvedValue(buildPermission(true));
  library.getLastKnownPositionAsync.mockResolvedValue(null);
  library.getCurrentPositionAsync.mockResolvedValue(buildPosition(52.244_91, -0.407_63));
});

afterEach(() => {
  jest.useRealTimers();
});

describe('requestPermission', () => {
  it.each([true, false])('resolves to %s for approximate access', async (granted) => {
    library.getForegroundPermissionsAsync.mockResolvedValue(buildPermission(false));
    library.requestForegroundPermissionsAsync.mockResolvedValue(buildPermission(granted));

    await expect(provider.requestPermission()).resolves.toBe(granted);
  });
});

describe('getPosition', () => {
  it('prefers a last known position that is at most 10 minutes old', async () => {
    library.getLastKnownPositionAsync.mockResolvedValue(buildPosition(53.156_2, -6.911_7));

    await expect(provider.getPosition(AUTOMATIC)).resolves.toEqual({
      kind: 'located',
      coordinates: { lat: 53.16, lon: -6.91 },
    });
    expect(library.getLastKnownPositionAsync).toHaveBeenCalledWith({ maxAge: 600_000 });
    expect(library.getCurrentPositionAsync).not.toHaveBeenCalled();
  });

  it('returns the rounded current position when there is no last known position', async () => {
    await expect(provider.getPosition(AUTOMATIC)).resolves.toEqual({
      kind: 'located',
      coordinates: { lat: 52.24, lon: -0.41 },
    });
  });

  it('returns the current position when reading the last known position fails', async () => {
    library.getLastKnownPositionAsync.mockRejectedValue(new Error('Provider failure'));

    await expect(provider.getPosition(AUTOMATIC)).resolves.toMatchObject({ kind: 'located' });
  });

  it.each([true, false])(
    'requests low accuracy with mayShowUserSettingsDialog equal to isUserInitiated: %s',
    async (isUserInitiated) => {
      await provider.getPosition({ isUserInitiated });

      expect(library.getCurrentPositionAsync).toHaveBeenCalledWith({
        accuracy: Location.Accuracy.Low,
        mayShowUserSettingsDialog: isUserInitiated,
      });
    },
  );

  it('returns permission_denied without a prompt', async () => {
    library.getForegroundPermissionsAsync.mockResolvedValue(buildPermission(false));

    await expect(provider.getPosition({ isUserInitiated: true })).resolves.toEqual({
      kind: 'permission_denied',
    });
    expect(library.requestForegroundPermissionsAsync).not.toHaveBeenCalled();
  });

  it.each([true, false])('returns services_disabled when granted is %s', async (granted) => {
    library.hasServicesEnabledAsync.mockResolvedValue(false);
    library.getForegroundPermissionsAsync.mockResolvedValue(buildPermission(granted));

    await expect(provider.getPosition(AUTOMATIC)).resolves.toEqual({ kind: 'services_disabled' });
  });

  describe.each([
    'hasServicesEnabledAsync',
    'getForegroundPermissionsAsync',
    'getCurrentPositionAsync',
  ] as const)('returns position_unavailable when %s', (functionName) => {
    it('rejects', async () => {
      library[functionName].mockRejectedValue(new Error('Provider failure'));

      await expect(provider.getPosition(AUTOMATIC)).resolves.toEqual({
        kind: 'position_unavailable',
      });
    });

    it('is still pending after 10 s', async () => {
      library[functionName].mockReturnValue(new Promise<never>(() => {}));

      const result = provider.getPosition(AUTOMATIC);
      await jest.advanceTimersByTimeAsync(10_000);

      await expect(result).resolves.toEqual({ kind: 'position_unavailable' });
    });
  });
});
