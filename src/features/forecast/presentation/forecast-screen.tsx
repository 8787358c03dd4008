import { useState } from 'react';

import { Screen } from '@/components/screen/screen';
import { useIsPro } from '@/features/billing/application/use-entitlement';
import { UpgradePrompt } from '@/features/billing/presentation/upgrade-prompt';
import { useSelectedHorse } from '@/features/horses/application/horse-selection';
import { useActiveHorses } from '@/features/horses/application/use-horses';
import { NoHorseState } from '@/features/horses/presentation/no-horse-state';
import { YardSwitcher } from '@/features/verdict/presentation/yard-switcher';
import { useForecast } from '@/features/weather/application/use-weather';
import { useCatalog } from '@/localization/messages-context';

import { useWeek } from '../application/use-week';
import { NoForecastState } from './no-forecast-state';
import { WeekList } from './week-list';

export function ForecastScreen() {
  const { forecast } = useCatalog();
  const isPro = useIsPro();
  return (
    <Screen title={forecast.title}>
      {isPro ? <ForecastContent /> : <UpgradePrompt feature="forecast" />}
    </Screen>
  );
}

function ForecastContent() {
  const { forecast: text } = useCatalog();
  const horse = useSelectedHorse();
  const horses = useActiveHorses();
  const forecast = useForecast();
  const [isAllSelected, setIsAllSelected] = useState(false);
  const week = useWeek();

  if (!horse) return <NoHorseState />;
  if (!forecast || week.length === 0) return <NoForecastState />;

  const showsAll = isAllSelected && horses.length > 1;
  return (
    <>
      <YardSwitcher
        isPinned
        selectedId={showsAll ? null : horse.id}
        wildcard={{ label: text.allHorses, onSelect: () => setIsAllSelected(true) }}
        onSelect={() => setIsAllSelected(false)}
      />
      <WeekList week={week} horses={showsAll ? horses : [horse]} fetchedAt={forecast.fetchedAt} />
    </>
  );
}
