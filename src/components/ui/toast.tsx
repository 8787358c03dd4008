import { createContext, use, useEffect, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { DURATION_MS, RADIUS, SPACING, TAB_BAR_HEIGHT, TOUCH_SIZE } from '@/theme/metrics';
import { useColors } from '@/theme/use-colors';

import { ThemedText } from './themed-text';
import { Touchable } from './touchable';
import { useAnnouncement } from './use-announcement';

const MESSAGE_TIMEOUT_MS = 5000;
const ACTION_TIMEOUT_MS = 10_000;

type Toast = Readonly<{
  message: string;
  action?: Readonly<{ label: string; onPress: () => void }>;
}>;

const ToastContext = createContext<((toast: Toast) => void) | null>(null);

/** A toast replaces the previous one. It appears above the tab bar, and an iOS modal covers it. */
export function useShowToast(): (toast: Toast) => void {
  const showToast = use(ToastContext);
  if (!showToast) throw new Error('useShowToast was called outside a ToastProvider.');
  return showToast;
}

export function ToastProvider({ children }: Readonly<{ children: ReactNode }>) {
  const [toast, setToast] = useState<Toast | null>(null);

  useEffect(() => {
    if (!toast) return;
    const timeoutMs = toast.action ? ACTION_TIMEOUT_MS : MESSAGE_TIMEOUT_MS;
    const timer = setTimeout(() => setToast(null), timeoutMs);
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <ToastContext value={setToast}>
      {children}
      {toast && <ToastBar toast={toast} onDismiss={() => setToast(null)} />}
    </ToastContext>
  );
}

function ToastBar({ toast, onDismiss }: Readonly<{ toast: Toast; onDismiss: () => void }>) {
  const { message, action } = toast;
  const colors = useColors();
  const insets = useSafeAreaInsets();
  useAnnouncement(message);

  return (
    <View style={[styles.position, { bottom: insets.bottom + TAB_BAR_HEIGHT + SPACING.sm }]}>
      <Animated.View
        entering={FadeIn.duration(DURATION_MS.stateChange)}
        style={[styles.bar, { backgroundColor: colors.text }]}
      >
        <ThemedText variant="label" color="background" style={styles.message}>
          {message}
        </ThemedText>
        {action && (
          <Touchable
            style={styles.action}
            onPress={() => {
              onDismiss();
              action.onPress();
            }}
          >
            <ThemedText variant="bodyStrong" color="background">
              {action.label}
            </ThemedText>
          </Touchable>
        )}
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  position: { position: 'absolute', left: SPACING.lg, right: SPACING.lg },
  bar: { flexDirection: 'row', alignItems: 'center', borderRadius: RADIUS.control },
  message: { flex: 1, padding: SPACING.lg },
  action: { minHeight: TOUCH_SIZE.button, justifyContent: 'center', paddingHorizontal: SPACING.lg },
});
