import type { Horse } from '@/features/horses/domain/horse';
import { getChosenUntilMs } from '@/features/horses/domain/rug-state';
import { useFormatYardTime } from '@/features/weather/presentation/use-format-yard-time';
import { useNowMs } from '@/infrastructure/clock';
import { useCatalog } from '@/localization/messages-context';

/** "Chosen to last until 17:00", or null when the current rug was not chosen for a later time. */
export function useChosenUntilText(horse: Horse): string | null {
  const { rugs } = useCatalog();
  const formatTime = useFormatYardTime();
  const untilMs = getChosenUntilMs(horse, useNowMs());
  return untilMs === null ? null : rugs.formatChosenUntil(formatTime(untilMs));
}
