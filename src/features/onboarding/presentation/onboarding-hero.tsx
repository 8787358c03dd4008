import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { HorseScene, type HorseSceneProps } from '@/illustrations/horse-scene';

const MIN_HEIGHT = 96;

/** The height of the text and buttons below. The drawing takes the remainder. */
const CONTENT_HEIGHT = 470;

export function OnboardingHero(props: Omit<HorseSceneProps, 'height' | 'topInset'>) {
  const { height, fontScale } = useWindowDimensions();
  const { top, bottom } = useSafeAreaInsets();
  const availableHeight = height - top - bottom - CONTENT_HEIGHT * fontScale;
  return <HorseScene {...props} topInset={top} height={Math.max(MIN_HEIGHT, availableHeight)} />;
}
