import type { RequestListener } from 'node:http';

import { createApp } from '@mewtrition/server/src/app';
import { runCommand } from '@mewtrition/server/src/commands/runCommand';
import { loadEnvironment, parseConfig } from '@mewtrition/server/src/config';
import { createDatabase } from '@mewtrition/server/src/db/database';
import { applyMigrations } from '@mewtrition/server/src/db/migrations';
import { createLogger } from '@mewtrition/server/src/logger';
import { runServer } from '@mewtrition/server/src/server';
import { runMaintenance } from '@mewtrition/server/src/services/maintenance';
import cors from 'cors';

import { fakeProductSource } from './fakeProductSource';
import { seedDatabase } from './seed';

const DEV_DEFAULTS = {
  // All interfaces, so that a phone on the same network can connect.
  HOST: '0.0.0.0',
  RANKING_REFRESH_SECONDS: '1',
};

runCommand(async () => {
  const config = parseConfig({ ...DEV_DEFAULTS, ...loadEnvironment() });
  await applyMigrations(config.DATABASE_URL);

  const logger = createLogger();
  const database = createDatabase(config.DATABASE_URL, logger);
  await seedDatabase(database);
  // The first request must already see the seeded ranking.
  await runMaintenance(database);

  const app = createApp({ database, productSource: fakeProductSource, config, logger });
  await runServer({ app: enableCors(app), database, config, logger });
});

/** The browser preview has its own origin. Phones do not use CORS, so the production server has none. */
function enableCors(app: RequestListener): RequestListener {
  const handleCors = cors();
  return (request, response) => handleCors(request, response, () => app(request, response));
}
