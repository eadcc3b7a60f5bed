import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '../../components/IconButton';
import { spacing } from '../../theme/tokens';

interface PeriodStepperProps {
  previousLabel: string;
  nextLabel: string;
  onStep: (offset: -1 | 1) => void;
  children: ReactNode;
}

/** The title of a month or a year between a previous and a next arrow. */
export function PeriodStepper({ previousLabel, nextLabel, onStep, children }: PeriodStepperProps): ReactNode {
  return (
    <View style={styles.row}>
      <IconButton icon="chevron-back" label={previousLabel} variant="tinted" onPress={() => onStep(-1)} />
      <View aria-live="polite" style={styles.title}>
        {children}
      </View>
      <IconButton icon="chevron-forward" label={nextLabel} variant="tinted" onPress={() => onStep(1)} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  title: { flex: 1 },
});
