import { readConfig } from './config';
import { runMain } from './runMain';
import { createServer } from './server';

/** The listeners stay registered, because npm forwards the terminal's SIGINT a second time. */
function waitForShutdownSignal(): Promise<NodeJS.Signals> {
  return new Promise((resolve) => {
    process.on('SIGINT', resolve);
    process.on('SIGTERM', resolve);
  });
}

runMain(async () => {
  const config = readConfig(process.env);
  const server = await createServer(config, { level: 'info', stream: process.stdout });
  const shutdownSignal = waitForShutdownSignal();
  await server.listen({ host: config.host, port: config.port });
  server.log.info({ signal: await shutdownSignal }, 'shutting down');
  await server.close();
});
