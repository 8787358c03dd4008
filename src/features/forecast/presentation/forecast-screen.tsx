import { useState } from 'react';

import { Screen } from '@/components/screen/screen';
import { useIsPro } from '@/features/billing/application/use-entitlement';
import { UpgradePrompt } from '@/features/billing/presentation/upgrade-prompt';
import { useSelectedHorse } from '@/features/horses/application/horse-selection';
import { NoHorseState } from '@/features/horses/presentation/no-horse-state';
import { useYard } from '@/features/verdict/application/use-yard';
import { YardSwitcher } from '@/features/verdict/presentation/yard-switcher';
import { useForecast, useYardDate } from '@/features/weather/application/use-weather';
import { useMessages } from '@/localization/messages-context';

import { computeWeek } from '../domain/compute-week';
import { NoForecastState } from './no-forecast-state';
import { WeekList } from './week-list';

export function ForecastScreen() {
  const { forecast } = useMessages();
  const isPro = useIsPro();
  return (
    <Screen title={forecast.title}>
      {isPro ? <ForecastContent /> : <UpgradePrompt feature="forecast" />}
    </Screen>
  );
}

function ForecastContent() {
  const { forecast: text } = useMessages();
  const horse = useSelectedHorse();
  const yard = useYard();
  const forecast = useForecast();
  const today = useYardDate();
  const [isAllSelected, setIsAllSelected] = useState(false);
  const week = forecast ? computeWeek(yard, forecast, today) : [];

  if (!horse) return <NoHorseState />;
  if (!forecast || week.length === 0) return <NoForecastState />;

  const showsAll = isAllSelected && yard.horses.length > 1;
  return (
    <>
      <YardSwitcher
        isPinned
        selectedId={showsAll ? null : horse.id}
        wildcard={{ label: text.allHorses, onSelect: () => setIsAllSelected(true) }}
        onSelect={() => setIsAllSelected(false)}
      />
      <WeekList
        week={week}
        horses={showsAll ? yard.horses : [horse]}
        fetchedAt={forecast.fetchedAt}
      />
    </>
  );
}
