import { useReportWriteFailure } from '@/components/form/use-report-write-failure';
import { Button } from '@/components/ui/button';
import { ButtonRow } from '@/components/ui/button-row';
import { Notice } from '@/components/ui/notice';
import { useDateFormats } from '@/localization/date-formats-context';
import { useCatalog } from '@/localization/messages-context';

import { useWeatherContext } from '../application/use-weather';
import { useSelectSavedForecast } from '../application/use-weather-mutations';
import { useWeatherRefresh } from '../application/use-weather-refresh';
import { readSavedForecast, type ActiveWeather } from '../domain/active-weather';
import { isLocationFailure } from '../domain/refresh-policy';
import { EnterWeatherButton, RefreshRecoveryButtons } from './weather-actions';

/** Reports a stale reading, a saved forecast or a failed refresh, with the recovery actions. */
export function WeatherNotice({ weather }: Readonly<{ weather: ActiveWeather }>) {
  const { weather: text } = useCatalog();
  const { formatTimestamp } = useDateFormats();
  const context = useWeatherContext();
  const { failure, isRefreshing, wasUserInitiated } = useWeatherRefresh();
  const selectSavedForecast = useSelectSavedForecast();
  const reportWriteFailure = useReportWriteFailure();

  const fetchTime = formatTimestamp(weather.fetchedAt, context.clock.nowMs);
  const cause = failure && `${text.failureTitles[failure]}.`;
  const locationActions = isLocationFailure(failure) && (
    <RefreshRecoveryButtons variant="surface" isCompact />
  );

  if (weather.isStale) {
    const status = cause ?? (isRefreshing ? text.updating : null);
    const canUseSavedForecast = failure !== null && readSavedForecast(context) !== null;
    return (
      <Notice
        tone="warning"
        icon="stale"
        title={text.stale}
        body={[status, text.formatAsOf(fetchTime)].filter(Boolean).join(' ')}
        isStacked
      >
        <ButtonRow>
          {canUseSavedForecast && (
            <Button
              variant="surface"
              isCompact
              label={text.useSavedForecast}
              onPress={() => selectSavedForecast.mutate(undefined, { onError: reportWriteFailure })}
            />
          )}
          <EnterWeatherButton variant="surface" isCompact />
          {!canUseSavedForecast && !locationActions && (
            <RefreshRecoveryButtons variant="surface" isCompact />
          )}
        </ButtonRow>
        {locationActions}
      </Notice>
    );
  }

  if (weather.source === 'saved_forecast') {
    const body = text.formatUsingSavedForecast(fetchTime);
    return <Notice tone="neutral" icon="clock" title={cause ?? undefined} body={body} />;
  }

  // With a manual reading, only the failure of a user-initiated refresh is reported.
  if (cause === null || (weather.source === 'manual' && !wasUserInitiated)) return null;
  return (
    <Notice tone="neutral" icon="stale" title={cause} body={text.formatAsOf(fetchTime)}>
      {locationActions}
    </Notice>
  );
}
