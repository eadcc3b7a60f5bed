import { imageUrlSchema, type Product } from '@mewtrition/contract';
import { z } from 'zod';

import { type ProductSource, ProductSourceError, ProductSourceThrottledError } from '../services/productSource';
import { buildProductName } from './productName';

// Shorter than the app's 8 s timeout, so that the app receives the server's response.
const DEFAULT_TIMEOUT_MS = 5000;
const USER_AGENT_PRODUCT = 'Mewtrition/1.0';
const REQUESTED_FIELDS = 'code,lang,product_name,product_name_en,brands,image_front_url';

const foundBodySchema = z.object({
  status: z.enum(['success', 'success_with_warnings']),
  product: z.looseObject({ image_front_url: imageUrlSchema.nullable().catch(null) }),
});
const notFoundBodySchema = z.object({ status: z.literal('failure') });

interface ProductOpenerOptions {
  baseUrl: string;
  contact?: string;
  timeoutMs?: number;
}

/** Creates a client for version 3 of the Product Opener API. `timeoutMs` includes reading the body. */
export function createProductOpenerSource({
  baseUrl,
  contact,
  timeoutMs = DEFAULT_TIMEOUT_MS,
}: ProductOpenerOptions): ProductSource {
  const headers = { 'User-Agent': contact ? `${USER_AGENT_PRODUCT} (${contact})` : USER_AGENT_PRODUCT };
  return {
    async fetchProduct(barcode: string): Promise<Product | null> {
      const url = `${baseUrl}/api/v3/product/${barcode}?fields=${REQUESTED_FIELDS}`;
      try {
        const response = await fetch(url, { headers, signal: AbortSignal.timeout(timeoutMs) });
        return parseResponse(barcode, response.status, await response.text());
      } catch (error) {
        throw error instanceof ProductSourceError
          ? error
          : new ProductSourceError('The request to the product source failed', { cause: error });
      }
    },
  };
}

function parseResponse(barcode: string, status: number, body: string): Product | null {
  switch (status) {
    case 200: {
      const { product } = foundBodySchema.parse(JSON.parse(body));
      const name = buildProductName(product);
      return name === null ? null : { barcode, name, imageUrl: product.image_front_url };
    }
    case 404:
      // A 404 with any other body comes from a wrong PRODUCT_SOURCE_URL or a proxy, and is a failure.
      notFoundBodySchema.parse(JSON.parse(body));
      return null;
    case 429:
    case 503:
      throw new ProductSourceThrottledError(`The product source throttled the request with status ${status}`);
    default:
      throw new ProductSourceError(`The product source responded with status ${status}`);
  }
}
