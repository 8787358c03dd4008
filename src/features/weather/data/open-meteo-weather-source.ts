import axios, { isAxiosError, isCancel } from 'axios';

import { roundCoordinates, type Coordinates } from '../domain/coordinates';
import { FORECAST_DAY_COUNT } from '../domain/forecast';
import type { WeatherSource } from '../domain/weather-source';
import { mapCurrentWeather, mapDailyRecords } from './open-meteo-mapping';
import { parseOpenMeteoResponse, type OpenMeteoResponse } from './open-meteo-response';

const PUBLIC_ENDPOINT_URL = 'https://api.open-meteo.com/v1/forecast';
const REQUEST_TIMEOUT_MS = 10_000;

// The lists are strings because axios would serialize an array as `hourly[]=`.
const FORECAST_PARAMS = {
  current: 'temperature_2m,wind_speed_10m,precipitation,weather_code,shortwave_radiation,is_day',
  hourly: 'temperature_2m,wind_speed_10m,precipitation,shortwave_radiation,is_day',
  daily:
    'temperature_2m_max,temperature_2m_min,precipitation_sum,wind_speed_10m_max,shortwave_radiation_sum',
  timezone: 'auto',
  timeformat: 'unixtime',
  // Yesterday has the start of the night in progress, and the extra day has the end of the last.
  past_days: 1,
  forecast_days: FORECAST_DAY_COUNT + 1,
} as const;

type FetchResult = Readonly<{ response: OpenMeteoResponse; receivedAtMs: number }>;

/** `url` may have a query string, which is kept. Undefined or empty selects the public endpoint. */
export function createOpenMeteoWeatherSource({ url }: { url?: string } = {}): WeatherSource {
  const endpointUrl = url || PUBLIC_ENDPOINT_URL;
  const pendingRequests = new Map<string, Promise<FetchResult>>();

  function fetchSharedForecast(lat: number, lon: number): Promise<FetchResult> {
    const coordinates = roundCoordinates({ lat, lon });
    const key = `${coordinates.lat},${coordinates.lon}`;
    const request =
      pendingRequests.get(key) ??
      fetchForecast(endpointUrl, coordinates).finally(() => pendingRequests.delete(key));
    pendingRequests.set(key, request);
    return request;
  }

  return {
    async getCurrent(lat, lon) {
      const { response, receivedAtMs } = await fetchSharedForecast(lat, lon);
      return mapCurrentWeather(response, receivedAtMs);
    },
    async getDaily(lat, lon) {
      const { response } = await fetchSharedForecast(lat, lon);
      return mapDailyRecords(response);
    },
  };
}

async function fetchForecast(url: string, coordinates: Coordinates): Promise<FetchResult> {
  const body = await fetchBody(url, coordinates);
  return { receivedAtMs: Date.now(), response: parseOpenMeteoResponse(body) };
}

async function fetchBody(url: string, { lat, lon }: Coordinates): Promise<unknown> {
  // On iOS the `timeout` option is an idle timeout, which every received chunk restarts.
  const controller = new AbortController();
  const timer = setTimeout(() => controller.abort(), REQUEST_TIMEOUT_MS);
  try {
    const params = { latitude: lat, longitude: lon, ...FORECAST_PARAMS };
    const { data } = await axios.get<unknown>(url, { params, signal: controller.signal });
    return data;
  } catch (error) {
    // The axios error is not attached as `cause`: it holds the coordinates and any API key.
    throw new Error(`Forecast request failed: ${describeFailure(error)}`);
  } finally {
    clearTimeout(timer);
  }
}

function describeFailure(error: unknown): string {
  if (isCancel(error)) return `timeout after ${REQUEST_TIMEOUT_MS} ms`;
  if (!isAxiosError(error)) return 'invalid request';
  if (error.response && error.response.status >= 300) return `HTTP ${error.response.status}`;
  return error.code ?? 'network error';
}
