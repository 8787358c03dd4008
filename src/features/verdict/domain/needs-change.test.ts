import { buildConditions, buildHorse } from '@test/builders';
import { buildClock } from '@test/weather-builders';

import { computeVerdict } from './compute-verdict';
import { needsChangeNow, needsChangeTonight } from './needs-change';

const horse = buildHorse();
const putOn = computeVerdict({ horse, conditions: buildConditions({ tempC: -4 }), rugs: [] });
const leave = computeVerdict({ horse, conditions: buildConditions({ tempC: 10 }), rugs: [] });

describe('needsChangeNow', () => {
  it('is false for leave', () => {
    expect(needsChangeNow(horse, leave, buildClock('2025-01-10T09:00Z'))).toBe(false);
  });

  it.each([
    ['2025-01-10T09:00Z', null, true],
    ['2025-01-10T16:59Z', '2025-01-10T17:00Z', false],
    ['2025-01-10T17:00Z', '2025-01-10T17:00Z', true],
  ])('at %s with a rug chosen until %s is %p', (time, rugChosenUntil, expected) => {
    expect(needsChangeNow({ ...horse, rugChosenUntil }, putOn, buildClock(time))).toBe(expected);
  });
});

describe('needsChangeTonight', () => {
  it('is false for leave', () => {
    expect(needsChangeTonight(horse, leave, buildClock('2025-01-10T16:00Z'))).toBe(false);
  });

  it.each([
    ['2025-01-10T16:00-05:00', null, true],
    ['2025-01-10T16:00-05:00', '2025-01-10T17:00-05:00', true],
    ['2025-01-10T16:00-05:00', '2025-01-11T07:00-05:00', false],
    ['2025-01-11T00:00-05:00', '2025-01-11T07:00-05:00', false],
    ['2025-01-11T05:00-05:00', '2025-01-11T07:00-05:00', true],
  ])('at %s with a rug chosen until %s is %p', (time, rugChosenUntil, expected) => {
    const clock = buildClock(time, -18_000);
    expect(needsChangeTonight({ ...horse, rugChosenUntil }, putOn, clock)).toBe(expected);
  });
});
