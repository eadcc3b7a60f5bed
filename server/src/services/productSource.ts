import type { Product } from '@mewtrition/contract';

/** An external service that is queried for barcodes missing from the catalog. */
export interface ProductSource {
  /** Resolves to null only if the source has no usable product. Every failure rejects with `ProductSourceError`. */
  fetchProduct(barcode: string): Promise<Product | null>;
}

export class ProductSourceError extends Error {}

/** The source rejected a request because of its rate limit. */
export class ProductSourceThrottledError extends ProductSourceError {}
