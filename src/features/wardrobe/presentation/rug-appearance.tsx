import type { RugAppearance } from '@/illustrations/palettes';
import { RugIcon } from '@/illustrations/rug';
import type { ColorRole } from '@/theme/colors';

import type { Rug } from '../domain/rug';
import { getWeightClass, type RugChoice, type WeightClass } from '../domain/rug-choice';

const FABRIC_BY_WEIGHT_CLASS = {
  sheet: 'sky',
  light: 'teal',
  medium: 'navy',
  heavy: 'red',
} as const;

/** The fill of a gauge or chart mark, and the text on it. */
export const WEIGHT_MARK_COLORS: Record<WeightClass, { fill: ColorRole; text: ColorRole }> = {
  none: { fill: 'tonal', text: 'text' },
  sheet: { fill: 'weightSheet', text: 'onWeightSheet' },
  light: { fill: 'weightLight', text: 'onPrimary' },
  medium: { fill: 'weightMedium', text: 'onPrimary' },
  heavy: { fill: 'weightHeavy', text: 'onPrimary' },
};

type DrawableChoice = Pick<RugChoice, 'weightG'> &
  Readonly<{ rug: Pick<Rug, 'color' | 'neckCover'> | null }>;

/** An owned rug is drawn in its own color, and a plain weight in the color of its class. */
export function getRugAppearance({ weightG, rug }: DrawableChoice): RugAppearance | null {
  const weightClass = getWeightClass(weightG);
  if (weightClass === 'none') return null;
  return {
    color: rug?.color ?? FABRIC_BY_WEIGHT_CLASS[weightClass],
    weightClass,
    hasNeckCover: rug?.neckCover,
  };
}

export function ChoiceIcon({
  choice,
  height,
}: Readonly<{ choice: DrawableChoice; height: number }>) {
  return <RugIcon rug={getRugAppearance(choice)} height={height} />;
}
