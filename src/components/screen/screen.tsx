import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View, type ScrollViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ThemedText } from '@/components/ui/themed-text';
import { Icon } from '@/components/ui/icon';
import { Row } from '@/components/ui/layout';
import { Touchable } from '@/components/ui/touchable';
import { useCatalog } from '@/localization/messages-context';
import { SPACING, TOUCH_SIZE } from '@/theme/metrics';
import { useColors } from '@/theme/use-colors';

import { useCloseScreen } from './use-close-screen';

type ScreenProps = Readonly<{
  title?: string;
  /** The title of the previous screen. Adds a back button. */
  backLabel?: string;
  /** Buttons beside the title. */
  actions?: ReactNode;
  children: ReactNode;
}>;

/** The frame of a screen inside the tabs. Its content supplies its own scrolling. */
export function Screen({ title, backLabel, actions, children }: ScreenProps) {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.screen, { paddingTop: insets.top, backgroundColor: colors.background }]}>
      {backLabel !== undefined && <BackButton label={backLabel} />}
      {title !== undefined && (
        <Row style={[styles.header, backLabel !== undefined && styles.headerBelowBackButton]}>
          <ThemedText role="heading" variant="headline" style={styles.title}>
            {title}
          </ThemedText>
          {actions}
        </Row>
      )}
      {children}
    </View>
  );
}

function BackButton({ label }: Readonly<{ label: string }>) {
  const { common } = useCatalog();
  const closeScreen = useCloseScreen();
  return (
    <Touchable aria-label={common.formatBackTo(label)} onPress={closeScreen} style={styles.back}>
      <Icon name="chevronLeft" size={20} color="textSecondary" />
      <ThemedText color="textSecondary">{label}</ThemedText>
    </Touchable>
  );
}

export function ScrollContent({ contentContainerStyle, ...props }: ScrollViewProps) {
  return (
    <ScrollView
      // Lets a hardware keyboard scroll content that has no control in it.
      tabIndex={0}
      contentContainerStyle={[contentStyles.list, contentStyles.spaced, contentContainerStyle]}
      {...props}
    />
  );
}

export const contentStyles = StyleSheet.create({
  /** The content container of a screen's list or scroll view. */
  list: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.xs, paddingBottom: SPACING.xxl },
  spaced: { gap: SPACING.md },
  /** Extends a child to the screen edges. */
  fullBleed: { marginHorizontal: -SPACING.lg },
});

const styles = StyleSheet.create({
  screen: { flex: 1 },
  header: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.md, paddingBottom: SPACING.xs },
  headerBelowBackButton: { paddingTop: 0 },
  title: { flex: 1, paddingVertical: 2 },
  back: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    minHeight: TOUCH_SIZE.minimum,
    paddingHorizontal: SPACING.md,
  },
});
