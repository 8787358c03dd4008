import { buildResponse } from '@dev/weather/build-open-meteo-response';
import * as fc from 'fast-check';
import { z } from 'zod';

import { forecastSchema, FORECAST_DAY_COUNT } from '../domain/forecast';
import { mapCurrentWeather, mapDailyRecords } from './open-meteo-mapping';
import { parseOpenMeteoResponse } from './open-meteo-response';

const NOW_MS = Date.parse('2025-01-10T12:20:00Z');
const PROPERTY_OPTIONS = { seed: 20_250_110, numRuns: 1000 };

// z.number() rejects NaN and infinities.
const currentWeatherSchema = z.object({
  tempC: z.number(),
  windKmh: z.number(),
  raining: z.boolean(),
  precipMm: z.number(),
  radiationWm2: z.number(),
  overnightLowC: z.number(),
  fetchedAt: z.iso.datetime(),
});
const dailyRecordsSchema = z
  .array(
    forecastSchema.shape.days.element.extend({
      utcOffsetSeconds: z.number(),
      hourlyRecords: forecastSchema.shape.hours,
    }),
  )
  .min(1)
  .max(FORECAST_DAY_COUNT);

type JsonContainer = Record<string, unknown>;

/** `selectors` choose a key at each depth. An undefined `value` deletes the last key. */
type Mutation = Readonly<{ selectors: readonly number[]; value: unknown }>;

const mutationArbitrary: fc.Arbitrary<Mutation> = fc.record({
  selectors: fc
    .array(fc.nat(), { minLength: 3, maxLength: 3 })
    .chain((selectors) =>
      fc.constantFrom(1, 2, 3, 3, 3, 3).map((depth) => selectors.slice(0, depth)),
    ),
  value: fc.oneof(
    fc.constantFrom(null, undefined, 0, -1, 1e12, 1e308, Infinity, NaN),
    fc.integer({ min: -90_000, max: 90_000 }),
    fc.integer({ min: NOW_MS / 1000 - 900_000, max: NOW_MS / 1000 + 900_000 }),
    fc.double(),
    fc.jsonValue({ maxDepth: 1 }),
  ),
});

function applyMutation(container: JsonContainer, { selectors, value }: Mutation): void {
  const [selector = 0, ...remainingSelectors] = selectors;
  const keys = Object.keys(container);
  const key = keys[selector % keys.length];
  if (key === undefined) return;
  const child = container[key];

  if (remainingSelectors.length > 0 && typeof child === 'object' && child !== null) {
    applyMutation(child as JsonContainer, { selectors: remainingSelectors, value });
  } else if (value === undefined) {
    delete container[key];
  } else {
    container[key] = structuredClone(value);
  }
}

/** Returns whether `mapBody` succeeded. Any error other than the adapter's own fails the test. */
function expectValidOrRejected(mapBody: () => unknown, schema: z.ZodType): boolean {
  let result: unknown;
  try {
    result = mapBody();
  } catch (error) {
    expect(error).toHaveProperty('message', expect.stringMatching(/^Forecast response /));
    return false;
  }
  expect(schema.safeParse(result).error).toBeUndefined();
  return true;
}

describe('parseOpenMeteoResponse', () => {
  it('rejects columns of different lengths', () => {
    const body = buildResponse({ nowMs: NOW_MS });
    body.hourly.temperature_2m.shift();

    expect(() => parseOpenMeteoResponse(body)).toThrow('invalid at body.hourly');
  });

  it('rejects a time outside the range of Date', () => {
    const body = buildResponse({ nowMs: NOW_MS });
    body.daily.time[3] = 1e13;

    expect(() => parseOpenMeteoResponse(body)).toThrow('invalid at body.daily.time.3');
  });

  it('accepts null in the current values that are not used', () => {
    const body = buildResponse({ nowMs: NOW_MS, current: { weather_code: null, is_day: null } });

    expect(parseOpenMeteoResponse(body).current.temperature_2m).toBe(5);
  });

  it('rejects arbitrary JSON', () => {
    fc.assert(
      fc.property(fc.jsonValue(), (body) => {
        expect(() => parseOpenMeteoResponse(body)).toThrow(/^Forecast response is invalid/);
      }),
      PROPERTY_OPTIONS,
    );
  });
});

describe('a response with arbitrary mutations', () => {
  it.each([
    [
      'current weather',
      (body: unknown) => mapCurrentWeather(parseOpenMeteoResponse(body), NOW_MS),
      currentWeatherSchema,
    ],
    [
      'daily records',
      (body: unknown) => mapDailyRecords(parseOpenMeteoResponse(body)),
      dailyRecordsSchema,
    ],
  ])('is rejected or yields %s with finite numbers and valid dates', (_, mapBody, schema) => {
    let acceptedCount = 0;

    fc.assert(
      fc.property(fc.array(mutationArbitrary, { minLength: 1, maxLength: 4 }), (mutations) => {
        const { utc_offset_seconds, current, hourly, daily } = buildResponse({ nowMs: NOW_MS });
        const body = { current, hourly, daily, utc_offset_seconds };
        mutations.forEach((mutation) => applyMutation(body, mutation));
        if (expectValidOrRejected(() => mapBody(body), schema)) acceptedCount += 1;
      }),
      PROPERTY_OPTIONS,
    );

    expect(acceptedCount).toBeGreaterThan(PROPERTY_OPTIONS.numRuns / 10);
  });
});
