import type { RequestListener } from 'node:http';
import { after, before } from 'node:test';

import type { Browser } from 'playwright-core';

import { buildResponse } from '@dev/weather/build-open-meteo-response';

import { launchChromium, SAMPLE_TIME } from './browser';
import { serveApp, type ServedApp } from './web-export';

/** 2 °C, 21 km/h and dry by day; −6 °C from 20:00 to 05:00. */
const handleForecast: RequestListener = (_request, response) => {
  const forecast = buildResponse({
    nowMs: Date.parse(SAMPLE_TIME),
    getHour: ({ hour }) => ({
      temperature_2m: hour >= 20 || hour <= 5 ? -6 : 2,
      wind_speed_10m: 21,
    }),
  });
  response.setHeader('Content-Type', 'application/json').end(JSON.stringify(forecast));
};

/** Serves `entry` and runs a browser for the tests of the calling file. */
export function setUpApp(entry: 'dev' | 'production') {
  const context = {} as { app: ServedApp; browser: Browser };
  before(async () => {
    context.browser = await launchChromium();
    context.app = await serveApp(entry, handleForecast);
  });
  after(async () => {
    await context.browser?.close();
    context.app?.close();
  });
  return context;
}
