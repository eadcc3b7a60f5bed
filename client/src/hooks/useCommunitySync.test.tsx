import { advanceTime, buildData, buildFood, createTestServices, openTestStore } from '@mewtrition/test/app';
import { act, renderHook } from '@testing-library/react-native';
import { Provider } from 'react-redux';

import { ServicesContext } from '../services/ServicesContext';
import { foodSaved } from '../store/slices/foods';
import { enableSharing } from '../store/thunks/community';
import { useCommunitySync } from './useCommunitySync';

test('an edit does not re-render the caller of useCommunitySync', async () => {
  const services = createTestServices();
  const store = await openTestStore({ data: buildData(), services });
  store.dispatch(enableSharing());
  const wrapper = ({ children }) => (
    <ServicesContext value={services}>
      <Provider store={store}>{children}</Provider>
    </ServicesContext>
  );
  const useCountedSync = jest.fn(useCommunitySync);
  renderHook(useCountedSync, { wrapper });
  await advanceTime();
  useCountedSync.mockClear();

  act(() => void store.dispatch(foodSaved(buildFood({ barcode: '4901234567894' }))));
  await advanceTime();

  expect(useCountedSync).not.toHaveBeenCalled();
});
