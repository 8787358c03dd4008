import type { Horse } from '@/features/horses/domain/horse';
import type { WeatherConditions } from '@/features/weather/domain/weather-conditions';
import { buildConditions, buildHorse } from '@test/builders';

import { assessConditions } from './assess-conditions';
import { listReasons } from './reasons';

function listReasonsFor(weather: Partial<WeatherConditions>, overrides: Partial<Horse> = {}) {
  const horse = buildHorse(overrides);
  return listReasons(horse, assessConditions(horse, buildConditions(weather)));
}

describe('listReasons', () => {
  it.each([
    [4.5, { kind: 'below_comfort', deficitC: 0.5 }],
    [5, { kind: 'within_comfort' }],
    [20, { kind: 'within_comfort' }],
    [20.1, { kind: 'above_comfort' }],
  ])('compares a calm %d °C with the comfort range of 5 to 20 °C', (tempC, expected) => {
    expect(listReasonsFor({ tempC })).toEqual([expected]);
  });

  it('follows the comparison with wind, wet, shelter and the learned offset', () => {
    const reasons = listReasonsFor(
      { tempC: 5, windKmh: 21, raining: true },
      { shelter: 'built', comfortOffsetC: 1.5 },
    );
    expect(reasons).toEqual([
      { kind: 'below_comfort', deficitC: 6.5 },
      { kind: 'wind', deltaC: -2 },
      { kind: 'wet', deltaC: -3 },
      { kind: 'shelter', deltaC: 5 },
      { kind: 'learned_offset', deltaC: 1.5 },
    ]);
  });

  it('lists sun that was counted', () => {
    expect(listReasonsFor({ sun: 'some' })).toContainEqual({ kind: 'sun', deltaC: 2 });
  });

  it('says why reported sun was not counted', () => {
    const reasons = listReasonsFor({ sun: 'bright', windKmh: 20 });
    expect(reasons).toContainEqual({ kind: 'sun_excluded', cause: 'wind' });
  });

  it('omits sun when none is reported', () => {
    expect(listReasonsFor({ isDaytime: false })).toEqual([{ kind: 'within_comfort' }]);
  });

  it('omits effects that would be displayed as 0°', () => {
    const reasons = listReasonsFor({ windKmh: 5.1, radiationWm2: 4 }, { shelter: 'natural' });
    expect(reasons).toEqual([{ kind: 'within_comfort' }]);
  });

  it('replaces wind, wet and shelter with the stable at night', () => {
    const reasons = listReasonsFor(
      { windKmh: 40, raining: true, period: 'night' },
      { isStabledAtNight: true, shelter: 'natural' },
    );
    expect(reasons).toEqual([{ kind: 'within_comfort' }, { kind: 'stabled' }]);
  });
});
