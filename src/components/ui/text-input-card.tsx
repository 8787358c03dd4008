import type { ReactNode } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';

import { SPACING, TOUCH_SIZE } from '@/theme/metrics';
import { TEXT_STYLES } from '@/theme/typography';
import { useColors } from '@/theme/use-colors';

import { ThemedText } from './themed-text';
import { Card } from './card';
import { FieldError } from './field-error';
import { Column, Row } from './layout';

type TextInputCardProps = Pick<TextInputProps, 'placeholder' | 'autoCapitalize' | 'keyboardType'> &
  Readonly<{
    label: string;
    leading?: ReactNode;
    value: string;
    errorMessage?: string;
    onChange: (text: string) => void;
  }>;

export function TextInputCard({
  label,
  leading,
  errorMessage,
  onChange,
  ...inputProps
}: TextInputCardProps) {
  const colors = useColors();
  return (
    <Card style={styles.card}>
      <Row gap="md">
        {leading}
        <Column isFlexible>
          <ThemedText variant="caption" color="textSecondary">
            {label}
          </ThemedText>
          <TextInput
            {...inputProps}
            aria-label={label}
            accessibilityHint={errorMessage}
            autoCorrect={false}
            returnKeyType="done"
            maxFontSizeMultiplier={2}
            placeholderTextColor={colors.textSecondary}
            selectionColor={colors.controlBorder}
            onChangeText={onChange}
            style={[
              styles.input,
              inputProps.value === '' && styles.placeholder,
              {
                color: colors.text,
                borderColor: errorMessage ? colors.dangerText : colors.divider,
              },
            ]}
          />
        </Column>
      </Row>
      <FieldError message={errorMessage} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.sm, paddingVertical: SPACING.md },
  input: {
    fontFamily: TEXT_STYLES.bodyStrong.fontFamily,
    fontSize: TEXT_STYLES.bodyStrong.fontSize,
    minHeight: TOUCH_SIZE.minimum,
    padding: 0,
    borderBottomWidth: 1,
  },
  placeholder: { fontFamily: TEXT_STYLES.body.fontFamily },
});
