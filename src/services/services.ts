import type { ComponentType } from 'react';

import type { Billing } from '@/features/billing/domain/billing';
import type { NotificationScheduler } from '@/features/reminders/domain/notification-scheduler';
import type { Connectivity } from '@/features/weather/domain/connectivity';
import type { LocationProvider } from '@/features/weather/domain/location-provider';
import type { WeatherSource } from '@/features/weather/domain/weather-source';

export type ConfirmationRequest = Readonly<{
  title: string;
  message: string;
  /** The label of the destructive button. */
  confirmLabel: string;
  cancelLabel: string;
}>;

export type DeviceLocale = Readonly<{
  /** A BCP 47 tag such as `en-GB`. */
  languageTag: string;
  regionCode: string | null;
  /** null follows `languageTag`. */
  uses24HourClock: boolean | null;
}>;

/** A compact control that shows `valueText` and opens the platform's picker when pressed. */
export type DateTimePickerProps = Readonly<{
  mode: 'date' | 'time';
  accessibilityLabel: string;
  /** Read and written in the device's time zone. */
  value: Date;
  valueText: string;
  maximumDate?: Date;
  onChange: (value: Date) => void;
}>;

/** Everything that the app needs from outside. Each entry point supplies its own set. */
export type Services = Readonly<{
  weatherSource: WeatherSource;
  billing: Billing;
  locationProvider: LocationProvider;
  notificationScheduler: NotificationScheduler;
  connectivity: Connectivity;
  /** Resolves to true if the user confirms. */
  showConfirmation: (request: ConfirmationRequest) => Promise<boolean>;
  shareText: (text: string) => Promise<void>;
  locale: DeviceLocale;
  DateTimePicker: ComponentType<DateTimePickerProps>;
}>;
