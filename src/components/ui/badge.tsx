import { StyleSheet } from 'react-native';

import { RADIUS, SPACING } from '@/theme/metrics';
import { useColors } from '@/theme/use-colors';

import { ThemedText } from './themed-text';
import { Icon, type IconName } from './icon';
import { Row } from './layout';

export function Badge({ icon, label }: Readonly<{ icon: IconName; label: string }>) {
  const colors = useColors();
  return (
    <Row gap="xs" style={[styles.badge, { backgroundColor: colors.surfaceMuted }]}>
      <Icon name={icon} size={14} />
      <ThemedText variant="captionStrong" maxFontSizeMultiplier={1.4}>
        {label}
      </ThemedText>
    </Row>
  );
}

const styles = StyleSheet.create({
  badge: {
    borderRadius: RADIUS.capsule,
    paddingHorizontal: SPACING.sm + 2,
    paddingVertical: SPACING.xs,
  },
});
