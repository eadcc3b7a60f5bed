import express, { type Express } from 'express';
import helmet from 'helmet';
import type { Logger } from 'pino';

import type { Config } from './config';
import type { Database } from './db/database';
import { createLogger } from './logger';
import { createErrorHandler, rejectUnknownRoute } from './middleware/errorHandler';
import { createRateLimiter } from './middleware/rateLimiter';
import { createRequestLogger } from './middleware/requestLogger';
import { createCommunityRouter } from './routes/community';
import { createHealthRouter } from './routes/health';
import { createProductRouter } from './routes/product';
import type { ProductSource } from './services/productSource';

interface AppOptions {
  database: Database;
  /** With null, lookups use only the catalog. */
  productSource: ProductSource | null;
  config: Config;
  logger?: Logger;
}

export function createApp({ database, productSource, config, logger = createLogger() }: AppOptions): Express {
  const app = express();
  app.set('trust proxy', config.TRUST_PROXY_HOPS);

  app.use(createRequestLogger(logger));
  app.use(helmet());
  // Before the rate limiter, so that a load balancer's health checks never get 429.
  app.use(createHealthRouter(database));
  app.use(createRateLimiter(config.RATE_LIMIT_PER_MINUTE));
  app.use(createProductRouter(database, productSource));
  app.use(createCommunityRouter(database));
  app.use(rejectUnknownRoute);
  app.use(createErrorHandler(database, logger));

  return app;
}
