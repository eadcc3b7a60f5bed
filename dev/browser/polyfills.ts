import { Appearance, TextInput } from 'react-native';

/** Adds the React Native functions that the app uses and react-native-web lacks. */
export function installPolyfills(): void {
  // A browser has no native dialogs or keyboard that would follow the app's appearance.
  Object.assign(Appearance, { setColorScheme: () => undefined });
  Object.assign(TextInput.State, { currentlyFocusedInput: () => TextInput.State.currentlyFocusedField() });
}
