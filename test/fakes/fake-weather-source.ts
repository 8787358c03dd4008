import type { Coordinates } from '@/features/weather/domain/coordinates';
import { FORECAST_DAY_COUNT } from '@/features/weather/domain/forecast';
import type {
  CurrentWeather,
  DailyRecord,
  WeatherSource,
} from '@/features/weather/domain/weather-source';
import { addLocalDays } from '@/infrastructure/local-time';
import { waitForMs } from '@dev/stand-ins/delay';

export const FAKE_DELAY_MS = 3_000;
export const FAKE_TIMEOUT_MS = 10_000;

export const FIXED_CURRENT_WEATHER: CurrentWeather = {
  tempC: 4,
  windKmh: 22,
  raining: false,
  precipMm: 0,
  radiationWm2: 120,
  overnightLowC: -1,
  fetchedAt: '2025-01-10T07:00:00Z',
};

export const FIXED_DAILY_RECORDS: readonly DailyRecord[] = Array.from(
  { length: FORECAST_DAY_COUNT },
  (_, dayIndex) => ({
    date: addLocalDays('2025-01-10', dayIndex),
    tMaxC: 6,
    tMinC: -1,
    precipSumMm: 0,
    windMaxKmh: 22,
    radiationSumMJ: 3,
  }),
);

export type FakeWeatherMode = 'success' | 'delay' | 'timeout' | 'error';

export type FakeWeatherOptions = Readonly<{
  mode?: FakeWeatherMode;
  current?: Partial<CurrentWeather>;
  daily?: readonly DailyRecord[];
}>;

/** A call uses the mode and records that were set when it started. */
export interface FakeWeatherSource extends WeatherSource {
  readonly currentRequests: readonly Coordinates[];
  readonly dailyRequests: readonly Coordinates[];
  setMode(mode: FakeWeatherMode): void;
  /** Merges `overrides` into the current record. */
  setCurrent(overrides: Partial<CurrentWeather>): void;
  setDaily(records: readonly DailyRecord[]): void;
}

export function createFakeWeatherSource(options: FakeWeatherOptions = {}): FakeWeatherSource {
  let mode = options.mode ?? 'success';
  let current = { ...FIXED_CURRENT_WEATHER, ...options.current };
  let daily = options.daily ?? FIXED_DAILY_RECORDS;
  const currentRequests: Coordinates[] = [];
  const dailyRequests: Coordinates[] = [];

  return {
    currentRequests,
    dailyRequests,
    getCurrent(lat, lon) {
      currentRequests.push({ lat, lon });
      return simulateResponse(mode, current);
    },
    getDaily(lat, lon) {
      dailyRequests.push({ lat, lon });
      return simulateResponse(mode, [...daily]);
    },
    setMode(nextMode) {
      mode = nextMode;
    },
    setCurrent(overrides) {
      current = { ...current, ...overrides };
    },
    setDaily(records) {
      daily = records;
    },
  };
}

async function simulateResponse<Value>(mode: FakeWeatherMode, value: Value): Promise<Value> {
  switch (mode) {
    case 'success':
      return value;
    case 'delay':
      await waitForMs(FAKE_DELAY_MS);
      return value;
    case 'timeout':
      await waitForMs(FAKE_TIMEOUT_MS);
      throw new Error(`Forecast request failed: timeout after ${FAKE_TIMEOUT_MS} ms`);
    case 'error':
      throw new Error('Forecast request failed: HTTP 500');
  }
}
