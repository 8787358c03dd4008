import { getCalendars, getLocales } from 'expo-localization';

import type { DeviceLocale } from '@/services/services';

export function readSystemLocale(): DeviceLocale {
  const [{ languageTag, regionCode }] = getLocales();
  const [{ uses24hourClock }] = getCalendars();
  return { languageTag, regionCode, uses24HourClock: uses24hourClock };
}
