/** The artwork keeps these colors in both color schemes. */
export const INK_COLOR = '#1D2B26';

export const COAT_PALETTES = {
  bay: { body: '#A8653C', shade: '#83492A', mane: '#2E2623' },
  chestnut: { body: '#C47C45', shade: '#9E5D30', mane: '#7C3F1E' },
  grey: { body: '#DDDAD3', shade: '#B7B3AB', mane: '#8E8B86' },
  black: { body: '#4B4644', shade: '#353130', mane: '#1F1C1B' },
  dun: { body: '#D6B079', shade: '#B38D58', mane: '#3A2F28' },
  palomino: { body: '#DFAE62', shade: '#BC8B43', mane: '#F5EBD3' },
} as const;

export const RUG_PALETTES = {
  navy: { fabric: '#2F4F86', trim: '#E9C46A' },
  teal: { fabric: '#2F7D73', trim: '#F2E3B8' },
  red: { fabric: '#8A2F45', trim: '#F0D9A8' },
  sky: { fabric: '#8FBFD3', trim: '#F7F4EC' },
  green: { fabric: '#4C7036', trim: '#F2E3B8' },
  gold: { fabric: '#C99A3A', trim: '#F7EBC8' },
  orange: { fabric: '#D0662B', trim: '#F7EBC8' },
  purple: { fabric: '#674A8F', trim: '#E4D9F2' },
  pink: { fabric: '#DB8BA6', trim: '#F7F4EC' },
  brown: { fabric: '#6B4A35', trim: '#E9C46A' },
  grey: { fabric: '#8A9094', trim: '#F7F4EC' },
  black: { fabric: '#2E3033', trim: '#C9CDD1' },
} as const;

export type CoatColor = keyof typeof COAT_PALETTES;

export type RugAppearance = Readonly<{
  color: keyof typeof RUG_PALETTES;
  /** Heavier rugs have denser quilting. */
  weightClass: 'sheet' | 'light' | 'medium' | 'heavy';
  hasNeckCover?: boolean;
}>;
