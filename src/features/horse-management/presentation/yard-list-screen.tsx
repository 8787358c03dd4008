import { useState } from 'react';

import { Screen } from '@/components/screen/screen';
import { Button } from '@/components/ui/button';
import { Column } from '@/components/ui/layout';
import { Notice } from '@/components/ui/notice';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { useShowToast } from '@/components/ui/toast';
import { useYard } from '@/features/verdict/application/use-yard';
import { useActiveWeather, useWeatherContext } from '@/features/weather/application/use-weather';
import { getTonightDate } from '@/features/weather/domain/periods';
import { EnterWeatherButton } from '@/features/weather/presentation/weather-actions';
import { WeatherAttribution } from '@/features/weather/presentation/weather-attribution';
import { WeatherNotice } from '@/features/weather/presentation/weather-notice';
import { getLocalDate } from '@/infrastructure/local-time';
import { useDateFormats } from '@/localization/date-formats-context';
import { useMessages } from '@/localization/messages-context';
import { useServices } from '@/services/services-context';

import { computeYardJobs, listEntries, type ListPeriod, type YardJobs } from '../domain/yard-jobs';
import { AddHorseButton } from './add-horse-button';
import { HorseList } from './horse-list';
import { formatYardJobs } from './share-text';

/** The Horses tab with several active horses: a job list with the changes first. */
export function YardListScreen() {
  const { tabs, yardList: text } = useMessages();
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
        footer={jobs && weather.source !== 'manual' ? <WeatherAttribution /> : undefined}
      />
    </Screen>
  );
}

type ShareButtonProps = Readonly<{ jobs: YardJobs; period: ListPeriod; isStale: boolean }>;

function ShareButton({ jobs, period, isStale }: ShareButtonProps) {
  const messages = useMessages();
  const text = messages.yardList;
  const { shareText } = useServices();
  const { formatDate, formatTime } = useDateFormats();
  const { clock } = useWeatherContext();
  const showToast = useShowToast();

  function shareJobs() {
    const { nowMs, utcOffsetSeconds } = clock;
    const title =
      period === 'tonight'
        ? text.formatShareHeadingTonight(formatDate(getTonightDate(clock)))
        : text.formatShareHeadingNow(
            `${formatDate(getLocalDate(nowMs, utcOffsetSeconds))} ${formatTime(nowMs, utcOffsetSeconds)}`,
          );
    const heading = isStale ? `${title}\n${messages.weather.stale}` : title;
    shareText(formatYardJobs(jobs, heading, messages)).catch(() =>
      showToast({ message: text.shareFailed }),
    );
  }

  return (
    <Button
      variant="tonal"
      isCompact
      icon="share"
      accessibilityLabel={text.share}
      onPress={shareJobs}
    />
  );
}
