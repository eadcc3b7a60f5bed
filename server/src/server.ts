import { once } from 'node:events';
import { createServer, type RequestListener, type Server } from 'node:http';
import type { AddressInfo } from 'node:net';

import type { Logger } from 'pino';

import type { Config } from './config';
import { closeDatabase, type Database } from './db/database';
import { scheduleMaintenance } from './services/maintenance';

const SHUTDOWN_TIMEOUT_MS = 8000;
const IDLE_CHECK_INTERVAL_MS = 100;

interface ServerOptions {
  app: RequestListener;
  database: Database;
  config: Config;
  logger: Logger;
}

/** Serves `app` and runs maintenance until SIGINT or SIGTERM, then finishes active requests and closes `database`. */
export async function runServer({ app, database, config, logger }: ServerOptions): Promise<void> {
  const server = createServer(app).listen(config.PORT, config.HOST);
  await once(server, 'listening');
  const cancelMaintenance = scheduleMaintenance(database, config.RANKING_REFRESH_SECONDS, logger);
  const shutdownSignal = waitForShutdownSignal();
  logger.info({ port: (server.address() as AddressInfo).port }, 'Server started');

  logger.info({ signal: await shutdownSignal }, 'Server stopping');
  cancelMaintenance();
  await closeServer(server);
  await closeDatabase(database);
  logger.info('Server stopped');
}

function waitForShutdownSignal(): Promise<NodeJS.Signals> {
  // The listeners stay registered, because npm forwards a signal that the terminal has already sent to the process.
  return new Promise((resolve) => {
    process.on('SIGINT', resolve);
    process.on('SIGTERM', resolve);
  });
}

async function closeServer(server: Server): Promise<void> {
  // close() does not end a keep-alive connection that becomes idle after the call.
  const idleTimer = setInterval(() => server.closeIdleConnections(), IDLE_CHECK_INTERVAL_MS);
  const timeoutTimer = setTimeout(() => server.closeAllConnections(), SHUTDOWN_TIMEOUT_MS);
  await once(server.close(), 'close');
  clearInterval(idleTimer);
  clearTimeout(timeoutTimer);
}
