import { unconnectedBilling } from './features/billing/data/unconnected-billing';
import { createExpoNotificationScheduler } from './features/reminders/data/expo-notification-scheduler';
import { createExpoLocationProvider } from './features/weather/data/expo-location-provider';
import { createNetInfoConnectivity } from './features/weather/data/netinfo-connectivity';
import { createOpenMeteoWeatherSource } from './features/weather/data/open-meteo-weather-source';
import { readSystemLocale } from './infrastructure/device/system-locale';
import { NativeDateTimePicker } from './infrastructure/device/native-date-time-picker';
import { shareText } from './infrastructure/device/share-text';
import { showConfirmation } from './infrastructure/device/show-confirmation';
import { BRITISH_MESSAGES } from './localization/british-messages';
import type { Services } from './services/services';

export function createDeviceServices(): Services {
  return {
    weatherSource: createOpenMeteoWeatherSource({ url: process.env.EXPO_PUBLIC_FORECAST_URL }),
    billing: unconnectedBilling,
    locationProvider: createExpoLocationProvider(),
    notificationScheduler: createExpoNotificationScheduler({
      channelName: BRITISH_MESSAGES.reminders.channelName,
    }),
    connectivity: createNetInfoConnectivity(),
    showConfirmation,
    shareText,
    locale: readSystemLocale(),
    DateTimePicker: NativeDateTimePicker,
  };
}
