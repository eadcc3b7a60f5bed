import { barcodeSchema } from '@mewtrition/contract';
import { Router } from 'express';
import { z } from 'zod';

import type { Database } from '../db/database';
import { HttpError } from '../httpError';
import { findProduct } from '../services/productLookup';
import type { ProductSource } from '../services/productSource';
import { parseInput } from './parseInput';

const productParamsSchema = z.object({ barcode: barcodeSchema });

export function createProductRouter(database: Database, productSource: ProductSource | null): Router {
  const router = Router();

  router.get('/v1/product/:barcode', async (request, response) => {
    const { barcode } = parseInput(productParamsSchema, request.params);
    const product = await findProduct(database, productSource, barcode);
    if (!product) {
      throw new HttpError(404, { error: 'product_not_found', message: `No product has the barcode ${barcode}` });
    }
    response.json(product);
  });

  return router;
}
