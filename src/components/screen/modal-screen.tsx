import type { ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ThemedText } from '@/components/ui/themed-text';
import { Row } from '@/components/ui/layout';
import { ErrorNotice } from '@/components/ui/notice';
import { Touchable } from '@/components/ui/touchable';
import { useCatalog } from '@/localization/messages-context';
import { SPACING, TOUCH_SIZE } from '@/theme/metrics';
import { useColors } from '@/theme/use-colors';

import { useCloseScreen } from './use-close-screen';

/** An iOS modal is a sheet that already starts below the status bar. */
export function useModalTopInset(): number {
  const insets = useSafeAreaInsets();
  return Platform.OS === 'ios' ? 0 : insets.top;
}

type ModalScreenProps = Readonly<{
  title: string;
  /** Adds a Save button, and turns Close into Cancel. */
  onSave?: () => void;
  /** Stays in view below the header. */
  errorMessage?: string;
  children: ReactNode;
}>;

/** The frame of a modal screen. Its content supplies its own scrolling. */
export function ModalScreen({ title, onSave, errorMessage, children }: ModalScreenProps) {
  const { common } = useCatalog();
  const colors = useColors();
  const paddingTop = useModalTopInset();
  const paddingBottom = useSafeAreaInsets().bottom;
  const closeScreen = useCloseScreen();

  return (
    <View
      style={[styles.screen, { paddingTop, paddingBottom, backgroundColor: colors.background }]}
    >
      <Row style={styles.header}>
        <Touchable onPress={closeScreen} style={styles.headerButton}>
          <ThemedText color="textSecondary" maxFontSizeMultiplier={1.4}>
            {onSave ? common.cancel : common.close}
          </ThemedText>
        </Touchable>
        <ThemedText
          role="heading"
          variant="bodyStrong"
          maxFontSizeMultiplier={1.4}
          style={styles.title}
        >
          {title}
        </ThemedText>
        {onSave ? (
          <Touchable onPress={() => onSave()} style={[styles.headerButton, styles.saveButton]}>
            <ThemedText variant="bodyStrong" color="primary" maxFontSizeMultiplier={1.4}>
              {common.save}
            </ThemedText>
          </Touchable>
        ) : (
          <View style={styles.headerButton} />
        )}
      </Row>
      {errorMessage !== undefined && (
        <View style={styles.error}>
          <ErrorNotice message={errorMessage} />
        </View>
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  header: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.xs },
  headerButton: { minWidth: 56, minHeight: TOUCH_SIZE.button, justifyContent: 'center' },
  error: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.sm },
  saveButton: { alignItems: 'flex-end' },
  title: { flex: 1, textAlign: 'center' },
});
