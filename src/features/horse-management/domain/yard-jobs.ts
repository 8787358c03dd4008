import type { Horse } from '@/features/horses/domain/horse';
import type { Yard } from '@/features/verdict/domain/allocate-rugs';
import type { Verdict } from '@/features/verdict/domain/compute-verdict';
import { computeYardVerdicts } from '@/features/verdict/domain/compute-yard-verdicts';
import { needsChangeNow, needsChangeTonight } from '@/features/verdict/domain/needs-change';
import { getCurrentChoice, type RugChoice } from '@/features/wardrobe/domain/rug-choice';
import type { ActiveWeather, WeatherContext } from '@/features/weather/domain/active-weather';
import { getTonightWindow } from '@/features/weather/domain/periods';
import { findTonightConditions } from '@/features/weather/domain/upcoming-periods';

export type ListPeriod = 'now' | 'tonight';

export type YardEntry = Readonly<{
  horse: Horse;
  current: RugChoice;
  /** Present only when the horse needs a change. */
  change?: Verdict;
}>;

export type YardJobs = Readonly<{
  toChange: readonly YardEntry[];
  toLeave: readonly YardEntry[];
  /** The time until which a rug recorded from this list is chosen to last. */
  untilMs: number | undefined;
}>;

type YardJobsInput = Readonly<{
  yard: Yard;
  period: ListPeriod;
  weather: ActiveWeather;
  context: WeatherContext;
}>;

export function listEntries({ horses, rugs }: Yard): YardEntry[] {
  return horses.map((horse) => ({ horse, current: getCurrentChoice(horse, rugs) }));
}

/** Returns null when there are no conditions for `period`. */
export function computeYardJobs({
  yard,
  period,
  weather,
  context,
}: YardJobsInput): YardJobs | null {
  const isTonight = period === 'tonight';
  const conditions = isTonight ? findTonightConditions(weather, context) : weather.conditions;
  if (!conditions) return null;

  const verdicts = computeYardVerdicts(yard, conditions);
  const needsChange = isTonight ? needsChangeTonight : needsChangeNow;
  const entries = listEntries(yard).map(({ horse, current }): YardEntry => {
    const verdict = verdicts.get(horse.id);
    const change = verdict && needsChange(horse, verdict, context.clock) ? verdict : undefined;
    return { horse, current, change };
  });
  return {
    toChange: entries.filter(({ change }) => change),
    toLeave: entries.filter(({ change }) => !change),
    untilMs: isTonight ? getTonightWindow(context.clock).endMs : undefined,
  };
}
