import { millisecondsInDay, millisecondsInHour, millisecondsInMinute } from 'date-fns/constants';

// Local times are derived from a fixed UTC offset. The forecast service reports one offset for a
// whole response, and Hermes rejects some valid IANA time zone names.

/** A calendar date as `YYYY-MM-DD`. Sorts chronologically as text. */
export type LocalDate = string;

/** A time of day as `HH:mm`. */
export type TimeOfDay = string;

export type LocalClock = Readonly<{ nowMs: number; utcOffsetSeconds: number }>;

export function getDeviceUtcOffsetSeconds(timeMs: number): number {
  return 0 - new Date(timeMs).getTimezoneOffset() * 60;
}

/** Returns a Date whose UTC fields hold the local date and time at `utcOffsetSeconds`. */
export function shiftToLocal(timeMs: number, utcOffsetSeconds: number): Date {
  return new Date(timeMs + utcOffsetSeconds * 1000);
}

export function getLocalDate(timeMs: number, utcOffsetSeconds: number): LocalDate {
  return shiftToLocal(timeMs, utcOffsetSeconds).toISOString().slice(0, 10);
}

export function getDeviceDate(timeMs: number): LocalDate {
  return getLocalDate(timeMs, getDeviceUtcOffsetSeconds(timeMs));
}

export function getLocalHour(timeMs: number, utcOffsetSeconds: number): number {
  return shiftToLocal(timeMs, utcOffsetSeconds).getUTCHours();
}

/** Returns the instant at which the local clock reads `hour`:00 on `date`. */
export function getTimeMsAtHour(date: LocalDate, hour: number, utcOffsetSeconds: number): number {
  return Date.parse(date) + hour * millisecondsInHour - utcOffsetSeconds * 1000;
}

export function addLocalDays(date: LocalDate, dayCount: number): LocalDate {
  return getLocalDate(Date.parse(date) + dayCount * millisecondsInDay, 0);
}

export function parseTimeOfDay(time: TimeOfDay): { hour: number; minute: number } {
  return { hour: Number(time.slice(0, 2)), minute: Number(time.slice(3, 5)) };
}

/** Returns the first instant after `clock.nowMs` at which the local clock reads `time`. */
export function getNextOccurrenceMs(time: TimeOfDay, clock: LocalClock): number {
  const { hour, minute } = parseTimeOfDay(time);
  const today = getLocalDate(clock.nowMs, clock.utcOffsetSeconds);
  const todayMs =
    getTimeMsAtHour(today, hour, clock.utcOffsetSeconds) + minute * millisecondsInMinute;
  return todayMs > clock.nowMs ? todayMs : todayMs + millisecondsInDay;
}
