import type { FastifyError, FastifyServerOptions, LogLevel } from 'fastify';

export interface LogOptions {
  level: LogLevel;
  stream: { write(line: string): void };
}

/** Omits the message and every other property, since either can quote a value of the request. */
function serializeError({ name, code, stack = '' }: FastifyError) {
  const frames = stack.split('\n').filter((line) => line.startsWith('    at '));
  return { type: name, code, message: '[omitted]', stack: frames.join('\n') };
}

/** Replaces the default serializers, which write the IP address, the URL and error details. */
export function createLoggerOptions(options: LogOptions): FastifyServerOptions['logger'] {
  return {
    ...options,
    serializers: {
      err: serializeError,
      req: ({ method, routeOptions }) => ({ method, url: routeOptions.url }),
    },
  };
}
