import {
  addLocalDays,
  getLocalDate,
  getLocalHour,
  getTimeMsAtHour,
  type LocalClock,
  type LocalDate,
} from '@/infrastructure/local-time';

export type Period = 'day' | 'night';

/** `startMs` is inclusive and `endMs` is exclusive. */
export type PeriodWindow = Readonly<{ startMs: number; endMs: number }>;

const DAY_START_HOUR = 8;
const NIGHT_START_HOUR = 18;

/** From this hour "tonight" is the coming night, and a stabled horse is assumed to be going out. */
export const MORNING_START_HOUR = 5;

export function getDayWindow(date: LocalDate, utcOffsetSeconds: number): PeriodWindow {
  return {
    startMs: getTimeMsAtHour(date, DAY_START_HOUR, utcOffsetSeconds),
    endMs: getTimeMsAtHour(date, NIGHT_START_HOUR, utcOffsetSeconds),
  };
}

/** Returns the night that starts on the evening of `date`. */
export function getNightWindow(date: LocalDate, utcOffsetSeconds: number): PeriodWindow {
  return {
    startMs: getTimeMsAtHour(date, NIGHT_START_HOUR, utcOffsetSeconds),
    endMs: getTimeMsAtHour(addLocalDays(date, 1), DAY_START_HOUR, utcOffsetSeconds),
  };
}

/** Returns the date on whose evening "tonight" starts or started. */
export function getTonightDate({ nowMs, utcOffsetSeconds }: LocalClock): LocalDate {
  const today = getLocalDate(nowMs, utcOffsetSeconds);
  const isBeforeMorning = getLocalHour(nowMs, utcOffsetSeconds) < MORNING_START_HOUR;
  return isBeforeMorning ? addLocalDays(today, -1) : today;
}

export function getTonightWindow(clock: LocalClock): PeriodWindow {
  return getNightWindow(getTonightDate(clock), clock.utcOffsetSeconds);
}

/** The period of a single instant: night from 18:00 to 05:00. */
export function getPeriodAt(timeMs: number, utcOffsetSeconds: number): Period {
  const hour = getLocalHour(timeMs, utcOffsetSeconds);
  return hour >= NIGHT_START_HOUR || hour < MORNING_START_HOUR ? 'night' : 'day';
}
