import type { Forecast } from './forecast';
import { isRefetchDue, isStale, type Readings } from './weather-reading';

export type RefreshScope = 'reading_and_forecast' | 'forecast' | 'nothing';

export type RefreshFailure =
  | 'offline'
  | 'request_failed'
  | 'permission_denied'
  | 'services_disabled'
  | 'position_unavailable'
  | 'write_failed';

export function isLocationFailure(failure: RefreshFailure | null): boolean {
  return (
    failure === 'permission_denied' ||
    failure === 'services_disabled' ||
    failure === 'position_unavailable'
  );
}

/** What to fetch on launch, foreground or reconnect. A recent manual reading is left in place. */
export function getAutomaticRefreshScope(
  { live, manual }: Readings,
  forecast: Forecast | null,
  nowMs: number,
): RefreshScope {
  if (manual && !isStale(manual, nowMs)) {
    return isRefetchDue(forecast, nowMs) ? 'forecast' : 'nothing';
  }
  const isDue = manual !== null || forecast === null || isRefetchDue(live, nowMs);
  return isDue ? 'reading_and_forecast' : 'nothing';
}
