import { StyleSheet, View } from 'react-native';

import { RADIUS, SPACING, TOUCH_SIZE } from '@/theme/metrics';
import { useColors } from '@/theme/use-colors';

import { Card } from './card';
import { RadioOption } from './radio-option';
import { Section } from './section';

type SwatchPickerProps<Value> = Readonly<{
  label: string;
  options: readonly Readonly<{ value: Value; label: string; color: string }>[];
  value: Value;
  onChange: (value: Value) => void;
}>;

export function SwatchPicker<Value>({ label, options, value, onChange }: SwatchPickerProps<Value>) {
  const colors = useColors();
  const selectedLabel = options.find((option) => option.value === value)?.label;
  return (
    <Section title={`${label} · ${selectedLabel}`}>
      <Card role="radiogroup" aria-label={label} style={styles.grid}>
        {options.map((option) => (
          <View key={option.label} style={styles.cell}>
            <RadioOption
              label={option.label}
              isSelected={option.value === value}
              onSelect={() => onChange(option.value)}
              style={styles.option}
            >
              <View
                style={[
                  styles.swatch,
                  { backgroundColor: option.color, borderColor: colors.controlBorder },
                ]}
              />
            </RadioOption>
          </View>
        ))}
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: 0, padding: SPACING.sm },
  cell: { width: '16.6%', alignItems: 'center', paddingVertical: SPACING.xs },
  option: { width: TOUCH_SIZE.minimum, padding: 3, borderRadius: RADIUS.capsule },
  swatch: { flex: 1, borderRadius: RADIUS.capsule, borderWidth: StyleSheet.hairlineWidth },
});
