import type { ProductSource } from '@mewtrition/server/src/services/productSource';

import { sampleProducts } from './sampleProducts';

export const fakeProductSource: ProductSource = {
  fetchProduct: async (barcode) => sampleProducts.find((product) => product.barcode === barcode) ?? null,
};
