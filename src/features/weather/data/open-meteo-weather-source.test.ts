import { once } from 'node:events';
import type { ServerResponse } from 'node:http';

import { buildResponse, type ResponseOptions } from '@dev/weather/build-open-meteo-response';
import {
  createJsonHandler,
  createTextHandler,
  startForecastServer,
  type ForecastServer,
} from '@test/forecast-server';

import type { DailyRecord, WeatherSource } from '../domain/weather-source';
import { createOpenMeteoWeatherSource } from './open-meteo-weather-source';

const NOW_MS = Date.parse('2025-01-10T12:20:00Z');
const LAT = 52.24;
const LON = 0.41;

let server: ForecastServer;
let source: WeatherSource;

beforeEach(async () => {
  jest.useFakeTimers({ now: NOW_MS, doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'] });
  server = await startForecastServer(createJsonHandler(buildResponse({ nowMs: NOW_MS })));
  source = createOpenMeteoWeatherSource({ url: server.url });
});

afterEach(async () => {
  await server.close();
  jest.useRealTimers();
});

function serveForecast(options: Partial<ResponseOptions>): void {
  server.setHandler(createJsonHandler(buildResponse({ nowMs: NOW_MS, ...options })));
}

/** Resolves to the response of the next request, which the test then writes. */
function interceptNextRequest(): Promise<ServerResponse> {
  return new Promise((resolve) => server.setHandler(resolve));
}

function getHourStarts(record: DailyRecord | undefined): string[] {
  return (record?.hourlyRecords ?? []).map(({ startMs }) => new Date(startMs).toISOString());
}

function getDaysOfMonth(records: readonly DailyRecord[]): number[] {
  return records.map(({ date }) => Number(date.slice(8)));
}

describe('request', () => {
  it('sends exactly the forecast parameters, with rounded coordinates', async () => {
    await source.getCurrent(52.244_91, -0.407_63);

    expect(server.requests.map(({ searchParams }) => [...searchParams])).toEqual([
      [
        ['latitude', '52.24'],
        ['longitude', '-0.41'],
        [
          'current',
          'temperature_2m,wind_speed_10m,precipitation,weather_code,shortwave_radiation,is_day',
        ],
        ['hourly', 'temperature_2m,wind_speed_10m,precipitation,shortwave_radiation,is_day'],
        [
          'daily',
          'temperature_2m_max,temperature_2m_min,precipitation_sum,wind_speed_10m_max,shortwave_radiation_sum',
        ],
        ['timezone', 'auto'],
        ['timeformat', 'unixtime'],
        ['past_days', '1'],
        ['forecast_days', '8'],
      ],
    ]);
  });

  it('keeps the query string of url', async () => {
    const url = `${server.url}?apikey=a%2Bb`;

    await createOpenMeteoWeatherSource({ url }).getCurrent(LAT, LON);

    expect(server.requests[0]?.search).toMatch(/^\?apikey=a%2Bb&latitude=52\.24&/);
  });

  it('is shared by concurrent calls whose rounded coordinates are equal', async () => {
    await Promise.all([source.getCurrent(52.241, LON), source.getDaily(52.239, LON)]);

    expect(server.requests).toHaveLength(1);
  });

  it('is not shared by calls for different coordinates', async () => {
    await Promise.all([source.getCurrent(LAT, LON), source.getDaily(LAT, -LON)]);

    expect(server.requests).toHaveLength(2);
  });

  it('is sent again by a call after a success', async () => {
    await source.getCurrent(LAT, LON);
    serveForecast({ current: { temperature_2m: 9 } });

    await expect(source.getCurrent(LAT, LON)).resolves.toMatchObject({ tempC: 9 });
  });

  it('is sent again by a call after a failure', async () => {
    server.setHandler(createJsonHandler({}, 500));
    await expect(source.getCurrent(LAT, LON)).rejects.toThrow('HTTP 500');
    serveForecast({});

    await expect(source.getCurrent(LAT, LON)).resolves.toMatchObject({ tempC: 5 });
  });
});

describe('getCurrent', () => {
  it('maps a full response', async () => {
    serveForecast({
      current: {
        temperature_2m: 3.4,
        wind_speed_10m: 21.6,
        precipitation: 0.2,
        shortwave_radiation: 85,
      },
      getHour: ({ hour }) => ({ precipitation: hour / 10, temperature_2m: hour === 3 ? -2 : 5 }),
    });

    await expect(source.getCurrent(LAT, LON)).resolves.toEqual({
      tempC: 3.4,
      windKmh: 21.6,
      raining: true,
      precipMm: 1.2,
      radiationWm2: 85,
      overnightLowC: -2,
      fetchedAt: '2025-01-10T12:20:00.000Z',
    });
  });

  it('sets fetchedAt to the device time at which the response arrived', async () => {
    const interception = interceptNextRequest();
    const result = source.getCurrent(LAT, LON);
    const response = await interception;
    jest.advanceTimersByTime(9_999);
    response.end(JSON.stringify(buildResponse({ nowMs: NOW_MS })));

    await expect(result).resolves.toMatchObject({ fetchedAt: '2025-01-10T12:20:09.999Z' });
  });

  it.each([
    [0.09, false],
    [0.1, true],
  ])('maps %d mm under a drizzle code to raining: %s', async (precipitation, raining) => {
    serveForecast({ current: { precipitation, weather_code: 51 } });

    await expect(source.getCurrent(LAT, LON)).resolves.toMatchObject({ raining });
  });

  it.each(['temperature_2m', 'wind_speed_10m', 'precipitation', 'shortwave_radiation'])(
    'rejects a null current.%s',
    async (field) => {
      serveForecast({ current: { [field]: null } });

      await expect(source.getCurrent(LAT, LON)).rejects.toThrow(`body.current.${field}`);
    },
  );

  it('rejects a null precipitation for the last hour', async () => {
    serveForecast({ getHour: ({ hour }) => (hour === 12 ? { precipitation: null } : {}) });

    await expect(source.getCurrent(LAT, LON)).rejects.toThrow('hourly.precipitation');
  });
});

describe('overnightLowC', () => {
  it('is the minimum of the hours from 18:00 to 08:00', async () => {
    const temperatures: Record<string, number> = { '0,17': -8, '1,7': -3, '1,8': -9 };
    serveForecast({
      getHour: ({ dayIndex, hour }) => ({
        temperature_2m: temperatures[`${dayIndex},${hour}`] ?? 5,
      }),
    });

    await expect(source.getCurrent(LAT, LON)).resolves.toMatchObject({ overnightLowC: -3 });
  });

  it.each([
    ['04:59', -1],
    ['05:00', 0],
  ])('at %s local time refers to the night that starts on day %d', async (time, nightIndex) => {
    serveForecast({
      nowMs: Date.parse(`2025-01-10T${time}-05:00`),
      utcOffsetSeconds: -5 * 3600,
      getHour: ({ dayIndex, hour }) => (hour === 23 ? { temperature_2m: dayIndex } : {}),
    });

    await expect(source.getCurrent(LAT, LON)).resolves.toMatchObject({ overnightLowC: nightIndex });
  });

  it('does not read a null temperature as 0', async () => {
    serveForecast({ getHour: ({ hour }) => (hour === 2 ? { temperature_2m: null } : {}) });

    await expect(source.getCurrent(LAT, LON)).resolves.toMatchObject({ overnightLowC: 5 });
  });

  it.each([
    ['12:00', -11],
    ['04:00', -10],
  ])('at %s falls back to the morning minimum when most hours are null', async (time, lowC) => {
    serveForecast({
      nowMs: Date.parse(`2025-01-10T${time}Z`),
      current: { temperature_2m: 5 },
      getHour: ({ hour }) => (hour < 8 ? { temperature_2m: null } : {}),
      getDay: (dayIndex) => ({ temperature_2m_min: -10 - dayIndex, precipitation_sum: null }),
    });

    await expect(source.getCurrent(LAT, LON)).resolves.toMatchObject({ overnightLowC: lowC });
  });

  it('fails the call when the morning minimum is also null', async () => {
    serveForecast({ getHour: ({ dayIndex }) => (dayIndex === 1 ? { temperature_2m: null } : {}) });

    await expect(source.getCurrent(LAT, LON)).rejects.toThrow('daily.temperature_2m_min');
  });
});

describe('getDaily', () => {
  it('maps seven days, starting today', async () => {
    serveForecast({
      getDay: (dayIndex) => ({
        temperature_2m_max: 10 + dayIndex,
        temperature_2m_min: -10 + dayIndex,
        precipitation_sum: 20 + dayIndex,
        wind_speed_10m_max: 30 + dayIndex,
        shortwave_radiation_sum: 1 + dayIndex,
      }),
    });

    await expect(source.getDaily(LAT, LON)).resolves.toEqual(
      [0, 1, 2, 3, 4, 5, 6].map((dayIndex) => ({
        date: `2025-01-1${dayIndex}`,
        tMaxC: 10 + dayIndex,
        tMinC: -10 + dayIndex,
        precipSumMm: 20 + dayIndex,
        windMaxKmh: 30 + dayIndex,
        radiationSumMJ: 1 + dayIndex,
        utcOffsetSeconds: 0,
        hourlyRecords: expect.any(Array),
      })),
    );
  });

  it('starts at the date of the response when the device clock is wrong', async () => {
    jest.setSystemTime(Date.parse('2024-06-01T00:00Z'));

    expect(getDaysOfMonth(await source.getDaily(LAT, LON))).toEqual([10, 11, 12, 13, 14, 15, 16]);
  });

  it('takes the precipitation and radiation of an hour from the following row', async () => {
    serveForecast({
      getHour: ({ hour }) => ({
        temperature_2m: hour,
        wind_speed_10m: hour * 2,
        precipitation: hour / 10,
        shortwave_radiation: hour * 10,
      }),
    });

    const [today] = await source.getDaily(LAT, LON);

    expect(today?.hourlyRecords).toContainEqual({
      startMs: Date.parse('2025-01-10T15:00Z'),
      tempC: 15,
      windKmh: 30,
      precipMm: 1.6,
      radiationWm2: 160,
      isDaytime: true,
    });
  });

  it('omits an hour whose following row is absent', async () => {
    const body = buildResponse({ nowMs: NOW_MS });
    const rowIndex = body.hourly.time.indexOf(Date.parse('2025-01-11T10:00Z') / 1000);
    Object.values(body.hourly).forEach((column) => column.splice(rowIndex, 1));
    server.setHandler(createJsonHandler(body));

    const [, tomorrow] = await source.getDaily(LAT, LON);

    expect(getHourStarts(tomorrow).slice(0, 2)).toEqual([
      '2025-01-11T08:00:00.000Z',
      '2025-01-11T11:00:00.000Z',
    ]);
  });

  it.each([
    ['temperature_2m', '10:00'],
    ['wind_speed_10m', '10:00'],
    ['is_day', '10:00'],
    ['precipitation', '09:00'],
    ['shortwave_radiation', '09:00'],
  ])('omits one hour for a null %s in the 10:00 row: %s', async (field, omittedTime) => {
    serveForecast({ getHour: ({ hour }) => (hour === 10 ? { [field]: null } : {}) });

    const [, tomorrow] = await source.getDaily(LAT, LON);

    expect(getHourStarts(tomorrow)).toHaveLength(23);
    expect(getHourStarts(tomorrow)).not.toContain(`2025-01-11T${omittedTime}:00.000Z`);
  });

  it('gives the first day the night in progress before 05:00', async () => {
    serveForecast({ nowMs: Date.parse('2025-01-10T02:00Z') });

    const [today] = await source.getDaily(LAT, LON);

    expect(today?.date).toBe('2025-01-10');
    expect(getHourStarts(today)[0]).toBe('2025-01-09T18:00:00.000Z');
    expect(getHourStarts(today)).toHaveLength(14 + 24);
  });

  it('gives the seventh day its complete night and no later hour', async () => {
    const hourStarts = getHourStarts((await source.getDaily(LAT, LON))[6]);

    expect(hourStarts).toHaveLength(24);
    expect(hourStarts.at(-1)).toBe('2025-01-17T07:00:00.000Z');
  });

  it.each([
    [0, [11, 12, 13, 14, 15, 16], [62, 24, 24, 24, 24, 24]],
    [2, [10, 11, 13, 14, 15, 16], [38, 48, 24, 24, 24, 24]],
    [6, [10, 11, 12, 13, 14, 15], [38, 24, 24, 24, 24, 48]],
  ])('omits day %d for a null but keeps its hours', async (nullIndex, daysOfMonth, hourCounts) => {
    serveForecast({
      getDay: (dayIndex) => (dayIndex === nullIndex ? { wind_speed_10m_max: null } : {}),
    });

    const records = await source.getDaily(LAT, LON);

    expect(getDaysOfMonth(records)).toEqual(daysOfMonth);
    expect(records.map(({ hourlyRecords }) => hourlyRecords?.length)).toEqual(hourCounts);
  });

  it('rejects when every day has a null', async () => {
    serveForecast({ getDay: () => ({ precipitation_sum: null }) });

    await expect(source.getDaily(LAT, LON)).rejects.toThrow('no complete row in daily');
  });

  it('derives dates and hours from a half-hour offset', async () => {
    serveForecast({ nowMs: Date.parse('2025-07-16T00:10+09:30'), utcOffsetSeconds: 34_200 });

    const [today, tomorrow] = await source.getDaily(LAT, LON);

    expect(today).toMatchObject({ date: '2025-07-16', utcOffsetSeconds: 34_200 });
    expect(tomorrow?.hourlyRecords?.[0]?.startMs).toBe(Date.parse('2025-07-17T08:00+09:30'));
  });

  it('repeats no date in the week in which daylight saving time ends', async () => {
    serveForecast({
      nowMs: Date.parse('2025-10-24T12:00+01:00'),
      utcOffsetSeconds: 3600,
      timezone: 'Europe/London',
    });

    expect(getDaysOfMonth(await source.getDaily(LAT, LON))).toEqual([24, 25, 26, 27, 28, 29, 30]);
  });
});

describe('failure', () => {
  const truncatedJson = JSON.stringify(buildResponse({ nowMs: NOW_MS })).slice(0, 500);

  it.each([
    [
      'a 400 that quotes the coordinates',
      createJsonHandler({ error: true, reason: `No data for ${LAT},${LON}` }, 400),
      'Forecast request failed: HTTP 400',
    ],
    [
      'a 429',
      createJsonHandler({ error: true, reason: 'Request limit exceeded' }, 429),
      'Forecast request failed: HTTP 429',
    ],
    [
      'an HTML 502',
      createTextHandler('<h1>Bad Gateway</h1>', { status: 502, contentType: 'text/html' }),
      'Forecast request failed: HTTP 502',
    ],
    [
      'a 200 with truncated JSON',
      createTextHandler(truncatedJson, { status: 200, contentType: 'application/json' }),
      'Forecast response is invalid at body',
    ],
    [
      'a reset connection',
      (response: ServerResponse) => response.destroy(),
      'Forecast request failed: ECONNRESET',
    ],
  ])('rejects both calls without a retry on %s', async (_, handler, message) => {
    server.setHandler(handler);

    const results = await Promise.allSettled([
      source.getCurrent(LAT, LON),
      source.getDaily(LAT, LON),
    ]);

    const rejection = { status: 'rejected', reason: expect.objectContaining({ message }) };
    expect(results).toEqual([rejection, rejection]);
    expect(server.requests).toHaveLength(1);
  });

  it('times out after 10 s when the server never responds', async () => {
    const interception = interceptNextRequest();
    const result = source.getCurrent(LAT, LON);
    await interception;

    jest.advanceTimersByTime(10_000);

    await expect(result).rejects.toThrow('timeout after 10000 ms');
  });

  it('times out after 10 s and disconnects while the body is still arriving', async () => {
    const interception = interceptNextRequest();
    const result = source.getCurrent(LAT, LON);
    const response = await interception;
    const disconnection = once(response, 'close');

    for (let second = 0; second < 10; second += 1) {
      await new Promise((resolve) => response.write(' ', () => setImmediate(resolve)));
      jest.advanceTimersByTime(1_000);
    }

    await expect(result).rejects.toThrow('timeout after 10000 ms');
    await disconnection;
  });
});
