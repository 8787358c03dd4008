import { useUnits } from '@/features/preferences/application/use-units';
import { useCatalog } from '@/localization/messages-context';

/** Returns a formatter for a learned offset and its effect on verdicts. */
export function useDescribeOffset() {
  const { log: text } = useCatalog();
  const { formatDifference } = useUnits();
  return (horseName: string, offsetC: number) => {
    if (offsetC === 0) return { summary: text.noAdjustment, effect: text.noAdjustmentEffect };
    const difference = formatDifference(offsetC);
    return offsetC > 0
      ? {
          summary: text.formatRunsCold(horseName, difference),
          effect: text.formatRugsEarlier(difference),
        }
      : {
          summary: text.formatRunsWarm(horseName, difference),
          effect: text.formatRugsLater(difference),
        };
  };
}
