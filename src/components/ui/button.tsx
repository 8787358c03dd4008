import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import type { ColorRole } from '@/theme/colors';
import { RADIUS, SPACING, TOUCH_SIZE } from '@/theme/metrics';
import { useColors } from '@/theme/use-colors';

import { ThemedText } from './themed-text';
import { Icon, type IconName } from './icon';
import { Touchable } from './touchable';

const VARIANT_COLORS = {
  filled: { fill: 'primary', content: 'onPrimary' },
  tonal: { fill: 'tonal', content: 'text' },
  surface: { fill: 'surface', content: 'text' },
  danger: { fill: 'dangerFill', content: 'dangerText' },
  plain: { fill: null, content: 'primary' },
} as const satisfies Record<string, { fill: ColorRole | null; content: ColorRole }>;

type CommonProps = Readonly<{
  variant?: keyof typeof VARIANT_COLORS;
  /** 44 points instead of 52. */
  isCompact?: boolean;
  /** Shows a spinner and ignores presses. */
  isBusy?: boolean;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
  onPress: () => void;
}>;

type ButtonProps = CommonProps &
  (
    | Readonly<{ label: string; icon?: IconName; accessibilityLabel?: string }>
    | Readonly<{ label?: string; icon: IconName; accessibilityLabel: string }>
  );

/** A capsule with a label, or a circle with only an icon. */
export function Button(props: ButtonProps) {
  const { label, icon, variant = 'filled', isCompact, isBusy = false, isDisabled = false } = props;
  const colors = useColors();
  const { fill, content } = VARIANT_COLORS[variant];
  const size = isCompact ? TOUCH_SIZE.minimum : TOUCH_SIZE.button;

  return (
    <Touchable
      aria-label={props.accessibilityLabel ?? label}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={() => props.onPress()}
      style={[
        styles.button,
        { minHeight: size, minWidth: size },
        label !== undefined && styles.labeled,
        fill && { backgroundColor: colors[fill] },
        variant === 'surface' && { borderWidth: 1, borderColor: colors.controlBorder },
        isDisabled && styles.disabled,
        props.style,
      ]}
    >
      {isBusy && <ActivityIndicator aria-hidden color={colors[content]} />}
      {!isBusy && icon && <Icon name={icon} size={label ? 20 : 24} color={content} />}
      {label !== undefined && (
        <ThemedText
          variant={isCompact ? 'labelStrong' : 'bodyStrong'}
          color={content}
          style={styles.label}
        >
          {label}
        </ThemedText>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    borderRadius: RADIUS.capsule,
  },
  labeled: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.sm },
  label: { flexShrink: 1, textAlign: 'center' },
  disabled: { opacity: 0.45 },
});
