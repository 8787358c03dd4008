import { millisecondsInHour } from 'date-fns/constants';

import type { Horse } from '@/features/horses/domain/horse';
import { assessConditions } from '@/features/verdict/domain/assess-conditions';
import type { StandardWeightG } from '@/features/wardrobe/domain/rug-choice';
import type { UpcomingHour } from '@/features/weather/domain/upcoming-hours';
import { groupIntoRuns } from '@/infrastructure/collections';

export const CHART_HOUR_COUNT = 24;

const MIN_KNOWN_HOUR_COUNT = 6;

export type HourPoint = Readonly<{ index: number; startMs: number; feelsLikeC: number }>;

export type HourSpan = Readonly<{
  startIndex: number;
  hourCount: number;
  startMs: number;
  endMs: number;
}>;

export type WeightSpan = HourSpan & Readonly<{ weightG: StandardWeightG | 'unknown' }>;

export type HourlySeries = Readonly<{
  /** One list per run of consecutive known hours. */
  lines: readonly (readonly HourPoint[])[];
  weightSpans: readonly WeightSpan[];
  nightSpans: readonly HourSpan[];
  coldest: HourPoint;
  mildest: HourPoint;
}>;

export function hasEnoughHours(upcomingHours: readonly UpcomingHour[]): boolean {
  const knownHours = upcomingHours.slice(0, CHART_HOUR_COUNT).filter((hour) => hour.conditions);
  return knownHours.length >= MIN_KNOWN_HOUR_COUNT;
}

/** Requires hasEnoughHours(upcomingHours). */
export function computeHourlySeries(
  horse: Horse,
  upcomingHours: readonly UpcomingHour[],
): HourlySeries {
  const hours = upcomingHours.slice(0, CHART_HOUR_COUNT).map(({ startMs, conditions }, index) => ({
    index,
    startMs,
    isNight: conditions?.isDaytime === false,
    assessment: conditions && assessConditions(horse, conditions),
  }));

  const lines = groupIntoRuns(hours, ({ assessment }) => assessment !== null)
    .filter(({ key: isKnown }) => isKnown)
    .map(({ items }) =>
      items.flatMap(({ index, startMs, assessment }) =>
        assessment ? { index, startMs, feelsLikeC: assessment.feelsLike.feelsLikeC } : [],
      ),
    );
  const points = lines.flat();

  return {
    lines,
    weightSpans: groupIntoRuns(hours, ({ assessment }) =>
      assessment ? assessment.targetWeightG : 'unknown',
    ).map(({ key, items }) => ({ ...createSpan(items[0], items.length), weightG: key })),
    nightSpans: groupIntoRuns(hours, ({ isNight }) => isNight)
      .filter(({ key: isNight }) => isNight)
      .map(({ items }) => createSpan(items[0], items.length)),
    coldest: points.reduce((best, point) => (point.feelsLikeC < best.feelsLikeC ? point : best)),
    mildest: points.reduce((best, point) => (point.feelsLikeC > best.feelsLikeC ? point : best)),
  };
}

function createSpan(first: { index: number; startMs: number }, hourCount: number): HourSpan {
  return {
    startIndex: first.index,
    hourCount,
    startMs: first.startMs,
    endMs: first.startMs + hourCount * millisecondsInHour,
  };
}
