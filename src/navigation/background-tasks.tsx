import { useEntitlementCheck } from '@/features/billing/application/use-entitlement';
import { useAutomaticNotificationSync } from '@/features/reminders/application/use-notification-sync';
import { useAutomaticWeatherRefresh } from '@/features/weather/application/use-weather-refresh';

/** The work that runs whichever screen is open. */
export function BackgroundTasks() {
  useAutomaticWeatherRefresh();
  useEntitlementCheck({ refetchOnMount: true });
  useAutomaticNotificationSync();
  return null;
}
