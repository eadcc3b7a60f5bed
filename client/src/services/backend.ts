import {
  communityListSchema,
  productSchema,
  type CommunityFood,
  type Product,
  type Submission,
} from '@mewtrition/contract';

import { parseJsonResult, requestText, type RequestResult } from './httpRequest';

export interface ProductLookup {
  fetchProduct: (barcode: string) => Promise<RequestResult<Product>>;
}

export interface CommunityApi {
  fetchTopFoods: () => Promise<RequestResult<CommunityFood[]>>;
  /** Replaces everything that the install submitted before. */
  submitUsage: (submission: Submission) => Promise<RequestResult<unknown>>;
  deleteUsage: (installId: string) => Promise<RequestResult<unknown>>;
}

export interface BackendClient {
  productLookup: ProductLookup;
  communityApi: CommunityApi;
}

/** Without `apiUrl`, nothing is sent and every result is `offline`. */
export function createBackendClient(apiUrl: string | undefined): BackendClient {
  async function sendRequest(path: string, init: RequestInit = {}): Promise<RequestResult<string>> {
    return apiUrl ? requestText(apiUrl.replace(/\/+$/, '') + path, init) : { kind: 'offline' };
  }

  return {
    productLookup: {
      fetchProduct: async (barcode) => parseJsonResult(await sendRequest(`/v1/product/${barcode}`), productSchema),
    },
    communityApi: {
      fetchTopFoods: async () => parseJsonResult(await sendRequest('/v1/community/top'), communityListSchema),
      submitUsage: (submission) =>
        sendRequest('/v1/community/submit', {
          method: 'POST',
          headers: { 'Content-Type': 'application/json' },
          body: JSON.stringify(submission),
        }),
      deleteUsage: (installId) => sendRequest(`/v1/community/${installId}`, { method: 'DELETE' }),
    },
  };
}
