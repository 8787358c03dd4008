import type { Horse } from '@/features/horses/domain/horse';

import type { Assessment } from './assess-conditions';
import type { SunExclusion } from './feels-like';

/** Smaller effects would be displayed as 0°. */
const MIN_REPORTED_EFFECT_C = 0.05;

export type Reason =
  | Readonly<{ kind: 'below_comfort'; deficitC: number }>
  | Readonly<{ kind: 'within_comfort' | 'above_comfort' | 'stabled' }>
  | Readonly<{ kind: 'wind' | 'wet' | 'sun' | 'shelter' | 'learned_offset'; deltaC: number }>
  | Readonly<{ kind: 'sun_excluded'; cause: SunExclusion }>;

/** The first reason always compares feels-like with the comfort range. */
export function listReasons(horse: Horse, assessment: Assessment): Reason[] {
  const { windChillC, wetChillC, sunGainC, sunExclusion, avoidedChillC, isStabled } =
    assessment.feelsLike;
  const reasons = [getComfortReason(assessment)];

  if (windChillC >= MIN_REPORTED_EFFECT_C) reasons.push({ kind: 'wind', deltaC: -windChillC });
  if (wetChillC > 0) reasons.push({ kind: 'wet', deltaC: -wetChillC });
  if (sunGainC >= MIN_REPORTED_EFFECT_C) reasons.push({ kind: 'sun', deltaC: sunGainC });
  if (sunExclusion) reasons.push({ kind: 'sun_excluded', cause: sunExclusion });
  if (isStabled) {
    reasons.push({ kind: 'stabled' });
  } else if (avoidedChillC >= MIN_REPORTED_EFFECT_C) {
    reasons.push({ kind: 'shelter', deltaC: avoidedChillC });
  }
  if (horse.comfortOffsetC !== 0) {
    reasons.push({ kind: 'learned_offset', deltaC: horse.comfortOffsetC });
  }
  return reasons;
}

function getComfortReason({ deficitC, comfortRange }: Assessment): Reason {
  if (deficitC > 0) return { kind: 'below_comfort', deficitC };
  const isAboveHigh = -deficitC > comfortRange.highC - comfortRange.lowC;
  return { kind: isAboveHigh ? 'above_comfort' : 'within_comfort' };
}
