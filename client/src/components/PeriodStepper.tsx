import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../theme/tokens';
import { IconButton } from './IconButton';

interface PeriodStepperProps {
  previousLabel: string;
  nextLabel: string;
  onStep: (offset: -1 | 1) => void;
  disabled?: boolean;
  children: ReactNode;
}

/** The title of a day, a month or a year between a previous and a next arrow. */
export function PeriodStepper({ previousLabel, nextLabel, onStep, disabled, children }: PeriodStepperProps): ReactNode {
  return (
    <View style={styles.row}>
      <IconButton
        icon="chevron-back"
        label={previousLabel}
        variant="tinted"
        disabled={disabled}
        onPress={() => onStep(-1)}
      />
      <View aria-live="polite" style={styles.title}>
        {children}
      </View>
      <IconButton
        icon="chevron-forward"
        label={nextLabel}
        variant="tinted"
        disabled={disabled}
        onPress={() => onStep(1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  title: { flex: 1 },
});
