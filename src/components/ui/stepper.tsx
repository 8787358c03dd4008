import { Platform, StyleSheet, TextInput } from 'react-native';

import { parseNumberInput, type NumberInputRule } from '@/infrastructure/number-input';
import { clampToRange } from '@/infrastructure/numbers';
import { formatNumberInput } from '@/localization/input-schemas';
import { useCatalog } from '@/localization/messages-context';
import { SPACING, TOUCH_SIZE } from '@/theme/metrics';
import { TEXT_STYLES } from '@/theme/typography';
import { useColors } from '@/theme/use-colors';
import { useIsNarrow } from '@/theme/use-is-narrow';

import { ThemedText } from './themed-text';
import { Button } from './button';
import { FieldError } from './field-error';
import { playSelectionHaptic } from './haptics';
import { Column, Row } from './layout';

/** Below this window width, a one-word label no longer fits beside the controls. */
const MIN_INLINE_WIDTH = 370;

type StepperProps = Readonly<{
  label: string;
  hint?: string;
  rule: NumberInputRule;
  step?: number;
  /** The text as typed, which may not be a valid number. */
  value: string;
  errorMessage?: string;
  onChange: (text: string) => void;
}>;

function getKeyboardType(rule: NumberInputRule) {
  // The iOS number pads have no minus key.
  if (rule.min < 0) return Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'numeric';
  return rule.isInteger ? 'number-pad' : 'decimal-pad';
}

/** A number that can be typed, or changed with the buttons on either side. */
export function Stepper(props: StepperProps) {
  const { label, hint, rule, step = 1, value, errorMessage, onChange } = props;
  const { forms } = useCatalog();
  const colors = useColors();
  const isNarrow = useIsNarrow(MIN_INLINE_WIDTH);

  /** Moves to the next multiple of `step` in `direction`. */
  function applyStep(direction: 1 | -1) {
    const stepCount = (parseNumberInput(value, rule.unit) ?? 0) / step;
    const nextStepCount = direction > 0 ? Math.floor(stepCount) + 1 : Math.ceil(stepCount) - 1;
    playSelectionHaptic();
    onChange(formatNumberInput(clampToRange(nextStepCount * step, rule), rule));
  }

  return (
    <Column gap="sm" style={styles.stepper}>
      <Column gap="sm" style={!isNarrow && styles.inline}>
        <Column isFlexible={!isNarrow}>
          <ThemedText variant="bodyStrong">{label}</ThemedText>
          {hint !== undefined && (
            <ThemedText variant="caption" color="textSecondary">
              {hint}
            </ThemedText>
          )}
        </Column>
        <Row style={styles.controls}>
          <Button
            variant="tonal"
            icon="remove"
            accessibilityLabel={forms.formatDecrease(label)}
            onPress={() => applyStep(-1)}
          />
          <TextInput
            aria-label={label}
            accessibilityHint={errorMessage ?? hint}
            value={value}
            placeholder="–"
            placeholderTextColor={colors.textSecondary}
            onChangeText={onChange}
            keyboardType={getKeyboardType(rule)}
            returnKeyType="done"
            autoCorrect={false}
            selectTextOnFocus
            maxFontSizeMultiplier={2}
            style={[
              styles.input,
              isNarrow && styles.wideInput,
              { color: errorMessage ? colors.dangerText : colors.text },
            ]}
          />
          <Button
            variant="tonal"
            icon="add"
            accessibilityLabel={forms.formatIncrease(label)}
            onPress={() => applyStep(1)}
          />
        </Row>
      </Column>
      <FieldError message={errorMessage} />
    </Column>
  );
}

const styles = StyleSheet.create({
  stepper: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.sm + 2 },
  inline: { flexDirection: 'row', alignItems: 'center' },
  controls: { gap: 0 },
  input: {
    fontFamily: TEXT_STYLES.title.fontFamily,
    fontSize: TEXT_STYLES.title.fontSize,
    fontVariant: ['tabular-nums'],
    textAlign: 'center',
    width: 96,
    minHeight: TOUCH_SIZE.button,
    padding: 0,
  },
  wideInput: { flexGrow: 1 },
});
