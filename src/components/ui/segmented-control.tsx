import { StyleSheet, View } from 'react-native';

import { RADIUS, SPACING } from '@/theme/metrics';
import { useColors } from '@/theme/use-colors';

import { ThemedText } from './themed-text';
import { Icon, type IconName } from './icon';
import { RadioOption } from './radio-option';

type SegmentedControlProps<Value> = Readonly<{
  label: string;
  options: readonly Readonly<{ value: Value; label: string; icon?: IconName }>[];
  value: Value | null | undefined;
  onChange: (value: Value) => void;
}>;

export function SegmentedControl<const Value>(props: SegmentedControlProps<Value>) {
  const colors = useColors();
  return (
    <View
      role="radiogroup"
      aria-label={props.label}
      style={[styles.track, { backgroundColor: colors.surfaceMuted }]}
    >
      {props.options.map(({ value, label, icon }) => {
        const isSelected = value === props.value;
        const color = isSelected ? 'text' : 'textSecondary';
        return (
          <RadioOption
            key={label}
            label={label}
            isSelected={isSelected}
            onSelect={() => props.onChange(value)}
            style={[
              styles.segment,
              { minWidth: `${Math.floor(90 / props.options.length)}%` },
              !isSelected && styles.unselected,
            ]}
          >
            {icon && <Icon name={icon} size={16} color={color} />}
            <ThemedText variant="labelStrong" color={color}>
              {label}
            </ThemedText>
          </RadioOption>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', flexWrap: 'wrap', borderRadius: RADIUS.control, padding: 3 },
  segment: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.xs,
    borderRadius: RADIUS.control - 3,
  },
  unselected: { backgroundColor: 'transparent' },
});
