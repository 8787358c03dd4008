import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { RADIUS, SPACING } from '@/theme/metrics';
import { useColors } from '@/theme/use-colors';

export function Card({ style, ...props }: ViewProps) {
  const colors = useColors();
  return <View style={[styles.card, { backgroundColor: colors.surface }, style]} {...props} />;
}

export function Divider() {
  const colors = useColors();
  return <View style={[styles.divider, { backgroundColor: colors.divider }]} />;
}

type CardSegmentProps = Readonly<{ index: number; count: number; children: ReactNode }>;

/** Row `index` of a card with `count` rows, for virtualized lists that cannot wrap their rows. */
export function CardSegment({ index, count, children }: CardSegmentProps) {
  const colors = useColors();
  return (
    <View
      style={[
        styles.segment,
        { backgroundColor: colors.surface },
        index === 0 && styles.firstSegment,
        index === count - 1 && styles.lastSegment,
      ]}
    >
      {index > 0 && (
        <View style={styles.dividerInset}>
          <Divider />
        </View>
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: RADIUS.card, padding: SPACING.lg, gap: SPACING.md },
  divider: { height: 1 },
  dividerInset: { paddingHorizontal: SPACING.lg },
  segment: { overflow: 'hidden' },
  firstSegment: { borderTopLeftRadius: RADIUS.card, borderTopRightRadius: RADIUS.card },
  lastSegment: { borderBottomLeftRadius: RADIUS.card, borderBottomRightRadius: RADIUS.card },
});
