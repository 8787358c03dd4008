import { Button } from '@/components/ui/button';
import { useShowToast } from '@/components/ui/toast';
import { useWeatherContext } from '@/features/weather/application/use-weather';
import { getTonightDate } from '@/features/weather/domain/periods';
import { getLocalDate } from '@/infrastructure/local-time';
import { useDateFormats } from '@/localization/date-formats-context';
import { useCatalog } from '@/localization/messages-context';
import { useServices } from '@/services/services-context';

import type { ListPeriod, YardJobs } from '../domain/yard-jobs';
import { formatYardJobs } from './share-text';

type ShareButtonProps = Readonly<{ jobs: YardJobs; period: ListPeriod; isStale: boolean }>;

export function ShareButton({ jobs, period, isStale }: ShareButtonProps) {
  const messages = useCatalog();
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
