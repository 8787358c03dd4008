import { EmptyState } from '@/components/ui/empty-state';
import { Spinner } from '@/components/ui/spinner';
import type { Horse } from '@/features/horses/domain/horse';
import { useWeatherRefresh } from '@/features/weather/application/use-weather-refresh';
import {
  EnterWeatherButton,
  RefreshRecoveryButtons,
} from '@/features/weather/presentation/weather-actions';
import { useCatalog } from '@/localization/messages-context';

/** Today before the first reading: either it is being fetched, or something prevented that. */
export function NoWeatherState({ horse }: Readonly<{ horse: Horse }>) {
  const { weather } = useCatalog();
  const { failure } = useWeatherRefresh();
  const scene = { coatColor: horse.coatColor, clip: horse.clip };

  if (failure === null) {
    return (
      <EmptyState scene={scene} title={weather.loadingTitle} body={weather.loadingBody}>
        <Spinner />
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
