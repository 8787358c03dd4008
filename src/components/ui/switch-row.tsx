import { Switch } from 'react-native';

import { useColors } from '@/theme/use-colors';

import { playSelectionHaptic } from './haptics';
import { ListRow } from './list-row';

type ToggleProps = Readonly<{ label: string; value: boolean; onChange: (value: boolean) => void }>;

export function Toggle({ label, value, onChange }: ToggleProps) {
  const colors = useColors();
  return (
    <Switch
      // Unlike View, the native switch does not read aria-label.
      accessibilityLabel={label}
      value={value}
      hitSlop={12}
      trackColor={{ false: colors.controlBorder, true: colors.switchTrack }}
      thumbColor={colors.switchThumb}
      onValueChange={(nextValue) => {
        playSelectionHaptic();
        onChange(nextValue);
      }}
    />
  );
}

export function SwitchRow({ hint, ...toggleProps }: ToggleProps & Readonly<{ hint?: string }>) {
  return (
    <ListRow title={toggleProps.label} subtitle={hint} trailing={<Toggle {...toggleProps} />} />
  );
}
