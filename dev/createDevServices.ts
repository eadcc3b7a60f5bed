import { countDaysBetween, toDateKey } from '@mewtrition/client/src/domain/dates';
import { createBackendClient } from '@mewtrition/client/src/services/backend';
import { createDeviceServices } from '@mewtrition/client/src/services/createDeviceServices';
import type { Clock, Services } from '@mewtrition/client/src/services/services';
import { addDays } from 'date-fns/addDays';
import Constants from 'expo-constants';
import { Platform } from 'react-native';

import { createBrowserServices } from './browser/createBrowserServices';
import { createFakeBackend } from './fakes/backend';
import type { LaunchOptions } from './launchOptions';

function createShiftedClock(date: string | undefined): Clock {
  const dayOffset = date ? countDaysBetween(toDateKey(new Date()), date) : 0;
  return { getNow: () => addDays(new Date(), dayOffset) };
}

/** The backend that `npm run dev` starts runs on the computer that serves the bundle. */
function getDevServerUrl(): string | undefined {
  const port = process.env.EXPO_PUBLIC_DEV_SERVER_PORT;
  const host = Platform.OS === 'web' ? window.location.hostname : Constants.expoConfig?.hostUri?.split(':')[0];
  return port && `http://${host}:${port}`;
}

export function createDevServices(options: LaunchOptions): Services {
  const apiUrl = options.api ?? getDevServerUrl();
  return {
    ...(Platform.OS === 'web' ? createBrowserServices(options) : createDeviceServices(apiUrl)),
    ...(apiUrl ? createBackendClient(apiUrl) : createFakeBackend(options.network)),
    clock: createShiftedClock(options.date),
  };
}
