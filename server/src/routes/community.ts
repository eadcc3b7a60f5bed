import { installIdSchema, submissionSchema } from '@mewtrition/contract';
import { Router } from 'express';
import { z } from 'zod';

import type { Database } from '../db/database';
import { parseJsonBody } from '../middleware/jsonBody';
import { listTopFoods } from '../services/ranking';
import { deleteUsage, replaceUsage } from '../services/usage';
import { parseInput } from './parseInput';

const deleteParamsSchema = z.object({ installId: installIdSchema });

export function createCommunityRouter(database: Database): Router {
  const router = Router();

  router.get('/v1/community/top', async (_request, response) => {
    const foods = await listTopFoods(database);
    // HTTP caches must revalidate, or they would serve a food that a delete has hidden.
    response.set('Cache-Control', 'no-cache').json(foods);
  });

  router.post('/v1/community/submit', parseJsonBody, async (request, response) => {
    await replaceUsage(database, parseInput(submissionSchema, request.body));
    response.status(204).end();
  });

  router.delete('/v1/community/:installId', async (request, response) => {
    const { installId } = parseInput(deleteParamsSchema, request.params);
    await deleteUsage(database, installId);
    response.status(204).end();
  });

  return router;
}
