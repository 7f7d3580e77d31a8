import type { IncomingMessage, ServerResponse } from 'node:http';
import { text as readText } from 'node:stream/consumers';
import { setTimeout as sleep } from 'node:timers/promises';

import { getErrorKind } from '../../src/lib/errors';
import {
  FREE_BYTES_PATH,
  RADIO_PATH,
  type RadioOperationName,
  type RadioReply,
} from '../radios/controlProtocol';
import { renderControlPage } from './controlPage';
import { createRadioOperations } from './radioOperations';
import { isScenarioName } from './scenarios';
import type { Simulation } from './simulation';
import type { RequestHandler } from './unitApi';

const SLOW_OPERATIONS: RadioOperationName[] = ['scan', 'connect', 'join'];

function sendJson(response: ServerResponse, value: unknown): void {
  response.writeHead(200, { 'Content-Type': 'application/json' }).end(JSON.stringify(value));
}

function redirectToControlPage(response: ServerResponse): void {
  response.writeHead(303, { Location: '/' }).end();
}

/** Serves the control page, its commands, and the operations of the simulated radios. */
export function createControlApi(simulation: Simulation): RequestHandler {
  const operations = createRadioOperations(simulation);

  async function runRadioOperation(request: IncomingMessage): Promise<RadioReply<unknown>> {
    const { name, parameters }: { name: RadioOperationName; parameters: unknown[] } = JSON.parse(
      await readText(request),
    );
    simulation.radioCalls.push(name);
    if (simulation.link.radioLatencyMs > 0 && SLOW_OPERATIONS.includes(name)) {
      await sleep(simulation.link.radioLatencyMs);
    }
    try {
      return { result: Reflect.apply(operations[name], undefined, parameters) };
    } catch (error) {
      return { result: null, errorKind: getErrorKind(error) };
    }
  }

  async function selectScenario(request: IncomingMessage, response: ServerResponse): Promise<void> {
    const name = new URLSearchParams(await readText(request)).get('name') ?? '';
    if (!isScenarioName(name)) {
      response.writeHead(400, { 'Content-Type': 'text/plain' }).end(`Unknown scenario ${name}`);
      return;
    }
    simulation.setScenario(name);
    redirectToControlPage(response);
  }

  return async (request, response) => {
    switch (`${request.method} ${request.url}`) {
      case 'GET /':
        response.writeHead(200, { 'Content-Type': 'text/html' });
        response.end(renderControlPage(simulation));
        return;
      case `GET ${FREE_BYTES_PATH}`:
        return sendJson(response, simulation.phone.freeBytes);
      case `POST ${RADIO_PATH}`:
        return sendJson(response, await runRadioOperation(request));
      case 'POST /control/scenario':
        return selectScenario(request, response);
      case 'POST /control/join':
        simulation.joinWifiByHand();
        return redirectToControlPage(response);
      case 'POST /control/clear-faults':
        simulation.clearFaults();
        return redirectToControlPage(response);
      default:
        response.writeHead(404).end();
    }
  };
}
