import { secondsInDay } from 'date-fns/constants';
import { z } from 'zod';

/** Keeps every date derived from a response within four-digit years. */
const MAX_UNIX_TIME_SECONDS = Date.UTC(9000, 0, 1) / 1000;

const unixTimeSchema = z.int().min(0).max(MAX_UNIX_TIME_SECONDS);
const columnSchema = z.array(z.number().nullable());

const responseSchema = z.object({
  utc_offset_seconds: z.int().min(-secondsInDay).max(secondsInDay),
  current: z.object({
    time: unixTimeSchema,
    temperature_2m: z.number(),
    wind_speed_10m: z.number(),
    precipitation: z.number(),
    shortwave_radiation: z.number(),
  }),
  hourly: z
    .object({
      time: z.array(unixTimeSchema),
      temperature_2m: columnSchema,
      wind_speed_10m: columnSchema,
      precipitation: columnSchema,
      shortwave_radiation: columnSchema,
      is_day: z.array(z.literal([0, 1]).nullable()),
    })
    .refine(hasEqualColumnLengths),
  daily: z
    .object({
      time: z.array(unixTimeSchema),
      temperature_2m_max: columnSchema,
      temperature_2m_min: columnSchema,
      precipitation_sum: columnSchema,
      wind_speed_10m_max: columnSchema,
      shortwave_radiation_sum: columnSchema,
    })
    .refine(hasEqualColumnLengths),
});

export type OpenMeteoResponse = z.infer<typeof responseSchema>;

/** Throws if `body` is not a forecast response. The message names the field, never its value. */
export function parseOpenMeteoResponse(body: unknown): OpenMeteoResponse {
  const result = responseSchema.safeParse(body);
  if (result.success) return result.data;
  const path = ['body', ...(result.error.issues[0]?.path ?? [])].join('.');
  throw new Error(`Forecast response is invalid at ${path}`);
}

function hasEqualColumnLengths(columns: Record<string, readonly unknown[]>): boolean {
  return new Set(Object.values(columns).map(({ length }) => length)).size === 1;
}
