import { COLORS_BY_SCHEME, type ColorRole } from './colors';

const MIN_TEXT_CONTRAST = 4.5;

const FILLS_BY_TEXT_ROLE = {
  text: ['background', 'surface', 'surfaceMuted', 'tonal'],
  textSecondary: ['background', 'surface', 'surfaceMuted'],
  primary: ['background', 'surface'],
  onPrimary: ['primary', 'weightLight', 'weightMedium', 'weightHeavy'],
  onWeightSheet: ['weightSheet'],
  warningText: ['background', 'surface', 'warningFill'],
  dangerText: ['background', 'surface', 'surfaceMuted', 'dangerFill'],
  background: ['text'],
} satisfies Partial<Record<ColorRole, ColorRole[]>>;

const TEXT_PAIRS = Object.entries(FILLS_BY_TEXT_ROLE).flatMap(([text, fills]) =>
  fills.map((fill) => ({ text: text as ColorRole, fill })),
);

function readLinearChannel(hexColor: string, channelIndex: number): number {
  const start = 1 + 2 * channelIndex;
  const value = parseInt(hexColor.slice(start, start + 2), 16) / 255;
  return value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
}

function computeLuminance(hexColor: string): number {
  return [0.2126, 0.7152, 0.0722].reduce(
    (sum, weight, channelIndex) => sum + weight * readLinearChannel(hexColor, channelIndex),
    0,
  );
}

/** The contrast ratio as WCAG 2 defines it. */
function computeContrast(firstColor: string, secondColor: string): number {
  const luminances = [firstColor, secondColor].map(computeLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

it('computeContrast matches the known ratios of black and #767676 on white', () => {
  expect(computeContrast('#000000', '#FFFFFF')).toBeCloseTo(21);
  expect(computeContrast('#767676', '#FFFFFF')).toBeCloseTo(4.54);
});

describe.each(Object.entries(COLORS_BY_SCHEME))('the %s scheme', (_scheme, colors) => {
  it.each(TEXT_PAIRS)('has a contrast of at least 4.5 for $text on $fill', ({ text, fill }) => {
    expect(computeContrast(colors[text], colors[fill])).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
  });
});
