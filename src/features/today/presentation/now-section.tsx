import { router } from 'expo-router';
import { useWindowDimensions, View } from 'react-native';

import { contentStyles } from '@/components/screen/screen';
import { Button } from '@/components/ui/button';
import { ButtonRow } from '@/components/ui/button-row';
import { Card } from '@/components/ui/card';
import { useIsPro } from '@/features/billing/application/use-entitlement';
import type { Horse } from '@/features/horses/domain/horse';
import type { Verdict } from '@/features/verdict/domain/compute-verdict';
import { findForecastAlert } from '@/features/verdict/domain/forecast-alert';
import { needsChangeNow } from '@/features/verdict/domain/needs-change';
import { WarningNotices } from '@/features/verdict/presentation/advice-notes';
import { ForecastAlertNotice } from '@/features/verdict/presentation/forecast-alert-notice';
import { VerdictReasoning } from '@/features/verdict/presentation/verdict-reasoning';
import { getRugAppearance } from '@/features/wardrobe/presentation/rug-appearance';
import { useWeatherContext } from '@/features/weather/application/use-weather';
import type { ActiveWeather } from '@/features/weather/domain/active-weather';
import { isWetWeather, type WeatherConditions } from '@/features/weather/domain/weather-conditions';
import { EnterWeatherButton } from '@/features/weather/presentation/weather-actions';
import { WeatherNotice } from '@/features/weather/presentation/weather-notice';
import { HorseScene } from '@/illustrations/horse-scene';
import type { Sky } from '@/illustrations/sky-band';
import { clampToRange } from '@/infrastructure/numbers';
import { useCatalog } from '@/localization/messages-context';

import { useUpcomingHours } from '../application/use-outlook';
import { VerdictHeading } from './verdict-heading';

const HERO_HEIGHT_RANGE = { min: 112, max: 240 };

/** The height of everything else that should be in view. The drawing takes the remainder. */
const ANSWER_HEIGHT = 655;

function getSky(conditions: WeatherConditions): Sky {
  if (isWetWeather(conditions)) return 'rain';
  if (!conditions.isDaytime) return 'night';
  return conditions.sun === 'none' ? 'cloud' : 'sun';
}

type NowSectionProps = Readonly<{ horse: Horse; weather: ActiveWeather; verdict: Verdict }>;

export function NowSection({ horse, weather, verdict }: NowSectionProps) {
  const { today } = useCatalog();
  const { height, fontScale } = useWindowDimensions();
  const isPro = useIsPro();
  const { clock } = useWeatherContext();

  const upcomingHours = useUpcomingHours(weather);
  const forecastAlert = findForecastAlert({ horse, weather, upcomingHours });
  const needsChange = needsChangeNow(horse, verdict, clock);

  return (
    <>
      <View style={contentStyles.fullBleed}>
        <HorseScene
          sky={getSky(weather.conditions)}
          coatColor={horse.coatColor}
          clip={horse.clip}
          rug={getRugAppearance(verdict.advised)}
          height={clampToRange(height - ANSWER_HEIGHT * fontScale, HERO_HEIGHT_RANGE)}
        />
      </View>
      <VerdictHeading horse={horse} verdict={verdict} />
      <WeatherNotice weather={weather} />
      <Card>
        <VerdictReasoning horseName={horse.name} verdict={verdict} />
      </Card>
      {forecastAlert && <ForecastAlertNotice horseName={horse.name} alert={forecastAlert} />}
      <WarningNotices warnings={verdict.warnings} />
      <Button
        variant={needsChange ? 'filled' : 'tonal'}
        icon="check"
        label={today.changedRug}
        onPress={() => router.navigate('/change-rug')}
      />
      <ButtonRow>
        {/* The stale notice has its own button for this. */}
        {!weather.isStale && <EnterWeatherButton variant="tonal" />}
        {isPro && (
          <Button
            variant="tonal"
            icon="log"
            label={today.log}
            onPress={() => router.navigate('/log-entry/new')}
          />
        )}
      </ButtonRow>
    </>
  );
}
