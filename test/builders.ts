import type { Horse } from '@/features/horses/domain/horse';
import type { LogEntry } from '@/features/log/domain/log-entry';
import type { Reminder } from '@/features/reminders/domain/reminder';
import type { Rug } from '@/features/wardrobe/domain/rug';
import type { WeatherConditions } from '@/features/weather/domain/weather-conditions';

/** By default the comfort range is 5 to 20 °C, with no shelter and no rug. */
export function buildHorse(overrides: Partial<Horse> = {}): Horse {
  return {
    id: 'horse-1',
    name: 'Bramble',
    clip: 'blanket',
    breed: 'warmblood',
    coatColor: 'bay',
    ageYears: 10,
    ageEnteredAt: '2025-01-01T09:00:00.000Z',
    bcs: 5,
    shelter: 'none',
    isStabledAtNight: false,
    currentRugWeightG: null,
    currentRugId: null,
    rugChangedAt: null,
    rugChosenUntil: null,
    comfortOffsetC: 0,
    offsetResetCount: 0,
    createdAt: '2025-01-01T09:00:00.000Z',
    ...overrides,
  };
}

export function buildRug(overrides: Partial<Rug> = {}): Rug {
  return {
    id: 'rug-1',
    name: 'Navy turnout',
    fillG: 200,
    waterproof: true,
    neckCover: false,
    color: 'navy',
    horseId: null,
    ...overrides,
  };
}

/** By default calm, dry and sunless, so feels-like equals `tempC`. */
export function buildConditions(overrides: Partial<WeatherConditions> = {}): WeatherConditions {
  return {
    tempC: 10,
    windKmh: 0,
    raining: false,
    precipMm: 0,
    sun: 'none',
    radiationWm2: null,
    isDaytime: true,
    period: 'day',
    ...overrides,
  };
}

export function buildLogEntry(overrides: Partial<LogEntry> = {}): LogEntry {
  return {
    id: 'entry-1',
    horseId: 'horse-1',
    date: '2025-01-09',
    rugId: null,
    rugName: null,
    rugColor: null,
    rugWeightG: 100,
    feelsLikeC: 1,
    feedback: 'fine',
    offsetResetCount: 0,
    ...overrides,
  };
}

export function buildReminder(overrides: Partial<Reminder> = {}): Reminder {
  const id = overrides.id ?? 'reminder-1';
  return {
    id,
    horseId: 'horse-1',
    type: 'flip',
    timeLocal: '17:00',
    enabled: true,
    notificationId: id,
    ...overrides,
  };
}
