// Replaces the modules that need a phone, with each library's own mock where it ships one.
import 'react-native-gesture-handler/jestSetup';

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('react-native-safe-area-context', () => require('react-native-safe-area-context/jest/mock').default);
jest.mock('react-native-keyboard-controller', () => require('react-native-keyboard-controller/jest'));
jest.mock('react-native-worklets', () => require('react-native-worklets/lib/module/mock'));
jest.mock('react-native-reanimated', () => ({
  ...require('react-native-reanimated/mock'),
  useReducedMotion: () => false,
}));
jest.mock('expo-crypto', () => ({ randomUUID: require('node:crypto').randomUUID }));
jest.mock('expo-font', () => ({ useFonts: () => [true, null], isLoaded: () => true }));
jest.mock('expo-localization', () => ({ useLocales: jest.fn(), useCalendars: jest.fn() }));

// The library's mock renders a sheet in place. The real one renders it in a portal, outside the screen's contexts.
jest.mock('@gorhom/bottom-sheet', () => {
  const libraryMock = require('@gorhom/bottom-sheet/mock');
  const { Portal, PortalProvider } = require('@gorhom/portal');
  const { Fragment } = require('react');
  class BottomSheetModal extends libraryMock.BottomSheetModal {
    // The portal host renders an array, so sheets without keys would share their state.
    sheetKey = require('node:crypto').randomUUID();

    render() {
      return (
        <Portal>
          <Fragment key={this.sheetKey}>{super.render()}</Fragment>
        </Portal>
      );
    }
  }
  return { ...libraryMock, BottomSheetModal, BottomSheetModalProvider: PortalProvider };
});
