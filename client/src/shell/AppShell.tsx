import { useEffect, type ReactNode } from 'react';
import { Appearance } from 'react-native';

import { useAppStateChange } from '../hooks/useAppStateChange';
import { useCommunitySync } from '../hooks/useCommunitySync';
import { useDayRollover } from '../hooks/useDayRollover';
import { AppNavigator } from '../navigation/AppNavigator';
import { useAppDispatch, useAppSelector } from '../store/hooks';
import { selectSettings } from '../store/selectors';
import { flushChanges } from '../store/thunks/storage';
import { InterfaceProviders } from './InterfaceProviders';
import { WriteFailureBanner } from './WriteFailureBanner';

/** The app over an open store: its lifecycle effects and its screens. */
export function AppShell(): ReactNode {
  const dispatch = useAppDispatch();
  const settings = useAppSelector(selectSettings);

  useDayRollover();
  useCommunitySync();
  useAppStateChange(() => void dispatch(flushChanges()));

  // Native dialogs, pickers and the keyboard follow this.
  useEffect(() => {
    Appearance.setColorScheme(settings.appearance === 'system' ? 'unspecified' : settings.appearance);
  }, [settings.appearance]);

  return (
    <InterfaceProviders settings={settings}>
      <WriteFailureBanner>
        <AppNavigator />
      </WriteFailureBanner>
    </InterfaceProviders>
  );
}
