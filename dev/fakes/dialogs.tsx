import type { DialogRequest, Dialogs } from '@mewtrition/client/src/services/dialogs';
import { themes } from '@mewtrition/client/src/theme/colors';
import { radii, spacing, typography } from '@mewtrition/client/src/theme/tokens';
import { createRef, useImperativeHandle, useState, type ReactNode } from 'react';
import { Pressable, StyleSheet, Text, useColorScheme, View } from 'react-native';

interface DialogButton {
  label: string;
  isDestructive?: boolean;
  onPress: () => void;
}

interface OpenDialog extends Pick<DialogRequest<unknown>, 'title' | 'message'> {
  buttons: DialogButton[];
}

const hostRef = createRef<(dialog: OpenDialog) => void>();

/** Stands in for the system's alert dialog by drawing one in `FakeDialogHost`. */
export const fakeDialogs: Dialogs = {
  showDialog: ({ title, message, options, cancelLabel }) =>
    new Promise((resolve) => {
      const buttons = options.map((option) => ({ ...option, onPress: () => resolve(option.value) }));
      hostRef.current?.({
        title,
        message,
        buttons: [...buttons, { label: cancelLabel, onPress: () => resolve(null) }],
      });
    }),
};

export function FakeDialogHost({ children }: { children: ReactNode }): ReactNode {
  const { colors } = themes[useColorScheme() === 'dark' ? 'dark' : 'light'];
  const [dialog, setDialog] = useState<OpenDialog | null>(null);
  useImperativeHandle(hostRef, () => setDialog);

  function renderButton({ label, isDestructive, onPress }: DialogButton): ReactNode {
    function closeDialog(): void {
      setDialog(null);
      onPress();
    }
    return (
      <Pressable
        key={label}
        role="button"
        aria-label={label}
        onPress={closeDialog}
        style={[styles.button, { borderColor: colors.border }]}
      >
        <Text style={[styles.buttonLabel, { color: isDestructive ? colors.error : colors.primary }]}>{label}</Text>
      </Pressable>
    );
  }

  return (
    <>
      <View aria-hidden={dialog !== null} style={styles.content}>
        {children}
      </View>
      {dialog && (
        <View style={[StyleSheet.absoluteFill, styles.backdrop, { backgroundColor: colors.scrim }]}>
          <View role="alertdialog" style={[styles.dialog, { backgroundColor: colors.surface }]}>
            <Text style={[styles.title, { color: colors.text }]}>{dialog.title}</Text>
            <Text style={[styles.message, { color: colors.textSecondary }]}>{dialog.message}</Text>
            {dialog.buttons.map(renderButton)}
          </View>
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
  backdrop: { alignItems: 'center', justifyContent: 'center' },
  dialog: { width: 288, paddingTop: spacing.gutter, borderRadius: radii.sheet },
  title: { ...typography.section, textAlign: 'center', paddingHorizontal: spacing.gutter },
  message: { ...typography.body, textAlign: 'center', padding: spacing.gutter, paddingTop: spacing.sm },
  button: { padding: 14, borderTopWidth: 1 },
  buttonLabel: { ...typography.rowTitle, textAlign: 'center' },
});
