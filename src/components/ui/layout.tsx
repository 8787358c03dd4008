import { StyleSheet, View, type ViewProps } from 'react-native';

import { SPACING } from '@/theme/metrics';

type LayoutProps = ViewProps &
  Readonly<{
    gap?: keyof typeof SPACING;
    /** Takes the remaining space of its parent. */
    isFlexible?: boolean;
  }>;

export function Column({ gap, isFlexible, style, ...props }: LayoutProps) {
  return (
    <View style={[gap && { gap: SPACING[gap] }, isFlexible && styles.flexible, style]} {...props} />
  );
}

export function Row({ gap = 'sm', style, ...props }: LayoutProps) {
  return <Column gap={gap} style={[styles.row, style]} {...props} />;
}

/** Pushes its children to opposite ends, and wraps them when they do not fit on one line. */
export function SpreadRow({ style, ...props }: ViewProps) {
  return <View style={[styles.row, styles.spread, style]} {...props} />;
}

const styles = StyleSheet.create({
  flexible: { flex: 1 },
  row: { flexDirection: 'row', alignItems: 'center' },
  spread: { flexWrap: 'wrap', justifyContent: 'space-between', columnGap: SPACING.sm },
});
