import type { Horse } from '@/features/horses/domain/horse';
import type { Rug } from '@/features/wardrobe/domain/rug';
import type { StandardWeightG } from '@/features/wardrobe/domain/rug-choice';
import type { Period } from '@/features/weather/domain/periods';
import type { WeatherConditions } from '@/features/weather/domain/weather-conditions';

import { assessConditions } from './assess-conditions';
import type { ComfortRange } from './comfort-range';
import { decideAction, isKnownOnlyByWeight, type Decision } from './decide-action';
import { listReasons, type Reason } from './reasons';
import { listWarnings, type Warning } from './warnings';

export type Verdict = Decision &
  Readonly<{
    targetWeightG: StandardWeightG;
    rugId: string | null;
    feelsLikeC: number;
    comfortRange: ComfortRange;
    /** It is wet and the advised or worn rug is known only by its weight. */
    requiresWaterproof: boolean;
    reasons: readonly Reason[];
    warnings: readonly Warning[];
    period: Period;
  }>;

type VerdictInput = Readonly<{
  horse: Horse;
  conditions: WeatherConditions;
  /** The rugs available to this horse, including the one it wears. */
  rugs: readonly Rug[];
}>;

export function computeVerdict({ horse, conditions, rugs }: VerdictInput): Verdict {
  const assessment = assessConditions(horse, conditions);
  const { targetWeightG, deficitC, comfortRange } = assessment;
  const { feelsLikeC, isWet } = assessment.feelsLike;
  const decision = decideAction({ horse, targetWeightG, isWet, rugs });
  const { advised } = decision;

  const airTempC = conditions.tempC;
  return {
    ...decision,
    targetWeightG,
    rugId: advised.rug?.id ?? null,
    feelsLikeC,
    comfortRange,
    requiresWaterproof: isWet && targetWeightG !== null && isKnownOnlyByWeight(horse, decision),
    reasons: listReasons(horse, assessment),
    warnings: listWarnings({ horse, advised, targetWeightG, deficitC, airTempC, isWet }),
    period: conditions.period,
  };
}
