import { once } from 'node:events';
import { mkdirSync } from 'node:fs';
import { createServer, type RequestListener } from 'node:http';
import type { AddressInfo } from 'node:net';
import { tmpdir } from 'node:os';
import path from 'node:path';

import createStaticHandler from 'sirv';

import { ROOT_DIRECTORY, runExpo } from './expo-cli';

export const FORECAST_PATH = '/v1/forecast';

const OUTPUT_DIRECTORY = 'build/web';
const PROJECT_DIRECTORIES = { dev: 'dev', production: '.' };

type Entry = keyof typeof PROJECT_DIRECTORIES;

export type ServedApp = Readonly<{ origin: string; close: () => void }>;

function exportWebBuild(entry: Entry): string {
  // Metro caches code with the environment inlined, in the temporary directory. A separate one
  // keeps the test's forecast URL out of a later release build.
  const cacheDirectory = path.join(tmpdir(), 'withers-web-export');
  mkdirSync(cacheDirectory, { recursive: true });

  const cwd = path.join(ROOT_DIRECTORY, PROJECT_DIRECTORIES[entry]);
  runExpo(['export', '--platform', 'web', '--source-maps', '--output-dir', OUTPUT_DIRECTORY], {
    cwd,
    environment: { EXPO_PUBLIC_FORECAST_URL: FORECAST_PATH, TMPDIR: cacheDirectory },
  });
  return path.join(cwd, OUTPUT_DIRECTORY);
}

/** Exports `entry` as a minified web build and serves it, with its forecast URL, on loopback. */
export async function serveApp(entry: Entry, handleForecast?: RequestListener): Promise<ServedApp> {
  const handleFile = createStaticHandler(exportWebBuild(entry), { single: true });
  const server = createServer((request, response) => {
    if (handleForecast && request.url?.startsWith(FORECAST_PATH)) handleForecast(request, response);
    else handleFile(request, response);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return {
    origin: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    close() {
      server.close();
      server.closeAllConnections();
    },
  };
}
