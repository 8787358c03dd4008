import { router } from 'expo-router';
import { useDeferredValue } from 'react';

import { Icon } from '@/components/ui/icon';
import { ListRow, RowGroup } from '@/components/ui/list-row';
import { Notice } from '@/components/ui/notice';
import { useIsPro } from '@/features/billing/application/use-entitlement';
import type { Horse } from '@/features/horses/domain/horse';
import type { Warning } from '@/features/verdict/domain/warnings';
import { useRugs } from '@/features/wardrobe/application/use-rugs';
import type { ActiveWeather } from '@/features/weather/domain/active-weather';
import { WeatherStrip } from '@/features/weather/presentation/weather-strip';
import { useCatalog } from '@/localization/messages-context';

import { useUpcomingHours } from '../application/use-outlook';
import { hasEnoughHours } from '../domain/hourly-series';
import { HourlyChartCard } from './hourly-chart-card';
import { PeriodPair } from './period-pair';
import { TurnoutPlanCard } from './turnout-plan-card';

type OutlookSectionProps = Readonly<{
  horse: Horse;
  weather: ActiveWeather;
  /** Already on screen, so not repeated here. */
  nowWarnings: readonly Warning[];
}>;

/** Everything on Today below the main answer. It renders after the answer, so never delays it. */
export function OutlookSection(props: OutlookSectionProps) {
  const deferredProps = useDeferredValue<OutlookSectionProps | null>(props, null);
  return deferredProps && <Outlook {...deferredProps} />;
}

function Outlook(props: OutlookSectionProps) {
  const { comfortGuide, today } = useCatalog();
  const isPro = useIsPro();
  const hasRugs = useRugs().length > 0;

  return (
    <>
      {isPro && <PeriodPair {...props} />}
      {isPro && <HourlyOutlook {...props} />}
      <WeatherStrip weather={props.weather} />
      <RowGroup>
        <ListRow
          leading={<Icon name="hand" color="primary" />}
          title={comfortGuide.title}
          subtitle={comfortGuide.rowHint}
          onPress={() => router.navigate('/comfort-guide')}
        />
        {isPro && !hasRugs && (
          <ListRow
            leading={<Icon name="rug" color="primary" />}
            title={today.addRugs}
            subtitle={today.addRugsHint}
            onPress={() => router.navigate('/rug/new')}
          />
        )}
        {!isPro && (
          <ListRow
            leading={<Icon name="moon" color="primary" />}
            title={today.upgradeTitle}
            subtitle={today.upgradeBody}
            onPress={() => router.navigate('/paywall')}
          />
        )}
      </RowGroup>
    </>
  );
}

function HourlyOutlook({ horse, weather, nowWarnings }: OutlookSectionProps) {
  const { hourlyChart } = useCatalog();
  const upcomingHours = useUpcomingHours(weather);

  if (!hasEnoughHours(upcomingHours)) {
    const body = weather.source === 'manual' ? hourlyChart.manualReading : hourlyChart.noForecast;
    return <Notice tone="neutral" icon="clock" body={body} />;
  }
  return (
    <>
      <HourlyChartCard horse={horse} upcomingHours={upcomingHours} />
      <TurnoutPlanCard nowWarnings={nowWarnings} horse={horse} upcomingHours={upcomingHours} />
    </>
  );
}
