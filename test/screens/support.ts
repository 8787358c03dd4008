import { screen, within } from '@testing-library/react-native';
import { Children } from 'react';

import { FORECAST_DAY_COUNT, type HourlyRecord } from '@/features/weather/domain/forecast';
import type { DailyRecord } from '@/features/weather/domain/weather-source';
import { addLocalDays } from '@/infrastructure/local-time';
import type { DeviceLocale } from '@/services/services';

import { START_TIME, type Device } from '../app/launch-app';
import { buildHorse } from '../builders';
import type { FakeWeatherOptions } from '../fakes/fake-weather-source';
import { buildForecastDay, buildHours } from '../weather-builders';

export const US_LOCALE: DeviceLocale = {
  languageTag: 'en-US',
  regionCode: 'US',
  uses24HourClock: false,
};

/** Comfortable from 5 °C. */
export const BRAMBLE = buildHorse();

/** Comfortable from 12 °C. */
export const JUNO = buildHorse({
  id: 'juno',
  name: 'Juno',
  clip: 'full',
  breed: 'thoroughbred_arab',
  createdAt: '2025-01-02T09:00:00.000Z',
});

/**
 * Each key is an ISO time, in ascending order, from which its values apply until the next key.
 * null marks hours that the forecast lacks. The default is 10 °C, calm, dry and sunless.
 */
type Timeline = Readonly<Record<string, Partial<HourlyRecord> | null>>;

function findValuesAt(timeline: Timeline, timeMs: number): Partial<HourlyRecord> | null {
  const entry = Object.entries(timeline).findLast(([time]) => Date.parse(time) <= timeMs);
  return entry ? entry[1] : {};
}

function buildDailyRecord(timeline: Timeline, date: string): DailyRecord {
  const hourlyRecords = buildHours(`${date}T00:00Z`, 24).flatMap((hour) => {
    const values = findValuesAt(timeline, hour.startMs);
    return values ? { ...hour, ...values } : [];
  });
  if (hourlyRecords.length === 0) return buildForecastDay({ date });
  const temperatures = hourlyRecords.map(({ tempC }) => tempC);
  const day = buildForecastDay({
    date,
    tMinC: Math.min(...temperatures),
    tMaxC: Math.max(...temperatures),
    precipSumMm: hourlyRecords.reduce((sum, { precipMm }) => sum + precipMm, 0),
  });
  return { ...day, hourlyRecords };
}

/** A week of hours from 10 January 2025, and a current reading that agrees with them. */
export function buildHourlyWeather(timeline: Timeline, fetchedAt = START_TIME): FakeWeatherOptions {
  const values = findValuesAt(timeline, Date.parse(fetchedAt));
  const { tempC = 10, windKmh = 0, precipMm = 0 } = values ?? {};
  return {
    current: { tempC, windKmh, precipMm, radiationWm2: 0, overnightLowC: tempC, fetchedAt },
    daily: Array.from({ length: FORECAST_DAY_COUNT }, (_, dayIndex) =>
      buildDailyRecord(timeline, addLocalDays('2025-01-10', dayIndex)),
    ),
  };
}

/** Calm and sunless, so without rain feels-like equals `tempC`. */
export function buildConstantWeather(tempC: number, precipMm = 0): FakeWeatherOptions {
  return buildHourlyWeather({ '2025-01-10T00:00Z': { tempC, precipMm } });
}

/** The texts that match `pattern`, in screen order. */
export function listTexts(pattern: RegExp): string[] {
  return screen.getAllByText(pattern).map(({ props }) => Children.toArray(props.children).join(''));
}

/** Expects a pressable row that shows `title` and each of `texts`. */
export function expectRow(title: string, ...texts: string[]): void {
  const row = within(screen.getByRole('button', { name: title }));
  for (const text of texts) expect(row.getByText(text)).toBeVisible();
}

/** The field's hint is its error, which ties the visible `message` to the field. */
export function expectFieldError(label: string, message: string): void {
  expect(screen.getByLabelText(label)).toHaveProp('accessibilityHint', message);
  expect(screen.getAllByText(message)[0]).toBeVisible();
}

export function rejectNextConfirmation(device: Device): void {
  device.showConfirmation.mockResolvedValueOnce(false);
}
