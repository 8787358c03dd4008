import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, screen } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';
import type { ReactNode } from 'react';
import { AppState, Text, type AppStateStatus } from 'react-native';

import type { DateTimePickerProps, DeviceLocale, Services } from '@/services/services';
import { ServicesContext } from '@/services/services-context';
import { createStorageEntries, type StoredState } from '@dev/scenarios/storage-entries';
import { createFakeBilling, type BillingMode } from '@dev/stand-ins/fake-billing';
import { createFakeConnectivity } from '@dev/stand-ins/fake-connectivity';
import {
  createFakeLocationProvider,
  type LocationMode,
} from '@dev/stand-ins/fake-location-provider';
import { createFakeNotificationScheduler } from '@dev/stand-ins/fake-notification-scheduler';

import { createFakeWeatherSource, type FakeWeatherOptions } from '../fakes/fake-weather-source';

/** The `fetchedAt` of the fake weather source. A Friday. */
export const START_TIME = '2025-01-10T07:00:00Z';

const METRIC_LOCALE: DeviceLocale = {
  languageTag: 'en-IE',
  regionCode: 'IE',
  uses24HourClock: true,
};

function FakeDateTimePicker({ accessibilityLabel, valueText }: DateTimePickerProps) {
  return <Text aria-label={accessibilityLabel}>{valueText}</Text>;
}

type DeviceOptions = Readonly<{
  weather?: FakeWeatherOptions;
  billing?: BillingMode;
  location?: LocationMode;
  isOnline?: boolean;
  allowsNotifications?: boolean;
  locale?: DeviceLocale;
}>;

/** Fake services. Every confirmation is accepted unless a test says otherwise. */
export function createDevice(options: DeviceOptions = {}) {
  return {
    weatherSource: createFakeWeatherSource(options.weather),
    billing: createFakeBilling(options.billing ?? 'success'),
    locationProvider: createFakeLocationProvider(options.location ?? 'granted'),
    notificationScheduler: createFakeNotificationScheduler(options.allowsNotifications ?? true),
    connectivity: createFakeConnectivity(options.isOnline ?? true),
    showConfirmation: jest.fn<Promise<boolean>, Parameters<Services['showConfirmation']>>(
      async () => true,
    ),
    shareText: jest.fn<Promise<void>, [string]>(async () => undefined),
    locale: options.locale ?? METRIC_LOCALE,
    DateTimePicker: FakeDateTimePicker,
  } satisfies Services;
}

export type Device = ReturnType<typeof createDevice>;

type LaunchOptions = DeviceOptions &
  Readonly<{
    /** Written to storage before the launch. Without it, storage stays as it is. */
    stored?: StoredState;
    /** Replaces the device that the other options describe. */
    device?: Device;
    time?: string;
    url?: string;
  }>;

/** Renders the real routes with fake services, and waits until the app is idle. */
export async function launchApp(options: LaunchOptions = {}): Promise<Device> {
  const device = options.device ?? createDevice(options);
  if (options.stored) await AsyncStorage.multiSet(createStorageEntries(options.stored));
  jest.useFakeTimers({ now: new Date(options.time ?? START_TIME) });

  renderRouter('./src/app', {
    initialUrl: options.url ?? '/',
    wrapper: ({ children }: { children: ReactNode }) => (
      <ServicesContext value={device}>{children}</ServicesContext>
    ),
  });
  await flushUpdates();
  return device;
}

/** Stops the app and launches it again on the same storage, by default at the current time. */
export function relaunchApp(options: Omit<LaunchOptions, 'stored'> = {}): Promise<Device> {
  const time = new Date().toISOString();
  screen.unmount();
  return launchApp({ time, ...options });
}

/** A read, a render, an effect, a write and another render each need a turn of the event loop. */
const FLUSH_TURN_COUNT = 8;

async function flushUpdates(): Promise<void> {
  for (let turn = 0; turn < FLUSH_TURN_COUNT; turn += 1) {
    await act(() => jest.advanceTimersByTimeAsync(1));
  }
}

export async function advanceTime(durationMs: number): Promise<void> {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
  await flushUpdates();
}

/** Runs `change`, such as a call on a fake service, and waits until the app is idle. */
export async function applyChange(change: () => unknown): Promise<void> {
  await act(async () => void change());
  await flushUpdates();
}

function emitAppState(state: AppStateStatus): Promise<void> {
  const listeners = jest
    .mocked(AppState.addEventListener)
    .mock.calls.filter(([eventName]) => eventName === 'change');
  return applyChange(() => listeners.forEach(([, listener]) => listener(state)));
}

/** Sends the app to the background and brings it back, by default with no time in between. */
export async function resumeApp({ time }: { time?: string } = {}): Promise<void> {
  await emitAppState('background');
  if (time) jest.setSystemTime(new Date(time));
  await emitAppState('active');
}
