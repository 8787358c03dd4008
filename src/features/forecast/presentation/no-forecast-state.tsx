import { ActivityIndicator } from 'react-native';

import { ScrollContent } from '@/components/screen/screen';
import { EmptyState } from '@/components/ui/empty-state';
import { useWeatherRefresh } from '@/features/weather/application/use-weather-refresh';
import { isLocationFailure } from '@/features/weather/domain/refresh-policy';
import { RefreshRecoveryButtons } from '@/features/weather/presentation/weather-actions';
import { useMessages } from '@/localization/messages-context';
import { useColors } from '@/theme/use-colors';

export function NoForecastState() {
  const { common, forecast: text, weather } = useMessages();
  const colors = useColors();
  const { failure, isRefreshing } = useWeatherRefresh();

  return (
    <ScrollContent>
      {isRefreshing && failure === null ? (
        <EmptyState title={text.loadingTitle} body={text.loadingBody}>
          <ActivityIndicator aria-label={common.loading} color={colors.primary} />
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
