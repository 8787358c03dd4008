import { StyleSheet } from 'react-native';

import { ThemedText } from '@/components/ui/themed-text';
import type { ColorRole } from '@/theme/colors';

import { MAX_LABEL_SCALE, type PositionedLabel } from './label-layout';

type ChartLabelProps = Readonly<{ label: PositionedLabel; top?: number; color?: ColorRole }>;

export function ChartLabel({ label, top = 0, color = 'text' }: ChartLabelProps) {
  return (
    <ThemedText
      variant={color === 'textSecondary' ? 'caption' : 'captionStrong'}
      color={color}
      numberOfLines={1}
      isTabular
      maxFontSizeMultiplier={MAX_LABEL_SCALE}
      style={[styles.label, { top, left: label.left, width: label.width }]}
    >
      {label.text}
    </ThemedText>
  );
}

const styles = StyleSheet.create({
  label: { position: 'absolute', textAlign: 'center' },
});
