import * as fc from 'fast-check';

import type { ForecastDay } from '@/features/weather/domain/forecast';
import { PROPERTY_OPTIONS, temperatureArbitrary, yardArbitrary } from '@test/arbitraries';
import { buildHorse, buildRug } from '@test/builders';
import { buildForecast, buildForecastDay, buildHours } from '@test/weather-builders';

import { computeDayOutlook, computeWeek } from './compute-week';

const TODAY = '2025-01-10';
const yard = { horses: [buildHorse()], rugs: [] };

function buildDailyForecast(days: Partial<ForecastDay>[]) {
  return buildForecast({
    days: days.map((day, index) => buildForecastDay({ date: `2025-01-${10 + index}`, ...day })),
  });
}

describe('computeWeek', () => {
  it.each([
    [7, '2025-01-10', [10, 11, 12, 13, 14, 15, 16]],
    [8, '2025-01-10', [10, 11, 12, 13, 14, 15, 16]],
    [7, '2025-01-15', [15, 16]],
    [7, '2025-01-17', []],
  ])('for %d days from 10 January, on %s has the days %j', (dayCount, today, expectedDays) => {
    const forecast = buildDailyForecast(Array.from({ length: dayCount }, () => ({})));
    const dates = computeWeek(yard, forecast, today).map(({ date }) => date);
    expect(dates).toEqual(expectedDays.map((day) => `2025-01-${day}`));
  });

  it('names no rug twice in a period', () => {
    const dayArbitrary = fc.record({
      tMaxC: temperatureArbitrary,
      tMinC: temperatureArbitrary,
      precipSumMm: fc.constantFrom(0, 5),
    });
    const daysArbitrary = fc.array(dayArbitrary, { minLength: 1, maxLength: 7 });
    const property = fc.property(yardArbitrary, daysArbitrary, (randomYard, days) => {
      const week = computeWeek(randomYard, buildDailyForecast(days), TODAY);
      expect(week).toHaveLength(days.length);
      for (const { verdicts } of week.flatMap(({ day, night }) => [day, night])) {
        const rugIds = [...verdicts.values()].flatMap(({ rugId }) => rugId ?? []);
        expect(rugIds).toEqual([...new Set(rugIds)]);
      }
    });
    fc.assert(property, PROPERTY_OPTIONS);
  });
});

describe('computeDayOutlook', () => {
  const frost = buildDailyForecast([{ tMaxC: -3, tMinC: -4 }]);

  it('summarises the day and the night after it', () => {
    const rain = { precipMm: 1 };
    const overridesByIndex = {
      3: { tempC: -9 },
      14: { tempC: 12 },
      22: rain,
      23: rain,
      29: { tempC: 1 },
    };
    const hours = buildHours(`${TODAY}T00:00Z`, 48, {}, overridesByIndex);
    const outlook = computeDayOutlook(yard, buildForecast({ hours }), TODAY);
    expect(outlook).toMatchObject({ minC: 1, maxC: 12, isWet: true });
    expect(outlook?.day.verdicts.get('horse-1')?.targetWeightG).toBeNull();
    expect(outlook?.night.verdicts.get('horse-1')?.targetWeightG).toBe(200);
  });

  it('does not reserve a worn rug', () => {
    const wearer = buildHorse({ id: 'wearer', currentRugId: 'rug-1', currentRugWeightG: 200 });
    const horses = [wearer, buildHorse({ id: 'colder', clip: 'hunter' })];
    const verdicts = computeDayOutlook({ horses, rugs: [buildRug()] }, frost, TODAY)?.day.verdicts;
    expect(verdicts?.get('colder')?.rugId).toBe('rug-1');
    expect(verdicts?.get('wearer')).toMatchObject({ action: 'put_on', rugId: null });
  });

  it('allocates the day and the night separately', () => {
    const outlook = computeDayOutlook({ ...yard, rugs: [buildRug()] }, frost, TODAY);
    expect(outlook?.day.verdicts.get('horse-1')?.rugId).toBe('rug-1');
    expect(outlook?.night.verdicts.get('horse-1')?.rugId).toBe('rug-1');
  });

  it('applies wind and rain to a stabled horse only by day', () => {
    const stabledYard = { horses: [buildHorse({ isStabledAtNight: true })], rugs: [] };
    const storm = buildDailyForecast([{ tMaxC: 8, tMinC: 6, windMaxKmh: 50, precipSumMm: 9 }]);
    const outlook = computeDayOutlook(stabledYard, storm, TODAY);
    expect(outlook?.day.verdicts.get('horse-1')?.feelsLikeC).toBe(-6);
    expect(outlook?.night.verdicts.get('horse-1')?.feelsLikeC).toBe(6);
  });
});
