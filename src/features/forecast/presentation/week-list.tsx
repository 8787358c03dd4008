import { CardSectionList } from '@/components/screen/card-section-list';
import { ThemedText } from '@/components/ui/themed-text';
import { Column, SpreadRow } from '@/components/ui/layout';
import { Notice } from '@/components/ui/notice';
import { PullToRefresh } from '@/components/ui/refresh-control';
import type { Horse } from '@/features/horses/domain/horse';
import { useYardDate } from '@/features/weather/application/use-weather';
import { useWeatherRefresh } from '@/features/weather/application/use-weather-refresh';
import { isStale } from '@/features/weather/domain/weather-reading';
import { RefreshButton } from '@/features/weather/presentation/weather-actions';
import { ProviderCreditLink } from '@/features/weather/presentation/provider-credit-link';
import { useNowMs } from '@/infrastructure/clock';
import { useDateFormats } from '@/localization/date-formats-context';
import { useCatalog } from '@/localization/messages-context';

import type { DayOutlook } from '../domain/compute-week';
import { ForecastRow, PeriodColumnHeadings } from './forecast-row';

type WeekListProps = Readonly<{
  week: readonly DayOutlook[];
  horses: readonly Horse[];
  fetchedAt: string;
}>;

/** One row per day and horse. With several horses, each day is a section. */
export function WeekList({ week, horses, fetchedAt }: WeekListProps) {
  const { common, forecast: text, weather } = useCatalog();
  const { formatDate, formatTimestamp, formatWeekday } = useDateFormats();
  const { failure, refreshWeather } = useWeatherRefresh();
  const nowMs = useNowMs();
  const today = useYardDate();

  const isGroupedByDay = horses.length > 1;
  const days = week.map((outlook) => ({
    key: outlook.date,
    title: outlook.date === today ? common.today : formatDate(outlook.date),
    data: horses.map((horse) => ({ outlook, horse })),
  }));
  const fetchTime = formatTimestamp(fetchedAt, nowMs);
  const isOld = isStale({ fetchedAt }, nowMs);

  return (
    <CardSectionList
      refreshControl={<PullToRefresh onRefresh={refreshWeather} />}
      header={
        <Column gap="sm">
          {(failure !== null || isOld) && (
            <Notice
              tone={isOld ? 'warning' : 'neutral'}
              icon="stale"
              title={`${failure ? weather.failureTitles[failure] : weather.stale}.`}
              body={weather.formatAsOf(fetchTime)}
            />
          )}
          <PeriodColumnHeadings />
        </Column>
      }
      sections={isGroupedByDay ? days : [{ key: 'week', data: days.flatMap(({ data }) => data) }]}
      getKey={({ outlook, horse }) => (isGroupedByDay ? horse.id : outlook.date)}
      renderRow={({ outlook, horse }) => {
        const dayName = outlook.date === today ? common.today : formatWeekday(outlook.date);
        const heading = isGroupedByDay ? horse.name : dayName;
        return <ForecastRow heading={heading} outlook={outlook} horseId={horse.id} />;
      }}
      footer={
        <SpreadRow>
          <Column>
            <ThemedText variant="caption" color="textSecondary">
              {text.formatUpdated(fetchTime)}
            </ThemedText>
            <ProviderCreditLink />
          </Column>
          <RefreshButton />
        </SpreadRow>
      }
    />
  );
}
