import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createThemedStyles } from '../../theme/createThemedStyles';
import { BUTTON_HEIGHT, radii, spacing } from '../../theme/tokens';
import { Button } from '../Button';
import { IconButton } from '../IconButton';

export interface Removal {
  label: string;
  onRemove: () => void;
}

interface SheetActionsProps {
  saveLabel: string;
  onSave: () => void;
  removal?: Removal;
}

export function SheetActions({ saveLabel, onSave, removal }: SheetActionsProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.row}>
      {removal && (
        <IconButton
          icon="trash-outline"
          color="error"
          label={removal.label}
          onPress={removal.onRemove}
          style={styles.removeButton}
        />
      )}
      <Button label={saveLabel} onPress={onSave} style={styles.saveButton} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  removeButton: {
    width: BUTTON_HEIGHT,
    height: BUTTON_HEIGHT,
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.border,
  },
  saveButton: { flex: 1 },
}));
