import { Appearance, BackHandler, TextInput } from 'react-native';

/** Adds the React Native functions that the app uses and react-native-web lacks. */
export function installPolyfills(): void {
  // A browser has no native dialogs or keyboard that would follow the app's appearance.
  Object.assign(Appearance, { setColorScheme: () => undefined });
  // Nor has it a hardware back button, and react-native-web logs an error for each listener.
  Object.assign(BackHandler, { addEventListener: () => ({ remove: () => undefined }) });
  Object.assign(TextInput.State, { currentlyFocusedInput: () => TextInput.State.currentlyFocusedField() });
}
