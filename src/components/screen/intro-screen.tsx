import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Column } from '@/components/ui/layout';
import { SPACING } from '@/theme/metrics';
import { useColors } from '@/theme/use-colors';

type IntroScreenProps = Readonly<{ hero: ReactNode; footer: ReactNode; children: ReactNode }>;

/** An edge-to-edge picture above text that scrolls, with actions that stay in view. */
export function IntroScreen({ hero, footer, children }: IntroScreenProps) {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.screen, { backgroundColor: colors.background }]}>
      {hero}
      <ScrollView tabIndex={0} contentContainerStyle={styles.content}>
        {children}
      </ScrollView>
      <Column gap="sm" style={[styles.footer, { paddingBottom: insets.bottom + SPACING.lg }]}>
        {footer}
      </Column>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  content: { padding: SPACING.xl, paddingBottom: SPACING.sm, gap: SPACING.md },
  footer: { paddingHorizontal: SPACING.xl, paddingTop: SPACING.sm },
});
