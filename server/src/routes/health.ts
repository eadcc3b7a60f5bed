import { Router } from 'express';

import { type Database, isDatabaseAvailable } from '../db/database';

export function createHealthRouter(database: Database): Router {
  const router = Router();

  router.get('/health', async (_request, response) => {
    if (await isDatabaseAvailable(database)) {
      response.json({ status: 'ok' });
    } else {
      response.status(503).json({ status: 'unavailable' });
    }
  });

  return router;
}
