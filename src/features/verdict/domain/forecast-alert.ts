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

type WeatherChange =
  | Readonly<{ kind: 'rain' | 'wind' | 'milder' | 'drier'; startMs: number }>
  | Readonly<{ kind: 'colder'; startMs: number; lowC: number }>
  | Readonly<{ kind: 'colder_tonight' | 'much_colder_tonight' | 'milder_tonight'; lowC: number }>;

export type ForecastAlert = WeatherChange &
  Readonly<{
    /** A later change that needs a heavier rug than now, when the first needs a lighter one. */
    reversal?: WeatherChange;
  }>;

type AssessedHour = UpcomingHour & Readonly<{ assessment: Assessment | null }>;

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

  const change = findChange(hours, current, (weightChange) => weightChange !== 0);
  const heavierChange = findChange(hours, current, (weightChange) => weightChange > 0);
  const isLighter = change?.kind === 'milder' || change?.kind === 'drier';
  return isLighter && heavierChange ? { ...change, reversal: heavierChange } : change;
}

/** Describes the first run of hours whose change of target weight satisfies `isRelevant`. */
function findChange(
  hours: readonly AssessedHour[],
  current: Assessment,
  isRelevant: (weightChange: number) => boolean,
): WeatherChange | null {
  const run = groupIntoRuns(
    hours,
    ({ assessment }) =>
      assessment !== null &&
      isRelevant(compareWeights(assessment.targetWeightG, current.targetWeightG)),
  ).find(({ key: isMatch, items }) => isMatch && items.length >= MIN_RUN_HOUR_COUNT);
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
