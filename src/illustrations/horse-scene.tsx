import { useWindowDimensions } from 'react-native';

import { SPACING } from '@/theme/metrics';

import { RuggedHorse, type RuggedHorseProps } from './rugged-horse';
import { SkyBand, type Sky } from './sky-band';

export type HorseSceneProps = RuggedHorseProps &
  Readonly<{
    sky: Sky;
    /** Extra sky above the horse, for a band that extends under the status bar. */
    topInset?: number;
  }>;

export function HorseScene({ sky, height, topInset = 0, ...horseProps }: HorseSceneProps) {
  const { width } = useWindowDimensions();
  return (
    <SkyBand sky={sky} height={height + topInset}>
      <RuggedHorse {...horseProps} height={Math.min(height - SPACING.md, width * 0.72)} />
    </SkyBand>
  );
}
