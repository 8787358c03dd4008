import { createDeviceServices } from '@/create-device-services';
import type { Services } from '@/services/services';

import type { DevOptions } from './dev-options';
import { BROWSER_DIALOGS } from './stand-ins/browser-dialogs';
import { createFakeBilling } from './stand-ins/fake-billing';
import { createFakeConnectivity } from './stand-ins/fake-connectivity';
import { createFakeLocationProvider } from './stand-ins/fake-location-provider';
import { createFakeNotificationScheduler } from './stand-ins/fake-notification-scheduler';
import { createSampleWeatherSource } from './weather/sample-weather-source';

const BROWSER_DEFAULTS = {
  weather: 'sample',
  location: 'granted',
  notifications: 'granted',
  locale: 'en-IE',
} as const;

/** The device's services, with a stand-in for each option that is set. */
export function createDevServices(
  options: DevOptions,
  { isBrowser }: { isBrowser: boolean },
): Services {
  const { weather, billing, location, notifications, locale }: DevOptions = {
    ...(isBrowser && BROWSER_DEFAULTS),
    ...(options.scenario === 'stale' && { weather: 'offline' }),
    ...options,
  };

  return {
    ...createDeviceServices(),
    ...(isBrowser && BROWSER_DIALOGS),
    ...(billing !== 'unconnected' && { billing: createFakeBilling(billing) }),
    ...(weather &&
      weather !== 'live' && {
        weatherSource: createSampleWeatherSource(weather),
        connectivity: createFakeConnectivity(weather !== 'offline'),
      }),
    ...(location && { locationProvider: createFakeLocationProvider(location) }),
    ...(notifications && {
      notificationScheduler: createFakeNotificationScheduler(notifications === 'granted'),
    }),
    ...(locale && {
      locale: {
        languageTag: locale,
        regionCode: locale.split('-')[1] ?? null,
        uses24HourClock: locale === BROWSER_DEFAULTS.locale || null,
      },
    }),
  };
}
