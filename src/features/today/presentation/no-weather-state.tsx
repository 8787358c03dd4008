import { ActivityIndicator } from 'react-native';

import { EmptyState } from '@/components/ui/empty-state';
import type { Horse } from '@/features/horses/domain/horse';
import { useWeatherRefresh } from '@/features/weather/application/use-weather-refresh';
import {
  EnterWeatherButton,
  RefreshRecoveryButtons,
} from '@/features/weather/presentation/weather-actions';
import { useMessages } from '@/localization/messages-context';
import { useColors } from '@/theme/use-colors';

/** Today before the first reading: either it is being fetched, or something prevented that. */
export function NoWeatherState({ horse }: Readonly<{ horse: Horse }>) {
  const { common, weather } = useMessages();
  const colors = useColors();
  const { failure } = useWeatherRefresh();
  const scene = { coatColor: horse.coatColor, clip: horse.clip };

  if (failure === null) {
    return (
      <EmptyState scene={scene} title={weather.loadingTitle} body={weather.loadingBody}>
        <ActivityIndicator aria-label={common.loading} color={colors.primary} />
        <EnterWeatherButton variant="tonal" />
      </EmptyState>
    );
  }
  return (
    <EmptyState
      scene={scene}
      title={weather.failureTitles[failure]}
      body={weather.failureBodies[failure]}
    >
      <EnterWeatherButton />
      <RefreshRecoveryButtons variant="tonal" />
    </EmptyState>
  );
}
