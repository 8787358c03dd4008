import { millisecondsInDay } from 'date-fns/constants';

import {
  getDeviceDate,
  getDeviceUtcOffsetSeconds,
  shiftToLocal,
  type LocalDate,
  type TimeOfDay,
} from '@/infrastructure/local-time';
import type { DeviceLocale } from '@/services/services';

/** A weekday alone is ambiguous from a week away. */
const MAX_WEEKDAY_DISTANCE_MS = 6 * millisecondsInDay;

export type DateFormats = ReturnType<typeof createDateFormats>;

/** Every value is shifted to its local time and formatted as UTC; see local-time.ts. */
export function createDateFormats({ languageTag, uses24HourClock }: DeviceLocale) {
  // Constructing an Intl.DateTimeFormat is slow on Hermes, so each is created on first use.
  function createFormatter(options: Intl.DateTimeFormatOptions) {
    let format: Intl.DateTimeFormat | undefined;
    return (date: Date) => {
      format ??= new Intl.DateTimeFormat(languageTag, { ...options, timeZone: 'UTC' });
      return format.format(date);
    };
  }

  function createDateFormatter(options: Intl.DateTimeFormatOptions) {
    const format = createFormatter(options);
    return (date: LocalDate) => format(new Date(date));
  }

  const formatClockTime = createFormatter({
    hour: uses24HourClock ? '2-digit' : 'numeric',
    minute: '2-digit',
    ...(uses24HourClock !== null && { hourCycle: uses24HourClock ? 'h23' : 'h12' }),
  });
  const formatWeekday = createDateFormatter({ weekday: 'short' });
  const formatDayAndMonth = createDateFormatter({ day: 'numeric', month: 'short' });

  function formatTime(timeMs: number, utcOffsetSeconds: number): string {
    return formatClockTime(shiftToLocal(timeMs, utcOffsetSeconds));
  }

  /** Formats a stored instant on the device clock, adding the day when it is not today. */
  function formatTimestamp(timestamp: string, nowMs: number): string {
    const timeMs = Date.parse(timestamp);
    const time = formatTime(timeMs, getDeviceUtcOffsetSeconds(timeMs));
    const date = getDeviceDate(timeMs);
    if (date === getDeviceDate(nowMs)) return time;
    const isRecent = Math.abs(nowMs - timeMs) < MAX_WEEKDAY_DISTANCE_MS;
    return `${isRecent ? formatWeekday(date) : formatDayAndMonth(date)} ${time}`;
  }

  return {
    formatTime,
    formatTimestamp,
    formatTimeOfDay: (time: TimeOfDay) => formatClockTime(new Date(`2000-01-01T${time}:00Z`)),
    formatWeekday,
    formatWeekdayAndDay: createDateFormatter({ weekday: 'short', day: 'numeric' }),
    formatDate: createDateFormatter({ weekday: 'short', day: 'numeric', month: 'long' }),
    formatMonth: createDateFormatter({ month: 'long', year: 'numeric' }),
  };
}
