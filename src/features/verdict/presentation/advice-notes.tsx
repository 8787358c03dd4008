import { IconText } from '@/components/ui/icon-text';
import { Notice } from '@/components/ui/notice';
import { useRugs } from '@/features/wardrobe/application/use-rugs';
import { chooseWeight } from '@/features/wardrobe/domain/rug-choice';
import { formatWeight } from '@/features/wardrobe/presentation/rug-labels';
import { useCatalog } from '@/localization/messages-context';

import type { Verdict } from '../domain/compute-verdict';
import { getFillDistanceG, SAME_WEIGHT_TOLERANCE_G } from '../domain/match-rug';
import type { Warning } from '../domain/warnings';

type Advice = Pick<
  Verdict,
  'advised' | 'targetWeightG' | 'isClosestOwned' | 'isUnmatched' | 'requiresWaterproof'
>;

/** How the advised rug relates to the target weight and the wardrobe. */
export function AdviceNotes({ advice }: Readonly<{ advice: Advice }>) {
  const messages = useCatalog();
  const text = messages.verdict;
  const hasRugs = useRugs().length > 0;
  const { advised, targetWeightG } = advice;
  if (advised.weightG === null || targetWeightG === null) return null;

  const isOffTarget = getFillDistanceG(advised.weightG, targetWeightG) > SAME_WEIGHT_TOLERANCE_G;
  const formatTarget = advice.isClosestOwned ? text.formatClosestOwned : text.formatIdealWeight;
  return (
    <>
      {isOffTarget && (
        <IconText
          icon="info"
          text={formatTarget(formatWeight(chooseWeight(targetWeightG), messages))}
        />
      )}
      {advice.isUnmatched && hasRugs && <IconText icon="info" text={text.noMatchingRug} />}
      {advice.requiresWaterproof && <IconText icon="rain" text={text.requiresWaterproof} />}
    </>
  );
}

export function WarningNotices({ warnings }: Readonly<{ warnings: readonly Warning[] }>) {
  const { verdict } = useCatalog();
  return warnings.map((warning) => (
    <Notice key={warning} tone="warning" icon="warning" body={verdict.warnings[warning]} />
  ));
}

/** The compact form, for use inside a card. */
export function WarningLines({ warnings }: Readonly<{ warnings: readonly Warning[] }>) {
  const { verdict } = useCatalog();
  return warnings.map((warning) => (
    <IconText key={warning} icon="warning" color="warningText" text={verdict.warnings[warning]} />
  ));
}
