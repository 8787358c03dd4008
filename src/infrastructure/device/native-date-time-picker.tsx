import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { Platform } from 'react-native';

import { Button } from '@/components/ui/button';
import type { DateTimePickerProps } from '@/services/services';
import { useServices } from '@/services/services-context';
import { useColors } from '@/theme/use-colors';

/** iOS has an inline control. Android has only a dialog, which a button opens. */
export function NativeDateTimePicker(props: DateTimePickerProps) {
  const { mode, accessibilityLabel, value, valueText, maximumDate, onChange } = props;
  const { locale } = useServices();
  const colors = useColors();
  const pickerProps = {
    mode,
    value,
    maximumDate,
    onValueChange: (_event: unknown, date: Date) => onChange(date),
  };

  if (Platform.OS === 'ios') {
    return (
      <DateTimePicker
        {...pickerProps}
        display="compact"
        accentColor={colors.primary}
        accessibilityLabel={accessibilityLabel}
      />
    );
  }
  return (
    <Button
      variant="tonal"
      isCompact
      label={valueText}
      accessibilityLabel={`${accessibilityLabel}, ${valueText}`}
      onPress={() =>
        DateTimePickerAndroid.open({
          ...pickerProps,
          is24Hour: locale.uses24HourClock ?? undefined,
        })
      }
    />
  );
}
