import { useWindowDimensions } from 'react-native';

const DEFAULT_MIN_WIDTH = 350;

/** True on a small phone or with large text, where side-by-side content has to stack. */
export function useIsNarrow(minWidth = DEFAULT_MIN_WIDTH): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < minWidth;
}
