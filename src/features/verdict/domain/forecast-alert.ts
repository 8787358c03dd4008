import type { Horse } from '@/features/horses/domain/horse';
import type { ActiveWeather } from '@/features/weather/domain/active-weather';
import { findLowestTempC } from '@/features/weather/domain/forecast';
import type { UpcomingHour } from '@/features/weather/domain/upcoming-hours';
import { estimateTonightConditions } from '@/features/weather/domain/upcoming-periods';
import { groupIntoRuns } from '@/infrastructure/collections';

import { assessConditions, type Assessment } from './assess-conditions';
import { compareWeights } from './target-weight';

const LOOK_AHEAD_HOUR_COUNT = 12;
const MIN_RUN_HOUR_COUNT = 2;
const LARGE_DROP_C = 8;

export type ForecastAlert =
  | Readonly<{ kind: 'rain' | 'wind' | 'milder' | 'drier'; startMs: number }>
  | Readonly<{ kind: 'colder'; startMs: number; lowC: number }>
  | Readonly<{ kind: 'colder_tonight' | 'much_colder_tonight' | 'milder_tonight'; lowC: number }>;

type AlertInput = Readonly<{
  horse: Horse;
  weather: ActiveWeather;
  /** Starts with the current hour. */
  upcomingHours: readonly UpcomingHour[];
}>;

/** Describes the first lasting change of target weight in the next 12 hours, if there is one. */
export function findForecastAlert(input: AlertInput): ForecastAlert | null {
  const { horse, weather, upcomingHours } = input;
  const current = assessConditions(horse, weather.conditions);
  const hours = upcomingHours.slice(1, LOOK_AHEAD_HOUR_COUNT + 1).map((hour) => ({
    ...hour,
    assessment: hour.conditions && assessConditions(horse, hour.conditions),
  }));
  if (hours.filter(({ assessment }) => assessment).length < LOOK_AHEAD_HOUR_COUNT / 2) {
    return compareWithTonight(horse, weather, current);
  }

  const run = groupIntoRuns(
    hours,
    ({ assessment }) => assessment !== null && assessment.targetWeightG !== current.targetWeightG,
  ).find(({ key: isDifferent, items }) => isDifferent && items.length >= MIN_RUN_HOUR_COUNT);
  if (!run?.items[0].assessment) return null;

  const { startMs, assessment: upcoming } = run.items[0];
  const kind = classifyChange(current, upcoming);
  if (kind !== 'colder') return { kind, startMs };
  const lowC = findLowestTempC(run.items.flatMap(({ conditions }) => conditions ?? []));
  return { kind, startMs, lowC };
}

function classifyChange(current: Assessment, upcoming: Assessment) {
  const before = current.feelsLike;
  const after = upcoming.feelsLike;
  if (compareWeights(upcoming.targetWeightG, current.targetWeightG) < 0) {
    return before.isWet && !after.isWet && !after.isStabled ? 'drier' : 'milder';
  }
  if (after.isWet && !before.isWet) return 'rain';
  const isMostlyWind =
    after.windChillC - before.windChillC > (before.feelsLikeC - after.feelsLikeC) / 2;
  return isMostlyWind ? 'wind' : 'colder';
}

function compareWithTonight(
  horse: Horse,
  weather: ActiveWeather,
  current: Assessment,
): ForecastAlert | null {
  const tonight = estimateTonightConditions(weather);
  if (!tonight) return null;

  const lowC = tonight.tempC;
  const { targetWeightG } = assessConditions(horse, tonight);
  const weightChange = compareWeights(targetWeightG, current.targetWeightG);
  if (weightChange === 0) return null;
  if (weightChange < 0) return { kind: 'milder_tonight', lowC };
  const isLargeDrop = weather.conditions.tempC - lowC >= LARGE_DROP_C;
  return { kind: isLargeDrop ? 'much_colder_tonight' : 'colder_tonight', lowC };
}
