import { useNowMs } from '@/infrastructure/clock';
import {
  getDeviceDate,
  getDeviceUtcOffsetSeconds,
  getNextOccurrenceMs,
  type TimeOfDay,
} from '@/infrastructure/local-time';
import { useDateFormats } from '@/localization/date-formats-context';
import { useCatalog } from '@/localization/messages-context';

export function useNextOccurrenceText(time: TimeOfDay): string {
  const { reminders: text } = useCatalog();
  const { formatTimeOfDay } = useDateFormats();
  const nowMs = useNowMs();
  const utcOffsetSeconds = getDeviceUtcOffsetSeconds(nowMs);
  const nextMs = getNextOccurrenceMs(time, { nowMs, utcOffsetSeconds });
  const isToday = getDeviceDate(nextMs) === getDeviceDate(nowMs);
  return (isToday ? text.formatNextToday : text.formatNextTomorrow)(formatTimeOfDay(time));
}
