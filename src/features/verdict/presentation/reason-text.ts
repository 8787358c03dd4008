import type { UnitFormats } from '@/features/preferences/domain/unit-formats';
import type { Messages } from '@/localization/british-messages';

import type { Reason } from '../domain/reasons';

const MIN_DISPLAYED_DEFICIT_C = 0.05;

/** Wind, wet and sun are the terms of feels-like, and are listed beside it. */
export function isFeelsLikeTerm({ kind }: Reason): boolean {
  return kind === 'wind' || kind === 'wet' || kind === 'sun';
}

export function formatReason(
  reason: Reason,
  horseName: string,
  { reasons: text }: Messages,
  { formatDelta, formatDifference }: UnitFormats,
): string {
  switch (reason.kind) {
    case 'below_comfort':
      return reason.deficitC < MIN_DISPLAYED_DEFICIT_C
        ? text.formatJustBelowComfort(horseName)
        : text.formatBelowComfort(horseName, formatDifference(reason.deficitC));
    case 'within_comfort':
      return text.formatWithinComfort(horseName);
    case 'above_comfort':
      return text.aboveComfort;
    case 'wind':
      return text.formatWind(formatDelta(reason.deltaC));
    case 'wet':
      return text.formatWet(formatDelta(reason.deltaC));
    case 'sun':
      return text.formatSun(formatDelta(reason.deltaC));
    case 'sun_excluded':
      return text.sunExclusions[reason.cause];
    case 'shelter':
      return text.formatShelter(formatDifference(reason.deltaC));
    case 'stabled':
      return text.stabled;
    case 'learned_offset':
      return (reason.deltaC > 0 ? text.formatRunsCold : text.formatRunsWarm)(
        formatDifference(reason.deltaC),
      );
  }
}
