import { runInThisContext } from 'node:vm';

import { createBackendClient } from '@mewtrition/client/src/services/backend';
import { act } from '@testing-library/react-native';

import { startFakeServer } from '../server/fakeServer';
import { advanceTime } from './actions';

/** Starts the fake server for each test of the calling file. The returned object holds the current test's `server`. */
export function setUpFakeServer() {
  const fixture = {};
  beforeEach(async () => {
    // The test environment's fetch is expo/fetch, whose native module is a stub. Node's is outside the sandbox.
    globalThis.fetch = runInThisContext('fetch');
    fixture.server = await startFakeServer();
  });
  afterEach(() => fixture.server.close());
  return fixture;
}

/**
 * Adds to `setUpFakeServer` the real backend client, as `services` for `renderApp`. Requests are sent at once, but
 * the app receives a result only in `deliverResponses`, so no test depends on the speed of the socket.
 */
export function setUpBackendConnection() {
  const fixture = setUpFakeServer();
  let pendingDeliveries;

  function deferResults(service) {
    function deferResult(resultPromise) {
      return new Promise((resolve) => pendingDeliveries.push(() => resultPromise.then(resolve)));
    }
    return Object.fromEntries(
      Object.entries(service).map(([name, sendRequest]) => [name, (input) => deferResult(sendRequest(input))]),
    );
  }

  beforeEach(() => {
    pendingDeliveries = [];
    const { productLookup, communityApi } = createBackendClient(fixture.server.url);
    fixture.services = { productLookup: deferResults(productLookup), communityApi: deferResults(communityApi) };
  });

  /** Also delivers the responses to the requests that a delivery causes. */
  fixture.deliverResponses = async () => {
    while (pendingDeliveries.length > 0) {
      await act(pendingDeliveries.shift());
      await advanceTime();
    }
  };
  fixture.countRequestsInFlight = () => pendingDeliveries.length;
  fixture.listRequestLines = () => fixture.server.requests.map(({ method, path }) => `${method} ${path}`);
  return fixture;
}
