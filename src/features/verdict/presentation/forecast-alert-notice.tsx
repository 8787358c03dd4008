import type { IconName } from '@/components/ui/icon';
import { Notice } from '@/components/ui/notice';
import { useUnits } from '@/features/preferences/application/use-units';
import { useFormatYardTime } from '@/features/weather/presentation/use-format-yard-time';
import { useCatalog } from '@/localization/messages-context';

import type { ForecastAlert } from '../domain/forecast-alert';

const PRESENTATIONS: Record<ForecastAlert['kind'], { icon: IconName; needsMore: boolean }> = {
  rain: { icon: 'rain', needsMore: true },
  wind: { icon: 'wind', needsMore: true },
  colder: { icon: 'trendDown', needsMore: true },
  colder_tonight: { icon: 'trendDown', needsMore: true },
  much_colder_tonight: { icon: 'trendDown', needsMore: true },
  milder: { icon: 'trendUp', needsMore: false },
  milder_tonight: { icon: 'trendUp', needsMore: false },
  drier: { icon: 'trendUp', needsMore: false },
};

type ForecastAlertNoticeProps = Readonly<{ horseName: string; alert: ForecastAlert }>;

export function ForecastAlertNotice({ horseName, alert }: ForecastAlertNoticeProps) {
  const { forecastAlert: text } = useCatalog();
  const { formatWholeDegrees } = useUnits();
  const formatTime = useFormatYardTime();

  function formatChange(change: ForecastAlert): string {
    switch (change.kind) {
      case 'rain':
        return text.formatRain(formatTime(change.startMs));
      case 'wind':
        return text.formatWind(formatTime(change.startMs));
      case 'milder':
        return text.formatMilder(formatTime(change.startMs));
      case 'drier':
        return text.formatDrier(formatTime(change.startMs));
      case 'colder':
        return text.formatColder(formatTime(change.startMs), formatWholeDegrees(change.lowC));
      case 'colder_tonight':
        return text.formatColderTonight(formatWholeDegrees(change.lowC));
      case 'much_colder_tonight':
        return text.formatMuchColderTonight(formatWholeDegrees(change.lowC));
      case 'milder_tonight':
        return text.formatMilderTonight(formatWholeDegrees(change.lowC));
    }
  }

  const { icon, needsMore } = PRESENTATIONS[alert.kind];
  const consequence = (needsMore ? text.formatNeedsMore : text.formatNeedsLess)(horseName);
  return (
    <Notice
      tone="warning"
      icon={icon}
      title={formatChange(alert)}
      body={alert.reversal ? formatChange(alert.reversal) : consequence}
    />
  );
}
