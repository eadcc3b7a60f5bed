// Replaces the modules that need a phone.
import 'react-native-gesture-handler/jestSetup';

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('react-native-safe-area-context', () => require('react-native-safe-area-context/jest/mock').default);
jest.mock('react-native-keyboard-controller', () => require('react-native-keyboard-controller/jest'));
jest.mock('expo-crypto', () => ({ randomUUID: require('node:crypto').randomUUID }));
jest.mock('expo-font', () => ({ useFonts: () => [true, null], isLoaded: () => true }));
jest.mock('expo-localization', () => ({ useLocales: jest.fn(), useCalendars: jest.fn() }));

// The library's own mock loads all of Reanimated into every test file. Here animations end at once.
jest.mock('react-native-reanimated', () => {
  const { useState } = require('react');
  function createSharedValue(initialValue) {
    const sharedValue = {
      value: initialValue,
      get: () => sharedValue.value,
      set: (value) => (sharedValue.value = value),
    };
    return sharedValue;
  }
  return {
    __esModule: true,
    default: { createAnimatedComponent: (component) => component },
    useSharedValue: (initialValue) => useState(() => createSharedValue(initialValue))[0],
    useAnimatedStyle: (getStyle) => getStyle(),
    useAnimatedProps: (getProps) => getProps(),
    useEvent: () => undefined,
    useReducedMotion: () => false,
    withSpring: (value) => value,
    withTiming: (value) => value,
  };
});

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
