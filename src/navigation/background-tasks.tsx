import { useEntitlementCheck } from '@/features/billing/application/use-entitlement';
import { useAutomaticNotificationSync } from '@/features/reminders/application/use-notification-sync';
import { useAutomaticWeatherRefresh } from '@/features/weather/application/use-weather-refresh';
import { useClockTicks } from '@/infrastructure/clock';

/** The work that runs whichever screen is open. */
export function BackgroundTasks() {
  useClockTicks();
  useAutomaticWeatherRefresh();
  useEntitlementCheck({ refetchOnMount: true });
  useAutomaticNotificationSync();
  return null;
}
