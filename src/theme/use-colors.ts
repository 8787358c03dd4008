import { useColorScheme } from 'react-native';

import { COLORS_BY_SCHEME, type Colors } from './colors';

export function useColors(): Colors {
  return COLORS_BY_SCHEME[useColorScheme() === 'dark' ? 'dark' : 'light'];
}
