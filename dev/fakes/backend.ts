import type { Services } from '@mewtrition/client/src/services/services';

import type { LaunchOptions } from '../launchOptions';

export function createFakeBackend(
  _network?: LaunchOptions['network'],
): Pick<Services, 'productLookup' | 'communityApi'> {
  return { productLookup: {}, communityApi: {} };
}
