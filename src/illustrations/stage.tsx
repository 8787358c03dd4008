import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADIUS, SPACING } from '@/theme/metrics';
import { useColors } from '@/theme/use-colors';

/** A backdrop that keeps a drawing's dark outline visible on a dark card. */
export function Stage({ children }: Readonly<{ children: ReactNode }>) {
  const colors = useColors();
  return <View style={[styles.stage, { backgroundColor: colors.artworkStage }]}>{children}</View>;
}

const styles = StyleSheet.create({
  stage: {
    alignSelf: 'stretch',
    alignItems: 'center',
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.control - SPACING.xs,
  },
});
