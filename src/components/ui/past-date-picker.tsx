import { useNowMs } from '@/infrastructure/clock';
import { getDeviceDate, type LocalDate } from '@/infrastructure/local-time';
import { useDateFormats } from '@/localization/date-formats-context';
import { useServices } from '@/services/services-context';

type PastDatePickerProps = Readonly<{
  label: string;
  value: LocalDate;
  onChange: (date: LocalDate) => void;
}>;

/** Picks today or an earlier date. */
export function PastDatePicker({ label, value, onChange }: PastDatePickerProps) {
  const { DateTimePicker } = useServices();
  const { formatDate } = useDateFormats();
  const nowMs = useNowMs();
  return (
    <DateTimePicker
      mode="date"
      accessibilityLabel={label}
      // Noon, because on the day of a DST change midnight may not exist.
      value={new Date(`${value}T12:00:00`)}
      valueText={formatDate(value)}
      maximumDate={new Date(`${getDeviceDate(nowMs)}T23:59:59`)}
      onChange={(date) => onChange(getDeviceDate(date.getTime()))}
    />
  );
}
