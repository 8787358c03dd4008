import { once } from 'node:events';
import { createServer, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';

/** A handler that never ends `response` leaves the request pending until the server closes. */
export type ForecastHandler = (response: ServerResponse, requestUrl: URL) => void;

export type ForecastServer = Readonly<{
  /** The endpoint, without a query string. */
  url: string;
  requests: readonly URL[];
  setHandler(handler: ForecastHandler): void;
  /** Also closes pending connections. */
  close(): Promise<void>;
}>;

/** Listens on a free port of 127.0.0.1 and allows requests from any origin. */
export async function startForecastServer(
  initialHandler: ForecastHandler,
): Promise<ForecastServer> {
  let handleRequest = initialHandler;
  const requests: URL[] = [];

  const server = createServer((request, response) => {
    const requestUrl = new URL(request.url ?? '/', `http://${request.headers.host}`);
    requests.push(requestUrl);
    response.setHeader('Access-Control-Allow-Origin', '*');
    handleRequest(response, requestUrl);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const { port } = server.address() as AddressInfo;

  return {
    url: `http://127.0.0.1:${port}/v1/forecast`,
    requests,
    setHandler(handler) {
      handleRequest = handler;
    },
    async close() {
      const closed = once(server.close(), 'close');
      server.closeAllConnections();
      await closed;
    },
  };
}

export function createJsonHandler(body: unknown, status = 200): ForecastHandler {
  return createTextHandler(JSON.stringify(body), { status, contentType: 'application/json' });
}

export function createTextHandler(
  text: string,
  { status, contentType }: { status: number; contentType: string },
): ForecastHandler {
  return (response) => {
    response.writeHead(status, { 'Content-Type': contentType }).end(text);
  };
}
