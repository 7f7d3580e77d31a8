import type { FastifyInstance } from 'fastify';

/**
 * `app.close()` ends idle connections only once. A connection that is busy at that moment would
 * delay the shutdown until its keep-alive timeout, unless its response closes it.
 */
export function closeConnectionsOnShutdown(app: FastifyInstance): void {
  let isClosing = false;
  app.addHook('preClose', async () => {
    isClosing = true;
  });
  app.addHook('onSend', async (_request, reply) => {
    if (isClosing) {
      reply.header('Connection', 'close');
    }
  });
}
