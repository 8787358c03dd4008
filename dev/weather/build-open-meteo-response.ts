const HOUR_SECONDS = 3600;
const DAY_SECONDS = 24 * HOUR_SECONDS;
const CURRENT_INTERVAL_SECONDS = 900;
const DAY_INDEXES = [-1, 0, 1, 2, 3, 4, 5, 6, 7];

type Value = number | null;

/** One row as the service sends it: precipitation and radiation cover the preceding hour. */
export type HourlyRow = {
  temperature_2m: Value;
  wind_speed_10m: Value;
  precipitation: Value;
  shortwave_radiation: Value;
  is_day: Value;
};

export type DailyRow = {
  temperature_2m_max: Value;
  temperature_2m_min: Value;
  precipitation_sum: Value;
  wind_speed_10m_max: Value;
  shortwave_radiation_sum: Value;
};

export type CurrentValues = HourlyRow & { weather_code: Value };

/** `dayIndex` is −1 for yesterday and 0 for today. `hour` is local, from 0 to 23. */
export type RowTime = Readonly<{ dayIndex: number; hour: number }>;

export type ResponseOptions = Readonly<{
  nowMs: number;
  utcOffsetSeconds?: number;
  timezone?: string;
  /** Overrides the default row: 5 °C, 10 km/h, dry, no radiation, daylight from 08:00 to 16:00. */
  getHour?: (time: RowTime) => Partial<HourlyRow>;
  /** Overrides the values aggregated from the day's rows. */
  getDay?: (dayIndex: number) => Partial<DailyRow>;
  /** Overrides the values derived from the row of the current hour. */
  current?: Partial<CurrentValues>;
}>;

/** Builds the answer to the app's request: yesterday, today and seven more days, in Unix time. */
export function buildResponse(options: ResponseOptions) {
  const { nowMs, utcOffsetSeconds = 0, timezone = 'GMT', getHour, getDay } = options;
  const nowSeconds = nowMs / 1000;
  const midnightSeconds =
    floorToMultiple(nowSeconds + utcOffsetSeconds, DAY_SECONDS) - utcOffsetSeconds;

  const buildHourlyRow = (dayIndex: number, hour: number) => ({
    time: midnightSeconds + dayIndex * DAY_SECONDS + hour * HOUR_SECONDS,
    temperature_2m: 5,
    wind_speed_10m: 10,
    precipitation: 0,
    shortwave_radiation: 0,
    is_day: hour >= 8 && hour < 16 ? 1 : 0,
    ...getHour?.({ dayIndex, hour }),
  });
  const buildHourlyRows = (dayIndex: number) =>
    Array.from({ length: 24 }, (_, hour) => buildHourlyRow(dayIndex, hour));
  const buildDailyRow = (dayIndex: number) => ({
    time: midnightSeconds + dayIndex * DAY_SECONDS,
    ...aggregateRows(buildHourlyRows(dayIndex)),
    ...getDay?.(dayIndex),
  });

  const currentRow = buildHourlyRow(0, Math.floor((nowSeconds - midnightSeconds) / HOUR_SECONDS));
  return {
    latitude: 52.24,
    longitude: 0.42,
    utc_offset_seconds: utcOffsetSeconds,
    timezone,
    current: {
      ...currentRow,
      time: floorToMultiple(nowSeconds, CURRENT_INTERVAL_SECONDS),
      interval: CURRENT_INTERVAL_SECONDS,
      precipitation: ((currentRow.precipitation ?? 0) * CURRENT_INTERVAL_SECONDS) / HOUR_SECONDS,
      weather_code: 3,
      ...options.current,
    },
    hourly: convertToColumns(DAY_INDEXES.flatMap(buildHourlyRows)),
    daily: convertToColumns(DAY_INDEXES.map(buildDailyRow)),
  };
}

function aggregateRows(rows: readonly HourlyRow[]): DailyRow {
  const aggregateField = (
    field: keyof HourlyRow,
    combine: (first: number, second: number) => number,
  ) => {
    const values = rows.map((row) => row[field]).filter((value) => value !== null);
    return values.length > 0 ? values.reduce((result, value) => combine(result, value)) : null;
  };
  const addValues = (first: number, second: number) => first + second;
  const radiationWhPerM2 = aggregateField('shortwave_radiation', addValues);
  return {
    temperature_2m_max: aggregateField('temperature_2m', Math.max),
    temperature_2m_min: aggregateField('temperature_2m', Math.min),
    precipitation_sum: aggregateField('precipitation', addValues),
    wind_speed_10m_max: aggregateField('wind_speed_10m', Math.max),
    shortwave_radiation_sum:
      radiationWhPerM2 === null ? null : (radiationWhPerM2 * HOUR_SECONDS) / 1e6,
  };
}

function convertToColumns<Row extends object>(rows: readonly Row[]) {
  const fields = Object.keys(rows[0] ?? {}) as (keyof Row)[];
  const entries = fields.map((field) => [field, rows.map((row) => row[field])]);
  return Object.fromEntries(entries) as { [Field in keyof Row]: Row[Field][] };
}

function floorToMultiple(value: number, step: number): number {
  return Math.floor(value / step) * step;
}
