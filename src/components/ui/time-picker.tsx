import { lightFormat } from 'date-fns/lightFormat';

import { parseTimeOfDay, type TimeOfDay } from '@/infrastructure/local-time';
import { useDateFormats } from '@/localization/date-formats-context';
import { useServices } from '@/services/services-context';

type TimePickerProps = Readonly<{
  label: string;
  value: TimeOfDay;
  onChange: (time: TimeOfDay) => void;
}>;

export function TimePicker({ label, value, onChange }: TimePickerProps) {
  const { DateTimePicker } = useServices();
  const { formatTimeOfDay } = useDateFormats();
  const { hour, minute } = parseTimeOfDay(value);
  return (
    <DateTimePicker
      mode="time"
      accessibilityLabel={label}
      // A fixed date, because on the day of a DST change some times do not exist.
      value={new Date(2024, 0, 15, hour, minute)}
      valueText={formatTimeOfDay(value)}
      onChange={(date) => onChange(lightFormat(date, 'HH:mm'))}
    />
  );
}
