import { useState } from 'react';

import { Screen } from '@/components/screen/screen';
import { Column } from '@/components/ui/layout';
import { Notice } from '@/components/ui/notice';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { useYard } from '@/features/verdict/application/use-yard';
import { useActiveWeather, useWeatherContext } from '@/features/weather/application/use-weather';
import { EnterWeatherButton } from '@/features/weather/presentation/weather-actions';
import { ProviderCreditLink } from '@/features/weather/presentation/provider-credit-link';
import { WeatherNotice } from '@/features/weather/presentation/weather-notice';
import { useCatalog } from '@/localization/messages-context';

import { computeYardJobs, listEntries, type ListPeriod } from '../domain/yard-jobs';
import { AddHorseButton } from './add-horse-button';
import { HorseList } from './horse-list';
import { ShareButton } from './share-button';

/** The Horses tab with several active horses: a job list with the changes first. */
export function YardListScreen() {
  const { tabs, yardList: text } = useCatalog();
  const yard = useYard();
  const weather = useActiveWeather();
  const context = useWeatherContext();
  const [period, setPeriod] = useState<ListPeriod>('now');
  const jobs = weather && computeYardJobs({ yard, period, weather, context });

  const sections = jobs
    ? [
        { key: 'change', title: text.formatToChange(jobs.toChange.length), data: jobs.toChange },
        { key: 'leave', title: text.formatToLeave(jobs.toLeave.length), data: jobs.toLeave },
      ]
    : [{ key: 'leave', data: listEntries(yard) }];

  return (
    <Screen
      title={tabs.horses}
      actions={
        <>
          {jobs && <ShareButton jobs={jobs} period={period} isStale={weather.isStale} />}
          <AddHorseButton />
        </>
      }
    >
      <HorseList
        sections={sections}
        untilMs={jobs?.untilMs}
        header={
          <Column gap="md">
            <SegmentedControl
              label={text.periodLabel}
              options={[
                { value: 'now', label: text.now },
                { value: 'tonight', label: text.tonight, icon: 'moon' },
              ]}
              value={period}
              onChange={setPeriod}
            />
            {weather && <WeatherNotice weather={weather} />}
            {!jobs && (
              <Notice
                tone="neutral"
                icon="stale"
                title={weather ? text.noForecastTitle : text.noWeatherTitle}
                body={text.noWeatherBody}
              >
                <EnterWeatherButton variant="surface" isCompact />
              </Notice>
            )}
            {jobs?.toChange.length === 0 && (
              <Notice tone="neutral" icon="check" title={text.allDone} />
            )}
          </Column>
        }
        footer={jobs && weather.source !== 'manual' ? <ProviderCreditLink /> : undefined}
      />
    </Screen>
  );
}
