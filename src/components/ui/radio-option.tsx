import type { ReactNode } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { RADIUS, TOUCH_SIZE } from '@/theme/metrics';
import { useColors } from '@/theme/use-colors';

import { playSelectionHaptic } from './haptics';
import { Touchable } from './touchable';

type RadioOptionProps = Readonly<{
  label: string;
  isSelected: boolean;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
  onSelect: () => void;
}>;

/** One option of a single choice. The selected one has an outline. */
export function RadioOption({ label, isSelected, style, children, onSelect }: RadioOptionProps) {
  const colors = useColors();
  return (
    <Touchable
      role="radio"
      aria-label={label}
      aria-checked={isSelected}
      onPress={() => {
        playSelectionHaptic();
        onSelect();
      }}
      style={[
        styles.option,
        {
          backgroundColor: colors.surface,
          borderColor: isSelected ? colors.primary : 'transparent',
        },
        style,
      ]}
    >
      {children}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  option: { minHeight: TOUCH_SIZE.minimum, borderWidth: 2, borderRadius: RADIUS.control },
});
