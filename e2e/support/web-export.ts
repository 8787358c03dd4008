import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import path from 'node:path';

import createStaticHandler from 'sirv';

import { ROOT_DIRECTORY, runExpo } from './expo-cli';

const OUTPUT_DIRECTORY = 'build/web';

export type ServedApp = Readonly<{ origin: string; close: () => void }>;

async function serveDirectory(directory: string): Promise<ServedApp> {
  const server = createServer(createStaticHandler(directory, { single: true }));
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return {
    origin: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    close() {
      server.close();
      server.closeAllConnections();
    },
  };
}

/** Exports the dev entry as a minified web build and serves it on the loopback interface. */
export function serveDevEntry({ forecastUrl = '' } = {}): Promise<ServedApp> {
  return exportAndServe('dev', forecastUrl);
}

export function serveProductionEntry({ forecastUrl }: { forecastUrl: string }): Promise<ServedApp> {
  return exportAndServe('.', forecastUrl);
}

function exportAndServe(projectDirectory: string, forecastUrl: string): Promise<ServedApp> {
  const cwd = path.join(ROOT_DIRECTORY, projectDirectory);
  // Metro's cache does not depend on the environment, so it would keep a previous forecastUrl.
  const cacheArgs = forecastUrl ? ['--clear'] : [];
  runExpo(['export', '--platform', 'web', '--output-dir', OUTPUT_DIRECTORY, ...cacheArgs], {
    cwd,
    environment: { EXPO_PUBLIC_FORECAST_URL: forecastUrl },
  });
  return serveDirectory(path.join(cwd, OUTPUT_DIRECTORY));
}
