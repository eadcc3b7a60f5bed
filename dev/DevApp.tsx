import { App } from '@mewtrition/client/src/App';
import { toDateKey } from '@mewtrition/client/src/domain/dates';
import type { Services } from '@mewtrition/client/src/services/services';
import { Suspense, use, type ReactNode } from 'react';

import { createDevServices } from './createDevServices';
import { FakeDialogHost } from './fakes/dialogs';
import { readLaunchOptions } from './launchOptions';
import { seedEmptyStorage } from './seed/seedEmptyStorage';

async function prepareServices(): Promise<Services> {
  const options = await readLaunchOptions();
  const services = createDevServices(options);
  if (options.seed) await seedEmptyStorage(options.seed, toDateKey(services.clock.getNow()));
  return services;
}

const servicesPromise = prepareServices();

function PreparedApp(): ReactNode {
  return <App services={use(servicesPromise)} />;
}

export function DevApp(): ReactNode {
  return (
    <Suspense>
      <FakeDialogHost>
        <PreparedApp />
      </FakeDialogHost>
    </Suspense>
  );
}
