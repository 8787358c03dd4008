import { openSettings } from 'expo-linking';
import { router } from 'expo-router';
import { useState, type ComponentProps } from 'react';

import { Button } from '@/components/ui/button';
import { useCatalog } from '@/localization/messages-context';
import { useServices } from '@/services/services-context';

import { useWeatherRefresh } from '../application/use-weather-refresh';
import { isLocationFailure } from '../domain/refresh-policy';

type ButtonStyleProps = Pick<ComponentProps<typeof Button>, 'variant' | 'isCompact'>;

export function EnterWeatherButton(props: ButtonStyleProps) {
  const { weather } = useCatalog();
  return (
    <Button
      {...props}
      icon={props.isCompact ? undefined : 'edit'}
      label={weather.enterWeather}
      onPress={() => router.navigate('/manual-weather')}
    />
  );
}

/** The buttons that can resolve the last failed refresh. */
export function RefreshRecoveryButtons(props: ButtonStyleProps) {
  const { common, weather } = useCatalog();
  const { failure, isRefreshing, refreshWeather } = useWeatherRefresh();
  return (
    <>
      {isLocationFailure(failure) && (
        <Button
          {...props}
          label={weather.choosePlace}
          onPress={() => router.navigate({ pathname: '/place', params: { mode: 'manual' } })}
        />
      )}
      {failure === 'permission_denied' ? (
        <AllowLocationButton {...props} onGranted={refreshWeather} />
      ) : (
        <Button
          {...props}
          label={failure ? common.retry : weather.fetch}
          isBusy={isRefreshing}
          onPress={refreshWeather}
        />
      )}
    </>
  );
}

/** The system may no longer show its prompt, so a refusal turns this into a link to settings. */
function AllowLocationButton(props: ButtonStyleProps & Readonly<{ onGranted: () => void }>) {
  const { onGranted, ...styleProps } = props;
  const { common, weather } = useCatalog();
  const { locationProvider } = useServices();
  const [wasRefused, setWasRefused] = useState(false);

  async function requestPermission() {
    if (await locationProvider.requestPermission()) onGranted();
    else setWasRefused(true);
  }

  return wasRefused ? (
    <Button {...styleProps} label={common.openSettings} onPress={openSettings} />
  ) : (
    <Button {...styleProps} label={weather.allowLocation} onPress={requestPermission} />
  );
}

/** The visible alternative to pull to refresh. Shows only its icon unless it has a `label`. */
export function RefreshButton({ label }: Readonly<{ label?: string }>) {
  const { weather } = useCatalog();
  const { isRefreshing, refreshWeather } = useWeatherRefresh();
  return (
    <Button
      variant="tonal"
      isCompact
      icon="refresh"
      label={label}
      accessibilityLabel={label ?? weather.refresh}
      isBusy={isRefreshing}
      onPress={refreshWeather}
    />
  );
}
