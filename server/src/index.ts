import { createApp } from './app';
import { createProductOpenerSource } from './catalog/productOpenerSource';
import { runCommand } from './commands/runCommand';
import { loadEnvironment, parseConfig } from './config';
import { createDatabase } from './db/database';
import { createLogger } from './logger';
import { runServer } from './server';

runCommand(async () => {
  const config = parseConfig(loadEnvironment());
  const logger = createLogger();
  const database = createDatabase(config.DATABASE_URL, logger);
  const productSource = config.PRODUCT_SOURCE_URL
    ? createProductOpenerSource({ baseUrl: config.PRODUCT_SOURCE_URL, contact: config.PRODUCT_SOURCE_CONTACT })
    : null;
  const app = createApp({ database, productSource, config, logger });
  await runServer({ app, database, config, logger });
});
