import { millisecondsInHour } from 'date-fns/constants';

import { getStandardWeightG, type StandardWeightG } from '@/features/wardrobe/domain/rug-choice';
import { findLowestTempC } from '@/features/weather/domain/forecast';
import type { UpcomingHour } from '@/features/weather/domain/upcoming-hours';
import type { WeatherConditions } from '@/features/weather/domain/weather-conditions';
import { groupIntoRuns } from '@/infrastructure/collections';
import { getNextOccurrenceMs, type LocalClock, type TimeOfDay } from '@/infrastructure/local-time';

import { allocateRugs, type Yard } from './allocate-rugs';
import { assessConditions } from './assess-conditions';
import { computeFitErrorC, computeTurnoutPlan, type TurnoutPlan } from './compute-turnout-plan';
import { decideAction, isKnownOnlyByWeight, type Decision } from './decide-action';
import { listWarnings, type Warning } from './warnings';

const MORNING_RETURN_TIME = '07:00';
const EVENING_RETURN_TIME = '17:00';
const MIN_TURNOUT_MS = 2 * millisecondsInHour;
const SLIGHT_ERROR_C = 2;

/** Consecutive hours from the current one until the return time. */
export type TurnoutWindow = Readonly<{
  startMs: number;
  endMs: number;
  hourlyConditions: readonly WeatherConditions[];
}>;

export type MismatchInterval = Readonly<{
  kind: 'too_cool' | 'too_warm';
  isSlight: boolean;
  startMs: number;
  endMs: number;
}>;

export type TurnoutAdvice = Decision &
  Readonly<{
    targetWeightG: StandardWeightG;
    requiresWaterproof: boolean;
    mismatches: readonly MismatchInterval[];
    warnings: readonly Warning[];
  }>;

/** The next 07:00 or 17:00 that is at least two hours away. */
export function getDefaultReturnTime(clock: LocalClock): TimeOfDay {
  // getNextOccurrenceMs excludes its own instant, so 1 ms is subtracted to include exactly 2 hours.
  const earliestClock = { ...clock, nowMs: clock.nowMs + MIN_TURNOUT_MS - 1 };
  const morningMs = getNextOccurrenceMs(MORNING_RETURN_TIME, earliestClock);
  const eveningMs = getNextOccurrenceMs(EVENING_RETURN_TIME, earliestClock);
  return morningMs < eveningMs ? MORNING_RETURN_TIME : EVENING_RETURN_TIME;
}

/** Returns null unless every hour before `endMs` has conditions. */
export function findTurnoutWindow(
  upcomingHours: readonly UpcomingHour[],
  endMs: number,
): TurnoutWindow | null {
  const hours = upcomingHours.filter(({ startMs }) => startMs < endMs);
  const hourlyConditions = hours.flatMap(({ conditions }) => conditions ?? []);
  if (!hours[0] || hourlyConditions.length < hours.length) return null;
  return { startMs: hours[0].startMs, endMs, hourlyConditions };
}

/** Returns each horse's plan, with a rug from the wardrobe where one matches, by horse id. */
export function computeYardTurnoutAdvice(
  yard: Yard,
  window: TurnoutWindow,
): ReadonlyMap<string, TurnoutAdvice> {
  const { hourlyConditions } = window;

  return allocateRugs(yard, {
    getDeficitC: (horse) =>
      Math.max(...hourlyConditions.map((hour) => assessConditions(horse, hour).deficitC)),
    decideForHorse: (horse, rugs) => {
      const plan = computeTurnoutPlan({ horse, hourlyConditions });
      const { targetWeightG, isWet } = plan;
      const decision = decideAction({ horse, targetWeightG, isWet, rugs });
      const { advised } = decision;
      const deficitC = Math.max(...plan.hourlyAssessments.map((hour) => hour.deficitC));
      const airTempC = findWarningAirTempC(plan, window);
      return {
        ...decision,
        targetWeightG,
        requiresWaterproof: isWet && targetWeightG !== null && isKnownOnlyByWeight(horse, decision),
        mismatches: listMismatches(plan, getStandardWeightG(advised.weightG), window),
        warnings: listWarnings({ horse, advised, targetWeightG, deficitC, airTempC, isWet }),
      };
    },
  });
}

/** The worst hour for a warning: the coldest wet one without a rug, otherwise the warmest. */
function findWarningAirTempC(plan: TurnoutPlan, { hourlyConditions }: TurnoutWindow): number {
  if (plan.targetWeightG === null && plan.isWet) {
    return findLowestTempC(
      hourlyConditions.filter((_, index) => plan.hourlyAssessments[index]?.feelsLike.isWet),
    );
  }
  return Math.max(...hourlyConditions.map(({ tempC }) => tempC));
}

/** `weightG` is that of the advised rug, which can be a band away from the plan's target. */
function listMismatches(
  plan: TurnoutPlan,
  weightG: StandardWeightG,
  window: TurnoutWindow,
): MismatchInterval[] {
  const hours = plan.hourlyAssessments.map((assessment, index) => ({
    startMs: window.startMs + index * millisecondsInHour,
    errorC: computeFitErrorC(weightG, assessment),
  }));
  return groupIntoRuns(hours, ({ errorC }) => Math.sign(errorC))
    .filter(({ key }) => key !== 0)
    .map(({ key, items }) => ({
      kind: key > 0 ? 'too_cool' : 'too_warm',
      isSlight: items.every(({ errorC }) => Math.abs(errorC) <= SLIGHT_ERROR_C),
      startMs: items[0].startMs,
      endMs: Math.min(window.endMs, items[0].startMs + items.length * millisecondsInHour),
    }));
}
