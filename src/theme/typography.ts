import { Figtree_400Regular } from '@expo-google-fonts/figtree/400Regular';
import { Figtree_600SemiBold } from '@expo-google-fonts/figtree/600SemiBold';
import { Fraunces_600SemiBold } from '@expo-google-fonts/fraunces/600SemiBold';
import type { TextStyle } from 'react-native';

export const FONT_SOURCES = { Figtree_400Regular, Figtree_600SemiBold, Fraunces_600SemiBold };

type FontFamily = keyof typeof FONT_SOURCES;

export const TEXT_STYLES = {
  headline: { fontFamily: 'Fraunces_600SemiBold', fontSize: 34, lineHeight: 40 },
  title: { fontFamily: 'Fraunces_600SemiBold', fontSize: 22, lineHeight: 28 },
  body: { fontFamily: 'Figtree_400Regular', fontSize: 17, lineHeight: 24 },
  bodyStrong: { fontFamily: 'Figtree_600SemiBold', fontSize: 17, lineHeight: 24 },
  label: { fontFamily: 'Figtree_400Regular', fontSize: 15, lineHeight: 20 },
  labelStrong: { fontFamily: 'Figtree_600SemiBold', fontSize: 15, lineHeight: 20 },
  caption: { fontFamily: 'Figtree_400Regular', fontSize: 13, lineHeight: 18 },
  captionStrong: { fontFamily: 'Figtree_600SemiBold', fontSize: 13, lineHeight: 18 },
} as const satisfies Record<string, TextStyle & { fontFamily: FontFamily }>;

export type TextVariant = keyof typeof TEXT_STYLES;
