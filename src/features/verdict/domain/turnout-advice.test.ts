import * as fc from 'fast-check';

import type { Horse } from '@/features/horses/domain/horse';
import type { Rug } from '@/features/wardrobe/domain/rug';
import type { WeatherConditions } from '@/features/weather/domain/weather-conditions';
import { conditionsArbitrary, PROPERTY_OPTIONS, yardArbitrary } from '@test/arbitraries';
import { buildConditions, buildHorse, buildRug } from '@test/builders';
import { buildClock, buildUpcomingHours } from '@test/weather-builders';

import {
  computeYardTurnoutAdvice,
  findTurnoutWindow,
  getDefaultReturnTime,
  type TurnoutWindow,
} from './turnout-advice';

const START_TIME = '2025-01-10T07:00Z';

function getTimeMs(hour: number, minute = 0): number {
  return Date.UTC(2025, 0, 10, hour, minute);
}

function buildWindow(hours: Partial<WeatherConditions>[]): TurnoutWindow {
  return {
    startMs: getTimeMs(7),
    endMs: getTimeMs(7 + hours.length),
    hourlyConditions: hours.map(buildConditions),
  };
}

function computeAdvice(window: TurnoutWindow, overrides: Partial<Horse> = {}, rugs: Rug[] = []) {
  const horse = buildHorse(overrides);
  return computeYardTurnoutAdvice({ horses: [horse], rugs }, window).get(horse.id);
}

describe('getDefaultReturnTime', () => {
  it.each([
    ['00:00', '07:00'],
    ['05:00', '07:00'],
    ['05:01', '17:00'],
    ['15:00', '17:00'],
    ['15:01', '07:00'],
    ['23:59', '07:00'],
  ])('at %s in a yard at UTC+09:30 is %s', (time, expected) => {
    expect(getDefaultReturnTime(buildClock(`2025-01-10T${time}+09:30`, 34_200))).toBe(expected);
  });
});

describe('findTurnoutWindow', () => {
  const hours = buildUpcomingHours(START_TIME, [{ tempC: 1 }, { tempC: 2 }, { tempC: 3 }, null]);

  it.each([
    [9, 0, [1, 2]],
    [9, 30, [1, 2, 3]],
    [10, 0, [1, 2, 3]],
  ])('has the hours that start before %d h %d min', (hour, minute, expectedC) => {
    const endMs = getTimeMs(hour, minute);
    expect(findTurnoutWindow(hours, endMs)).toMatchObject({
      startMs: getTimeMs(7),
      endMs,
      hourlyConditions: expectedC.map((tempC) => ({ tempC })),
    });
  });

  it('is null when an hour of the window is missing', () => {
    expect(findTurnoutWindow(hours, getTimeMs(11))).toBeNull();
  });

  it('is null without upcoming hours', () => {
    expect(findTurnoutWindow([], getTimeMs(17))).toBeNull();
  });
});

describe('computeYardTurnoutAdvice', () => {
  it('lists the hours that are too cool or too warm', () => {
    const window = buildWindow([-6, -4, -1, 3, -1].map((tempC) => ({ tempC })));
    expect(computeAdvice(window)).toMatchObject({
      targetWeightG: 100,
      mismatches: [
        { kind: 'too_cool', isSlight: false, startMs: getTimeMs(7), endMs: getTimeMs(9) },
        { kind: 'too_warm', isSlight: true, startMs: getTimeMs(10), endMs: getTimeMs(11) },
      ],
    });
  });

  it('ends a mismatch at the return time', () => {
    const endMs = getTimeMs(8, 30);
    const window = { ...buildWindow([{ tempC: -1 }, { tempC: -4 }]), endMs };
    expect(computeAdvice(window)?.mismatches).toMatchObject([{ kind: 'too_cool', endMs }]);
  });

  it('reports mismatches for the named rug when it is heavier than the target', () => {
    const advice = computeAdvice(buildWindow([{ tempC: 0 }]), {}, [buildRug({ fillG: 200 })]);
    expect(advice).toMatchObject({ targetWeightG: 100, mismatches: [{ kind: 'too_warm' }] });
  });

  const laterRain = buildWindow([{ tempC: -4 }, { tempC: 2, raining: true }]);

  it('changes to a waterproof rug for rain later in the window', () => {
    const rugs = [buildRug({ id: 'stable', waterproof: false }), buildRug({ id: 'turnout' })];
    const rugState = { currentRugId: 'stable', currentRugWeightG: 200 };
    expect(computeAdvice(laterRain, rugState, rugs)).toMatchObject({
      action: 'change',
      advised: { rug: { id: 'turnout' } },
      requiresWaterproof: false,
    });
  });

  it.each([
    ['a weight is advised', {}, []],
    ['the worn rug is known only by weight', { currentRugWeightG: 200 }, [buildRug()]],
  ])('requires a waterproof rug for rain when %s', (_, rugState, rugs) => {
    expect(computeAdvice(laterRain, rugState, rugs)?.requiresWaterproof).toBe(true);
  });

  it.each([
    ['warns of cold rain before a mild afternoon', 4, 9, ['cold_rain']],
    ['does not warn of mild rain before a cold afternoon', 9, 4, []],
  ])('%s', (_, wetTempC, dryTempC, warnings) => {
    const window = buildWindow([{ tempC: wetTempC, raining: true }, { tempC: dryTempC }]);
    const advice = computeAdvice(window, { clip: 'none', breed: 'native_pony' });
    expect(advice).toMatchObject({ targetWeightG: null, warnings });
  });

  it('warns of mild air in the warmest hour under a filled rug', () => {
    const window = buildWindow([5, 5, 15].map((tempC) => ({ tempC })));
    const advice = computeAdvice(window, { clip: 'full', breed: 'thoroughbred_arab', bcs: 3 });
    expect(advice).toMatchObject({ targetWeightG: 100, warnings: ['mild_air'] });
  });

  it('reserves the rug that another horse wears', () => {
    const wearer = buildHorse({ id: 'wearer', currentRugId: 'rug-1', currentRugWeightG: 200 });
    const horses = [wearer, buildHorse({ id: 'colder', clip: 'hunter' })];
    const advice = computeYardTurnoutAdvice({ horses, rugs: [buildRug()] }, laterRain);
    expect(advice.get('colder')?.advised).toEqual({ weightG: 200, rug: null });
  });

  it('names no rug twice', () => {
    const hoursArbitrary = fc.array(conditionsArbitrary, { minLength: 1, maxLength: 14 });
    const property = fc.property(yardArbitrary, hoursArbitrary, (yard, hours) => {
      const advice = computeYardTurnoutAdvice(yard, buildWindow(hours));
      const rugIds = [...advice.values()].flatMap(({ advised }) => advised.rug?.id ?? []);
      expect(rugIds).toEqual([...new Set(rugIds)]);
    });
    fc.assert(property, PROPERTY_OPTIONS);
  });
});
