import { router } from 'expo-router';

import { Badge } from '@/components/ui/badge';
import type { IconName } from '@/components/ui/icon';
import { ListRow } from '@/components/ui/list-row';
import { useUnits } from '@/features/preferences/application/use-units';
import { chooseWeight } from '@/features/wardrobe/domain/rug-choice';
import { ChoiceIcon } from '@/features/wardrobe/presentation/rug-appearance';
import { formatWeight } from '@/features/wardrobe/presentation/rug-labels';
import { useDateFormats } from '@/localization/date-formats-context';
import { useCatalog } from '@/localization/messages-context';
import { useIsNarrow } from '@/theme/use-is-narrow';

import type { LogEntry } from '../domain/log-entry';

export const FEEDBACK_ICONS: Record<LogEntry['feedback'], IconName> = {
  cold: 'cold',
  fine: 'check',
  warm: 'warm',
};

export function LogEntryRow({ entry }: Readonly<{ entry: LogEntry }>) {
  const messages = useCatalog();
  const { formatWeekdayAndDay } = useDateFormats();
  const { formatWholeDegrees } = useUnits();
  const isNarrow = useIsNarrow();

  const rug = entry.rugColor && { color: entry.rugColor, neckCover: false };
  const feltLike = messages.log.formatFeltLike(formatWholeDegrees(entry.feelsLikeC));
  return (
    <ListRow
      leading={!isNarrow && <ChoiceIcon choice={{ weightG: entry.rugWeightG, rug }} height={24} />}
      title={entry.rugName ?? formatWeight(chooseWeight(entry.rugWeightG), messages)}
      subtitle={`${formatWeekdayAndDay(entry.date)} · ${feltLike}`}
      trailing={
        <Badge
          icon={FEEDBACK_ICONS[entry.feedback]}
          label={messages.log.feedbacks[entry.feedback]}
        />
      }
      onPress={() => router.navigate(`/log-entry/${entry.id}`)}
    />
  );
}
