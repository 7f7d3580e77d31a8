import { LeewayError } from '../../src/lib/errors';
import type { Fetch } from '../../src/platform';
import {
  FREE_BYTES_PATH,
  RADIO_PATH,
  type RadioOperationName,
  type RadioOperations,
  type RadioReply,
} from './controlProtocol';

export type RadioCaller = <Name extends RadioOperationName>(
  name: Name,
  ...parameters: Parameters<RadioOperations[Name]>
) => Promise<ReturnType<RadioOperations[Name]>>;

export function createRadioCaller(baseUrl: string, fetch: Fetch): RadioCaller {
  return async (name, ...parameters) => {
    const response = await fetch(`${baseUrl}${RADIO_PATH}`, {
      method: 'POST',
      body: JSON.stringify({ name, parameters }),
    });
    const reply: RadioReply<ReturnType<RadioOperations[typeof name]>> = await response.json();
    if (reply.errorKind) {
      throw new LeewayError(reply.errorKind, `The simulated radio operation ${name} failed`);
    }
    return reply.result;
  };
}

/** The free space that the scenario simulates; null when the real value applies. */
export async function fetchSimulatedFreeBytes(
  baseUrl: string,
  fetch: Fetch,
): Promise<number | null> {
  const response = await fetch(`${baseUrl}${FREE_BYTES_PATH}`, {});
  return response.json();
}
