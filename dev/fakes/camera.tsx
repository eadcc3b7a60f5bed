import type { Camera } from '@mewtrition/client/src/services/camera';

import type { LaunchOptions } from '../launchOptions';

export function createFakeCamera(_permission?: LaunchOptions['camera']): Camera {
  return {};
}
