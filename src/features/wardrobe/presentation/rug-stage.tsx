import { RugIllustration } from '@/illustrations/rug';
import { Stage } from '@/illustrations/stage';

import type { Rug } from '../domain/rug';
import { getRugAppearance } from './rug-appearance';

type RugStageProps = Readonly<{ rug: Pick<Rug, 'fillG' | 'color' | 'neckCover'>; height: number }>;

export function RugStage({ rug, height }: RugStageProps) {
  const appearance = getRugAppearance({ weightG: rug.fillG, rug });
  return <Stage>{appearance && <RugIllustration rug={appearance} height={height} />}</Stage>;
}
