import { Text, type TextProps } from 'react-native';

import type { ColorRole } from '@/theme/colors';
import { TEXT_STYLES, type TextVariant } from '@/theme/typography';
import { useColors } from '@/theme/use-colors';

type ThemedTextProps = TextProps & {
  variant?: TextVariant;
  color?: ColorRole;
  /** For a number that changes in place. */
  isTabular?: boolean;
};

/** Headlines are large already; scaled further, single words would break across lines. */
const MAX_HEADLINE_SCALE = 1.4;

export function ThemedText({
  variant = 'body',
  color = 'text',
  isTabular,
  style,
  ...props
}: ThemedTextProps) {
  const colors = useColors();
  return (
    <Text
      maxFontSizeMultiplier={variant === 'headline' ? MAX_HEADLINE_SCALE : 2}
      style={[
        TEXT_STYLES[variant],
        { color: colors[color] },
        isTabular && { fontVariant: ['tabular-nums'] },
        style,
      ]}
      {...props}
    />
  );
}
