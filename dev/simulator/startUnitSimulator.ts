import { once } from 'node:events';
import { createServer, type IncomingMessage, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';

import { createControlApi } from './controlApi';
import { createSimulation, type Simulation, type SimulationOptions } from './simulation';
import { createUnitApi } from './unitApi';

const LOOPBACK_HOST = '127.0.0.1';
const LOOPBACK_ORIGIN = /^http:\/\/(localhost|127\.0\.0\.1)(:\d+)?$/;

export interface UnitSimulatorOptions extends SimulationOptions {
  /** The default is the loopback address. */
  host?: string;
  /** The default is a free port. */
  port?: number;
}

export interface UnitSimulator extends Simulation {
  baseUrl: string;
  close(): Promise<void>;
}

/** Lets the browser preview read responses, and no page from another machine. */
function setCorsHeaders(request: IncomingMessage, response: ServerResponse): void {
  const { origin = '' } = request.headers;
  if (LOOPBACK_ORIGIN.test(origin)) {
    response.setHeader('Access-Control-Allow-Origin', origin);
    response.setHeader('Access-Control-Allow-Headers', '*');
    response.setHeader('Access-Control-Expose-Headers', 'Content-Range');
    response.setHeader('Access-Control-Max-Age', '7200');
  }
}

export async function startUnitSimulator(
  options: UnitSimulatorOptions = {},
): Promise<UnitSimulator> {
  const { host = LOOPBACK_HOST, port = 0 } = options;
  const simulation = createSimulation(options);
  const serveUnitApi = createUnitApi(simulation);
  const serveControlApi = createControlApi(simulation);

  const server = createServer((request, response) => {
    setCorsHeaders(request, response);
    response.setHeader('Cache-Control', 'no-store');
    if (request.method === 'OPTIONS') {
      response.writeHead(204).end();
      return;
    }
    const serve = request.url?.startsWith('/v1/') ? serveUnitApi : serveControlApi;
    serve(request, response).catch(() => response.destroy());
  });
  // An idle timeout would race with a client that reuses the socket, and look like a fault.
  server.keepAliveTimeout = 0;
  await once(server.listen(port, host), 'listening');

  const address = server.address() as AddressInfo;
  return Object.assign(simulation, {
    baseUrl: `http://${host === '0.0.0.0' ? LOOPBACK_HOST : host}:${address.port}`,
    close: () =>
      new Promise<void>((resolve) => {
        server.close(() => resolve());
        server.closeAllConnections();
      }),
  });
}
