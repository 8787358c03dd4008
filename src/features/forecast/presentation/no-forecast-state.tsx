import { ScrollContent } from '@/components/screen/screen';
import { EmptyState } from '@/components/ui/empty-state';
import { Spinner } from '@/components/ui/spinner';
import { useWeatherRefresh } from '@/features/weather/application/use-weather-refresh';
import { isLocationFailure } from '@/features/weather/domain/refresh-policy';
import { RefreshRecoveryButtons } from '@/features/weather/presentation/weather-actions';
import { useCatalog } from '@/localization/messages-context';

export function NoForecastState() {
  const { forecast: text, weather } = useCatalog();
  const { failure, isRefreshing } = useWeatherRefresh();

  return (
    <ScrollContent>
      {isRefreshing && failure === null ? (
        <EmptyState title={text.loadingTitle} body={text.loadingBody}>
          <Spinner />
        </EmptyState>
      ) : (
        <EmptyState
          title={failure ? weather.failureTitles[failure] : text.noDataTitle}
          body={isLocationFailure(failure) ? text.noLocationBody : text.noDataBody}
        >
          <RefreshRecoveryButtons variant="tonal" />
        </EmptyState>
      )}
    </ScrollContent>
  );
}
