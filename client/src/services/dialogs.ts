import { Alert, type AlertButton } from 'react-native';

interface DialogOption<Value> {
  label: string;
  value: Value;
  isDestructive?: boolean;
}

export interface DialogRequest<Value> {
  title: string;
  message: string;
  cancelLabel: string;
  /** Android shows at most three buttons, and one of them cancels. */
  options: [] | [DialogOption<Value>] | [DialogOption<Value>, DialogOption<Value>];
}

export interface Dialogs {
  /** Resolves to the chosen option's value, or to null when the dialog is cancelled. */
  showDialog: <const Value>(request: DialogRequest<Value>) => Promise<Value | null>;
}

export const deviceDialogs: Dialogs = {
  showDialog: ({ title, message, cancelLabel, options }) =>
    new Promise((resolve) => {
      const cancelDialog = (): void => resolve(null);
      const buttons = options.map(({ label, value, isDestructive }): AlertButton => ({
        text: label,
        style: isDestructive ? 'destructive' : 'default',
        onPress: () => resolve(value),
      }));
      Alert.alert(title, message, [{ text: cancelLabel, style: 'cancel', onPress: cancelDialog }, ...buttons], {
        cancelable: true,
        onDismiss: cancelDialog,
      });
    }),
};
