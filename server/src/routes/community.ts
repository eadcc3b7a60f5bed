import { installIdSchema, submissionSchema } from '@mewtrition/contract';
import { Router } from 'express';
import { z } from 'zod';

import type { Database } from '../db/database';
import { parseJsonBody } from '../middleware/jsonBody';
import { listTopFoods } from '../services/ranking';
import { deleteUsage, replaceUsage } from '../services/usage';
import { batchCalls } from './batchCalls';
import { parseInput } from './parseInput';

const deleteParamsSchema = z.object({ installId: installIdSchema });

export function createCommunityRouter(database: Database): Router {
  const router = Router();
  // Every client gets the same list, so concurrent requests share its query and serialization.
  const getTopFoodsJson = batchCalls(async () => JSON.stringify(await listTopFoods(database)));

  router.get('/v1/community/top', async (_request, response) => {
    const body = await getTopFoodsJson();
    // HTTP caches must revalidate, or they would serve a food that a delete has hidden.
    response.set('Cache-Control', 'no-cache').type('json').send(body);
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
