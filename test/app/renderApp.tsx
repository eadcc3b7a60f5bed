import { App } from '@mewtrition/client/src/App';
import { writeGeneration } from '@mewtrition/client/src/store/persistence/writeGeneration';
import { FakeDialogHost } from '@mewtrition/dev/fakes/dialogs';
import { act, render, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';

import { advanceTime } from './actions';
import { TODAY } from './builders';
import { createTestServices, setClock } from './testServices';

const appStateListeners = new Set();
let currentServices;

async function mountApp() {
  render(
    <FakeDialogHost>
      <App services={currentServices} />
    </FakeDialogHost>,
  );
  // The first pass opens the store; the second runs the effects of the screens.
  await advanceTime();
  await advanceTime();
}

/** Starts the whole app and returns its services. Without `data` it opens what is stored: a fresh install by default. */
export async function renderApp({ data, date = TODAY, time, services } = {}) {
  AppState.addEventListener.mockImplementation((_event, listener) => {
    appStateListeners.add(listener);
    return { remove: () => appStateListeners.delete(listener) };
  });
  setClock(date, time);
  if (data) await writeGeneration(data);
  currentServices = createTestServices(services);
  await mountApp();
  return currentServices;
}

/** Ends the app and starts it again from storage, on `date` if given. */
export async function restartApp(date) {
  screen.unmount();
  if (date) setClock(date);
  await mountApp();
}

export async function changeAppState(status) {
  act(() => [...appStateListeners].forEach((listener) => listener(status)));
  await advanceTime();
}

/** Sends the app to the background and brings it back, on `date` if given. */
export async function resumeApp(date) {
  await changeAppState('background');
  if (date) setClock(date);
  await changeAppState('active');
}
