import { useIsFocused } from 'expo-router';

import { ThemedText } from '@/components/ui/themed-text';
import { IconText } from '@/components/ui/icon-text';
import { Column } from '@/components/ui/layout';
import { useAnnouncement } from '@/components/ui/use-announcement';
import type { Horse } from '@/features/horses/domain/horse';
import type { Verdict } from '@/features/verdict/domain/compute-verdict';
import { AdviceNotes } from '@/features/verdict/presentation/advice-notes';
import { useChosenUntilText } from '@/features/verdict/presentation/use-chosen-until-text';
import { useRugs } from '@/features/wardrobe/application/use-rugs';
import { getCurrentChoice } from '@/features/wardrobe/domain/rug-choice';
import {
  formatChoice,
  formatWearing,
  formatWeight,
} from '@/features/wardrobe/presentation/rug-labels';
import { useNowMs } from '@/infrastructure/clock';
import { useDateFormats } from '@/localization/date-formats-context';
import { useCatalog } from '@/localization/messages-context';

function getActionKey({ action, advised }: Verdict) {
  if (action !== 'leave') return action;
  return advised.weightG === null ? 'leave_off' : 'leave_on';
}

export function VerdictHeading({ horse, verdict }: Readonly<{ horse: Horse; verdict: Verdict }>) {
  const messages = useCatalog();
  const isFocused = useIsFocused();
  const { formatTimestamp } = useDateFormats();
  const nowMs = useNowMs();
  const rugs = useRugs();
  const chosenUntil = useChosenUntilText(horse);

  const since = horse.rugChangedAt && formatTimestamp(horse.rugChangedAt, nowMs);
  const wearing = formatWearing(getCurrentChoice(horse, rugs), since, messages);
  const { advised } = verdict;
  const action = messages.verdict.actions[getActionKey(verdict)];
  const weight = formatWeight(advised, messages);
  useAnnouncement(
    isFocused ? `${horse.name}: ${action}. ${formatChoice(advised, messages)}.` : null,
  );

  return (
    <Column gap="xs">
      <Column>
        <ThemedText variant="caption" color="textSecondary">
          {[messages.today.now, horse.name, wearing].join(' · ')}
        </ThemedText>
        <ThemedText role="heading" variant="headline">
          {action}
        </ThemedText>
        <ThemedText color="textSecondary">
          <ThemedText variant="bodyStrong">{advised.rug?.name ?? weight}</ThemedText>
          {advised.rug && ` · ${weight}`}
        </ThemedText>
      </Column>
      <AdviceNotes advice={verdict} />
      {chosenUntil !== null && <IconText icon="clock" color="primary" text={chosenUntil} />}
    </Column>
  );
}
