import type { BackendClient } from '@mewtrition/client/src/services/backend';
import { REQUEST_TIMEOUT_MS, type RequestResult } from '@mewtrition/client/src/services/httpRequest';

import type { LaunchOptions } from '../launchOptions';
import { sampleCommunityFoods, sampleProducts } from '../server/sampleProducts';

/** Answers from the sample products, without any network. With `empty`, the Community list has no foods. */
export function createFakeBackend(network: LaunchOptions['network'] = 'online'): BackendClient {
  async function simulateNetwork<Value>(result: RequestResult<Value>): Promise<RequestResult<Value>> {
    if (network === 'stalled') {
      await new Promise((resolve) => setTimeout(resolve, REQUEST_TIMEOUT_MS));
      return { kind: 'timeout' };
    }
    return network === 'offline' ? { kind: 'offline' } : result;
  }

  return {
    productLookup: {
      fetchProduct(barcode) {
        const product = sampleProducts.find((sample) => sample.barcode === barcode);
        return simulateNetwork(product ? { kind: 'success', value: product } : { kind: 'httpError', status: 404 });
      },
    },
    communityApi: {
      fetchTopFoods: () => simulateNetwork({ kind: 'success', value: network === 'empty' ? [] : sampleCommunityFoods }),
      submitUsage: () => simulateNetwork({ kind: 'success', value: null }),
      deleteUsage: () => simulateNetwork({ kind: 'success', value: null }),
    },
  };
}
